import {
  AFTER_FIRST_UNLOCK,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from "expo-secure-store";

const TOKEN_KEY = "refreshToken";

export default {
  loadToken: () => getItemAsync(TOKEN_KEY),
  // iOS can launch the app while the phone is locked, when the default setting refuses a read.
  saveToken: (token) =>
    setItemAsync(TOKEN_KEY, token, { keychainAccessible: AFTER_FIRST_UNLOCK }),
  clearToken: () => deleteItemAsync(TOKEN_KEY),
};
