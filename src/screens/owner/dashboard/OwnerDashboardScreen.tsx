// SCAFFOLD
import type { StaticScreenProps } from "@react-navigation/native";
import type { ReactNode } from "react";

export function OwnerDashboardScreen(_props: StaticScreenProps<{ restaurantId?: string } | undefined>): ReactNode {
  return null;
}
