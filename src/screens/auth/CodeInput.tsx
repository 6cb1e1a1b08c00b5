import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, TextInput, View } from "react-native";

import { useFieldBoxStyles } from "@/components/ui/fieldBoxStyles";
import { Text } from "@/components/ui/Text";
import { spacing } from "@/constants/layout";

import { CODE_LENGTH } from "./parseCode";

interface CodeInputProps {
  code: string;
  isInvalid: boolean;
  onChangeText: (text: string) => void;
}

/** Draws one box per digit under a single input, so that paste, autofill and screen readers see one field. */
export function CodeInput({ code, isInvalid, onChangeText }: CodeInputProps): ReactNode {
  const { t } = useTranslation();
  const boxStyles = useFieldBoxStyles();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View>
      <View aria-hidden style={styles.boxes}>
        {Array.from({ length: CODE_LENGTH }, (_value, index) => (
          <View
            key={index}
            style={[
              boxStyles.box,
              styles.box,
              isFocused && index === code.length && boxStyles.focused,
              isInvalid && boxStyles.invalid,
            ]}
          >
            <Text variant="title">{code[index]}</Text>
          </View>
        ))}
      </View>
      {/* No maxLength: it would truncate a pasted "123 456". No caretHidden: it disables Android's paste menu. */}
      <TextInput
        autoFocus
        aria-label={t("auth.code.label")}
        autoComplete="one-time-code"
        inputMode="numeric"
        value={code}
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  boxes: { flexDirection: "row", gap: spacing.sm },
  box: { flex: 1, minHeight: 60, justifyContent: "center", paddingHorizontal: 0 },
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: { opacity: 0.02, color: "transparent" },
});
