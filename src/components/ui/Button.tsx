import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";

import type { ColorName } from "@/constants/colors";
import { heights, radii, shadows, spacing } from "@/constants/layout";
import { useTheme } from "@/contexts/ThemeContext";

import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable, type TouchableProps } from "./Touchable";

type ButtonVariant = "primary" | "secondary" | "tinted" | "danger" | "floating" | "text" | "dangerText";

const VARIANTS: Record<ButtonVariant, { background?: ColorName; content: ColorName }> = {
  primary: { background: "primary", content: "onPrimary" },
  secondary: { background: "primaryTint", content: "primary" },
  // Replaces "secondary" on the grouped background, where that one is too faint.
  tinted: { background: "greenTint", content: "primary" },
  danger: { background: "discountBadge", content: "onDark" },
  floating: { background: "surface", content: "text" },
  text: { content: "primary" },
  dangerText: { content: "danger" },
};

interface ButtonProps extends Pick<TouchableProps, "disabled" | "style" | "aria-label"> {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  isCompact?: boolean;
  /** Shares the width of a row with its siblings. */
  isExpanded?: boolean;
  isLoading?: boolean;
}

export function Button({
  label,
  onPress,
  variant = "primary",
  icon,
  isCompact,
  isExpanded,
  isLoading,
  style,
  ...props
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const { background, content } = VARIANTS[variant];
  return (
    <Touchable
      aria-busy={isLoading}
      onPress={isLoading ? undefined : () => onPress()}
      style={[
        styles.button,
        isCompact && styles.compact,
        isExpanded && styles.expanded,
        variant === "floating" && styles.floating,
        background && { backgroundColor: colors[background] },
        style,
      ]}
      {...props}
    >
      {isLoading && <ActivityIndicator aria-hidden size="small" color={colors[content]} />}
      {!isLoading && icon && <Icon name={icon} size={18} color={content} />}
      <Text variant={isCompact ? "label" : "heading"} color={content} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: heights.control,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.button,
  },
  compact: { minHeight: heights.touchTarget, paddingHorizontal: 14, borderRadius: radii.field },
  expanded: { flex: 1 },
  floating: { borderRadius: radii.full, boxShadow: shadows.floating },
  label: { flexShrink: 1 },
});
