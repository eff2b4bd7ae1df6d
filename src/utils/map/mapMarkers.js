// A marker is `{ id, lat, lng, appearance, text }`. One that can be pressed also has a `label`.
import { formatStreetLine } from "../addresses";
import { formatScore } from "../scores";
import { formatCount } from "../text";

import { projectPoint } from "./geometry";
import { getOwnScore, isReviewed, isVisited } from "./propertyEntries";

const PIN_SPACING = { x: 62, y: 34 };
const CLUSTER_SPACING = { x: 64, y: 64 };

export const buildPointMarker = ({ lat, lng }, appearance) => ({
  id: appearance,
  lat,
  lng,
  appearance,
  text: "",
});

const getPinAppearance = (entry) => {
  if (isReviewed(entry))
    return isVisited(entry) ? "visitedAndReviewed" : "reviewed";
  if (!isVisited(entry)) return "selection";
  return getOwnScore(entry) === null ? "unscored" : "visited";
};

const describeEntry = (entry) =>
  [
    formatStreetLine(entry.property),
    isVisited(entry) && `your visit ${formatScore(getOwnScore(entry))}`,
    isReviewed(entry) && `reviewed ${formatScore(entry.property.avgScore)}`,
  ]
    .filter(Boolean)
    .join(", ");

export const buildPinMarker = (entry) => {
  const score = getOwnScore(entry) ?? entry.property.avgScore;
  return {
    ...buildPointMarker(entry.property, getPinAppearance(entry)),
    id: entry.key,
    text: score === null ? "" : formatScore(score),
  };
};

const formatCompactCount = (count) => {
  if (count < 1000) return String(count);
  return count < 999_500
    ? `${Math.round(count / 1000)}k`
    : `${Math.round(count / 1_000_000)}M`;
};

const buildGroupMarker = ({ point, entries, clusteredCount }) => {
  const contents = { entries, isCluster: clusteredCount > 0 };
  if (!contents.isCluster && entries.length === 1) {
    return {
      ...buildPinMarker(entries[0]),
      ...contents,
      label: describeEntry(entries[0]),
    };
  }
  // The server's clusters already count every reviewed property.
  const uncountedEntries = entries.filter(
    (entry) => !contents.isCluster || !isReviewed(entry),
  );
  const count = clusteredCount + uncountedEntries.length;
  return {
    ...buildPointMarker(
      point,
      entries.some(isVisited) ? "visitedGroup" : "group",
    ),
    ...contents,
    id: `${point.lat},${point.lng}`,
    text: formatCompactCount(count),
    label: formatCount(count, "home"),
  };
};

/** Returns markers that do not overlap at `zoom`: those that would are joined into one. */
export const buildMarkers = ({ entries, clusters, zoom }) => {
  const spacing = clusters.length > 0 ? CLUSTER_SPACING : PIN_SPACING;
  const groups = [];

  const findOrAddGroup = (point) => {
    const { x, y } = projectPoint(point, zoom);
    const overlappedGroup = groups.find(
      (group) =>
        Math.abs(group.x - x) < spacing.x && Math.abs(group.y - y) < spacing.y,
    );
    if (overlappedGroup) return overlappedGroup;
    const group = { point, x, y, entries: [], clusteredCount: 0 };
    groups.push(group);
    return group;
  };

  // A group stays at its first member, so a fixed order keeps groups still while the map pans.
  const sortedClusters = [...clusters].sort(
    (first, second) => second.propertyCount - first.propertyCount,
  );
  const sortedEntries = [...entries].sort(
    (first, second) => second.property.lat - first.property.lat,
  );
  for (const cluster of sortedClusters)
    findOrAddGroup(cluster).clusteredCount += cluster.propertyCount;
  for (const entry of sortedEntries)
    findOrAddGroup(entry.property).entries.push(entry);
  return groups.map(buildGroupMarker);
};
