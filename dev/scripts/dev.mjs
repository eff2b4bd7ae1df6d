// `npm run dev`: the API, the phone's bundler and the browser preview.
import { networkInterfaces } from "node:os";
import path from "node:path";
import { parseArgs } from "node:util";

import getPort from "get-port";

import {
  prepareDatabase,
  spawnApiServer,
  waitUntilReachable,
} from "./backend.mjs";
import { exitWithError } from "./exit.mjs";
import { runExpo } from "./expo.mjs";
import { LOOPBACK_HOST } from "./localServer.mjs";
import { startMailServer } from "./mailServer.mjs";
import { PREVIEW_DIRECTORY, SERVER_DIRECTORY } from "./paths.mjs";
import { writePreviewAssets } from "./previewAssets.mjs";

const parseOptions = () => {
  try {
    return parseArgs({
      options: {
        lan: { type: "boolean", default: false },
        addresses: { type: "string", multiple: true, default: [] },
      },
    }).values;
  } catch (error) {
    return exitWithError(
      `${error.message}\nUsage: npm run dev -- [--lan] [--addresses FILE]...`,
    );
  }
};

const findLanAddress = () =>
  Object.values(networkInterfaces())
    .flat()
    .find(({ family, internal }) => family === "IPv4" && !internal)?.address ??
  exitWithError("--lan needs a network interface with an IPv4 address.");

const printMail = ({ recipient, subject, text }) =>
  console.log(`\nMail to ${recipient}: ${subject}\n${text}`);

const options = parseOptions();
const publicHost = options.lan ? findLanAddress() : LOOPBACK_HOST;
const apiPort = await getPort({ port: 8000 });
const bundlerPort = await getPort({ port: 8081 });
const previewPort = await getPort({ port: 8082 });
const apiUrl = `http://${publicHost}:${apiPort}`;
const previewUrl = `http://localhost:${previewPort}`;

await writePreviewAssets();
await prepareDatabase({
  addressFiles: options.addresses.map((file) =>
    path.resolve(process.env.INIT_CWD ?? ".", file),
  ),
  hasDemoData: true,
  env: { EMAIL_URL: "dummymail://" },
  stdio: "inherit",
}).catch(() => process.exit(1)); // The failed step has printed its reason.

const mailServer = await startMailServer({ onMail: printMail });
const expoOptions = {
  env: {
    EXPO_PUBLIC_API_URL: apiUrl,
    EXPO_PUBLIC_INBOX_URL: mailServer.inboxUrl,
  },
  stdout: "inherit",
  stderr: "inherit",
  reject: false,
};
const apiProcess = spawnApiServer({
  host: options.lan ? "0.0.0.0" : LOOPBACK_HOST,
  port: apiPort,
  extraArgs: ["--reload", `--reload-dir=${SERVER_DIRECTORY}`],
  env: {
    EMAIL_URL: mailServer.smtpUrl,
    PUBLIC_URL: apiUrl,
    ALLOWED_HOSTS: ["localhost", LOOPBACK_HOST, publicHost].join(),
  },
});
const bundlerProcess = runExpo(
  [
    "start",
    "--dev-client",
    `--port=${bundlerPort}`,
    options.lan ? "--lan" : "--localhost",
  ],
  expoOptions,
);
const previewProcess = runExpo(
  ["start", PREVIEW_DIRECTORY, "--web", "--localhost", `--port=${previewPort}`],
  expoOptions,
);
// execa stops the remaining processes when this one exits. After a signal, `exitCode` is undefined.
Promise.race([apiProcess, bundlerProcess, previewProcess]).then(
  ({ exitCode }) => process.exit(exitCode ?? 1),
);

await waitUntilReachable(
  `http://${LOOPBACK_HOST}:${apiPort}/health`,
  apiProcess,
);
await waitUntilReachable(previewUrl, previewProcess);
console.log(`
Porchnote is running. Ctrl-C stops it.

  Preview   ${previewUrl}
  API       ${apiUrl}
  Admin     ${apiUrl}/admin/
  Bundler   http://${options.lan ? publicHost : "localhost"}:${bundlerPort}

Demo logins are in dev/seed/README.md.
`);
