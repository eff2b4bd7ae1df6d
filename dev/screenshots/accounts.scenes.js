import {
  createAgent,
  createEmail,
  createGuest,
  signInDemoUser,
} from "../../e2e/support/accounts";
import { enterCode } from "../../e2e/support/accountScreens";
import { fillField, openTab, pressButton } from "../../e2e/support/controls";
import { test, updateDeviceSettings } from "../../e2e/support/device";

import { captureScreen } from "./capture";

test("welcome", async ({ openDevice }) => {
  const page = await openDevice();
  await page.getByText("Continue as guest").waitFor();
  await captureScreen(page, "accounts-welcome-default");

  await updateDeviceSettings(page, { isOffline: true });
  await pressButton(page, "Continue as guest");
  await captureScreen(page, "accounts-welcome-offline");
});

test("create account", async ({ openDevice }) => {
  const email = createEmail();
  const page = await openDevice();
  await pressButton(page, "Create account");
  await captureScreen(page, "accounts-create-empty");

  await page.getByRole("radio", { name: "Agent" }).click();
  await fillField(page, "Name", "Jamie Novak");
  await fillField(page, "Email", email);
  await pressButton(page, "Continue");
  await page.getByText("Choose your state.").waitFor();
  await captureScreen(page, "accounts-create-errors");

  await fillField(page, "License number", "DRE 09611420");
  await fillField(page, "Brokerage", "Bayline Realty");
  await pressButton(page, "State: Choose a state");
  await captureScreen(page, "accounts-create-state-picker");

  await pressButton(page, "California");
  await pressButton(page, "Continue");
  await enterCode(page, email);
  await captureScreen(page, "accounts-create-code");
});

test("sign in", async ({ openDevice }) => {
  const page = await openDevice();
  await pressButton(page, "Sign in");
  await fillField(page, "Email", "alex@example.com");
  await fillField(page, "Password", "not-the-password");
  await pressButton(page, "Sign in");
  await page.getByText("That email and password don't match.").waitFor();
  await captureScreen(page, "accounts-sign-in-error");

  await pressButton(page, "Forgot password?");
  await captureScreen(page, "accounts-forgot-password-default");
});

test("buyer account", async ({ openDevice }) => {
  const page = await openDevice(await signInDemoUser("alex"));
  await openTab(page, "Account");
  await captureScreen(page, "accounts-tab-buyer");

  await pressButton(page, "Sign out");
  await captureScreen(page, "accounts-sign-out-buyer");

  await pressButton(page, "Cancel");
  await pressButton(page, "Delete account");
  await captureScreen(page, "accounts-delete-default");

  await pressButton(page, "Delete my account");
  await captureScreen(page, "accounts-delete-confirmation");
});

test("agent account", async ({ openDevice }) => {
  const page = await openDevice(await signInDemoUser("dana"));
  await openTab(page, "Account");
  await captureScreen(page, "accounts-tab-agent");

  await pressButton(page, "Edit profile");
  await captureScreen(page, "accounts-edit-profile-agent");
});

test("longest name, offline", async ({ openDevice }) => {
  const agent = await createAgent({
    isVerified: false,
    displayName: "Maximiliana Alexandrina Featherstonehaugh-Cholmondeley Smith",
  });
  const page = await openDevice(agent, { isOffline: true });
  await openTab(page, "Account");
  await captureScreen(page, "accounts-tab-longest-offline");
});

test("guest account", async ({ openDevice }) => {
  const page = await openDevice(await createGuest());
  await openTab(page, "Account");
  await captureScreen(page, "accounts-tab-guest");

  await pressButton(page, "Sign out");
  await captureScreen(page, "accounts-sign-out-guest");

  await pressButton(page, "Cancel");
  await pressButton(page, "Sign in");
  await captureScreen(page, "accounts-sign-in-guest");
});

test("deletion web page", async ({ page }) => {
  await page.goto(`${process.env.API_URL}/delete-account`);
  await captureScreen(page, "accounts-deletion-page-request", {
    fullPage: true,
  });

  await fillField(page, "Your account's email", createEmail());
  await pressButton(page, "Email me a code");
  await page.getByLabel("Six-digit code").waitFor();
  await captureScreen(page, "accounts-deletion-page-code", { fullPage: true });
});
