import { useAuthStore } from "@/stores/authStore";

import { hasErrorCode } from "./errors";
import { callPrivateApi, callPublicApi } from "./request";
import { endSession, getSession, queueSignOut, startSession } from "./session";
import type { Schemas } from "./types";

export function sendSignInCode(body: Schemas["CodeCreate"]): Promise<void> {
  return callPublicApi("post", "/auth/codes", { body });
}

/** Revokes the refresh token and detaches the push token of the last sign-out, unless that is done. */
export async function sendPendingSignOut(): Promise<void> {
  const { pendingSignOut } = useAuthStore.getState();
  if (!pendingSignOut) return;
  try {
    await callPublicApi("post", "/auth/sign-out", { body: pendingSignOut });
  } catch (error) {
    // A retry of a refused request would be refused too.
    if (!hasErrorCode(error, "unauthenticated") && !hasErrorCode(error, "validation_failed")) throw error;
  }
  // Another user can have signed in during the request.
  if (useAuthStore.getState().pendingSignOut === pendingSignOut) await endSession();
}

export async function signIn(body: Schemas["TokensCreate"]): Promise<void> {
  // The new tokens replace the pending sign-out in the token storage.
  await sendPendingSignOut();
  await startSession(await callPublicApi("post", "/auth/tokens", { body }));
}

/** Needs no connection. `sendPendingSignOut` informs the server. */
export async function signOut(pushToken: string | undefined): Promise<void> {
  const session = getSession();
  if (session) await queueSignOut({ refreshToken: session.tokens.refreshToken, pushToken });
}

export async function deleteAccount(): Promise<void> {
  await callPrivateApi("delete", "/me", {});
  await endSession();
}
