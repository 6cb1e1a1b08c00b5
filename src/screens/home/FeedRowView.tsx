import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { OFFER_IMAGE_HEIGHT } from "@/components/OfferCard";
import { ListSkeleton } from "@/components/ui/ListSkeleton";
import { QueryFallback } from "@/components/ui/QueryFallback";
import { Skeleton, SkeletonBlock } from "@/components/ui/Skeleton";
import { radii, SCREEN_MARGIN, spacing } from "@/constants/layout";
import { useCategory } from "@/hooks/categories";
import { useFormatters } from "@/hooks/useFormatters";

import type { CategoryFilterProps } from "./CategoryFilter";
import { BANNER_HEIGHT } from "./DailyDishBanner";
import { DailyDishCarousel } from "./DailyDishCarousel";
import { OwnerInvitationCard, RestaurantsLinkCard } from "./FeedLinkCards";
import { FeedOfferCard } from "./FeedOfferCard";
import type { FeedRow } from "./feedRows";
import { OffersSectionHeader } from "./FeedSectionHeader";
import { HomeHeader, type HomeHeaderProps } from "./HomeHeader";
import { MenuItemStrip } from "./MenuItemStrip";
import { NearbyRestaurants } from "./NearbyRestaurants";
import { NothingNearby } from "./NothingNearby";

export function FeedRowView({ row, ...headerProps }: { row: FeedRow } & HomeHeaderProps): ReactNode {
  const { feed, categoryId, onCategoryChange } = headerProps;
  switch (row.type) {
    case "header":
      return <HomeHeader {...headerProps} />;
    case "fallback":
      return (
        <QueryFallback
          query={{ error: feed.offersQuery.error, isFetching: feed.offersQuery.isFetching, refetch: feed.refetch }}
          layout="inline"
          skeleton={<FeedSkeleton />}
        />
      );
    case "empty":
      return <EmptyFeed isCompact={row.isCompact} categoryId={categoryId} onCategoryChange={onCategoryChange} />;
    case "dailyDishes":
      return <DailyDishCarousel key={categoryId} offers={row.offers} categoryId={categoryId} />;
    case "offersTitle":
      return <OffersSectionHeader />;
    case "offer":
      return <FeedOfferCard offer={row.offer} arrivedAt={row.arrivedAt} />;
    case "menuItems":
      return <MenuItemStrip key={categoryId} menuItems={row.menuItems} categoryId={categoryId} />;
    case "restaurants":
      return <NearbyRestaurants restaurants={row.restaurants} />;
    case "restaurantsLink":
      return <RestaurantsLinkCard />;
    case "ownerInvitation":
      return <OwnerInvitationCard />;
  }
}

function EmptyFeed({
  isCompact,
  categoryId,
  onCategoryChange,
}: { isCompact: boolean } & CategoryFilterProps): ReactNode {
  const { t } = useTranslation();
  const { localizeText } = useFormatters();
  const category = useCategory(categoryId);
  return (
    <NothingNearby
      title={
        category ? t("home.empty.categoryTitle", { category: localizeText(category.name) }) : t("home.empty.title")
      }
      layout={isCompact ? "compact" : "inline"}
      onClearCategory={category && (() => onCategoryChange(undefined))}
    />
  );
}

function FeedSkeleton(): ReactNode {
  return (
    <>
      <Skeleton style={styles.skeleton}>
        <SkeletonBlock width={110} />
        <SkeletonBlock height={BANNER_HEIGHT} radius={radii.banner} />
        <SkeletonBlock width={150} />
      </Skeleton>
      <ListSkeleton imageSize={OFFER_IMAGE_HEIGHT} rowCount={3} />
    </>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.lg, padding: SCREEN_MARGIN, paddingBottom: spacing.md },
});
