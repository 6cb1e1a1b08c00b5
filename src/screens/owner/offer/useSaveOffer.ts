import { randomUUID } from "expo-crypto";
import { useState } from "react";

import { createOffer, type OwnedOffer, publishOffer, updateOffer } from "@/api/ownedOffers";
import { createResourceWriter } from "@/api/resourceWriter";
import { useOfferMutation } from "@/hooks/ownedOffers";
import type { SubmitAction } from "@/validation/listFieldErrors";
import type { OfferFields } from "@/validation/offer";

import { type OfferSource, pickOfferFields } from "./offerFormValues";
import { isEnded } from "./offerStates";

interface OfferSave {
  fields: OfferFields;
  action: SubmitAction;
}

function createOfferWriter(
  restaurantId: string,
  id: string,
  initialFields?: OfferFields,
): (fields: OfferFields) => Promise<OwnedOffer> {
  return createResourceWriter({
    initialFields,
    create: (fields) => createOffer({ id, restaurantId, ...fields }),
    update: (changes) => updateOffer(id, changes),
  });
}

/** The returned function can be retried. It writes a new offer once `offer` has ended, which makes that one read-only. */
export function useSaveOffer(
  restaurantId: string,
  { offer, draft }: OfferSource,
): (save: OfferSave) => Promise<OwnedOffer> {
  const [writeOffer] = useState(() =>
    createOfferWriter(restaurantId, offer?.id ?? draft?.payload.id ?? randomUUID(), offer && pickOfferFields(offer)),
  );
  const [writeNewOffer] = useState(() => createOfferWriter(restaurantId, randomUUID()));

  return useOfferMutation(async ({ fields, action }: OfferSave) => {
    const savedOffer = await (isEnded(offer) ? writeNewOffer(fields) : writeOffer(fields));
    return action === "publish" && savedOffer.status === "draft" ? publishOffer(savedOffer.id) : savedOffer;
  }).mutateAsync;
}
