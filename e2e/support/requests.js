import { callApi } from "./api";

/** `overrides` may hold `agentId` and `question`. */
export const createRequest = (credentials, property, overrides) =>
  callApi(credentials, "POST /requests", {
    propertyId: property.id,
    agentId: null,
    question: "The floors slope toward the back. Is that normal here?",
    ...overrides,
  });

export const answerRequest = (credentials, request, answer) =>
  callApi(credentials, `POST /requests/${request.id}/answer`, { answer });
