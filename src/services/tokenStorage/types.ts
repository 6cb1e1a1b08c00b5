/** Persists the session's tokens, serialized as one string. */
export interface TokenStorage {
  loadTokens: () => Promise<string | null>;
  saveTokens: (serializedTokens: string) => Promise<void>;
  deleteTokens: () => Promise<void>;
}
