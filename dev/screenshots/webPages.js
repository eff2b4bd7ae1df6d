import { readFileSync } from "node:fs";
import path from "node:path";

import { expect } from "@playwright/test";

import { captureScreen, OUTPUT_DIRECTORY } from "./capture";

const LAPTOP_VIEWPORT = { width: 1280, height: 800 };
const NARROWEST_VIEWPORT = { width: 320, height: 568 };

// As in the preview, Inter stands in for the system font of a phone or laptop.
const FONT_DATA = readFileSync(
  require.resolve("@fontsource-variable/inter/files/inter-latin-wght-normal.woff2"),
  "base64",
);

const applyFont = (page) =>
  page.evaluate(async (fontData) => {
    const bytes = Uint8Array.from(atob(fontData), (character) =>
      character.charCodeAt(0),
    );
    const font = new FontFace("Inter", bytes, { weight: "100 900" });
    document.fonts.add(await font.load());
    document.body.style.fontFamily = "Inter";
  }, FONT_DATA);

/** Saves the web page that `page` shows at both phone sizes and at a laptop's. */
export const captureWebPage = async (page, name, { fullPage = true } = {}) => {
  await applyFont(page);
  await captureScreen(page, name, { fullPage });

  await page.setViewportSize(NARROWEST_VIEWPORT);
  await expect
    .soft(page.locator("html"), `horizontal overflow in ${name}`)
    .toHaveJSProperty("scrollWidth", NARROWEST_VIEWPORT.width);

  await page.setViewportSize(LAPTOP_VIEWPORT);
  await page.screenshot({
    path: path.join(OUTPUT_DIRECTORY, "1280x800", `${name}.png`),
    fullPage,
  });
};

/** Saves screenshots/print/<name>.pdf, with a browser's default print settings. */
export const printWebPage = (page, name) =>
  page.pdf({ path: path.join(OUTPUT_DIRECTORY, "print", `${name}.pdf`) });
