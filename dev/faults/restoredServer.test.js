import { listVisits } from "../../e2e/support/visits";
import { buildProperty } from "../fakes/factories/properties";

import {
  connectDevice,
  createBackup,
  registerBuyer,
  restoreBackup,
} from "./support/server";

let buyer;
let device;

beforeEach(async () => {
  buyer = await registerBuyer();
  device = await connectDevice(buyer);
});

afterEach(() => device.kill());

/** One pass finds what the server has lost, and the next one sends it. */
const syncTwice = async (syncingDevice) => {
  await syncingDevice.sync();
  await syncingDevice.sync();
};

it("uploads a visit again, with its property and photos, if the backup predates it", async () => {
  await createBackup();
  const property = buildProperty({ id: null, address: "12 Restored Ln" });
  await device.createVisit({
    property,
    note: "After the backup.",
    photos: await device.importPhotos(2),
  });
  await device.sync();

  await restoreBackup();
  await syncTwice(device);

  expect(await listVisits(buyer)).toMatchObject([
    {
      property: { address: "12 Restored Ln" },
      note: "After the backup.",
      photos: [{}, {}],
    },
  ]);
});

describe("when the backup holds an older version of a visit", () => {
  let visitId;
  let outdatedDevice;

  beforeEach(async () => {
    visitId = await device.createVisit({ note: "Old." });
    await device.sync();
    outdatedDevice = await connectDevice(buyer);
    await createBackup();
    await device.editVisit(visitId, {
      note: "Rewritten.",
      photos: await device.importPhotos(1),
    });
    await device.sync();
    await restoreBackup();
  });

  const reachSameVersionOnOtherDevice = async () => {
    await outdatedDevice.editVisit(visitId, {
      note: "Other.",
      photos: await outdatedDevice.importPhotos(1),
    });
    await outdatedDevice.sync();
  };

  it("uploads the newer note and photo again", async () => {
    await syncTwice(device);

    expect(await listVisits(buyer)).toMatchObject([
      { note: "Rewritten.", photos: [{}] },
    ]);
  });

  it("keeps both histories when another device reaches the same version number", async () => {
    await reachSameVersionOnOtherDevice();

    await syncTwice(device);

    expect(await listVisits(buyer)).toMatchObject([
      { note: "Other.\n\nRewritten.", photos: [{}, {}] },
    ]);
  });

  it("does not let an edit overwrite another history with the same version number", async () => {
    await reachSameVersionOnOtherDevice();

    await device.editVisit(visitId, { status: "shortlisted" });
    await device.sync();

    expect(await listVisits(buyer)).toMatchObject([
      { note: "Other.\n\nRewritten.", status: "shortlisted" },
    ]);
  });
});
