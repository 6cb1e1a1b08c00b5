import type { ReactNode } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import Svg, { Line } from "react-native-svg";

import type { ColorName } from "@/constants/colors";
import { useTheme } from "@/contexts/ThemeContext";

interface DashedDividerProps {
  isVertical?: boolean;
  color?: ColorName;
  style?: StyleProp<ViewStyle>;
}

/** Drawn in SVG, because the platforms dash a one-sided border differently. */
export function DashedDivider({ isVertical, color = "border", style }: DashedDividerProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[isVertical ? styles.vertical : styles.horizontal, style]}>
      <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Line
          x2={isVertical ? 0 : "100%"}
          y2={isVertical ? "100%" : 0}
          stroke={colors[color]}
          strokeWidth={2}
          strokeDasharray="3 3"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  horizontal: { height: 1, alignSelf: "stretch" },
  vertical: { width: 1, alignSelf: "stretch" },
});
