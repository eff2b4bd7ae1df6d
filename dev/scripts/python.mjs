import { existsSync } from "node:fs";

import { execa } from "execa";

import { exitWithError } from "./exit.mjs";
import { PYTHON_PATH, ROOT_DIRECTORY, SERVER_DIRECTORY } from "./paths.mjs";

// Checked on import, so that a script stops before it starts any other work.
if (!existsSync(PYTHON_PATH)) {
  exitWithError(
    "The server's packages are missing. Run: poetry -C server install",
  );
}

export const DATABASE_URL = process.env.DATABASE_URL ?? "postgres:///porchnote";

/** Runs the server's Python with `args`, able to import both the server and dev/. */
export const runPython = (args, { env, ...options } = {}) =>
  execa(PYTHON_PATH, args, {
    cwd: ROOT_DIRECTORY,
    env: {
      PYTHONPATH: SERVER_DIRECTORY,
      DJANGO_SETTINGS_MODULE: "config.settings.development",
      DATABASE_URL,
      // With an inherited REDIS_URL, mail would wait for a Celery worker that no script starts.
      REDIS_URL: undefined,
      ...env,
    },
    ...options,
  });

export const runManagementCommand = (args, options) =>
  runPython(["-m", "django", ...args], options);
