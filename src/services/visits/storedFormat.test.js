import { launchWithFakeApi } from "../../../dev/jest/fakeServerDevice";

// Phones hold records like these, so the fixture never changes. A new format adds its own.
import formatVersion1 from "./fixtures/formatVersion1.json";

jest.useFakeTimers();

describe("storage in format version 1", () => {
  let device;
  let fakeApi;

  beforeEach(async () => {
    ({ device, fakeApi } = await launchWithFakeApi());
    device.setOnline(false);
    await Promise.all(
      Object.entries(formatVersion1).map(([key, value]) =>
        device.services.userStorage.setItem(key, JSON.stringify(value)),
      ),
    );
    await device.restart();
  });

  it("opens with every visit in order, including one whose split was interrupted", () => {
    expect(device.listVisits()).toMatchObject([
      { note: "Kept after a deletion." },
      {
        property: { address: "87 Delmar St" },
        note: "Sunny kitchen. Damp stairs.",
        computedScore: 4,
        listingAttributes: { price: 1_225_000 },
        photos: [{ caption: "Gas range", uploadState: "pending" }],
      },
    ]);
  });

  it("resends its unanswered mutation unchanged", async () => {
    device.setOnline(true);

    await device.sync();

    expect(fakeApi.getRequests("POST /visits")[1].body).toMatchObject({
      mutationId: "5d0c7c1e-7a53-4d0b-9f0e-2f6a1c9b0006",
      baseVersion: 1,
      note: "Sunny kitchen.",
    });
  });
});
