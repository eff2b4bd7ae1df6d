const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");

const nativeWindConfig = require("./nativewind.config");

const config = getDefaultConfig(__dirname);

// Expo's import transform adds getters and helper functions to every module. Babel's, which is
// React Native's default, gives smaller bytecode.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: false },
});

if (process.env.NODE_ENV === "production") {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? "";
  // A release must not send tokens and notes in plain text.
  if (!/^https:\/\/./.test(apiUrl)) {
    throw new Error(
      `A release build requires an https:// EXPO_PUBLIC_API_URL, but it is "${apiUrl}".`,
    );
  }
  // Metro caches modules with these values inlined, and would reuse those of an earlier build.
  config.cacheVersion = [apiUrl, process.env.EXPO_PUBLIC_MAPBOX_TOKEN].join();
}

module.exports = withNativeWind(config, nativeWindConfig);
