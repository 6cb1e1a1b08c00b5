// SCAFFOLD
import type { ReactNode } from "react";

export function BecomeOwnerScreen(): ReactNode {
  return null;
}
