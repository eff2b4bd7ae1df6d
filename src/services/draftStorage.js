const KEY_PREFIX = "drafts/";
const FORMAT_VERSION = 1;

/** Loads the user's unsent form values, so that an editor can read its draft synchronously. */
export const loadDraftStorage = async (userStorage) => {
  const drafts = new Map();
  const listeners = new Set();
  let revision = 0;

  const notifyListeners = () => {
    revision += 1;
    listeners.forEach((listener) => listener());
  };

  const loadDraft = async (storageKey) => {
    const { values } = JSON.parse(await userStorage.getItem(storageKey));
    drafts.set(storageKey.slice(KEY_PREFIX.length), values);
  };
  // An unreadable draft is skipped, so it cannot block the launch.
  await Promise.allSettled(
    (await userStorage.listKeys(KEY_PREFIX)).map(loadDraft),
  );

  return {
    getDraft: (draftKey) => drafts.get(draftKey),
    listDrafts: (keyPrefix) =>
      [...drafts.keys()]
        .filter((draftKey) => draftKey.startsWith(keyPrefix))
        .map((draftKey) => drafts.get(draftKey)),
    /** Returns the stored text of every draft, even of one that cannot be parsed. */
    readAllText: async () => {
      const storageKeys = await userStorage.listKeys(KEY_PREFIX);
      return (await Promise.all(storageKeys.map(userStorage.getItem))).join();
    },
    getRevision: () => revision,
    subscribe: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    saveDraft: (draftKey, values) => {
      const record = JSON.stringify({ formatVersion: FORMAT_VERSION, values });
      // Parsed again because the form goes on mutating `values`.
      drafts.set(draftKey, JSON.parse(record).values);
      notifyListeners();
      return userStorage.setItem(KEY_PREFIX + draftKey, record);
    },
    removeDraft: (draftKey) => {
      drafts.delete(draftKey);
      notifyListeners();
      return userStorage.removeItem(KEY_PREFIX + draftKey);
    },
  };
};
