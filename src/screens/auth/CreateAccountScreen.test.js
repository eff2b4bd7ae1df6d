import { screen } from "@testing-library/react-native";

import { buildGuest } from "../../../dev/fakes/factories/accounts";
import {
  completeAccountCreation,
  submitAccountDetails,
} from "../../../dev/jest/accountScreens";
import {
  fillField,
  pressButton,
  pressRadio,
} from "../../../dev/jest/interactions";
import { renderApp } from "../../../dev/jest/renderApp";

const renderCreateAccount = async () => {
  const app = await renderApp({ user: null });
  await pressButton("Create account");
  return app;
};

it("takes a new buyer to the map", async () => {
  await renderCreateAccount();

  await completeAccountCreation();

  expect(await screen.findByRole("tab", { name: "Map" })).toBeSelected();
});

it.each([
  ["Agent", "agent"],
  ["Both", "buyer"],
])(
  "registers %p with an agent profile and the role %p",
  async (choice, expectedRole) => {
    const { fakeApi } = await renderCreateAccount();
    await pressRadio(choice);
    await fillField("License number", "201");
    await fillField("Brokerage", "Rose City");
    await pressButton("State: Choose a state");
    await fillField("Search states", "ore");
    await pressButton("Oregon");

    await completeAccountCreation();

    expect(fakeApi.getRequests("POST /auth/register")[0].body).toMatchObject({
      role: expectedRole,
      agentProfile: {
        licenceNumber: "201",
        brokerage: "Rose City",
        region: "OR",
      },
    });
  },
);

it.each([
  [{ name: " " }, "Enter your name."],
  [{ name: "Former user" }, "Choose a different name."],
  [{ email: "robin@example" }, "Enter an email like name@example.com."],
])("refuses %j", async (details, expectedMessage) => {
  await renderCreateAccount();

  await submitAccountDetails(details);

  expect(await screen.findByRole("alert")).toHaveTextContent(expectedMessage);
});

it("returns an upgraded guest to the previous screen", async () => {
  await renderApp({ user: buildGuest(), route: "CreateAccount" });

  await completeAccountCreation();

  expect(await screen.findByText("Robin Ellis")).toBeOnTheScreen();
});

it("takes an upgraded guest on to nextRoute", async () => {
  await renderApp({
    user: buildGuest(),
    route: "CreateAccount",
    params: { nextRoute: { name: "EditProfile" } },
  });

  await completeAccountCreation();

  expect(
    await screen.findByRole("heading", { name: "Edit profile" }),
  ).toBeOnTheScreen();
});
