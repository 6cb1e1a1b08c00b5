import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Skeleton, SkeletonBlock } from "@/components/ui/Skeleton";
import { heights, radii, SCREEN_MARGIN, spacing } from "@/constants/layout";

const FIELD_COUNT = 5;

export function FormSkeleton(): ReactNode {
  return (
    <Skeleton style={styles.form}>
      {Array.from({ length: FIELD_COUNT }, (_, index) => (
        <View key={index} style={styles.field}>
          <SkeletonBlock width="25%" height={12} />
          <SkeletonBlock height={heights.control} radius={radii.field} />
        </View>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.lg, paddingHorizontal: SCREEN_MARGIN, paddingTop: spacing.xs },
  field: { gap: spacing.sm },
});
