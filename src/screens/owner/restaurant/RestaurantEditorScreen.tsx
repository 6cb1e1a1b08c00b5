// SCAFFOLD
import type { StaticScreenProps } from "@react-navigation/native";
import type { ReactNode } from "react";

export function RestaurantEditorScreen(_props: StaticScreenProps<{ restaurantId?: string } | undefined>): ReactNode {
  return null;
}
