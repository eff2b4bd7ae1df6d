import {
  createAgent,
  createBuyer,
  createGuest,
  signInDemoUser,
} from "../../e2e/support/accounts";
import { callApi } from "../../e2e/support/api";
import {
  fillField,
  openTab,
  pressButton,
  pressRow,
} from "../../e2e/support/controls";
import { test, updateDeviceSettings } from "../../e2e/support/device";
import { openPropertyBySearch } from "../../e2e/support/map";
import { createProperty } from "../../e2e/support/properties";
import { answerRequest, createRequest } from "../../e2e/support/requests";

import { captureScreen } from "./capture";
import { captureAfterText, captureLoadingAndError } from "./captureStates";

// No other scene creates an agent in these states.
const VERMONT_POSITION = { lat: 44.4759, lng: -73.2121 };
const MAINE_POSITION = { lat: 43.6591, lng: -70.2568 };
const LONGEST_TEXT =
  "The inspection report lists more than we expected. ".repeat(39);

const selectOption = (page, name) => page.getByRole("radio", { name }).click();

test("ask an agent", async ({ openDevice }) => {
  const page = await openDevice(await createBuyer());
  await openPropertyBySearch(page, "1428 Waller St");
  await pressRow(page, "Ask an agent");
  await captureAfterText(page, "Who should answer?", "requests-ask-default");

  await pressButton(page, "Send question");
  await captureAfterText(page, "Write your question", "requests-ask-invalid");

  await selectOption(page, "Choose an agent");
  await captureAfterText(page, "followers", "requests-picker-default");

  await pressButton(page, "Choose Dana Reyes");
  await fillField(
    page,
    "Your question",
    "Is $1.29M fair with a brick foundation?",
  );
  await updateDeviceSettings(page, { isOffline: true });
  await pressButton(page, "Send question");
  await captureAfterText(page, "You're offline", "requests-ask-offline");
});

test("request already open", async ({ openDevice }) => {
  const page = await openDevice(await signInDemoUser("alex"));
  await openPropertyBySearch(page, "1428 Waller St");
  await pressRow(page, "Ask an agent");
  await captureAfterText(page, "already asked", "requests-ask-already-open");
});

test("requests and threads", async ({ openDevice }) => {
  const page = await openDevice(await signInDemoUser("alex"));
  await captureLoadingAndError(page, {
    name: "requests-list",
    apiPath: "/requests",
    openScreen: () => openTab(page, "Requests"),
  });
  await captureAfterText(page, "days left", "requests-list-default");

  // Keeps the reply unread, because other scenes show its tab badge.
  await page.route("**/requests/*/read", (route) =>
    route.fulfill({ status: 204 }),
  );
  await pressRow(page, "612 Clayton St");
  await captureAfterText(page, "Ask more", "requests-thread-answered");

  await pressButton(page, "Back");
  await pressRow(page, "1428 Waller St");
  await captureAfterText(page, "Waiting for an answer", "requests-thread-open");

  await pressButton(page, "Withdraw request");
  await captureAfterText(page, "Withdraw this", "requests-thread-withdraw");
});

test("empty list", async ({ openDevice }) => {
  const page = await openDevice(await createBuyer());
  await openTab(page, "Requests");
  await captureAfterText(page, "No questions yet", "requests-list-empty");
});

test("guest's list", async ({ openDevice }) => {
  const page = await openDevice(await createGuest());
  await openTab(page, "Requests");
  await captureAfterText(page, "Get a second opinion", "requests-list-guest");
});

test("declined, and nobody available", async ({ openDevice }) => {
  const buyer = await createBuyer();
  const agent = await createAgent({ region: "VT" });
  const property = await createProperty(buyer, VERMONT_POSITION);
  const request = await createRequest(buyer, property, {
    agentId: agent.user.id,
  });
  await callApi(agent, `POST /requests/${request.id}/decline`);

  const agentPage = await openDevice(agent);
  await openTab(agentPage, "Inbox");
  await captureAfterText(agentPage, "all caught up", "requests-inbox-empty");
  await agentPage.getByRole("switch").click();
  await captureAfterText(agentPage, "are paused", "requests-inbox-paused");

  const page = await openDevice(buyer);
  await openTab(page, "Requests");
  await pressRow(page, property.address);
  await captureAfterText(page, "Ask again", "requests-thread-declined");
  await pressButton(page, "Ask again");
  await captureAfterText(page, "No agents are", "requests-ask-no-agents");
});

test("inbox", async ({ openDevice }) => {
  const page = await openDevice(await signInDemoUser("dana"));
  await captureLoadingAndError(page, {
    name: "requests-inbox",
    apiPath: "/requests/received",
    openScreen: () => openTab(page, "Inbox"),
  });
  await captureAfterText(page, "Asked you", "requests-inbox-default");

  await page.getByRole("button", { name: "Decline" }).first().click();
  await captureAfterText(page, "Decline this", "requests-inbox-decline");
  await pressButton(page, "Cancel");

  await page.getByRole("button", { name: "Answer" }).first().click();
  await fillField(
    page,
    "Your answer",
    "It's fair only if the seller credits a foundation upgrade. Get an engineer's quote first.",
  );
  await captureScreen(page, "requests-answer-default");
  await pressButton(page, "Close");

  await selectOption(page, "Answered");
  await captureAfterText(page, "Mostly the price", "requests-inbox-answered");
});

test("unverified agent's inbox", async ({ openDevice }) => {
  const page = await openDevice(await signInDemoUser("noor"));
  await openTab(page, "Inbox");
  await captureAfterText(page, "your license", "requests-inbox-unverified");
});

test("longest thread", async ({ openDevice }) => {
  const buyer = await createBuyer();
  const agent = await createAgent({
    region: "ME",
    displayName: "Bartholomew Wolfeschlegelstein-Montgomery of Kennebunkport",
  });
  const property = await createProperty(buyer, {
    address: "12000 North Doctor Martin Luther King Junior Memorial Blvd",
    unit: "1204B",
    ...MAINE_POSITION,
  });
  const fields = { agentId: agent.user.id, question: LONGEST_TEXT };
  await answerRequest(
    agent,
    await createRequest(buyer, property, fields),
    LONGEST_TEXT,
  );
  await createRequest(buyer, property, fields);

  const page = await openDevice(buyer);
  await openTab(page, "Requests");
  await captureAfterText(page, "days left", "requests-list-longest");
  await pressRow(page, "Answered");
  await captureAfterText(page, "Ask more", "requests-thread-longest");

  const agentPage = await openDevice(agent);
  await openTab(agentPage, "Inbox");
  await captureAfterText(agentPage, "Asked you", "requests-inbox-longest");
});
