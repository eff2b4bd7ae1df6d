const path = require("node:path");

const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");

const nativeWindConfig = require("../../nativewind.config");

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.resolve(__dirname, "../..")];

module.exports = withNativeWind(config, nativeWindConfig);
