import type { UseInfiniteQueryResult } from "@tanstack/react-query";
import { useMemo } from "react";

import type { OfferSummary } from "@/api/discovery";
import { useCategoriesQuery } from "@/hooks/categories";
import { useMenuItemsQuery, useOffersQuery, useRestaurantsQuery } from "@/hooks/discovery";
import { useUnexpiredOffers } from "@/hooks/useDeadlines";
import type { NearbyParams } from "@/hooks/useNearbyParams";
import { refreshOrigin } from "@/hooks/useOriginRefresh";

import { buildFeedRows, FALLBACK_ROWS, type FeedRow } from "./feedRows";
import { useArrivalTimes } from "./offerArrivals";

const MENU_ITEM_LIMIT = 10;
const RESTAURANT_LIMIT = 5;

export interface HomeFeed {
  rows: FeedRow[];
  offersQuery: UseInfiniteQueryResult<OfferSummary[]>;
  refetch: () => Promise<unknown>;
}

export function useHomeFeed(params: NearbyParams): HomeFeed {
  const categoriesQuery = useCategoriesQuery();
  const offersQuery = useOffersQuery(params);
  const dailyDishesQuery = useOffersQuery({ ...params, isDailyDish: true });
  const menuItemsQuery = useMenuItemsQuery({ ...params, onePerRestaurant: true, limit: MENU_ITEM_LIMIT });
  const offers = useUnexpiredOffers(offersQuery.data);
  const dailyDishes = useUnexpiredOffers(dailyDishesQuery.data);
  const arrivalTimes = useArrivalTimes(offersQuery, params);
  const isEmpty = offersQuery.data !== undefined && offers.length === 0;
  const restaurantsQuery = useRestaurantsQuery({ ...params, limit: RESTAURANT_LIMIT }, { enabled: isEmpty });

  const menuItems = menuItemsQuery.data;
  const restaurants = restaurantsQuery.data;
  const rows = useMemo(
    () => buildFeedRows({ offers, arrivalTimes, dailyDishes, menuItems, restaurants }),
    [offers, arrivalTimes, dailyDishes, menuItems, restaurants],
  );
  // The skeleton stays until the queries that decide the top of the layout have answered, so that nothing jumps.
  const layoutQueries = isEmpty ? [menuItemsQuery, restaurantsQuery] : [dailyDishesQuery];
  const isLayoutPending = layoutQueries.some((query) => query.isLoading && !query.isFetched);
  // A cached list whose offers have all ended is no evidence that nothing is nearby.
  const isEmptinessUnconfirmed = isEmpty && offersQuery.data.length > 0 && offersQuery.isFetching;
  const hasContent = offersQuery.data !== undefined && !isLayoutPending && !isEmptinessUnconfirmed;

  function refetch(): Promise<unknown> {
    void refreshOrigin();
    const queries = [categoriesQuery, offersQuery, dailyDishesQuery, menuItemsQuery, restaurantsQuery];
    return Promise.all(queries.filter((query) => query.isEnabled).map((query) => query.refetch()));
  }

  return { rows: hasContent ? rows : FALLBACK_ROWS, offersQuery, refetch };
}
