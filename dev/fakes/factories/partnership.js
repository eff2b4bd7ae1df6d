import { buildVisit } from "./visits";

export const buildPartnerVisit = (overrides) =>
  buildVisit({ isScoreHidden: false, ...overrides });

/** The fake api's data for a user whose partner is Sam. */
export const buildPartnerData = (partnerVisits = []) => ({
  partner: { displayName: "Sam Okafor" },
  partnerVisits,
});
