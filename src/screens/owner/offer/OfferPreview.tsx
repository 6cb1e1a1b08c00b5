import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import type { OwnedRestaurant } from "@/api/ownedRestaurants";
import { OfferCard } from "@/components/OfferCard";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { Sheet } from "@/components/ui/Sheet";
import { TextLink } from "@/components/ui/TextLink";
import { getCurrentTime } from "@/utils/clock";
import { hasAnyLanguage } from "@/utils/localizedText";
import { calculateDiscountPercent, type OfferInput } from "@/validation/offer";

interface OfferPreviewProps {
  offer: OfferInput;
  imageKey: string | null;
  restaurant: OwnedRestaurant;
}

/** A link that opens the offer's card in a sheet. */
export function OfferPreview(props: OfferPreviewProps): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <TextLink label={t("offerEditor.preview.action")} onPress={() => setIsOpen(true)} />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={t("offerEditor.preview.title")}>
        <PreviewCard {...props} />
        <Button label={t("common.done")} variant="secondary" onPress={() => setIsOpen(false)} />
      </Sheet>
    </>
  );
}

/** Moves the end of a scheduled last-minute offer, so that its countdown reads as it will at the start. */
function getPreviewEnd({ type, startsAt, endsAt }: OfferInput): string {
  const delayMs = type === "last_minute" ? Math.max(0, Date.parse(startsAt) - getCurrentTime().getTime()) : 0;
  return new Date(Date.parse(endsAt) - delayMs).toISOString();
}

function PreviewCard({ offer, imageKey, restaurant }: OfferPreviewProps): ReactNode {
  const { t } = useTranslation();
  if (!offer.offerPriceLek || !hasAnyLanguage(offer.title)) {
    return (
      <EmptyState
        layout="compact"
        illustration="plate"
        title={t("offerEditor.preview.incompleteTitle")}
        message={t("offerEditor.preview.incompleteMessage")}
      />
    );
  }
  return (
    <OfferCard
      offer={{
        ...offer,
        id: "preview",
        status: "active",
        offerPriceLek: offer.offerPriceLek,
        discountPercent: calculateDiscountPercent(offer),
        endsAt: getPreviewEnd(offer),
        quantity: offer.quantity || null,
        imageKey,
        distanceKm: null,
        restaurantId: restaurant.id,
        restaurant,
      }}
    />
  );
}
