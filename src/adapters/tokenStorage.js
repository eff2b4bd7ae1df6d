import { deleteItemAsync, getItemAsync, setItemAsync } from "expo-secure-store";

const TOKEN_KEY = "refreshToken";

export default {
  loadToken: () => getItemAsync(TOKEN_KEY),
  saveToken: (token) => setItemAsync(TOKEN_KEY, token),
  clearToken: () => deleteItemAsync(TOKEN_KEY),
};
