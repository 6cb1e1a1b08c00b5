import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Illustration } from "@/components/ui/Illustration";
import { Text } from "@/components/ui/Text";
import type { ColorName } from "@/constants/colors";
import type { IllustrationName } from "@/constants/illustrations";
import { radii, spacing } from "@/constants/layout";
import { useTheme } from "@/contexts/ThemeContext";

interface IllustratedRowProps {
  illustration: IllustrationName;
  tint: ColorName;
  title: string;
  message: string;
}

export function IllustratedRow({ illustration, tint, title, message }: IllustratedRowProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={styles.row}>
      <View style={[styles.tile, { backgroundColor: colors[tint] }]}>
        <Illustration name={illustration} size={32} />
      </View>
      <View style={styles.text}>
        <Text variant="heading">{title}</Text>
        <Text variant="caption" color="textMuted">
          {message}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md, paddingVertical: 14 },
  tile: { padding: 10, borderRadius: radii.card },
  text: { flex: 1, gap: spacing.xxs },
});
