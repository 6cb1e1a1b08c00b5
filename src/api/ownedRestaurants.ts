import { callPrivateApi } from "./request";
import type { Schemas } from "./types";

export type OwnedRestaurant = Schemas["RestaurantRead"];

export function listOwnedRestaurants(): Promise<OwnedRestaurant[]> {
  return callPrivateApi("get", "/me/restaurants", {});
}

export function createRestaurant(body: Schemas["RestaurantCreate"]): Promise<OwnedRestaurant> {
  return callPrivateApi("post", "/restaurants", { body });
}

export function updateRestaurant(id: string, body: Schemas["RestaurantUpdate"]): Promise<OwnedRestaurant> {
  return callPrivateApi("patch", "/restaurants/{restaurant_id}", { path: { restaurant_id: id }, body });
}

export function publishRestaurant(id: string): Promise<OwnedRestaurant> {
  return callPrivateApi("post", "/restaurants/{restaurant_id}/publish", { path: { restaurant_id: id } });
}

export function unpublishRestaurant(id: string): Promise<OwnedRestaurant> {
  return callPrivateApi("post", "/restaurants/{restaurant_id}/unpublish", { path: { restaurant_id: id } });
}
