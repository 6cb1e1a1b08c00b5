// SCAFFOLD
import type { StaticScreenProps } from "@react-navigation/native";
import type { ReactNode } from "react";

export function OfferDetailScreen(_props: StaticScreenProps<{ offerId: string }>): ReactNode {
  return null;
}
