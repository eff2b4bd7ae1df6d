import { screen } from "@testing-library/react-native";

import { buildOwnReview } from "../../../dev/fakes/factories/reviews";
import { pressButton } from "../../../dev/jest/interactions";
import { renderApp } from "../../../dev/jest/renderApp";

const renderOwnReviews = (reviews) =>
  renderApp({ route: "OwnReviewList", data: { reviews } });

it.each([
  ["12 reads", { readCount: 12 }],
  ["Hidden", { status: "hidden" }],
])("shows the badge %p", async (expectedLabel, overrides) => {
  await renderOwnReviews([buildOwnReview(overrides)]);

  expect(await screen.findByText(expectedLabel)).toBeOnTheScreen();
});

it("opens a review", async () => {
  await renderOwnReviews([buildOwnReview({ positives: ["Big garden"] })]);

  await pressButton(/731 Ashbury St/);

  expect(await screen.findByText("Big garden")).toBeOnTheScreen();
});

it("invites a first review when there is none", async () => {
  await renderOwnReviews([]);

  expect(
    await screen.findByText("You haven't written a review yet"),
  ).toBeOnTheScreen();
});
