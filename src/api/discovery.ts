import type { Coordinates } from "@/constants/geography";

import { callPublicApi, type QueryOf } from "./request";
import type { Schemas } from "./types";

export type OfferSummary = Schemas["OfferSummary"];
export type OfferDetail = Schemas["OfferDetail"];
export type RestaurantSummary = Schemas["RestaurantSummary"];
export type RestaurantDetail = Schemas["RestaurantDetail"];
export type MenuItemSummary = Schemas["MenuItemSummary"];
export type PublicMenu = Schemas["PublicMenu"];

export function listOffers(query: QueryOf<"/offers">, signal: AbortSignal): Promise<Schemas["Page_OfferSummary_"]> {
  return callPublicApi("get", "/offers", { query, signal });
}

export function listRestaurants(
  query: QueryOf<"/restaurants">,
  signal: AbortSignal,
): Promise<Schemas["Page_RestaurantSummary_"]> {
  return callPublicApi("get", "/restaurants", { query, signal });
}

export function listMenuItems(
  query: QueryOf<"/menu-items">,
  signal: AbortSignal,
): Promise<Schemas["Page_MenuItemSummary_"]> {
  return callPublicApi("get", "/menu-items", { query, signal });
}

export function getOffer(offerId: string, origin: Coordinates, signal: AbortSignal): Promise<OfferDetail> {
  return callPublicApi("get", "/offers/{offer_id}", { path: { offer_id: offerId }, query: origin, signal });
}

export function getRestaurant(
  restaurantId: string,
  origin: Coordinates,
  signal: AbortSignal,
): Promise<RestaurantDetail> {
  return callPublicApi("get", "/restaurants/{restaurant_id}", {
    path: { restaurant_id: restaurantId },
    query: origin,
    signal,
  });
}

export function getPublicMenu(restaurantId: string, signal: AbortSignal): Promise<PublicMenu> {
  return callPublicApi("get", "/restaurants/{restaurant_id}/menu", { path: { restaurant_id: restaurantId }, signal });
}
