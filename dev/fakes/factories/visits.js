import { randomUUID } from "node:crypto";

import { EMPTY_VISIT_CONTENT } from "../../../src/constants/visits";
import { computeScore } from "../../../src/utils/scores";

import { buildProperty } from "./properties";

export const buildPhoto = (overrides) => ({
  id: randomUUID(),
  width: 1600,
  height: 1200,
  takenAt: "2027-01-09T10:00:00Z",
  room: "",
  caption: "",
  ...overrides,
});

export const buildVisitContent = (overrides) => ({
  ...EMPTY_VISIT_CONTENT,
  property: buildProperty(),
  visitedOn: "2027-01-09",
  ...overrides,
  scores: { ...EMPTY_VISIT_CONTENT.scores, ...overrides?.scores },
  listingAttributes: {
    ...EMPTY_VISIT_CONTENT.listingAttributes,
    ...overrides?.listingAttributes,
  },
});

/** A visit as the server sends it. `syncState: "local"` keeps it off the fake server. */
export const buildVisit = (overrides) => {
  const content = buildVisitContent(overrides);
  return {
    id: randomUUID(),
    version: 1,
    mutationIds: [randomUUID()],
    rank: 1,
    computedScore: computeScore(content.scores, content.overallOverride),
    updatedAt: "2027-01-09T10:00:00Z",
    ...content,
  };
};
