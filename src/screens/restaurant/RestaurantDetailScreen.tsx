// SCAFFOLD
import type { StaticScreenProps } from "@react-navigation/native";
import type { ReactNode } from "react";

export function RestaurantDetailScreen(
  _props: StaticScreenProps<{ restaurantId: string; menuItemId?: string }>,
): ReactNode {
  return null;
}
