// A property that was added offline has a null `id` until sync creates it on the server.

import { isSameAddress } from "../addresses";

import { computeDistanceMeters } from "./geometry";

// The distance within which the server treats one address as one property.
const SAME_ADDRESS_RADIUS_METERS = 150;

export const getPropertyKey = ({ id, address, unit, lat, lng }) =>
  id ?? JSON.stringify([address, unit, lat, lng]);

/** Whether `first` and `second` are one property, or will be once both have an id. */
export const isEquivalentProperty = (first, second) => {
  if (first.id && second.id) return first.id === second.id;
  return (
    isSameAddress(first, second) &&
    computeDistanceMeters(first, second) <= SAME_ADDRESS_RADIUS_METERS
  );
};
