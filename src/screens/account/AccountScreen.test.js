import { screen } from "@testing-library/react-native";
import { Linking } from "react-native";

import {
  buildAgentAccount,
  buildGuest,
} from "../../../dev/fakes/factories/accounts";
import { buildVisit } from "../../../dev/fakes/factories/visits";
import { pressButton, pressSwitch } from "../../../dev/jest/interactions";
import { renderApp } from "../../../dev/jest/renderApp";

it("shows a verification that happened while the app was closed", async () => {
  const user = buildAgentAccount({ verified: false });
  const verifiedUser = { ...buildAgentAccount(), id: user.id };

  await renderApp({ user, data: { user: verifiedUser } });

  expect(await screen.findByText("Verified agent")).toBeOnTheScreen();
});

it("switches an agent to the buyer tabs", async () => {
  await renderApp({ user: buildAgentAccount() });

  await pressButton("Switch to buyer");

  expect(
    await screen.findByRole("tab", { name: "My homes" }),
  ).toBeOnTheScreen();
});

it.each([
  ["turns notification mail off", true, false],
  ["leaves notification mail on while offline", false, true],
])("%s", async (_name, isOnline, expectedChecked) => {
  await renderApp({ isOnline });

  await pressSwitch("Email notifications");

  expect(
    await screen.findByRole("switch", {
      checked: expectedChecked,
      disabled: false,
    }),
  ).toBeOnTheScreen();
});

it("writes to the server's contact address", async () => {
  await renderApp();

  await pressButton("Contact us");

  expect(Linking.openURL).toHaveBeenCalledWith(
    "mailto:hello@porchnote.example",
  );
});

it("signs out while offline", async () => {
  await renderApp({ isOnline: false });

  await pressButton("Sign out");
  await pressButton("Yes, sign out");

  expect(await screen.findByText("Continue as guest")).toBeOnTheScreen();
});

it("mentions unsynced visits before signing out", async () => {
  await renderApp({
    isOnline: false,
    data: { visits: [buildVisit({ syncState: "local" })] },
  });

  await pressButton("Sign out");

  expect(
    await screen.findByText(/1 visit hasn't synced yet/),
  ).toBeOnTheScreen();
});

it("warns a guest that signing out loses access", async () => {
  await renderApp({ user: buildGuest() });

  await pressButton("Sign out");

  expect(await screen.findByText(/can't sign back in/)).toBeOnTheScreen();
});
