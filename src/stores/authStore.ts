import { create } from "zustand";

import type { Schemas } from "@/api/types";

interface AuthState {
  isSignedIn: boolean;
  /** Set when the server refuses the refresh token, until the user has been told. */
  hasSessionExpired: boolean;
  /** The action that a guest started, which the sign-in screen completes. */
  pendingAction: (() => void) | null;
  /** A sign-out that the server has not received yet. */
  pendingSignOut: Schemas["SignOutRequest"] | null;
}

export const useAuthStore = create<AuthState>(() => ({
  isSignedIn: false,
  hasSessionExpired: false,
  pendingAction: null,
  pendingSignOut: null,
}));

/** Calls `listener` whenever a session ends. Returns the function that unsubscribes. */
export function subscribeToSignOut(listener: () => void): () => void {
  return useAuthStore.subscribe((state, previousState) => {
    if (previousState.isSignedIn && !state.isSignedIn) listener();
  });
}

export function useIsSignedIn(): boolean {
  return useAuthStore((state) => state.isSignedIn);
}
