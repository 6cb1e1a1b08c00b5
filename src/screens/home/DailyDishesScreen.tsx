// SCAFFOLD
import type { ReactNode } from "react";

export function DailyDishesScreen(): ReactNode {
  return null;
}
