import AsyncStorage from "@react-native-async-storage/async-storage";
import * as SecureStore from "expo-secure-store";

import type { TokenStorage } from "./types";

const TOKENS_KEY = "pjata.tokens";
// The iOS keychain survives an uninstall and AsyncStorage does not, so tokens without this marker belong to an
// earlier installation.
const INSTALLATION_MARKER_KEY = "pjata.hasSavedTokens";
// Readable while the phone is locked, when a push can start the app, and never restored to another phone.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

function deleteTokens(): Promise<void> {
  return SecureStore.deleteItemAsync(TOKENS_KEY, OPTIONS);
}

async function loadTokens(): Promise<string | null> {
  if (await AsyncStorage.getItem(INSTALLATION_MARKER_KEY)) return SecureStore.getItemAsync(TOKENS_KEY, OPTIONS);
  await deleteTokens();
  return null;
}

async function saveTokens(serializedTokens: string): Promise<void> {
  await SecureStore.setItemAsync(TOKENS_KEY, serializedTokens, OPTIONS);
  await AsyncStorage.setItem(INSTALLATION_MARKER_KEY, "true");
}

export const secureTokenStorage: TokenStorage = { loadTokens, saveTokens, deleteTokens };
