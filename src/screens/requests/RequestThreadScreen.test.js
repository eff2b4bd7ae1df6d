import { act, screen } from "@testing-library/react-native";

import { receiveEvent } from "../../../dev/fakes/adapters/webSocket";
import { refuseWith } from "../../../dev/fakes/api/responses";
import {
  buildAnsweredRequest,
  buildSentRequest,
} from "../../../dev/fakes/factories/opinionRequests";
import { pressButton } from "../../../dev/jest/interactions";
import { renderApp } from "../../../dev/jest/renderApp";

const renderThread = (request, handlers) =>
  renderApp({
    tab: "RequestList",
    route: "RequestThread",
    params: { requestId: request.id },
    data: { sentRequests: [request] },
    handlers,
  });

it("shows the answer and its author", async () => {
  await renderThread(buildAnsweredRequest());

  expect(
    await screen.findByText("Get the foundation inspected."),
  ).toBeOnTheScreen();
  expect(screen.getByText("Dana Reyes")).toBeOnTheScreen();
});

it("names a deleted author Former user", async () => {
  await renderThread(buildAnsweredRequest({ agent: null }));

  expect(await screen.findByText("Former user")).toBeOnTheScreen();
});

it("shows who an open request waits for", async () => {
  await renderThread(buildSentRequest());

  expect(
    await screen.findByText("Any available agent · 14 days left"),
  ).toBeOnTheScreen();
});

it("withdraws an open request after confirmation", async () => {
  await renderThread(buildSentRequest());

  await pressButton("Withdraw request");
  await pressButton("Withdraw");

  expect(await screen.findByText("No questions yet")).toBeOnTheScreen();
});

it("offers no action for a request that another device withdrew", async () => {
  const { adapters, fakeApi } = await renderThread(buildSentRequest());
  await screen.findByText("Withdraw request");
  fakeApi.data.sentRequests = [];

  await act(async () => receiveEvent(adapters, "requests"));
  await screen.findByText("This is no longer available.");

  expect(screen.queryByText("Withdraw request")).not.toBeOnTheScreen();
});

it("says when an answer arrived before the withdrawal", async () => {
  await renderThread(buildSentRequest(), {
    "DELETE /requests/:id": refuseWith(409, "request_answered"),
  });

  await pressButton("Withdraw request");
  await pressButton("Withdraw");

  expect(
    await screen.findByText("This request has already been answered."),
  ).toBeOnTheScreen();
});

it.each(["declined", "expired"])(
  "asks the question of a request that is %s again",
  async (status) => {
    await renderThread(buildSentRequest({ status }));

    await pressButton("Ask again");

    expect(await screen.findByLabelText("Your question")).toHaveDisplayValue(
      "Is the price fair?",
    );
  },
);
