import { expect } from "@playwright/test";

import { createBuyer } from "./support/accounts";
import { test } from "./support/device";
import { createProperty } from "./support/properties";
import {
  copyLinkFromSheet,
  createShareLink,
  openVisitShareSheet,
  revokeLinkFromSheet,
  revokeShareLink,
} from "./support/sharing";
import { createVisit, uploadPhoto } from "./support/visits";

const createSharedVisit = async () => {
  const buyer = await createBuyer();
  const property = await createProperty(buyer);
  const visit = await createVisit(buyer, property, {
    note: "Damp under the stairs",
  });
  await uploadPhoto(buyer, visit);
  const link = await createShareLink(buyer, "visit", { targetId: visit.id });
  return { buyer, address: property.address, link };
};

test("a copied link shows the chosen content without an account", async ({
  openDevice,
  page: recipientPage,
}) => {
  const { buyer, address } = await createSharedVisit();
  const device = await openDevice(buyer);
  await openVisitShareSheet(device, address);

  await device.getByRole("switch", { name: "My notes" }).click();
  await recipientPage.goto(await copyLinkFromSheet(device));

  await expect(recipientPage.getByText("Damp under the stairs")).toBeVisible();
});

test("a revoked link says that it is no longer available", async ({
  openDevice,
  page: recipientPage,
}) => {
  const { buyer, address, link } = await createSharedVisit();
  const device = await openDevice(buyer);
  await openVisitShareSheet(device, address);

  await revokeLinkFromSheet(device);
  await recipientPage.goto(link.url);

  await expect(recipientPage.getByRole("heading")).toHaveText(
    "This link is no longer available.",
  );
});

test("a revoked link's photo URL is refused", async ({ page }) => {
  const { buyer, link } = await createSharedVisit();
  const photoResponsePromise = page.waitForResponse("**/photos/*");
  await page.goto(link.url);
  const photoResponse = await photoResponsePromise;

  await revokeShareLink(buyer, link);
  const repeatedResponse = await page.goto(photoResponse.url());

  expect(photoResponse.status()).toBe(200);
  expect(repeatedResponse.status()).toBe(404);
});

test("a shared photo opens across the whole screen", async ({ page }) => {
  const { link } = await createSharedVisit();
  await page.goto(link.url);

  await page.getByRole("link", { name: "Open photo 1" }).click();

  await expect(page.getByRole("img", { name: "Photo 1 of 1" })).toHaveCSS(
    "width",
    "390px",
  );
});
