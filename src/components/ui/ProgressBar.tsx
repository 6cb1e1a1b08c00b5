import type { ReactNode } from "react";
import { View } from "react-native";

import { radii } from "@/constants/layout";
import { createStylesHook } from "@/contexts/ThemeContext";

/** `fraction` runs from 0 to 1. */
export function ProgressBar({ label, fraction }: { label: string; fraction: number }): ReactNode {
  const styles = useStyles();
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: { alignSelf: "stretch", borderRadius: radii.full, backgroundColor: colors.border, overflow: "hidden" },
  fill: { height: 6, minWidth: 12, borderRadius: radii.full, backgroundColor: colors.primary },
}));
