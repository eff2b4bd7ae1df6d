import { screen } from "@testing-library/react-native";

import { fillField, pressButton } from "../../../dev/jest/interactions";
import { renderApp } from "../../../dev/jest/renderApp";

const submitNewPassword = async (password) => {
  await pressButton("Sign in");
  await fillField("Email", "alex@example.com");
  await pressButton("Forgot password?");
  await pressButton("Send code");
  await fillField("Six-digit code", "123456");
  await fillField("New password", password);
  await pressButton("Save password");
};

it("signs the user in with the new password", async () => {
  await renderApp({ user: null });

  await submitNewPassword("correct-horse");

  expect(await screen.findByRole("tab", { name: "Map" })).toBeSelected();
});

it("refuses a short password", async () => {
  await renderApp({ user: null });

  await submitNewPassword("short");

  expect(await screen.findByRole("alert")).toHaveTextContent(
    "Use at least 8 characters.",
  );
});
