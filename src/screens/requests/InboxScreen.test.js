import { screen } from "@testing-library/react-native";

import { buildAgentAccount } from "../../../dev/fakes/factories/accounts";
import {
  buildReceivedRequest,
  buildSentRequest,
} from "../../../dev/fakes/factories/opinionRequests";
import {
  pressButton,
  pressRadio,
  pressSwitch,
} from "../../../dev/jest/interactions";
import { renderApp } from "../../../dev/jest/renderApp";

const renderInbox = ({ profile, ...data } = {}) =>
  renderApp({ user: buildAgentAccount(profile), tab: "Inbox", data });

it.each([
  [true, "Asked you"],
  [false, "Any agent"],
])("labels isDirect=%p as %p", async (isDirect, expectedLabel) => {
  await renderInbox({ receivedRequests: [buildReceivedRequest({ isDirect })] });

  expect(await screen.findByText(expectedLabel)).toBeOnTheScreen();
});

it("declines a request after confirmation", async () => {
  await renderInbox({ receivedRequests: [buildReceivedRequest()] });

  await pressButton("Decline");
  await pressButton("Decline request");

  expect(await screen.findByText("You're all caught up")).toBeOnTheScreen();
});

it("lists the agent's answers", async () => {
  await renderInbox({
    receivedRequests: [
      buildReceivedRequest({ status: "answered", answer: "It is fair." }),
    ],
  });

  await pressRadio("Answered");

  expect(await screen.findByText("It is fair.")).toBeOnTheScreen();
});

it("opens the thread of the agent's own question", async () => {
  await renderInbox({ sentRequests: [buildSentRequest()] });

  await pressRadio("You asked");
  await pressButton(/731 Ashbury St/);

  expect(await screen.findByText("Waiting for an answer")).toBeOnTheScreen();
});

it("pauses requests", async () => {
  await renderInbox();

  await pressSwitch("Available for requests");

  expect(await screen.findByText("Requests are paused")).toBeOnTheScreen();
});

it("tells an agent that their license was rejected", async () => {
  await renderInbox({ profile: { verified: false, isLicenceRejected: true } });

  expect(
    await screen.findByText("We couldn't verify your license"),
  ).toBeOnTheScreen();
});

it("tells an unverified agent why the inbox is empty", async () => {
  await renderInbox({ profile: { verified: false } });

  expect(
    await screen.findByText("We're checking your license"),
  ).toBeOnTheScreen();
});
