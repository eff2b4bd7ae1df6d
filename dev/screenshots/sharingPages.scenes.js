import {
  createAgent,
  createBuyer,
  createGuest,
  signInDemoUser,
} from "../../e2e/support/accounts";
import { callApi } from "../../e2e/support/api";
import { test } from "../../e2e/support/device";
import { createProperty } from "../../e2e/support/properties";
import {
  answerConcern,
  createApprovedClaim,
  publishReview,
} from "../../e2e/support/reviews";
import { createShareLink } from "../../e2e/support/sharing";
import { createVisit } from "../../e2e/support/visits";

import { captureWebPage, printWebPage } from "./webPages";

const LONG_TEXT = `See https://example.com/${"inspection".repeat(12)} before you make an offer on it.`;

const getDemoLink = async (firstName, targetType) => {
  const user = await signInDemoUser(firstName);
  const links = await callApi(user, `GET /shares?targetType=${targetType}`);
  return links.results[0];
};

const captureLink = async (page, link, name) => {
  await page.goto(link.url);
  await captureWebPage(page, `pages-${name}`);
  await printWebPage(page, `pages-${name}`);
};

const captureNewLink = async (page, sender, targetType, target, state) => {
  const link = await createShareLink(sender, targetType, {
    targetId: target.id,
  });
  await captureLink(page, link, `${targetType.replace("_", "-")}-${state}`);
};

test("shortlist, visit and photo pages", async ({ page }) => {
  await captureLink(
    page,
    await getDemoLink("alex", "shortlist"),
    "shortlist-default",
  );

  await page.getByRole("link", { name: "photos and details" }).first().click();
  await page.waitForURL("**/visits/*");
  await captureWebPage(page, "pages-visit-default");
  await printWebPage(page, "pages-visit-default");

  await page.getByRole("link", { name: "Open photo 2" }).first().click();
  await captureWebPage(page, "pages-visit-photo", { fullPage: false });
});

test("review, property and agent pages", async ({ page }) => {
  const guest = await createGuest();
  const { user: agent } = await signInDemoUser("dana");
  const reviews = await callApi(guest, `GET /agents/${agent.id}/reviews`);
  const review = reviews.results.find(
    ({ property }) => property.address === "731 Ashbury St",
  );

  await captureNewLink(page, guest, "review", review, "default");
  await captureNewLink(page, guest, "property", review.property, "default");
  await captureNewLink(page, guest, "agent", agent, "default");
});

test("seller report page", async ({ page }) => {
  await captureLink(
    page,
    await getDemoLink("marcus", "seller_report"),
    "seller-report-default",
  );
});

test("empty and longest pages", async ({ page }) => {
  const buyer = await createBuyer({
    displayName: "Maximiliana Featherstonehaugh-Villanueva de la Cruz",
  });
  const agent = await createAgent();
  const property = await createProperty(buyer, {
    address: "12840 Northwest Martin Luther King Junior Memorial Pkwy",
    unit: "1204B",
  });
  const visit = await createVisit(buyer, property);
  await createApprovedClaim(agent, property);
  await captureNewLink(page, buyer, "visit", visit, "empty");
  await captureNewLink(page, buyer, "property", property, "empty");
  await captureNewLink(page, buyer, "agent", agent.user, "empty");
  await captureNewLink(page, agent, "seller_report", property, "empty");

  const review = await publishReview(buyer, property, {
    body: LONG_TEXT,
    positives: [LONG_TEXT],
    concerns: [{ text: LONG_TEXT }],
  });
  await answerConcern(agent, review.concerns[0], LONG_TEXT);
  await captureNewLink(page, buyer, "review", review, "longest");
  await captureNewLink(page, agent, "seller_report", property, "longest");
});

for (const [name, path] of Object.entries({
  unavailable: "/share/unknown",
  terms: "/terms",
  privacy: "/privacy",
})) {
  test(`${name} page`, async ({ page }) => {
    await page.goto(process.env.API_URL + path);
    await captureWebPage(page, `pages-${name}`);
  });
}
