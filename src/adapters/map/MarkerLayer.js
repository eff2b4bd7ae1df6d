import { Images, ShapeSource, SymbolLayer } from "@rnmapbox/maps";
import { useMemo } from "react";

import { computeDistanceMeters } from "../../utils/map/geometry";

import { MARKER_STYLES, MARKER_TEXT_SIZE } from "./markerStyles";
import { BOLD_FONTS } from "./streetLayers";

const STYLE_ENTRIES = Object.entries(MARKER_STYLES);

const IMAGES = Object.fromEntries(
  STYLE_ENTRIES.map(([appearance, { image }]) => [appearance, image]),
);

/** Returns a style expression that gives each feature `getValue` of its marker style. */
const matchAppearance = (getValue) => [
  "match",
  ["get", "appearance"],
  ...STYLE_ENTRIES.flatMap(([appearance, style]) => [
    appearance,
    getValue(style),
  ]),
  getValue(MARKER_STYLES.group),
];

const LAYER_STYLE = {
  symbolZOrder: "source",
  iconImage: ["get", "appearance"],
  iconAllowOverlap: true,
  textField: ["get", "text"],
  textFont: BOLD_FONTS,
  textSize: MARKER_TEXT_SIZE,
  textColor: matchAppearance(({ textColor }) => textColor),
  textOffset: matchAppearance(({ textOffsetX }) => [
    "literal",
    [textOffsetX / MARKER_TEXT_SIZE, 0],
  ]),
  textAllowOverlap: true,
};

const buildFeature = ({ id, lat, lng, appearance, text }) => ({
  type: "Feature",
  geometry: { type: "Point", coordinates: [lng, lat] },
  properties: { id, appearance, text },
});

const MarkerLayer = ({ markers, onMarkerPress }) => {
  const shape = useMemo(
    () => ({ type: "FeatureCollection", features: markers.map(buildFeature) }),
    [markers],
  );

  // `features` holds every marker that reaches into a 44-point square around the touch.
  const handlePress = ({ features, coordinates }) => {
    const touchPoint = {
      lat: coordinates.latitude,
      lng: coordinates.longitude,
    };
    const touchedIds = features.map(({ properties }) => properties.id);
    const [nearestMarker] = markers
      .filter(({ id, label }) => label && touchedIds.includes(id))
      .sort(
        (first, second) =>
          computeDistanceMeters(touchPoint, first) -
          computeDistanceMeters(touchPoint, second),
      );
    if (nearestMarker) onMarkerPress(nearestMarker);
  };

  return (
    <>
      <Images images={IMAGES} />
      <ShapeSource id="markers" shape={shape} onPress={handlePress}>
        <SymbolLayer id="marker-symbols" style={LAYER_STYLE} />
      </ShapeSource>
    </>
  );
};

export default MarkerLayer;
