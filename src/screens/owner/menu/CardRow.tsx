import type { ReactNode } from "react";
import { View } from "react-native";

import { Divider } from "@/components/ui/Divider";
import { radii, spacing } from "@/constants/layout";
import { createStylesHook } from "@/contexts/ThemeContext";

interface CardRowProps {
  index: number;
  rowCount: number;
  children: ReactNode;
}

/** Draws its part of a grouped card, because a recycling list cannot wrap several rows in one view. */
export function CardRow({ index, rowCount, children }: CardRowProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.row, index === 0 && styles.first, index === rowCount - 1 && styles.last]}>
      {index > 0 && <Divider />}
      {children}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { paddingHorizontal: spacing.md, backgroundColor: colors.surface },
  first: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
}));
