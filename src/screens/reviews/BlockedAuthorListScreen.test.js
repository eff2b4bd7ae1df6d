import { screen } from "@testing-library/react-native";

import { buildBlock } from "../../../dev/fakes/factories/reviews";
import { pressButton } from "../../../dev/jest/interactions";
import { renderApp } from "../../../dev/jest/renderApp";

it("empties the list when the only author is unblocked", async () => {
  await renderApp({
    route: "BlockedAuthorList",
    data: { blocks: [buildBlock({ authorName: "Jordan Lee" })] },
  });

  await pressButton("Unblock Jordan Lee");

  expect(
    await screen.findByText("You haven't blocked anyone"),
  ).toBeOnTheScreen();
});

it("offers Retry when offline", async () => {
  await renderApp({ route: "BlockedAuthorList", isOnline: false });

  expect(
    await screen.findByRole("button", { name: "Retry" }),
  ).toBeOnTheScreen();
});
