import { CommonActions, useNavigation } from "@react-navigation/native";
import { useEffect } from "react";

import { selectRestaurant } from "@/stores/ownerStore";

/** Selects the restaurant that the route's `restaurantId` param names. */
export function useRestaurantParam(restaurantId: string | undefined): void {
  const navigation = useNavigation();
  useEffect(() => {
    if (!restaurantId) return;
    selectRestaurant(restaurantId);
    // Cleared, so that the same id takes effect again after the owner has switched restaurants.
    navigation.dispatch(CommonActions.setParams({ restaurantId: undefined }));
  }, [restaurantId, navigation]);
}
