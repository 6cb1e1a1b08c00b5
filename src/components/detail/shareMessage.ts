import type { RestaurantSummary } from "@/api/discovery";
import { buildDirectionsUrl } from "@/services/directions/directions";

/** Uses Google's link, which opens on any recipient's phone. */
export function buildRestaurantShareMessage(restaurant: RestaurantSummary): string {
  return `${restaurant.name}, ${restaurant.address}\n${buildDirectionsUrl("google", restaurant)}`;
}
