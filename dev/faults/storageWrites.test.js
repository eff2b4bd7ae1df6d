import { listVisits } from "../../e2e/support/visits";
import { listIds } from "../../src/utils/lists";
import { neverRespond } from "../fakes/api/responses";

import { connectDevice, registerBuyer } from "./support/server";

// Six photo files, the order and the record make the visit "Saved". Sync then stores the new
// property, the mutation, its response, three uploads and the fetched visit.
const WRITES_BEFORE_SAVED = [1, 2, 3, 4, 5, 6, 7, 8];
const WRITES_AFTER_SAVED = [9, 10, 11, 12, 13, 14, 15];

let buyer;
let device;

beforeEach(async () => {
  buyer = await registerBuyer();
  device = await connectDevice(buyer);
});

afterEach(() => device.kill());

const saveVisit = async () =>
  device.createVisit({
    note: "Dry basement.",
    photos: await device.importPhotos(3),
  });

/** Replaces write number `writeNumber`, and every later one, with `fail`. */
const failWritesFrom = (writeNumber, fail) => {
  let writeCount = 0;
  device.interceptWrite = (write) =>
    (writeCount += 1) < writeNumber ? write() : fail();
};

const killAtWrite = (writeNumber) =>
  new Promise((resolve) => {
    failWritesFrom(writeNumber, () => {
      device.kill();
      resolve();
      return neverRespond();
    });
  });

const fillDiskAtWrite = (writeNumber) =>
  failWritesFrom(writeNumber, () => Promise.reject(new Error("ENOSPC")));

const restoreStorage = () => failWritesFrom(Infinity);

const expectOneCompleteVisit = async () => {
  const serverVisits = await listVisits(buyer);
  expect(serverVisits).toMatchObject([
    { note: "Dry basement.", photos: [{}, {}, {}] },
  ]);
  expect(device.listVisits()).toMatchObject([{ syncState: "synced" }]);
  expect(listIds(device.listVisits()[0].photos)).toEqual(
    listIds(serverVisits[0].photos),
  );
};

it("takes 15 writes to save and sync a three-photo visit", async () => {
  device.interceptWrite = jest.fn((write) => write());

  await saveVisit();
  await device.sync();

  expect(device.interceptWrite).toHaveBeenCalledTimes(15);
});

it.each(WRITES_BEFORE_SAVED)(
  "leaves no trace after a kill at write %i",
  async (writeNumber) => {
    await Promise.race([killAtWrite(writeNumber), saveVisit()]);

    restoreStorage();
    await device.restart();
    await device.sync();

    expect(device.listVisits()).toEqual([]);
    expect(device.adapters.photoFiles.paths.size).toBe(0);
  },
);

it.each(WRITES_AFTER_SAVED)(
  "syncs the saved visit after a kill at write %i",
  async (writeNumber) => {
    await Promise.all([killAtWrite(writeNumber), saveVisit()]);

    restoreStorage();
    await device.restart();
    await device.sync();

    await expectOneCompleteVisit();
  },
);

it.each(WRITES_BEFORE_SAVED)(
  "rejects the save if the disk is full at write %i",
  async (writeNumber) => {
    fillDiskAtWrite(writeNumber);

    const error = await saveVisit().catch((reason) => reason);
    await device.restart();

    expect(error.code).toMatch(/^(photo_import|storage)_failed$/);
    expect(device.listVisits()).toEqual([]);
  },
);

it.each(WRITES_AFTER_SAVED)(
  "syncs the saved visit after a full disk at write %i",
  async (writeNumber) => {
    fillDiskAtWrite(writeNumber);
    await saveVisit();
    await device.sync();

    restoreStorage();
    await device.sync();

    await expectOneCompleteVisit();
  },
);
