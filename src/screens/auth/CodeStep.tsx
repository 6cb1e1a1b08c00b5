import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { FormScreen } from "@/components/layout/FormScreen";
import { ScreenIntro } from "@/components/layout/ScreenIntro";
import { Button } from "@/components/ui/Button";
import { Field } from "@/components/ui/Field";
import { Text } from "@/components/ui/Text";
import { TextLink } from "@/components/ui/TextLink";
import { spacing } from "@/constants/layout";
import { useSignInMutation } from "@/hooks/auth";
import { useBackOverride } from "@/hooks/useBackOverride";
import { useIsOnline } from "@/hooks/useIsOnline";

import { CodeInput } from "./CodeInput";
import { describeFailure } from "./describeFailure";
import { CODE_LENGTH, parseCode } from "./parseCode";
import { ResendLink } from "./ResendLink";

export function CodeStep({ email, onBack }: { email: string; onBack: () => void }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { mutate: signIn, error, isPending, reset } = useSignInMutation();
  const [code, setCode] = useState("");
  const failure = error && describeFailure(error);
  useBackOverride(onBack);

  function clearRefusedCode(signInError: Error): void {
    if (describeFailure(signInError).fieldErrorCode) setCode("");
  }

  function submitCode(completeCode: string): void {
    signIn({ email, code: completeCode }, { onError: clearRefusedCode });
  }

  function changeCode(text: string): void {
    if (isPending) return;
    const nextCode = parseCode(text);
    setCode(nextCode);
    if (nextCode.length === CODE_LENGTH) submitCode(nextCode);
    else reset();
  }

  return (
    <FormScreen
      onDismiss={onBack}
      footer={
        (isPending || failure?.isRetryable) && (
          <Button
            label={t(isPending ? "auth.code.verifying" : "common.retry")}
            isExpanded
            isLoading={isPending}
            disabled={!isOnline}
            onPress={() => submitCode(code)}
          />
        )
      }
    >
      <ScreenIntro illustration="mail" title={t("auth.code.title")}>
        {t("auth.code.sentTo")} <Text variant="bodyStrong">{email}</Text>. {t("auth.code.validity")}
      </ScreenIntro>
      <View>
        <Field error={failure?.message} hint={isOnline ? undefined : t("auth.offline")}>
          <CodeInput code={code} isInvalid={failure?.fieldErrorCode !== undefined} onChangeText={changeCode} />
        </Field>
        <View style={styles.links}>
          <ResendLink
            email={email}
            isCodeExpired={failure?.fieldErrorCode === "code_expired"}
            onResent={() => changeCode("")}
          />
          <TextLink label={t("auth.code.changeEmail")} onPress={onBack} />
        </View>
      </View>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: spacing.lg,
  },
});
