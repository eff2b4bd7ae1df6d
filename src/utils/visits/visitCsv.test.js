import Papa from "papaparse";

import { buildProperty } from "../../../dev/fakes/factories/properties";
import { buildPhoto, buildVisit } from "../../../dev/fakes/factories/visits";

import { formatVisitsCsv } from "./visitCsv";

const exportRow = (overrides) =>
  Papa.parse(formatVisitsCsv([buildVisit(overrides)]), { header: true })
    .data[0];

it("writes numbers without formatting and leaves unknown values empty", () => {
  const row = exportRow({
    property: buildProperty({
      address: "12 Linden St",
      unit: "4",
      city: "Allston",
      region: "MA",
      postcode: "02134",
    }),
    status: "offer_made",
    scores: { layout: 4, light: 5 },
    listingAttributes: {
      price: 1_290_000,
      bathroomCount: 2.5,
      squareFeet: 1600,
    },
    photos: [buildPhoto()],
  });

  expect(row).toEqual({
    Rank: "1",
    Address: "12 Linden St #4",
    City: "Allston, MA 02134",
    Status: "Offer made",
    "Visit date": "2027-01-09",
    Score: "4.5",
    Layout: "4",
    Condition: "",
    Light: "5",
    Location: "",
    Value: "",
    "Asking price": "1290000",
    Beds: "",
    Baths: "2.5",
    "Square feet": "1600",
    "Price per sq ft": "806",
    "Monthly HOA": "",
    "Listing link": "",
    Photos: "1",
    Notes: "",
  });
});

it("starts with a byte-order mark", () => {
  expect(formatVisitsCsv([buildVisit()])).toMatch(/^\ufeffRank,Address,/);
});

it("keeps a note with commas, quotes, lines and emoji in one cell", () => {
  const note = 'Bright, "cozy" café\nUpstairs 🏡';

  expect(exportRow({ note }).Notes).toBe(note);
});

it.each([
  ["=1+1", "'=1+1"],
  ["+ big yard", "'+ big yard"],
  ["- damp\n- dark", "'- damp\n- dark"],
  ["@Dana", "'@Dana"],
  [" =1+1", "' =1+1"],
])("keeps the formula-like note %p as text", (note, expected) => {
  expect(exportRow({ note }).Notes).toBe(expected);
});
