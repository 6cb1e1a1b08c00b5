import type { Pin } from "@/api/mapPins";
import type { Language } from "@/api/types";
import { formatDiscount, formatPrice } from "@/utils/format";

/** Returns the discount of the pin's best offer, or its price when it has no discount. */
export function formatPinBadge({ offers: [offer] }: Pin, language: Language): string | undefined {
  if (!offer) return undefined;
  return offer.discountPercent ? formatDiscount(offer.discountPercent) : formatPrice(offer.offerPriceLek, language);
}
