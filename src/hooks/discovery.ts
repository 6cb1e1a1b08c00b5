import { useInfiniteQuery, type UseInfiniteQueryResult, useQuery, type UseQueryResult } from "@tanstack/react-query";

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
import type { QueryOf } from "@/api/request";
import { useOrigin } from "@/stores/locationStore";

export function useOffersQuery(params: QueryOf<"/offers">): UseInfiniteQueryResult<OfferSummary[]> {
  return useInfiniteQuery({
    ...cursorPaging,
    queryKey: [...queryScopes.discovery, "offers", params],
    queryFn: ({ pageParam, signal }) => listOffers({ ...params, cursor: pageParam }, signal),
    select: flattenPages,
  });
}

export function useRestaurantsQuery(params: QueryOf<"/restaurants">): UseInfiniteQueryResult<RestaurantSummary[]> {
  return useInfiniteQuery({
    ...cursorPaging,
    queryKey: [...queryScopes.discovery, "restaurants", params],
    queryFn: ({ pageParam, signal }) => listRestaurants({ ...params, cursor: pageParam }, signal),
    select: flattenPages,
  });
}

export function useMenuItemsQuery(params: QueryOf<"/menu-items">): UseInfiniteQueryResult<MenuItemSummary[]> {
  return useInfiniteQuery({
    ...cursorPaging,
    queryKey: [...queryScopes.discovery, "menuItems", params],
    queryFn: ({ pageParam, signal }) => listMenuItems({ ...params, cursor: pageParam }, signal),
    select: flattenPages,
  });
}

export function useOfferQuery(offerId: string): UseQueryResult<OfferDetail> {
  const origin = useOrigin();
  return useQuery({
    queryKey: [...queryScopes.discovery, "offer", offerId, origin],
    queryFn: ({ signal }) => getOffer(offerId, origin, signal),
  });
}

export function useRestaurantQuery(restaurantId: string): UseQueryResult<RestaurantDetail> {
  const origin = useOrigin();
  return useQuery({
    queryKey: [...queryScopes.discovery, "restaurant", restaurantId, origin],
    queryFn: ({ signal }) => getRestaurant(restaurantId, origin, signal),
  });
}

export function usePublicMenuQuery(restaurantId: string): UseQueryResult<PublicMenu> {
  return useQuery({
    queryKey: [...queryScopes.discovery, "menu", restaurantId],
    queryFn: ({ signal }) => getPublicMenu(restaurantId, signal),
  });
}
