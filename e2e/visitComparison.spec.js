import { expect } from "@playwright/test";

import { createBuyer } from "./support/accounts";
import { openTab, pressButton } from "./support/controls";
import { test, updateDeviceSettings } from "./support/device";
import { uploadPhoto } from "./support/visits";
import { createVisitAt, getVisitRows } from "./support/visitScreens";

test("Compare marks the lowest price while offline", async ({ openDevice }) => {
  const buyer = await createBuyer();
  await createVisitAt(buyer, "12 Alder St", {
    listingAttributes: { price: 950_000 },
  });
  await createVisitAt(buyer, "34 Birch St", {
    listingAttributes: { price: 899_000 },
  });
  const page = await openDevice(buyer);
  await openTab(page, "My homes");
  await expect(getVisitRows(page)).toHaveCount(2);
  await updateDeviceSettings(page, { isOffline: true });

  await pressButton(page, "Compare");

  await expect(
    page.getByRole("group", { name: "Price, 34 Birch St: $899,000, best" }),
  ).toBeVisible();
});

test("Compare shows photos of the same room side by side", async ({
  openDevice,
}) => {
  const buyer = await createBuyer();
  await uploadPhoto(buyer, await createVisitAt(buyer, "12 Alder St"), {
    room: "kitchen",
  });
  await uploadPhoto(buyer, await createVisitAt(buyer, "34 Birch St"), {
    room: "kitchen",
  });
  const page = await openDevice(buyer);
  await openTab(page, "My homes");
  await expect(getVisitRows(page)).toHaveCount(2);

  await pressButton(page, "Compare");

  await expect(
    page.getByRole("button", { name: /^Kitchen at/ }).locator("img"),
  ).toHaveCount(2);
});
