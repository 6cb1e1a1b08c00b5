import { useMutation, type UseMutationResult } from "@tanstack/react-query";

import { deleteAccount, sendSignInCode, signIn } from "@/api/auth";
import type { Schemas } from "@/api/types";
import { updatePreferences, usePreferencesStore } from "@/stores/preferencesStore";

/** The mutation's variable is the email address. */
export function useSendCodeMutation(): UseMutationResult<void, Error, string> {
  const language = usePreferencesStore((state) => state.language);
  return useMutation({ mutationFn: (email) => sendSignInCode({ email, language }) });
}

export function useSignInMutation(): UseMutationResult<void, Error, Schemas["TokensCreate"]> {
  const language = usePreferencesStore((state) => state.language);
  return useMutation({
    mutationFn: signIn,
    // The language on screen was confirmed during onboarding, so it replaces the account's.
    onSuccess: () => updatePreferences({ language }),
  });
}

export function useDeleteAccountMutation(): UseMutationResult<void, Error, void> {
  return useMutation({ mutationFn: deleteAccount });
}
