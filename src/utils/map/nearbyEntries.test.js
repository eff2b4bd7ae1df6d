import {
  buildProperty,
  buildReviewedProperty,
} from "../../../dev/fakes/factories/properties";

import { listNearbyEntries } from "./nearbyEntries";

const NEAR_PROPERTY = buildReviewedProperty({
  address: "1 Near St",
  lat: 37.771,
});
const FAR_VISIT = { property: buildProperty({ address: "2 Far St", lat: 38 }) };

const listAddresses = (overrides) =>
  listNearbyEntries({
    publicProperties: [NEAR_PROPERTY],
    hasNextPage: false,
    visits: [FAR_VISIT],
    origin: { lat: 37.77, lng: -122.4463 },
    order: "distance",
    filter: "all",
    ...overrides,
  }).map(({ property }) => property.address);

it("lists a reviewed and visited property once", () => {
  const visits = [
    FAR_VISIT,
    { property: NEAR_PROPERTY },
    { property: NEAR_PROPERTY },
  ];

  expect(listAddresses({ visits })).toEqual(["1 Near St", "2 Far St"]);
});

it("omits a visited property until the pages before it have loaded", () => {
  expect(listAddresses({ hasNextPage: true })).toEqual(["1 Near St"]);
});

it("lists every visited property at once when only those are shown", () => {
  expect(listAddresses({ hasNextPage: true, filter: "visited" })).toEqual([
    "2 Far St",
  ]);
});

it("leaves properties beyond a mile out of the order by score", () => {
  expect(listAddresses({ order: "score" })).toEqual(["1 Near St"]);
});

it("ignores a visit's copy of a review count that the server no longer has", () => {
  const visits = [
    { property: buildReviewedProperty({ address: "3 Stale St" }) },
  ];

  expect(listAddresses({ visits, filter: "reviewed" })).toEqual(["1 Near St"]);
});
