import { useIsFocused } from "@react-navigation/native";
import {
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from "@tanstack/react-query";

import {
  getOffer,
  getPublicMenu,
  getRestaurant,
  listMenuItems,
  listOffers,
  listRestaurants,
  type MenuItemSummary,
  type OfferDetail,
  type OfferSummary,
  type PublicMenu,
  type RestaurantDetail,
  type RestaurantSummary,
} from "@/api/discovery";
import { cursorPaging, flattenPages, queryScopes } from "@/api/queryClient";
import { OFFLINE_CACHE_TIME_MS } from "@/api/queryPersistence";
import type { QueryOf } from "@/api/request";
import { useOrigin } from "@/stores/locationStore";

interface ListOptions {
  enabled?: boolean;
  /** Keeps the previous rows on screen while those for new params load. */
  keepsPreviousData?: boolean;
}

/** A covered screen unsubscribes, so live events refetch its queries only when it is shown again. */
function useScreenQueryOptions(): { subscribed: boolean; gcTime: number } {
  return { subscribed: useIsFocused(), gcTime: OFFLINE_CACHE_TIME_MS };
}

function useNearbyListQuery<Params extends { q?: string }, Item>(
  resource: string,
  listPage: (params: Params, signal: AbortSignal) => Promise<{ items: Item[]; nextCursor: string | null }>,
  params: Params,
  { enabled = true, keepsPreviousData }: ListOptions = {},
): UseInfiniteQueryResult<Item[]> {
  return useInfiniteQuery({
    ...cursorPaging,
    ...useScreenQueryOptions(),
    queryKey: [...queryScopes.discovery, resource, params],
    queryFn: ({ pageParam, signal }) => listPage({ ...params, cursor: pageParam }, signal),
    select: flattenPages<Item>,
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
    meta: { isFeed: !params.q },
    enabled,
  });
}

export function useOffersQuery(
  params: QueryOf<"/offers">,
  options?: ListOptions,
): UseInfiniteQueryResult<OfferSummary[]> {
  return useNearbyListQuery("offers", listOffers, params, options);
}

export function useRestaurantsQuery(
  params: QueryOf<"/restaurants">,
  options?: ListOptions,
): UseInfiniteQueryResult<RestaurantSummary[]> {
  return useNearbyListQuery("restaurants", listRestaurants, params, options);
}

export function useMenuItemsQuery(
  params: QueryOf<"/menu-items">,
  options?: ListOptions,
): UseInfiniteQueryResult<MenuItemSummary[]> {
  return useNearbyListQuery("menuItems", listMenuItems, params, options);
}

/** Keeps a detail on screen while it reloads for a new origin. */
function keepAcrossOrigins<Detail extends { id: string }>(id: string): (previous?: Detail) => Detail | undefined {
  return (previous) => (previous?.id === id ? previous : undefined);
}

export function useOfferQuery(offerId: string): UseQueryResult<OfferDetail> {
  const origin = useOrigin();
  return useQuery({
    ...useScreenQueryOptions(),
    queryKey: [...queryScopes.discovery, "offer", offerId, origin],
    queryFn: ({ signal }) => getOffer(offerId, origin, signal),
    placeholderData: keepAcrossOrigins<OfferDetail>(offerId),
  });
}

export function useRestaurantQuery(restaurantId: string): UseQueryResult<RestaurantDetail> {
  const origin = useOrigin();
  return useQuery({
    ...useScreenQueryOptions(),
    queryKey: [...queryScopes.discovery, "restaurant", restaurantId, origin],
    queryFn: ({ signal }) => getRestaurant(restaurantId, origin, signal),
    placeholderData: keepAcrossOrigins<RestaurantDetail>(restaurantId),
  });
}

export function usePublicMenuQuery(restaurantId: string): UseQueryResult<PublicMenu> {
  return useQuery({
    ...useScreenQueryOptions(),
    queryKey: [...queryScopes.discovery, "menu", restaurantId],
    queryFn: ({ signal }) => getPublicMenu(restaurantId, signal),
  });
}
