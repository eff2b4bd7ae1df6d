import { expect } from "@playwright/test";

import { createBuyer } from "../../e2e/support/accounts";
import { callApi } from "../../e2e/support/api";
import {
  fillField,
  getVisibleText,
  openTab,
  pressButton,
} from "../../e2e/support/controls";
import { test, updateDeviceSettings } from "../../e2e/support/device";
import { createVisit } from "../../e2e/support/visits";
import {
  createVisitAt,
  getVisitRows,
  openVisit,
  saveVisit,
} from "../../e2e/support/visitScreens";

import { captureScreen } from "./capture";

const editVisitOffline = async (openDevice, note) => {
  const buyer = await createBuyer();
  const visit = await createVisitAt(buyer, "14 Linden St");
  const page = await openDevice(buyer);
  await openVisit(page, "14 Linden St");
  await updateDeviceSettings(page, { isOffline: true });
  await pressButton(page, "Edit visit");
  await fillField(page, "Notes", note);
  await saveVisit(page);
  return { buyer, visit, page };
};

test("deleted on another device", async ({ openDevice }) => {
  const { buyer, visit, page } = await editVisitOffline(
    openDevice,
    "Worth a second look.",
  );
  await callApi(buyer, `DELETE /visits/${visit.id}`);

  await updateDeviceSettings(page, { isOffline: false });

  await expect(getVisibleText(page, "Keep as a new visit")).toBeVisible();
  await captureScreen(page, "sync-detail-deleted-elsewhere");
  await pressButton(page, "Back");
  await expect(getVisitRows(page)).toHaveCount(1);
  await captureScreen(page, "sync-list-deleted-elsewhere");
});

test("a second visit for a long merged note", async ({ openDevice }) => {
  const { buyer, visit, page } = await editVisitOffline(
    openDevice,
    "The garden gets sun. ".repeat(150),
  );
  await createVisit(buyer, visit.property, {
    id: visit.id,
    baseVersion: visit.version,
    note: "Ask about the roof. ".repeat(150),
  });

  await updateDeviceSettings(page, { isOffline: false });
  await pressButton(page, "Back");
  await openTab(page, "My homes");
  await getVisibleText(page, "Second visit").click();

  await expect(getVisibleText(page, "Got it")).toBeVisible();
  await captureScreen(page, "sync-detail-overflow");
});
