// Builds the preview's offline map: nine tiles of San Francisco, and the country's outline.
import { readdir, readFile } from "node:fs/promises";
import path from "node:path";

import { VectorTile } from "@mapbox/vector-tile";
import Pbf from "pbf";
import { feature, mesh } from "topojson-client";

import { ROOT_DIRECTORY } from "./paths.mjs";

const PACKAGE_DIRECTORY = path.join(ROOT_DIRECTORY, "node_modules");

export const TILE_PACKAGE_PATH = "@mapbox/mvt-fixtures/real-world/sanfrancisco";

// The outlines of these countries cross the antimeridian, which draws bands across the map.
const OMITTED_COUNTRIES = ["Antarctica", "Fiji", "Russia"];

const readTopology = async (packagePath) =>
  JSON.parse(await readFile(path.join(PACKAGE_DIRECTORY, packagePath), "utf8"));

const readTiles = async () => {
  const directory = path.join(PACKAGE_DIRECTORY, TILE_PACKAGE_PATH);
  const readTile = async (fileName) => {
    const [zoom, x, y] = path.parse(fileName).name.split("-").map(Number);
    const { layers } = new VectorTile(
      new Pbf(await readFile(path.join(directory, fileName))),
    );
    return { zoom, x, y, layers };
  };
  return Promise.all((await readdir(directory)).map(readTile));
};

const extractFeatures = (tiles, layerName) =>
  tiles.flatMap(({ zoom, x, y, layers: { [layerName]: layer } }) =>
    Array.from({ length: layer?.length ?? 0 }, (_, index) => {
      const { geometry, properties } = layer
        .feature(index)
        .toGeoJSON(x, y, zoom);
      return {
        type: "Feature",
        geometry,
        properties: {
          class: properties.class,
          name: properties.name,
          filterrank: 1,
        },
      };
    }),
  );

/** Returns GeoJSON features by layer name. The tiles follow Streets v7, and the result v8. */
export const buildMapFeatures = async () => {
  const tiles = await readTiles();
  const states = await readTopology("us-atlas/states-10m.json");
  const world = await readTopology("world-atlas/countries-110m.json");
  const countries = feature(world, world.objects.countries).features;

  return {
    country: [
      ...countries.filter(
        ({ properties }) => !OMITTED_COUNTRIES.includes(properties.name),
      ),
      ...feature(states, states.objects.nation).features,
    ],
    admin: [
      {
        type: "Feature",
        geometry: mesh(states, states.objects.states),
        properties: { admin_level: 1, maritime: "false" },
      },
    ],
    landuse: extractFeatures(tiles, "landuse"),
    water: extractFeatures(tiles, "water"),
    road: [
      ...extractFeatures(tiles, "road"),
      ...extractFeatures(tiles, "road_label"),
    ],
    place_label: extractFeatures(tiles, "place_label"),
  };
};
