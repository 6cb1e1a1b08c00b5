import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import type { RestaurantSummary } from "@/api/discovery";
import { ThumbnailRow } from "@/components/ThumbnailRow";
import { SCREEN_MARGIN } from "@/constants/layout";
import { useFormatters } from "@/hooks/useFormatters";
import { joinDetails } from "@/utils/format";

import { FeedSectionHeader } from "./FeedSectionHeader";

export function useOpenRestaurantList(): () => void {
  const navigation = useNavigation();
  return () => navigation.navigate("Tabs", { screen: "Search", params: { target: "restaurant" } });
}

export function NearbyRestaurants({ restaurants }: { restaurants: RestaurantSummary[] }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDistance, formatOpenStatus } = useFormatters();
  const openRestaurantList = useOpenRestaurantList();
  return (
    <>
      <FeedSectionHeader title={t("home.nearbyRestaurants")} onSeeAll={openRestaurantList} />
      {restaurants.map((restaurant) => (
        <ThumbnailRow
          key={restaurant.id}
          imageKey={restaurant.coverKey}
          categoryId={restaurant.categoryIds[0]}
          title={restaurant.name}
          subtitle={joinDetails(formatDistance(restaurant.distanceKm), formatOpenStatus(restaurant.openStatus))}
          onPress={() => navigation.navigate("RestaurantDetail", { restaurantId: restaurant.id })}
          style={styles.row}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SCREEN_MARGIN },
});
