import { StackActions, useNavigation } from "@react-navigation/native";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { FormScreen } from "@/components/layout/FormScreen";
import { ScreenIntro } from "@/components/layout/ScreenIntro";
import { Button } from "@/components/ui/Button";
import { Field } from "@/components/ui/Field";
import { GroupedCard } from "@/components/ui/GroupedCard";
import { spacing } from "@/constants/layout";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useUpdateUserMutation } from "@/hooks/user";
import { useRequireSignIn } from "@/hooks/useRequireSignIn";
import { useIsSignedIn } from "@/stores/authStore";
import { showErrorToast } from "@/stores/toastStore";

import { IllustratedRow } from "./IllustratedRow";
import { TermsCheckbox } from "./TermsCheckbox";

const BENEFITS = [
  { textKey: "offers", illustration: "clock", tint: "orangeTint" },
  { textKey: "followers", illustration: "location", tint: "greenTint" },
  { textKey: "menu", illustration: "camera", tint: "blueTint" },
] as const;

export function BecomeOwnerScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const isSignedIn = useIsSignedIn();
  const requireSignIn = useRequireSignIn();
  const { mutate: updateUser, isPending } = useUpdateUserMutation();
  const [hasAcceptedTerms, setHasAcceptedTerms] = useState(false);
  const [hasSubmitted, setHasSubmitted] = useState(false);

  function becomeOwner(): void {
    updateUser(
      { role: "owner", hasAcceptedTerms: true },
      { onSuccess: () => navigation.dispatch(StackActions.replace("OwnerDashboard")), onError: showErrorToast },
    );
  }

  function submitForm(): void {
    setHasSubmitted(true);
    if (hasAcceptedTerms) requireSignIn(becomeOwner);
  }

  return (
    <FormScreen
      footer={
        <View style={styles.footer}>
          <Field error={hasSubmitted && !hasAcceptedTerms ? t("profile.becomeOwner.termsRequired") : undefined}>
            <TermsCheckbox isChecked={hasAcceptedTerms} onChange={setHasAcceptedTerms} />
          </Field>
          <Button
            label={t(isSignedIn ? "profile.becomeOwner.submit" : "profile.becomeOwner.submitAsGuest")}
            isLoading={isPending}
            disabled={!isOnline}
            onPress={submitForm}
          />
        </View>
      }
    >
      <ScreenIntro illustration="cook" title={t("profile.becomeOwner.title")}>
        {t("profile.becomeOwner.message")}
      </ScreenIntro>
      <GroupedCard isOutlined>
        {BENEFITS.map(({ textKey, ...rowProps }) => (
          <IllustratedRow
            key={textKey}
            title={t(`profile.becomeOwner.${textKey}.title`)}
            message={t(`profile.becomeOwner.${textKey}.message`)}
            {...rowProps}
          />
        ))}
      </GroupedCard>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  footer: { flex: 1, gap: spacing.sm },
});
