import { screen, userEvent } from "@testing-library/react-native";
import { Linking } from "react-native";

import { refuseWith } from "../../../dev/fakes/api/responses";
import { pressButton } from "../../../dev/jest/interactions";
import { renderApp } from "../../../dev/jest/renderApp";

it("takes a guest to the map", async () => {
  await renderApp({ user: null });

  await pressButton("Continue as guest");

  expect(await screen.findByRole("tab", { name: "Map" })).toBeSelected();
});

it("explains that a guest session needs a connection", async () => {
  await renderApp({ user: null, isOnline: false });

  await pressButton("Continue as guest");

  expect(
    await screen.findByText("You're offline — try again when connected."),
  ).toBeOnTheScreen();
});

it("opens the terms of use", async () => {
  await renderApp({ user: null });

  await userEvent.press(screen.getByRole("link", { name: /terms of use/ }));

  expect(Linking.openURL).toHaveBeenCalledWith(
    "https://api.porchnote.test/terms",
  );
});

it("says when the server ended the session", async () => {
  await renderApp({
    handlers: { "POST /auth/refresh": refuseWith(401, "session_ended") },
  });

  expect(
    await screen.findByText("You've been signed out. Sign in to continue."),
  ).toBeOnTheScreen();
});
