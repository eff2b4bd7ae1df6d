import pWaitFor from "p-wait-for";

import { LOOPBACK_HOST } from "./localServer.mjs";
import { runManagementCommand, runPython } from "./python.mjs";

const STARTUP_TIMEOUT_MS = 120_000;

/** Creates, migrates and fills the database. Every step is safe to repeat. */
export const prepareDatabase = async ({
  addressFiles = [],
  hasDemoData,
  ...processOptions
}) => {
  await runPython(["-m", "dev.scripts.database", "create"], processOptions);
  await runManagementCommand(["migrate", "--verbosity=0"], processOptions);
  await runManagementCommand(["load_address_index"], processOptions);
  if (addressFiles.length > 0) {
    await runManagementCommand(
      ["import_addresses", ...addressFiles],
      processOptions,
    );
  }
  await runPython(
    ["-m", "dev.seed", hasDemoData ? "demo" : "base"],
    processOptions,
  );
};

const isReachable = (url) =>
  fetch(url).then(
    (response) => response.ok,
    () => false,
  );

/** Waits for a 2xx response from `url`. Rejects as soon as `serverProcess` exits. */
export const waitUntilReachable = (url, serverProcess) =>
  pWaitFor(
    () => {
      const exitStatus = serverProcess.exitCode ?? serverProcess.signalCode;
      if (exitStatus !== null) {
        throw new Error(`The server for ${url} exited with ${exitStatus}.`);
      }
      return isReachable(url);
    },
    {
      interval: 200,
      timeout: {
        milliseconds: STARTUP_TIMEOUT_MS,
        message: `${url} gave no 2xx response within ${STARTUP_TIMEOUT_MS} ms.`,
      },
    },
  );

/** Starts one process that serves HTTP and WebSockets, and returns it without waiting. */
export const spawnApiServer = ({
  host = LOOPBACK_HOST,
  port,
  extraArgs = [],
  env,
}) =>
  runPython(
    [
      "-m",
      "uvicorn",
      "config.asgi:application",
      `--host=${host}`,
      `--port=${port}`,
      "--log-level=warning",
      ...extraArgs,
    ],
    { env, stdout: "inherit", stderr: "inherit", reject: false },
  );
