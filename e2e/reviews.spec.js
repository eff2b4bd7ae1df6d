import { expect } from "@playwright/test";

import { createAgent, createBuyer, createGuest } from "./support/accounts";
import { completeAccountCreation } from "./support/accountScreens";
import { getModeratorState } from "./support/admin";
import { callApi } from "./support/api";
import { fillField, openTab, pressButton } from "./support/controls";
import { test } from "./support/device";
import { addPropertyByLongPress, pressPin } from "./support/map";
import { createProperty, createUniquePosition } from "./support/properties";
import {
  claimListing,
  createApprovedClaim,
  publishReview,
} from "./support/reviews";
import { openReview } from "./support/reviewScreens";
import { selectScores } from "./support/visitScreens";

const reviewNewProperty = async (author, overrides) =>
  publishReview(author, await createProperty(author), overrides);

const openPropertyAs = async (openDevice, credentials, property) => {
  const page = await openDevice(credentials, { position: property });
  await pressPin(page, property);
  return page;
};

/** Opens `review` from its Property screen, and waits until the server has the read. */
const readReview = (page, review) =>
  Promise.all([page.waitForResponse(/\/read$/), openReview(page, review.body)]);

const readReviewAs = async (openDevice, credentials, review) => {
  const page = await openPropertyAs(openDevice, credentials, review.property);
  await readReview(page, review);
  return page;
};

test("a guest's review appears on the Property screen labeled Guest", async ({
  openDevice,
}) => {
  const page = await openDevice(null, { position: createUniquePosition() });
  await pressButton(page, "Continue as guest");
  await addPropertyByLongPress(page, "12 Juniper St");

  await pressButton(page, "Write review");
  await selectScores(page, {
    Layout: 4,
    Condition: 3,
    Light: 5,
    Location: 4,
    Value: 3,
  });
  await fillField(page, "Your review", "Sunny kitchen and a deep garden.");
  await pressButton(page, "Publish review");

  await expect(
    page.getByRole("button", { name: "Sunny kitchen and a deep garden." }),
  ).toContainText("Guest");
});

test("the read count has each other reader once a day", async ({
  openDevice,
}) => {
  const author = await createAgent();
  const review = await reviewNewProperty(author);

  await readReviewAs(openDevice, await createGuest(), review);
  const buyerPage = await readReviewAs(openDevice, await createBuyer(), review);
  await pressButton(buyerPage, "Back");
  await readReview(buyerPage, review);
  const authorPage = await readReviewAs(openDevice, author, review);
  await pressButton(authorPage, "Back");
  await readReview(authorPage, review);

  await expect(authorPage.getByText("2 reads")).toBeVisible();
  expect(await callApi(author, `GET /reviews/${review.id}`)).toMatchObject({
    readCount: 2,
  });
});

test("readers see the listing agent's answer", async ({ openDevice }) => {
  const review = await reviewNewProperty(await createGuest(), {
    concerns: [{ text: "Old roof" }],
  });
  const listingAgent = await createAgent({ displayName: "Marcus Hale" });
  await createApprovedClaim(listingAgent, review.property);
  const listingAgentPage = await readReviewAs(openDevice, listingAgent, review);

  await pressButton(listingAgentPage, "Answer");
  await fillField(listingAgentPage, "Your answer", "Replaced in 2022.");
  await pressButton(listingAgentPage, "Post answer");
  await expect(listingAgentPage.getByText("Answer posted")).toBeVisible();

  const readerPage = await readReviewAs(
    openDevice,
    await createAgent(),
    review,
  );
  const concern = readerPage.getByRole("group", { name: "Old roof" });
  await expect(concern).toContainText(
    /Marcus Hale, listing agent.*Replaced in 2022\./,
  );
});

test("an agent without the claim has no Answer button", async ({
  openDevice,
}) => {
  const review = await reviewNewProperty(await createGuest(), {
    concerns: [{ text: "Old roof" }],
  });
  await createApprovedClaim(await createAgent(), review.property);

  const page = await readReviewAs(openDevice, await createAgent(), review);

  const concern = page.getByRole("group", { name: "Old roof" });
  await expect(concern).toBeVisible();
  await expect(concern.getByRole("button")).toHaveCount(0);
});

test("a followed agent's new review appears at the top of the feed", async ({
  openDevice,
}) => {
  const [agent, buyer] = await Promise.all([createAgent(), createBuyer()]);
  await callApi(buyer, "POST /follows", { agentId: agent.user.id });
  await reviewNewProperty(agent, { body: "The earlier review by this agent." });
  const page = await openDevice(buyer);
  await openTab(page, "Feed");
  await expect(page.getByText("The earlier review")).toBeVisible();

  await reviewNewProperty(agent, { body: "The newest review by this agent." });

  // The list recycles its rows, so their order in the DOM is not their order on screen.
  await expect(async () => {
    const newestBox = await page.getByText("The newest review").boundingBox();
    const earlierBox = await page.getByText("The earlier review").boundingBox();
    expect(newestBox.y).toBeLessThan(earlierBox.y);
  }).toPass();
  await expect(page.getByText("The newest review")).toBeInViewport();
});

test("an upgraded guest's reviews show the new display name", async ({
  openDevice,
}) => {
  const guest = await createGuest();
  await reviewNewProperty(guest, { body: "The first review by this guest." });
  await reviewNewProperty(guest, { body: "The second review by this guest." });
  const page = await openDevice(guest);
  const authorRow = page.getByRole("group", { name: "Author" });

  await openTab(page, "Account");
  await pressButton(page, "Create account");
  await completeAccountCreation(page, { displayName: "Robin Ellis" });

  await pressButton(page, "My reviews");
  await openReview(page, "The first review");
  await expect(authorRow).toContainText("Robin Ellis");
  await pressButton(page, "Back");
  await openReview(page, "The second review");
  await expect(authorRow).toContainText("Robin Ellis");
});

test("a claim approved in the admin pages becomes a listing", async ({
  browser,
  openDevice,
}) => {
  const agent = await createAgent();
  const property = await createProperty(agent);
  await claimListing(agent, property);
  const adminPage = await browser.newPage({
    storageState: await getModeratorState(),
  });

  await adminPage.goto(`${process.env.API_URL}/admin/`);
  await adminPage.getByRole("link", { name: "Claims to decide" }).click();
  await pressButton(
    adminPage.getByRole("row", { name: property.address }),
    "Approve",
  );
  await expect(adminPage.getByText("Done.")).toBeVisible();
  await adminPage.close();

  const page = await openDevice(agent);
  await openTab(page, "Listings");
  await expect(
    page.getByRole("button", { name: "Seller report" }),
  ).toBeVisible();
});
