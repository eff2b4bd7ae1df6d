import { request } from "@playwright/test";

import { getDemoLogin } from "./demoLogins";

const LOGIN_PATH = "/admin/login/?next=/admin/";

let pendingModeratorState;

const submitForm = async (client, path, fields = {}) => {
  const { cookies } = await client.storageState();
  const csrfCookie = cookies.find(({ name }) => name === "csrftoken");
  return client.post(path, {
    form: { ...fields, csrfmiddlewaretoken: csrfCookie.value },
    failOnStatusCode: true,
  });
};

const signInModerator = async () => {
  const { email, password } = getDemoLogin("moderator");
  const client = await request.newContext({ baseURL: process.env.API_URL });
  await client.get(LOGIN_PATH);
  await submitForm(client, LOGIN_PATH, { username: email, password });
  const storageState = await client.storageState();
  await client.dispose();
  return storageState;
};

/** Returns the moderator's cookies, as Playwright's `storageState`. A worker signs in once. */
export const getModeratorState = () =>
  (pendingModeratorState ??= signInModerator());

/** Presses a row's button in Django admin. `model` is like "accounts/agentprofile". */
export const runAdminAction = async ({ model, id, action }) => {
  const client = await request.newContext({
    baseURL: process.env.API_URL,
    storageState: await getModeratorState(),
  });
  const path = `/admin/${model}/${id}/actions/${action}/`;
  const html = await (await submitForm(client, path)).text();
  await client.dispose();
  if (!html.includes('<li class="success">')) {
    throw new Error(`POST ${path} showed no success message.`);
  }
};
