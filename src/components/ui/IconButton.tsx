import type { ReactNode } from "react";
import { View } from "react-native";

import type { ColorName } from "@/constants/colors";
import { heights, radii, shadows } from "@/constants/layout";
import { createStylesHook } from "@/contexts/ThemeContext";

import { Icon, type IconName } from "./Icon";
import { Touchable, type TouchableProps } from "./Touchable";

type IconButtonVariant = "field" | "surface" | "floating" | "secondary" | "primary" | "plain";

const ICON_COLORS: Partial<Record<IconButtonVariant, ColorName>> = { secondary: "primary", primary: "onPrimary" };

interface IconButtonProps extends Pick<TouchableProps, "disabled" | "style"> {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: IconButtonVariant;
  color?: ColorName;
  size?: number;
  hasDot?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = "field",
  color,
  size = heights.touchTarget,
  hasDot,
  disabled,
  style,
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], { width: size, height: size }, style]}
    >
      <Icon name={icon} size={22} color={color ?? ICON_COLORS[variant]} />
      {hasDot && <View style={styles.dot} />}
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: { alignItems: "center", justifyContent: "center", borderRadius: radii.full },
  field: { backgroundColor: colors.field },
  surface: { backgroundColor: colors.surface },
  floating: { backgroundColor: colors.surface, boxShadow: shadows.floating },
  secondary: { backgroundColor: colors.primaryTint, borderRadius: radii.button },
  primary: { backgroundColor: colors.primary },
  plain: {},
  dot: {
    position: "absolute",
    top: 9,
    right: 10,
    width: 10,
    height: 10,
    borderRadius: radii.full,
    backgroundColor: colors.discountBadge,
  },
}));
