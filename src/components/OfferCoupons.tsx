import type { ReactNode } from "react";
import { View } from "react-native";

import type { OfferSummary } from "@/api/discovery";
import { DashedDivider } from "@/components/ui/DashedDivider";
import { HorizontalList } from "@/components/ui/HorizontalList";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { radii, spacing } from "@/constants/layout";
import { createStylesHook, useTheme } from "@/contexts/ThemeContext";
import { useFormatters } from "@/hooks/useFormatters";
import { useOfferTiming } from "@/hooks/useOfferTiming";
import { useOpenOffer } from "@/hooks/useOpenOffer";
import { formatDiscount, joinDetails } from "@/utils/format";

export const COUPON_HEIGHT = 76;

const NOTCH_SIZE = 14;

interface OfferCouponsProps {
  offers: OfferSummary[];
  /** The colour behind the coupons, which fills their notches. */
  background: "background" | "surface";
}

/** A restaurant's active offers as an edge-to-edge row of notched coupons. */
export function OfferCoupons({ offers, background }: OfferCouponsProps): ReactNode {
  const styles = useStyles();
  if (offers.length === 0) return null;
  return (
    <HorizontalList contentContainerStyle={styles.coupons}>
      {offers.map((offer) => (
        <OfferCoupon key={offer.id} offer={offer} background={background} />
      ))}
    </HorizontalList>
  );
}

function OfferCoupon({
  offer,
  background,
}: { offer: OfferSummary } & Pick<OfferCouponsProps, "background">): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const { localizeText, formatPrice } = useFormatters();
  const { inlineText } = useOfferTiming(offer);
  const openOffer = useOpenOffer();
  const price = formatPrice(offer.offerPriceLek);
  const discount = offer.discountPercent ? formatDiscount(offer.discountPercent) : null;

  return (
    <Touchable style={styles.coupon} onPress={() => openOffer(offer.id)}>
      <Text variant={discount ? "title" : "price"} color="priceOnDark">
        {discount ?? price}
      </Text>
      <DashedDivider isVertical color="couponDivider" />
      <View style={styles.details}>
        <Text variant="captionStrong" color="onDark" numberOfLines={1}>
          {localizeText(offer.title)}
        </Text>
        <Text variant="caption" color="onCouponMuted" numberOfLines={2}>
          {joinDetails(discount && price, inlineText)}
        </Text>
      </View>
      <View style={[styles.notch, styles.leftNotch, { backgroundColor: colors[background] }]} />
      <View style={[styles.notch, styles.rightNotch, { backgroundColor: colors[background] }]} />
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  coupons: { flexGrow: 1, gap: spacing.md },
  coupon: {
    width: 272,
    minHeight: COUPON_HEIGHT,
    flexGrow: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 11,
    borderRadius: radii.field,
    backgroundColor: colors.coupon,
    overflow: "hidden",
  },
  details: { flex: 1 },
  notch: { position: "absolute", width: NOTCH_SIZE, height: NOTCH_SIZE, borderRadius: radii.full },
  leftNotch: { left: -NOTCH_SIZE / 2 },
  rightNotch: { right: -NOTCH_SIZE / 2 },
}));
