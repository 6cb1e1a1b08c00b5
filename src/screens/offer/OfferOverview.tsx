import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { OfferDetail } from "@/api/discovery";
import { DiscountBadge } from "@/components/DiscountBadge";
import { PriceTag } from "@/components/PriceTag";
import { Badge } from "@/components/ui/Badge";
import { Text } from "@/components/ui/Text";
import { spacing } from "@/constants/layout";
import { useFormatters } from "@/hooks/useFormatters";

export function OfferOverview({ offer, isEnded }: { offer: OfferDetail; isEnded: boolean }): ReactNode {
  const { t } = useTranslation();
  const { localizeText, formatPrice } = useFormatters();
  const description = localizeText(offer.description);

  return (
    <View style={styles.overview}>
      {!isEnded && <OfferBadges offer={offer} />}
      <View style={styles.texts}>
        <Text role="heading" variant="title">
          {localizeText(offer.title)}
        </Text>
        {description ? <Text color="textMuted">{description}</Text> : null}
      </View>
      {isEnded ? (
        <Text variant="bodyStrong" color="textMuted">
          {t("offer.formerPrice", { price: formatPrice(offer.offerPriceLek) })}
        </Text>
      ) : (
        <View style={styles.row}>
          <PriceTag variant="display" priceLek={offer.offerPriceLek} originalPriceLek={offer.originalPriceLek} />
          <DiscountBadge discountPercent={offer.discountPercent} />
        </View>
      )}
    </View>
  );
}

function OfferBadges({ offer }: { offer: OfferDetail }): ReactNode {
  const { t } = useTranslation();
  const isLastMinute = offer.type === "last_minute";
  return (
    <View style={styles.row}>
      <Badge
        tone={isLastMinute ? "warning" : "success"}
        icon={isLastMinute ? "flash" : "time-outline"}
        label={t(`common.offerTypes.${offer.type}`)}
      />
      {offer.isDailyDish && <Badge tone="accent" icon="star" label={t("common.dailyDish")} />}
      {offer.quantity !== null && <Badge label={t("common.quantityLeft", { count: offer.quantity })} />}
    </View>
  );
}

const styles = StyleSheet.create({
  overview: { gap: spacing.md },
  texts: { gap: spacing.xs },
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: spacing.sm },
});
