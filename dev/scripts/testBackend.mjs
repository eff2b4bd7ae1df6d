import { randomBytes } from "node:crypto";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

import getPort from "get-port";

import {
  prepareDatabase,
  spawnApiServer,
  waitUntilReachable,
} from "./backend.mjs";
import { LOOPBACK_HOST } from "./localServer.mjs";
import { startMailServer } from "./mailServer.mjs";
import { DATABASE_URL, runPython } from "./python.mjs";

const createTemporaryDatabaseUrl = () => {
  const url = new URL(DATABASE_URL);
  url.pathname += `_test_${randomBytes(4).toString("hex")}`;
  return url.href;
};

/** Starts the real server on a free port, with its own database, photo directory and inbox. */
export const startTestBackend = async ({ hasDemoData = false } = {}) => {
  const port = await getPort({ host: LOOPBACK_HOST });
  const apiUrl = `http://${LOOPBACK_HOST}:${port}`;
  const mailServer = await startMailServer();
  const env = {
    DATABASE_URL: createTemporaryDatabaseUrl(),
    MEDIA_ROOT: await mkdtemp(path.join(tmpdir(), "porchnote-media-")),
    EMAIL_URL: mailServer.smtpUrl,
    PUBLIC_URL: apiUrl,
    // Every test calls from the same IP address.
    THROTTLE_RATE_OVERRIDE: "10000/s",
    GUEST_REVIEWS_PER_IP_PER_DAY: "10000",
    GUEST_SESSIONS_PER_IP_PER_DAY: "100000",
  };

  let apiProcess;
  const stop = async () => {
    apiProcess?.kill();
    await apiProcess;
    mailServer.stop();
    await runPython(["-m", "dev.scripts.database", "drop"], { env });
    await rm(env.MEDIA_ROOT, { recursive: true });
  };

  try {
    await prepareDatabase({ hasDemoData, env });
    apiProcess = spawnApiServer({ port, env });
    await waitUntilReachable(`${apiUrl}/health`, apiProcess);
  } catch (error) {
    await stop();
    throw error;
  }
  return { apiUrl, inboxUrl: mailServer.inboxUrl, env, stop };
};
