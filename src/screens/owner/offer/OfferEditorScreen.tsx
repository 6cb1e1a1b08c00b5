import type { StaticScreenProps } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { EditorFallback } from "@/components/form/EditorFallback";
import { useOwnedOfferQuery } from "@/hooks/ownedOffers";
import { useOwnedRestaurant, useOwnedRestaurantsQuery } from "@/hooks/ownedRestaurants";

import { OfferForm } from "./OfferForm";
import type { OfferSource } from "./offerFormValues";

type OfferEditorScreenProps = StaticScreenProps<
  { restaurantId: string; offerId?: string } & Omit<OfferSource, "offer">
>;

export function OfferEditorScreen({ route: { params } }: OfferEditorScreenProps): ReactNode {
  const { t } = useTranslation();
  const offerId = params.draft?.isSaved ? params.draft.payload.id : params.offerId;
  const offerQuery = useOwnedOfferQuery(offerId);
  const restaurantsQuery = useOwnedRestaurantsQuery();
  const restaurant = useOwnedRestaurant(params.restaurantId);
  const hasSeveralRestaurants = (restaurantsQuery.data?.length ?? 0) > 1;
  const title = offerId ? t("offerEditor.editTitle") : t("dashboard.newOffer");
  const subtitle = hasSeveralRestaurants ? restaurant?.name : undefined;

  if (restaurant && (!offerId || offerQuery.data)) {
    return (
      <OfferForm
        title={title}
        subtitle={subtitle}
        restaurant={restaurant}
        source={{ ...params, offer: offerQuery.data }}
      />
    );
  }
  return <EditorFallback title={title} query={restaurant ? offerQuery : restaurantsQuery} />;
}
