import { expect } from "@playwright/test";

import { createBuyer, PASSWORD } from "./support/accounts";
import { completeAccountCreation, enterCode } from "./support/accountScreens";
import { callApi } from "./support/api";
import { fillField, openTab, pressButton } from "./support/controls";
import { test } from "./support/device";

test("a new account stays signed in after a restart", async ({
  openDevice,
}) => {
  const page = await openDevice();

  await pressButton(page, "Create account");
  await completeAccountCreation(page, { displayName: "Quinn Adler" });
  await page.reload();

  await openTab(page, "Account");
  await expect(page.getByText("Quinn Adler")).toBeVisible();
});

test("a mailed code sets a new password", async ({ openDevice }) => {
  const { user } = await createBuyer();
  const login = { email: user.email, password: "a-brand-new-passphrase" };
  const page = await openDevice();

  await pressButton(page, "Sign in");
  await fillField(page, "Email", login.email);
  await pressButton(page, "Forgot password?");
  await pressButton(page, "Send code");
  await enterCode(page, login.email);
  await fillField(page, "New password", login.password);
  await pressButton(page, "Save password");

  await expect(page.getByRole("tab", { name: "Map" })).toBeVisible();
  expect(await callApi(null, "POST /auth/login", login)).toMatchObject({
    user,
  });
});

test("a deleted account can no longer sign in", async ({ openDevice }) => {
  const buyer = await createBuyer();
  const page = await openDevice(buyer);

  await openTab(page, "Account");
  await pressButton(page, "Delete account");
  await pressButton(page, "Delete my account");
  await pressButton(page, "Delete permanently");

  await expect(page.getByText("Continue as guest")).toBeVisible();
  await expect(
    callApi(null, "POST /auth/login", {
      email: buyer.user.email,
      password: PASSWORD,
    }),
  ).rejects.toThrow("credentials_incorrect");
});
