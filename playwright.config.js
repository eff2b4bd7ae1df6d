import { defineConfig } from "@playwright/test";
import which from "which";

const CHROMIUM_NAMES = ["chromium", "chromium-browser", "google-chrome"];

const findChromium = () => {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    CHROMIUM_NAMES.map((name) => which.sync(name, { nothrow: true })).find(
      Boolean,
    );
  if (!executablePath)
    throw new Error(
      "Chromium is not on PATH. Install it or set CHROMIUM_PATH.",
    );
  return executablePath;
};

export default defineConfig({
  testDir: "e2e",
  globalSetup: "./e2e/support/globalSetup.mjs",
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 20_000 },
  reporter: "list",
  use: {
    actionTimeout: 20_000,
    viewport: { width: 390, height: 844 },
    locale: "en-US",
    timezoneId: "America/Los_Angeles",
    permissions: ["clipboard-read", "clipboard-write"],
    contextOptions: { reducedMotion: "reduce" },
    screenshot: "only-on-failure",
    launchOptions: {
      executablePath: findChromium(),
      // The preview's map needs WebGL, which a machine without a GPU renders in software.
      args: ["--enable-unsafe-swiftshader"],
    },
  },
});
