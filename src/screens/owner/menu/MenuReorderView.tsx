import { FlashList } from "@shopify/flash-list";
import { type ReactElement, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, StyleSheet, View } from "react-native";

import type { OwnedMenu, OwnedMenuSection } from "@/api/ownedMenu";
import { Screen } from "@/components/layout/Screen";
import { ScreenFooter } from "@/components/layout/ScreenFooter";
import { ScreenHeader } from "@/components/layout/ScreenHeader";
import { ActionSheet, type SheetAction } from "@/components/ui/ActionSheet";
import { Button } from "@/components/ui/Button";
import { SectionHeader } from "@/components/ui/SectionHeader";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { SCREEN_MARGIN, spacing } from "@/constants/layout";
import { useReorderMenuMutation } from "@/hooks/ownedMenu";
import { useBackOverride } from "@/hooks/useBackOverride";
import { confirmDiscard } from "@/hooks/useDiscardGuard";
import { useIsOnline } from "@/hooks/useIsOnline";
import { showErrorToast, showToast } from "@/stores/toastStore";

import { applyOrder, findOrderChanges, type MenuOrder, moveRow } from "./menuOrder";
import { formatSectionName } from "./menuRows";
import { type MovableRow, ReorderRow } from "./ReorderRow";

/** Lists the sections, or the items under the headings of their sections. */
function buildMovableRows(sections: OwnedMenuSection[], movableKind: MovableRow["kind"]): MovableRow[] {
  return sections.flatMap(({ id, name, items }, index) => {
    const sectionRow: MovableRow = { kind: "section", id, name: formatSectionName(name), siblings: sections, index };
    if (movableKind === "section") return [sectionRow];
    const itemRows = items.map((item, itemIndex): MovableRow => ({
      kind: "menuItem",
      id: item.id,
      name: item.name.sq || item.name.en,
      siblings: items,
      index: itemIndex,
    }));
    return itemRows.length > 0 ? [sectionRow, ...itemRows] : [];
  });
}

export function MenuReorderView({ menu, onClose }: { menu: OwnedMenu; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const reorderMutation = useReorderMenuMutation(menu.restaurantId);
  const [order, setOrder] = useState<MenuOrder>({});
  const canMoveItems = menu.sections.some(({ items }) => items.length > 1);
  const [movableKind, setMovableKind] = useState<MovableRow["kind"]>(canMoveItems ? "menuItem" : "section");
  const [movedRowId, setMovedRowId] = useState<string | null>(null);
  const [actionSheet, setActionSheet] = useState<{ row: MovableRow; isOpen: boolean } | null>(null);
  const sections = applyOrder(menu.sections, order);
  const changes = findOrderChanges(menu.sections, sections);

  async function requestClose(): Promise<void> {
    if (!changes || (await confirmDiscard())) onClose();
  }
  useBackOverride(requestClose);

  async function saveOrder(): Promise<void> {
    if (changes) await reorderMutation.mutateAsync(changes);
    showToast({ tone: "success", message: t("menuEditor.reorder.saved") });
    onClose();
  }

  function moveToIndex({ id, name, siblings, index }: MovableRow, toIndex: number): void {
    setOrder({ ...order, ...moveRow(siblings, index, toIndex) });
    setMovedRowId(id);
    AccessibilityInfo.announceForAccessibility(
      t("menuEditor.reorder.moved", { name, position: toIndex + 1, total: siblings.length }),
    );
  }

  function listMoveActions(row: MovableRow): SheetAction[] {
    const lastIndex = row.siblings.length - 1;
    return [
      {
        label: t("menuEditor.reorder.moveToTop"),
        icon: "arrow-up",
        disabled: row.index === 0,
        onPress: () => moveToIndex(row, 0),
      },
      {
        label: t("menuEditor.reorder.moveToBottom"),
        icon: "arrow-down",
        disabled: row.index === lastIndex,
        onPress: () => moveToIndex(row, lastIndex),
      },
    ];
  }

  function renderRow({ item: row }: { item: MovableRow }): ReactElement {
    if (row.kind !== movableKind) return <SectionHeader title={row.name} />;
    return (
      <ReorderRow
        row={row}
        isHighlighted={row.id === movedRowId}
        onMove={(toIndex) => moveToIndex(row, toIndex)}
        onShowActions={() => setActionSheet({ row, isOpen: true })}
      />
    );
  }

  return (
    <Screen isGrouped>
      <ScreenHeader title={t("menuEditor.reorder.title")} dismissal="close" onDismiss={requestClose} isGrouped />
      {sections.length > 1 && canMoveItems && (
        <View style={styles.segments}>
          <SegmentedControl
            label={t("menuEditor.reorder.title")}
            options={[
              { value: "menuItem", label: t("menuEditor.reorder.items") },
              { value: "section", label: t("menuEditor.reorder.sections") },
            ]}
            value={movableKind}
            onChange={setMovableKind}
          />
        </View>
      )}
      <FlashList
        key={movableKind}
        data={buildMovableRows(sections, movableKind)}
        renderItem={renderRow}
        keyExtractor={(row) => row.id}
        getItemType={(row) => row.kind}
        // The default would scroll the list after a moved top row.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.list}
      />
      <ScreenFooter>
        <Button
          label={t("menuEditor.reorder.save")}
          isExpanded
          isLoading={reorderMutation.isPending}
          disabled={!isOnline}
          onPress={() => void saveOrder().catch(showErrorToast)}
        />
      </ScreenFooter>
      {actionSheet && (
        <ActionSheet
          isOpen={actionSheet.isOpen}
          onClose={() => setActionSheet({ ...actionSheet, isOpen: false })}
          title={actionSheet.row.name}
          actions={listMoveActions(actionSheet.row)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  segments: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: spacing.sm },
  list: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: spacing.xl },
});
