import path from "node:path";

import { AxeBuilder } from "@axe-core/playwright";
import { expect } from "@playwright/test";

export const OUTPUT_DIRECTORY = path.resolve(__dirname, "../../screenshots");
const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
];
const MIN_TARGET_SIZE = 44;
const MAX_SETTLING_FRAME_COUNT = 8;
const CONTROL_SELECTOR =
  "button, input, textarea, [role=button], [role=radio], [role=checkbox], [role=switch], [role=tab]";

const findAxeViolations = async (page) => {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .withTags(["wcag2a", "wcag2aa", "wcag21aa"])
    // A phone scrolls by touch, so a scroll view needs no keyboard focus.
    // It also detaches inactive tabs, which stay focusable only in a browser.
    .disableRules(["scrollable-region-focusable", "aria-hidden-focus"])
    .exclude(".system-bar")
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html }) => `${id}: ${html}`),
  );
};

const findSmallTargets = (page) =>
  page
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll(
      (controls, minSize) =>
        controls
          .filter(
            (control) =>
              Math.min(control.offsetWidth, control.offsetHeight) < minSize,
          )
          .map((control) => control.ariaLabel ?? control.textContent),
      MIN_TARGET_SIZE,
    );

/** Retakes the screenshot until two in a row are equal, so images and layout have settled. */
const saveSettledScreenshot = async (page, options) => {
  let previousImage = null;
  for (let count = 0; count < MAX_SETTLING_FRAME_COUNT; count += 1) {
    const image = await page.screenshot({ animations: "disabled", ...options });
    if (previousImage?.equals(image)) return;
    previousImage = image;
  }
};

/** Saves screenshots/<width>x<height>/<name>.png at both phone sizes, and checks accessibility. */
export const captureScreen = async (page, name, { fullPage = false } = {}) => {
  for (const { width, height } of VIEWPORTS) {
    await page.setViewportSize({ width, height });
    const filePath = path.join(
      OUTPUT_DIRECTORY,
      `${width}x${height}`,
      `${name}.png`,
    );
    await saveSettledScreenshot(page, { path: filePath, fullPage });
  }
  await page.setViewportSize(VIEWPORTS[0]);
  expect
    .soft(await findAxeViolations(page), `axe violations in ${name}`)
    .toEqual([]);
  expect
    .soft(await findSmallTargets(page), `small touch targets in ${name}`)
    .toEqual([]);
  expect
    .soft(await page.pageErrors(), `uncaught errors in ${name}`)
    .toEqual([]);
};

export const scrollToHeading = (page, name) =>
  page
    .getByRole("heading", { name, exact: true })
    .evaluate((heading) => heading.scrollIntoView());
