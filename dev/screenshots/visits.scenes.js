import { expect } from "@playwright/test";

import {
  createAgent,
  createBuyer,
  createGuest,
  signInDemoUser,
} from "../../e2e/support/accounts";
import {
  fillField,
  getVisibleText,
  openTab,
  pressButton,
  pressRadio,
} from "../../e2e/support/controls";
import { test, updateDeviceSettings } from "../../e2e/support/device";
import { createVisit, uploadPhoto } from "../../e2e/support/visits";
import {
  createVisitAt,
  dragVisitRow,
  getVisitRow,
  openVisit,
  saveVisit,
  selectScores,
  startVisit,
  takePhotos,
} from "../../e2e/support/visitScreens";

import { captureScreen, scrollToHeading } from "./capture";
import { captureWhenVisible } from "./captureStates";

const LONG_ADDRESS = "12800 Doctor Martin Luther King Junior Memorial Pkwy";

/** Captures the screen once `text` is showing. */
const captureAfterExactText = (page, text, name) =>
  captureWhenVisible(getVisibleText(page, text), `visits-${name}`);

/** Captures the sheet that `buttonName` opens, then closes it. */
const captureSheet = async (page, buttonName, name) => {
  await page.getByRole("button", { name: buttonName }).click();
  await expect(page.getByRole("dialog")).toBeInViewport();
  await captureScreen(page, `visits-${name}`);
  // A focused button would get a keyboard focus ring.
  await page.evaluate(() => document.activeElement.blur());
  await page.keyboard.press("Escape");
  await expect(page.getByRole("dialog")).toBeHidden();
};

const openOwnVisitList = async (page) => {
  await openTab(page, "Account");
  await pressButton(page, "My homes");
};

const takeRoomPhotos = async (page, rooms) => {
  await pressButton(page, "Walkthrough");
  for (const room of rooms) {
    await pressRadio(page, room);
    await takePhotos(page, 1);
  }
};

test("My homes", async ({ openDevice }) => {
  const page = await openDevice(await signInDemoUser("alex"));
  await openTab(page, "My homes");
  await captureAfterExactText(page, "55 Downey St", "list");
  await captureSheet(page, "Move or delete 87 Delmar St", "list-row-menu");
  await captureSheet(page, "Share or export", "list-share-menu");

  await pressButton(page, "Search and filter");
  await pressRadio(page, "Shortlisted");
  await captureAfterExactText(page, /^2 of \d visits$/, "list-filtered");
  await pressRadio(page, "Offer made");
  await captureAfterExactText(page, "No homes match", "list-no-match");
  await pressButton(page, "Close search");

  await dragVisitRow(page, "87 Delmar St", "87 Delmar St");
  await captureAfterExactText(page, "87 Delmar St", "list-dragging");
});

test("My homes without visits", async ({ openDevice }) => {
  const guestPage = await openDevice(await createGuest());
  await openTab(guestPage, "My homes");
  await captureAfterExactText(guestPage, "Create account", "list-guest");

  const page = await openDevice(await createBuyer());
  await openTab(page, "My homes");
  await captureAfterExactText(page, "No homes yet", "list-empty");
});

test("an agent's My homes", async ({ openDevice }) => {
  const agent = await createAgent();
  const emptyPage = await openDevice(agent);
  await openOwnVisitList(emptyPage);
  await captureAfterExactText(emptyPage, "No homes yet", "list-agent-empty");

  await createVisitAt(agent, "12 Alder St", {
    scores: { layout: 5, light: 4 },
  });
  await createVisitAt(agent, "34 Birch St", { scores: { layout: 3 } });
  const page = await openDevice(agent);
  await openOwnVisitList(page);
  await captureAfterExactText(page, "34 Birch St", "list-agent");
});

test("visit detail and photo viewer", async ({ openDevice }) => {
  const page = await openDevice(await signInDemoUser("alex"));
  await openVisit(page, "1428 Waller St");
  await captureAfterExactText(page, "Edit visit", "detail");

  await page.getByRole("button", { name: /^Photo 1/ }).click();
  await page.getByRole("radio", { name: /^Photo 2/ }).click();
  await captureAfterExactText(page, "2 of 5", "viewer");
  await captureSheet(page, "Edit photo", "photo-details");
  await pressButton(page, "Close");

  await captureSheet(page, "Delete", "detail-delete");
  await scrollToHeading(page, "Notes");
  await captureAfterExactText(page, "Delete", "detail-scrolled");
});

test("visit editor", async ({ openDevice }) => {
  const page = await openDevice(await createBuyer());
  await startVisit(page, "87 Delmar St");
  await captureAfterExactText(page, "New visit", "editor-empty");
  await captureSheet(page, "Add photo", "editor-photo-source");

  await takeRoomPhotos(page, ["Living", "Bedroom", "Dining"]);
  await captureAfterExactText(page, "3 of 30 photos", "camera");
  await pressButton(page, "Done");
  await selectScores(page, { Layout: 4, Condition: 3, Light: 5, Value: 4 });
  await fillField(
    page,
    "Notes",
    "Morning sun in the kitchen. Damp smell under the stairs, ask about the foundation.",
  );
  await captureSheet(page, /^Today/, "editor-date");
  await captureAfterExactText(page, "3 of 30", "editor");
  await captureSheet(page, "Set my own overall", "editor-overall");
  await captureSheet(page, "More", "editor-menu");
  await pressButton(page, "More");
  await pressButton(page, "Correct the address");
  await captureAfterExactText(page, "Use this address", "editor-address");
  await page.keyboard.press("Escape");

  await pressButton(page, "Add price and size");
  await fillField(page, "Asking price", "1.29m");
  await fillField(page, "Baths", "2.1");
  await fillField(page, "Square feet", "1600");
  await captureAfterExactText(page, /half bath/, "editor-listing-attributes");
  await captureSheet(page, "Status: Visited", "editor-status");

  await pressButton(page, "Close");
  await openTab(page, "My homes");
  await captureAfterExactText(page, /tap to finish/, "list-draft");
  await captureSheet(page, "Discard the draft", "list-discard-draft");
});

test("camera denied", async ({ openDevice }) => {
  const page = await openDevice(await createBuyer(), { isCameraDenied: true });
  await startVisit(page, "87 Delmar St");
  await pressButton(page, "Add photo");
  await captureAfterExactText(
    page,
    "Camera access is off",
    "editor-camera-denied",
  );
});

test("sync states", async ({ openDevice }) => {
  const page = await openDevice(await createBuyer(), { isOffline: true });
  await startVisit(page, "87 Delmar St");
  await takeRoomPhotos(page, ["Living"]);
  await pressButton(page, "Done");
  await captureAfterExactText(page, "1 of 30", "editor-offline");
  await saveVisit(page);
  await captureAfterExactText(page, "Only on this phone", "detail-offline");
  await pressButton(page, "Back");
  await openTab(page, "My homes");
  await captureAfterExactText(page, "Only on this phone", "list-offline");

  await page.route("**/photos", (route) =>
    route.fulfill({
      status: 413,
      json: { code: "body_too_large", message: "", fieldErrors: {} },
    }),
  );
  await updateDeviceSettings(page, { isOffline: false });
  await captureAfterExactText(page, "Retry 1 photo", "list-failed");
  await getVisitRow(page, "87 Delmar St").getByText("87 Delmar St").click();
  await captureAfterExactText(page, "Edit visit", "detail-failed");
});

test("combined notes", async ({ openDevice }) => {
  const buyer = await createBuyer();
  const { id, version, property } = await createVisitAt(buyer, "10 Alder St");
  const page = await openDevice(buyer);
  await openVisit(page, "10 Alder St");
  await pressButton(page, "Edit visit");
  await fillField(page, "Notes", "The garden gets sun all afternoon.");
  await createVisit(buyer, property, {
    id,
    baseVersion: version,
    note: "Ask about the roof.",
  });
  await saveVisit(page);
  await captureAfterExactText(page, "Notes combined", "detail-notes-combined");
});

test("longest content", async ({ openDevice }) => {
  const buyer = await createBuyer();
  const visit = await createVisitAt(buyer, LONG_ADDRESS, {
    status: "offer_made",
    note: "The hallway is narrow but every room opens onto the garden. ".repeat(
      80,
    ),
    listingAttributes: {
      price: 128_950_000,
      bedroomCount: 14,
      bathroomCount: 12.75,
      squareFeet: 128_000,
      monthlyHoaDues: 18_500,
      url: "https://example.com/listings/12800",
    },
  });
  await uploadPhoto(buyer, visit, {
    caption: "Original trim and built-in shelves. ".repeat(5),
  });
  const page = await openDevice(buyer);
  await openTab(page, "My homes");
  await captureAfterExactText(page, "Offer made", "list-longest");
  await getVisitRow(page, "12800").click();
  await captureAfterExactText(page, "Edit visit", "detail-longest");
  await page.getByRole("button", { name: /^Photo 1/ }).click();
  await captureAfterExactText(page, /^Original trim/, "viewer-longest");
});
