import path from "node:path";

import { expect } from "@playwright/test";

import { getMap } from "../../e2e/support/map";

import { checkScreen } from "./screenChecks";

export const OUTPUT_DIRECTORY = path.resolve(__dirname, "../../screenshots");
const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
];
const LAYOUT_FRAME_COUNT = 8;
const MAX_SCREENSHOT_ATTEMPT_COUNT = 8;

const waitForMap = (page) =>
  expect(
    getMap(page).filter({ hasNot: page.locator("[data-rendered]") }),
  ).toHaveCount(0);

/** react-native-web measures a resize over several frames, and a sheet moves only afterwards. */
const waitForLayout = (page) =>
  page.evaluate(async (frameCount) => {
    for (let count = 0; count < frameCount; count += 1)
      await new Promise(requestAnimationFrame);
  }, LAYOUT_FRAME_COUNT);

/** Retakes the screenshot until two in a row are equal, so images and layout have settled. */
const saveSettledScreenshot = async (page, options) => {
  let previousImage = null;
  for (let count = 0; count < MAX_SCREENSHOT_ATTEMPT_COUNT; count += 1) {
    const image = await page.screenshot({ animations: "disabled", ...options });
    if (previousImage?.equals(image)) return;
    previousImage = image;
  }
};

/** Saves screenshots/<width>x<height>/<name>.png at both phone sizes, and checks accessibility. */
export const captureScreen = async (page, name, { fullPage = false } = {}) => {
  for (const { width, height } of VIEWPORTS) {
    await page.setViewportSize({ width, height });
    await waitForLayout(page);
    await waitForMap(page);
    const filePath = path.join(
      OUTPUT_DIRECTORY,
      `${width}x${height}`,
      `${name}.png`,
    );
    await saveSettledScreenshot(page, { path: filePath, fullPage });
  }
  await page.setViewportSize(VIEWPORTS[0]);
  await checkScreen(page, name);
};

export const scrollToHeading = (page, name) =>
  page
    .getByRole("heading", { name, exact: true })
    .evaluate((heading) => heading.scrollIntoView());
