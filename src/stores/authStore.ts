import { create } from "zustand";

interface AuthState {
  isSignedIn: boolean;
  /** The action that a guest started, which the sign-in screen completes. */
  pendingAction: (() => void) | null;
}

export const useAuthStore = create<AuthState>(() => ({ isSignedIn: false, pendingAction: null }));

export function useIsSignedIn(): boolean {
  return useAuthStore((state) => state.isSignedIn);
}
