import { randomUUID } from "node:crypto";

import { createFakeAppState } from "./appState";
import { createFakeKeyValueStorage } from "./keyValueStorage";
import { createFakeLocation } from "./location";
import { createFakeNetwork } from "./network";
import { createFakePhotoFiles } from "./photoFiles";
import { createFakePhotoPicker } from "./photoPicker";
import { createFakeTokenStorage } from "./tokenStorage";
import { createFakeWebSocket } from "./webSocket";

/** In-memory versions of the adapters that need no React, so they also run in plain Node. */
export const createFakeAdapters = (overrides) => ({
  apiUrl: "https://api.porchnote.test",
  supportsDeepLinks: true,
  keyValueStorage: createFakeKeyValueStorage(),
  createId: randomUUID,
  createWebSocket: jest.fn(createFakeWebSocket),
  network: createFakeNetwork(),
  appState: createFakeAppState(),
  haptics: { playSelection: jest.fn(), playImpact: jest.fn() },
  textSharing: { copyText: jest.fn(), shareText: jest.fn() },
  location: createFakeLocation(),
  splashScreen: { hide: jest.fn() },
  tokenStorage: createFakeTokenStorage(),
  photoFiles: createFakePhotoFiles(),
  photoPicker: createFakePhotoPicker(),
  directions: { openDirections: jest.fn() },
  fileSharing: { shareCsvFile: jest.fn() },
  ...overrides,
});
