import AsyncStorage from "@react-native-async-storage/async-storage";
import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import {
  type DehydratedState,
  type InfiniteData,
  matchQuery,
  partialMatchKey,
  type QueryKey,
} from "@tanstack/react-query";
import type { PersistedClient, PersistQueryClientOptions } from "@tanstack/react-query-persist-client";

import { hasErrorCode } from "./errors";
import { queryScopes } from "./queryClient";

type StoredQuery = DehydratedState["queries"][number];

// Increment when a public response changes shape.
const CACHE_VERSION = "1";
const MAX_PAGE_COUNT = 2;
// Each group has its own budget, so that details and map pins cannot evict Home's lists or the categories.
const CACHE_GROUPS = ["reference", "feed", "other"] as const;
// Android cannot read a row over 2 MB. Three groups at three bytes a character stay under it.
const MAX_GROUP_CHARACTERS = 200_000;

/** Also the `gcTime` of a query that must be there offline, because garbage collection removes the stored copy too. */
export const OFFLINE_CACHE_TIME_MS = 24 * 60 * 60_000;

function getCacheGroup({ queryKey, meta }: StoredQuery): (typeof CACHE_GROUPS)[number] {
  if (partialMatchKey(queryKey, queryScopes.reference)) return "reference";
  return meta?.isFeed ? "feed" : "other";
}

/** The next user of a shared phone must not find what the previous one searched for. */
function hasSearchText(queryKey: QueryKey): boolean {
  return queryKey.some((part) => typeof part === "object" && part !== null && "q" in part && Boolean(part.q));
}

function isPaged(data: unknown): data is InfiniteData<unknown> {
  return typeof data === "object" && data !== null && "pages" in data;
}

/** Keeps the first pages, and drops the error of a failed refetch. */
function trimQuery(query: StoredQuery): StoredQuery {
  const { data } = query.state;
  const trimmedData = isPaged(data)
    ? { pages: data.pages.slice(0, MAX_PAGE_COUNT), pageParams: data.pageParams.slice(0, MAX_PAGE_COUNT) }
    : data;
  return { ...query, state: { ...query.state, data: trimmedData, status: "success", error: null } };
}

function selectNewestWithinBudget(queries: StoredQuery[]): StoredQuery[] {
  const selectedQueries = [];
  let remainingCharacters = MAX_GROUP_CHARACTERS;
  for (const query of queries.map(trimQuery).sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)) {
    const characterCount = JSON.stringify(query).length;
    if (characterCount > remainingCharacters) continue;
    remainingCharacters -= characterCount;
    selectedQueries.push(query);
  }
  return selectedQueries;
}

function serializeCache(client: PersistedClient): string {
  const queries = CACHE_GROUPS.flatMap((group) =>
    selectNewestWithinBudget(client.clientState.queries.filter((query) => getCacheGroup(query) === group)),
  );
  return JSON.stringify({ ...client, clientState: { queries, mutations: [] } });
}

export function createPersistOptions(): Omit<PersistQueryClientOptions, "queryClient"> {
  return {
    persister: createAsyncStoragePersister({ storage: AsyncStorage, key: "pjata.queries", serialize: serializeCache }),
    buster: CACHE_VERSION,
    maxAge: OFFLINE_CACHE_TIME_MS,
    hydrateOptions: { defaultOptions: { queries: { gcTime: OFFLINE_CACHE_TIME_MS } } },
    dehydrateOptions: {
      shouldDehydrateQuery: (query) =>
        matchQuery({ queryKey: queryScopes.public }, query) &&
        !hasSearchText(query.queryKey) &&
        query.state.data !== undefined &&
        Date.now() - query.state.dataUpdatedAt < OFFLINE_CACHE_TIME_MS &&
        !hasErrorCode(query.state.error, "not_found"),
    },
  };
}
