import type { BottomSheetModal } from "@gorhom/bottom-sheet";
import { NavigationContext } from "@react-navigation/native";
import { type RefObject, use, useEffect, useEffectEvent, useRef } from "react";
import { Keyboard } from "react-native";

import { useAndroidBack } from "@/hooks/useAndroidBack";
import { hideToast } from "@/stores/toastStore";

interface SheetPresentation {
  modalRef: RefObject<BottomSheetModal | null>;
  handleDismiss: () => void;
}

/** Drives the library's imperative modal from `isOpen`, and calls `onClose` for every other way that it closes. */
export function useSheetPresentation(isOpen: boolean, onClose: () => void): SheetPresentation {
  // Undefined for a sheet outside any screen.
  const navigation = use(NavigationContext);
  const modalRef = useRef<BottomSheetModal>(null);
  const isPresentedRef = useRef(false);
  const requestClose = useEffectEvent(onClose);
  useAndroidBack(isOpen, onClose);

  useEffect(() => {
    if (!isOpen) return;
    const modal = modalRef.current;
    // Both would cover the sheet's buttons.
    Keyboard.dismiss();
    hideToast();
    modal?.present();
    isPresentedRef.current = true;
    return () => {
      // Dismissing a modal that the user already dismissed stops it from opening again.
      if (isPresentedRef.current) modal?.dismiss();
      isPresentedRef.current = false;
    };
  }, [isOpen]);

  useEffect(() => {
    if (!isOpen) return;
    // The sheet is drawn above the navigator, so it would cover the screen that a deep link opens.
    return navigation?.addListener("blur", () => requestClose());
  }, [isOpen, navigation]);

  function handleDismiss(): void {
    if (!isPresentedRef.current) return;
    isPresentedRef.current = false;
    onClose();
  }

  return { modalRef, handleDismiss };
}
