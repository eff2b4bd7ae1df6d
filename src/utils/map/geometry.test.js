import {
  computeBoundingBox,
  computeDistanceMeters,
  formatDistance,
  isInBoundingBox,
} from "./geometry";

it("measures a degree of latitude", () => {
  expect(
    computeDistanceMeters({ lat: 37, lng: -122 }, { lat: 38, lng: -122 }),
  ).toBeCloseTo(111_195, 0);
});

it.each([
  [0, "10 ft"],
  [37, "120 ft"],
  [304, "0.2 mi"],
  [2_011_680, "1,250 mi"],
])("formats %p meters as %p", (meters, expected) => {
  expect(formatDistance(meters)).toBe(expected);
});

describe("computeBoundingBox", () => {
  const SIZE = { width: 512, height: 512 };

  it("spans a quarter of the world at zoom 2", () => {
    expect(computeBoundingBox({ lat: 0, lng: 0, zoom: 2 }, SIZE)).toEqual({
      west: -45,
      south: -40.9799,
      east: 45,
      north: 40.9799,
    });
  });

  it("wraps at the antimeridian", () => {
    expect(
      computeBoundingBox({ lat: 0, lng: 170, zoom: 2 }, SIZE),
    ).toMatchObject({ west: 125, east: -145 });
  });

  it("never spans more than the world", () => {
    expect(
      computeBoundingBox({ lat: 0, lng: 90, zoom: -1 }, SIZE),
    ).toMatchObject({ west: -180, east: 180 });
  });
});

it.each([
  [179, true],
  [-179, true],
  [0, false],
])(
  "tests longitude %p against a box across the antimeridian",
  (lng, expected) => {
    const bbox = { west: 170, south: 50, east: -170, north: 55 };

    expect(isInBoundingBox({ lat: 52, lng }, bbox)).toBe(expected);
  },
);
