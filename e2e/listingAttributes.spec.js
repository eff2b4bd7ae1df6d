import { readFile } from "node:fs/promises";

import { expect } from "@playwright/test";

import { createBuyer } from "./support/accounts";
import {
  fillField,
  openTab,
  pressButton,
  pressRadio,
} from "./support/controls";
import { test, updateDeviceSettings } from "./support/device";
import { listVisits } from "./support/visits";
import {
  createVisitAt,
  getVisitRows,
  openVisit,
  saveVisit,
} from "./support/visitScreens";

test("listing attributes typed offline sync as numbers", async ({
  openDevice,
}) => {
  const buyer = await createBuyer();
  await createVisitAt(buyer, "10 Alder St");
  const page = await openDevice(buyer);
  await openVisit(page, "10 Alder St");
  await updateDeviceSettings(page, { isOffline: true });

  await pressButton(page, "Edit visit");
  await pressButton(page, "Add price and size");
  await fillField(page, "Asking price", "1.29m");
  await fillField(page, "Beds", "3");
  await fillField(page, "Baths", "2 1/2");
  await fillField(page, "Square feet", "1,600");
  await fillField(page, "Monthly HOA", "$450/mo");
  await fillField(page, "Listing link", "example.com/10-alder");
  await saveVisit(page);
  await updateDeviceSettings(page, { isOffline: false });

  await expect
    .poll(async () => (await listVisits(buyer))[0].listingAttributes)
    .toEqual({
      price: 1_290_000,
      bedroomCount: 3,
      bathroomCount: 2.5,
      squareFeet: 1600,
      monthlyHoaDues: 450,
      url: "https://example.com/10-alder",
    });
});

test("My homes filters by the status set on a visit", async ({
  openDevice,
}) => {
  const buyer = await createBuyer();
  await createVisitAt(buyer, "10 Alder St");
  await createVisitAt(buyer, "20 Birch St");
  const page = await openDevice(buyer);
  await openVisit(page, "20 Birch St");
  await pressRadio(page, "Shortlisted");
  await pressButton(page, "Back");

  await pressButton(page, "Search and filter");
  await pressRadio(page, "Shortlisted");

  await expect(getVisitRows(page)).toHaveAccessibleName(/^2 20 Birch St/);
});

test("My homes searches notes", async ({ openDevice }) => {
  const buyer = await createBuyer();
  await createVisitAt(buyer, "10 Alder St", { note: "Big garden" });
  await createVisitAt(buyer, "20 Birch St", { note: "Damp basement" });
  const page = await openDevice(buyer);
  await openTab(page, "My homes");

  await pressButton(page, "Search and filter");
  await page
    .getByRole("searchbox", { name: "Search addresses and notes" })
    .fill("damp");

  await expect(getVisitRows(page)).toHaveAccessibleName(/^2 20 Birch St/);
});

test("the CSV export keeps a formula-like note as text", async ({
  openDevice,
}) => {
  const buyer = await createBuyer();
  await createVisitAt(buyer, "10 Alder St", { note: "=1+1" });
  const page = await openDevice(buyer);
  await openTab(page, "My homes");
  await pressButton(page, "Share or export");
  const download = page.waitForEvent("download");

  await page.getByRole("button", { name: "Export as CSV" }).click();

  const csv = await readFile(await (await download).path(), "utf8");
  expect(csv.split("\r\n")[1]).toMatch(/^1,10 Alder St,.*,"'=1\+1"$/);
});
