import { expect } from "@playwright/test";

import { createEmail, PASSWORD, readCode } from "./accounts";
import { fillField, pressButton } from "./controls";

/** Waits for the code screen, which opens only after the mail was sent, and enters the code. */
export const enterCode = async (page, email) => {
  await expect(page.getByText("Check your email")).toBeVisible();
  await fillField(page, "Six-digit code", await readCode(email));
};

/** Completes the open CreateAccount screen, for a new user or for a guest's upgrade. */
export const completeAccountCreation = async (page, { displayName }) => {
  const email = createEmail();
  await fillField(page, "Name", displayName);
  await fillField(page, "Email", email);
  await pressButton(page, "Continue");
  await enterCode(page, email);
  await fillField(page, "Choose a password", PASSWORD);
  await pressButton(page, "Finish");
  await expect(page.getByText("Check your email")).toBeHidden();
};
