// An entry is `{ key, property, visits }`: a property with the user's visits to it, in rank order.
import { computeDistanceMeters } from "./geometry";
import { getPropertyKey, isEquivalentProperty } from "./propertyIdentity";

const NO_REVIEWS = { reviewCount: 0, avgScore: null };

export const isVisited = (entry) => entry.visits.length > 0;

export const isReviewed = (entry) => entry.property.reviewCount > 0;

export const getOwnScore = (entry) => entry.visits[0]?.computedScore ?? null;

export const buildEntry = (property, visits) => ({
  key: getPropertyKey(property),
  property,
  visits: visits.filter((visit) =>
    isEquivalentProperty(visit.property, property),
  ),
});

/**
 * Returns one entry per property in `publicProperties` or `visits`. A visit's copy of its property
 * can be out of date: where `isCovered(property)`, absence from `publicProperties` means that it
 * has no reviews.
 */
export const mergeEntries = ({
  publicProperties = [],
  visits,
  isCovered = () => false,
}) => {
  const entries = new Map(
    publicProperties.map((property) => [property.id, buildEntry(property, [])]),
  );
  for (const visit of visits) {
    const { property } = visit;
    const key = getPropertyKey(property);
    if (!entries.has(key)) {
      entries.set(
        key,
        buildEntry(
          isCovered(property) ? { ...property, ...NO_REVIEWS } : property,
          [],
        ),
      );
    }
    entries.get(key).visits.push(visit);
  }
  return [...entries.values()];
};

const FILTER_PREDICATES = {
  all: () => true,
  visited: isVisited,
  reviewed: isReviewed,
};

export const filterEntries = (entries, filter) =>
  entries.filter(FILTER_PREDICATES[filter]);

export const sortEntriesByDistance = (entries, origin) =>
  [...entries].sort(
    (first, second) =>
      computeDistanceMeters(origin, first.property) -
      computeDistanceMeters(origin, second.property),
  );

/** Sorts by the public score, and then by the user's own. */
export const sortEntriesByScore = (entries) =>
  [...entries].sort(
    (first, second) =>
      (second.property.avgScore ?? 0) - (first.property.avgScore ?? 0) ||
      (getOwnScore(second) ?? 0) - (getOwnScore(first) ?? 0),
  );
