import { randomUUID } from "node:crypto";

import { createFakeAppState } from "./appState";
import { createFakeKeyValueStorage } from "./keyValueStorage";
import { createFakeNetwork } from "./network";
import { createFakeTokenStorage } from "./tokenStorage";

/** In-memory versions of the adapters that need no React, so they also run in plain Node. */
export const createFakeAdapters = (overrides) => ({
  apiUrl: "https://api.porchnote.test",
  keyValueStorage: createFakeKeyValueStorage(),
  createId: randomUUID,
  network: createFakeNetwork(),
  appState: createFakeAppState(),
  haptics: { playSelection: jest.fn(), playImpact: jest.fn() },
  tokenStorage: createFakeTokenStorage(),
  ...overrides,
});
