import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { MapPin } from "@/components/MapPin";
import { getCategoryStyle } from "@/constants/categories";
import { useCategory } from "@/hooks/categories";

/** Draws the category's pin with its tip on the centre of the parent. */
export function CenterPin({ categoryId, isConfirmed }: { categoryId?: string; isConfirmed: boolean }): ReactNode {
  const { illustration } = getCategoryStyle(useCategory(categoryId)?.slug);
  return (
    <View style={styles.upperHalf}>
      <MapPin illustration={illustration} isSelected={isConfirmed} />
    </View>
  );
}

const styles = StyleSheet.create({
  upperHalf: {
    position: "absolute",
    top: 0,
    left: 0,
    right: 0,
    bottom: "50%",
    alignItems: "center",
    justifyContent: "flex-end",
    pointerEvents: "none",
  },
});
