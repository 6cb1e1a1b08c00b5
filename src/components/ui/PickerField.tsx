import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Field, type FieldProps } from "./Field";
import { useFieldBoxStyles } from "./fieldBoxStyles";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface PickerFieldProps extends FieldProps {
  label: string;
  value: string;
  onPress: () => void;
  placeholder?: string;
  icon?: IconName;
  /** Marks the box when an enclosing `Field` shows the error. */
  isInvalid?: boolean;
}

/** Looks like a text field, and opens a picker. */
export function PickerField({
  value,
  onPress,
  placeholder = "",
  icon,
  isInvalid,
  ...fieldProps
}: PickerFieldProps): ReactNode {
  const boxStyles = useFieldBoxStyles();
  const text = value || placeholder;
  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={`${fieldProps.label}: ${text}`}
        onPress={() => onPress()}
        style={[boxStyles.box, (isInvalid ?? Boolean(fieldProps.error)) && boxStyles.invalid]}
      >
        {icon && <Icon name={icon} />}
        <Text variant="input" color={value ? "text" : "textMuted"} numberOfLines={2} style={styles.value}>
          {text}
        </Text>
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({
  value: { flex: 1 },
});
