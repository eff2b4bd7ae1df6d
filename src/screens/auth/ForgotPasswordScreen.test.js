import { screen } from "@testing-library/react-native";

import { refuseWith } from "../../../dev/fakes/api/responses";
import { fillField, pressButton } from "../../../dev/jest/interactions";
import { renderApp } from "../../../dev/jest/renderApp";

const renderForgotPassword = async (handlers) => {
  const app = await renderApp({ user: null, handlers });
  await pressButton("Sign in");
  await fillField("Email", "alex@example.com");
  await pressButton("Forgot password?");
  return app;
};

it("sends a code to the address that was typed for sign-in", async () => {
  const { fakeApi } = await renderForgotPassword();

  await pressButton("Send code");

  await screen.findByText("Check your email");
  expect(fakeApi.getRequests("POST /auth/code")[0].body).toEqual({
    email: "alex@example.com",
    purpose: "password_reset",
  });
});

it("explains the daily limit of codes", async () => {
  await renderForgotPassword({
    "POST /auth/code": refuseWith(429, "code_request_limit"),
  });

  await pressButton("Send code");

  expect(await screen.findByText(/Too many codes were sent/)).toBeOnTheScreen();
});
