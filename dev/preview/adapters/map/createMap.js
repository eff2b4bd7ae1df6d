import { ZOOM_LEVELS } from "../../../../src/constants/map";
import { getDeviceSettings } from "../../deviceSettings";

import offlineStyle from "./offlineStyle";

// Loaded by URL, so that the preview's bundle stays small and MapLibre finds its worker beside it.
const MAPLIBRE_URL = "/generated/maplibre-gl.mjs";
const LONG_PRESS_DELAY_MS = 500;
const PRESS_START_EVENTS = ["mousedown", "touchstart"];
const PRESS_END_EVENTS = [
  "mouseup",
  "touchend",
  "dragstart",
  "zoomstart",
  "remove",
];

const toPoint = (lngLat) => {
  const { lat, lng } = lngLat.wrap();
  return { lat, lng };
};

const addLongPressListener = (map, listener) => {
  let timer;
  const cancelPress = () => clearTimeout(timer);
  const startPress = ({ lngLat }) => {
    cancelPress();
    timer = setTimeout(() => listener(toPoint(lngLat)), LONG_PRESS_DELAY_MS);
  };
  PRESS_START_EVENTS.forEach((name) => map.on(name, startPress));
  PRESS_END_EVENTS.forEach((name) => map.on(name, cancelPress));
};

export const loadMapLibre = () => import(/* @metro-ignore */ MAPLIBRE_URL);

export const createMap = (
  mapLibre,
  { container, camera, isInteractive, onIdle, onLongPress },
) => {
  const map = new mapLibre.Map({
    container,
    style: getDeviceSettings().hasBaseMap ? offlineStyle : undefined,
    center: camera,
    zoom: camera.zoom,
    minZoom: ZOOM_LEVELS.min,
    maxZoom: ZOOM_LEVELS.max,
    interactive: isInteractive,
    dragRotate: false,
    maxPitch: 0,
    attributionControl: false,
    // Each frame of a fade is slow in software WebGL.
    fadeDuration: 0,
    validateStyle: false,
  });
  map.touchZoomRotate.disableRotation();
  ["role", "aria-label", "tabindex"].forEach((name) =>
    map.getCanvas().removeAttribute(name),
  );
  map.on("moveend", () =>
    onIdle({ ...toPoint(map.getCenter()), zoom: map.getZoom() }),
  );
  // Screenshots wait for this attribute.
  map.on("render", () =>
    container.toggleAttribute("data-rendered", map.loaded()),
  );
  addLongPressListener(map, onLongPress);
  return map;
};
