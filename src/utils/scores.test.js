import scoreCases from "../../server/core/tests/score_cases.json";
import { SCORE_CATEGORIES } from "../constants/scores";

import { computeScore, formatScore } from "./scores";

describe("computeScore", () => {
  it.each(scoreCases)("$name", ({ scores, override, expected }) => {
    const scoresByCategory = Object.fromEntries(
      SCORE_CATEGORIES.map(({ key }, index) => [key, scores[index]]),
    );

    expect(computeScore(scoresByCategory, override)).toBe(expected);
  });
});

describe("formatScore", () => {
  it.each([
    [4, "4.0"],
    [3.3, "3.3"],
    [null, "Unscored"],
  ])("formats %p as %p", (score, expected) => {
    expect(formatScore(score)).toBe(expected);
  });
});
