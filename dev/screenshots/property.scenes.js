import {
  createAgent,
  createBuyer,
  signInDemoUser,
} from "../../e2e/support/accounts";
import { pressButton } from "../../e2e/support/controls";
import { test, updateDeviceSettings } from "../../e2e/support/device";
import { openPropertyBySearch, pressPin } from "../../e2e/support/map";
import { createProperty } from "../../e2e/support/properties";
import { publishReview } from "../../e2e/support/reviews";

import { captureScreen, scrollToHeading } from "./capture";
import { captureAfterText, captureWhenVisible } from "./captureStates";

const isPropertyDetail = ({ pathname }) =>
  /^\/properties\/[\da-f-]{36}$/.test(pathname);

test("a reviewed property", async ({ openDevice }) => {
  const page = await openDevice(await createBuyer());
  await openPropertyBySearch(page, "731 Ashbury St");
  await captureAfterText(page, "Dana Reyes", "property-reviewed");

  await scrollToHeading(page, "Reviews");
  await captureScreen(page, "property-reviews");
});

test("a visited property", async ({ openDevice }) => {
  const page = await openDevice(await signInDemoUser("alex"));
  await pressPin(page, { address: "1428 Waller St, your visit" });
  await captureAfterText(page, "reviewed nearby", "property-visited");

  await pressButton(page, "Record my visit");
  await captureScreen(page, "property-existing-visit");

  await updateDeviceSettings(page, { isOffline: true });
  await page.reload();
  await pressPin(page, { address: "1428 Waller St" });
  await captureScreen(page, "property-offline");
});

test("an agent at a property without reviews", async ({ openDevice }) => {
  const page = await openDevice(await createAgent());
  await openPropertyBySearch(page, "710 Ashbury St");
  await captureAfterText(page, "Claim as listing agent", "property-empty");
});

test("loading, failed and at its longest", async ({ openDevice }) => {
  const buyer = await createBuyer();
  const property = await createProperty(buyer, {
    address:
      "12345 Northwest Doctor Martin Luther King Junior Memorial Boulevard",
    unit: "PENTHOUSE-1204B",
  });
  await publishReview(buyer, property);
  const page = await openDevice(buyer, { position: property });

  await page.route(isPropertyDetail, () => {});
  await pressPin(page, property);
  await captureScreen(page, "property-loading");

  await page.route(isPropertyDetail, (route) => route.fulfill({ status: 502 }));
  await page.reload();
  await pressPin(page, property);
  await captureWhenVisible(
    page.getByRole("button", { name: "Retry" }),
    "property-error",
  );

  await page.unrouteAll();
  await pressButton(page, "Retry");
  await captureWhenVisible(
    page.getByText("1 review", { exact: true }),
    "property-longest",
  );
});
