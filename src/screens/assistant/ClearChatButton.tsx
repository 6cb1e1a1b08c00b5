import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { IconButton } from "@/components/ui/IconButton";
import { useClearChatMutation } from "@/hooks/chat";
import { requestConfirmation } from "@/stores/confirmationStore";
import { showErrorToast } from "@/stores/toastStore";

export function ClearChatButton({ disabled, onCleared }: { disabled: boolean; onCleared: () => void }): ReactNode {
  const { t } = useTranslation();
  const clearMutation = useClearChatMutation();

  async function clearChat(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      illustration: "trash",
      title: t("assistant.clear.title"),
      message: t("assistant.clear.message"),
      confirmLabel: t("assistant.clear.confirm"),
      isDestructive: true,
    });
    if (isConfirmed) await clearMutation.mutateAsync().then(onCleared, showErrorToast);
  }

  return (
    <IconButton
      icon="trash-outline"
      label={t("assistant.clear.action")}
      variant="plain"
      color="textMuted"
      disabled={disabled || clearMutation.isPending}
      onPress={() => void clearChat()}
    />
  );
}
