import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { OfferSummary } from "@/api/discovery";
import { Badge } from "@/components/ui/Badge";
import { DashedDivider } from "@/components/ui/DashedDivider";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { spacing } from "@/constants/layout";
import { useCategory } from "@/hooks/categories";
import { useFormatters } from "@/hooks/useFormatters";
import { useOfferTiming } from "@/hooks/useOfferTiming";
import { joinDetails } from "@/utils/format";

import { DiscountBadge } from "./DiscountBadge";
import { PriceTag } from "./PriceTag";
import { Thumbnail } from "./Thumbnail";

export const OFFER_IMAGE_HEIGHT = 104;
const IMAGE_SIZE = { width: 108, height: OFFER_IMAGE_HEIGHT };
export const COMPACT_IMAGE_SIZE = { width: 76, height: 88 };

interface OfferCardProps {
  offer: OfferSummary;
  /** Omitted for a preview. */
  onPress?: (offerId: string) => void;
  isNew?: boolean;
  /** Narrows the image, for a card inside another card. */
  isCompact?: boolean;
}

export const OfferCard = memo(function OfferCard({ offer, onPress, isNew, isCompact }: OfferCardProps): ReactNode {
  const { t } = useTranslation();
  const { localizeText, formatDistance } = useFormatters();
  const [categoryId] = offer.restaurant.categoryIds;
  const category = useCategory(categoryId);

  const content = (
    <View style={styles.card}>
      <Thumbnail imageKey={offer.imageKey} categoryId={categoryId} {...(isCompact ? COMPACT_IMAGE_SIZE : IMAGE_SIZE)}>
        <DiscountBadge discountPercent={offer.discountPercent} style={styles.discount} />
      </Thumbnail>
      <View style={styles.details}>
        <View style={styles.row}>
          <Text variant="heading" numberOfLines={2} style={styles.shrinking}>
            {localizeText(offer.title)}
          </Text>
          {isNew && <Badge tone="accent" label={t("common.new")} />}
        </View>
        <Text variant="caption" color="textMuted" numberOfLines={1}>
          {joinDetails(offer.restaurant.name, category && localizeText(category.name))}
        </Text>
        <OfferTiming offer={offer} />
        <DashedDivider style={styles.divider} />
        <View style={styles.footer}>
          <PriceTag priceLek={offer.offerPriceLek} originalPriceLek={offer.originalPriceLek} />
          {offer.distanceKm !== null && (
            <View style={styles.row}>
              <Icon name="navigate" size={13} color="primary" />
              <Text variant="captionStrong">{formatDistance(offer.distanceKm)}</Text>
            </View>
          )}
        </View>
      </View>
    </View>
  );

  return onPress ? <Touchable onPress={() => onPress(offer.id)}>{content}</Touchable> : content;
});

function OfferTiming({ offer }: { offer: OfferSummary }): ReactNode {
  const { t } = useTranslation();
  const { text } = useOfferTiming(offer);
  const isLastMinute = offer.type === "last_minute";
  // No-break spaces make the quantity wrap as a whole.
  const quantityText =
    offer.quantity !== null && t("common.quantityLeft", { count: offer.quantity }).replace(/ /g, "\u00A0");
  const color = isLastMinute ? "warning" : "textMuted";
  return (
    <View style={styles.row}>
      <Icon name={isLastMinute ? "flash" : "time-outline"} size={14} color={color} />
      <Text variant={isLastMinute ? "captionStrong" : "caption"} color={color} style={styles.shrinking}>
        {joinDetails(text, quantityText)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", gap: spacing.md, paddingVertical: spacing.sm },
  discount: { position: "absolute", top: 6, left: 6 },
  details: { flex: 1, gap: spacing.xxs },
  row: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
  shrinking: { flexShrink: 1 },
  divider: { marginVertical: spacing.xs },
  footer: { flexDirection: "row", alignItems: "center", justifyContent: "space-between", gap: spacing.xs },
});
