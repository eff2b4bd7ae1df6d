import { randomInt } from "node:crypto";

import { callApi } from "./api";

/** Returns a point in the Great Plains, almost certainly miles from those of other tests. */
export const createUniquePosition = () => ({
  lat: randomInt(350_000, 470_000) / 10_000,
  lng: randomInt(-1_040_000, -960_000) / 10_000,
});

/** `overrides` may hold `address`, `unit`, `lat` and `lng`. */
export const createProperty = (credentials, overrides = {}) =>
  callApi(credentials, "POST /properties", {
    address: `${randomInt(10_000, 100_000)} Juniper St`,
    ...createUniquePosition(),
    ...overrides,
  });
