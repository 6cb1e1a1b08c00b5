import type { OwnedRestaurant } from "@/api/ownedRestaurants";
import { useOwnerStore } from "@/stores/ownerStore";

import { useOwnedRestaurantsQuery } from "./ownedRestaurants";

/** Returns the restaurant that the owner last selected, or else their first one. */
export function useSelectedRestaurant(): OwnedRestaurant | undefined {
  const restaurants = useOwnedRestaurantsQuery().data;
  const selectedId = useOwnerStore((state) => state.selectedRestaurantId);
  return restaurants?.find((restaurant) => restaurant.id === selectedId) ?? restaurants?.[0];
}
