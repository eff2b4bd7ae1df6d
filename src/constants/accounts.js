export const MAX_DISPLAY_NAME_LENGTH = 60;
export const MAX_LICENCE_NUMBER_LENGTH = 30;
export const MAX_BROKERAGE_LENGTH = 80;

export const EMPTY_AGENT_PROFILE = {
  licenceNumber: "",
  brokerage: "",
  region: "",
};
