import { execFile } from "node:child_process";
import { randomUUID } from "node:crypto";
import { promisify } from "node:util";

import { getAdapter } from "axios";

import { callApi } from "../../../e2e/support/api";
import { launchDevice } from "../../jest/device";

export const registerBuyer = async () => {
  const login = {
    email: `${randomUUID()}@example.com`,
    password: "correct-horse-battery",
  };
  await callApi(null, "POST /auth/code", {
    email: login.email,
    purpose: "registration",
  });
  const mails = await (await fetch(process.env.INBOX_URL)).json();
  const { code } = mails.find(({ recipient }) => recipient === login.email);
  const registration = {
    ...login,
    code,
    displayName: "Robin Ellis",
    role: "buyer",
  };
  return {
    ...(await callApi(null, "POST /auth/register", registration)),
    signIn: () => callApi(null, "POST /auth/login", login),
  };
};

export const connectDevice = (credentials) =>
  launchDevice({
    credentials,
    apiUrl: process.env.API_URL,
    httpAdapter: getAdapter("fetch"),
  });

const runBackupScript = (action) =>
  promisify(execFile)("server/.venv/bin/python", [
    require.resolve("./backup.py"),
    action,
  ]);

export const createBackup = () => runBackupScript("create");

export const restoreBackup = () => runBackupScript("restore");
