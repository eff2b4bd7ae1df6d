import { screen } from "@testing-library/react-native";

import { refuseWith } from "../../../dev/fakes/api/responses";
import { buildAgentAccount } from "../../../dev/fakes/factories/accounts";
import { buildReceivedRequest } from "../../../dev/fakes/factories/opinionRequests";
import { fillField, pressButton } from "../../../dev/jest/interactions";
import { renderApp } from "../../../dev/jest/renderApp";

const renderAnswerScreen = (options) => {
  const request = buildReceivedRequest();
  return renderApp({
    user: buildAgentAccount(),
    tab: "Inbox",
    route: "RequestAnswer",
    params: { request },
    data: { receivedRequests: [request] },
    ...options,
  });
};

const sendAnswer = async (answer) => {
  await fillField("Your answer", answer);
  await pressButton("Send answer");
};

it("sends the answer", async () => {
  const { fakeApi } = await renderAnswerScreen();

  await sendAnswer("It is fair.");

  expect(fakeApi.getRequests("POST /requests/:id/answer")[0].body).toEqual({
    answer: "It is fair.",
  });
});

it("returns to an inbox without the answered request", async () => {
  await renderAnswerScreen();

  await sendAnswer("It is fair.");

  expect(await screen.findByText("You're all caught up")).toBeOnTheScreen();
});

it("refuses an answer over 2,000 characters", async () => {
  await renderAnswerScreen();

  await sendAnswer("a".repeat(2001));

  expect(
    await screen.findByText("Keep this to 2,000 characters or fewer."),
  ).toBeOnTheScreen();
});

it("says when another agent answered first", async () => {
  await renderAnswerScreen({
    handlers: {
      "POST /requests/:id/answer": refuseWith(409, "request_answered"),
    },
  });

  await sendAnswer("It is fair.");

  expect(
    await screen.findByText("This request has already been answered."),
  ).toBeOnTheScreen();
});

it("keeps an unsent answer after a restart", async () => {
  const { relaunch } = await renderAnswerScreen({ isOnline: false });
  await sendAnswer("It is fair.");

  await relaunch();

  expect(screen.getByLabelText("Your answer")).toHaveDisplayValue(
    "It is fair.",
  );
});
