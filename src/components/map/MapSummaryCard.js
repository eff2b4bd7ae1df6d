import { View } from "react-native";

import { ZOOM_LEVELS } from "../../constants/map";
import { SHADOW_STYLE } from "../../constants/theme";
import { useOpenEntry } from "../../hooks/properties/useOpenEntry";
import {
  computeDistanceMeters,
  formatDistance,
} from "../../utils/map/geometry";
import { sortEntriesByDistance } from "../../utils/map/propertyEntries";
import EntryRow from "../properties/EntryRow";

import IconRow from "./IconRow";

const describeDistance = (camera, property) =>
  camera.isUserInView
    ? `Nearest to you · ${formatDistance(computeDistanceMeters(camera.origin, property))}`
    : "Nearest on the map";

const buildHint = ({
  camera,
  query,
  isZoomedOut,
  filter,
  onSearchPress,
  onAddPress,
}) => {
  if (query.isError && query.error.code !== "offline") {
    return {
      icon: "refresh-cw",
      title: "Reviewed homes didn't load",
      subtitle: "Tap to try again.",
      onPress: () => query.refetch(),
    };
  }
  if (isZoomedOut) {
    return {
      icon: "search",
      title: "Where are you looking?",
      subtitle: camera.locationError
        ? "Location is off, so search for an address, city or ZIP."
        : "Search for an address, city or ZIP.",
      onPress: onSearchPress,
    };
  }
  return {
    icon: "plus",
    title:
      filter === "visited"
        ? "None of your homes are here"
        : "Add the first home here",
    subtitle: "Press and hold a building, or tap here to place a pin.",
    onPress: onAddPress,
  };
};

/** The card above the tabs: the nearest property, or what to do when there is none. */
const MapSummaryCard = ({
  content: { entries, clusters, query, hasSettled },
  camera,
  ...hintProps
}) => {
  const openEntry = useOpenEntry();
  const isZoomedOut = camera.viewport.zoom < ZOOM_LEVELS.region;
  const [nearestEntry] = isZoomedOut
    ? []
    : sortEntriesByDistance(entries, camera.origin);
  const isEmpty = hasSettled && entries.length + clusters.length === 0;

  if (!nearestEntry && !isZoomedOut && !isEmpty) return null;
  return (
    <View className="rounded-card bg-surface px-3" style={SHADOW_STYLE}>
      {nearestEntry ? (
        <EntryRow
          entry={nearestEntry}
          detail={describeDistance(camera, nearestEntry.property)}
          onPress={openEntry}
        />
      ) : (
        <IconRow
          tone="accent"
          hasDivider={false}
          hasChevron
          {...buildHint({ camera, query, isZoomedOut, ...hintProps })}
        />
      )}
    </View>
  );
};

export default MapSummaryCard;
