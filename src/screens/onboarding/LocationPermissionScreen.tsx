// SCAFFOLD
import type { ReactNode } from "react";

export function LocationPermissionScreen(): ReactNode {
  return null;
}
