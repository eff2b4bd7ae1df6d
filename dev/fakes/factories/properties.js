import { randomUUID } from "node:crypto";

export const buildProperty = (overrides) => ({
  id: randomUUID(),
  address: "731 Ashbury St",
  unit: "",
  city: "San Francisco",
  region: "CA",
  postcode: "94117",
  lat: 37.7684,
  lng: -122.4463,
  placeRef: null,
  reviewCount: 0,
  avgScore: null,
  ...overrides,
});
