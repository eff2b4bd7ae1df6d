export const createFakeTokenStorage = () => {
  let storedToken = null;
  return {
    loadToken: async () => storedToken,
    saveToken: async (token) => {
      storedToken = token;
    },
    clearToken: async () => {
      storedToken = null;
    },
  };
};
