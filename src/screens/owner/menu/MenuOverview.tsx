import { useNavigation } from "@react-navigation/native";
import { FlashList } from "@shopify/flash-list";
import { type ReactElement, type ReactNode, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import type { OwnedMenu } from "@/api/ownedMenu";
import { ScreenFooter } from "@/components/layout/ScreenFooter";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { SCREEN_MARGIN, spacing } from "@/constants/layout";
import { usePublishMenuDraftsMutation } from "@/hooks/ownedMenu";
import { useOwnedRestaurant } from "@/hooks/ownedRestaurants";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useRefreshControl } from "@/hooks/useRefreshControl";
import { showErrorToast, showToast } from "@/stores/toastStore";

import { CardRow } from "./CardRow";
import { buildMenuRows, countCompleteDrafts, listMenuItems, type MenuRow } from "./menuRows";
import { MenuSectionHeader } from "./MenuSectionHeader";
import { MenuToolbar } from "./MenuToolbar";
import { OwnedMenuItemRow } from "./OwnedMenuItemRow";
import { useSectionSheet } from "./useSectionSheet";

export function MenuOverview({ menu, onRefresh }: { menu: OwnedMenu; onRefresh: () => Promise<unknown> }): ReactNode {
  const { restaurantId, sections } = menu;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const refreshControl = useRefreshControl(onRefresh);
  const categoryId = useOwnedRestaurant(restaurantId)?.categoryIds[0];
  const publishMutation = usePublishMenuDraftsMutation(restaurantId);
  const { sectionSheet, openSectionSheet } = useSectionSheet(restaurantId);
  const rows = useMemo(() => buildMenuRows(sections), [sections]);
  const menuItems = listMenuItems(sections);
  const sectionIdsWithPhotos = new Set(menuItems.filter(({ photoKey }) => photoKey).map(({ sectionId }) => sectionId));
  const draftCount = countCompleteDrafts(sections);

  function openItemEditor(params: { menuItemId?: string; sectionId?: string }): void {
    navigation.navigate("MenuItemEditor", { restaurantId, ...params });
  }

  async function publishDrafts(): Promise<void> {
    await publishMutation.mutateAsync();
    showToast({ tone: "success", message: t("menuEditor.publishedDrafts", { count: draftCount }) });
  }

  function renderRow({ item: row }: { item: MenuRow }): ReactElement {
    return row.kind === "section" ? (
      <MenuSectionHeader
        section={row.section}
        onEdit={() => openSectionSheet(row.section)}
        onAddItem={() => openItemEditor({ sectionId: row.section.id })}
      />
    ) : (
      <CardRow index={row.index} rowCount={row.section.items.length}>
        <OwnedMenuItemRow
          menuItem={row.menuItem}
          hasThumbnail={sectionIdsWithPhotos.has(row.menuItem.sectionId)}
          sectionName={row.section.name}
          restaurantCategoryId={categoryId}
          onPress={() => openItemEditor({ menuItemId: row.menuItem.id })}
        />
      </CardRow>
    );
  }

  return (
    <>
      <MenuToolbar menu={menu} />
      <FlashList
        data={rows}
        renderItem={renderRow}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.kind}
        refreshControl={refreshControl}
        contentContainerStyle={styles.list}
        ListFooterComponent={
          menuItems.length === 0 ? (
            <EmptyState
              layout="inline"
              illustration="menu"
              title={t("menuEditor.empty.title")}
              message={t("menuEditor.empty.message")}
            />
          ) : null
        }
      />
      <ScreenFooter>
        <Button label={t("menuEditor.addSection")} variant="secondary" isExpanded onPress={openSectionSheet} />
        {draftCount > 0 && (
          <Button
            label={t("menuEditor.publishDrafts", { count: draftCount })}
            isExpanded
            isLoading={publishMutation.isPending}
            disabled={!isOnline}
            onPress={() => void publishDrafts().catch(showErrorToast)}
          />
        )}
        {draftCount === 0 && <Button label={t("menuEditor.addItem")} isExpanded onPress={() => openItemEditor({})} />}
      </ScreenFooter>
      {sectionSheet}
    </>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: spacing.xl },
});
