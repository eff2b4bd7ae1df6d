import { randomUUID } from "node:crypto";

import { expect } from "@playwright/test";

import { runAdminAction } from "./admin";
import { callApi } from "./api";
import { getDemoLogin } from "./demoLogins";

export const PASSWORD = "correct-horse-battery";

export const createEmail = () => `user-${randomUUID().slice(0, 8)}@example.com`;

const findLatestCode = async (email) => {
  const mails = await (await fetch(process.env.INBOX_URL)).json();
  return mails.findLast(({ recipient }) => recipient === email)?.code;
};

/** Returns the code in the latest mail to `email`. */
export const readCode = async (email) => {
  await expect.poll(() => findLatestCode(email)).toBeDefined();
  return findLatestCode(email);
};

const buildRegistration = async ({ email = createEmail(), ...fields } = {}) => {
  await callApi(null, "POST /auth/code", { email, purpose: "registration" });
  return {
    email,
    code: await readCode(email),
    password: PASSWORD,
    displayName: "Robin Ellis",
    role: "buyer",
    ...fields,
  };
};

export const createGuest = () => callApi(null, "POST /auth/guest");

export const createBuyer = async (overrides) =>
  callApi(null, "POST /auth/register", await buildRegistration(overrides));

export const createAgent = async ({
  isVerified = true,
  licenceNumber = "DRE 09000001",
  brokerage = "Harbor Light Realty",
  region = "CA",
  ...overrides
} = {}) => {
  const credentials = await createBuyer({
    displayName: "Morgan Tate",
    role: "agent",
    agentProfile: { licenceNumber, brokerage, region },
    ...overrides,
  });
  if (!isVerified) return credentials;

  await runAdminAction({
    model: "accounts/agentprofile",
    id: credentials.user.id,
    action: "verify",
  });
  return { ...credentials, user: await callApi(credentials, "GET /account") };
};

export const signInDemoUser = (firstName) =>
  callApi(null, "POST /auth/login", getDemoLogin(firstName));
