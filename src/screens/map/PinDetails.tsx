import { useNavigation } from "@react-navigation/native";
import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { RestaurantDetail } from "@/api/discovery";
import { hasErrorCode } from "@/api/errors";
import type { Pin } from "@/api/mapPins";
import { DirectionsButton } from "@/components/DirectionsButton";
import { COUPON_HEIGHT, OfferCoupons } from "@/components/OfferCoupons";
import { RestaurantRow } from "@/components/RestaurantRow";
import { Button } from "@/components/ui/Button";
import { Skeleton, SkeletonBlock } from "@/components/ui/Skeleton";
import { Text } from "@/components/ui/Text";
import { TextLink } from "@/components/ui/TextLink";
import { heights, radii, SCREEN_MARGIN, spacing } from "@/constants/layout";
import { useRestaurantQuery } from "@/hooks/discovery";
import { useUnexpiredOffers } from "@/hooks/useDeadlines";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useIsLocalityOrigin } from "@/stores/locationStore";

export function PinDetails({ pin }: { pin: Pin }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLocalityOrigin = useIsLocalityOrigin();
  const query = useRestaurantQuery(pin.id);
  if (hasErrorCode(query.error, "not_found")) return <Notice message={t("map.details.unavailable")} />;

  return (
    <>
      <View style={styles.restaurant}>
        <RestaurantRow
          restaurant={query.data ?? { ...pin, categoryIds: [pin.categoryId] }}
          distanceSuffix={isLocalityOrigin ? t("restaurant.distance.locality") : undefined}
        />
      </View>
      <PinOffers pin={pin} query={query} />
      <View style={styles.actions}>
        <Button
          label={t("map.viewMenu")}
          variant="secondary"
          isCompact
          isExpanded
          onPress={() => navigation.navigate("RestaurantDetail", { restaurantId: pin.id })}
        />
        <DirectionsButton restaurant={pin} isCompact isExpanded />
      </View>
    </>
  );
}

function PinOffers({ pin, query }: { pin: Pin; query: UseQueryResult<RestaurantDetail> }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const offers = useUnexpiredOffers(query.data?.offers);

  if (query.data) return <OfferCoupons offers={offers} background="surface" />;
  if (!isOnline) return <Notice message={t("map.details.offline")} />;
  if (query.isError && !query.isFetching) {
    return (
      <Notice message={t("map.details.failed")}>
        <TextLink label={t("common.retry")} icon="refresh" onPress={query.refetch} />
      </Notice>
    );
  }
  if (pin.offers.length === 0) return null;
  return (
    <Skeleton style={styles.skeleton}>
      <SkeletonBlock height={COUPON_HEIGHT} radius={radii.field} />
    </Skeleton>
  );
}

function Notice({ message, children }: { message: string; children?: ReactNode }): ReactNode {
  return (
    <View style={styles.notice}>
      <Text variant="caption" color="textMuted" style={styles.noticeText}>
        {message}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  restaurant: { marginTop: -spacing.sm, paddingHorizontal: SCREEN_MARGIN },
  actions: { flexDirection: "row", gap: spacing.sm, marginTop: 10, paddingHorizontal: SCREEN_MARGIN },
  skeleton: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: spacing.xxs },
  notice: {
    minHeight: heights.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: SCREEN_MARGIN,
  },
  noticeText: { flex: 1 },
});
