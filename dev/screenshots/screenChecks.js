import { AxeBuilder } from "@axe-core/playwright";
import { expect } from "@playwright/test";

const MIN_TARGET_SIZE = 44;
const CONTROL_SELECTOR =
  "button, input, textarea, [role=button], [role=radio], [role=checkbox], [role=switch], [role=tab]";
const EXPECTED_WARNINGS = [
  // Chromium's software WebGL.
  "GL Driver Message",
  // @gorhom/bottom-sheet, in a browser and when the window is resized.
  "could not find scrollable ref",
  "Reading from `value` during component render",
  // The scenes turn this setting on.
  "Reduced motion setting is enabled",
];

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

const findWarnings = async (page) =>
  (await page.consoleMessages())
    .filter((message) => message.type() === "warning")
    .map((message) => message.text())
    .filter(
      (text) => !EXPECTED_WARNINGS.some((warning) => text.includes(warning)),
    );

/** Fails the scene, without stopping it, if the screen is inaccessible or has logged a problem. */
export const checkScreen = async (page, name) => {
  const findings = {
    axeViolations: await findAxeViolations(page),
    smallTargets: await findSmallTargets(page),
    warnings: await findWarnings(page),
    uncaughtErrors: await page.pageErrors(),
  };
  for (const [kind, items] of Object.entries(findings)) {
    expect.soft(items, `${kind} in ${name}`).toEqual([]);
  }
};
