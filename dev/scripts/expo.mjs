import { execa } from "execa";

import { ROOT_DIRECTORY } from "./paths.mjs";

/** Runs the Expo CLI without prompts, telemetry or calls to Expo's servers. */
export const runExpo = (args, { env, ...options } = {}) =>
  execa("expo", args, {
    cwd: ROOT_DIRECTORY,
    preferLocal: true,
    env: {
      EXPO_OFFLINE: "1",
      EXPO_NO_TELEMETRY: "1",
      EXPO_UNSTABLE_HEADLESS: "1",
      BROWSER: "none",
      ...env,
    },
    ...options,
  });
