import { screen } from "@testing-library/react-native";

import { buildAgentAccount } from "../../../dev/fakes/factories/accounts";
import { buildListing } from "../../../dev/fakes/factories/listings";
import {
  buildConcern,
  buildReview,
} from "../../../dev/fakes/factories/reviews";
import { pressButton } from "../../../dev/jest/interactions";
import { renderApp } from "../../../dev/jest/renderApp";

const renderListings = (data, user = buildAgentAccount()) =>
  renderApp({ user, tab: "ListingList", data });

const renderUnansweredConcern = (text) =>
  renderListings({
    listings: [buildListing({ unansweredCount: 1 })],
    reviews: [
      buildReview({ concerns: [buildConcern({ text, canAnswer: true })] }),
    ],
  });

it("leads with unanswered concerns", async () => {
  await renderUnansweredConcern("Old roof");
  await screen.findByText("Old roof");

  const headings = screen
    .getAllByRole("heading")
    .map(({ props }) => props.children);

  expect(headings).toEqual([
    "Listings",
    "Unanswered concerns",
    "Your listings",
  ]);
});

it("opens the answer screen for a concern", async () => {
  await renderUnansweredConcern("Old roof");

  await pressButton("Answer: Old roof");

  expect(await screen.findByLabelText("Your answer")).toBeOnTheScreen();
});

it.each([
  ["approved", "You're all caught up"],
  ["pending", "Claim pending"],
  ["rejected", "Claim rejected"],
])("for a claim that is %s, shows %p", async (status, expectedText) => {
  await renderListings({ listings: [buildListing({ status })] });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it("opens the seller report of a listing", async () => {
  await renderListings({ listings: [buildListing()] });

  await pressButton("Seller report");

  expect(
    await screen.findByRole("heading", { name: "Seller report" }),
  ).toBeOnTheScreen();
});

it("empties the list when the only claim is released", async () => {
  await renderListings({ listings: [buildListing()] });

  await pressButton("Options for 731 Ashbury St");
  await pressButton("Release claim");
  await pressButton("Release claim");

  expect(await screen.findByText("No listings yet")).toBeOnTheScreen();
});

it("tells an unverified agent what they are waiting for", async () => {
  await renderListings({}, buildAgentAccount({ verified: false }));

  expect(
    await screen.findByText("We're checking your license"),
  ).toBeOnTheScreen();
});
