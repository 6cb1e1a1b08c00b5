import { type ReactNode, type Ref, useState } from "react";
import { TextInput, type TextInputProps } from "react-native";

import { heights, radii, spacing } from "@/constants/layout";
import { typography } from "@/constants/typography";
import { createStylesHook } from "@/contexts/ThemeContext";

import { useFieldBoxStyles } from "./fieldBoxStyles";
import { useThemedInputProps } from "./useThemedInputProps";

interface InlineInputProps extends Omit<TextInputProps, "onFocus" | "onBlur"> {
  ref?: Ref<TextInput>;
  "aria-label": string;
  isInvalid: boolean;
}

/** An input that shares a row with other controls. The row's `Field` shows its error. */
export function InlineInput({ isInvalid, style, ...props }: InlineInputProps): ReactNode {
  const styles = useStyles();
  const boxStyles = useFieldBoxStyles();
  const themedProps = useThemedInputProps();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <TextInput
      {...themedProps}
      autoComplete="off"
      style={[styles.input, style, isFocused && boxStyles.focused, isInvalid && boxStyles.invalid]}
      onFocus={() => setIsFocused(true)}
      onBlur={() => setIsFocused(false)}
      {...props}
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  input: {
    ...typography.input,
    minWidth: 0,
    minHeight: heights.touchTarget,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.field,
    backgroundColor: colors.field,
    color: colors.text,
  },
}));
