const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");

const nativeWindConfig = require("./nativewind.config");

module.exports = withNativeWind(getDefaultConfig(__dirname), nativeWindConfig);
