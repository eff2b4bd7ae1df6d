import { createAgent, signInDemoUser } from "../../e2e/support/accounts";
import { fillField, openTab, pressButton } from "../../e2e/support/controls";
import { test } from "../../e2e/support/device";
import { openPropertyBySearch } from "../../e2e/support/map";
import { openReview } from "../../e2e/support/reviewScreens";

import { captureScreen, scrollToHeading } from "./capture";
import { captureAfterText, captureLoadingAndError } from "./captureStates";

const openListings = async (openDevice, firstName) => {
  const page = await openDevice(await signInDemoUser(firstName));
  await openTab(page, "Listings");
  return page;
};

const openListing = (page, address) =>
  page.getByRole("button", { name: new RegExp(`^${address}`) }).click();

test("a listing agent answers concerns", async ({ openDevice }) => {
  const page = await openListings(openDevice, "marcus");
  await captureAfterText(page, "Unanswered concerns", "listings-list");

  await page.getByRole("button", { name: "Answer: One bathroom" }).click();
  await captureAfterText(page, "Your answer", "listings-answer-empty");

  await fillField(
    page,
    "Your answer",
    "The pantry backs onto the plumbing stack, and the sellers have drawings for a half bath there.",
  );
  await captureAfterText(page, "Draft saved", "listings-answer-filled");

  await pressButton(page, "Close");
  await scrollToHeading(page, "Your listings");
  await captureScreen(page, "listings-list-scrolled");

  await pressButton(page, "Options for 731 Ashbury St");
  await captureAfterText(page, "Release claim", "listings-menu");

  await pressButton(page, "Release claim");
  await captureAfterText(page, "Your answers stay.", "listings-release");
});

test("a listing agent at their own listing", async ({ openDevice }) => {
  const page = await openListings(openDevice, "marcus");
  await openListing(page, "731 Ashbury St");
  await captureAfterText(page, "the listing agent", "listings-claim-approved");

  await pressButton(page, "Write review");
  await captureAfterText(page, "This is your listing", "listings-no-review");

  await pressButton(page, "Close");
  await openReview(page, "The best light on the block");
  await scrollToHeading(page, "Concerns");
  await captureScreen(page, "listings-review-detail");
});

test("pending and rejected claims", async ({ openDevice }) => {
  const page = await openListings(openDevice, "theo");
  await captureAfterText(page, "Claim pending", "listings-list-pending");

  await openListing(page, "1776 Page St");
  await captureAfterText(page, "Elena Sorokin", "listings-claim-pending");

  await pressButton(page, "Back");
  await openListing(page, "1535 Haight St");
  await captureAfterText(page, "Claim as listing", "listings-claim-rejected");
});

test("no concern left to answer", async ({ openDevice }) => {
  const page = await openListings(openDevice, "priya");
  await captureAfterText(page, "all caught up", "listings-list-answered");
});

test("an unverified agent", async ({ openDevice }) => {
  const page = await openListings(openDevice, "noor");
  await captureAfterText(page, "No listings yet", "listings-list-unverified");
});

test("a new agent, loading and failed", async ({ openDevice }) => {
  const page = await openDevice(await createAgent());
  await captureLoadingAndError(page, {
    name: "listings-list",
    apiPath: "/listings",
    openScreen: () => openTab(page, "Listings"),
  });
  await captureAfterText(page, "No listings yet", "listings-list-empty");

  await pressButton(page, "Find your listing");
  await openPropertyBySearch(page, "55 Downey St");
  await pressButton(page, "Claim as listing agent");
  await captureAfterText(page, "Send claim", "listings-claim-confirm");
});
