const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const prettierConfig = require("eslint-config-prettier/flat");
const globals = require("globals");

// Each layer of src/ imports only from the layers after it.
const LAYERS = [
  "navigation",
  "screens",
  "modals",
  "components",
  "hooks",
  "contexts",
  "services",
  "redux",
  "api",
  "utils",
  "constants",
];

const layerZones = LAYERS.map((layer, index) => ({
  target: `./src/${layer}`,
  // Adapters reach the app only as the argument of createApp.
  from: ["adapters", ...LAYERS.slice(0, index)].map((name) => `./src/${name}`),
}));

const TEST_FILES = ["**/*.test.js", "**/*.perf-test.js"];

module.exports = defineConfig([
  globalIgnores([
    "server",
    "test-results",
    "**/dist",
    "**/.expo",
    "dev/preview/public/generated",
    "ios",
    "android",
  ]),
  expoConfig,
  prettierConfig,
  {
    rules: {
      "no-nested-ternary": "error",
      "no-unused-vars": [
        "error",
        { argsIgnorePattern: "^_", ignoreRestSiblings: true },
      ],
      "prefer-const": "error",
      "import/no-named-as-default-member": "off",
      "import/order": [
        "error",
        {
          groups: ["builtin", "external", "parent", ["sibling", "index"]],
          "newlines-between": "always",
          alphabetize: { order: "asc", caseInsensitive: true },
        },
      ],
      // On a phone, a leaked "" or 0 outside <Text> is a crash.
      "react/jsx-no-leaked-render": "error",
    },
  },
  {
    files: ["src/**", "App.js", "index.js"],
    ignores: TEST_FILES,
    rules: {
      "no-console": "error",
      "import/no-restricted-paths": [
        "error",
        {
          zones: [
            ...layerZones,
            { target: ["./src", "./App.js", "./index.js"], from: "./dev" },
          ],
        },
      ],
    },
  },
  {
    files: ["dev/**", "e2e/**", "*.config.js", ...TEST_FILES],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
]);
