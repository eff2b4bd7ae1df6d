export const MAX_ADDRESS_LENGTH = 200;

export const MAX_UNIT_LENGTH = 20;

export const DUPLICATE_RADIUS_METERS = 15;
