import { expect } from "@playwright/test";

import { getMap } from "../../e2e/support/map";

import { captureScreen } from "./capture";

/** Captures the screen once `locator` is visible and any map has drawn its streets. */
export const captureWhenVisible = async (locator, name) => {
  const page = locator.page();
  await expect(locator.first()).toBeVisible();
  await expect(
    getMap(page).filter({ hasNot: page.locator("[data-rendered]") }),
  ).toHaveCount(0);
  await captureScreen(page, name);
};
