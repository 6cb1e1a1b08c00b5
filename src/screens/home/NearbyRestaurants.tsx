import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { RestaurantSummary } from "@/api/discovery";
import { RestaurantRow } from "@/components/RestaurantRow";
import { SCREEN_MARGIN } from "@/constants/layout";
import { useOpenRestaurantList } from "@/hooks/useOpenRestaurantList";

import { FeedSectionHeader } from "./FeedSectionHeader";

export function NearbyRestaurants({ restaurants }: { restaurants: RestaurantSummary[] }): ReactNode {
  const { t } = useTranslation();
  const openRestaurantList = useOpenRestaurantList();
  return (
    <>
      <FeedSectionHeader title={t("home.nearbyRestaurants")} onSeeAll={openRestaurantList} />
      {restaurants.map((restaurant) => (
        <View key={restaurant.id} style={styles.row}>
          <RestaurantRow restaurant={restaurant} />
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SCREEN_MARGIN },
});
