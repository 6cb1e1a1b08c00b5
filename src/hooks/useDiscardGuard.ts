import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useRef } from "react";

import { i18n } from "@/i18n";
import { requestConfirmation } from "@/stores/confirmationStore";

export function confirmDiscard(): Promise<boolean> {
  return requestConfirmation({
    title: i18n.t("common.discard.title"),
    message: i18n.t("common.discard.message"),
    confirmLabel: i18n.t("common.discard.confirm"),
    cancelLabel: i18n.t("common.discard.cancel"),
    isDestructive: true,
  });
}

/** Asks before leaving a screen with unsaved changes. Call the returned function after a save to skip the question. */
export function useDiscardGuard(hasChanges: boolean): () => void {
  const navigation = useNavigation();
  const isSavedRef = useRef(false);

  usePreventRemove(hasChanges, async ({ data }) => {
    if (isSavedRef.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  return () => {
    isSavedRef.current = true;
  };
}
