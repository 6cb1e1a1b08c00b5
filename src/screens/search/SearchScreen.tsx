// SCAFFOLD
import type { StaticScreenProps } from "@react-navigation/native";
import type { ReactNode } from "react";

export function SearchScreen(
  _props: StaticScreenProps<{ target?: "dish" | "restaurant"; action?: "focus" | "filters" } | undefined>,
): ReactNode {
  return null;
}
