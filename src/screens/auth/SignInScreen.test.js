import { screen } from "@testing-library/react-native";

import { refuseField } from "../../../dev/fakes/api/responses";
import { buildGuest } from "../../../dev/fakes/factories/accounts";
import { fillField, pressButton } from "../../../dev/jest/interactions";
import { renderApp } from "../../../dev/jest/renderApp";

const renderSignIn = async (handlers) => {
  await renderApp({ user: null, handlers });
  await pressButton("Sign in");
};

const submitLogin = async () => {
  await fillField("Email", "alex@example.com");
  await fillField("Password", "correct-horse");
  await pressButton("Sign in");
};

it("takes the user to the map", async () => {
  await renderSignIn();

  await submitLogin();

  expect(await screen.findByRole("tab", { name: "Map" })).toBeSelected();
});

it("shows a wrong password as a field error", async () => {
  await renderSignIn({
    "POST /auth/login": refuseField("password", "credentials_incorrect"),
  });

  await submitLogin();

  expect(await screen.findByRole("alert")).toHaveTextContent(
    "That email and password don't match.",
  );
});

it("reveals the password on request", async () => {
  await renderSignIn();

  await pressButton("Show password");

  expect(screen.getByLabelText("Password")).toHaveProp(
    "secureTextEntry",
    false,
  );
});

it("tells a guest first what happens to their reviews", async () => {
  await renderApp({ user: buildGuest(), route: "SignIn" });

  expect(await screen.findByText(/stay under “Guest,”/)).toBeOnTheScreen();
});
