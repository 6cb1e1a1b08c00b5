import { useIsFocused, useNavigation } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Language } from "@/api/types";
import { Button } from "@/components/ui/Button";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { radii, spacing } from "@/constants/layout";
import { createStylesHook } from "@/contexts/ThemeContext";
import { updatePreferences, usePreferencesStore } from "@/stores/preferencesStore";

import { BrandHero } from "./BrandHero";
import { OnboardingLayout } from "./OnboardingLayout";

export function LanguageScreen(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const isFocused = useIsFocused();

  return (
    <OnboardingLayout hero={<BrandHero />}>
      {isFocused && <StatusBar style="light" />}
      <View style={styles.heading}>
        <Text role="heading" variant="title">
          {t("onboarding.tagline")}
        </Text>
        <Text color="textMuted">{t("onboarding.chooseLanguage")}</Text>
      </View>
      <View role="radiogroup" aria-label={t("onboarding.chooseLanguage")} style={styles.options}>
        <LanguageOption language="sq" />
        <LanguageOption language="en" />
      </View>
      <Button label={t("common.continue")} onPress={() => navigation.navigate("OnboardingLocation")} />
    </OnboardingLayout>
  );
}

function LanguageOption({ language }: { language: Language }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isSelected = usePreferencesStore((state) => state.language === language);
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={() => updatePreferences({ language })}
      style={[styles.option, isSelected && styles.selectedOption]}
    >
      <Text variant="heading">{t(`common.languages.${language}`)}</Text>
      <Icon
        name={isSelected ? "checkmark-circle" : "ellipse-outline"}
        size={24}
        color={isSelected ? "primary" : "textMuted"}
      />
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  heading: { gap: spacing.xs },
  options: { gap: 10 },
  option: {
    minHeight: 56,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    paddingHorizontal: 14,
    borderWidth: 1.5,
    borderColor: colors.field,
    borderRadius: radii.field,
    backgroundColor: colors.field,
  },
  selectedOption: { borderColor: colors.primary, backgroundColor: colors.surface },
}));
