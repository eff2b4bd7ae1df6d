import { useMemo, useState } from "react";
import { View } from "react-native";

import CenterPin from "../../components/map/CenterPin";
import StatusBarScrim from "../../components/map/StatusBarScrim";
import { ZOOM_LEVELS } from "../../constants/map";
import { useOpenEntry } from "../../hooks/properties/useOpenEntry";
import { useAdapters } from "../../hooks/useServices";
import EntryListModal from "../../modals/properties/EntryListModal";
import { buildMarkers, buildPointMarker } from "../../utils/map/mapMarkers";

const MAX_LISTED_GROUP_SIZE = 6;
const GROUP_ZOOM_STEP = 2;

const PropertyMap = ({
  camera,
  content: { entries, clusters },
  propertyCreation,
  isCovered,
  bottomInset,
  onListRequest,
  onFailure,
}) => {
  const { MapView, haptics } = useAdapters();
  const openEntry = useOpenEntry();
  const [listedEntries, setListedEntries] = useState(null);
  const { userPosition } = camera;
  const { zoom } = camera.viewport;
  const selectedPoint = propertyCreation.location;

  const markers = useMemo(
    () =>
      [
        userPosition && buildPointMarker(userPosition, "userPosition"),
        ...buildMarkers({ entries, clusters, zoom }),
        selectedPoint && buildPointMarker(selectedPoint, "selection"),
      ].filter(Boolean),
    [entries, clusters, zoom, userPosition, selectedPoint],
  );

  const handleMarkerPress = (marker) => {
    const isLargeGroup =
      marker.isCluster || marker.entries.length > MAX_LISTED_GROUP_SIZE;
    if (isLargeGroup && zoom < ZOOM_LEVELS.address)
      camera.moveTo(marker, zoom + GROUP_ZOOM_STEP);
    else if (marker.isCluster) onListRequest();
    else if (marker.entries.length > 1) setListedEntries(marker.entries);
    else openEntry(marker.entries[0]);
  };

  const handleLongPress = (point) => {
    haptics.playImpact();
    propertyCreation.openForm(point);
  };

  return (
    <View className="absolute inset-0 bg-surface-muted" aria-hidden={isCovered}>
      <MapView
        camera={camera.target}
        markers={markers}
        bottomInset={bottomInset}
        onIdle={camera.handleIdle}
        onLongPress={handleLongPress}
        onMarkerPress={handleMarkerPress}
        onFailure={onFailure}
      />
      <StatusBarScrim />
      {propertyCreation.step === "positioning" ? <CenterPin /> : null}
      {listedEntries ? (
        <EntryListModal
          entries={listedEntries}
          onClose={() => setListedEntries(null)}
        />
      ) : null}
    </View>
  );
};

export default PropertyMap;
