import { useMemo } from "react";

import type { Coordinates } from "@/constants/geography";
import { useLocationStore, useOrigin } from "@/stores/locationStore";

export interface NearbyParams extends Coordinates {
  radius: number;
  category?: string[];
}

/** Returns the same object until the origin, the radius or the category changes. */
export function useNearbyParams(categoryId?: string): NearbyParams {
  const { lat, lng } = useOrigin();
  const radius = useLocationStore((state) => state.radiusKm);
  return useMemo(
    () => ({ lat, lng, radius, category: categoryId ? [categoryId] : undefined }),
    [lat, lng, radius, categoryId],
  );
}
