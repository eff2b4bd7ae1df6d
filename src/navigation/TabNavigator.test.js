import { screen, userEvent } from "@testing-library/react-native";

import {
  buildAgentAccount,
  buildBuyer,
  buildGuest,
} from "../../dev/fakes/factories/accounts";
import { renderApp } from "../../dev/jest/renderApp";

const getTabLabels = () =>
  screen.getAllByRole("tab").map((tab) => tab.props.accessibilityLabel);

it.each([
  ["buyer", buildBuyer(), ["Map", "My homes", "Requests", "Feed", "Account"]],
  ["guest", buildGuest(), ["Map", "My homes", "Requests", "Feed", "Account"]],
  [
    "agent",
    buildAgentAccount(),
    ["Map", "Listings", "Inbox", "Feed", "Account"],
  ],
])("shows the %s tabs", async (_role, user, expectedLabels) => {
  await renderApp({ user });

  expect(getTabLabels()).toEqual(expectedLabels);
});

it("opens the pressed tab", async () => {
  await renderApp();

  await userEvent.press(screen.getByRole("tab", { name: "Feed" }));

  expect(screen.getByRole("heading", { name: "Feed" })).toBeOnTheScreen();
});
