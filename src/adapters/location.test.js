import {
  getCurrentPositionAsync,
  getLastKnownPositionAsync,
  requestForegroundPermissionsAsync,
  watchPositionAsync,
} from "expo-location";

import location from "./location";

jest.mock("expo-location", () => ({
  Accuracy: jest.requireActual("expo-location").Accuracy,
  getCurrentPositionAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
}));

const NATIVE_LOCATION = { coords: { latitude: 37.77, longitude: -122.44 } };
const POINT = { lat: 37.77, lng: -122.44 };

beforeEach(() => getLastKnownPositionAsync.mockResolvedValue(null));

it("reports a denied permission", async () => {
  requestForegroundPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await location.requestPermission()).toBe(false);
});

it("uses a recent position without waiting for a new one", async () => {
  getLastKnownPositionAsync.mockResolvedValue(NATIVE_LOCATION);
  getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));

  expect(await location.getPosition()).toEqual(POINT);
});

it("reads a new position when none is recent", async () => {
  getCurrentPositionAsync.mockResolvedValue(NATIVE_LOCATION);

  expect(await location.getPosition()).toEqual(POINT);
});

it("has no position when location services are off", async () => {
  getCurrentPositionAsync.mockRejectedValue(
    new Error("Location services are disabled"),
  );

  expect(await location.getPosition()).toBeNull();
});

it("has no position after 10 seconds without one", async () => {
  getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));

  const reading = location.getPosition();
  await jest.advanceTimersByTimeAsync(10_000);

  expect(await reading).toBeNull();
});

it("stops a watch that was still starting", async () => {
  const remove = jest.fn();
  watchPositionAsync.mockResolvedValue({ remove });

  const stopWatching = location.watchPosition(jest.fn());
  stopWatching();
  await jest.advanceTimersByTimeAsync(0);

  expect(remove).toHaveBeenCalledTimes(1);
});
