import { type Mutation, partialMatchKey, type Query, type QueryClient } from "@tanstack/react-query";

import type { RefetchReason } from "./liveStream";
import { queryScopes } from "./queryClient";

/** An optimistic mutation has the key of the queries that it changes, and refetches them when it settles. */
function hasOptimisticUpdate(queryClient: QueryClient, query: Query): boolean {
  const changesQuery = ({ options: { mutationKey } }: Mutation): boolean =>
    mutationKey !== undefined && partialMatchKey(query.queryKey, mutationKey);
  return queryClient.isMutating({ predicate: changesQuery }) > 0;
}

async function invalidateQuery(queryClient: QueryClient, query: Query, reason: RefetchReason): Promise<void> {
  // A request in flight may predate the change. Cancelling it would drop a page that the user is waiting for.
  if (reason === "change") await Promise.allSettled([query.promise]);
  if (hasOptimisticUpdate(queryClient, query)) return;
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
