import AsyncStorage from "@react-native-async-storage/async-storage";
import { persistQueryClientRestore, persistQueryClientSave } from "@tanstack/react-query-persist-client";

import { ApiError } from "./errors";
import { createQueryClient, queryScopes } from "./queryClient";
import { createPersistOptions } from "./queryPersistence";

const OFFERS_KEY = [...queryScopes.discovery, "offers"];
const HOUR_MS = 60 * 60_000;

let queryClient;

beforeAll(() => jest.useFakeTimers());
beforeEach(() => {
  queryClient = createQueryClient();
});

async function saveAndRestore() {
  await persistQueryClientSave({ queryClient, ...createPersistOptions() });
  const restoredClient = createQueryClient();
  await persistQueryClientRestore({ queryClient: restoredClient, ...createPersistOptions() });
  return restoredClient;
}

function addLargeQueries() {
  for (let index = 0; index < 100; index++) {
    jest.advanceTimersByTime(1);
    queryClient.setQueryData([...OFFERS_KEY, index], "€".repeat(20_000));
  }
}

it("stores no private query", async () => {
  queryClient.setQueryData(queryScopes.account, "user");

  expect((await saveAndRestore()).getQueryCache().getAll()).toEqual([]);
});

it.each([
  ["byrek", undefined],
  [undefined, "offers"],
])("restores a list with q=%s as %s", async (q, expectedData) => {
  const queryKey = [...OFFERS_KEY, { radius: 5, q }];
  queryClient.setQueryData(queryKey, "offers");

  expect((await saveAndRestore()).getQueryData(queryKey)).toBe(expectedData);
});

it("stores only the first two pages of a list", async () => {
  queryClient.setQueryData(OFFERS_KEY, { pages: ["a", "b", "c"], pageParams: [null, "1", "2"] });

  expect((await saveAndRestore()).getQueryData(OFFERS_KEY)).toEqual({ pages: ["a", "b"], pageParams: [null, "1"] });
});

it("stores the newest queries that fit under Android's row limit", async () => {
  addLargeQueries();

  const restoredClient = await saveAndRestore();

  expect(Buffer.byteLength(await AsyncStorage.getItem("pjata.queries"))).toBeLessThan(2_000_000);
  expect(restoredClient.getQueryData([...OFFERS_KEY, 99])).toBeDefined();
});

it.each([
  ["the feed", OFFERS_KEY, { isFeed: true }],
  ["reference data", queryScopes.reference, undefined],
])("keeps %s when newer queries fill the cache", async (_description, queryKey, meta) => {
  await queryClient.fetchQuery({ queryKey, meta, queryFn: () => "x".repeat(30_000) });
  addLargeQueries();

  expect((await saveAndRestore()).getQueryData(queryKey)).toHaveLength(30_000);
});

it.each([
  ["timeout", "success"],
  ["not_found", undefined],
])("restores a query whose refetch failed with code=%s with status=%s", async (code, expectedStatus) => {
  queryClient.setQueryData(OFFERS_KEY, "offers");
  await queryClient.prefetchQuery({
    queryKey: OFFERS_KEY,
    staleTime: 0,
    queryFn: () => Promise.reject(new ApiError(code)),
  });

  expect((await saveAndRestore()).getQueryState(OFFERS_KEY)?.status).toBe(expectedStatus);
});

it("keeps a restored query that no screen has used for an hour", async () => {
  queryClient.setQueryData(OFFERS_KEY, "offers");
  const restoredClient = await saveAndRestore();

  jest.advanceTimersByTime(HOUR_MS);

  expect(restoredClient.getQueryData(OFFERS_KEY)).toBe("offers");
});

it("drops data older than a day", async () => {
  queryClient.setQueryData(OFFERS_KEY, "offers", { updatedAt: Date.now() - 25 * HOUR_MS });

  expect((await saveAndRestore()).getQueryData(OFFERS_KEY)).toBeUndefined();
});
