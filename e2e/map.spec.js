import { expect } from "@playwright/test";

import { createBuyer, createGuest } from "./support/accounts";
import { pressButton } from "./support/controls";
import { test, updateDeviceSettings } from "./support/device";
import { longPressMap, searchMap } from "./support/map";
import { createProperty, createUniquePosition } from "./support/properties";
import { publishReview } from "./support/reviews";
import { listVisits } from "./support/visits";

test("a partly typed address leads to its property", async ({ openDevice }) => {
  const page = await openDevice(await createGuest());

  await searchMap(page, "710 ashbu");
  await page.getByText("710 Ashbury St", { exact: true }).click();

  await expect(
    page.getByRole("heading", { name: "710 Ashbury St" }),
  ).toBeVisible();
});

test("a long press adds the property at that point", async ({ openDevice }) => {
  const page = await openDevice(await createGuest(), {
    position: { lat: 37.768315, lng: -122.450255 },
  });

  await longPressMap(page);
  await pressButton(page, "Add 700 Cole St");

  await expect(
    page.getByRole("heading", { name: "700 Cole St" }),
  ).toBeVisible();
});

test("a long press beside a reviewed property offers that property", async ({
  openDevice,
}) => {
  const author = await createBuyer();
  const property = await createProperty(author);
  await publishReview(author, property);
  const page = await openDevice(await createGuest(), { position: property });
  // The pin would take the press.
  await page.getByRole("radio", { name: "Mine" }).click();

  await longPressMap(page, { x: 5, y: 0 });
  await pressButton(page, `Yes, open it: ${property.address}`);

  await expect(
    page.getByRole("heading", { name: property.address }),
  ).toBeVisible();
});

test("an address typed offline after I'm here syncs in its standard spelling", async ({
  openDevice,
}) => {
  const buyer = await createBuyer();
  const page = await openDevice(buyer, {
    position: createUniquePosition(),
    isOffline: true,
  });

  await pressButton(page, "I'm here");
  await page
    .getByRole("textbox", { name: "Address" })
    .fill("12 juniper street");
  await pressButton(page, "Start visit");
  await pressButton(page, "Save visit");
  await updateDeviceSettings(page, { isOffline: false });

  await expect
    .poll(() => listVisits(buyer))
    .toMatchObject([{ property: { address: "12 Juniper St" } }]);
});
