import { MutationCache, QueryCache, QueryClient } from "@tanstack/react-query";

import type { CrashReporter } from "@/services/crashReporter/types";
import { subscribeToSignOut } from "@/stores/authStore";

import { ApiError } from "./errors";

const STALE_TIME_MS = 30_000;

/**
 * Every query key starts with a scope. "public" queries may persist on the phone, "private" ones are cleared at
 * sign-out, and live events invalidate `discovery` and `owner`.
 */
export const queryScopes = {
  public: ["public"],
  reference: ["public", "reference"],
  discovery: ["public", "discovery"],
  private: ["private"],
  account: ["private", "account"],
  owner: ["private", "owner"],
} as const;

/** Options for an infinite query on a route that returns `{items, nextCursor}`. */
export const cursorPaging: {
  initialPageParam: string | null;
  getNextPageParam: (page: { nextCursor: string | null }) => string | null;
} = {
  initialPageParam: null,
  getNextPageParam: (page) => page.nextCursor,
};

export function flattenPages<Item>(data: { pages: { items: Item[] }[] }): Item[] {
  return data.pages.flatMap((page) => page.items);
}

// Only a dropped connection is retried silently. After a timeout or a 5xx the user gets Retry at once.
function shouldRetry(failureCount: number, error: Error): boolean {
  return failureCount < 1 && error instanceof ApiError && error.code === "network";
}

export function createQueryClient(crashReporter: CrashReporter): QueryClient {
  // A bad connection, an outage and a refused input are not bugs.
  function reportUnexpectedError(error: Error): void {
    if (!(error instanceof ApiError) || error.code === "internal_error") crashReporter.recordError(error);
  }

  return new QueryClient({
    queryCache: new QueryCache({ onError: reportUnexpectedError }),
    mutationCache: new MutationCache({ onError: reportUnexpectedError }),
    defaultOptions: {
      queries: { staleTime: STALE_TIME_MS, retry: shouldRetry },
      // A paused mutation would publish later, when the owner no longer expects it.
      mutations: { networkMode: "always" },
    },
  });
}

/** Returns the function that unsubscribes. */
export function clearPrivateDataOnSignOut(queryClient: QueryClient): () => void {
  return subscribeToSignOut(() => {
    // Unlike removal, a reset also empties the observers of screens that stay mounted.
    for (const query of queryClient.getQueryCache().findAll({ queryKey: queryScopes.private })) query.reset();
    queryClient.getMutationCache().clear();
  });
}
