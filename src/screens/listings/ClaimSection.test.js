import { screen } from "@testing-library/react-native";

import {
  buildAgentAccount,
  buildBuyer,
} from "../../../dev/fakes/factories/accounts";
import { buildListing } from "../../../dev/fakes/factories/listings";
import { buildProperty } from "../../../dev/fakes/factories/properties";
import { buildAgentByline } from "../../../dev/fakes/factories/reviews";
import { pressButton } from "../../../dev/jest/interactions";
import { renderApp } from "../../../dev/jest/renderApp";

const property = buildProperty();

const renderProperty = (user, data) =>
  renderApp({
    user,
    route: "Property",
    params: { propertyId: property.id },
    data: { properties: [property], ...data },
  });

it("shows a new claim as pending", async () => {
  await renderProperty(buildAgentAccount());

  await pressButton("Claim as listing agent");
  await pressButton("Send claim");

  expect(await screen.findByText("Claim pending")).toBeOnTheScreen();
});

it.each([
  ["approved", "You're the listing agent"],
  ["rejected", "Claim rejected"],
])("for a claim that is %s, shows %p", async (status, expectedText) => {
  await renderProperty(buildAgentAccount(), {
    listings: [buildListing({ property, status })],
  });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it("offers an unverified agent no claim", async () => {
  await renderProperty(buildAgentAccount({ verified: false }));

  expect(
    await screen.findByText("We're checking your license"),
  ).toBeOnTheScreen();
  expect(screen.queryByText("Claim as listing agent")).not.toBeOnTheScreen();
});

it("tells an agent that their license was rejected", async () => {
  await renderProperty(
    buildAgentAccount({ verified: false, isLicenceRejected: true }),
  );

  expect(
    await screen.findByText("We couldn't verify your license"),
  ).toBeOnTheScreen();
});

it("shows a buyer only who lists the home", async () => {
  await renderProperty(buildBuyer(), {
    listingAgent: buildAgentByline({ displayName: "Marcus Hale" }),
  });

  expect(await screen.findByText("Listed by Marcus Hale")).toBeOnTheScreen();
  expect(screen.queryByText("Claim as listing agent")).not.toBeOnTheScreen();
});
