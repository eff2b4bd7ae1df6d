const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");

const nativeWindConfig = require("./nativewind.config");

// A release must not send tokens and notes in plain text.
const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? "";
if (process.env.NODE_ENV === "production" && !/^https:\/\/./.test(apiUrl)) {
  throw new Error(
    `A release build requires an https:// EXPO_PUBLIC_API_URL, but it is "${apiUrl}".`,
  );
}

module.exports = withNativeWind(getDefaultConfig(__dirname), nativeWindConfig);
