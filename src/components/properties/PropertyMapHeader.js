import { useMemo, useState } from "react";
import { View } from "react-native";

import { ZOOM_LEVELS } from "../../constants/map";
import { CARD_RADIUS } from "../../constants/theme";
import { useAdapters } from "../../hooks/useServices";
import { buildPinMarker } from "../../utils/map/mapMarkers";
import StatusBarScrim from "../map/StatusBarScrim";
import HeroPlaceholder from "../photos/HeroPlaceholder";

const ATTRIBUTION_INSET = CARD_RADIUS + 4;

const PropertyMapHeader = ({ entry }) => {
  const { MapView } = useAdapters();
  const [hasMapFailed, setHasMapFailed] = useState(false);
  const { lat, lng } = entry.property;
  const camera = useMemo(
    () => ({ lat, lng, zoom: ZOOM_LEVELS.block }),
    [lat, lng],
  );

  if (hasMapFailed) return <HeroPlaceholder />;
  return (
    <View className="h-56 bg-surface-muted">
      <MapView
        camera={camera}
        markers={[buildPinMarker(entry)]}
        isInteractive={false}
        bottomInset={ATTRIBUTION_INSET}
        onFailure={() => setHasMapFailed(true)}
      />
      <StatusBarScrim />
    </View>
  );
};

export default PropertyMapHeader;
