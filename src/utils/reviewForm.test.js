import {
  buildAnsweredConcern,
  buildOwnReview,
} from "../../dev/fakes/factories/reviews";

import { buildReviewContent, buildReviewFormValues } from "./reviewForm";

describe("buildReviewContent", () => {
  const review = buildOwnReview({
    concerns: [buildAnsweredConcern({ text: "Old roof" })],
  });

  it.each([
    ["lack it", [{ text: "Damp" }]],
    ["still hold it", [{ text: "Damp" }, { text: "Old roof" }]],
  ])("sends an answered concern once if the values %s", (_name, concerns) => {
    const values = { ...buildReviewFormValues(review), concerns };

    expect(buildReviewContent(values, review).concerns).toEqual([
      { text: "Old roof" },
      { text: "Damp" },
    ]);
  });
});
