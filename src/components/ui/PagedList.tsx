import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import type { UseInfiniteQueryResult } from "@tanstack/react-query";
import type { ReactNode, Ref } from "react";

import { useRefreshControl } from "@/hooks/useRefreshControl";

import { ErrorState } from "./ErrorState";
import { ListSkeleton } from "./ListSkeleton";

interface PagedListProps<Row> extends FlashListProps<Row> {
  ref?: Ref<FlashListRef<Row>>;
  query: UseInfiniteQueryResult;
  /** Replaces `query.refetch` when a pull reloads more than this query. */
  onRefresh?: () => Promise<unknown>;
  /** The size of a row's image, for the next page's skeleton. */
  imageSize?: number;
  /** Shown after the last page. */
  footer?: ReactNode;
}

/** A FlashList with pull to refresh that loads the next page of `query` near its end. */
export function PagedList<Row>({
  query,
  onRefresh = query.refetch,
  imageSize,
  footer,
  ...props
}: PagedListProps<Row>): ReactNode {
  const refreshControl = useRefreshControl(onRefresh);
  const hasPageError = query.isFetchNextPageError && !query.isFetching;

  async function loadNextPage(): Promise<void> {
    if (!query.hasNextPage) return;
    // Cancelling a refetch in flight would lose the live event that started it.
    if (query.isRefetching) await query.refetch({ cancelRefetch: false });
    await query.fetchNextPage({ cancelRefetch: false });
  }

  return (
    <FlashList
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      onEndReached={hasPageError ? undefined : loadNextPage}
      onEndReachedThreshold={1}
      ListFooterComponent={
        <>
          {query.isFetchingNextPage && <ListSkeleton imageSize={imageSize} rowCount={2} />}
          {hasPageError && <ErrorState error={query.error} onRetry={loadNextPage} layout="compact" />}
          {!query.hasNextPage && footer}
        </>
      }
      {...props}
    />
  );
}
