import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { IconButton } from "@/components/ui/IconButton";
import { Text } from "@/components/ui/Text";
import { spacing } from "@/constants/layout";

import { CardRow } from "./CardRow";

export interface MovableRow {
  kind: "section" | "menuItem";
  id: string;
  name: string;
  /** The list that holds the row at `index`. */
  siblings: { id: string }[];
  index: number;
}

interface ReorderRowProps {
  row: MovableRow;
  /** Marks the row that moved last. */
  isHighlighted: boolean;
  onMove: (toIndex: number) => void;
  onShowActions: () => void;
}

export function ReorderRow({ row, isHighlighted, onMove, onShowActions }: ReorderRowProps): ReactNode {
  const { t } = useTranslation();
  const { name, siblings, index } = row;
  const variant = isHighlighted ? "primary" : "field";

  return (
    <CardRow index={index} rowCount={siblings.length}>
      <View style={styles.row}>
        <Text variant="bodyStrong" numberOfLines={2} style={styles.name}>
          {name}
        </Text>
        <IconButton
          icon="arrow-up"
          label={t("menuEditor.reorder.moveUp", { name })}
          variant={variant}
          disabled={index === 0}
          onPress={() => onMove(index - 1)}
        />
        <IconButton
          icon="arrow-down"
          label={t("menuEditor.reorder.moveDown", { name })}
          variant={variant}
          disabled={index === siblings.length - 1}
          onPress={() => onMove(index + 1)}
        />
        <IconButton
          icon="ellipsis-vertical"
          label={`${t("common.moreActions")}: ${name}`}
          variant="plain"
          color="textMuted"
          disabled={siblings.length === 1}
          style={styles.moreActions}
          onPress={onShowActions}
        />
      </View>
    </CardRow>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    marginRight: -spacing.md,
    paddingVertical: spacing.sm,
  },
  name: { flex: 1 },
  moreActions: { marginLeft: -spacing.sm },
});
