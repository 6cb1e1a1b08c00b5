import type { ReactNode, Ref } from "react";
import { ScrollView, type ScrollViewProps, StyleSheet } from "react-native";

import { SCREEN_MARGIN, spacing } from "@/constants/layout";

/** A short row of chips or cards that scrolls from screen edge to screen edge. */
export function HorizontalList({
  style,
  contentContainerStyle,
  ...props
}: ScrollViewProps & { ref?: Ref<ScrollView> }): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.list, style]}
      contentContainerStyle={[styles.content, contentContainerStyle]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0, flexShrink: 0 },
  content: { gap: spacing.sm, paddingHorizontal: SCREEN_MARGIN, paddingVertical: spacing.xxs },
});
