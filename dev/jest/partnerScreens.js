import { act } from "@testing-library/react-native";

import { receiveEvent } from "../fakes/adapters/webSocket";
import { buildPartnerData } from "../fakes/factories/partnership";

import { renderApp } from "./renderApp";

/** Opens the partner's `partnerVisit`. `visits` are the user's own. */
export const renderPartnerVisit = (partnerVisit, { visits, ...options } = {}) =>
  renderApp({
    route: "PartnerVisit",
    params: { propertyId: partnerVisit.property.id },
    data: { visits, ...buildPartnerData([partnerVisit]) },
    ...options,
  });

/** Ends the partnership from the partner's side, and delivers the live update. */
export const endPartnership = ({ adapters, fakeApi }) => {
  fakeApi.data.partner = null;
  return act(async () => receiveEvent(adapters, "partnership"));
};
