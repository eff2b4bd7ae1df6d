import { screen } from "@testing-library/react-native";

import { buildGuest } from "../../../dev/fakes/factories/accounts";
import {
  buildAnsweredRequest,
  buildSentRequest,
} from "../../../dev/fakes/factories/opinionRequests";
import { pressButton } from "../../../dev/jest/interactions";
import { renderApp } from "../../../dev/jest/renderApp";

const renderRequests = (sentRequests) =>
  renderApp({ tab: "RequestList", data: { sentRequests } });

it.each([
  ["Open", buildSentRequest()],
  ["Answered", buildAnsweredRequest()],
  ["New · Answered", buildAnsweredRequest({ hasUnreadReply: true })],
  ["Declined", buildSentRequest({ status: "declined" })],
  ["Expired", buildSentRequest({ status: "expired" })],
])("labels a request %p", async (expectedLabel, request) => {
  await renderRequests([request]);

  expect(await screen.findByText(expectedLabel)).toBeOnTheScreen();
});

it("clears the tab's badge after the reply is read", async () => {
  await renderRequests([buildAnsweredRequest({ hasUnreadReply: true })]);
  await screen.findByRole("tab", { name: "Requests, 1 new" });

  await pressButton(/731 Ashbury St/);
  await screen.findByRole("button", { name: "Ask more" });
  await pressButton("Back");

  expect(await screen.findByLabelText("Requests")).toBeOnTheScreen();
});

it("explains an empty list", async () => {
  await renderRequests([]);

  expect(await screen.findByText("No questions yet")).toBeOnTheScreen();
});

it("offers a guest an account", async () => {
  await renderApp({ tab: "RequestList", user: buildGuest() });

  expect(
    screen.getByRole("button", { name: "Create account" }),
  ).toBeOnTheScreen();
});
