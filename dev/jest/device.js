import { randomUUID } from "node:crypto";
import { setImmediate } from "node:timers/promises";

import { createStore } from "../../src/redux/store";
import { selectVisit, selectVisits } from "../../src/redux/visitsSlice";
import { createCredentialStorage } from "../../src/services/session/credentialStorage";
import { createSession } from "../../src/services/session/session";
import { createFakeAdapters } from "../fakes/adapters";
import { neverRespond } from "../fakes/api/responses";
import { buildProperty } from "../fakes/factories/properties";
import { buildVisitContent } from "../fakes/factories/visits";

/** Lets the app run until it waits for the network or a timer. */
export const flushPromises = () => setImmediate();

/** Returns the adapters of one app process. After `kill`, no write or request has any effect. */
const createProcess = (device, httpAdapter) => {
  const { keyValueStorage, photoFiles } = device.adapters;
  let isKilled = false;

  const wrapWrites = (adapter, methodNames) => {
    const wrapWrite =
      (name) =>
      async (...args) =>
        isKilled
          ? neverRespond()
          : device.interceptWrite(() => adapter[name](...args));
    return {
      ...adapter,
      ...Object.fromEntries(methodNames.map((name) => [name, wrapWrite(name)])),
    };
  };

  const sendRequest = async (config) => {
    const route = `${config.method.toUpperCase()} ${config.url}`;
    return device.interceptRequest({
      route,
      config,
      send: () => httpAdapter(config),
    });
  };

  return {
    adapters: {
      ...device.adapters,
      keyValueStorage: wrapWrites(keyValueStorage, ["setItem", "removeItem"]),
      photoFiles: wrapWrites(photoFiles, [
        "saveImage",
        "saveBytes",
        "removeFile",
      ]),
      httpAdapter: (config) =>
        isKilled ? neverRespond() : sendRequest(config),
    },
    kill: () => {
      isKilled = true;
    },
  };
};

/**
 * Runs the app's real services, without React, on a fake phone that is signed in with
 * `credentials`. A test injects faults by replacing `interceptRequest` or `interceptWrite`.
 */
export const launchDevice = async ({
  credentials,
  httpAdapter,
  ...adapterOverrides
}) => {
  const adapters = createFakeAdapters(adapterOverrides);
  let appProcess;

  const device = {
    adapters,
    interceptRequest: ({ send }) => send(),
    interceptWrite: (write) => write(),
    setOnline: adapters.network.setOnline,

    kill: () => {
      appProcess?.kill();
      device.session?.stopServices();
    },

    restart: async () => {
      device.kill();
      appProcess = createProcess(device, httpAdapter);
      device.store = createStore(adapters.keyValueStorage);
      device.session = createSession({
        adapters: appProcess.adapters,
        store: device.store,
      });
      await device.session.restore();
    },

    get services() {
      return device.session.getServices();
    },
    get actions() {
      return device.services.visits.actions;
    },
    listVisits: () => selectVisits(device.store.getState()),
    getVisit: (visitId) => selectVisit(device.store.getState(), visitId),
    sync: () => device.services.visits.requestSync(),

    importPhotos: (count) =>
      Promise.all(
        Array.from({ length: count }, () =>
          device.actions.importPhoto("file:///cache/photo.heic"),
        ),
      ),

    /** Saves a visit to a home that the server has not seen yet, and returns its id. */
    createVisit: (overrides) =>
      device.actions.saveVisit({
        id: randomUUID(),
        base: null,
        content: buildVisitContent({
          property: buildProperty({ id: null }),
          ...overrides,
        }),
      }),

    editVisit: (visitId, changes) =>
      device.actions.updateVisit(device.getVisit(visitId), changes),

    addPhotos: async (visitId, count) => {
      const photos = await device.importPhotos(count);
      await device.editVisit(visitId, {
        photos: [...device.getVisit(visitId).photos, ...photos],
      });
      return photos;
    },

    /** Resolves when `predicate` holds, checking it after every change to the store. */
    waitUntil: (predicate) =>
      new Promise((resolve) => {
        const checkPredicate = () => predicate() && resolve();
        device.store.subscribe(checkPredicate);
        checkPredicate();
      }),
  };

  await createCredentialStorage(adapters).saveCredentials(credentials);
  await device.restart();
  await device.sync();
  return device;
};
