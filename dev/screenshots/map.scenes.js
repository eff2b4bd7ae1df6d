import { expect } from "@playwright/test";

import { createBuyer, signInDemoUser } from "../../e2e/support/accounts";
import { pressButton } from "../../e2e/support/controls";
import { test, updateDeviceSettings } from "../../e2e/support/device";
import { getMap, longPressMap, searchMap } from "../../e2e/support/map";

import { captureAfterText, captureWhenVisible } from "./captureStates";

// On the street map, but over a mile from the demo's properties.
const EMPTY_AREA_POSITION = { lat: 37.7552, lng: -122.4337 };

const isNearbyList = ({ pathname }) => pathname === "/properties/nearby";

const openDemoMap = async (openDevice, deviceSettings) =>
  openDevice(await signInDemoUser("alex"), deviceSettings);

test("pins, overlapping pins and the list", async ({ openDevice }) => {
  const page = await openDemoMap(openDevice);
  await captureWhenVisible(
    getMap(page).getByRole("button", { name: "1428 Waller St, your visit" }),
    "map-pins",
  );

  await pressButton(page, "Show list");
  await captureAfterText(page, "731 Ashbury St", "map-list-distance");
  await pressButton(page, "Sort by score");
  await captureAfterText(page, "San Francisco", "map-list-score");

  await pressButton(page, "Show map");
  await updateDeviceSettings(page, {
    position: { lat: 37.7712, lng: -122.4445 },
  });
  await pressButton(page, "Show my location");
  await getMap(page).getByRole("button", { name: "2 homes" }).first().click();
  await captureWhenVisible(page.getByRole("dialog"), "map-overlapping-pins");
});

test("search", async ({ openDevice }) => {
  const page = await openDemoMap(openDevice);
  await searchMap(page, "612 c");
  await captureAfterText(page, "612 Cole St", "map-search-results");

  await searchMap(page, "240 central");
  await page.getByText("240 Central Ave", { exact: true }).click();
  await captureAfterText(page, "Is this the same home?", "map-add-duplicate");
});

test("adding a property and starting a visit", async ({ openDevice }) => {
  const page = await openDemoMap(openDevice);
  await longPressMap(page, { x: 40, y: -45 });
  await captureAfterText(page, "San Francisco, CA", "map-add-property");

  await page.keyboard.press("Escape");
  await pressButton(page, "I'm here");
  await captureAfterText(page, "San Francisco, CA", "map-start-visit");
});

test("offline", async ({ openDevice }) => {
  const page = await openDemoMap(openDevice);
  await expect(
    getMap(page).getByRole("button", { name: "your visit" }).first(),
  ).toBeAttached();
  await updateDeviceSettings(page, { isOffline: true });
  await page.reload();
  await captureWhenVisible(getMap(page).getByRole("button"), "map-offline");

  await searchMap(page, "87 del");
  await captureAfterText(
    page,
    "Searching only your own homes",
    "map-search-offline",
  );
  await pressButton(page, "Cancel");
  await pressButton(page, "I'm here");
  await pressButton(page, "Start visit");
  await captureAfterText(
    page,
    "Enter the home's address.",
    "map-start-visit-offline",
  );
});

test("location denied", async ({ openDevice }) => {
  const page = await openDevice(await createBuyer(), {
    isLocationDenied: true,
  });
  await captureWhenVisible(getMap(page).getByRole("button"), "map-country");

  await pressButton(page, "I'm here");
  await captureWhenVisible(page.getByRole("dialog"), "map-location-denied");
});

test("failed tiles and a failed list", async ({ openDevice }) => {
  const page = await openDevice(await createBuyer(), {
    areMapTilesFailing: true,
  });
  await captureAfterText(page, "731 Ashbury St", "map-list-without-tiles");

  await page.route(isNearbyList, () => {});
  await pressButton(page, "Sort by score");
  await captureWhenVisible(page.getByRole("progressbar"), "map-list-loading");

  await page.route(isNearbyList, (route) => route.fulfill({ status: 502 }));
  await page.reload();
  await captureWhenVisible(
    page.getByRole("button", { name: "Retry" }),
    "map-list-error",
  );
});

test("a town with no properties", async ({ openDevice }) => {
  const page = await openDevice(await createBuyer(), {
    position: EMPTY_AREA_POSITION,
  });
  await captureAfterText(page, "Add the first home here", "map-empty");

  await page.getByRole("searchbox").focus();
  await captureAfterText(page, "Find any home", "map-search-empty");
  await searchMap(page, "12 Quillfeather Ln");
  await captureAfterText(page, "No matches.", "map-search-no-matches");

  await page.getByText("Add “12 Quillfeather Ln”").click();
  await captureAfterText(page, "Move the map", "map-place-pin");

  await pressButton(page, "Cancel");
  await pressButton(page, "Show list");
  await pressButton(page, "Sort by score");
  await captureAfterText(page, "No homes here yet", "map-list-empty");
});
