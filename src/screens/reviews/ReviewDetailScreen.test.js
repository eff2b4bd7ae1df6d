import { screen } from "@testing-library/react-native";

import { buildGuest } from "../../../dev/fakes/factories/accounts";
import {
  buildAnsweredConcern,
  buildConcern,
  buildOwnReview,
  buildReview,
  buildReviewAuthor,
} from "../../../dev/fakes/factories/reviews";
import { pressButton, pressRadio } from "../../../dev/jest/interactions";
import { renderApp } from "../../../dev/jest/renderApp";

const renderReview = async (review, options) => {
  const app = await renderApp({
    route: "ReviewDetail",
    params: { reviewId: review.id },
    data: { reviews: [review] },
    ...options,
  });
  await screen.findByText(review.body);
  return app;
};

const countButtons = (name) => screen.queryAllByRole("button", { name }).length;

it("shows the listing agent's answer beneath its concern", async () => {
  const concern = buildAnsweredConcern({
    text: "Old roof",
    answer: "Replaced in 2022.",
  });

  await renderReview(
    buildReview({ concerns: [concern, buildConcern({ text: "Damp" })] }),
  );

  expect(screen.getByLabelText("Old roof")).toHaveTextContent(
    /Marcus Hale, listing agent.*Replaced in 2022\./,
  );
  expect(screen.getByLabelText("Damp")).toHaveTextContent(/No answer yet/);
});

it("records one read", async () => {
  const { fakeApi } = await renderReview(buildReview());

  expect(fakeApi.getRequests("POST /reviews/:id/read")).toHaveLength(1);
});

it("shows the author the read count", async () => {
  await renderReview(buildOwnReview({ readCount: 1284 }));

  expect(screen.getByText("1,284 reads")).toBeOnTheScreen();
});

it.each([
  [true, 1],
  [false, 0],
])(
  "with canAnswer %p, shows %d Answer buttons",
  async (canAnswer, expectedCount) => {
    await renderReview(
      buildReview({ concerns: [buildConcern({ canAnswer })] }),
    );

    expect(countButtons("Answer")).toBe(expectedCount);
  },
);

it.each([
  ["an agent", 1, buildReviewAuthor()],
  ["a buyer", 0, buildReviewAuthor({ agent: null })],
])(
  "for a review by %s, shows %d Follow buttons",
  async (_role, expectedCount, author) => {
    await renderReview(buildReview({ author }));

    expect(countButtons("Follow author")).toBe(expectedCount);
  },
);

it("marks a hidden review", async () => {
  await renderReview(buildOwnReview({ status: "hidden" }));

  expect(
    screen.getByText("Hidden while a moderator takes a look"),
  ).toBeOnTheScreen();
});

it("does not offer to share a hidden review", async () => {
  await renderReview(buildOwnReview({ status: "hidden" }));

  expect(countButtons("Share")).toBe(0);
});

it("opens the share sheet", async () => {
  await renderReview(buildReview());

  await pressButton("Share");

  expect(await screen.findByText("Share this review")).toBeOnTheScreen();
});

it("says that a missing review is no longer available", async () => {
  await renderApp({
    route: "ReviewDetail",
    params: { reviewId: buildReview().id },
  });

  expect(
    await screen.findByText("This is no longer available."),
  ).toBeOnTheScreen();
});

describe("menu", () => {
  it("reports the review with the chosen reason", async () => {
    const { fakeApi } = await renderReview(buildReview());

    await pressButton("Review options");
    await pressButton("Report review");
    await pressRadio("Spam or advertising");
    await pressButton("Send report");

    expect(
      await screen.findByText("Thanks. A moderator will take a look."),
    ).toBeOnTheScreen();
    expect(fakeApi.getRequests("POST /reviews/:id/report")[0].body).toEqual({
      reason: "spam",
    });
  });

  it("asks a guest to create an account before reporting", async () => {
    await renderReview(buildReview(), { user: buildGuest() });

    await pressButton("Review options");
    await pressButton("Report review");

    expect(
      await screen.findByText(/^You need a free account to report a review/),
    ).toBeOnTheScreen();
  });

  it("blocks the author through the review's id", async () => {
    const review = buildReview();
    const { fakeApi } = await renderReview(review);

    await pressButton("Review options");
    await pressButton("Block author");
    await pressButton("Block");

    expect(await screen.findByText("Author blocked")).toBeOnTheScreen();
    expect(fakeApi.getRequests("POST /reviews/:id/block")[0].params.id).toBe(
      review.id,
    );
  });

  it("deletes the author's review after a confirmation", async () => {
    const { fakeApi } = await renderReview(buildOwnReview());

    await pressButton("Review options");
    await pressButton("Delete review");
    await pressButton("Delete");

    expect(await screen.findByText("Review deleted")).toBeOnTheScreen();
    expect(fakeApi.data.reviews).toEqual([]);
  });
});
