import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, TextInput, View } from "react-native";

import { useFieldContext, useFieldErrorMessage } from "@/components/form/formContexts";
import { Field } from "@/components/ui/Field";
import { IconButton } from "@/components/ui/IconButton";
import { Text } from "@/components/ui/Text";
import { useThemedInputProps } from "@/components/ui/useThemedInputProps";
import { heights } from "@/constants/layout";
import { typography } from "@/constants/typography";
import { useTheme } from "@/contexts/ThemeContext";
import { MAX_QUANTITY } from "@/validation/offer";

import { parseQuantity } from "./offerFormValues";

/** Holds the text as typed. Blank means no limit. */
export function QuantityField(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const themedProps = useThemedInputProps();
  const field = useFieldContext<string>();
  const error = useFieldErrorMessage(field.name);
  const quantity = parseQuantity(field.state.value) || 0;

  return (
    <Field error={error}>
      <View style={styles.row}>
        <Text variant="heading" style={styles.label}>
          {t("offerEditor.quantity.label")}
        </Text>
        <IconButton
          icon="remove"
          label={t("offerEditor.quantity.decrement")}
          disabled={field.state.value === ""}
          onPress={() => field.handleChange(quantity > 1 ? String(quantity - 1) : "")}
        />
        <TextInput
          {...themedProps}
          aria-label={t("offerEditor.quantity.label")}
          placeholder={t("offerEditor.quantity.unlimited")}
          inputMode="numeric"
          returnKeyType="done"
          selectTextOnFocus
          value={field.state.value}
          onChangeText={field.handleChange}
          style={[styles.input, { color: error ? colors.danger : colors.text }]}
        />
        <IconButton
          icon="add"
          label={t("offerEditor.quantity.increment")}
          disabled={quantity >= MAX_QUANTITY}
          onPress={() => field.handleChange(String(quantity + 1))}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  label: { flex: 1 },
  input: { ...typography.input, width: 96, minHeight: heights.touchTarget, padding: 0, textAlign: "center" },
});
