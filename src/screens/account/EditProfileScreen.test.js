import { screen } from "@testing-library/react-native";

import { buildAgentAccount } from "../../../dev/fakes/factories/accounts";
import { fillField, pressButton } from "../../../dev/jest/interactions";
import { renderApp } from "../../../dev/jest/renderApp";

it("shows the new name on the Account tab", async () => {
  await renderApp({ route: "EditProfile" });

  await fillField("Name", "Alex Rivera-Okafor");
  await pressButton("Save");

  expect(await screen.findByText("Alex Rivera-Okafor")).toBeOnTheScreen();
});

it("keeps the typed name when saving fails", async () => {
  await renderApp({ route: "EditProfile", isOnline: false });

  await fillField("Name", "Alex R.");
  await pressButton("Save");

  await screen.findByText("You're offline — try again when connected.");
  expect(screen.getByLabelText("Name")).toHaveDisplayValue("Alex R.");
});

it("discards changes only after a confirmation", async () => {
  await renderApp({ route: "EditProfile" });
  await fillField("Name", "Alex R.");

  await pressButton("Back");
  await pressButton("Discard");

  expect(await screen.findByText("Alex Rivera")).toBeOnTheScreen();
});

it("gives a buyer the agent tabs after adding the role", async () => {
  await renderApp();
  await pressButton("Add the agent role");

  await fillField("License number", "201");
  await fillField("Brokerage", "Rose City");
  await pressButton("State: Choose a state");
  await pressButton("Oregon");
  await pressButton("Save");

  expect(
    await screen.findByRole("tab", { name: "Listings" }),
  ).toBeOnTheScreen();
});

it("warns a verified agent about changing the license", async () => {
  await renderApp({ user: buildAgentAccount(), route: "EditProfile" });

  expect(
    await screen.findByText(/removes your verification/),
  ).toBeOnTheScreen();
});
