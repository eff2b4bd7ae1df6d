import path from "node:path";

import { getModeratorState } from "../../e2e/support/admin";
import { test } from "../../e2e/support/device";

import { OUTPUT_DIRECTORY } from "./capture";

const captureAdminPage = (page, name) =>
  page.screenshot({
    path: path.join(OUTPUT_DIRECTORY, "1280x800", `moderation-${name}.png`),
    fullPage: true,
  });

const followHomeLink = async (page, name) => {
  await page.goto(`${process.env.API_URL}/admin/`);
  await page.getByRole("link", { name }).click();
  await page.waitForLoadState();
};

test("the moderator's pages", async ({ browser }) => {
  const page = await browser.newPage({
    storageState: await getModeratorState(),
    viewport: { width: 1280, height: 800 },
    isMobile: false,
  });
  await page.goto(`${process.env.API_URL}/admin/`);
  await captureAdminPage(page, "home");

  await followHomeLink(page, "Agents to verify");
  await captureAdminPage(page, "agents");

  await followHomeLink(page, "Claims to decide");
  await captureAdminPage(page, "claims");

  await followHomeLink(page, "Reported or hidden reviews");
  await captureAdminPage(page, "reviews");

  await page.getByRole("link", { name: "1535 Haight St" }).click();
  await page.waitForLoadState();
  await captureAdminPage(page, "review");

  await followHomeLink(page, "audit trail");
  await captureAdminPage(page, "audit-trail");
  await page.close();
});
