import { useIsFocused } from "@react-navigation/native";
import {
  keepPreviousData,
  type QueryKey,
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

interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

interface ListOptions {
  enabled?: boolean;
  /** Keeps the previous rows on screen while those for new params load. */
  keepsPreviousData?: boolean;
}

/** A covered screen unsubscribes, so live events refetch its queries only when it is shown again. */
function useScreenQueryOptions(): { subscribed: boolean; gcTime: number } {
  return { subscribed: useIsFocused(), gcTime: OFFLINE_CACHE_TIME_MS };
}

function useNearbyListQuery<Params extends object, Item>(
  resource: string,
  listPage: (params: Params, signal: AbortSignal) => Promise<Page<Item>>,
  params: Params,
  { enabled = true, keepsPreviousData }: ListOptions = {},
): UseInfiniteQueryResult<Item[]> {
  return useInfiniteQuery<Page<Item>, Error, Item[], QueryKey, string | null>({
    ...cursorPaging,
    ...useScreenQueryOptions(),
    queryKey: [...queryScopes.discovery, resource, params],
    queryFn: ({ pageParam, signal }) => listPage({ ...params, cursor: pageParam }, signal),
    select: flattenPages<Item>,
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
    meta: { isFeed: true },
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

// A detail stays on screen while it reloads for a new origin.
export function useOfferQuery(offerId: string): UseQueryResult<OfferDetail> {
  const origin = useOrigin();
  return useQuery({
    ...useScreenQueryOptions(),
    queryKey: [...queryScopes.discovery, "offer", offerId, origin],
    queryFn: ({ signal }) => getOffer(offerId, origin, signal),
    placeholderData: (previous) => (previous?.id === offerId ? previous : undefined),
  });
}

export function useRestaurantQuery(restaurantId: string): UseQueryResult<RestaurantDetail> {
  const origin = useOrigin();
  return useQuery({
    ...useScreenQueryOptions(),
    queryKey: [...queryScopes.discovery, "restaurant", restaurantId, origin],
    queryFn: ({ signal }) => getRestaurant(restaurantId, origin, signal),
    placeholderData: (previous) => (previous?.id === restaurantId ? previous : undefined),
  });
}

export function usePublicMenuQuery(restaurantId: string): UseQueryResult<PublicMenu> {
  return useQuery({
    ...useScreenQueryOptions(),
    queryKey: [...queryScopes.discovery, "menu", restaurantId],
    queryFn: ({ signal }) => getPublicMenu(restaurantId, signal),
  });
}
