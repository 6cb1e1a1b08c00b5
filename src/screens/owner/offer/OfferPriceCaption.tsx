import type { ReactNode } from "react";

import type { OwnedOffer } from "@/api/ownedOffers";
import { Text } from "@/components/ui/Text";
import { useFormatters } from "@/hooks/useFormatters";
import { formatDiscount, joinDetails } from "@/utils/format";

export function OfferPriceCaption({ offer }: { offer: OwnedOffer }): ReactNode {
  const { formatPrice } = useFormatters();
  const discount = offer.discountPercent ? formatDiscount(offer.discountPercent) : null;
  return (
    <Text variant="caption" color="textMuted" numberOfLines={1}>
      {joinDetails(formatPrice(offer.offerPriceLek), discount)}
    </Text>
  );
}
