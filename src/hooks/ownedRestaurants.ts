import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from "@tanstack/react-query";
import { useState } from "react";

import {
  createRestaurant,
  listOwnedRestaurants,
  type OwnedRestaurant,
  publishRestaurant,
  unpublishRestaurant,
  updateRestaurant,
} from "@/api/ownedRestaurants";
import { queryScopes } from "@/api/queryClient";
import { createResourceWriter } from "@/api/resourceWriter";
import type { Schemas } from "@/api/types";
import { upsertById } from "@/utils/upsertById";

import { useUserQuery } from "./user";

const RESTAURANTS_KEY = [...queryScopes.owner, "restaurants"];

export type RestaurantFields = Omit<Schemas["RestaurantCreate"], "id">;

type RestaurantMutation<Variables> = UseMutationResult<OwnedRestaurant, Error, Variables>;

/** Has no data unless the user is an owner. */
export function useOwnedRestaurantsQuery(): UseQueryResult<OwnedRestaurant[]> {
  const isOwner = useUserQuery().data?.role === "owner";
  return useQuery({ queryKey: RESTAURANTS_KEY, queryFn: listOwnedRestaurants, enabled: isOwner });
}

export function useOwnedRestaurant(restaurantId: string | undefined): OwnedRestaurant | undefined {
  return useOwnedRestaurantsQuery().data?.find(({ id }) => id === restaurantId);
}

function useRestaurantMutation<Variables>(
  mutationFn: (variables: Variables) => Promise<OwnedRestaurant>,
): RestaurantMutation<Variables> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess(saved) {
      queryClient.setQueryData<OwnedRestaurant[]>(RESTAURANTS_KEY, (restaurants = []) =>
        upsertById(restaurants, saved),
      );
    },
    // A request that timed out may still have been applied.
    onSettled() {
      void queryClient.invalidateQueries({ queryKey: RESTAURANTS_KEY });
      void queryClient.invalidateQueries({ queryKey: queryScopes.discovery });
    },
  });
}

/** Reads `id` and `initialFields` on the first render only. A new restaurant has no `initialFields`. */
export function useSaveRestaurantMutation(
  id: string,
  initialFields: RestaurantFields | undefined,
): RestaurantMutation<RestaurantFields> {
  const [writeRestaurant] = useState(() =>
    createResourceWriter({
      initialFields,
      create: (fields) => createRestaurant({ id, ...fields }),
      update: (changes) => updateRestaurant(id, changes),
    }),
  );
  return useRestaurantMutation(writeRestaurant);
}

export function usePublishRestaurantMutation(): RestaurantMutation<string> {
  return useRestaurantMutation(publishRestaurant);
}

export function useUnpublishRestaurantMutation(): RestaurantMutation<string> {
  return useRestaurantMutation(unpublishRestaurant);
}
