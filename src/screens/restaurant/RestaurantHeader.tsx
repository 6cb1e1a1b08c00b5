import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { OfferSummary, RestaurantDetail } from "@/api/discovery";
import { CallButton } from "@/components/detail/CallButton";
import { DirectionsButton } from "@/components/DirectionsButton";
import { OfferCoupons } from "@/components/OfferCoupons";
import { Text } from "@/components/ui/Text";
import { TextLink } from "@/components/ui/TextLink";
import { SCREEN_MARGIN, spacing } from "@/constants/layout";
import { useCategoriesQuery } from "@/hooks/categories";
import { useFormatters } from "@/hooks/useFormatters";
import { joinDetails } from "@/utils/format";

import { FollowButton } from "./FollowButton";
import { RestaurantHero } from "./RestaurantHero";
import { RestaurantStatistics } from "./RestaurantStatistics";

const LONG_DESCRIPTION_LENGTH = 180;

interface RestaurantHeaderProps {
  restaurant: RestaurantDetail;
  offers: OfferSummary[];
  onOpenHours: () => void;
}

export function RestaurantHeader({ restaurant, offers, onOpenHours }: RestaurantHeaderProps): ReactNode {
  const { localizeText } = useFormatters();
  const { data: allCategories = [] } = useCategoriesQuery();
  const categories = restaurant.categoryIds.flatMap((categoryId) =>
    allCategories.filter(({ id }) => id === categoryId),
  );

  return (
    <View style={styles.header}>
      <RestaurantHero coverKey={restaurant.coverKey} categories={categories} />
      <View style={styles.content}>
        <View style={styles.identity}>
          <Text role="heading" variant="title" align="center">
            {restaurant.name}
          </Text>
          <Text variant="caption" color="textMuted" align="center">
            {joinDetails(...categories.map((category) => localizeText(category.name)), restaurant.address)}
          </Text>
          <Description text={localizeText(restaurant.description)} />
        </View>
        <RestaurantStatistics restaurant={restaurant} offerCount={offers.length} onOpenHours={onOpenHours} />
        <View style={styles.actions}>
          <View style={styles.mainActions}>
            <FollowButton restaurant={restaurant} style={styles.mainAction} />
            <DirectionsButton restaurant={restaurant} isCompact style={styles.mainAction} />
          </View>
          <CallButton phone={restaurant.phone} />
        </View>
      </View>
      <OfferCoupons offers={offers} background="background" />
    </View>
  );
}

function Description({ text }: { text: string }): ReactNode {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  if (!text) return null;
  const isTruncated = text.length > LONG_DESCRIPTION_LENGTH && !isExpanded;

  return (
    <>
      <Text align="center" numberOfLines={isTruncated ? 3 : undefined}>
        {text}
      </Text>
      {isTruncated && (
        <TextLink label={t("restaurant.readMore")} style={styles.readMore} onPress={() => setIsExpanded(true)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.xs, paddingBottom: spacing.xs },
  content: { gap: spacing.md, paddingHorizontal: SCREEN_MARGIN, paddingBottom: spacing.sm },
  identity: { gap: spacing.xs },
  readMore: { alignSelf: "center" },
  actions: { flexDirection: "row", gap: spacing.sm },
  // With large text the two buttons stack instead of breaking their labels.
  mainActions: { flex: 1, flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  mainAction: { flexGrow: 1, minWidth: "45%", paddingHorizontal: spacing.sm },
});
