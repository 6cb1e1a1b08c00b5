import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { CheckboxIcon } from "@/components/ui/CheckboxIcon";
import { Text } from "@/components/ui/Text";
import { TextLink } from "@/components/ui/TextLink";
import { Touchable } from "@/components/ui/Touchable";
import { heights, spacing } from "@/constants/layout";
import { useOpenPublicPage } from "@/hooks/useOpenPublicPage";

interface TermsCheckboxProps {
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

export function TermsCheckbox({ isChecked, onChange }: TermsCheckboxProps): ReactNode {
  const { t } = useTranslation();
  const openPublicPage = useOpenPublicPage();
  return (
    <View style={styles.row}>
      <Touchable role="checkbox" aria-checked={isChecked} onPress={() => onChange(!isChecked)} style={styles.checkbox}>
        <CheckboxIcon isChecked={isChecked} />
        <Text style={styles.label}>{t("profile.becomeOwner.acceptTerms")}</Text>
      </Touchable>
      <TextLink label={t("profile.becomeOwner.readTerms")} hasChevron onPress={() => openPublicPage("terms")} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.lg },
  checkbox: { flex: 1, minHeight: heights.touchTarget, flexDirection: "row", alignItems: "center", gap: spacing.sm },
  label: { flex: 1 },
});
