import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { signOut } from "@/api/auth";
import { ListRow } from "@/components/ui/ListRow";
import { useIsOnline } from "@/hooks/useIsOnline";
import { usePushPermission } from "@/hooks/usePushPermission";
import { useUpdateUserMutation, useUserQuery } from "@/hooks/user";
import { requestConfirmation } from "@/stores/confirmationStore";
import { showErrorToast, showToast } from "@/stores/toastStore";

import { OptionRow } from "./OptionRow";
import { SettingsSection } from "./SettingsSection";

export function AccountSection(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const user = useUserQuery().data;
  const { mutate: updateUser } = useUpdateUserMutation();
  const { registration } = usePushPermission();

  async function confirmSignOut(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      illustration: "wave",
      title: t("profile.signOut.title"),
      message: t(isOnline ? "profile.signOut.message" : "profile.signOut.offlineMessage"),
      confirmLabel: t("profile.signOut.confirm"),
    });
    if (!isConfirmed) return;
    await signOut(registration?.pushToken);
    showToast({ tone: "info", message: t("profile.signOut.done") });
  }

  return (
    <SettingsSection title={t("profile.account.title")}>
      {user && (
        <OptionRow
          icon="sparkles-outline"
          label={t("profile.account.aiConsent")}
          message={t("form.aiConsent.message")}
          options={[
            { value: true, label: t("profile.on") },
            { value: false, label: t("profile.off") },
          ]}
          value={user.hasAiConsent}
          disabled={!isOnline}
          onChange={(hasAiConsent) => updateUser({ hasAiConsent }, { onError: showErrorToast })}
        />
      )}
      <ListRow
        icon="log-out-outline"
        label={t("profile.signOut.action")}
        onPress={() => confirmSignOut().catch(showErrorToast)}
      />
      <ListRow
        icon="trash-outline"
        label={t("profile.deleteAccount.action")}
        isDestructive
        onPress={() => navigation.navigate("DeleteAccount")}
      />
    </SettingsSection>
  );
}
