import { useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";

import { invalidateLiveQueries } from "@/api/liveInvalidation";
import { observeRefetchReasons } from "@/api/liveStream";

import { useIsForeground } from "./useIsForeground";
import { useIsOnline } from "./useIsOnline";

export function useLiveUpdates(): void {
  const queryClient = useQueryClient();
  const isForeground = useIsForeground();
  const isOnline = useIsOnline();

  useEffect(() => {
    if (!isForeground || !isOnline) return;
    const subscription = observeRefetchReasons().subscribe((reason) => invalidateLiveQueries(queryClient, reason));
    return () => subscription.unsubscribe();
  }, [queryClient, isForeground, isOnline]);
}
