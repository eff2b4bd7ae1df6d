import {
  Accuracy,
  getCurrentPositionAsync,
  getLastKnownPositionAsync,
  requestForegroundPermissionsAsync,
  watchPositionAsync,
} from "expo-location";
import { Linking } from "react-native";

const POSITION_TIMEOUT_MS = 10_000;
const RECENT_POSITION_LIMITS = { maxAge: 15_000, requiredAccuracy: 30 };
const WATCH_OPTIONS = {
  accuracy: Accuracy.High,
  distanceInterval: 10,
  // Otherwise Android asks to change a system setting each time the map opens.
  mayShowUserSettingsDialog: false,
};

const toPoint = ({ coords }) => ({
  lat: coords.latitude,
  lng: coords.longitude,
});

const readPosition = async () =>
  toPoint(
    (await getLastKnownPositionAsync(RECENT_POSITION_LIMITS)) ??
      (await getCurrentPositionAsync({ accuracy: Accuracy.High })),
  );

export default {
  requestPermission: async () =>
    (await requestForegroundPermissionsAsync()).granted,

  /** Resolves to null when location services are off, or give no position in time. */
  getPosition: () =>
    Promise.race([
      readPosition().catch(() => null),
      new Promise((resolve) => setTimeout(resolve, POSITION_TIMEOUT_MS, null)),
    ]),

  /** Calls `listener(point)` as the phone moves, and returns a function that stops it. */
  watchPosition: (listener) => {
    const subscribing = watchPositionAsync(WATCH_OPTIONS, (location) =>
      listener(toPoint(location)),
    ).catch(() => null);
    return () => {
      subscribing.then((subscription) => subscription?.remove());
    };
  },

  openSettings: () => Linking.openSettings(),
};
