import type { ReactNode } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { heights, spacing } from "@/constants/layout";

import { Text } from "./Text";

interface SectionHeaderProps {
  title: string;
  /** Usually a `TextLink`. */
  action?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function SectionHeader({ title, action, style }: SectionHeaderProps): ReactNode {
  return (
    <View style={[styles.header, style]}>
      <Text role="heading" variant="section" style={styles.title}>
        {title}
      </Text>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: heights.touchTarget, flexDirection: "row", alignItems: "center", gap: spacing.md },
  title: { flex: 1 },
});
