import { randomUUID } from "node:crypto";

import { expect } from "@playwright/test";

import { createAgent, createBuyer, createGuest } from "./support/accounts";
import { completeAccountCreation } from "./support/accountScreens";
import { searchAgents } from "./support/agents";
import { fillField, openTab, pressButton } from "./support/controls";
import { test } from "./support/device";
import { openPropertyBySearch } from "./support/map";
import { createProperty } from "./support/properties";
import { createRequest } from "./support/requests";

const ADDRESS = "710 Ashbury St";
const CALIFORNIA_POSITION = { lat: 36.7378, lng: -119.7871 };
const QUESTION = "Is the price fair with a brick foundation?";
const ANSWER = "Only if the seller pays for an engineer's report.";

const createUniqueAgent = () =>
  createAgent({ displayName: `Agent ${randomUUID().slice(0, 8)}` });

const askAgent = async (page, agent) => {
  await openPropertyBySearch(page, ADDRESS);
  await page.getByRole("button", { name: "Ask an agent" }).click();
  await page.getByRole("radio", { name: "Choose an agent" }).click();
  await searchAgents(page, agent.user.displayName);
  await pressButton(page, `Choose ${agent.user.displayName}`);
  await fillField(page, "Your question", QUESTION);
  await pressButton(page, "Send question");
  await expect(page.getByRole("heading", { name: "Requests" })).toBeVisible();
};

const answerOpenRequest = async (page) => {
  await pressButton(page, "Answer");
  await fillField(page, "Your answer", ANSWER);
  await pressButton(page, "Send answer");
  await expect(page.getByText("Answer sent")).toBeVisible();
  await expect(page.getByText("You're all caught up")).toBeVisible();
};

const declineOpenRequest = async (page) => {
  await pressButton(page, "Decline");
  await pressButton(page, "Decline request");
  await expect(page.getByText("You're all caught up")).toBeVisible();
};

/** Restarts the app, and collects each API response and WebSocket frame that it then receives. */
const recordTraffic = async (page) => {
  const traffic = { responses: [], frames: [] };
  // Intercepted and not observed, because the browser discards the body of a canceled request.
  await page.route(`${process.env.API_URL}/**`, async (route) => {
    const response = await route.fetch();
    traffic.responses.push(
      JSON.stringify(response.headers()) + (await response.text()),
    );
    await route.fulfill({ response });
  });
  page.on("websocket", (socket) =>
    socket.on("framereceived", ({ payload }) =>
      traffic.frames.push(String(payload)),
    ),
  );
  await page.reload();
  await expect.poll(() => traffic.frames).not.toHaveLength(0);
  return traffic;
};

test("an agent sees the address and the question", async ({ openDevice }) => {
  const agent = await createUniqueAgent();
  await askAgent(await openDevice(await createBuyer()), agent);
  const agentPage = await openDevice(agent);

  await openTab(agentPage, "Inbox");

  await expect(agentPage.getByText(QUESTION)).toBeVisible();
  await expect(agentPage.getByRole("heading", { name: ADDRESS })).toBeVisible();
});

test("an agent's device receives nothing about the buyer", async ({
  openDevice,
}) => {
  const buyer = await createBuyer({ displayName: "Quinlan Zabrowski" });
  const agent = await createUniqueAgent();
  const secondProperty = await createProperty(buyer, CALIFORNIA_POSITION);
  const agentPage = await openDevice(agent);
  const traffic = await recordTraffic(agentPage);
  await openTab(agentPage, "Inbox");

  await askAgent(await openDevice(buyer), agent);
  await answerOpenRequest(agentPage);
  await createRequest(buyer, secondProperty, { agentId: agent.user.id });
  await declineOpenRequest(agentPage);
  await agentPage.unrouteAll({ behavior: "wait" });

  expect(traffic.responses.join()).toContain(QUESTION);
  expect(traffic.frames.join()).toContain("requests");
  const receivedText = [...traffic.responses, ...traffic.frames].join();
  expect(receivedText).not.toContain(buyer.user.id);
  expect(receivedText).not.toContain(buyer.user.email);
  expect(receivedText).not.toMatch(/Quinlan|Zabrowski/i);
});

test("a buyer reads the answer of the agent they asked", async ({
  openDevice,
}) => {
  const agent = await createUniqueAgent();
  const buyerPage = await openDevice(await createBuyer());
  await askAgent(buyerPage, agent);
  const agentPage = await openDevice(agent);
  await openTab(agentPage, "Inbox, 1 new");

  await answerOpenRequest(agentPage);
  await openTab(buyerPage, "Requests, 1 new");
  await buyerPage.getByRole("button", { name: "New · Answered" }).click();

  await expect(
    buyerPage.getByRole("button", { name: "Follow agent" }),
  ).toBeVisible();
  await expect(buyerPage.getByText(ANSWER).last()).toBeVisible();
});

test("a guest who taps Follow follows the agent after upgrading", async ({
  openDevice,
}) => {
  const agent = await createUniqueAgent();
  const page = await openDevice(await createGuest());
  await openTab(page, "Feed");
  await pressButton(page, "Find agents");
  await searchAgents(page, agent.user.displayName);
  await page.getByRole("button", { name: agent.user.displayName }).click();
  await expect(page.getByText("License number")).toBeVisible();

  await pressButton(page, "Follow");
  await completeAccountCreation(page, { displayName: "Robin Ellis" });

  await expect(page.getByRole("button", { name: "Following" })).toBeVisible();
});
