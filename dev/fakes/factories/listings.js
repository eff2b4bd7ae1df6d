import { randomUUID } from "node:crypto";

import { buildProperty } from "./properties";

export const buildListing = (overrides) => ({
  id: randomUUID(),
  status: "approved",
  createdAt: "2027-01-04T12:00:00Z",
  property: buildProperty(),
  unansweredCount: 0,
  ...overrides,
});
