import { defineConfig } from "@playwright/test";

import e2eConfig from "../../playwright.config";

export default defineConfig(e2eConfig, {
  testDir: ".",
  testMatch: "*.scenes.js",
  globalSetup: "../../e2e/support/globalSetup.mjs",
  metadata: { hasDemoData: true },
  timeout: 240_000,
  use: { deviceScaleFactor: 2, hasBaseMap: true },
});
