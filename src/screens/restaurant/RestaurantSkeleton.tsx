import type { ReactNode } from "react";
import { View } from "react-native";

import { SkeletonBlock } from "@/components/ui/Skeleton";
import { heights, radii, spacing } from "@/constants/layout";
import { createStylesHook } from "@/contexts/ThemeContext";

import { EMBLEM_SIZE } from "./RestaurantHero";

const MENU_ROW_COUNT = 3;

export function RestaurantSkeleton(): ReactNode {
  const styles = useStyles();
  return (
    <>
      <View style={styles.identity}>
        <SkeletonBlock width={EMBLEM_SIZE} height={EMBLEM_SIZE} radius={radii.full} style={styles.emblem} />
        <SkeletonBlock width="50%" height={24} />
        <SkeletonBlock width="75%" />
      </View>
      <View style={styles.row}>
        <SkeletonBlock height={heights.touchTarget} radius={radii.field} style={styles.button} />
        <SkeletonBlock height={heights.touchTarget} radius={radii.field} style={styles.button} />
      </View>
      {Array.from({ length: MENU_ROW_COUNT }, (_, index) => (
        <View key={index} style={styles.row}>
          <View style={styles.lines}>
            <SkeletonBlock width="60%" height={16} />
            <SkeletonBlock width="85%" height={12} />
          </View>
          <SkeletonBlock width={92} height={72} radius={radii.field} />
        </View>
      ))}
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  identity: { alignItems: "center", gap: spacing.md, marginTop: -(radii.sheet + EMBLEM_SIZE / 2) },
  emblem: { borderWidth: spacing.xs, borderColor: colors.background },
  row: { flexDirection: "row", alignItems: "center", gap: spacing.sm, marginTop: spacing.sm },
  button: { flex: 1 },
  lines: { flex: 1, gap: spacing.sm },
}));
