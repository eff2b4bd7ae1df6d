import AsyncStorage from "@react-native-async-storage/async-storage";
import { randomUUID } from "expo-crypto";
import { SafeAreaProvider } from "react-native-safe-area-context";

import appState from "./appState";
import haptics from "./haptics";
import { createNetwork } from "./network";
import tokenStorage from "./tokenStorage";

/** The phone's implementation of everything that a browser or a test cannot run. */
export default {
  apiUrl: process.env.EXPO_PUBLIC_API_URL,
  // Only React Native's XMLHttpRequest can upload a file by its URI.
  httpAdapter: "xhr",
  keyValueStorage: AsyncStorage,
  createId: randomUUID,
  network: createNetwork(),
  appState,
  haptics,
  tokenStorage,
  SafeAreaProvider,
};
