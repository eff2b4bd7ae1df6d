import AsyncStorage from "@react-native-async-storage/async-storage";

import appState from "../../../src/adapters/appState";

import network from "./network";
import SafeAreaProvider from "./SafeAreaProvider";
import tokenStorage from "./tokenStorage";

/** The browser's stand-ins for src/adapters. */
export default {
  // Browser tests store the address of their own server.
  apiUrl:
    localStorage.getItem("preview/apiUrl") ?? process.env.EXPO_PUBLIC_API_URL,
  httpAdapter: "xhr",
  keyValueStorage: AsyncStorage,
  createId: () => crypto.randomUUID(),
  network,
  appState,
  haptics: { playSelection: () => {}, playImpact: () => {} },
  tokenStorage,
  SafeAreaProvider,
};
