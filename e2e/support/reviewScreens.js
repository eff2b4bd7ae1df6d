import { expect } from "@playwright/test";

/** Opens the review whose row or card holds `text`. */
export const openReview = async (page, text) => {
  await page.getByRole("button", { name: text }).click();
  await expect(
    page.getByRole("button", { name: "Review options" }),
  ).toBeVisible();
};
