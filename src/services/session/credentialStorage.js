const USER_KEY = "session/user";
const FORMAT_VERSION = 1;

/**
 * Keeps the refresh token in the secure store and the user in ordinary storage. A session needs
 * both, so a token that outlives an iOS uninstall signs nobody in.
 */
export const createCredentialStorage = ({ tokenStorage, keyValueStorage }) => {
  const saveUser = (user) =>
    keyValueStorage.setItem(
      USER_KEY,
      JSON.stringify({ formatVersion: FORMAT_VERSION, user }),
    );

  const clearCredentials = async () => {
    await keyValueStorage.removeItem(USER_KEY);
    await tokenStorage.clearToken();
  };

  return {
    saveUser,
    clearCredentials,
    saveCredentials: async ({ refresh, user }) => {
      // Cleared first, so that an interrupted write cannot pair one user with another's token.
      await clearCredentials();
      await tokenStorage.saveToken(refresh);
      await saveUser(user);
    },
    loadCredentials: async () => {
      try {
        const refresh = await tokenStorage.loadToken();
        const storedUser = await keyValueStorage.getItem(USER_KEY);
        return refresh && storedUser
          ? { refresh, user: JSON.parse(storedUser).user }
          : null;
      } catch {
        // The secure store throws after a backup restore. Signing in again recovers every visit.
        return null;
      }
    },
  };
};
