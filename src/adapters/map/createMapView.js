import {
  MapView as MapboxView,
  setAccessToken,
  setTelemetryEnabled,
} from "@rnmapbox/maps";
import { useEffect, useEffectEvent, useState } from "react";
import { StyleSheet } from "react-native";

import { COLORS } from "../../constants/theme";
import { wrapLongitude } from "../../utils/map/geometry";

import MapCamera from "./MapCamera";
import MarkerLayer from "./MarkerLayer";
import { LAND_LAYER, STREET_LAYERS } from "./streetLayers";

const RECOVERY_TIMEOUT_MS = 4000;
const LOGO_LEFT = 16;
const ATTRIBUTION_LEFT = 104;

// A bundled style loads without a connection, so the user's own pins do too.
const STYLE_JSON = JSON.stringify({
  version: 8,
  glyphs: "mapbox://fonts/mapbox/{fontstack}/{range}.pbf",
  sources: {
    streets: { type: "vector", url: "mapbox://mapbox.mapbox-streets-v8" },
  },
  layers: [
    LAND_LAYER,
    ...STREET_LAYERS.map((layer) => ({ ...layer, source: "streets" })),
  ],
});

const toPoint = ([lng, lat]) => ({ lat, lng: wrapLongitude(lng) });

// On Android a native map crashes without a token, and setTelemetryEnabled creates one.
const configureMapbox = async (accessToken) => {
  if (!accessToken) throw new Error("EXPO_PUBLIC_MAPBOX_TOKEN is not set.");
  await setAccessToken(accessToken);
  setTelemetryEnabled(false);
};

/**
 * Returns a map that fills its parent. It moves whenever `camera` is a new object, and calls
 * `onIdle(camera)` when it comes to rest. `bottomInset` lifts the attribution over other content.
 */
export const createMapView = (accessToken) => {
  let configuring;
  const configureOnce = () => (configuring ??= configureMapbox(accessToken));

  const MapView = ({
    camera,
    markers,
    isInteractive = true,
    bottomInset,
    onIdle,
    onLongPress,
    onMarkerPress,
    onFailure,
  }) => {
    const [isConfigured, setIsConfigured] = useState(false);
    const [hasLoaded, setHasLoaded] = useState(false);
    const [hasLoadingError, setHasLoadingError] = useState(false);
    const reportFailure = useEffectEvent(onFailure);

    useEffect(() => {
      configureOnce().then(
        () => setIsConfigured(true),
        () => reportFailure(),
      );
    }, []);

    // One missing tile also raises a loading error, so it counts only if the map then never loads.
    useEffect(() => {
      if (hasLoaded || !hasLoadingError) return undefined;
      const timer = setTimeout(() => reportFailure(), RECOVERY_TIMEOUT_MS);
      return () => clearTimeout(timer);
    }, [hasLoaded, hasLoadingError]);

    if (!isConfigured) return null;
    return (
      <MapboxView
        style={StyleSheet.absoluteFill}
        styleJSON={STYLE_JSON}
        projection="mercator"
        scrollEnabled={isInteractive}
        zoomEnabled={isInteractive}
        rotateEnabled={false}
        pitchEnabled={false}
        scaleBarEnabled={false}
        // Android's SurfaceView is faster, but cannot be clipped by a list that scrolls.
        surfaceView={isInteractive}
        tintColor={COLORS.foreground.secondary}
        logoPosition={{ left: LOGO_LEFT, bottom: bottomInset }}
        attributionPosition={{ left: ATTRIBUTION_LEFT, bottom: bottomInset }}
        onMapIdle={({ properties }) =>
          onIdle?.({ ...toPoint(properties.center), zoom: properties.zoom })
        }
        onLongPress={({ geometry }) =>
          onLongPress?.(toPoint(geometry.coordinates))
        }
        onDidFinishLoadingMap={() => setHasLoaded(true)}
        onMapLoadingError={() => setHasLoadingError(true)}
      >
        <MapCamera camera={camera} />
        <MarkerLayer markers={markers} onMarkerPress={onMarkerPress} />
      </MapboxView>
    );
  };
  return MapView;
};
