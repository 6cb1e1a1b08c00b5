import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import type { ChatMessage } from "@/api/chat";
import type { OfferSummary } from "@/api/discovery";
import { NearbyMenuItemRow } from "@/components/NearbyMenuItemRow";
import { COMPACT_IMAGE_SIZE, OfferCard } from "@/components/OfferCard";
import { ThumbnailRow } from "@/components/ThumbnailRow";
import { Badge } from "@/components/ui/Badge";
import { GroupedCard } from "@/components/ui/GroupedCard";
import { spacing } from "@/constants/layout";
import { useFormatters } from "@/hooks/useFormatters";
import { useOfferPhase } from "@/hooks/useOfferPhase";
import { useOpenOffer } from "@/hooks/useOpenOffer";
import { hasEnded } from "@/utils/offerPhase";

export function ResultCards({ offers, menuItems }: Pick<ChatMessage, "offers" | "menuItems">): ReactNode {
  if (offers.length === 0 && menuItems.length === 0) return null;
  return (
    <GroupedCard isOutlined style={styles.card}>
      {offers.map((offer) => (
        <OfferResult key={offer.id} offer={offer} />
      ))}
      {menuItems.map((menuItem) => (
        <NearbyMenuItemRow key={menuItem.id} menuItem={menuItem} imageSize={COMPACT_IMAGE_SIZE.width} />
      ))}
    </GroupedCard>
  );
}

function OfferResult({ offer }: { offer: OfferSummary }): ReactNode {
  const { t } = useTranslation();
  const { localizeText } = useFormatters();
  const openOffer = useOpenOffer();
  const phase = useOfferPhase(offer);
  if (!hasEnded(phase)) return <OfferCard offer={offer} isCompact onPress={openOffer} />;

  return (
    <ThumbnailRow
      imageKey={offer.imageKey}
      categoryId={offer.restaurant.categoryIds[0]}
      imageSize={COMPACT_IMAGE_SIZE.width}
      title={localizeText(offer.title)}
      subtitle={offer.restaurant.name}
      trailing={<Badge label={t("common.ended")} />}
      onPress={() => openOffer(offer.id)}
    />
  );
}

const styles = StyleSheet.create({
  card: { paddingLeft: spacing.sm, paddingRight: spacing.md },
});
