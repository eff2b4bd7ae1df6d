import { startTestBackend } from "../../scripts/testBackend.mjs";

export default async function startServer() {
  // With API_URL, INBOX_URL and TEST_DATABASE_URL set, the tests use a server that is running.
  if (process.env.API_URL && process.env.INBOX_URL) return;

  globalThis.backend = await startTestBackend();
  process.env.API_URL = globalThis.backend.apiUrl;
  process.env.INBOX_URL = globalThis.backend.inboxUrl;
  process.env.TEST_DATABASE_URL = globalThis.backend.env.DATABASE_URL;
}
