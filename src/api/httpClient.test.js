import { once } from "node:events";
import { createServer } from "node:http";

import { createFakeNetwork } from "../../dev/fakes/adapters/network";

import { Health } from "./generated/schemas";
import { createHttpClient } from "./httpClient";

const HEALTH_REQUEST = { url: "/health", schema: Health, proxy: false };
const handleRequest = jest.fn();
const server = createServer(handleRequest);

const createClient = (overrides) =>
  createHttpClient({
    apiUrl: `http://127.0.0.1:${server.address().port}`,
    httpAdapter: "http",
    network: createFakeNetwork(),
    ...overrides,
  });

const respondWith = (status, body) =>
  handleRequest.mockImplementation((_request, response) =>
    response.writeHead(status).end(body),
  );

beforeAll(() => once(server.listen(0, "127.0.0.1"), "listening"));
afterEach(() => handleRequest.mockReset());
afterAll(() => once(server.close(), "close"));

it("returns the parsed response without unknown fields", async () => {
  respondWith(200, '{"status": "ok", "addedLater": 1}');

  expect(await createClient()(HEALTH_REQUEST)).toEqual({ status: "ok" });
});

it("sets a timeout of 15 seconds", async () => {
  const httpAdapter = jest.fn(async () => ({ status: 204 }));

  await createClient({ httpAdapter })({ url: "/health" });

  expect(httpAdapter.mock.lastCall[0].timeout).toBe(15_000);
});

it("reports a server that never responds as a timeout", async () => {
  const request = createClient()({ ...HEALTH_REQUEST, timeout: 50 });

  await expect(request).rejects.toMatchObject({ code: "timeout" });
});

it("reports a dropped connection as offline", async () => {
  handleRequest.mockImplementation((request) => request.socket.destroy());

  await expect(createClient()(HEALTH_REQUEST)).rejects.toMatchObject({
    code: "offline",
  });
});

it("sends nothing while the device is offline", async () => {
  const httpAdapter = jest.fn();
  const network = createFakeNetwork();
  network.setOnline(false);

  const request = createClient({ httpAdapter, network })(HEALTH_REQUEST);

  await expect(request).rejects.toMatchObject({ code: "offline" });
  expect(httpAdapter).not.toHaveBeenCalled();
});

it("passes on the status and code of a refusal", async () => {
  respondWith(429, '{"code": "throttled", "message": "", "fieldErrors": {}}');

  await expect(createClient()(HEALTH_REQUEST)).rejects.toMatchObject({
    status: 429,
    code: "throttled",
  });
});

it.each([200, 401, 502])(
  "reports no status for a foreign %i page",
  async (status) => {
    respondWith(status, "<html>Sign in to this Wi-Fi</html>");

    await expect(createClient()(HEALTH_REQUEST)).rejects.toMatchObject({
      status: null,
      code: "unexpected_response",
    });
  },
);

it("does not accept an HTML 200 where it expects a 204", async () => {
  respondWith(200, "<html>Sign in to this Wi-Fi</html>");

  const request = createClient()({ ...HEALTH_REQUEST, schema: undefined });

  await expect(request).rejects.toMatchObject({ code: "unexpected_response" });
});
