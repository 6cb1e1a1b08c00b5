import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { OwnedOffer } from "@/api/ownedOffers";
import { Badge } from "@/components/ui/Badge";
import { spacing } from "@/constants/layout";
import { useFormatters } from "@/hooks/useFormatters";
import { useOfferTiming } from "@/hooks/useOfferTiming";
import { formatClockTime } from "@/utils/tiraneTime";

export function OfferBadges({ offer }: { offer: OwnedOffer }): ReactNode {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const timing = useOfferTiming(offer);
  const isActive = offer.status === "active";
  const isLastMinute = offer.type === "last_minute";
  const timeWindow = `${formatDay(offer.startsAt)}, ${formatClockTime(offer.startsAt)}–${formatClockTime(offer.endsAt)}`;

  return (
    <View style={styles.badges}>
      <Badge
        tone={isActive && isLastMinute ? "warning" : "neutral"}
        icon={isLastMinute ? "flash" : "time-outline"}
        label={isActive ? timing.text : timeWindow}
        style={styles.timing}
      />
      {offer.isDailyDish && <Badge tone="accent" label={t("common.dailyDish")} />}
      {offer.quantity === 0 && <Badge tone="success" label={t("dashboard.offer.soldOut")} />}
      {offer.status === "withdrawn" && <Badge tone="danger" label={t("dashboard.offer.withdrawn")} />}
    </View>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: "row", flexWrap: "wrap", gap: spacing.xs, marginTop: spacing.xs },
  timing: { maxWidth: "100%" },
});
