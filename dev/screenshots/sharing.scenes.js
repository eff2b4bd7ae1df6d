import {
  createAgent,
  createBuyer,
  signInDemoUser,
} from "../../e2e/support/accounts";
import { callApi } from "../../e2e/support/api";
import { openTab, pressButton, pressRadio } from "../../e2e/support/controls";
import { test, updateDeviceSettings } from "../../e2e/support/device";
import { openPropertyBySearch } from "../../e2e/support/map";
import { createProperty } from "../../e2e/support/properties";
import { createApprovedClaim, publishReview } from "../../e2e/support/reviews";
import {
  createShareLink,
  openSellerReport,
  openShortlistShareSheet,
  openVisitShareSheet,
} from "../../e2e/support/sharing";
import { createVisit } from "../../e2e/support/visits";
import { openVisit, saveVisit } from "../../e2e/support/visitScreens";

import { captureScreen, scrollToHeading } from "./capture";
import { captureAfterText, captureLoadingAndError } from "./captureStates";

const LONG_ADDRESS = {
  address: "12840 Northwest Martin Luther King Junior Memorial Pkwy",
  unit: "1204B",
};

const openLinkList = async (page) => {
  await openTab(page, "Account");
  await page.getByRole("button", { name: "Shared links" }).click();
};

test("visit share sheet", async ({ openDevice }) => {
  const page = await openDevice(await signInDemoUser("alex"));
  await openVisitShareSheet(page, "1428 Waller St");
  await captureAfterText(page, "Link from", "sharing-sheet-visit");

  await pressButton(page, "Revoke");
  await captureScreen(page, "sharing-sheet-revoke");
});

test("shortlist share sheet", async ({ openDevice }) => {
  const page = await openDevice(await signInDemoUser("alex"));
  await openShortlistShareSheet(page);
  await captureAfterText(page, "Link from", "sharing-sheet-shortlist");

  await page.getByRole("button", { name: "Choose homes" }).click();
  await captureScreen(page, "sharing-sheet-shortlist-picker");
});

test("property share sheet", async ({ openDevice }) => {
  const page = await openDevice(await createBuyer());
  await openPropertyBySearch(page, "731 Ashbury St");
  await pressButton(page, "Share");
  await captureScreen(page, "sharing-sheet-property");
});

test("unsynced visit", async ({ openDevice }) => {
  const buyer = await createBuyer();
  const property = await createProperty(buyer, LONG_ADDRESS);
  await createVisit(buyer, property);
  const page = await openDevice(buyer);
  await openVisit(page, property.address);
  await updateDeviceSettings(page, { isOffline: true });
  await pressButton(page, "Edit visit");
  await pressRadio(page, "Light 4");
  await saveVisit(page);
  await pressButton(page, "Share");
  await page.getByRole("alert").waitFor({ state: "hidden" });
  await captureScreen(page, "sharing-sheet-unsynced");
});

test("link list", async ({ openDevice }) => {
  const page = await openDevice(await signInDemoUser("alex"));
  await captureLoadingAndError(page, {
    name: "sharing-links",
    apiPath: "/shares",
    openScreen: () => openLinkList(page),
  });
  await captureAfterText(page, "Doesn't expire", "sharing-links-default");
});

test("empty and longest link list", async ({ openDevice }) => {
  const buyer = await createBuyer();
  const page = await openDevice(buyer);
  await openLinkList(page);
  await captureAfterText(page, "No shared links", "sharing-links-empty");

  const visit = await createVisit(
    buyer,
    await createProperty(buyer, LONG_ADDRESS),
  );
  await createShareLink(buyer, "visit", {
    targetId: visit.id,
    showsNotes: true,
  });
  await pressButton(page, "Back");
  await openLinkList(page);
  await page.getByText("Works until").waitFor();
  await updateDeviceSettings(page, { isOffline: true });
  await captureScreen(page, "sharing-links-longest-offline");
});

test("seller report", async ({ openDevice }) => {
  const agent = await signInDemoUser("marcus");
  const listings = await callApi(agent, "GET /listings");
  const page = await openDevice(agent);
  await captureLoadingAndError(page, {
    name: "sharing-report",
    apiPath: `/properties/${listings.results[0].property.id}/seller-report`,
    openScreen: () => openSellerReport(page),
  });
  await captureAfterText(page, "How it compares", "sharing-report-default");
  await scrollToHeading(page, "Score over time");
  await captureScreen(page, "sharing-report-chart");
  await scrollToHeading(page, "Concerns and answers");
  await captureScreen(page, "sharing-report-concerns");

  await pressButton(page, "Share or print");
  await captureScreen(page, "sharing-sheet-report");
});

test("empty and sparse seller report", async ({ openDevice }) => {
  const agent = await createAgent();
  const property = await createProperty(agent, LONG_ADDRESS);
  await createApprovedClaim(agent, property);
  const page = await openDevice(agent);
  await openSellerReport(page);
  await captureAfterText(page, "This report fills in", "sharing-report-empty");

  await publishReview(await createBuyer(), property, {
    positives: [],
    concerns: [],
  });
  await pressButton(page, "Back");
  await openSellerReport(page);
  await page.getByText("How it compares").waitFor();
  await updateDeviceSettings(page, { isOffline: true });
  await captureScreen(page, "sharing-report-sparse-offline");
});
