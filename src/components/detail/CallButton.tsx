import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Linking } from "react-native";

import { IconButton } from "@/components/ui/IconButton";
import { showToast } from "@/stores/toastStore";

/** Renders nothing for a restaurant without a phone number. */
export function CallButton({ phone, size }: { phone: string; size?: number }): ReactNode {
  const { t } = useTranslation();
  if (!phone) return null;

  function startCall(): void {
    Linking.openURL(`tel:${phone}`).catch(() =>
      // iOS also rejects when the user cancels its confirmation.
      showToast({ tone: "info", message: t("restaurant.callNotStarted", { phone }) }),
    );
  }

  return (
    <IconButton icon="call-outline" label={t("common.call")} variant="secondary" size={size} onPress={startCall} />
  );
}
