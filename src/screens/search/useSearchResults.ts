import type { UseInfiniteQueryResult } from "@tanstack/react-query";

import type { MenuItemSummary, OfferSummary, RestaurantSummary } from "@/api/discovery";
import type { Coordinates } from "@/constants/geography";
import { useMenuItemsQuery, useOffersQuery, useRestaurantsQuery } from "@/hooks/discovery";
import { useUnexpiredOffers } from "@/hooks/useDeadlines";
import type { SearchFilters, SearchTarget } from "@/stores/searchStore";

export interface SearchParams extends Coordinates, SearchFilters {
  q: string | undefined;
  radius: number;
}

export type ResultRow =
  | { kind: "offer"; item: OfferSummary }
  | { kind: "menuItem"; item: MenuItemSummary }
  | { kind: "restaurant"; item: RestaurantSummary };

export interface Results {
  /** Undefined until every list of the search has loaded. */
  rows: ResultRow[] | undefined;
  /** Whether `rows` still belong to the previous search. */
  isStale: boolean;
  /** The query that has failed or is loading, or else the one that holds the next page. */
  query: UseInfiniteQueryResult;
  refetch: () => Promise<unknown>;
}

/** Dish results page through every offer first, and then through the menu items. */
export function useSearchResults(target: SearchTarget, params: SearchParams): Results {
  const isDishSearch = target === "dish";
  // An offer type excludes the dishes that are only on a menu.
  const includesMenuItems = isDishSearch && !params.type;
  // Without `q`, the nearest restaurant's whole menu would fill the list.
  const menuItemParams = { ...params, onePerRestaurant: !params.q };
  const offersQuery = useOffersQuery(params, { enabled: isDishSearch, keepsPreviousData: true });
  const menuItemsQuery = useMenuItemsQuery(menuItemParams, { enabled: includesMenuItems, keepsPreviousData: true });
  const restaurantsQuery = useRestaurantsQuery(params, { enabled: !isDishSearch, keepsPreviousData: true });
  const offers = useUnexpiredOffers(offersQuery.data);

  const firstQuery = isDishSearch ? offersQuery : restaurantsQuery;
  const queries = includesMenuItems ? [firstQuery, menuItemsQuery] : [firstQuery];
  // Offline, the previous search's rows would otherwise stay as if they were this one's.
  const pendingQuery = queries.find((query) => !query.data || (query.isPlaceholderData && query.isPaused));

  function buildRows(): ResultRow[] | undefined {
    if (!isDishSearch) return restaurantsQuery.data?.map((item) => ({ kind: "restaurant", item }));
    const menuItems = includesMenuItems && !offersQuery.hasNextPage ? (menuItemsQuery.data ?? []) : [];
    const offeredIds = new Set(offers.map((offer) => offer.menuItemId));
    return [
      ...offers.map((item): ResultRow => ({ kind: "offer", item })),
      ...menuItems.filter(({ id }) => !offeredIds.has(id)).map((item): ResultRow => ({ kind: "menuItem", item })),
    ];
  }

  return {
    rows: pendingQuery ? undefined : buildRows(),
    isStale: queries.some((query) => query.isPlaceholderData),
    query: pendingQuery ?? queries.find((query) => query.hasNextPage) ?? firstQuery,
    refetch: () => Promise.all(queries.map((query) => query.refetch())),
  };
}
