import { screen, userEvent } from "@testing-library/react-native";

import {
  buildPartnerData,
  buildPartnerVisit,
} from "../../../dev/fakes/factories/partnership";
import { buildProperty } from "../../../dev/fakes/factories/properties";
import { buildVisit } from "../../../dev/fakes/factories/visits";
import { pressButton } from "../../../dev/jest/interactions";
import { renderApp } from "../../../dev/jest/renderApp";

const VISITS = ["1 Oak St", "2 Elm St", "3 Ash St", "4 Fir St"].map(
  (address, index) =>
    buildVisit({
      property: buildProperty({ address }),
      scores: { layout: 5 - index },
    }),
);

const renderComparison = (data, options) =>
  renderApp({
    route: "VisitComparison",
    data: { visits: VISITS, ...data },
    ...options,
  });

it("starts with the three highest-ranked visits", async () => {
  await renderComparison();

  expect(screen.getByText("3 Ash St")).toBeOnTheScreen();
  expect(screen.queryByText("4 Fir St")).toBeNull();
});

it("marks the best value while offline", async () => {
  await renderComparison({}, { isOnline: false });

  expect(screen.getByLabelText("Layout, 1 Oak St: 5, best")).toBeOnTheScreen();
});

it("compares the visits that the user chooses", async () => {
  await renderComparison();

  await pressButton("Choose homes");
  await userEvent.press(screen.getByRole("checkbox", { name: "1 Oak St" }));
  await userEvent.press(screen.getByRole("checkbox", { name: "4 Fir St" }));
  await pressButton("Done");

  expect(screen.getByLabelText("Layout, 4 Fir St: 2")).toBeOnTheScreen();
});

it("says where the partner differs", async () => {
  const partnerVisit = buildPartnerVisit({
    property: VISITS[1].property,
    scores: { layout: 2 },
  });

  await renderComparison(buildPartnerData([partnerVisit]));

  expect(
    await screen.findByText("You and Sam differ on layout at 2 Elm St"),
  ).toBeOnTheScreen();
});

it("offers the map to a buyer with one visit", async () => {
  await renderComparison({ visits: [VISITS[0]] });

  expect(
    screen.getByRole("button", { name: "Open the map" }),
  ).toBeOnTheScreen();
});
