import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, StyleSheet, View } from "react-native";

import { IconButton } from "@/components/ui/IconButton";
import { Text } from "@/components/ui/Text";
import { spacing } from "@/constants/layout";

import { CardRow } from "./CardRow";

interface ReorderRowProps {
  name: string;
  index: number;
  rowCount: number;
  /** Marks the row that moved last, so that the eye can follow it. */
  isHighlighted: boolean;
  onMove: (toIndex: number) => void;
}

export function ReorderRow({ name, index, rowCount, isHighlighted, onMove }: ReorderRowProps): ReactNode {
  const { t } = useTranslation();
  const variant = isHighlighted ? "primary" : "field";

  function moveTo(toIndex: number): void {
    onMove(toIndex);
    AccessibilityInfo.announceForAccessibility(
      t("menuEditor.reorder.moved", { name, position: toIndex + 1, total: rowCount }),
    );
  }

  return (
    <CardRow index={index} rowCount={rowCount}>
      <View style={styles.row}>
        <Text variant="bodyStrong" numberOfLines={2} style={styles.name}>
          {name}
        </Text>
        <IconButton
          icon="arrow-up"
          label={t("menuEditor.reorder.moveUp", { name })}
          variant={variant}
          disabled={index === 0}
          onPress={() => moveTo(index - 1)}
        />
        <IconButton
          icon="arrow-down"
          label={t("menuEditor.reorder.moveDown", { name })}
          variant={variant}
          disabled={index === rowCount - 1}
          onPress={() => moveTo(index + 1)}
        />
      </View>
    </CardRow>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.sm, paddingVertical: spacing.sm },
  name: { flex: 1 },
});
