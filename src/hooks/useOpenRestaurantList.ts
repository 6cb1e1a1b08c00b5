import { useNavigation } from "@react-navigation/native";

/** Returns a function that opens the Search tab on every nearby restaurant. */
export function useOpenRestaurantList(): () => void {
  const navigation = useNavigation();
  return () => navigation.navigate("Tabs", { screen: "Search", params: { target: "restaurant" } }, { pop: true });
}
