import { type QueryClient, useMutation, type UseMutationResult, useQueryClient } from "@tanstack/react-query";

import { confirmDraft, discardDraft } from "@/api/chatDrafts";
import { queryScopes } from "@/api/queryClient";
import type { Schemas } from "@/api/types";

/** The variable is the id of the chat message that holds the draft. */
type DraftMutation = UseMutationResult<Schemas["ChatMessageRead"], Error, string>;

export function invalidateChatDrafts(queryClient: QueryClient): void {
  void queryClient.invalidateQueries({ queryKey: [...queryScopes.account, "chat"] });
}

function useDraftMutation(mutationFn: typeof confirmDraft): DraftMutation {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSettled: () => {
      invalidateChatDrafts(queryClient);
      void queryClient.invalidateQueries({ queryKey: queryScopes.owner });
    },
  });
}

export function useConfirmDraftMutation(): DraftMutation {
  return useDraftMutation(confirmDraft);
}

export function useDiscardDraftMutation(): DraftMutation {
  return useDraftMutation(discardDraft);
}
