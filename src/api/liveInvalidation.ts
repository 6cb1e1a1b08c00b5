import type { Query, QueryClient } from "@tanstack/react-query";

import type { RefetchReason } from "./liveStream";
import { queryScopes } from "./queryClient";

async function invalidateQuery(queryClient: QueryClient, query: Query, reason: RefetchReason): Promise<void> {
  // A request in flight may predate the change. Cancelling it would drop a page that the user is waiting for.
  if (reason === "change") await Promise.allSettled([query.promise]);
  await queryClient.invalidateQueries({ predicate: (candidate) => candidate === query }, { cancelRefetch: false });
}

/** Marks the discovery and owner queries stale. Those on screen refetch now, and the others when they are shown. */
export function invalidateLiveQueries(queryClient: QueryClient, reason: RefetchReason): void {
  for (const queryKey of [queryScopes.discovery, queryScopes.owner]) {
    for (const query of queryClient.getQueryCache().findAll({ queryKey })) {
      void invalidateQuery(queryClient, query, reason);
    }
  }
}
