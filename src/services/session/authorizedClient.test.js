import { createFakeAdapters } from "../../../dev/fakes/adapters";
import { createFakeApi } from "../../../dev/fakes/api";
import { refuseWith } from "../../../dev/fakes/api/responses";
import { buildAccessToken } from "../../../dev/fakes/factories/accounts";
import ApiError from "../../api/ApiError";
import { createHttpClient } from "../../api/httpClient";

import { createAuthorizedClient } from "./authorizedClient";

const REQUEST = { url: "/resource" };

const createClient = (handlers) => {
  const { httpAdapter, setHandlers, getRequests } = createFakeApi();
  setHandlers({ "GET /resource": () => {}, ...handlers });
  const onUnauthorized = jest.fn();
  const access = buildAccessToken();
  const client = createAuthorizedClient({
    sendRequest: createHttpClient(createFakeAdapters({ httpAdapter })),
    access,
    refresh: "refresh-token",
    onUnauthorized,
  });
  const countRefreshes = () => getRequests("POST /auth/refresh").length;
  return { client, access, setHandlers, onUnauthorized, countRefreshes };
};

const sendTwentyRequests = (client) =>
  Promise.all(Array.from({ length: 20 }, () => client.sendRequest(REQUEST)));

const advanceMinutes = (minuteCount) =>
  jest.advanceTimersByTime(minuteCount * 60_000);

jest.useFakeTimers();

it.each([
  [13, 0],
  [14, 1],
])(
  "after %i minutes, 20 requests cause %i refreshes",
  async (minuteCount, expectedCount) => {
    const { client, countRefreshes } = createClient();
    advanceMinutes(minuteCount);

    await sendTwentyRequests(client);

    expect(countRefreshes()).toBe(expectedCount);
  },
);

it("shares one refresh among 20 requests refused with token_expired", async () => {
  const { client, access, setHandlers, countRefreshes } = createClient();
  setHandlers({
    "GET /resource": ({ headers }) => {
      if (headers.Authorization === `Bearer ${access}`)
        refuseWith(401, "token_expired")();
    },
  });

  await sendTwentyRequests(client);

  expect(countRefreshes()).toBe(1);
});

it("retries only once after token_expired", async () => {
  const { client, countRefreshes } = createClient({
    "GET /resource": refuseWith(401, "token_expired"),
  });

  await expect(client.sendRequest(REQUEST)).rejects.toThrow("token_expired");

  expect(countRefreshes()).toBe(1);
});

it("recovers from a lost refresh response", async () => {
  const { client, onUnauthorized } = createClient({
    "POST /auth/refresh": jest
      .fn(() => ({ access: buildAccessToken() }))
      .mockRejectedValueOnce(new ApiError({ code: "timeout" })),
  });
  advanceMinutes(15);
  await expect(client.sendRequest(REQUEST)).rejects.toThrow(ApiError);

  await client.sendRequest(REQUEST);

  expect(onUnauthorized).not.toHaveBeenCalled();
});

it("reports a refused refresh to onUnauthorized", async () => {
  const { client, onUnauthorized } = createClient({
    "POST /auth/refresh": refuseWith(401, "session_ended"),
  });
  advanceMinutes(15);

  await expect(client.getAccessToken()).rejects.toThrow("session_ended");

  expect(onUnauthorized).toHaveBeenCalledTimes(1);
});

it("discards a response that arrives after close", async () => {
  const { client } = createClient({ "GET /resource": () => client.close() });

  await expect(client.sendRequest(REQUEST)).rejects.toMatchObject({
    code: "signed_out",
  });
});
