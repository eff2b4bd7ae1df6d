// The base map's style layers, over the schema of the Mapbox Streets v8 tileset.
import { COLORS } from "../../constants/theme";

export const BASE_MAP_COLORS = {
  land: "#F4F3EF",
  building: "#E8E6E0",
  park: "#D9EBD3",
  water: "#CFE3EC",
  boundary: "#CFCCC3",
};

export const BOLD_FONTS = ["DIN Pro Bold", "Arial Unicode MS Bold"];

const MEDIUM_FONTS = ["DIN Pro Medium", "Arial Unicode MS Regular"];
const MAJOR_ROAD_CLASSES = ["motorway", "trunk", "primary", "secondary"];
const MINOR_ROAD_CLASSES = [
  "tertiary",
  "street",
  "street_limited",
  "motorway_link",
  "trunk_link",
  "primary_link",
];

const LABEL_PAINT = {
  "text-color": COLORS.foreground.secondary,
  "text-halo-color": COLORS.surface.DEFAULT,
  "text-halo-width": 1.25,
};

const matchClasses = (classes) => [
  "match",
  ["get", "class"],
  classes,
  true,
  false,
];

/** `stops` alternates zoom levels and their values. */
const scaleWithZoom = (...stops) => [
  "interpolate",
  ["exponential", 1.6],
  ["zoom"],
  ...stops,
];

const buildRoadLayer = (id, classes, lineWidth) => ({
  id,
  type: "line",
  "source-layer": "road",
  filter: matchClasses(classes),
  layout: { "line-cap": "round", "line-join": "round" },
  paint: { "line-color": COLORS.surface.DEFAULT, "line-width": lineWidth },
});

export const LAND_LAYER = {
  id: "land",
  type: "background",
  paint: { "background-color": BASE_MAP_COLORS.land },
};

/** Each layer still needs a `source`. */
export const STREET_LAYERS = [
  {
    id: "parks",
    type: "fill",
    "source-layer": "landuse",
    filter: matchClasses(["park", "grass", "wood", "pitch", "cemetery"]),
    paint: { "fill-color": BASE_MAP_COLORS.park },
  },
  {
    id: "water",
    type: "fill",
    "source-layer": "water",
    paint: { "fill-color": BASE_MAP_COLORS.water },
  },
  {
    id: "buildings",
    type: "fill",
    "source-layer": "building",
    minzoom: 15,
    paint: { "fill-color": BASE_MAP_COLORS.building },
  },
  buildRoadLayer(
    "lanes",
    ["service", "track", "pedestrian", "path"],
    scaleWithZoom(14, 0.5, 19, 9),
  ),
  buildRoadLayer(
    "minor-roads",
    MINOR_ROAD_CLASSES,
    scaleWithZoom(12, 0.75, 19, 44),
  ),
  buildRoadLayer(
    "major-roads",
    MAJOR_ROAD_CLASSES,
    scaleWithZoom(6, 0.75, 19, 56),
  ),
  {
    id: "boundaries",
    type: "line",
    "source-layer": "admin",
    maxzoom: 11,
    filter: [
      "all",
      ["<=", ["get", "admin_level"], 1],
      ["==", ["get", "maritime"], "false"],
    ],
    paint: { "line-color": BASE_MAP_COLORS.boundary, "line-width": 0.75 },
  },
  {
    id: "house-numbers",
    type: "symbol",
    "source-layer": "housenum_label",
    minzoom: 17,
    layout: {
      "text-field": ["get", "house_num"],
      "text-font": MEDIUM_FONTS,
      "text-size": 10,
    },
    paint: { "text-color": COLORS.foreground.secondary },
  },
  {
    id: "road-names",
    type: "symbol",
    "source-layer": "road",
    minzoom: 14,
    filter: matchClasses([...MAJOR_ROAD_CLASSES, ...MINOR_ROAD_CLASSES]),
    layout: {
      "symbol-placement": "line",
      "symbol-spacing": 400,
      "text-field": ["get", "name"],
      "text-font": MEDIUM_FONTS,
      "text-size": scaleWithZoom(14, 10.5, 18, 14),
    },
    paint: LABEL_PAINT,
  },
  {
    id: "place-names",
    type: "symbol",
    "source-layer": "place_label",
    minzoom: 3,
    maxzoom: 15,
    filter: ["<=", ["get", "filterrank"], 3],
    layout: {
      "text-field": ["get", "name"],
      "text-font": BOLD_FONTS,
      "text-size": 12,
      "text-max-width": 7,
    },
    paint: LABEL_PAINT,
  },
];
