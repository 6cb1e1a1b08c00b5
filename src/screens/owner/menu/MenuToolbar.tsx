import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { OwnedMenu } from "@/api/ownedMenu";
import { Button } from "@/components/ui/Button";
import { Field } from "@/components/ui/Field";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { Text } from "@/components/ui/Text";
import { heights, radii, SCREEN_MARGIN, spacing } from "@/constants/layout";
import { createStylesHook } from "@/contexts/ThemeContext";
import { useTranslateMenuMutation } from "@/hooks/translation";
import { useRequestAiConsent } from "@/hooks/useAiConsent";
import { useIsOnline } from "@/hooks/useIsOnline";
import { getErrorMessage } from "@/i18n/errorMessages";
import { showToast } from "@/stores/toastStore";

import { countUntranslatedRows } from "./menuRows";

export function MenuToolbar({ menu: { restaurantId, sections } }: { menu: OwnedMenu }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const requestAiConsent = useRequestAiConsent();
  const translation = useTranslateMenuMutation(restaurantId);
  const [progress, setProgress] = useState(0);
  const untranslatedCount = countUntranslatedRows(sections);
  const error = translation.error && untranslatedCount > 0 ? getErrorMessage(translation.error) : undefined;

  async function translateMenu(): Promise<void> {
    if (!(await requestAiConsent())) return;
    setProgress(0);
    translation.mutate(setProgress, {
      onSuccess: () => showToast({ tone: "success", message: t("menuEditor.translation.done") }),
    });
  }

  return (
    <Field error={error} style={styles.toolbar}>
      {translation.isPending ? (
        <View style={styles.progress}>
          <Text variant="captionStrong" color="primary">
            {t("menuEditor.translation.progress")}
          </Text>
          <ProgressBar label={t("menuEditor.translation.progress")} fraction={progress} />
        </View>
      ) : (
        <View style={styles.buttons}>
          {untranslatedCount > 0 && (
            <Button
              label={t("menuEditor.translation.start", { total: untranslatedCount })}
              icon="language"
              variant="tinted"
              isCompact
              disabled={!isOnline}
              style={styles.button}
              onPress={() => void translateMenu()}
            />
          )}
          <Button
            label={t("menuEditor.scan")}
            icon="scan"
            variant="tinted"
            isCompact
            disabled={!isOnline}
            style={styles.button}
            onPress={() => navigation.navigate("MenuScan", { restaurantId })}
          />
        </View>
      )}
    </Field>
  );
}

const useStyles = createStylesHook((colors) => ({
  toolbar: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: spacing.xs },
  buttons: { flexDirection: "row", gap: spacing.sm },
  button: { flexGrow: 1, flexShrink: 1, gap: 6, paddingHorizontal: spacing.sm },
  progress: {
    minHeight: heights.touchTarget,
    justifyContent: "center",
    gap: spacing.xs,
    paddingHorizontal: 14,
    borderRadius: radii.field,
    backgroundColor: colors.surface,
  },
}));
