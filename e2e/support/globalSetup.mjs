import { startPreviewServer } from "../../dev/scripts/previewServer.mjs";
import { startTestBackend } from "../../dev/scripts/testBackend.mjs";

/** Starts the preview and the real server, and passes their addresses to the test workers. */
export default async function startServers({ metadata: { hasDemoData } }) {
  // With PREVIEW_URL, API_URL and INBOX_URL set, the tests use servers that are already running.
  if (process.env.API_URL && process.env.INBOX_URL) return undefined;

  const preview = await startPreviewServer();
  const backend = await startTestBackend({ hasDemoData });
  process.env.PREVIEW_URL = preview.url;
  process.env.API_URL = backend.apiUrl;
  process.env.INBOX_URL = backend.inboxUrl;

  return async () => {
    preview.stop();
    await backend.stop();
  };
}
