import { BottomSheetModalProvider } from "@gorhom/bottom-sheet";
import type { ReactNode } from "react";

import { ConfirmationHost } from "@/components/layout/ConfirmationHost";
import { ToastHost } from "@/components/layout/ToastHost";

/** Hosts the overlays that cover every screen. */
export function RootLayout({ children }: { children: ReactNode }): ReactNode {
  return (
    <>
      <BottomSheetModalProvider>
        {children}
        <ConfirmationHost />
      </BottomSheetModalProvider>
      <ToastHost />
    </>
  );
}
