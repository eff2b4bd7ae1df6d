import { useEffect, useEffectEvent, useRef, useState } from "react";

import {
  getDeviceSettings,
  subscribeToDeviceSettings,
} from "../../deviceSettings";

import { createMap, loadMapLibre } from "./createMap";
import "./map.css";
import Markers from "./Markers";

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
  const containerRef = useRef(null);
  const [map, setMap] = useState(null);

  const reportFailure = useEffectEvent(onFailure);
  const reportIdle = useEffectEvent((idleCamera) => onIdle?.(idleCamera));
  const reportLongPress = useEffectEvent((point) => onLongPress?.(point));
  const showMap = useEffectEvent((mapLibre) => {
    if (!containerRef.current) return;
    setMap(
      createMap(mapLibre, {
        container: containerRef.current,
        camera,
        isInteractive,
        onIdle: reportIdle,
        onLongPress: reportLongPress,
      }),
    );
  });

  useEffect(() => {
    loadMapLibre().then(showMap).catch(reportFailure);
  }, []);

  useEffect(() => () => map?.remove(), [map]);

  useEffect(() => {
    map?.jumpTo({ center: camera, zoom: camera.zoom });
  }, [map, camera]);

  useEffect(() => {
    const checkTiles = () =>
      getDeviceSettings().areMapTilesFailing && reportFailure();
    checkTiles();
    return subscribeToDeviceSettings(checkTiles);
  }, []);

  return (
    <section className="map" aria-label="Map" aria-busy={!map}>
      <div className="map" ref={containerRef} />
      {map ? (
        <Markers map={map} markers={markers} onMarkerPress={onMarkerPress} />
      ) : null}
      <small style={{ bottom: bottomInset }}>
        © OpenStreetMap contributors
      </small>
    </section>
  );
};

export default MapView;
