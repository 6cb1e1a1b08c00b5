// Holds the signed-in user's tokens in memory and mirrors them to the token storage.
import type { TokenStorage } from "@/services/tokenStorage/types";
import { useAuthStore } from "@/stores/authStore";

import type { Schemas } from "./types";

export type Tokens = Schemas["TokensRead"];

export interface Session {
  tokens: Tokens;
  /** Aborts the session's requests at sign-out. */
  abortController: AbortController;
  /** The refresh in flight, which every request that got a 401 shares. */
  pendingRefresh: Promise<void> | null;
}

let tokenStorage: TokenStorage;
let currentSession: Session | null = null;

function replaceSession(tokens: Tokens | null): void {
  currentSession?.abortController.abort();
  currentSession = tokens && { tokens, abortController: new AbortController(), pendingRefresh: null };
  useAuthStore.setState({ isSignedIn: tokens !== null });
}

export function getSession(): Session | null {
  return currentSession;
}

export async function restoreSession(storage: TokenStorage): Promise<void> {
  tokenStorage = storage;
  const serializedTokens = await storage.loadTokens();
  replaceSession(serializedTokens === null ? null : JSON.parse(serializedTokens));
}

export async function startSession(tokens: Tokens): Promise<void> {
  await tokenStorage.saveTokens(JSON.stringify(tokens));
  replaceSession(tokens);
}

export async function updateSessionTokens(session: Session, tokens: Tokens): Promise<void> {
  if (session !== currentSession) return;
  session.tokens = tokens;
  await tokenStorage.saveTokens(JSON.stringify(tokens));
}

export async function endSession(): Promise<void> {
  replaceSession(null);
  await tokenStorage.deleteTokens();
}
