// SCAFFOLD
import type { ReactNode } from "react";

export function LocalityPickerScreen(): ReactNode {
  return null;
}
