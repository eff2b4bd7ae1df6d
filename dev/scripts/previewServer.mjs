import path from "node:path";

import sirv from "sirv";

import { runExpo } from "./expo.mjs";
import { startHttpServer } from "./localServer.mjs";
import { PREVIEW_DIRECTORY } from "./paths.mjs";
import { writePreviewAssets } from "./previewAssets.mjs";

/** Builds and serves the preview, or reuses the one running at PREVIEW_URL. */
export const startPreviewServer = async () => {
  if (process.env.PREVIEW_URL)
    return { url: process.env.PREVIEW_URL, stop: () => {} };
  await writePreviewAssets();
  await runExpo(["export", PREVIEW_DIRECTORY, "--platform=web"]);
  return startHttpServer(
    sirv(path.join(PREVIEW_DIRECTORY, "dist"), { single: true }),
  );
};
