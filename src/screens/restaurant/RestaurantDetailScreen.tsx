import type { StaticScreenProps } from "@react-navigation/native";
import { FlashList, type ListRenderItem } from "@shopify/flash-list";
import type { UseQueryResult } from "@tanstack/react-query";
import { type ReactNode, useCallback, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import type { PublicMenu, RestaurantDetail } from "@/api/discovery";
import { DetailFrame } from "@/components/detail/DetailFrame";
import { DetailLoader } from "@/components/detail/DetailLoader";
import { buildRestaurantShareMessage } from "@/components/detail/shareMessage";
import { useDetailLayout } from "@/components/detail/useDetailLayout";
import type { SheetAction } from "@/components/ui/ActionSheet";
import { Divider } from "@/components/ui/Divider";
import { EmptyState } from "@/components/ui/EmptyState";
import { ListSkeleton } from "@/components/ui/ListSkeleton";
import { QueryFallback } from "@/components/ui/QueryFallback";
import { SectionHeader } from "@/components/ui/SectionHeader";
import { SCREEN_MARGIN, spacing } from "@/constants/layout";
import { usePublicMenuQuery, useRestaurantQuery } from "@/hooks/discovery";
import { useUnexpiredOffers } from "@/hooks/useDeadlines";
import { useFormatters } from "@/hooks/useFormatters";

import { HoursSheet } from "./HoursSheet";
import { MenuItemRow } from "./MenuItemRow";
import { buildMenuRows, type MenuRow } from "./menuRows";
import { RestaurantHeader } from "./RestaurantHeader";
import { HERO_HEIGHT } from "./RestaurantHero";
import { RestaurantSkeleton } from "./RestaurantSkeleton";
import { SECTION_TABS_HEIGHT, SectionTabs } from "./SectionTabs";
import { useMenuScroll } from "./useMenuScroll";

export function RestaurantDetailScreen({
  route,
}: StaticScreenProps<{ restaurantId: string; menuItemId?: string }>): ReactNode {
  const { restaurantId, menuItemId } = route.params;
  const restaurantQuery = useRestaurantQuery(restaurantId);
  const menuQuery = usePublicMenuQuery(restaurantId);
  return (
    <DetailLoader
      key={restaurantId}
      resource="restaurant"
      query={restaurantQuery}
      heroHeight={HERO_HEIGHT}
      skeleton={<RestaurantSkeleton />}
    >
      {(restaurant) => <RestaurantContent restaurant={restaurant} menuQuery={menuQuery} menuItemId={menuItemId} />}
    </DetailLoader>
  );
}

interface RestaurantContentProps {
  restaurant: RestaurantDetail;
  menuQuery: UseQueryResult<PublicMenu>;
  menuItemId: string | undefined;
}

function RestaurantContent({ restaurant, menuQuery, menuItemId }: RestaurantContentProps): ReactNode {
  const { t } = useTranslation();
  const { topBarHeight } = useDetailLayout();
  const offers = useUnexpiredOffers(restaurant.offers);
  const sections = menuQuery.data?.sections;
  const rows = useMemo(() => buildMenuRows(sections ?? [], offers), [sections, offers]);
  const { listProps, isCollapsed, areTabsPinned, sectionIndex, scrollToSection } = useMenuScroll(
    rows,
    HERO_HEIGHT,
    menuItemId,
  );
  const [isHoursOpen, setIsHoursOpen] = useState(false);
  const [categoryId] = restaurant.categoryIds;

  const renderRow = useCallback<ListRenderItem<MenuRow>>(
    ({ item: row, index }) => (
      <>
        {index > 0 && <RowSeparator row={row} />}
        <MenuItemRow row={row} restaurantCategoryId={categoryId} isHighlighted={row.menuItem.id === menuItemId} />
        {index === rows.length - 1 && <BottomSpacer />}
      </>
    ),
    [categoryId, menuItemId, rows.length],
  );

  const hoursAction: SheetAction = {
    label: t("restaurant.hours.title"),
    icon: "time-outline",
    onPress: () => setIsHoursOpen(true),
  };
  // FlashList pins a row only at its own top edge, which is under the top bar, so the tabs move to an overlay.
  const tabs = <SectionTabs sections={sections ?? []} selectedIndex={sectionIndex} onSelect={scrollToSection} />;

  return (
    <DetailFrame
      title={restaurant.name}
      isCollapsed={isCollapsed}
      hasDarkHero={restaurant.coverKey !== null}
      shareMessage={buildRestaurantShareMessage(restaurant)}
      reportTarget={{ targetType: "restaurant", targetId: restaurant.id }}
      actions={restaurant.openStatus ? [hoursAction] : []}
    >
      <FlashList
        {...listProps}
        data={rows}
        renderItem={renderRow}
        keyExtractor={(row) => row.menuItem.id}
        maintainVisibleContentPosition={{ disabled: true }}
        scrollEventThrottle={16}
        bounces={false}
        ListHeaderComponent={
          <>
            <RestaurantHeader restaurant={restaurant} offers={offers} onOpenHours={hoursAction.onPress} />
            <View style={rows.length > 0 && styles.tabsSlot}>{!areTabsPinned && tabs}</View>
          </>
        }
        ListEmptyComponent={
          <>
            <MenuFallback query={menuQuery} />
            <BottomSpacer />
          </>
        }
      />
      {areTabsPinned && <View style={[styles.pinnedTabs, { top: topBarHeight }]}>{tabs}</View>}
      <HoursSheet hours={restaurant.hours} isOpen={isHoursOpen} onClose={() => setIsHoursOpen(false)} />
    </DetailFrame>
  );
}

/** The first section needs no title, because its tab is right above it. */
function RowSeparator({ row }: { row: MenuRow }): ReactNode {
  const { localizeText } = useFormatters();
  return row.isSectionStart ? (
    <SectionHeader title={localizeText(row.section.name)} style={styles.sectionHeader} />
  ) : (
    <Divider style={styles.divider} />
  );
}

/** Part of the last row, because `scrollToIndex` stops short of the list's own padding. */
function BottomSpacer(): ReactNode {
  return <View style={{ height: useSafeAreaInsets().bottom + spacing.lg }} />;
}

function MenuFallback({ query }: { query: UseQueryResult<PublicMenu> }): ReactNode {
  const { t } = useTranslation();
  if (!query.data) return <QueryFallback query={query} layout="compact" skeleton={<ListSkeleton rowCount={4} />} />;
  return (
    <EmptyState
      layout="compact"
      illustration="menu"
      title={t("restaurant.menu.emptyTitle")}
      message={t("restaurant.menu.emptyMessage")}
    />
  );
}

const styles = StyleSheet.create({
  tabsSlot: { height: SECTION_TABS_HEIGHT },
  pinnedTabs: { position: "absolute", left: 0, right: 0 },
  sectionHeader: { marginHorizontal: SCREEN_MARGIN, paddingTop: spacing.xl },
  divider: { marginHorizontal: SCREEN_MARGIN },
});
