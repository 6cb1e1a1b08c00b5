import { useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";

import { useAuthStore } from "@/stores/authStore";
import { requestConfirmation } from "@/stores/confirmationStore";

import { useRequireSignIn } from "./useRequireSignIn";

/** Offers sign-in when the server ends the session. Otherwise the user's notifications would stop unexplained. */
export function useSessionExpiryNotice(): void {
  const { t } = useTranslation();
  const requireSignIn = useRequireSignIn();
  const hasSessionExpired = useAuthStore((state) => state.hasSessionExpired);

  const showNotice = useEffectEvent(async () => {
    useAuthStore.setState({ hasSessionExpired: false });
    const texts = t("auth.sessionExpired", { returnObjects: true });
    if (await requestConfirmation({ ...texts, illustration: "wave" })) requireSignIn();
  });

  useEffect(() => {
    if (hasSessionExpired) void showNotice();
  }, [hasSessionExpired]);
}
