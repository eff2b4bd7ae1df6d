import { expect } from "@playwright/test";

import { callApi } from "./api";
import { openTab, pressButton } from "./controls";
import { openVisit } from "./visitScreens";

/** `fields` may hold `targetId`, `visitIds` and the `shows…` options. */
export const createShareLink = (credentials, targetType, fields) =>
  callApi(credentials, "POST /shares", { targetType, ...fields });

export const revokeShareLink = (credentials, link) =>
  callApi(credentials, `DELETE /shares/${link.token}`);

/** Presses "Copy link" in the open share sheet, and returns the clipboard's text. */
export const copyLinkFromSheet = async (page) => {
  await pressButton(page, "Copy link");
  await expect(page.getByRole("button", { name: "Copied" })).toBeVisible();
  return page.evaluate(() => navigator.clipboard.readText());
};

/** Revokes the only link in the open share sheet. */
export const revokeLinkFromSheet = async (page) => {
  await pressButton(page, "Revoke");
  await pressButton(page, "Revoke link");
  await expect(page.getByText("Link revoked")).toBeVisible();
};

export const openVisitShareSheet = async (page, address) => {
  await openVisit(page, address);
  await pressButton(page, "Share");
};

export const openShortlistShareSheet = async (page) => {
  await openTab(page, "My homes");
  await pressButton(page, "Share or export");
  await page.getByRole("button", { name: "Share a shortlist" }).click();
};

/** Opens the report of the agent's newest listing. */
export const openSellerReport = async (page) => {
  await openTab(page, "Listings");
  await page.getByRole("button", { name: "Seller report" }).first().click();
};
