import { screen } from "@testing-library/react-native";

import {
  buildPartnerData,
  buildPartnerVisit,
} from "../../../dev/fakes/factories/partnership";
import { buildVisit } from "../../../dev/fakes/factories/visits";
import { renderApp } from "../../../dev/jest/renderApp";

const renderRanking = () => {
  const visit = buildVisit({ scores: { layout: 5 } });
  const partnerVisit = buildPartnerVisit({
    property: visit.property,
    scores: { layout: 2 },
  });
  return renderApp({
    route: "CombinedRanking",
    data: { visits: [visit], ...buildPartnerData([partnerVisit]) },
  });
};

it("shows both scores and their mean", async () => {
  await renderRanking();

  expect(await screen.findByText("You 5.0 · Sam 2.0")).toBeOnTheScreen();
  expect(screen.getByText("3.5")).toBeOnTheScreen();
});

it("flags a category where the partners differ", async () => {
  await renderRanking();

  expect(await screen.findByText("Differ on layout")).toBeOnTheScreen();
});

it("offers to add a partner when there is none", async () => {
  await renderApp({ route: "CombinedRanking" });

  expect(
    await screen.findByRole("button", { name: "Add a partner" }),
  ).toBeOnTheScreen();
});

it("says that it needs a connection", async () => {
  await renderApp({ route: "CombinedRanking", isOnline: false });

  expect(
    await screen.findByText("You're offline — try again when connected."),
  ).toBeOnTheScreen();
});
