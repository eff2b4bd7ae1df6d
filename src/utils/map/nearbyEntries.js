import { listIds } from "../lists";

import { computeDistanceMeters, METERS_PER_MILE } from "./geometry";
import {
  filterEntries,
  mergeEntries,
  sortEntriesByDistance,
  sortEntriesByScore,
} from "./propertyEntries";

/** Returns a predicate: whether a property sorts before the pages that are still to be loaded. */
const createCoverageCheck = ({
  publicProperties,
  hasNextPage,
  origin,
  order,
}) => {
  const getDistance = (property) => computeDistanceMeters(origin, property);
  if (order === "score")
    return (property) =>
      !hasNextPage && getDistance(property) <= METERS_PER_MILE;
  return (property) =>
    !hasNextPage ||
    getDistance(property) < getDistance(publicProperties.at(-1));
};

/**
 * Merges `visits` into the loaded pages of `publicProperties`, so that the next page only appends
 * rows. Without `publicProperties`, as when offline, it lists every visited property.
 */
export const listNearbyEntries = ({
  publicProperties,
  hasNextPage,
  visits,
  origin,
  order,
  filter,
}) => {
  const sortEntries = (entries) =>
    order === "score"
      ? sortEntriesByScore(entries)
      : sortEntriesByDistance(entries, origin);
  if (!publicProperties)
    return sortEntries(filterEntries(mergeEntries({ visits }), filter));

  const isCovered = createCoverageCheck({
    publicProperties,
    hasNextPage,
    origin,
    order,
  });
  const publicIds = new Set(listIds(publicProperties));
  const isListed = ({ property }) =>
    filter === "visited" || publicIds.has(property.id) || isCovered(property);
  const entries = mergeEntries({ publicProperties, visits, isCovered });
  return sortEntries(filterEntries(entries, filter).filter(isListed));
};
