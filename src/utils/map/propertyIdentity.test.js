import { buildProperty } from "../../../dev/fakes/factories/properties";

import { isEquivalentProperty } from "./propertyIdentity";

const PROPERTY = buildProperty({ address: "12 Oak St", lat: 37.77 });

it.each([
  ["the same id", { address: "12 Oak Street" }, true],
  ["another id", { id: "other-id" }, false],
  ["no id and another letter case", { id: null, address: "12 oak st." }, true],
  ["no id, 110 m away", { id: null, lat: 37.771 }, true],
  ["no id, 220 m away", { id: null, lat: 37.772 }, false],
  ["no id and another unit", { id: null, unit: "2" }, false],
])(
  "compares a property with one that has %s",
  (_description, changes, expected) => {
    expect(isEquivalentProperty(PROPERTY, { ...PROPERTY, ...changes })).toBe(
      expected,
    );
  },
);
