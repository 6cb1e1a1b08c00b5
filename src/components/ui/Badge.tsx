import type { ReactNode } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import type { ColorName } from "@/constants/colors";
import { heights, radii, spacing } from "@/constants/layout";
import { useTheme } from "@/contexts/ThemeContext";

import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

const TONES = {
  neutral: { background: "field", content: "text" },
  accent: { background: "accent", content: "onAccent" },
  success: { background: "greenTint", content: "primary" },
  warning: { background: "warningTint", content: "warning" },
  danger: { background: "dangerTint", content: "danger" },
  discount: { background: "discountBadge", content: "onDark" },
} satisfies Record<string, { background: ColorName; content: ColorName }>;

interface BadgeProps {
  label: string;
  tone?: keyof typeof TONES;
  icon?: IconName;
  style?: StyleProp<ViewStyle>;
}

export function Badge({ label, tone = "neutral", icon, style }: BadgeProps): ReactNode {
  const { colors } = useTheme();
  const { background, content } = TONES[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }, style]}>
      {icon && <Icon name={icon} size={12} color={content} />}
      <Text
        variant={tone === "discount" ? "badgeStrong" : "badge"}
        color={content}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minHeight: heights.badge,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.full,
  },
  label: { flexShrink: 1 },
});
