import { screen } from "@testing-library/react-native";

import {
  buildAgentAccount,
  buildBuyer,
  buildGuest,
} from "../../../dev/fakes/factories/accounts";
import {
  buildProperty,
  buildReviewedProperty,
} from "../../../dev/fakes/factories/properties";
import { buildReview } from "../../../dev/fakes/factories/reviews";
import { buildPhoto, buildVisit } from "../../../dev/fakes/factories/visits";
import { pressButton } from "../../../dev/jest/interactions";
import { renderApp } from "../../../dev/jest/renderApp";

const PROPERTY = buildReviewedProperty();

const renderProperty = async ({
  property = PROPERTY,
  data,
  ...options
} = {}) => {
  await renderApp({
    route: "Property",
    params: { propertyId: property.id },
    data: { properties: [property], ...data },
    ...options,
  });
  await screen.findByRole("heading", { name: "731 Ashbury St" });
};

it("shows the public score, its categories and its rank", async () => {
  await renderProperty();

  expect(screen.getByText("4.2")).toBeOnTheScreen();
  expect(screen.getByText("6 reviews")).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Layout 4.5, Condition 3.3/)).toBeOnTheScreen();
  expect(screen.getByText(/#3 of 18 reviewed nearby/)).toBeOnTheScreen();
});

it("invites the first review", async () => {
  await renderProperty({ property: buildProperty() });

  expect(
    await screen.findByText("No reviews yet — be the first."),
  ).toBeOnTheScreen();
});

it("loads the next page of reviews", async () => {
  const listReviews = ({ query }) =>
    query.cursor
      ? {
          results: [buildReview({ body: "The garden gets sun all day." })],
          next: null,
        }
      : { results: [buildReview()], next: "second-page" };
  await renderProperty({
    handlers: { "GET /properties/:id/reviews": listReviews },
  });

  await pressButton("Show more reviews");

  expect(
    await screen.findByText("The garden gets sun all day."),
  ).toBeOnTheScreen();
});

it("shows the user's own photos instead of the map", async () => {
  const visits = [buildVisit({ property: PROPERTY, photos: [buildPhoto()] })];

  await renderProperty({ data: { visits } });

  expect(screen.getByRole("button", { name: /^Photo 1/ })).toBeOnTheScreen();
  expect(screen.queryByLabelText("Street map")).toBeNull();
});

it("shows a visited property offline", async () => {
  await renderProperty({
    data: { visits: [buildVisit({ property: PROPERTY })] },
    isOnline: false,
  });

  expect(screen.getByText("#1 in My homes")).toBeOnTheScreen();
});

it("says when the property does not exist", async () => {
  await renderApp({ route: "Property", params: { propertyId: PROPERTY.id } });

  expect(
    await screen.findByText("This is no longer available."),
  ).toBeOnTheScreen();
});

it.each([
  ["an agent", buildAgentAccount(), 1],
  ["a buyer", buildBuyer(), 0],
])(
  "offers the claim only to agents: %s",
  async (_role, user, expectedCount) => {
    await renderProperty({ user });
    await screen.findByText("No reviews yet — be the first.");

    expect(
      screen.queryAllByRole("button", { name: "Claim as listing agent" }),
    ).toHaveLength(expectedCount);
  },
);

it("opens the share sheet", async () => {
  await renderProperty();

  await pressButton("Share");

  expect(await screen.findByText("Share this home")).toBeOnTheScreen();
});

describe("Record my visit", () => {
  it("opens the editor", async () => {
    await renderProperty();

    await pressButton("Record my visit");

    expect(
      await screen.findByRole("button", { name: "Save visit" }),
    ).toBeOnTheScreen();
  });

  it("offers an existing visit before a new one", async () => {
    const visits = [
      buildVisit({ property: PROPERTY, visitedOn: "2020-01-07" }),
    ];
    await renderProperty({ data: { visits } });

    await pressButton("Record my visit");

    const options = screen.getAllByText(/^(Continue my|Record a new)/);
    expect(options.map((text) => text.props.children)).toEqual([
      "Continue my Jan 7, 2020 visit",
      "Record a new visit",
    ]);
  });

  it("takes a guest through the upgrade first", async () => {
    await renderProperty({ user: buildGuest() });

    await pressButton("Record my visit");

    expect(
      await screen.findByRole("heading", { name: "Create your account" }),
    ).toBeOnTheScreen();
  });
});
