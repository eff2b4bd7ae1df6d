import { act, screen } from "@testing-library/react-native";
import { BackHandler } from "react-native";

import { buildVisit } from "../../dev/fakes/factories/visits";
import { pressButton } from "../../dev/jest/interactions";
import { renderApp } from "../../dev/jest/renderApp";

const SEARCH_LABEL = "Search addresses and notes";

let handlers;

// As on Android, the latest handler is asked first.
const pressBackButton = () =>
  act(async () => [...handlers].reverse().some((handler) => handler()));

const openSearch = async () => {
  await renderApp({ tab: "VisitList", data: { visits: [buildVisit()] } });
  await pressButton("Search and filter");
};

beforeEach(() => {
  handlers = new Set();
  jest
    .spyOn(BackHandler, "addEventListener")
    .mockImplementation((_eventName, handler) => {
      handlers.add(handler);
      return { remove: () => handlers.delete(handler) };
    });
});

it("closes an open search and stays on its screen", async () => {
  await openSearch();

  await pressBackButton();

  expect(
    screen.getByRole("button", { name: "Search and filter" }),
  ).toBeOnTheScreen();
});

it("closes only the sheet that is above a search", async () => {
  await openSearch();
  await pressButton("Share or export");

  await pressBackButton();

  expect(screen.queryByText("Export as CSV")).not.toBeOnTheScreen();
  expect(screen.getByLabelText(SEARCH_LABEL)).toBeOnTheScreen();
});
