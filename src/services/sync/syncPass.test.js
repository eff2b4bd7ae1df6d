import { neverRespond, refuseWith } from "../../../dev/fakes/api/responses";
import { flushPromises } from "../../../dev/jest/device";
import { launchWithFakeApi } from "../../../dev/jest/fakeServerDevice";

jest.useFakeTimers();

let device;
let fakeApi;
let visitId;

beforeEach(async () => {
  ({ device, fakeApi } = await launchWithFakeApi());
  device.setOnline(false);
  visitId = await device.createVisit({ photos: await device.importPhotos(3) });
});

afterEach(() => device.kill());

const reconnect = () => {
  device.setOnline(true);
  return flushPromises();
};

const getSyncState = () => device.getVisit(visitId).syncState;

it("goes from local through syncing to synced", async () => {
  const syncStates = new Set([getSyncState()]);
  device.store.subscribe(() => syncStates.add(getSyncState()));

  await reconnect();

  expect([...syncStates]).toEqual(["local", "syncing", "synced"]);
});

it("uploads two photos at a time", async () => {
  fakeApi.setHandlers({ "POST /photos": neverRespond });

  await reconnect();

  expect(fakeApi.getRequests("POST /photos")).toHaveLength(2);
});

it("shows the retry badge at once when the server refuses a visit", async () => {
  fakeApi.setHandlers({ "POST /visits": refuseWith(400, "visit_limit") });

  await reconnect();

  expect(device.getVisit(visitId)).toMatchObject({
    syncState: "failed",
    syncErrorCode: "visit_limit",
  });
});

it.each([
  [1000, "local"],
  [3000, "failed"],
])("after %i ms of failing uploads is %s", async (elapsedMs, expected) => {
  fakeApi.setHandlers({
    "POST /photos": refuseWith(503, "storage_unavailable"),
  });

  await reconnect();
  await jest.advanceTimersByTimeAsync(elapsedMs);

  expect(getSyncState()).toBe(expected);
});

it("clears the retry badge when the user retries", async () => {
  fakeApi.setHandlers({ "POST /photos": refuseWith(400, "validation_error") });
  await reconnect();
  fakeApi.setHandlers({ "POST /photos": neverRespond });

  device.actions.retrySync();

  expect(getSyncState()).toBe("syncing");
});

it("uploads the other photos when one fails", async () => {
  const { photoStore } = device.services.visits;
  await photoStore.removePhoto(device.getVisit(visitId).photos[0].id);

  await reconnect();
  await jest.advanceTimersByTimeAsync(3000);

  expect(
    device.getVisit(visitId).photos.map((photo) => photo.uploadState),
  ).toEqual(["uploaded", "uploaded", "failed"]);
});

it("syncs other visits when one is refused", async () => {
  fakeApi.setHandlers({ "POST /photos": refuseWith(400, "validation_error") });
  await device.createVisit();

  await reconnect();

  expect(device.listVisits().map((visit) => visit.syncState)).toEqual([
    "failed",
    "synced",
  ]);
});

it("removes a synced visit that has a tombstone", async () => {
  await reconnect();
  Object.assign(fakeApi.data, { visits: [], deletedVisitIds: [visitId] });

  await device.sync();

  expect(device.listVisits()).toEqual([]);
});
