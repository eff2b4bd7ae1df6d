import { screen } from "@testing-library/react-native";

import { refuseWith } from "../../../dev/fakes/api/responses";
import { buildAgentAccount } from "../../../dev/fakes/factories/accounts";
import {
  buildAnsweredConcern,
  buildConcern,
  buildReview,
} from "../../../dev/fakes/factories/reviews";
import { fillField, pressButton } from "../../../dev/jest/interactions";
import { renderApp } from "../../../dev/jest/renderApp";

const ANSWER = "Replaced in 2023.";

/** Shows a review that has `concern`. `otherConcerns` belong to another review. */
const renderConcern = (concern, { otherConcerns = [], handlers } = {}) => {
  const review = buildReview({ concerns: [{ ...concern, canAnswer: true }] });
  return renderApp({
    user: buildAgentAccount(),
    route: "ReviewDetail",
    params: { reviewId: review.id },
    data: { reviews: [review, buildReview({ concerns: otherConcerns })] },
    handlers,
  });
};

const postAnswer = async () => {
  await pressButton("Answer");
  await fillField("Your answer", ANSWER);
  await pressButton("Post answer");
};

it("moves on to the next unanswered concern with an empty field", async () => {
  const otherConcerns = [buildConcern({ text: "Damp", canAnswer: true })];
  await renderConcern(buildConcern(), { otherConcerns });

  await postAnswer();

  expect(
    await screen.findByRole("heading", { name: "Damp" }),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText("Your answer")).toHaveDisplayValue("");
});

it("skips to the next concern without answering", async () => {
  const otherConcerns = [buildConcern({ text: "Damp", canAnswer: true })];
  await renderConcern(buildConcern(), { otherConcerns });

  await pressButton("Answer");
  await pressButton("Skip");

  expect(
    await screen.findByRole("heading", { name: "Damp" }),
  ).toBeOnTheScreen();
});

it("returns to the answered review after the last concern", async () => {
  await renderConcern(buildConcern());

  await postAnswer();

  expect(await screen.findByText(ANSWER)).toBeOnTheScreen();
});

it("starts an edit from the published answer", async () => {
  await renderConcern(buildAnsweredConcern({ answer: ANSWER }));

  await pressButton("Edit answer");

  expect(await screen.findByLabelText("Your answer")).toHaveDisplayValue(
    ANSWER,
  );
});

it("refuses an empty answer", async () => {
  await renderConcern(buildConcern());

  await pressButton("Answer");
  await pressButton("Post answer");

  expect(await screen.findByText("Write your answer first.")).toBeOnTheScreen();
});

it("keeps a refused answer through a restart", async () => {
  const handlers = {
    "POST /concerns/:id/answer": refuseWith(403, "agent_unverified"),
  };
  const { relaunch } = await renderConcern(buildConcern(), { handlers });
  await postAnswer();

  await relaunch();
  await pressButton("Answer");

  expect(await screen.findByLabelText("Your answer")).toHaveDisplayValue(
    ANSWER,
  );
});
