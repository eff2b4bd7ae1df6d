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

export const buildReviewedProperty = (overrides) =>
  buildProperty({
    reviewCount: 6,
    avgScore: 4.2,
    categoryAverages: {
      layout: 4.5,
      condition: 3.3,
      light: 4.8,
      location: 4.7,
      value: 3.7,
    },
    publicRank: { rank: 3, propertyCount: 18 },
    ...overrides,
  });

export const buildGeoResult = (overrides) => ({
  resultType: "address",
  address: "710 Ashbury St",
  unit: "",
  city: "San Francisco",
  region: "CA",
  postcode: "94117",
  lat: 37.7687,
  lng: -122.4464,
  placeRef: "710-ashbury",
  ...overrides,
});
