import { execa } from "execa";

import { PYTHON_PATH, ROOT_DIRECTORY, SERVER_DIRECTORY } from "./paths.mjs";

export const DATABASE_URL = process.env.DATABASE_URL ?? "postgres:///porchnote";

/** Runs the server's Python with `args`, able to import both the server and dev/. */
export const runPython = (args, { env, ...options } = {}) =>
  execa(PYTHON_PATH, args, {
    cwd: ROOT_DIRECTORY,
    env: {
      PYTHONPATH: SERVER_DIRECTORY,
      DJANGO_SETTINGS_MODULE: "config.settings.development",
      DATABASE_URL,
      ...env,
    },
    ...options,
  });

export const runManagementCommand = (args, options) =>
  runPython(["-m", "django", ...args], options);
