import { screen, userEvent } from "@testing-library/react-native";

import { buildProperty } from "../../../dev/fakes/factories/properties";
import { buildVisit } from "../../../dev/fakes/factories/visits";
import { pressButton } from "../../../dev/jest/interactions";
import { renderApp } from "../../../dev/jest/renderApp";

const buildVisitAt = (address, overrides) =>
  buildVisit({ property: buildProperty({ address }), ...overrides });

const wallerVisit = buildVisitAt("1428 Waller St", { status: "shortlisted" });
const claytonVisit = buildVisitAt("612 Clayton St");
const delmarVisit = buildVisitAt("87 Delmar St", { status: "shortlisted" });

const openShareSheet = async ({
  visits = [wallerVisit, claytonVisit, delmarVisit],
  isOnline,
} = {}) => {
  const app = await renderApp({ tab: "VisitList", data: { visits }, isOnline });
  await pressButton("Share or export");
  await pressButton(/Share a shortlist/);
  return app;
};

const toggleHome = async (name) => {
  await pressButton(/Choose homes/);
  await userEvent.press(screen.getByRole("checkbox", { name }));
  await pressButton("Done");
};

it("starts with the shortlisted visits", async () => {
  const { fakeApi } = await openShareSheet();

  await pressButton("Copy link");

  expect(fakeApi.getRequests("POST /shares")[0].body).toMatchObject({
    targetType: "shortlist",
    visitIds: [wallerVisit.id, delmarVisit.id],
  });
});

it("adds a chosen visit in rank order", async () => {
  const { fakeApi } = await openShareSheet();

  await toggleHome("612 Clayton St");
  await pressButton("Copy link");

  expect(fakeApi.getRequests("POST /shares")[0].body.visitIds).toEqual([
    wallerVisit.id,
    claytonVisit.id,
    delmarVisit.id,
  ]);
});

it("needs at least two visits", async () => {
  await openShareSheet();

  await toggleHome("87 Delmar St");

  expect(
    screen.getByText("A shortlist needs at least 2 homes."),
  ).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Copy link" })).toBeDisabled();
});

it("names the visit that has not synced", async () => {
  await openShareSheet({
    visits: [wallerVisit, buildVisitAt("55 Downey St", { syncState: "local" })],
    isOnline: false,
  });

  expect(screen.getByText("55 Downey St hasn't synced yet")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Copy link" })).toBeDisabled();
});
