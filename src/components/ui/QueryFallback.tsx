import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactNode } from "react";

import { useIsOnline } from "@/hooks/useIsOnline";

import type { EmptyStateProps } from "./EmptyState";
import { ErrorState } from "./ErrorState";
import { OfflineState } from "./OfflineState";

interface QueryFallbackProps extends Pick<EmptyStateProps, "layout"> {
  query: Pick<UseQueryResult, "error" | "isFetching"> & { refetch: () => unknown };
  skeleton: ReactNode;
}

/** What a screen shows while `query` has no data: the offline state, the error state or the skeleton. */
export function QueryFallback({ query, skeleton, layout }: QueryFallbackProps): ReactNode {
  const isOnline = useIsOnline();
  if (!isOnline) return <OfflineState layout={layout} />;
  if (query.error && !query.isFetching) {
    return <ErrorState error={query.error} onRetry={query.refetch} layout={layout} />;
  }
  return skeleton;
}
