import { keepPreviousData, skipToken, useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useDebounce } from "use-debounce";

import { describeLocation, type GeocodeResult, type ReverseGeocodeResult, searchLocations } from "@/api/geocode";
import { queryScopes } from "@/api/queryClient";
import type { Coordinates } from "@/constants/geography";
import { useOrigin } from "@/stores/locationStore";

const DEBOUNCE_MS = 250;
const STALE_TIME_MS = 60 * 60_000;

/** Searches localities and addresses, debounced, keeping the last results meanwhile. "" lists the main cities. */
export function useGeocodeQuery(text: string, { enabled = true } = {}): UseQueryResult<GeocodeResult[]> {
  const [q] = useDebounce(text.trim(), DEBOUNCE_MS);
  const origin = useOrigin();
  const params = q ? { q, ...origin } : {};
  return useQuery({
    queryKey: [...queryScopes.reference, "geocode", params],
    queryFn: ({ signal }) => searchLocations(params, signal),
    placeholderData: keepPreviousData,
    enabled,
  });
}

/** Names the place at `coordinates`. Null disables the query. */
export function useReverseGeocodeQuery(coordinates: Coordinates | null): UseQueryResult<ReverseGeocodeResult> {
  return useQuery({
    queryKey: [...queryScopes.reference, "reverseGeocode", coordinates],
    queryFn: coordinates ? ({ signal }) => describeLocation(coordinates, signal) : skipToken,
    staleTime: STALE_TIME_MS,
  });
}
