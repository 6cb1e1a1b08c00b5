import { useNavigation } from "@react-navigation/native";
import { FlashList } from "@shopify/flash-list";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import type { RestaurantSummary } from "@/api/discovery";
import { Screen } from "@/components/layout/Screen";
import { ScreenHeader } from "@/components/layout/ScreenHeader";
import { OfferCountBadge } from "@/components/OfferCountBadge";
import { PushDisabledNotice } from "@/components/PushDisabledNotice";
import { SignInPrompt } from "@/components/SignInPrompt";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { ListSkeleton } from "@/components/ui/ListSkeleton";
import { QueryFallback } from "@/components/ui/QueryFallback";
import { SectionHeader } from "@/components/ui/SectionHeader";
import { Text } from "@/components/ui/Text";
import { SCREEN_MARGIN, spacing } from "@/constants/layout";
import { useCategory } from "@/hooks/categories";
import { countFollows, useFollowsQuery } from "@/hooks/follows";
import { useFollowActions } from "@/hooks/useFollowActions";
import { useFormatters } from "@/hooks/useFormatters";
import { useOpenRestaurantList } from "@/hooks/useOpenRestaurantList";
import { useRefreshControl } from "@/hooks/useRefreshControl";
import { useIsSignedIn } from "@/stores/authStore";
import { joinDetails } from "@/utils/format";

import { FollowedCategories, SuggestedCategories } from "./CategorySections";
import { FollowRow } from "./FollowRow";

export function FollowingScreen(): ReactNode {
  const { t } = useTranslation();
  const isSignedIn = useIsSignedIn();
  return (
    <Screen>
      <ScreenHeader title={t("following.title")} />
      {isSignedIn ? (
        <FollowList />
      ) : (
        <SignInPrompt illustration="heart" title={t("following.guest.title")} message={t("following.guest.message")} />
      )}
    </Screen>
  );
}

function FollowList(): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const query = useFollowsQuery();
  const refreshControl = useRefreshControl(query.refetch);
  const { unfollowTarget } = useFollowActions();
  if (!query.data) return <QueryFallback query={query} skeleton={<ListSkeleton />} />;
  const { restaurants, categories } = query.data;
  const isEmpty = countFollows(query.data) === 0;

  return (
    <FlashList
      data={restaurants}
      keyExtractor={(restaurant) => restaurant.id}
      refreshControl={refreshControl}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingBottom: insets.bottom + spacing.lg }}
      ListHeaderComponent={
        <>
          <PushDisabledNotice />
          {isEmpty && <NoFollows />}
          {restaurants.length > 0 && <SectionHeader title={t("following.restaurants")} style={styles.header} />}
        </>
      }
      renderItem={({ item: restaurant }) => (
        // The key keeps a recycled cell from inheriting another row's swipe.
        <FollowedRestaurant
          key={restaurant.id}
          restaurant={restaurant}
          onUnfollow={() => unfollowTarget({ type: "restaurant", entity: restaurant })}
        />
      )}
      ListFooterComponent={
        <>
          <FollowedCategories categories={categories} />
          {!isEmpty && (
            <Text variant="caption" color="textMuted" style={styles.hint}>
              {t("following.swipeHint")}
            </Text>
          )}
          <SuggestedCategories
            title={t(isEmpty ? "following.firstSuggestions" : "following.suggestions")}
            followed={categories}
          />
        </>
      }
    />
  );
}

interface FollowedRestaurantProps {
  restaurant: RestaurantSummary;
  onUnfollow: () => void;
}

function FollowedRestaurant({ restaurant, onUnfollow }: FollowedRestaurantProps): ReactNode {
  const navigation = useNavigation();
  const { localizeText, formatDistance } = useFormatters();
  const category = useCategory(restaurant.categoryIds[0]);
  const offerCount = restaurant.activeOfferCount;

  return (
    <FollowRow
      imageKey={restaurant.coverKey}
      categoryId={category?.id}
      title={restaurant.name}
      subtitle={joinDetails(category && localizeText(category.name), formatDistance(restaurant.distanceKm))}
      trailing={offerCount > 0 && <OfferCountBadge count={offerCount} />}
      onPress={() => navigation.navigate("RestaurantDetail", { restaurantId: restaurant.id })}
      onUnfollow={onUnfollow}
    />
  );
}

function NoFollows(): ReactNode {
  const { t } = useTranslation();
  const openRestaurantList = useOpenRestaurantList();
  return (
    <EmptyState
      layout="compact"
      illustration="heart"
      title={t("following.empty.title")}
      message={t("following.empty.message")}
    >
      <Button label={t("following.findRestaurants")} variant="secondary" isCompact onPress={openRestaurantList} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  header: { marginHorizontal: SCREEN_MARGIN, marginTop: spacing.xs },
  hint: { marginHorizontal: SCREEN_MARGIN, marginVertical: spacing.sm },
});
