import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { Text } from "@/components/ui/Text";
import { TextLink } from "@/components/ui/TextLink";
import { useSendCodeMutation } from "@/hooks/auth";
import { useCurrentTime } from "@/hooks/useCurrentTime";
import { useIsOnline } from "@/hooks/useIsOnline";
import { showErrorToast, showToast } from "@/stores/toastStore";
import { getCurrentTime } from "@/utils/clock";

// Under a minute, because the countdown is formatted as "0:ss".
const RESEND_DELAY_SECONDS = 45;

interface ResendLinkProps {
  email: string;
  /** Skips the countdown. */
  isCodeExpired: boolean;
  onResent: () => void;
}

export function ResendLink({ email, isCodeExpired, onResent }: ResendLinkProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { mutate: sendCode, isPending } = useSendCodeMutation();
  const [sentAt, setSentAt] = useState(getCurrentTime);
  const elapsedSeconds = Math.round((useCurrentTime(1000).getTime() - sentAt.getTime()) / 1000);
  const remainingSeconds = RESEND_DELAY_SECONDS - elapsedSeconds;

  function restartCountdown(): void {
    setSentAt(getCurrentTime());
    showToast({ tone: "success", message: t("auth.code.resent") });
    onResent();
  }

  if (remainingSeconds > 0 && !isCodeExpired) {
    return (
      <Text variant="caption" color="textMuted">
        {t("auth.code.resendIn", { time: `0:${String(remainingSeconds).padStart(2, "0")}` })}
      </Text>
    );
  }
  return (
    <TextLink
      label={t("auth.code.resend")}
      disabled={!isOnline || isPending}
      onPress={() => sendCode(email, { onSuccess: restartCountdown, onError: showErrorToast })}
    />
  );
}
