import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { hasErrorCode } from "@/api/errors";
import { FormScreen } from "@/components/layout/FormScreen";
import { ScreenIntro } from "@/components/layout/ScreenIntro";
import { Button } from "@/components/ui/Button";
import { TextField } from "@/components/ui/TextField";
import { TextLink } from "@/components/ui/TextLink";
import { useSendCodeMutation } from "@/hooks/auth";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useOpenPublicPage } from "@/hooks/useOpenPublicPage";

import { describeFailure } from "./describeFailure";

interface EmailStepProps {
  email: string;
  onChangeEmail: (email: string) => void;
  onContinue: (recipient: string) => void;
}

export function EmailStep({ email, onChangeEmail, onContinue }: EmailStepProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const openPublicPage = useOpenPublicPage();
  const { mutate: sendCode, error, isPending, reset } = useSendCodeMutation();
  const failure = error && describeFailure(error);
  const recipient = email.trim().toLowerCase();
  // After a timeout the email can still arrive, and under a rate limit an earlier code is still valid.
  const canHaveCode = hasErrorCode(error, "timeout") || hasErrorCode(error, "rate_limited");

  function submitEmail(): void {
    if (isOnline && !isPending) sendCode(recipient, { onSuccess: () => onContinue(recipient) });
  }

  function changeEmail(text: string): void {
    if (error) reset();
    onChangeEmail(text);
  }

  return (
    <FormScreen
      footer={
        <Button
          label={t(failure?.isRetryable ? "common.retry" : "auth.email.submit")}
          isExpanded
          isLoading={isPending}
          disabled={!isOnline}
          onPress={submitEmail}
        />
      }
    >
      <ScreenIntro illustration="wave" title={t("auth.email.title")}>
        {t("auth.email.message")}
      </ScreenIntro>
      <TextField
        autoFocus
        label={t("auth.email.label")}
        placeholder={t("auth.email.placeholder")}
        icon="mail-outline"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        submitBehavior="submit"
        value={email}
        error={failure?.message}
        hint={isOnline ? undefined : t("auth.offline")}
        isInvalid={failure?.fieldErrorCode !== undefined}
        onChangeText={changeEmail}
        onSubmitEditing={submitEmail}
      />
      <View style={styles.links}>
        {canHaveCode && (
          <TextLink
            label={t("auth.email.enterExistingCode")}
            icon="keypad-outline"
            onPress={() => onContinue(recipient)}
          />
        )}
        <TextLink
          label={t("auth.email.privacy")}
          icon="shield-checkmark-outline"
          onPress={() => openPublicPage("privacy")}
        />
      </View>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  links: { alignItems: "flex-start" },
});
