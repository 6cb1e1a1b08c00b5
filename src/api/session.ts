// Holds the signed-in user's tokens in memory and mirrors them to the token storage.
import type { TokenStorage } from "@/services/tokenStorage/types";
import { useAuthStore } from "@/stores/authStore";

import type { Schemas } from "./types";

export type Tokens = Schemas["TokensRead"];
type SignOutRequest = Schemas["SignOutRequest"];

/** A pending sign-out holds a refresh token that is still valid, so it needs the token storage too. */
type StoredSession = Tokens | { pendingSignOut: SignOutRequest };

export interface Session {
  tokens: Tokens;
  /** Aborts the session's requests at sign-out. */
  abortController: AbortController;
  /** The refresh in flight, which every request that got a 401 shares. */
  pendingRefresh: Promise<void> | null;
}

let tokenStorage: TokenStorage;
let currentSession: Session | null = null;

function replaceSession(tokens: Tokens | null, pendingSignOut: SignOutRequest | null = null): void {
  currentSession?.abortController.abort();
  currentSession = tokens && { tokens, abortController: new AbortController(), pendingRefresh: null };
  useAuthStore.setState({ isSignedIn: tokens !== null, pendingSignOut });
}

function storeSession(storedSession: StoredSession): Promise<void> {
  return tokenStorage.saveTokens(JSON.stringify(storedSession));
}

export function getSession(): Session | null {
  return currentSession;
}

export async function restoreSession(storage: TokenStorage): Promise<void> {
  tokenStorage = storage;
  const storedSession: StoredSession | null = JSON.parse((await storage.loadTokens()) ?? "null");
  if (storedSession && "pendingSignOut" in storedSession) replaceSession(null, storedSession.pendingSignOut);
  else replaceSession(storedSession);
}

export async function startSession(tokens: Tokens): Promise<void> {
  await storeSession(tokens);
  replaceSession(tokens);
}

export async function updateSessionTokens(session: Session, tokens: Tokens): Promise<void> {
  if (session !== currentSession) return;
  session.tokens = tokens;
  await storeSession(tokens);
}

/** Ends the session on this phone, and keeps `pendingSignOut` until the server has received it. */
export async function queueSignOut(pendingSignOut: SignOutRequest): Promise<void> {
  replaceSession(null, pendingSignOut);
  await storeSession({ pendingSignOut });
}

/** Deletes tokens that the server no longer accepts. */
export async function endSession(): Promise<void> {
  replaceSession(null);
  await tokenStorage.deleteTokens();
}

/** Ends a session that the user did not end. */
export async function expireSession(): Promise<void> {
  await endSession();
  useAuthStore.setState({ hasSessionExpired: true });
}
