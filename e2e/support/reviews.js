import { randomUUID } from "node:crypto";

import { runAdminAction } from "./admin";
import { callApi } from "./api";

/** `overrides` may hold `scores`, `positives`, `concerns` and `body`. */
export const publishReview = (credentials, property, overrides) =>
  callApi(credentials, "POST /reviews", {
    id: randomUUID(),
    propertyId: property.id,
    scores: { layout: 5, condition: 3, light: 5, location: 5, value: 4 },
    positives: ["South-facing living room"],
    concerns: [{ text: "Roof looks near its end" }],
    body: "Bright rooms and a plan that works for daily life.",
    ...overrides,
  });

export const claimListing = (credentials, property) =>
  callApi(credentials, "POST /claims", { propertyId: property.id });

export const createApprovedClaim = async (credentials, property) => {
  const { id } = await claimListing(credentials, property);
  await runAdminAction({
    model: "listings/listingclaim",
    id,
    action: "approve",
  });
};

export const answerConcern = (credentials, concern, answer) =>
  callApi(credentials, `POST /concerns/${concern.id}/answer`, { answer });
