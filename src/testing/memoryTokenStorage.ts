export function createMemoryTokenStorage(tokens) {
  let serializedTokens = tokens && JSON.stringify(tokens);
  return {
    loadTokens: async () => serializedTokens,
    saveTokens: async (value) => void (serializedTokens = value),
    deleteTokens: async () => void (serializedTokens = null),
  };
}
