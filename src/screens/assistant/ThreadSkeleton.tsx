import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Skeleton, SkeletonBlock } from "@/components/ui/Skeleton";
import { radii, spacing } from "@/constants/layout";

export function ThreadSkeleton(): ReactNode {
  return (
    <Skeleton style={styles.thread}>
      <SkeletonBlock width="78%" height={66} radius={radii.card} />
      <SkeletonBlock width="55%" height={44} radius={radii.card} style={styles.userMessage} />
      <SkeletonBlock width="68%" height={44} radius={radii.card} />
      <SkeletonBlock width="88%" height={140} radius={radii.card} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  thread: { gap: spacing.md },
  userMessage: { alignSelf: "flex-end" },
});
