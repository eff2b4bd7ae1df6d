// Runs the library's own JavaScript, over its packaged mock of the native modules.
import "@rnmapbox/maps/setup-jest";

import { MapView as MapboxView, ShapeSource } from "@rnmapbox/maps";
import {
  act,
  fireEvent,
  renderAsync,
  screen,
} from "@testing-library/react-native";
import { NativeModules } from "react-native";

import { createMapView } from "./createMapView";

const { RNMBXModule, RNMBXCameraModule } = NativeModules;
// The packaged mock lacks this constant, which both native modules export.
RNMBXModule.EventTypes.MapLoadingError = "MapLoadingError";

const CAMERA = { lat: 37.77, lng: -122.44, zoom: 15 };
const MARKER = {
  id: "near",
  lat: 37.77,
  lng: -122.44,
  appearance: "reviewed",
  text: "4.2",
  label: "731 Ashbury St",
};

const queryMapboxView = () => screen.UNSAFE_queryByType(MapboxView);

const emitMapEvent = (name, payload) =>
  act(async () => queryMapboxView().props[name](payload));

const renderMap = async ({
  accessToken = "pk.test",
  markers = [MARKER],
} = {}) => {
  const MapView = createMapView(accessToken);
  const handlers = {
    onIdle: jest.fn(),
    onLongPress: jest.fn(),
    onMarkerPress: jest.fn(),
    onFailure: jest.fn(),
  };
  const buildElement = (camera) => (
    <MapView camera={camera} markers={markers} bottomInset={8} {...handlers} />
  );
  await renderAsync(buildElement(CAMERA));
  // The library mounts the native view only after its container has been laid out.
  if (accessToken)
    fireEvent(screen.root, "layout", {
      nativeEvent: { layout: { width: 390, height: 844 } },
    });
  return {
    ...handlers,
    setCamera: (camera) => screen.rerenderAsync(buildElement(camera)),
  };
};

beforeEach(() => jest.clearAllMocks());

it("fails without mounting a native map when there is no token", async () => {
  const { onFailure } = await renderMap({ accessToken: "" });

  expect(onFailure).toHaveBeenCalledTimes(1);
  expect(queryMapboxView()).toBeNull();
  expect(RNMBXModule.setTelemetryEnabled).not.toHaveBeenCalled();
});

it("sets the token and disables telemetry", async () => {
  await renderMap();

  expect(RNMBXModule.setAccessToken).toHaveBeenCalledWith("pk.test");
  expect(RNMBXModule.setTelemetryEnabled).toHaveBeenCalledWith(false);
});

it("draws markers as features with the longitude first", async () => {
  await renderMap();

  expect(
    screen.UNSAFE_getByType(ShapeSource).props.shape.features,
  ).toMatchObject([
    {
      geometry: { coordinates: [-122.44, 37.77] },
      properties: { appearance: "reviewed", text: "4.2" },
    },
  ]);
});

it("presses the nearest of the markers under a touch", async () => {
  const { onMarkerPress } = await renderMap({
    markers: [{ ...MARKER, id: "far", lat: 37.771 }, MARKER],
  });

  screen.UNSAFE_getByType(ShapeSource).props.onPress({
    features: [{ properties: { id: "far" } }, { properties: { id: "near" } }],
    coordinates: { latitude: 37.7701, longitude: -122.44 },
  });

  expect(onMarkerPress).toHaveBeenCalledWith(MARKER);
});

it("reports a long press as a point", async () => {
  const { onLongPress } = await renderMap();

  await emitMapEvent("onLongPress", {
    geometry: { coordinates: [-122.44, 37.77] },
  });

  expect(onLongPress).toHaveBeenCalledWith({ lat: 37.77, lng: -122.44 });
});

it("wraps the longitude of a camera that crossed the antimeridian", async () => {
  const { onIdle } = await renderMap();

  await emitMapEvent("onMapIdle", {
    properties: { center: [-190, 52], zoom: 6 },
  });

  expect(onIdle).toHaveBeenCalledWith({ lat: 52, lng: 170, zoom: 6 });
});

it("moves again when given an equal camera", async () => {
  const { setCamera } = await renderMap();

  await setCamera({ ...CAMERA });

  expect(RNMBXCameraModule.updateCameraStop).toHaveBeenCalledWith(
    expect.anything(),
    expect.objectContaining({ zoom: 15 }),
  );
});

it("fails when the map does not load after an error", async () => {
  const { onFailure } = await renderMap();

  await emitMapEvent("onMapLoadingError");
  jest.advanceTimersByTime(4000);

  expect(onFailure).toHaveBeenCalledTimes(1);
});

it("ignores an error on a map that then loads", async () => {
  const { onFailure } = await renderMap();

  await emitMapEvent("onMapLoadingError");
  await emitMapEvent("onDidFinishLoadingMap");
  jest.advanceTimersByTime(4000);

  expect(onFailure).not.toHaveBeenCalled();
});
