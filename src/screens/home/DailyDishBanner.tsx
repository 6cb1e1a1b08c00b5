import { Image } from "expo-image";
import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import type { OfferSummary } from "@/api/discovery";
import { DiscountBadge } from "@/components/DiscountBadge";
import { Photo } from "@/components/Photo";
import { PriceTag } from "@/components/PriceTag";
import { BrandGradient } from "@/components/ui/BrandGradient";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { getCategoryStyle } from "@/constants/categories";
import { lightColors } from "@/constants/colors";
import { illustrations } from "@/constants/illustrations";
import { radii, spacing } from "@/constants/layout";
import { useCategory } from "@/hooks/categories";
import { useFormatters } from "@/hooks/useFormatters";
import { useOfferTiming } from "@/hooks/useOfferTiming";
import { useOpenOffer } from "@/hooks/useOpenOffer";
import { joinDetails } from "@/utils/format";

export const BANNER_HEIGHT = 176;

interface DailyDishBannerProps {
  offer: OfferSummary;
  style?: StyleProp<ViewStyle>;
}

/** Has the same colours in both themes. */
export function DailyDishBanner({ offer, style }: DailyDishBannerProps): ReactNode {
  const { localizeText, formatDistance } = useFormatters();
  const { inlineText } = useOfferTiming(offer);
  const openOffer = useOpenOffer();
  const { imageKey, restaurant } = offer;

  return (
    <Touchable onPress={() => openOffer(offer.id)} style={[styles.banner, style]}>
      <BrandGradient style={StyleSheet.absoluteFill} />
      <BannerPlate categoryId={restaurant.categoryIds[0]} />
      {imageKey && (
        <>
          <Photo imageKey={imageKey} size="full" />
          <LinearGradient
            colors={[lightColors.scrimClear, lightColors.scrimLight, lightColors.scrim]}
            locations={[0.1, 0.45, 0.9]}
            style={StyleSheet.absoluteFill}
          />
        </>
      )}
      <View style={[styles.content, !imageKey && styles.besidePlate]}>
        <DiscountBadge discountPercent={offer.discountPercent} style={styles.discount} />
        <Text variant="title" color="onDark" numberOfLines={2} style={styles.title}>
          {localizeText(offer.title)}
        </Text>
        <View style={styles.details}>
          <Text variant="caption" color="onDarkMuted" numberOfLines={1} style={styles.restaurantName}>
            {restaurant.name}
          </Text>
          <Text variant="caption" color="onDarkMuted" style={styles.distance}>
            {` · ${joinDetails(formatDistance(offer.distanceKm), imageKey && inlineText)}`}
          </Text>
        </View>
        <PriceTag priceLek={offer.offerPriceLek} originalPriceLek={offer.originalPriceLek} variant="title" isOnDark />
      </View>
    </Touchable>
  );
}

function BannerPlate({ categoryId }: { categoryId: string | undefined }): ReactNode {
  const { illustration, tint } = getCategoryStyle(useCategory(categoryId)?.slug);
  return (
    <View style={styles.halo}>
      <View style={[styles.plate, { backgroundColor: lightColors[tint] }]}>
        <Image accessibilityLabel="" source={illustrations[illustration]} style={styles.illustration} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { minHeight: BANNER_HEIGHT, justifyContent: "center", borderRadius: radii.banner, overflow: "hidden" },
  content: {
    flexGrow: 1,
    justifyContent: "flex-end",
    gap: spacing.xxs,
    paddingLeft: 18,
    paddingRight: 18,
    paddingVertical: 14,
  },
  besidePlate: { width: "57%", paddingRight: 0 },
  discount: { alignSelf: "flex-start", marginBottom: "auto" },
  title: { marginTop: spacing.sm, fontSize: 20, lineHeight: 25 },
  details: { flexDirection: "row" },
  restaurantName: { flexShrink: 1 },
  distance: { flexShrink: 0 },
  halo: {
    position: "absolute",
    right: "-10%",
    width: "54%",
    aspectRatio: 1,
    padding: 14,
    borderRadius: radii.full,
    backgroundColor: lightColors.onDarkFaint,
  },
  illustration: { width: "74%", height: "74%" },
  plate: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 11,
    borderColor: lightColors.plateRim,
    borderRadius: radii.full,
  },
});
