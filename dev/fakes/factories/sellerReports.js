import { SCORE_CATEGORIES } from "../../../src/constants/scores";

import { buildProperty } from "./properties";

export const buildComparisons = (comparison) => ({
  overall: comparison,
  categories: Object.fromEntries(
    SCORE_CATEGORIES.map(({ key }) => [key, comparison]),
  ),
});

/** Without `overrides`, the report of a listing that has no reviews. */
export const buildSellerReport = (overrides) => ({
  property: buildProperty(),
  publicRank: null,
  nearbyPropertyCount: 0,
  ...buildComparisons({ score: null, nearbyScore: null, difference: null }),
  scoreHistory: [],
  positives: [],
  concerns: [],
  answeredConcernCount: 0,
  ...overrides,
});
