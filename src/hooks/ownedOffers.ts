import { useIsFocused } from "@react-navigation/native";
import {
  type InfiniteData,
  type QueryClient,
  skipToken,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from "@tanstack/react-query";

import {
  countOwnedOffers,
  getOwnedOffer,
  listOwnedDailyDishes,
  listOwnedOffers,
  type OfferCommand,
  type OfferState,
  type OwnedOffer,
  type OwnedOfferPage,
  recordSale,
} from "@/api/ownedOffers";
import { cursorPaging, flattenPages, queryScopes } from "@/api/queryClient";

const OFFERS_KEY = [...queryScopes.owner, "offers"];
const LISTS_KEY = [...OFFERS_KEY, "list"];

/** Lists the offers in every state, latest first, when `state` is omitted. */
export function useOwnedOffersQuery(restaurantId: string, state?: OfferState): UseInfiniteQueryResult<OwnedOffer[]> {
  return useInfiniteQuery({
    queryKey: [...LISTS_KEY, restaurantId, state],
    queryFn: ({ pageParam }) => listOwnedOffers(restaurantId, { state, cursor: pageParam }),
    ...cursorPaging,
    select: flattenPages,
    subscribed: useIsFocused(),
  });
}

export function useOfferCountsQuery(restaurantId: string): UseQueryResult<Record<OfferState, number>> {
  return useQuery({
    queryKey: [...OFFERS_KEY, "counts", restaurantId],
    queryFn: () => countOwnedOffers(restaurantId),
    subscribed: useIsFocused(),
  });
}

export function useOwnedDailyDishesQuery(restaurantId: string): UseQueryResult<OwnedOffer[]> {
  return useQuery({
    queryKey: [...OFFERS_KEY, "dailyDishes", restaurantId],
    queryFn: () => listOwnedDailyDishes(restaurantId),
  });
}

export function useOwnedOfferQuery(offerId: string | undefined): UseQueryResult<OwnedOffer> {
  return useQuery({
    queryKey: [...OFFERS_KEY, "detail", offerId],
    queryFn: offerId ? () => getOwnedOffer(offerId) : skipToken,
    // The editor reads its initial values once, so they must not come from an earlier visit.
    gcTime: 0,
  });
}

export async function invalidateOffers(queryClient: QueryClient): Promise<void> {
  void queryClient.invalidateQueries({ queryKey: queryScopes.discovery });
  await queryClient.invalidateQueries({ queryKey: OFFERS_KEY });
}

/** Runs a write, then refetches the offers. It does so after a failure too, because a timeout can hide a success. */
export function useOfferMutation<Variables, Result>(
  mutationFn: (variables: Variables) => Promise<Result>,
): UseMutationResult<Result, Error, Variables> {
  const queryClient = useQueryClient();
  return useMutation({ mutationFn, onSettled: () => void invalidateOffers(queryClient) });
}

/** Decrements the listed quantity optimistically, so that several sales can be recorded in quick succession. */
export function useRecordSaleMutation(): UseMutationResult<OwnedOffer, Error, OfferCommand> {
  const queryClient = useQueryClient();

  function adjustQuantity(offerId: string, delta: number): void {
    const adjustOffer = (offer: OwnedOffer): OwnedOffer =>
      offer.id === offerId && offer.quantity !== null ? { ...offer, quantity: offer.quantity + delta } : offer;
    queryClient.setQueriesData<InfiniteData<OwnedOfferPage>>(
      { queryKey: LISTS_KEY },
      (data) => data && { ...data, pages: data.pages.map((page) => ({ ...page, items: page.items.map(adjustOffer) })) },
    );
  }

  return useMutation({
    mutationKey: LISTS_KEY,
    mutationFn: recordSale,
    onMutate: async ({ offerId }) => {
      await queryClient.cancelQueries({ queryKey: LISTS_KEY });
      adjustQuantity(offerId, -1);
    },
    onError: (_error, { offerId }) => adjustQuantity(offerId, 1),
    onSettled: () => {
      const isLastPendingSale = queryClient.isMutating({ mutationKey: LISTS_KEY }) === 1;
      if (isLastPendingSale) void invalidateOffers(queryClient);
    },
  });
}
