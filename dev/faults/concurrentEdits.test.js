import { listVisits } from "../../e2e/support/visits";
import { listIds } from "../../src/utils/lists";

import { holdNextRequest } from "./support/requestFaults";
import { connectDevice, registerBuyer } from "./support/server";

let buyer;
let device;

beforeEach(async () => {
  buyer = await registerBuyer();
  device = await connectDevice(buyer);
});

afterEach(() => device.kill());

/** Syncs a visit to a second device, and takes the first one offline. */
const shareVisitThenDisconnect = async (content) => {
  const visitId = await device.createVisit(content);
  await device.sync();
  device.setOnline(false);
  return { visitId, otherDevice: await connectDevice(buyer) };
};

const reconnect = async () => {
  device.setOnline(true);
  await device.sync();
};

it("uploads only the remaining photo when two are added and one is removed offline", async () => {
  device.setOnline(false);
  const photos = await device.importPhotos(2);
  const visitId = await device.createVisit({ photos });
  await device.editVisit(visitId, { photos: [photos[1]] });

  await reconnect();

  expect(await listVisits(buyer)).toMatchObject([
    { photos: [{ id: photos[1].id }] },
  ]);
});

it.each(["POST /visits", "POST /photos"])(
  "deletes a visit while its %s is in flight",
  async (route) => {
    const heldRequest = holdNextRequest(device, route);
    const visitId = await device.createVisit({
      photos: await device.importPhotos(1),
    });
    const deliverRequest = await heldRequest;

    await device.actions.deleteVisit(visitId);
    await deliverRequest();
    await device.sync();

    expect(await listVisits(buyer)).toEqual([]);
    expect(device.listVisits()).toEqual([]);
  },
);

it("keeps a note that is edited while its earlier version is in flight", async () => {
  const heldRequest = holdNextRequest(device, "POST /visits");
  const visitId = await device.createVisit({ note: "First wording." });
  const deliverRequest = await heldRequest;

  await device.editVisit(visitId, { note: "Second wording." });
  await deliverRequest();
  await device.sync();

  expect(await listVisits(buyer)).toMatchObject([{ note: "Second wording." }]);
});

it("keeps a caption that is written while its photo is in flight", async () => {
  const heldRequest = holdNextRequest(device, "POST /photos");
  const [photo] = await device.importPhotos(1);
  const visitId = await device.createVisit({ photos: [photo] });
  const deliverRequest = await heldRequest;

  await device.editVisit(visitId, {
    photos: [{ ...photo, caption: "New boiler" }],
  });
  await deliverRequest();
  await device.sync();

  expect(await listVisits(buyer)).toMatchObject([
    { photos: [{ caption: "New boiler" }] },
  ]);
});

it.each([
  ["only whitespace", " \n\t ", " \n\t "],
  ["NUL", "be\0fore", "before"],
  ["lone surrogates", "a\udfe0🏠\ud83c", "a🏠"],
])("syncs a note with %s", async (_description, note, expected) => {
  await device.createVisit({ note });

  await device.sync();

  expect(await listVisits(buyer)).toMatchObject([{ note: expected }]);
  expect(device.listVisits()).toMatchObject([
    { note: expected, syncState: "synced" },
  ]);
});

it("moves the excess to a second visit when two devices together pass 30 photos", async () => {
  const { visitId, otherDevice } = await shareVisitThenDisconnect();
  await otherDevice.addPhotos(visitId, 28);
  await otherDevice.sync();
  await device.addPhotos(visitId, 5);

  await reconnect();

  expect((await listVisits(buyer)).map(({ photos }) => photos.length)).toEqual([
    30, 3,
  ]);
  expect(device.listVisits().map(({ notice }) => notice)).toEqual([
    null,
    "overflow",
  ]);
});

it("keeps a photo that moves to a second visit while an editor still lists it", async () => {
  const { visitId, otherDevice } = await shareVisitThenDisconnect();
  await otherDevice.addPhotos(visitId, 30);
  await otherDevice.sync();
  const photos = await device.addPhotos(visitId, 1);
  const openVisit = device.getVisit(visitId);
  await reconnect();

  await device.actions.updateVisit(openVisit, { note: "Saved later." });
  await device.sync();

  expect(listIds((await listVisits(buyer))[1].photos)).toEqual(listIds(photos));
});

it("moves one note to a second visit when the merge would pass 5,000 characters", async () => {
  const { visitId, otherDevice } = await shareVisitThenDisconnect();
  await otherDevice.editVisit(visitId, { note: "a".repeat(3000) });
  await otherDevice.sync();
  await device.editVisit(visitId, { note: "b".repeat(3000) });

  await reconnect();

  expect(await listVisits(buyer)).toMatchObject([
    { note: "a".repeat(3000) },
    { note: "b".repeat(3000) },
  ]);
});

describe("when another device deletes a visit that has unsynced edits", () => {
  let visitId;

  beforeEach(async () => {
    const shared = await shareVisitThenDisconnect();
    ({ visitId } = shared);
    await shared.otherDevice.actions.deleteVisit(visitId);
    await shared.otherDevice.sync();
    await device.editVisit(visitId, {
      note: "Unsynced.",
      photos: await device.importPhotos(1),
    });
    await reconnect();
  });

  it("offers the edits without bringing the visit back", async () => {
    expect(device.listVisits()).toMatchObject([
      { note: "Unsynced.", notice: "deleted_elsewhere" },
    ]);
    expect(await listVisits(buyer)).toEqual([]);
  });

  it("syncs them as a new visit once the user keeps them", async () => {
    const newVisitId = await device.editVisit(visitId, {});

    await device.sync();

    expect(await listVisits(buyer)).toMatchObject([
      { id: newVisitId, note: "Unsynced.", photos: [{}] },
    ]);
  });
});
