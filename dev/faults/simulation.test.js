import { listVisits } from "../../e2e/support/visits";
import { VisitContent } from "../../src/services/visits/storedFormat";
import { listIds } from "../../src/utils/lists";

import { listNoteLines } from "./support/operations";
import { registerBuyer } from "./support/server";
import { runSimulation } from "./support/simulation";

const SEEDS = Array.from(
  { length: Number(process.env.SEED_COUNT ?? 2) },
  (_, index) => Number(process.env.FIRST_SEED ?? 1) + index,
);

const summarizeVisit = (visit) => ({
  id: visit.id,
  ...VisitContent.parse(visit),
});

// An offer to keep a deleted visit stays on its device until the user answers it.
const listSyncableVisits = (device) =>
  device.listVisits().filter(({ notice }) => notice !== "deleted_elsewhere");

describe.each(SEEDS)("three devices on a lossy network (seed %i)", (seed) => {
  let devices;
  let expectedVisits;
  let serverVisits;

  beforeAll(async () => {
    const buyer = await registerBuyer();
    ({ devices, expectedVisits } = await runSimulation(buyer, seed));
    serverVisits = await listVisits(buyer);
  });

  it("converge on the server's visits and order", () => {
    const expected = serverVisits.map(summarizeVisit);

    expect(
      devices.map((device) => listSyncableVisits(device).map(summarizeVisit)),
    ).toEqual([expected, expected, expected]);
  });

  it("show every visit as synced", () => {
    const syncStates = devices
      .flatMap(listSyncableVisits)
      .map(({ syncState }) => syncState);

    expect(new Set(syncStates)).toEqual(new Set(["synced"]));
  });

  it("keep each saved line and photo exactly once, and nothing that was deleted", () => {
    const entries = serverVisits.map(({ id, note, photos }) => [
      id,
      { lines: listNoteLines(note).sort(), photoIds: listIds(photos).sort() },
    ]);

    expect(Object.fromEntries(entries)).toEqual(expectedVisits);
  });

  it("leave the ranks dense", () => {
    expect(serverVisits.map(({ rank }) => rank)).toEqual(
      serverVisits.map((_, index) => index + 1),
    );
  });
});
