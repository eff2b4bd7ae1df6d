import { deleteItemAsync, getItemAsync, setItemAsync } from "expo-secure-store";

import tokenStorage from "./tokenStorage";

jest.mock("expo-secure-store", () => ({
  AFTER_FIRST_UNLOCK: 0,
  deleteItemAsync: jest.fn(),
  getItemAsync: jest.fn(async () => "stored-token"),
  setItemAsync: jest.fn(),
}));

it("saves the token so that a locked phone can read it", async () => {
  await tokenStorage.saveToken("new-token");

  expect(setItemAsync).toHaveBeenCalledWith("refreshToken", "new-token", {
    keychainAccessible: 0,
  });
});

it("loads the token", async () => {
  expect(await tokenStorage.loadToken()).toBe("stored-token");
  expect(getItemAsync).toHaveBeenCalledWith("refreshToken");
});

it("clears the token", async () => {
  await tokenStorage.clearToken();

  expect(deleteItemAsync).toHaveBeenCalledWith("refreshToken");
});
