import { listVisits } from "../../e2e/support/visits";

import {
  createNetworkError,
  expireAccessToken,
  loseNextResponse,
} from "./support/requestFaults";
import { connectDevice, registerBuyer } from "./support/server";

let buyer;
let device;

beforeEach(async () => {
  buyer = await registerBuyer();
  device = await connectDevice(buyer);
});

afterEach(() => device.kill());

const waitUntilSynced = (visitId) =>
  device.waitUntil(() => device.getVisit(visitId).syncState === "synced");

const answerWithSignInPage = ({ config }) => {
  const html = "<html>Sign in to continue</html>";
  const data =
    config.responseType === "arraybuffer"
      ? new TextEncoder().encode(html)
      : html;
  return { status: 200, data, config };
};

const restoreNetwork = () => {
  device.interceptRequest = ({ send }) => send();
};

it("applies a mutation once when its response is lost and the token then expires", async () => {
  loseNextResponse(device, "POST /visits");
  device.setOnline(false);
  const visitId = await device.createVisit({ note: "Sent twice." });
  device.setOnline(true);
  await device.waitUntil(() => device.getVisit(visitId).syncState === "local");

  await expireAccessToken(device);
  await device.sync();

  expect(await listVisits(buyer)).toMatchObject([
    { note: "Sent twice.", version: 1 },
  ]);
  expect(device.getVisit(visitId).syncState).toBe("synced");
});

it("does not merge a rewritten note with its own version whose response was lost", async () => {
  loseNextResponse(device, "POST /visits");
  const visitId = await device.createVisit({ note: "First wording." });
  await device.waitUntil(() => device.getVisit(visitId).syncState === "local");

  await device.editVisit(visitId, { note: "Second wording." });
  await device.sync();

  expect(await listVisits(buyer)).toMatchObject([{ note: "Second wording." }]);
});

it("renews the token once when 20 requests get 401 together", async () => {
  const sendRequest = jest.fn(({ send }) => send());
  device.interceptRequest = sendRequest;
  await expireAccessToken(device);

  await Promise.all(
    Array.from({ length: 20 }, device.services.api.getVisitManifest),
  );

  expect(sendRequest.mock.calls.map(([{ route }]) => route)).toEqual([
    "POST /auth/refresh",
    ...Array(20).fill("GET /visits/manifest"),
  ]);
});

it("stays signed in and syncs after a refresh response is lost", async () => {
  await expireAccessToken(device);
  loseNextResponse(device, "POST /auth/refresh");

  await device.createVisit({ note: "Still here." });
  await device.sync();

  expect(await listVisits(buyer)).toMatchObject([{ note: "Still here." }]);
});

it("syncs when the connection returns while the user touches nothing", async () => {
  device.setOnline(false);
  const visitId = await device.createVisit({
    photos: await device.importPhotos(2),
  });

  device.setOnline(true);
  await waitUntilSynced(visitId);

  expect(await listVisits(buyer)).toMatchObject([{ photos: [{}, {}] }]);
});

it("syncs when the server becomes reachable without any change of connection", async () => {
  device.interceptRequest = () => Promise.reject(createNetworkError());
  const visitId = await device.createVisit({ note: "Retried." });
  await device.sync();

  restoreNetwork();
  jest.advanceTimersByTime(1000);
  await waitUntilSynced(visitId);

  expect(await listVisits(buyer)).toMatchObject([{ note: "Retried." }]);
});

describe("when a Wi-Fi sign-in page answers 200 with HTML", () => {
  it("keeps an edit queued", async () => {
    const visitId = await device.createVisit();
    await device.sync();
    device.interceptRequest = answerWithSignInPage;
    await device.editVisit(visitId, { note: "Written in a café." });
    await device.sync();

    restoreNetwork();
    await device.sync();

    expect(await listVisits(buyer)).toMatchObject([
      { note: "Written in a café." },
    ]);
  });

  it("keeps a deletion queued", async () => {
    const visitId = await device.createVisit();
    await device.sync();
    device.interceptRequest = answerWithSignInPage;
    await device.actions.deleteVisit(visitId);
    await device.sync();

    restoreNetwork();
    await device.sync();

    expect(await listVisits(buyer)).toEqual([]);
  });

  it("does not store the page as a thumbnail", async () => {
    const otherDevice = await connectDevice(buyer);
    await otherDevice.createVisit({
      photos: await otherDevice.importPhotos(1),
    });
    await otherDevice.sync();
    device.interceptRequest = (request) =>
      request.route.startsWith("GET /photos/")
        ? answerWithSignInPage(request)
        : request.send();

    await device.sync();

    expect(device.listVisits()).toMatchObject([{ photos: [{}] }]);
    expect(device.adapters.photoFiles.paths.size).toBe(0);
  });
});
