import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { FormScreen } from "@/components/layout/FormScreen";
import { ScreenIntro } from "@/components/layout/ScreenIntro";
import { Button } from "@/components/ui/Button";
import { GroupedCard } from "@/components/ui/GroupedCard";
import { Text } from "@/components/ui/Text";
import { useDeleteAccountMutation } from "@/hooks/auth";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useUserQuery } from "@/hooks/user";
import { requestConfirmation } from "@/stores/confirmationStore";
import { showErrorToast, showToast } from "@/stores/toastStore";

import { IllustratedRow } from "./IllustratedRow";

const OWNER_DATA = [
  { textKey: "activity", illustration: "heart", tint: "pinkTint" },
  { textKey: "restaurants", illustration: "cook", tint: "orangeTint" },
  { textKey: "identity", illustration: "mail", tint: "blueTint" },
] as const;
const DINER_DATA = OWNER_DATA.filter(({ textKey }) => textKey !== "restaurants");

export function DeleteAccountScreen(): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  // While the role is unknown, the warning about restaurants stays.
  const deletedData = useUserQuery().data?.role === "diner" ? DINER_DATA : OWNER_DATA;
  const { mutateAsync: deleteAccount, isPending } = useDeleteAccountMutation();

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t("profile.deleteAccount.confirmTitle"),
      message: t("profile.deleteAccount.confirmMessage"),
      confirmLabel: t("profile.deleteAccount.confirm"),
      cancelLabel: t("profile.deleteAccount.cancel"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    // The navigator removes this screen when the session ends.
    await deleteAccount();
    showToast({ tone: "success", message: t("profile.deleteAccount.done") });
  }

  return (
    <FormScreen
      footer={
        <Button
          label={t("profile.deleteAccount.action")}
          variant="danger"
          isExpanded
          isLoading={isPending}
          disabled={!isOnline}
          onPress={() => confirmDeletion().catch(showErrorToast)}
        />
      }
    >
      <ScreenIntro illustration="trash" title={t("profile.deleteAccount.title")}>
        {t("profile.deleteAccount.message")}
      </ScreenIntro>
      <GroupedCard isOutlined>
        {deletedData.map(({ textKey, ...rowProps }) => (
          <IllustratedRow
            key={textKey}
            title={t(`profile.deleteAccount.${textKey}.title`)}
            message={t(`profile.deleteAccount.${textKey}.message`)}
            {...rowProps}
          />
        ))}
      </GroupedCard>
      <Text variant="caption" color="textMuted">
        {t("profile.deleteAccount.note")}
      </Text>
    </FormScreen>
  );
}
