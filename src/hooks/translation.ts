import { useMutation, type UseMutationResult, useQueryClient } from "@tanstack/react-query";

import { translateMenuBatch, translateText } from "@/api/translation";
import type { LocalizedText } from "@/api/types";

import { buildOwnedMenuKey } from "./ownedMenu";

type ProgressListener = (fraction: number) => void;

export function useTranslateTextMutation(): UseMutationResult<LocalizedText, Error, LocalizedText> {
  return useMutation({ mutationFn: translateText });
}

/** Requests batches until none remains. The server stores each batch, so a failure keeps the earlier ones. */
export function useTranslateMenuMutation(restaurantId: string): UseMutationResult<void, Error, ProgressListener> {
  const queryClient = useQueryClient();
  return useMutation({
    async mutationFn(onProgress) {
      let translatedCount = 0;
      let remainingCount: number;
      do {
        const batch = await translateMenuBatch(restaurantId);
        translatedCount += batch.translatedCount;
        remainingCount = batch.remainingCount;
        onProgress(remainingCount === 0 ? 1 : translatedCount / (translatedCount + remainingCount));
        void queryClient.invalidateQueries({ queryKey: buildOwnedMenuKey(restaurantId) });
      } while (remainingCount > 0);
    },
  });
}
