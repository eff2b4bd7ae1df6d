import { screen, userEvent } from "@testing-library/react-native";

import {
  buildAgentAccount,
  buildBuyer,
  buildGuest,
} from "../../dev/fakes/factories/accounts";
import {
  buildAnsweredRequest,
  buildReceivedRequest,
} from "../../dev/fakes/factories/opinionRequests";
import { buildConcern, buildReview } from "../../dev/fakes/factories/reviews";
import { renderApp } from "../../dev/jest/renderApp";

const getTabLabels = () =>
  screen.getAllByRole("tab").map((tab) => tab.props.accessibilityLabel);

it.each([
  ["buyer", buildBuyer(), ["Map", "My homes", "Requests", "Feed", "Account"]],
  ["guest", buildGuest(), ["Map", "My homes", "Requests", "Feed", "Account"]],
  [
    "agent",
    buildAgentAccount(),
    ["Map", "Listings", "Inbox", "Feed", "Account"],
  ],
])("shows the %s tabs", async (_role, user, expectedLabels) => {
  await renderApp({ user });

  expect(getTabLabels()).toEqual(expectedLabels);
});

it("opens the pressed tab", async () => {
  await renderApp();

  await userEvent.press(screen.getByRole("tab", { name: "Feed" }));

  expect(screen.getByRole("heading", { name: "Feed" })).toBeOnTheScreen();
});

it("counts unread replies on the Requests tab", async () => {
  await renderApp({
    data: { sentRequests: [buildAnsweredRequest({ hasUnreadReply: true })] },
  });

  expect(
    await screen.findByRole("tab", { name: "Requests, 1 new" }),
  ).toBeOnTheScreen();
});

it("counts open requests and unread replies on the Inbox tab", async () => {
  await renderApp({
    user: buildAgentAccount(),
    data: {
      receivedRequests: [buildReceivedRequest(), buildReceivedRequest()],
      sentRequests: [buildAnsweredRequest({ hasUnreadReply: true })],
    },
  });

  expect(
    await screen.findByRole("tab", { name: "Inbox, 3 new" }),
  ).toBeOnTheScreen();
});

it("counts unanswered concerns on the Listings tab", async () => {
  const review = buildReview({ concerns: [buildConcern({ canAnswer: true })] });

  await renderApp({ user: buildAgentAccount(), data: { reviews: [review] } });

  expect(
    await screen.findByRole("tab", { name: "Listings, 1 new" }),
  ).toBeOnTheScreen();
});
