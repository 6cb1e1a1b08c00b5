import * as SecureStore from "expo-secure-store";

import type { TokenStorage } from "./types";

const STORAGE_KEY = "pjata.tokens";
// Readable while the phone is locked, when a push can start the app, and never restored to another phone.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureTokenStorage: TokenStorage = {
  loadTokens: () => SecureStore.getItemAsync(STORAGE_KEY, OPTIONS),
  saveTokens: (serializedTokens) => SecureStore.setItemAsync(STORAGE_KEY, serializedTokens, OPTIONS),
  deleteTokens: () => SecureStore.deleteItemAsync(STORAGE_KEY, OPTIONS),
};
