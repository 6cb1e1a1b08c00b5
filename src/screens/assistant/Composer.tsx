import { type ReactNode, type Ref, useImperativeHandle, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, type TextInput, View } from "react-native";

import { Field } from "@/components/ui/Field";
import { IconButton } from "@/components/ui/IconButton";
import { InlineInput } from "@/components/ui/InlineInput";
import { radii, SCREEN_MARGIN, spacing } from "@/constants/layout";
import { MAX_CHAT_MESSAGE_LENGTH } from "@/constants/limits";
import { hasText } from "@/utils/localizedText";
import { isWithinLength } from "@/validation/rules";

const INPUT_HEIGHT = 48;

export interface ComposerHandle {
  appendText: (text: string) => void;
}

interface ComposerProps {
  ref: Ref<ComposerHandle>;
  placeholder: string;
  /** Shown above the input while it is empty. */
  suggestions: ReactNode;
  canSend: boolean;
  /** Resolves to whether the text was sent. Otherwise it stays in the input. */
  onSend: (text: string) => Promise<boolean>;
}

/** Owns its text, so that typing does not re-render the thread. */
export function Composer({ ref, placeholder, suggestions, canSend, onSend }: ComposerProps): ReactNode {
  const { t } = useTranslation();
  const inputRef = useRef<TextInput>(null);
  const [text, setText] = useState("");
  // `maxLength` would silently truncate pasted text.
  const isTooLong = !isWithinLength(text, MAX_CHAT_MESSAGE_LENGTH);

  useImperativeHandle(ref, () => ({
    appendText(addedText) {
      setText((current) => (hasText(current) ? `${current}\n${addedText}` : addedText));
      inputRef.current?.focus();
    },
  }));

  async function sendText(): Promise<void> {
    if (await onSend(text)) setText("");
  }

  return (
    <View style={styles.composer}>
      {text === "" && suggestions}
      <Field error={isTooLong ? t("form.tooLong", { limit: MAX_CHAT_MESSAGE_LENGTH }) : undefined} style={styles.field}>
        <View style={styles.row}>
          <InlineInput
            ref={inputRef}
            multiline
            // On iOS, dismissing the keyboard commits a pending correction, which would restore the sent text.
            autoCorrect={false}
            aria-label={t("assistant.composer.label")}
            placeholder={placeholder}
            value={text}
            isInvalid={isTooLong}
            style={styles.input}
            onChangeText={setText}
          />
          <IconButton
            icon="arrow-up"
            label={t("assistant.composer.send")}
            variant="primary"
            size={INPUT_HEIGHT}
            disabled={!canSend || !hasText(text) || isTooLong}
            onPress={() => void sendText()}
          />
        </View>
      </Field>
    </View>
  );
}

const styles = StyleSheet.create({
  composer: { gap: spacing.sm, paddingVertical: spacing.sm },
  field: { paddingHorizontal: SCREEN_MARGIN },
  row: { flexDirection: "row", alignItems: "flex-end", gap: spacing.sm },
  input: {
    flex: 1,
    minHeight: INPUT_HEIGHT,
    maxHeight: 136,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.sheet,
  },
});
