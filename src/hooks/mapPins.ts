import { useIsFocused } from "@react-navigation/native";
import { hashKey, skipToken, useQuery, type UseQueryResult } from "@tanstack/react-query";

import { listMapPins, type Pin, type PinFilters } from "@/api/mapPins";
import { queryScopes } from "@/api/queryClient";
import type { MapBounds } from "@/services/map/types";

// Short, because every pan can cache another few hundred pins.
const GC_TIME_MS = 60_000;

/** Keeps the previous pins while new `bounds` load, unless `filters` changed too. */
export function useMapPinsQuery(bounds: MapBounds | null, filters: PinFilters): UseQueryResult<Pin[]> {
  const filtersKey = [...queryScopes.discovery, "mapPins", filters];
  return useQuery<Pin[]>({
    queryKey: [...filtersKey, bounds],
    queryFn: bounds ? ({ signal }) => listMapPins({ ...filters, ...bounds }, signal) : skipToken,
    placeholderData: (pins, query) =>
      query && hashKey(query.queryKey.slice(0, -1)) === hashKey(filtersKey) ? pins : undefined,
    subscribed: useIsFocused(),
    gcTime: GC_TIME_MS,
  });
}
