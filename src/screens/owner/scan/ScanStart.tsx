import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Linking, ScrollView, View } from "react-native";

import { ScreenFooter } from "@/components/layout/ScreenFooter";
import { Button } from "@/components/ui/Button";
import { Field } from "@/components/ui/Field";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { radii, SCREEN_MARGIN, spacing } from "@/constants/layout";
import { createStylesHook } from "@/contexts/ThemeContext";
import { useRequestAiConsent } from "@/hooks/useAiConsent";
import { useIsOnline } from "@/hooks/useIsOnline";
import { type PhotoSource, type PickedPhoto, usePhotoPicker } from "@/hooks/usePhotoPicker";
import { getErrorMessage } from "@/i18n/errorMessages";

import { Viewfinder } from "./Viewfinder";

const TIPS = [
  { key: "framing", icon: "scan-outline" },
  { key: "lighting", icon: "sunny-outline" },
  { key: "angle", icon: "phone-portrait-outline" },
] as const;

export function ScanStart({ onPhotoPicked }: { onPhotoPicked: (photo: PickedPhoto) => void }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOnline = useIsOnline();
  const requestAiConsent = useRequestAiConsent();
  const { isCameraDenied, pickPhoto } = usePhotoPicker();
  const picker = useMutation({ mutationFn: pickPhoto });
  const sources: PhotoSource[] = isCameraDenied ? ["gallery"] : ["camera", "gallery"];

  async function choosePhoto(source: PhotoSource): Promise<void> {
    if (await requestAiConsent()) picker.mutate(source, { onSuccess: (photo) => photo && onPhotoPicked(photo) });
  }

  return (
    <>
      <ScrollView contentContainerStyle={styles.content}>
        <Viewfinder />
        <View style={styles.introduction}>
          <Text role="heading" variant="title">
            {t("scan.start.title")}
          </Text>
          <Text color="textMuted">{t("scan.start.message")}</Text>
        </View>
        {TIPS.map(({ key, icon }) => (
          <View key={key} style={styles.tip}>
            <View style={styles.tipIcon}>
              <Icon name={icon} size={18} color="primary" />
            </View>
            <Text style={styles.expanded}>{t(`scan.start.tips.${key}`)}</Text>
          </View>
        ))}
      </ScrollView>
      <ScreenFooter>
        <Field
          label={isCameraDenied ? t("form.photo.cameraDenied") : undefined}
          error={picker.error ? getErrorMessage(picker.error) : undefined}
          style={styles.expanded}
        >
          {sources.map((source, index) => (
            <Button
              key={source}
              label={t(`form.photo.${source}`)}
              icon={source === "camera" ? "camera-outline" : "images-outline"}
              variant={index === 0 ? "primary" : "secondary"}
              isLoading={picker.isPending && picker.variables === source}
              disabled={!isOnline}
              onPress={() => void choosePhoto(source)}
            />
          ))}
          {isCameraDenied && (
            <Button
              label={t("common.openSettings")}
              variant="text"
              isCompact
              onPress={() => void Linking.openSettings()}
            />
          )}
        </Field>
      </ScreenFooter>
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  content: { flexGrow: 1, gap: spacing.sm, padding: SCREEN_MARGIN, paddingTop: 0 },
  introduction: { gap: spacing.xs, marginVertical: spacing.sm },
  tip: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  tipIcon: { padding: spacing.sm, borderRadius: radii.field, backgroundColor: colors.primaryTint },
  expanded: { flex: 1 },
}));
