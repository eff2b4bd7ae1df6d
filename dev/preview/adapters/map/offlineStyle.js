// The phone's style layers, over the files that dev/scripts/previewAssets.mjs writes.
import {
  BASE_MAP_COLORS,
  LAND_LAYER,
  STREET_LAYERS,
} from "../../../../src/adapters/map/streetLayers";

const DATA_URL = `${window.location.origin}/generated/map`;
const GEOJSON_SOURCE_NAMES = [
  "country",
  "admin",
  "landuse",
  "water",
  "road",
  "place_label",
];
// Beyond this zoom the coastlines are too coarse to draw.
const MAX_COASTLINE_ZOOM = 11;

const SOURCES = {
  ...Object.fromEntries(
    GEOJSON_SOURCE_NAMES.map((name) => [
      name,
      { type: "geojson", data: `${DATA_URL}/${name}.json` },
    ]),
  ),
  building: {
    type: "vector",
    tiles: [`${DATA_URL}/tiles/{z}-{x}-{y}.mvt`],
    bounds: [-122.4645, 37.7534, -122.4317, 37.7793],
    minzoom: 15,
    maxzoom: 15,
  },
};

const COASTLINE_LAYERS = [
  {
    id: "ocean",
    type: "background",
    maxzoom: MAX_COASTLINE_ZOOM,
    paint: { "background-color": BASE_MAP_COLORS.water },
  },
  {
    id: "countries",
    type: "fill",
    source: "country",
    maxzoom: MAX_COASTLINE_ZOOM,
    paint: { "fill-color": BASE_MAP_COLORS.land },
  },
];

const adaptLayer = ({ "source-layer": source, ...layer }) => ({
  ...layer,
  source,
  ...(SOURCES[source]?.type === "vector" && { "source-layer": source }),
  // Without a glyph server, MapLibre draws labels in a font of the page.
  ...(layer.type === "symbol" && {
    layout: { ...layer.layout, "text-font": ["Segoe UI"] },
  }),
});

export default {
  version: 8,
  transition: { duration: 0 },
  sources: SOURCES,
  layers: [
    LAND_LAYER,
    ...COASTLINE_LAYERS,
    ...STREET_LAYERS.map(adaptLayer).filter(({ source }) => source in SOURCES),
  ],
};
