/** The part of `keyValueStorage` that belongs to `userId`. Keys are relative to that user. */
export const createUserStorage = (keyValueStorage, userId) => {
  const userPrefix = `users/${userId}/`;

  const listKeys = async (prefix = "") => {
    const keys = await keyValueStorage.getAllKeys();
    return keys
      .filter((key) => key.startsWith(userPrefix + prefix))
      .map((key) => key.slice(userPrefix.length));
  };

  return {
    listKeys,
    getItem: (key) => keyValueStorage.getItem(userPrefix + key),
    setItem: (key, value) => keyValueStorage.setItem(userPrefix + key, value),
    removeItem: (key) => keyValueStorage.removeItem(userPrefix + key),
  };
};
