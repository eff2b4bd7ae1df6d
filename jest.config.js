const ESM_PACKAGES = [
  "react-native",
  "@react-native",
  "expo",
  "@expo",
  "@react-navigation",
  "standard-navigation",
  "@gorhom",
  "@rnmapbox",
  "nativewind",
  "immer",
  "react-redux",
  "@reduxjs",
];

// These directories hold plain JavaScript, so their tests run once, without a platform preset.
const PLAIN_DIRECTORIES = "api|redux|services|utils";

const createPlatformProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ["<rootDir>/src"],
  testPathIgnorePatterns: [`<rootDir>/src/(${PLAIN_DIRECTORIES})/`],
  resolver: "react-native-worklets/jest/resolver",
  // Metro builds this package from its source. Its prebuilt worklets predate Reanimated 4.
  moduleNameMapper: {
    "^react-native-draggable-flatlist$": "react-native-draggable-flatlist/src",
  },
  transform: { "\\.mjs$": "babel-jest" },
  transformIgnorePatterns: [
    `/node_modules/(?!${ESM_PACKAGES.join("|")})`,
    "/node_modules/(react-native-reanimated/plugin|@react-native/babel-preset)/",
  ],
  setupFilesAfterEnv: ["<rootDir>/dev/jest/setupNative.js"],
});

module.exports = {
  testTimeout: 60_000,
  // On two cores the default is one process, whose heap would grow with every test file.
  maxWorkers: "100%",
  workerIdleMemoryLimit: "1500MB",
  projects: [
    createPlatformProject("ios"),
    createPlatformProject("android"),
    {
      displayName: "node",
      roots: ["<rootDir>/src"],
      testMatch: [`<rootDir>/src/@(${PLAIN_DIRECTORIES})/**/*.test.js`],
    },
  ],
};
