import { BottomSheetTextInput } from "@gorhom/bottom-sheet";
import { type ReactNode, type Ref, useState } from "react";
import { StyleSheet, TextInput, type TextInputProps, View } from "react-native";

import { spacing } from "@/constants/layout";
import { typography } from "@/constants/typography";
import { useTheme } from "@/contexts/ThemeContext";

import { Field, type FieldProps } from "./Field";
import { useFieldBoxStyles } from "./fieldBoxStyles";
import { Icon, type IconName } from "./Icon";
import { useThemedInputProps } from "./useThemedInputProps";

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, "style"> {
  ref?: Ref<TextInput>;
  icon?: IconName;
  trailing?: ReactNode;
  /** Marks the box when an enclosing `Field` shows the error. */
  isInvalid?: boolean;
  /** Lets the enclosing `Sheet` rise with the keyboard. Such a field takes no `ref`. */
  isInSheet?: boolean;
}

export function TextField({
  ref,
  label,
  error,
  hint,
  style,
  icon,
  trailing,
  isInvalid = Boolean(error),
  isInSheet,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps): ReactNode {
  const { colors } = useTheme();
  const themedProps = useThemedInputProps();
  const boxStyles = useFieldBoxStyles();
  const [isFocused, setIsFocused] = useState(false);

  const inputProps: TextInputProps = {
    "aria-label": label,
    ...themedProps,
    style: [styles.input, props.multiline && styles.multiline, { color: colors.text }],
    onFocus: (event) => {
      setIsFocused(true);
      onFocus?.(event);
    },
    onBlur: (event) => {
      setIsFocused(false);
      onBlur?.(event);
    },
    ...props,
  };

  return (
    <Field label={label} error={error} hint={hint} style={style}>
      <View style={[boxStyles.box, isFocused && boxStyles.focused, isInvalid && boxStyles.invalid]}>
        {icon && <Icon name={icon} />}
        {isInSheet ? <BottomSheetTextInput {...inputProps} /> : <TextInput ref={ref} {...inputProps} />}
        {trailing}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  input: {
    ...typography.input,
    flex: 1,
    minWidth: 0,
    alignSelf: "stretch",
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
  },
  multiline: { minHeight: 76, verticalAlign: "top" },
});
