import AsyncStorage from "@react-native-async-storage/async-storage";

import { secureTokenStorage } from "./secureTokenStorage";

const mockKeychain = new Map();

jest.mock("expo-secure-store", () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: "this-device-only",
  getItemAsync: async (key) => mockKeychain.get(key)?.value ?? null,
  setItemAsync: async (key, value, options) => void mockKeychain.set(key, { value, ...options }),
  deleteItemAsync: async (key) => void mockKeychain.delete(key),
}));

beforeEach(async () => {
  mockKeychain.clear();
  await secureTokenStorage.saveTokens("secret-tokens");
});

it("loads the saved tokens", async () => {
  expect(await secureTokenStorage.loadTokens()).toBe("secret-tokens");
});

it("binds the tokens to this device", () => {
  expect([...mockKeychain.values()]).toEqual([{ value: "secret-tokens", keychainAccessible: "this-device-only" }]);
});

it("writes no token to unencrypted storage", async () => {
  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());

  expect(JSON.stringify(entries)).not.toContain("secret-tokens");
});

it("loads nothing after deletion", async () => {
  await secureTokenStorage.deleteTokens();

  expect(await secureTokenStorage.loadTokens()).toBeNull();
});

it("deletes the tokens that survived a reinstall", async () => {
  await AsyncStorage.clear();

  expect(await secureTokenStorage.loadTokens()).toBeNull();
  expect(mockKeychain.size).toBe(0);
});
