import { buildProperty } from "../../../dev/fakes/factories/properties";
import { buildPhoto, buildVisit } from "../../../dev/fakes/factories/visits";

import { filterVisits } from "./visitFilters";

const VISITS = [
  buildVisit({
    id: "waller",
    property: buildProperty({ address: "1428 Waller St" }),
    status: "shortlisted",
    note: "Café next door. The roof’s new.",
  }),
  buildVisit({
    id: "delmar",
    property: buildProperty({ address: "87 Delmar St" }),
    photos: [buildPhoto({ caption: "Old roof" })],
  }),
];

it.each([
  ["", null, ["waller", "delmar"]],
  ["WALLER st.", null, ["waller"]],
  ["cafe", null, ["waller"]],
  ["roof's", null, ["waller"]],
  ["roof 87", null, ["delmar"]],
  ["roof", "shortlisted", ["waller"]],
  ["", "passed", []],
])(
  "matches the text %p and status %p to %p",
  (searchText, status, expectedIds) => {
    const matches = filterVisits(VISITS, { searchText, status });

    expect(matches.map(({ id }) => id)).toEqual(expectedIds);
  },
);
