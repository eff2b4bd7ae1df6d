import {
  createAgent,
  createBuyer,
  createGuest,
  signInDemoUser,
} from "../../e2e/support/accounts";
import { runAdminAction } from "../../e2e/support/admin";
import { fillField, openTab, pressButton } from "../../e2e/support/controls";
import { test, updateDeviceSettings } from "../../e2e/support/device";
import { openPropertyBySearch, pressPin } from "../../e2e/support/map";
import { createProperty } from "../../e2e/support/properties";
import {
  answerConcern,
  createApprovedClaim,
  publishReview,
} from "../../e2e/support/reviews";
import { openReview } from "../../e2e/support/reviewScreens";
import { selectScores } from "../../e2e/support/visitScreens";

import { captureScreen, scrollToHeading } from "./capture";
import { captureAfterText, captureLoadingAndError } from "./captureStates";

const DEMO_REVIEW_TEXT = "The best light on the block";
const MAX_GUEST_REVIEWS_PER_DAY = 3;

const openOwnReviews = async (page) => {
  await openTab(page, "Account");
  await pressButton(page, "My reviews");
};

test("reading, reporting and blocking", async ({ openDevice }) => {
  const page = await openDevice(await createBuyer());
  await openPropertyBySearch(page, "731 Ashbury St");
  await openReview(page, DEMO_REVIEW_TEXT);
  await captureScreen(page, "reviews-detail");

  await pressButton(page, "Review options");
  await captureAfterText(page, "Report review", "reviews-detail-menu");

  await pressButton(page, "Report review");
  await page.getByRole("radio", { name: "False or misleading" }).click();
  await captureScreen(page, "reviews-report");

  await page.getByLabel("Dismiss").click({ position: { x: 20, y: 20 } });
  await pressButton(page, "Review options");
  await pressButton(page, "Block author");
  await captureAfterText(page, "Block Dana Reyes?", "reviews-block");

  await pressButton(page, "Block");
  await page.getByText("Author blocked").waitFor();
  await page.reload();
  await openTab(page, "Account");
  await pressButton(page, "Blocked authors");
  await captureAfterText(page, "Unblock", "reviews-blocked");

  await pressButton(page, "Unblock Dana Reyes");
  await captureAfterText(page, "blocked anyone", "reviews-blocked-empty");
});

test("a guest writes a review", async ({ openDevice }) => {
  const page = await openDevice(await createGuest());
  await openPropertyBySearch(page, "1239 Waller St");
  await pressButton(page, "Write review");
  await captureAfterText(page, "5 left to score", "reviews-editor-empty");

  await selectScores(page, { Layout: 4, Condition: 3, Light: 5 });
  await pressButton(page, "Publish review");
  await captureAfterText(page, "Choose a score.", "reviews-editor-invalid");

  await selectScores(page, { Location: 4, Value: 4 });
  await fillField(page, "Positive 1", "Sun on the deck until evening");
  await fillField(
    page,
    "Concern 1",
    "The windows are single-pane, and two of them would not open",
  );
  await fillField(
    page,
    "Your review",
    "Worth the climb. The kitchen needs work, but the view from the living room won us over.",
  );
  await scrollToHeading(page, "Positives");
  await captureAfterText(page, "Draft saved", "reviews-editor-filled");

  await updateDeviceSettings(page, { isOffline: true });
  await pressButton(page, "Publish review");
  await captureAfterText(page, "You're offline", "reviews-editor-offline");

  await pressButton(page, "Discard draft");
  await captureAfterText(page, "Discard this", "reviews-editor-discard");
});

test("a guest at the daily review limit", async ({ openDevice }) => {
  const guest = await createGuest();
  for (let count = 0; count < MAX_GUEST_REVIEWS_PER_DAY; count += 1)
    await publishReview(guest, await createProperty(guest));
  const page = await openDevice(guest);
  await openPropertyBySearch(page, "1239 Waller St");
  await pressButton(page, "Write review");
  await selectScores(page, {
    Layout: 4,
    Condition: 3,
    Light: 5,
    Location: 4,
    Value: 4,
  });
  await fillField(page, "Your review", "Sunny kitchen and a deep garden.");

  await pressButton(page, "Publish review");
  await captureAfterText(page, "today's guest limit", "reviews-guest-limit");
});

test("an agent's own reviews", async ({ openDevice }) => {
  const page = await openDevice(await signInDemoUser("dana"));
  await openOwnReviews(page);
  await captureAfterText(page, DEMO_REVIEW_TEXT, "reviews-own");

  await openReview(page, DEMO_REVIEW_TEXT);
  await captureScreen(page, "reviews-detail-own");

  await pressButton(page, "Review options");
  await pressButton(page, "Delete review");
  await captureAfterText(page, "Delete this review?", "reviews-delete");

  await pressButton(page, "Cancel");
  await pressButton(page, "Review options");
  await pressButton(page, "Edit review");
  await captureAfterText(page, "MLS rules", "reviews-editor-agent");

  await scrollToHeading(page, "Positives");
  await captureScreen(page, "reviews-editor-answered");
});

test("no reviews, loading and failed", async ({ openDevice }) => {
  const page = await openDevice(await createGuest());
  await captureLoadingAndError(page, {
    name: "reviews-own",
    apiPath: "/account/reviews",
    openScreen: () => openOwnReviews(page),
  });
  await captureAfterText(page, "Open the map", "reviews-own-empty");
});

test("a hidden review, loading and failed", async ({ openDevice }) => {
  const guest = await createGuest();
  const review = await publishReview(guest, await createProperty(guest));
  await runAdminAction({
    model: "reviews/review",
    id: review.id,
    action: "remove",
  });
  const page = await openDevice(guest);
  await openOwnReviews(page);

  await captureLoadingAndError(page, {
    name: "reviews-detail",
    apiPath: `/reviews/${review.id}`,
    openScreen: () => page.getByText(review.body).click(),
  });
  await captureAfterText(page, "Hidden by", "reviews-detail-hidden");
});

test("a review at its longest", async ({ openDevice }) => {
  const longItem =
    "The gutter over the back porch drains toward the foundation. ".repeat(4);
  const agent = await createAgent({
    displayName: "Maximiliana Featherstonehaugh-Castellanos",
    brokerage: "Greater Metropolitan Heritage Homes and Estates International",
  });
  const property = await createProperty(agent, {
    address: "12345 Northwest Cottonwood Creek Memorial Boulevard",
    unit: "1204B",
  });
  const review = await publishReview(agent, property, {
    positives: [longItem],
    concerns: [{ text: longItem }],
  });
  await createApprovedClaim(agent, property);
  await answerConcern(agent, review.concerns[0], longItem.repeat(8));

  const page = await openDevice(await createGuest(), { position: property });
  await pressPin(page, property);
  await page.getByText(review.body).waitFor();
  await scrollToHeading(page, "Reviews");
  await captureScreen(page, "reviews-row-longest");

  await openReview(page, review.body);
  await captureScreen(page, "reviews-detail-longest");
});
