import { test as baseTest } from "@playwright/test";

const DEVICE_SETTINGS_KEY = "preview/deviceSettings";

const buildStorageState = (credentials, deviceSettings) => {
  const entries = {
    "preview/apiUrl": process.env.API_URL,
    [DEVICE_SETTINGS_KEY]: JSON.stringify(deviceSettings),
    ...(credentials && {
      "preview/refreshToken": credentials.refresh,
      "session/user": JSON.stringify({
        formatVersion: 1,
        user: credentials.user,
      }),
    }),
  };
  const localStorage = Object.entries(entries).map(([name, value]) => ({
    name,
    value,
  }));
  return {
    cookies: [],
    origins: [{ origin: process.env.PREVIEW_URL, localStorage }],
  };
};

export const test = baseTest.extend({
  // Drawing streets in software WebGL is slow, so only screenshots ask for them.
  hasBaseMap: [false, { option: true }],

  /**
   * `openDevice(credentials, deviceSettings)` launches the app in a new browser context, signed
   * in unless `credentials` is null, and returns its page.
   */
  openDevice: async ({ browser, hasBaseMap }, provideFixture) => {
    const contexts = [];
    await provideFixture(async (credentials = null, deviceSettings = {}) => {
      const context = await browser.newContext({
        storageState: buildStorageState(credentials, {
          hasBaseMap,
          ...deviceSettings,
        }),
      });
      contexts.push(context);
      // A reused development preview must not hot-reload in the middle of a test.
      await context.routeWebSocket(/\/(hot|message)$/, () => {});
      const page = await context.newPage();
      await page.goto(process.env.PREVIEW_URL);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});

/** Changes the preview's controls, as in `{ isOffline: true }`. They survive a reload. */
export const updateDeviceSettings = (page, changes) =>
  page.evaluate(
    ([key, newSettings]) => {
      const settings = {
        ...JSON.parse(localStorage.getItem(key)),
        ...newSettings,
      };
      localStorage.setItem(key, JSON.stringify(settings));
      window.dispatchEvent(new Event("storage"));
    },
    [DEVICE_SETTINGS_KEY, changes],
  );
