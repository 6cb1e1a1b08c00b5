import { type StaticScreenProps, useNavigation } from "@react-navigation/native";
import { type ReactNode, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";

import type { OfferDetail } from "@/api/discovery";
import { CallButton } from "@/components/detail/CallButton";
import { DetailFrame } from "@/components/detail/DetailFrame";
import { DetailHero } from "@/components/detail/DetailHero";
import { DetailLoader } from "@/components/detail/DetailLoader";
import { buildRestaurantShareMessage } from "@/components/detail/shareMessage";
import { DirectionsButton } from "@/components/DirectionsButton";
import { ScreenFooter } from "@/components/layout/ScreenFooter";
import { Plate } from "@/components/Plate";
import { ThumbnailRow } from "@/components/ThumbnailRow";
import { Button } from "@/components/ui/Button";
import { GroupedCard } from "@/components/ui/GroupedCard";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { getCategoryStyle } from "@/constants/categories";
import { heights, SCREEN_MARGIN, spacing } from "@/constants/layout";
import { useCategory } from "@/hooks/categories";
import { useOfferQuery } from "@/hooks/discovery";
import { useFormatters } from "@/hooks/useFormatters";
import { useOfferPhase } from "@/hooks/useOfferPhase";
import { joinDetails } from "@/utils/format";
import { hasEnded } from "@/utils/offerPhase";

import { AlternativeOffers } from "./AlternativeOffers";
import { OfferOverview } from "./OfferOverview";
import { OfferSkeleton } from "./OfferSkeleton";
import { OfferTimePanel } from "./OfferTimePanel";

// Keeps the price and the countdown on the first screen of a small phone.
const HERO_WINDOW_FRACTION = 0.23;
const MAX_PLATE_SIZE = 184;

export function OfferDetailScreen({ route }: StaticScreenProps<{ offerId: string }>): ReactNode {
  const { offerId } = route.params;
  const query = useOfferQuery(offerId);
  const heroHeight = Math.round(useWindowDimensions().height * HERO_WINDOW_FRACTION);
  return (
    <DetailLoader key={offerId} resource="offer" query={query} heroHeight={heroHeight} skeleton={<OfferSkeleton />}>
      {(offer) => <OfferContent offer={offer} heroHeight={heroHeight} refetch={query.refetch} />}
    </DetailLoader>
  );
}

interface OfferContentProps {
  offer: OfferDetail;
  heroHeight: number;
  refetch: () => void;
}

function OfferContent({ offer, heroHeight, refetch }: OfferContentProps): ReactNode {
  const { restaurant } = offer;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { localizeText, formatPrice } = useFormatters();
  const { illustration, tint } = getCategoryStyle(useCategory(restaurant.categoryIds[0])?.slug);
  const phase = useOfferPhase(offer);
  const [isCollapsed, setIsCollapsed] = useState(false);
  const isEnded = hasEnded(phase);
  const title = localizeText(offer.title);

  useEffect(() => {
    // No live event announces that a scheduled offer was edited or withdrawn.
    if (offer.status === "scheduled" && phase === "active") refetch();
  }, [offer.status, phase, refetch]);

  function openRestaurant(): void {
    navigation.navigate("RestaurantDetail", { restaurantId: restaurant.id });
  }

  return (
    <DetailFrame
      title={title}
      isCollapsed={isCollapsed}
      hasDarkHero={offer.imageKey !== null}
      shareMessage={`${joinDetails(title, formatPrice(offer.offerPriceLek))}\n${buildRestaurantShareMessage(restaurant)}`}
      reportTarget={{ targetType: "offer", targetId: offer.id }}
      actions={[{ label: t("offer.viewRestaurant"), icon: "storefront-outline", onPress: openRestaurant }]}
    >
      <ScrollView
        bounces={false}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => setIsCollapsed(nativeEvent.contentOffset.y > heroHeight)}
      >
        <DetailHero imageKey={offer.imageKey} tint={tint} height={heroHeight} isDimmed={isEnded}>
          <Plate illustration={illustration} size={Math.min(heroHeight, MAX_PLATE_SIZE)} />
        </DetailHero>
        <View style={styles.content}>
          {isEnded && <OfferTimePanel offer={offer} phase={phase} />}
          <OfferOverview offer={offer} isEnded={isEnded} />
          {!isEnded && <OfferTimePanel offer={offer} phase={phase} />}
          <RestaurantLink restaurant={restaurant} onPress={openRestaurant} />
          {isEnded ? (
            <AlternativeOffers endedOfferId={offer.id} />
          ) : (
            <Text variant="caption" color="textMuted" align="center">
              {t("offer.noBooking")}
            </Text>
          )}
        </View>
      </ScrollView>
      <ScreenFooter>
        <CallButton phone={restaurant.phone} size={heights.control} />
        {isEnded ? (
          <Button label={t("offer.viewRestaurant")} isExpanded onPress={openRestaurant} />
        ) : (
          <DirectionsButton restaurant={restaurant} isExpanded />
        )}
      </ScreenFooter>
    </DetailFrame>
  );
}

function RestaurantLink({ restaurant, onPress }: Pick<OfferDetail, "restaurant"> & { onPress: () => void }): ReactNode {
  const { formatDistance, formatOpenStatus } = useFormatters();
  return (
    <GroupedCard isOutlined>
      <ThumbnailRow
        imageKey={restaurant.coverKey}
        categoryId={restaurant.categoryIds[0]}
        imageSize={52}
        title={restaurant.name}
        subtitle={joinDetails(formatDistance(restaurant.distanceKm), formatOpenStatus(restaurant.openStatus))}
        trailing={<Icon name="chevron-forward" size={18} color="textMuted" />}
        style={styles.restaurantRow}
        onPress={onPress}
      />
    </GroupedCard>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: SCREEN_MARGIN, paddingBottom: spacing.lg },
  restaurantRow: { paddingVertical: spacing.md },
});
