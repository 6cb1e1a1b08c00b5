import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { OfferCard } from "@/components/OfferCard";
import { SectionHeader } from "@/components/ui/SectionHeader";
import { useOffersQuery } from "@/hooks/discovery";
import { useUnexpiredOffers } from "@/hooks/useDeadlines";
import { useNearbyParams } from "@/hooks/useNearbyParams";
import { useOpenOffer } from "@/hooks/useOpenOffer";

const MAX_OFFER_COUNT = 3;

/** Lists the nearest active offers under one that has ended. */
export function AlternativeOffers({ endedOfferId }: { endedOfferId: string }): ReactNode {
  const { t } = useTranslation();
  const openOffer = useOpenOffer();
  const { data } = useOffersQuery(useNearbyParams());
  // The cached feed can still hold the ended offer.
  const offers = useUnexpiredOffers(data).filter((offer) => offer.id !== endedOfferId);
  if (offers.length === 0) return null;

  return (
    <View>
      <SectionHeader title={t("offer.alternatives")} />
      {offers.slice(0, MAX_OFFER_COUNT).map((offer) => (
        <OfferCard key={offer.id} offer={offer} onPress={openOffer} />
      ))}
    </View>
  );
}
