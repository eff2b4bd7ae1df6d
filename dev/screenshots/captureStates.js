import { captureScreen } from "./capture";

export const captureWhenVisible = async (locator, name) => {
  await locator.filter({ visible: true }).first().waitFor();
  await captureScreen(locator.page(), name);
};

export const captureAfterText = (page, text, name) =>
  captureWhenVisible(page.getByText(text), name);

/** Captures the screen that `openScreen` opens while requests to `apiPath` wait, then fail. */
export const captureLoadingAndError = async (
  page,
  { name, apiPath, openScreen },
) => {
  let failRequests;
  const failure = new Promise((resolve) => {
    failRequests = resolve;
  });
  await page.route(
    (url) => url.pathname === apiPath,
    (route) => failure.then(() => route.fulfill({ status: 502 })),
  );
  await openScreen();
  await page.getByRole("progressbar").waitFor();
  await captureScreen(page, `${name}-loading`);

  failRequests();
  await captureAfterText(page, "Retry", `${name}-error`);
  await page.unrouteAll({ behavior: "ignoreErrors" });
  await page.getByRole("button", { name: "Retry" }).click();
};
