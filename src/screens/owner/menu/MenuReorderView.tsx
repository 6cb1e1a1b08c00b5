import { FlashList } from "@shopify/flash-list";
import { type ReactElement, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { OwnedMenu, OwnedMenuItem } from "@/api/ownedMenu";
import { Screen } from "@/components/layout/Screen";
import { ScreenFooter } from "@/components/layout/ScreenFooter";
import { ScreenHeader } from "@/components/layout/ScreenHeader";
import { Button } from "@/components/ui/Button";
import { SectionHeader } from "@/components/ui/SectionHeader";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { SCREEN_MARGIN, spacing } from "@/constants/layout";
import { useReorderMenuMutation } from "@/hooks/ownedMenu";
import { useBackOverride } from "@/hooks/useBackOverride";
import { confirmDiscard } from "@/hooks/useDiscardGuard";
import { useIsOnline } from "@/hooks/useIsOnline";
import { showErrorToast, showToast } from "@/stores/toastStore";

import { findOrderChanges, moveRow } from "./menuOrder";
import { buildMenuRows, formatSectionName, type MenuRow } from "./menuRows";
import { ReorderRow } from "./ReorderRow";

export function MenuReorderView({ menu, onClose }: { menu: OwnedMenu; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const reorderMutation = useReorderMenuMutation(menu.restaurantId);
  const [sections, setSections] = useState(menu.sections);
  const [rowKind, setRowKind] = useState<MenuRow["kind"]>("menuItem");
  const [movedRowKey, setMovedRowKey] = useState<string | null>(null);
  const changes = findOrderChanges(menu.sections, sections);
  const rows = buildMenuRows(sections).filter((row) => rowKind === "menuItem" || row.kind === "section");

  async function requestClose(): Promise<void> {
    if (!changes || (await confirmDiscard())) onClose();
  }
  useBackOverride(requestClose);

  async function saveOrder(): Promise<void> {
    if (changes) await reorderMutation.mutateAsync(changes);
    showToast({ tone: "success", message: t("menuEditor.reorder.saved") });
    onClose();
  }

  function moveSection(sectionId: string, fromIndex: number, toIndex: number): void {
    setSections(moveRow(sections, fromIndex, toIndex));
    setMovedRowKey(sectionId);
  }

  function moveMenuItem({ id, sectionId }: OwnedMenuItem, fromIndex: number, toIndex: number): void {
    setSections(
      sections.map((section) =>
        section.id === sectionId ? { ...section, items: moveRow(section.items, fromIndex, toIndex) } : section,
      ),
    );
    setMovedRowKey(id);
  }

  function renderRow({ item: row, index }: { item: MenuRow; index: number }): ReactElement {
    const isHighlighted = row.key === movedRowKey;
    if (row.kind === "menuItem") {
      return (
        <ReorderRow
          name={row.menuItem.name.sq || row.menuItem.name.en}
          index={row.index}
          rowCount={row.rowCount}
          isHighlighted={isHighlighted}
          onMove={(toIndex) => moveMenuItem(row.menuItem, row.index, toIndex)}
        />
      );
    }
    const name = formatSectionName(row.section.name);
    if (rowKind === "menuItem") return <SectionHeader title={name} />;
    return (
      <ReorderRow
        name={name}
        index={index}
        rowCount={sections.length}
        isHighlighted={isHighlighted}
        onMove={(toIndex) => moveSection(row.key, index, toIndex)}
      />
    );
  }

  return (
    <Screen isGrouped>
      <ScreenHeader title={t("menuEditor.reorder.title")} dismissal="close" onDismiss={requestClose} isGrouped />
      {sections.length > 1 && (
        <View style={styles.segments}>
          <SegmentedControl
            label={t("menuEditor.reorder.title")}
            options={[
              { value: "menuItem", label: t("menuEditor.reorder.items") },
              { value: "section", label: t("menuEditor.reorder.sections") },
            ]}
            value={rowKind}
            onChange={setRowKind}
          />
        </View>
      )}
      <FlashList
        key={rowKind}
        data={rows}
        renderItem={renderRow}
        keyExtractor={(row) => row.key}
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
    </Screen>
  );
}

const styles = StyleSheet.create({
  segments: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: spacing.sm },
  list: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: spacing.xl },
});
