import { screen } from "@testing-library/react-native";

import { buildBuyer, buildGuest } from "../../../dev/fakes/factories/accounts";
import { pressButton } from "../../../dev/jest/interactions";
import { renderApp } from "../../../dev/jest/renderApp";

const confirmDeletion = async () => {
  await pressButton("Delete my account");
  await pressButton("Delete permanently");
};

it.each([buildBuyer(), buildGuest()])(
  "deletes the account of a $role",
  async (user) => {
    const { fakeApi } = await renderApp({ user, route: "DeleteAccount" });

    await confirmDeletion();

    await screen.findByText("Continue as guest");
    expect(fakeApi.getRequests("DELETE /account")).toHaveLength(1);
  },
);

it("explains that deletion needs a connection", async () => {
  await renderApp({ route: "DeleteAccount", isOnline: false });

  await confirmDeletion();

  expect(
    await screen.findByText("You're offline — try again when connected."),
  ).toBeOnTheScreen();
});

it("links to the reviews that will stay", async () => {
  await renderApp({ route: "DeleteAccount" });

  await pressButton(/Former user/);

  expect(
    await screen.findByRole("heading", { name: "My reviews" }),
  ).toBeOnTheScreen();
});
