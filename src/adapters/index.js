import AsyncStorage from "@react-native-async-storage/async-storage";
import { randomUUID } from "expo-crypto";
import { SafeAreaProvider } from "react-native-safe-area-context";

import appState from "./appState";
import Camera from "./Camera";
import datePicker from "./datePicker";
import directions from "./directions";
import fileSharing from "./fileSharing";
import haptics from "./haptics";
import location from "./location";
import { createMapView } from "./map/createMapView";
import { createNetwork } from "./network";
import photoFiles from "./photoFiles";
import photoPicker from "./photoPicker";
import { createSplashScreen } from "./splashScreen";
import textSharing from "./textSharing";
import tokenStorage from "./tokenStorage";

/** The phone's implementation of everything that a browser or a test cannot run. */
export default {
  // Paths are appended to it, and the server has no route for "//events".
  apiUrl: process.env.EXPO_PUBLIC_API_URL?.replace(/\/$/, ""),
  // Only React Native's XMLHttpRequest can upload a file by its URI.
  httpAdapter: "xhr",
  supportsDeepLinks: true,
  keyValueStorage: AsyncStorage,
  createId: randomUUID,
  createWebSocket: (url) => new WebSocket(url),
  network: createNetwork(),
  appState,
  haptics,
  textSharing,
  location,
  splashScreen: createSplashScreen(),
  tokenStorage,
  photoFiles,
  photoPicker,
  datePicker,
  directions,
  fileSharing,
  Camera,
  MapView: createMapView(process.env.EXPO_PUBLIC_MAPBOX_TOKEN),
  SafeAreaProvider,
};
