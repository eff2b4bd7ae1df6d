import { expect } from "@playwright/test";

import { createBuyer, signInDemoUser } from "../../e2e/support/accounts";
import { pressButton } from "../../e2e/support/controls";
import { test, updateDeviceSettings } from "../../e2e/support/device";
import { getMap, longPressMap, searchMap } from "../../e2e/support/map";

import { captureWhenVisible } from "./captureStates";

// On the street map, but over a mile from the demo's homes.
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
  await captureWhenVisible(
    page.getByText("731 Ashbury St"),
    "map-list-distance",
  );
  await pressButton(page, "Sort by score");
  await captureWhenVisible(page.getByText("San Francisco"), "map-list-score");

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
  await captureWhenVisible(page.getByText("612 Cole St"), "map-search-results");

  await searchMap(page, "240 central");
  await page.getByText("240 Central Ave", { exact: true }).click();
  await captureWhenVisible(
    page.getByText("Is this the same home?"),
    "map-add-duplicate",
  );
});

test("adding a home and starting a visit", async ({ openDevice }) => {
  const page = await openDemoMap(openDevice);
  await longPressMap(page, { x: 40, y: -45 });
  await captureWhenVisible(page.getByText("San Francisco, CA"), "map-add-home");

  await page.keyboard.press("Escape");
  await pressButton(page, "I'm here");
  await captureWhenVisible(
    page.getByText("San Francisco, CA"),
    "map-start-visit",
  );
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
  await captureWhenVisible(
    page.getByText("Searching only your own homes"),
    "map-search-offline",
  );
  await pressButton(page, "Cancel");
  await pressButton(page, "I'm here");
  await pressButton(page, "Start visit");
  await captureWhenVisible(
    page.getByText("Enter the home's address."),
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
  await captureWhenVisible(
    page.getByText("731 Ashbury St"),
    "map-list-without-tiles",
  );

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

test("a town with no homes", async ({ openDevice }) => {
  const page = await openDevice(await createBuyer(), {
    position: EMPTY_AREA_POSITION,
  });
  await captureWhenVisible(
    page.getByText("Add the first home here"),
    "map-empty",
  );

  await page.getByRole("searchbox").focus();
  await captureWhenVisible(page.getByText("Find any home"), "map-search-empty");
  await searchMap(page, "12 Quillfeather Ln");
  await captureWhenVisible(
    page.getByText("No matches."),
    "map-search-no-matches",
  );

  await page.getByText("Add “12 Quillfeather Ln”").click();
  await captureWhenVisible(page.getByText("Move the map"), "map-place-pin");

  await pressButton(page, "Cancel");
  await pressButton(page, "Show list");
  await pressButton(page, "Sort by score");
  await captureWhenVisible(
    page.getByText("No homes here yet"),
    "map-list-empty",
  );
});
