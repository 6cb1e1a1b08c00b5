import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import type { ColorName } from "@/constants/colors";
import { heights, radii, spacing } from "@/constants/layout";
import { useTheme } from "@/contexts/ThemeContext";

import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable, type TouchableProps } from "./Touchable";

export interface ChipProps extends Pick<TouchableProps, "disabled" | "style" | "aria-label"> {
  label: string;
  onPress: () => void;
  role?: "button" | "checkbox" | "radio";
  isSelected?: boolean;
  background?: ColorName;
  leading?: ReactNode;
  trailingIcon?: IconName;
}

export function Chip({
  label,
  onPress,
  role = "button",
  isSelected = false,
  background = "field",
  leading,
  trailingIcon,
  style,
  ...props
}: ChipProps): ReactNode {
  const { colors } = useTheme();
  const contentColor = isSelected ? "onPrimary" : "text";
  return (
    <Touchable
      role={role}
      aria-checked={role === "button" ? undefined : isSelected}
      hitSlop={spacing.xxs}
      onPress={() => onPress()}
      style={[
        styles.chip,
        Boolean(leading) && styles.withLeading,
        { backgroundColor: colors[isSelected ? "primary" : background] },
        style,
      ]}
      {...props}
    >
      {leading}
      <Text variant="captionStrong" color={contentColor} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={15} color={contentColor} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: heights.chip,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: radii.full,
  },
  withLeading: { paddingLeft: 10 },
  label: { flexShrink: 1 },
});
