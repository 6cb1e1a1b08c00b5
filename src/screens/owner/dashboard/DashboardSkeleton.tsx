import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Skeleton, SkeletonBlock } from "@/components/ui/Skeleton";
import { heights, radii, SCREEN_MARGIN } from "@/constants/layout";

const HEADER_HEIGHTS = [80, 76, heights.touchTarget];
const CARD_HEIGHTS = [160, 160];

/** Stands in for the offer cards and, with `hasHeader`, for the banner, the quick actions and the state control. */
export function DashboardSkeleton({ hasHeader }: { hasHeader?: boolean }): ReactNode {
  const blockHeights = hasHeader ? [...HEADER_HEIGHTS, ...CARD_HEIGHTS] : CARD_HEIGHTS;
  return (
    <Skeleton style={styles.blocks}>
      {blockHeights.map((height, index) => (
        <SkeletonBlock key={index} height={height} radius={radii.card} />
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  blocks: { flexShrink: 1, gap: 10, paddingHorizontal: SCREEN_MARGIN, overflow: "hidden" },
});
