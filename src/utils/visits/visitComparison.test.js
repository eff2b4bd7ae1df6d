import { buildPhoto, buildVisit } from "../../../dev/fakes/factories/visits";

import { buildComparisonRows, buildRoomRows } from "./visitComparison";

describe("buildComparisonRows", () => {
  it.each([
    [
      "the lowest price",
      "price",
      [900_000, 800_000, null],
      [false, true, false],
    ],
    ["the largest area", "squareFeet", [1400, 1200, 1400], [true, false, true]],
    ["dues of zero", "monthlyHoaDues", [0, 400], [true, false]],
    ["nothing in a tie", "bedroomCount", [3, 3], [false, false]],
    [
      "nothing when one value is known",
      "price",
      [900_000, null],
      [false, false],
    ],
  ])("marks %s", (_name, key, values, expectedFlags) => {
    const visits = values.map((value) =>
      buildVisit({ listingAttributes: { [key]: value } }),
    );

    const [row] = buildComparisonRows(visits);

    expect(row.cells.map(({ isBest }) => isBest)).toEqual(expectedFlags);
  });

  it("omits the rows that no visit has", () => {
    const rows = buildComparisonRows([
      buildVisit({ scores: { light: 4 } }),
      buildVisit(),
    ]);

    expect(rows.map(({ label }) => label)).toEqual(["Light"]);
  });
});

describe("buildRoomRows", () => {
  it("keeps only the rooms that two visits photographed", () => {
    const visits = [
      buildVisit({
        photos: [buildPhoto({ room: "yard" }), buildPhoto({ room: "kitchen" })],
      }),
      buildVisit({ photos: [buildPhoto({ room: "kitchen" })] }),
    ];

    expect(buildRoomRows(visits).map(({ label }) => label)).toEqual([
      "Kitchen",
    ]);
  });
});
