import {
  createAgent,
  createBuyer,
  createGuest,
  signInDemoUser,
} from "../../e2e/support/accounts";
import { searchAgents } from "../../e2e/support/agents";
import { openTab, pressButton } from "../../e2e/support/controls";
import { test, updateDeviceSettings } from "../../e2e/support/device";

import { captureAfterText, captureLoadingAndError } from "./captureStates";

const LONGEST_AGENT = {
  displayName: "Maximiliana Featherstonehaugh-Villanueva de la Cruz Okonkwo",
  brokerage:
    "Greater Northern California Coast and Valley Residential Brokerage Associates",
  licenceNumber: "DRE 0123456789-0123456789-ABCD",
  isVerified: false,
};

const openOwnProfile = async (page) => {
  await openTab(page, "Account");
  await page.getByRole("button", { name: "My agent profile" }).click();
};

test("feed", async ({ openDevice }) => {
  const page = await openDevice(await signInDemoUser("alex"));
  await captureLoadingAndError(page, {
    name: "agents-feed",
    apiPath: "/feed",
    openScreen: () => openTab(page, "Feed"),
  });
  await captureAfterText(page, "Condition", "agents-feed-default");

  await updateDeviceSettings(page, { isOffline: true });
  await captureAfterText(page, "Offline.", "agents-feed-offline");
});

test("empty feed", async ({ openDevice }) => {
  const page = await openDevice(await createBuyer());
  await openTab(page, "Feed");
  await captureAfterText(page, "Suggested agents", "agents-feed-empty");
});

test("guest's feed", async ({ openDevice }) => {
  const page = await openDevice(await createGuest());
  await openTab(page, "Feed");
  await captureAfterText(page, "Follow agents you trust", "agents-feed-guest");
});

test("directory and profile", async ({ openDevice }) => {
  const page = await openDevice(await signInDemoUser("jordan"));
  await openTab(page, "Feed");
  await captureLoadingAndError(page, {
    name: "agents-directory",
    apiPath: "/agents",
    openScreen: () => pressButton(page, "Find agents"),
  });
  await captureAfterText(page, "Theo Brandt", "agents-directory-default");

  await searchAgents(page, "Zebulon");
  await captureAfterText(page, "No agents found", "agents-directory-no-match");

  await searchAgents(page, "Priya");
  await page.getByRole("button", { name: "Priya Nair" }).click();
  await captureAfterText(page, "License number", "agents-profile-default");
});

test("own profile and stats", async ({ openDevice }) => {
  const dana = await signInDemoUser("dana");
  const page = await openDevice(dana);
  await captureLoadingAndError(page, {
    name: "agents-profile",
    apiPath: `/agents/${dana.user.id}`,
    openScreen: () => openOwnProfile(page),
  });
  await captureAfterText(page, "Condition", "agents-profile-owner");

  await captureLoadingAndError(page, {
    name: "agents-stats",
    apiPath: "/stats",
    openScreen: () => pressButton(page, "Stats"),
  });
  await captureAfterText(page, "Published", "agents-stats-default");
});

test("new agent", async ({ openDevice }) => {
  const page = await openDevice(await createAgent({ isVerified: false }));
  await openOwnProfile(page);
  await captureAfterText(page, "Start with a home", "agents-profile-new");

  await pressButton(page, "Stats");
  await captureAfterText(page, "No reviews yet", "agents-stats-empty");
});

test("longest profile", async ({ openDevice }) => {
  await createAgent(LONGEST_AGENT);
  const page = await openDevice(await createGuest());
  await openTab(page, "Feed");
  await pressButton(page, "Find agents");
  await searchAgents(page, "Maximiliana");
  await page.getByText("Dana Reyes").waitFor({ state: "hidden" });
  await captureAfterText(page, "Okonkwo", "agents-directory-longest");

  await page.getByRole("button", { name: "Okonkwo" }).first().click();
  await captureAfterText(page, "Not verified yet", "agents-profile-longest");
});
