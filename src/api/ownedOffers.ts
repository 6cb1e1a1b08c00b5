import { callPrivateApi, type QueryOf } from "./request";
import type { Schemas } from "./types";

export type OwnedOffer = Schemas["OfferRead"];
export type OfferState = Schemas["OfferState"];
export type OwnedOfferPage = Schemas["Page_OfferRead_"];

/** `id` identifies the sale or the copy, so a retry with the same `id` creates no second one. */
export interface OfferCommand {
  offerId: string;
  id: string;
}

export function listOwnedOffers(
  restaurantId: string,
  query: QueryOf<"/me/restaurants/{restaurant_id}/offers">,
): Promise<OwnedOfferPage> {
  return callPrivateApi("get", "/me/restaurants/{restaurant_id}/offers", {
    path: { restaurant_id: restaurantId },
    query,
  });
}

export function countOwnedOffers(restaurantId: string): Promise<Schemas["OfferCountsRead"]> {
  return callPrivateApi("get", "/me/restaurants/{restaurant_id}/offer-counts", {
    path: { restaurant_id: restaurantId },
  });
}

export function listOwnedDailyDishes(restaurantId: string): Promise<OwnedOffer[]> {
  return callPrivateApi("get", "/me/restaurants/{restaurant_id}/daily-dishes", {
    path: { restaurant_id: restaurantId },
  });
}

export function getOwnedOffer(offerId: string): Promise<OwnedOffer> {
  return callPrivateApi("get", "/me/offers/{offer_id}", { path: { offer_id: offerId } });
}

export function createOffer(body: Schemas["OfferCreate"]): Promise<OwnedOffer> {
  return callPrivateApi("post", "/offers", { body });
}

export function updateOffer(offerId: string, body: Schemas["OfferUpdate"]): Promise<OwnedOffer> {
  return callPrivateApi("patch", "/offers/{offer_id}", { path: { offer_id: offerId }, body });
}

export function deleteOffer(offerId: string): Promise<void> {
  return callPrivateApi("delete", "/offers/{offer_id}", { path: { offer_id: offerId } });
}

export function publishOffer(offerId: string): Promise<OwnedOffer> {
  return callPrivateApi("post", "/offers/{offer_id}/publish", { path: { offer_id: offerId } });
}

export function withdrawOffer(offerId: string): Promise<OwnedOffer> {
  return callPrivateApi("post", "/offers/{offer_id}/withdraw", { path: { offer_id: offerId } });
}

export function recordSale({ offerId, id }: OfferCommand): Promise<OwnedOffer> {
  return callPrivateApi("post", "/offers/{offer_id}/sales", { path: { offer_id: offerId }, body: { id } });
}

export function duplicateOffer({ offerId, id }: OfferCommand): Promise<OwnedOffer> {
  return callPrivateApi("post", "/offers/{offer_id}/duplicate", { path: { offer_id: offerId }, body: { id } });
}
