import { useEffect, useReducer } from "react";

import {
  MARKER_STYLES,
  MARKER_TEXT_SIZE,
} from "../../../../src/adapters/map/markerStyles";

const Marker = ({ marker, screenPoint, onPress }) => {
  const { textColor, textOffsetX } = MARKER_STYLES[marker.appearance];
  const Element = marker.label ? "button" : "div";
  return (
    <Element
      className="map-marker"
      aria-label={marker.label}
      tabIndex={-1}
      style={{ left: screenPoint.x, top: screenPoint.y }}
      onClick={() => onPress(marker)}
    >
      <img
        alt=""
        draggable={false}
        srcSet={`/generated/markers/${marker.appearance}@3x.png 3x`}
      />
      <span
        style={{
          color: textColor,
          fontSize: MARKER_TEXT_SIZE,
          translate: textOffsetX,
        }}
      >
        {marker.text}
      </span>
    </Element>
  );
};

/** The phone's marker images as DOM buttons, which browser tests can find by their labels. */
const Markers = ({ map, markers, onMarkerPress }) => {
  const [, rerender] = useReducer((renderCount) => renderCount + 1, 0);
  useEffect(() => map.on("move", rerender).unsubscribe, [map]);

  return markers.map((marker) => (
    <Marker
      key={marker.id}
      marker={marker}
      screenPoint={map.project(marker)}
      onPress={onMarkerPress}
    />
  ));
};

export default Markers;
