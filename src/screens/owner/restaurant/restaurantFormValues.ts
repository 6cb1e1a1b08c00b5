import type { OwnedRestaurant } from "@/api/ownedRestaurants";
import type { Coordinates } from "@/constants/geography";
import type { RestaurantFields } from "@/hooks/ownedRestaurants";
import { EMPTY_TEXT } from "@/utils/localizedText";

export interface RestaurantFormValues extends Required<Omit<RestaurantFields, "lat" | "lng">> {
  /** Null until the pin is confirmed for the current address. */
  coordinates: Coordinates | null;
}

export function buildRestaurantFormValues(restaurant: OwnedRestaurant | undefined): RestaurantFormValues {
  return {
    coverKey: restaurant?.coverKey ?? null,
    name: restaurant?.name ?? "",
    categoryIds: restaurant?.categoryIds ?? [],
    address: restaurant?.address ?? "",
    coordinates: restaurant ? { lat: restaurant.lat, lng: restaurant.lng } : null,
    hours: restaurant?.hours ?? {},
    phone: restaurant?.phone ?? "",
    description: restaurant?.description ?? EMPTY_TEXT,
  };
}

export function buildRestaurantFields({ coordinates, ...values }: RestaurantFormValues): RestaurantFields {
  if (!coordinates) throw new Error("Expected validated form values, but coordinates=null");
  return { ...values, ...coordinates };
}
