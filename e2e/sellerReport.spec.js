import { expect } from "@playwright/test";

import { createAgent, createBuyer } from "./support/accounts";
import { pressButton } from "./support/controls";
import { test } from "./support/device";
import { createProperty } from "./support/properties";
import {
  answerConcern,
  createApprovedClaim,
  publishReview,
} from "./support/reviews";
import {
  copyLinkFromSheet,
  createShareLink,
  openSellerReport,
  revokeLinkFromSheet,
} from "./support/sharing";

const SCORES = { layout: 4, condition: 4, light: 5, location: 4, value: 4 };

const createReviewedListing = async () => {
  const [agent, buyer] = await Promise.all([createAgent(), createBuyer()]);
  const property = await createProperty(buyer);
  const review = await publishReview(buyer, property, { scores: SCORES });
  await createApprovedClaim(agent, property);
  return { agent, buyer, property, review };
};

test("the report compares the listing with reviewed properties nearby", async ({
  openDevice,
}) => {
  const { agent, buyer, property } = await createReviewedListing();
  const nearbyProperty = await createProperty(buyer, {
    lat: property.lat + 0.005,
    lng: property.lng,
  });
  await publishReview(buyer, nearbyProperty, {
    scores: { ...SCORES, light: 2 },
  });
  const device = await openDevice(agent);

  await openSellerReport(device);

  await expect(device.getByLabel("Light: 5.0, nearby 2.0")).toBeVisible();
});

test("the printed page holds each concern's answer", async ({
  openDevice,
  page: sellerPage,
}) => {
  const { agent, review } = await createReviewedListing();
  await answerConcern(agent, review.concerns[0], "Replaced in 2022.");
  const device = await openDevice(agent);
  await openSellerReport(device);

  await pressButton(device, "Share or print");
  await sellerPage.goto(await copyLinkFromSheet(device));
  await sellerPage.emulateMedia({ media: "print" });

  await expect(sellerPage.getByText("Replaced in 2022.")).toBeVisible();
});

test("the listing agent can revoke the report's page", async ({
  openDevice,
  page: sellerPage,
}) => {
  const { agent, property } = await createReviewedListing();
  const link = await createShareLink(agent, "seller_report", {
    targetId: property.id,
  });
  const device = await openDevice(agent);
  await openSellerReport(device);

  await pressButton(device, "Share or print");
  await revokeLinkFromSheet(device);
  await sellerPage.goto(link.url);

  await expect(sellerPage).toHaveTitle("Link unavailable · Porchnote");
});
