import { listVisits } from "../../e2e/support/visits";
import { listIds } from "../../src/utils/lists";
import { buildVisit } from "../fakes/factories/visits";
import { storeVisits } from "../fakes/storeVisits";

import { holdNextRequest } from "./support/requestFaults";
import { connectDevice, registerBuyer } from "./support/server";

let buyer;
let device;

beforeEach(async () => {
  buyer = await registerBuyer();
  device = await connectDevice(buyer);
});

afterEach(() => device.kill());

it("uploads a queued photo after the document directory's path changes", async () => {
  device.setOnline(false);
  const photos = await device.importPhotos(1);
  await device.createVisit({ photos });

  device.adapters.photoFiles.moveDocumentDirectory(
    "file:///updated-app/documents/",
  );
  await device.restart();
  device.setOnline(true);
  await device.sync();

  expect(await listVisits(buyer)).toMatchObject([
    { photos: [{ id: photos[0].id }] },
  ]);
});

it("uploads a queued photo from the document directory, so a purged cache is harmless", async () => {
  const createUploadPart = jest.spyOn(
    device.adapters.photoFiles,
    "createUploadPart",
  );
  device.setOnline(false);
  const photo = await device.actions.importPhoto("file:///cache/purged.jpg");
  await device.createVisit({ photos: [photo] });

  await device.restart();
  device.setOnline(true);
  await device.sync();

  expect(createUploadPart.mock.calls).toEqual([
    [`file:///documents/photos/${buyer.user.id}/${photo.id}.full.jpg`],
  ]);
  expect(await listVisits(buyer)).toMatchObject([
    { photos: [{ id: photo.id }] },
  ]);
});

it("syncs queued visits after the token became unreadable and the user signs in again", async () => {
  device.setOnline(false);
  await device.createVisit({ note: "Queued." });
  jest
    .spyOn(device.adapters.tokenStorage, "loadToken")
    .mockRejectedValue(new Error("Decryption failed."));
  await device.restart();

  device.setOnline(true);
  await device.session.start(await buyer.signIn());
  await device.sync();

  expect(await listVisits(buyer)).toMatchObject([{ note: "Queued." }]);
});

it("opens the other 999 full-length notes when one record is corrupt", async () => {
  const visits = Array.from({ length: 1000 }, () =>
    buildVisit({ note: "n".repeat(5000) }),
  );
  device.setOnline(false);
  await storeVisits(device.adapters, buyer.user.id, visits);
  await device.adapters.keyValueStorage.setItem(
    `users/${buyer.user.id}/visits/${visits[0].id}`,
    '{"form',
  );

  await device.restart();

  expect(listIds(device.listVisits())).toEqual(listIds(visits.slice(1)));
});

it("fetches the server's copy of a corrupt record without overwriting the record", async () => {
  const { keyValueStorage } = device.adapters;
  const key = `users/${buyer.user.id}/visits/${await device.createVisit({ note: "Synced." })}`;
  await device.sync();
  await keyValueStorage.setItem(key, '{"form');

  await device.restart();
  await device.sync();

  expect(device.listVisits()).toMatchObject([{ note: "Synced." }]);
  expect(await keyValueStorage.getItem(key)).toBe('{"form');
});

describe("when the account is switched during an upload", () => {
  let otherBuyer;

  beforeEach(async () => {
    otherBuyer = await registerBuyer();
    const heldUpload = holdNextRequest(device, "POST /photos");
    await device.createVisit({ photos: await device.importPhotos(4) });
    const deliverUpload = await heldUpload;
    await device.session.signOut();
    await device.session.start(otherBuyer);
    await deliverUpload();
    await device.sync();
  });

  it("gives the second account nothing", async () => {
    expect(device.listVisits()).toEqual([]);
    expect(await listVisits(otherBuyer)).toEqual([]);
  });

  it("completes the upload when the first account returns", async () => {
    const credentials = await buyer.signIn();

    await device.session.start(credentials);
    await device.sync();

    expect(await listVisits(credentials)).toMatchObject([
      { photos: [{}, {}, {}, {}] },
    ]);
  });
});
