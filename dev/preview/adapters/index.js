import AsyncStorage from "@react-native-async-storage/async-storage";

import appState from "../../../src/adapters/appState";

import Camera from "./Camera";
import datePicker from "./datePicker";
import directions from "./directions";
import fileSharing from "./fileSharing";
import location from "./location";
import MapView from "./map/MapView";
import network from "./network";
import photoFiles from "./photoFiles";
import photoPicker from "./photoPicker";
import SafeAreaProvider from "./SafeAreaProvider";
import textSharing from "./textSharing";
import tokenStorage from "./tokenStorage";

/** The browser's stand-ins for src/adapters. */
export default {
  // Browser tests store the address of their own server.
  apiUrl:
    localStorage.getItem("preview/apiUrl") ?? process.env.EXPO_PUBLIC_API_URL,
  httpAdapter: "xhr",
  // In a browser, React Navigation would write every route and its params to the address bar.
  supportsDeepLinks: false,
  keyValueStorage: AsyncStorage,
  createId: () => crypto.randomUUID(),
  createWebSocket: (url) => new WebSocket(url),
  network,
  appState,
  haptics: { playSelection: () => {}, playImpact: () => {} },
  textSharing,
  location,
  splashScreen: { hide: () => {} },
  tokenStorage,
  photoFiles,
  photoPicker,
  datePicker,
  directions,
  fileSharing,
  Camera,
  MapView,
  SafeAreaProvider,
};
