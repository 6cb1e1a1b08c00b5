import { Image } from "expo-image";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { type CSSAnimationProperties, useReducedMotion } from "react-native-reanimated";
import Svg, { Path } from "react-native-svg";

import { BrandGradient } from "@/components/ui/BrandGradient";
import { Illustration } from "@/components/ui/Illustration";
import { lightColors } from "@/constants/colors";
import { radii, spacing } from "@/constants/layout";

const CORNERS_PATH =
  "M2 18V8a6 6 0 0 1 6-6h10M82 2h10a6 6 0 0 1 6 6v10M98 102v10a6 6 0 0 1-6 6H82M18 118H8a6 6 0 0 1-6-6v-10";
const PLACEHOLDER_LINE_WIDTHS = ["62%", "45%", "68%", "52%"] as const;
const SWEEP: CSSAnimationProperties = {
  animationName: { from: { top: "4%" }, to: { top: "95%" } },
  animationDuration: 1600,
  animationDirection: "alternate",
  animationTimingFunction: "ease-in-out",
  animationIterationCount: "infinite",
};

interface ViewfinderProps {
  /** Without it, a drawn menu is shown. */
  photoUri?: string;
  isScanning?: boolean;
}

/** A page between a camera's corner marks. Grows to fill the free height. */
export function Viewfinder({ photoUri, isScanning }: ViewfinderProps): ReactNode {
  const isMotionReduced = useReducedMotion();
  return (
    <BrandGradient aria-hidden style={styles.panel}>
      <View style={styles.frame}>
        <Svg viewBox="0 0 100 120" style={StyleSheet.absoluteFill}>
          <Path d={CORNERS_PATH} fill="none" stroke={lightColors.accent} strokeWidth={2} strokeLinecap="round" />
        </Svg>
        <View style={styles.page}>
          {photoUri ? (
            <Image accessibilityLabel="" source={photoUri} contentFit="contain" style={StyleSheet.absoluteFill} />
          ) : (
            <MenuDrawing />
          )}
          {isScanning && !isMotionReduced && <Animated.View style={[styles.scanLine, SWEEP]} />}
        </View>
      </View>
    </BrandGradient>
  );
}

function MenuDrawing(): ReactNode {
  return (
    <View style={styles.drawing}>
      <Illustration name="traditional" size={44} />
      {PLACEHOLDER_LINE_WIDTHS.map((width) => (
        <View key={width} style={styles.line}>
          <View style={[styles.nameBar, { width }]} />
          <View style={styles.priceBar} />
        </View>
      ))}
    </View>
  );
}

// Paper keeps its light colours in the dark theme.
const styles = StyleSheet.create({
  panel: { flexGrow: 1, minHeight: 170, alignItems: "center", justifyContent: "center", borderRadius: radii.banner },
  frame: { position: "absolute", height: "82%", maxWidth: "88%", aspectRatio: 100 / 120 },
  page: { position: "absolute", inset: "9%", borderRadius: spacing.sm, overflow: "hidden" },
  drawing: { flex: 1, alignItems: "center", justifyContent: "space-evenly", backgroundColor: lightColors.surface },
  line: { width: "76%", height: 6, flexDirection: "row", justifyContent: "space-between" },
  nameBar: { borderRadius: radii.full, backgroundColor: lightColors.control },
  priceBar: { width: "18%", borderRadius: radii.full, backgroundColor: lightColors.primary },
  scanLine: { position: "absolute", top: "45%", width: "100%", height: 3, backgroundColor: lightColors.accent },
});
