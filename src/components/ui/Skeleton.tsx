import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { type DimensionValue, type StyleProp, View, type ViewStyle } from "react-native";
import Animated, { type CSSAnimationProperties, useReducedMotion } from "react-native-reanimated";

import { useTheme } from "@/contexts/ThemeContext";

const PULSE: CSSAnimationProperties = {
  animationName: { from: { opacity: 1 }, to: { opacity: 0.5 } },
  animationDuration: 800,
  animationDirection: "alternate",
  animationIterationCount: "infinite",
};

/** Pulses its blocks together and announces them as one loading indicator. */
export function Skeleton({ children, style }: { children: ReactNode; style?: StyleProp<ViewStyle> }): ReactNode {
  const { t } = useTranslation();
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t("common.loading")}
      style={[style, !isMotionReduced && PULSE]}
    >
      {children}
    </Animated.View>
  );
}

interface SkeletonBlockProps {
  width?: DimensionValue;
  height?: number;
  radius?: number;
  style?: StyleProp<ViewStyle>;
}

export function SkeletonBlock({ width, height = 14, radius = 7, style }: SkeletonBlockProps): ReactNode {
  const { colors } = useTheme();
  return <View style={[{ width, height, borderRadius: radius, backgroundColor: colors.groupedField }, style]} />;
}
