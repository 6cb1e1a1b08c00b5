import { type QueryClient, useMutation, type UseMutationResult, useQueryClient } from "@tanstack/react-query";

import { confirmDraft, discardDraft } from "@/api/chatDrafts";
import { queryScopes } from "@/api/queryClient";
import type { Schemas } from "@/api/types";

import { CHAT_KEY, replaceCachedMessage } from "./chat";

/** The variable is the id of the chat message that holds the draft. */
type DraftMutation = UseMutationResult<Schemas["ChatMessageRead"], Error, string>;

export function invalidateChatDrafts(queryClient: QueryClient): void {
  void queryClient.invalidateQueries({ queryKey: CHAT_KEY });
}

function useDraftMutation(mutationFn: typeof confirmDraft): DraftMutation {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: (message) => replaceCachedMessage(queryClient, message),
    onSettled: () => {
      invalidateChatDrafts(queryClient);
      void queryClient.invalidateQueries({ queryKey: queryScopes.owner });
      void queryClient.invalidateQueries({ queryKey: queryScopes.discovery });
    },
  });
}

export function useConfirmDraftMutation(): DraftMutation {
  return useDraftMutation(confirmDraft);
}

export function useDiscardDraftMutation(): DraftMutation {
  return useDraftMutation(discardDraft);
}
