import { useTranslation } from "react-i18next";

import { requestConfirmation } from "@/stores/confirmationStore";
import { calculateDiscountPercent, type OfferFields } from "@/validation/offer";

import { useFormatters } from "./useFormatters";

const CONFIRMATION_DISCOUNT_PERCENT = 70;

type Prices = Pick<OfferFields, "originalPriceLek" | "offerPriceLek">;

/** A large discount is often a mistyped price. The returned function resolves to whether publishing may continue. */
export function useConfirmLargeDiscount(): (prices: Prices) => Promise<boolean> {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();

  return async ({ originalPriceLek, offerPriceLek }) => {
    const percent = calculateDiscountPercent({ originalPriceLek, offerPriceLek }) ?? 0;
    if (originalPriceLek === null || percent < CONFIRMATION_DISCOUNT_PERCENT) return true;
    const prices = { originalPrice: formatPrice(originalPriceLek), offerPrice: formatPrice(offerPriceLek) };
    return requestConfirmation({
      title: t("offerEditor.largeDiscount.title", { percent }),
      message: t("offerEditor.largeDiscount.message", prices),
      confirmLabel: t("offerEditor.largeDiscount.confirm", prices),
      cancelLabel: t("offerEditor.largeDiscount.cancel"),
    });
  };
}
