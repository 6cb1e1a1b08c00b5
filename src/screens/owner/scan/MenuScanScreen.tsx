// SCAFFOLD
import type { StaticScreenProps } from "@react-navigation/native";
import type { ReactNode } from "react";

export function MenuScanScreen(_props: StaticScreenProps<{ restaurantId: string }>): ReactNode {
  return null;
}
