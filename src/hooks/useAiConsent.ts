import { useTranslation } from "react-i18next";

import { requestConfirmation } from "@/stores/confirmationStore";
import { showErrorToast } from "@/stores/toastStore";

import { useUpdateUserMutation, useUserQuery } from "./user";

/** The returned function asks once per account, and resolves to whether content may be sent to the model. */
export function useRequestAiConsent(): () => Promise<boolean> {
  const { t } = useTranslation();
  const hasAiConsent = useUserQuery().data?.hasAiConsent;
  const updateUser = useUpdateUserMutation();

  return async () => {
    if (hasAiConsent) return true;
    const isAllowed = await requestConfirmation({
      illustration: "sparkles",
      title: t("form.aiConsent.title"),
      message: t("form.aiConsent.message"),
      confirmLabel: t("form.aiConsent.allow"),
      cancelLabel: t("form.aiConsent.decline"),
    });
    if (!isAllowed) return false;
    try {
      await updateUser.mutateAsync({ hasAiConsent: true });
      return true;
    } catch (error) {
      showErrorToast(error);
      return false;
    }
  };
}
