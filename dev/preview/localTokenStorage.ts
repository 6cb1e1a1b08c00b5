import type { TokenStorage } from "@/services/tokenStorage/types";

const STORAGE_KEY = "pjata.tokens";

export const localTokenStorage: TokenStorage = {
  loadTokens: async () => localStorage.getItem(STORAGE_KEY),
  saveTokens: async (serializedTokens) => localStorage.setItem(STORAGE_KEY, serializedTokens),
  deleteTokens: async () => localStorage.removeItem(STORAGE_KEY),
};
