import { Camera } from "@rnmapbox/maps";
import { useEffect, useRef, useState } from "react";
import { useReducedMotion } from "react-native-reanimated";

import { ZOOM_LEVELS } from "../../constants/map";

const ANIMATION_DURATION_MS = 700;

const buildCameraStop = ({ lat, lng, zoom }) => ({
  centerCoordinate: [lng, lat],
  zoomLevel: zoom,
});

const MapCamera = ({ camera }) => {
  const cameraRef = useRef(null);
  const [initialCamera] = useState(camera);
  const isMotionReduced = useReducedMotion();

  // Camera's own props would ignore a second move to the same point, as after a pan.
  useEffect(() => {
    if (camera === initialCamera) return;
    cameraRef.current.setCamera({
      ...buildCameraStop(camera),
      animationMode: isMotionReduced ? "none" : "flyTo",
      animationDuration: isMotionReduced ? 0 : ANIMATION_DURATION_MS,
    });
  }, [camera, initialCamera, isMotionReduced]);

  return (
    <Camera
      ref={cameraRef}
      defaultSettings={buildCameraStop(initialCamera)}
      minZoomLevel={ZOOM_LEVELS.min}
      maxZoomLevel={ZOOM_LEVELS.max}
    />
  );
};

export default MapCamera;
