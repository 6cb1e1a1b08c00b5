import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { radii, SCREEN_MARGIN, spacing } from "@/constants/layout";

import { Skeleton, SkeletonBlock } from "./Skeleton";

interface ListSkeletonProps {
  imageSize?: number;
  rowCount?: number;
}

/** Stands in for rows of an image beside text. */
export function ListSkeleton({ imageSize = 64, rowCount = 6 }: ListSkeletonProps): ReactNode {
  return (
    <Skeleton style={styles.list}>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          <SkeletonBlock width={imageSize} height={imageSize} radius={radii.card} />
          <View style={styles.lines}>
            <SkeletonBlock width={index % 2 ? "60%" : "75%"} height={16} />
            <SkeletonBlock width="45%" height={12} />
            <SkeletonBlock width="25%" height={12} />
          </View>
        </View>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  list: {
    flexShrink: 1,
    gap: spacing.lg,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: spacing.sm,
    overflow: "hidden",
  },
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  lines: { flex: 1, gap: spacing.sm },
});
