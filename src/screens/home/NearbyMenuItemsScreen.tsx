// SCAFFOLD
import type { ReactNode } from "react";

export function NearbyMenuItemsScreen(): ReactNode {
  return null;
}
