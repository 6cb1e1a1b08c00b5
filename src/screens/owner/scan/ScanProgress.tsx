import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";

import { ScreenFooter } from "@/components/layout/ScreenFooter";
import { Button } from "@/components/ui/Button";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { Text } from "@/components/ui/Text";
import { SCREEN_MARGIN, spacing } from "@/constants/layout";

import { Viewfinder } from "./Viewfinder";

interface ScanProgressProps {
  photoUri: string;
  /** A fraction from 0 to 1, or null once the server has the photo. */
  uploadProgress: number | null;
  onCancel: () => void;
}

export function ScanProgress({ photoUri, uploadProgress, onCancel }: ScanProgressProps): ReactNode {
  const { t } = useTranslation();
  const isUploading = uploadProgress !== null;
  const title = t(isUploading ? "form.photo.uploading" : "scan.processing.title");
  return (
    <>
      <ScrollView contentContainerStyle={styles.content}>
        <View style={styles.photo}>
          <Viewfinder photoUri={photoUri} isScanning={!isUploading} />
        </View>
        <View style={styles.status}>
          <Text role="heading" aria-live="polite" variant="title" align="center">
            {title}
          </Text>
          {isUploading ? (
            <ProgressBar label={title} fraction={uploadProgress} />
          ) : (
            <Text color="textMuted" align="center">
              {t("scan.processing.message")}
            </Text>
          )}
        </View>
      </ScrollView>
      <ScreenFooter>
        <Button label={t("common.cancel")} variant="secondary" isExpanded onPress={onCancel} />
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: "center", gap: spacing.xl, padding: SCREEN_MARGIN },
  photo: { width: "100%", aspectRatio: 0.9 },
  status: { minHeight: 80, gap: spacing.md, paddingHorizontal: spacing.lg },
});
