import { screen, userEvent } from "@testing-library/react-native";

import { buildVisit } from "../../../dev/fakes/factories/visits";
import { renderApp } from "../../../dev/jest/renderApp";

it("opens the new visit when the user keeps one that another device deleted", async () => {
  const visit = buildVisit({
    note: "Unsynced note.",
    syncState: "local",
    notice: "deleted_elsewhere",
  });
  await renderApp({
    route: "VisitDetail",
    params: { visitId: visit.id },
    data: { visits: [visit] },
  });

  await userEvent.press(
    await screen.findByRole("button", { name: "Keep as a new visit" }),
  );

  expect(await screen.findByText("Kept as a new visit")).toBeOnTheScreen();
  expect(screen.getByText("Unsynced note.")).toBeOnTheScreen();
  expect(screen.queryByText("Deleted elsewhere")).toBeNull();
});
