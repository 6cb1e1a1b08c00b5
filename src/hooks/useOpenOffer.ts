import { useNavigation } from "@react-navigation/native";
import { useCallback } from "react";

/** Returns a stable function, so that memoized cards do not re-render with their list. */
export function useOpenOffer(): (offerId: string) => void {
  const navigation = useNavigation();
  return useCallback((offerId) => navigation.navigate("OfferDetail", { offerId }), [navigation]);
}
