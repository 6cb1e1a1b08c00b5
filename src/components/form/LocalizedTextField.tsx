import { type ReactNode, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { KeyboardController } from "react-native-keyboard-controller";

import type { Language, LocalizedText } from "@/api/types";
import { Button } from "@/components/ui/Button";
import { Field } from "@/components/ui/Field";
import { Text } from "@/components/ui/Text";
import { TextField, type TextFieldProps } from "@/components/ui/TextField";
import { spacing } from "@/constants/layout";
import { MAX_DESCRIPTION_LENGTH, MAX_NAME_LENGTH } from "@/constants/limits";
import { useTranslateTextMutation } from "@/hooks/translation";
import { useRequestAiConsent } from "@/hooks/useAiConsent";
import { useIsOnline } from "@/hooks/useIsOnline";
import { getErrorMessage, getFieldErrorMessage } from "@/i18n/errorMessages";
import { findMissingLanguage, getOtherLanguage, hasText, LANGUAGES } from "@/utils/localizedText";

import { useFieldContext, useFieldErrors } from "./formContexts";

const NEXT_INPUT_PROPS: TextFieldProps = {
  returnKeyType: "next",
  submitBehavior: "submit",
  onSubmitEditing: () => KeyboardController.setFocusTo("next"),
};

interface LocalizedTextFieldProps extends Pick<TextFieldProps, "multiline" | "isInSheet"> {
  /** The inputs are labelled "<label>, Shqip" and "<label>, English". */
  label: string;
  /** Called after each change, with whether the model wrote it. */
  onTextChange?: (isTranslated: boolean) => void;
}

/** Holds a `LocalizedText`: a name, or a description when `multiline` is set. */
export function LocalizedTextField({ label, multiline, isInSheet, onTextChange }: LocalizedTextFieldProps): ReactNode {
  const { t } = useTranslation();
  const field = useFieldContext<LocalizedText>();
  const errors = useFieldErrors(field.name);
  const isOnline = useIsOnline();
  const requestAiConsent = useRequestAiConsent();
  const translation = useTranslateTextMutation();
  const [staleLanguage, setStaleLanguage] = useState<Language | null>(null);
  const isEditingPairRef = useRef(false);

  const text = field.state.value;
  const missingLanguage = findMissingLanguage(text);
  const isComplete = hasText(text.sq) && hasText(text.en);

  function setText(language: Language, value: string, isTranslated = false): void {
    field.handleChange((currentText) => ({ ...currentText, [language]: value }));
    setStaleLanguage(null);
    if (translation.isError) translation.reset();
    onTextChange?.(isTranslated);
  }

  function handleTyping(language: Language, value: string): void {
    setText(language, value);
    if (isEditingPairRef.current) setStaleLanguage(getOtherLanguage(language));
  }

  function fillLanguage(language: Language, value: string, isTranslated: boolean): void {
    setText(language, value, isTranslated);
    isEditingPairRef.current = true;
  }

  async function translateInto(language: Language): Promise<void> {
    if (!(await requestAiConsent())) return;
    const sourceLanguage = getOtherLanguage(language);
    translation.mutate(text, {
      onSuccess(translatedText) {
        const currentText: LocalizedText = field.form.getFieldValue(field.name);
        const wasEdited = hasText(currentText[language]) || currentText[sourceLanguage] !== text[sourceLanguage];
        if (!wasEdited) fillLanguage(language, translatedText[language], true);
      },
    });
  }

  function getErrorText(): string | undefined {
    const [error] = errors;
    if (error?.code === "too_long") {
      return t("form.tooLong", { limit: multiline ? MAX_DESCRIPTION_LENGTH : MAX_NAME_LENGTH });
    }
    if (translation.error && missingLanguage) return getErrorMessage(translation.error);
    if (error?.code === "required" && missingLanguage) return t(`form.languageRequired.${missingLanguage}`);
    return error && getFieldErrorMessage(error.code);
  }

  return (
    <View style={styles.group}>
      <Field
        label={label}
        error={getErrorText()}
        hint={staleLanguage && isComplete ? t(`form.checkLanguage.${staleLanguage}`) : undefined}
      >
        {LANGUAGES.map((language) => (
          <TextField
            key={language}
            aria-label={`${label}, ${t(`common.languages.${language}`)}`}
            value={text[language]}
            onChangeText={(value) => handleTyping(language, value)}
            onFocus={() => (isEditingPairRef.current = isComplete && staleLanguage !== language)}
            isInvalid={errors.some((error) => error.field === `${field.name}.${language}`)}
            multiline={multiline}
            isInSheet={isInSheet}
            // The keyboard corrects in one language, so it would rewrite the other one.
            autoCorrect={false}
            trailing={
              <Text aria-hidden variant="caption" color="textMuted" style={multiline && styles.multilineLanguage}>
                {t(`common.languages.${language}`)}
              </Text>
            }
            {...(!multiline && (language === "sq" ? NEXT_INPUT_PROPS : { returnKeyType: "done" }))}
          />
        ))}
      </Field>
      {missingLanguage && (
        <View role="group" aria-label={label} style={styles.actions}>
          <Button
            label={t("form.translate")}
            icon="language"
            variant="secondary"
            isCompact
            isLoading={translation.isPending}
            disabled={!isOnline}
            onPress={() => void translateInto(missingLanguage)}
          />
          <Button
            label={t("form.useSameText")}
            variant="text"
            isCompact
            style={styles.copyButton}
            onPress={() => fillLanguage(missingLanguage, text[getOtherLanguage(missingLanguage)], false)}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  multilineLanguage: { alignSelf: "flex-start", marginTop: 14 },
  actions: { flexDirection: "row" },
  copyButton: { flexShrink: 1 },
});
