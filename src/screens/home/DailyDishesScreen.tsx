import type { StaticScreenProps } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Skeleton, SkeletonBlock } from "@/components/ui/Skeleton";
import { radii, SCREEN_MARGIN } from "@/constants/layout";
import { useOffersQuery } from "@/hooks/discovery";
import { useUnexpiredOffers } from "@/hooks/useDeadlines";
import { useNearbyParams } from "@/hooks/useNearbyParams";

import { BANNER_HEIGHT, DailyDishBanner } from "./DailyDishBanner";
import { NearbyListLayout } from "./NearbyListLayout";

export function DailyDishesScreen({ route }: StaticScreenProps<{ categoryId?: string } | undefined>): ReactNode {
  const { t } = useTranslation();
  const categoryId = route.params?.categoryId;
  const query = useOffersQuery({ ...useNearbyParams(categoryId), isDailyDish: true });
  const offers = useUnexpiredOffers(query.data);

  return (
    <NearbyListLayout
      title={t("common.dailyDish")}
      emptyTitle={t("home.empty.dailyDishes")}
      categoryId={categoryId}
      query={query}
      items={offers}
      renderItem={({ item }) => <DailyDishBanner offer={item} style={styles.banner} />}
      skeleton={
        <Skeleton>
          {[0, 1, 2].map((index) => (
            <SkeletonBlock key={index} height={BANNER_HEIGHT} radius={radii.banner} style={styles.banner} />
          ))}
        </Skeleton>
      }
    />
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: SCREEN_MARGIN, marginVertical: 6 },
});
