import { Image } from "expo-image";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Photo } from "@/components/Photo";
import { ActionSheet } from "@/components/ui/ActionSheet";
import { Button } from "@/components/ui/Button";
import { Field } from "@/components/ui/Field";
import { IconButton } from "@/components/ui/IconButton";
import { Illustration } from "@/components/ui/Illustration";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { radii, spacing } from "@/constants/layout";
import { createStylesHook } from "@/contexts/ThemeContext";
import { type PhotoSource, usePhotoPicker } from "@/hooks/usePhotoPicker";
import { getErrorMessage } from "@/i18n/errorMessages";

import { useFieldContext, useFieldErrorMessage } from "./formContexts";
import { usePhotoUpload } from "./usePhotoUpload";

/** Holds a media key or null. A form has at most one photo field. */
export function PhotoField({ kind = "photo" }: { kind?: "photo" | "cover" }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const field = useFieldContext<string | null>();
  const fieldError = useFieldErrorMessage(field.name);
  const { isCameraDenied, pickPhoto } = usePhotoPicker();
  const { photo, progress, error, startUpload, discardUpload } = usePhotoUpload(field.handleChange);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const imageKey = field.state.value;
  const failedPhoto = error ? photo : null;

  function choosePhoto(source: PhotoSource): void {
    startUpload(pickPhoto(source));
  }

  function chooseSource(): void {
    if (isCameraDenied) choosePhoto("gallery");
    else setIsSheetOpen(true);
  }

  function removePhoto(): void {
    discardUpload();
    // Discarding an unfinished replacement restores the previous photo.
    if (progress === null && !failedPhoto) field.handleChange(null);
  }

  function getErrorText(): string | undefined {
    if (failedPhoto) return t("form.photo.uploadFailed", { reason: getErrorMessage(error) });
    return error ? getErrorMessage(error) : fieldError;
  }

  return (
    <Field error={getErrorText()}>
      {photo || imageKey ? (
        <View style={styles.frame}>
          {imageKey && <Photo imageKey={imageKey} size="full" />}
          {photo && <Image accessibilityLabel="" source={photo.uri} style={StyleSheet.absoluteFill} />}
          <IconButton icon="trash-outline" label={t("form.photo.remove")} variant="floating" onPress={removePhoto} />
          {progress === null ? (
            <Button
              label={failedPhoto ? t("common.retry") : t(`form.${kind}.change`)}
              icon={failedPhoto ? "refresh" : "camera-outline"}
              variant="floating"
              isCompact
              onPress={failedPhoto ? () => startUpload(Promise.resolve(failedPhoto)) : chooseSource}
            />
          ) : (
            <View style={styles.progress}>
              <Text variant="captionStrong">{t("form.photo.uploading")}</Text>
              <ProgressBar label={t("form.photo.uploading")} fraction={progress} />
            </View>
          )}
        </View>
      ) : (
        <Touchable aria-label={t(`form.${kind}.add`)} onPress={chooseSource} style={styles.placeholder}>
          <Illustration name="camera" size={44} />
          <View style={styles.placeholderText}>
            <Text variant="heading" color="primary">
              {t(`form.${kind}.add`)}
            </Text>
            <Text variant="caption" color="textMuted">
              {t(`form.${kind}.hint`)}
            </Text>
          </View>
        </Touchable>
      )}
      <ActionSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t(`form.${kind}.${imageKey ? "change" : "add"}`)}
        actions={[
          { label: t("form.photo.camera"), icon: "camera-outline", onPress: () => choosePhoto("camera") },
          { label: t("form.photo.gallery"), icon: "images-outline", onPress: () => choosePhoto("gallery") },
        ]}
      />
    </Field>
  );
}

const useStyles = createStylesHook((colors) => ({
  frame: {
    minHeight: 140,
    alignItems: "flex-end",
    justifyContent: "space-between",
    gap: spacing.sm,
    padding: 10,
    borderRadius: radii.card,
    backgroundColor: colors.primaryTint,
    overflow: "hidden",
  },
  progress: {
    alignSelf: "stretch",
    gap: 6,
    padding: spacing.md,
    borderRadius: radii.field,
    backgroundColor: colors.surface,
  },
  placeholder: {
    flexDirection: "row",
    alignItems: "center",
    gap: 14,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.primaryTint,
  },
  placeholderText: { flex: 1 },
}));
