import { randomUUID } from "expo-crypto";
import { useRef, useState } from "react";

import { createOrUpdate } from "@/api/createOrUpdate";
import { createOffer, type OwnedOffer, publishOffer, updateOffer } from "@/api/ownedOffers";
import { useOfferMutation } from "@/hooks/ownedOffers";
import { pickChangedFields } from "@/utils/pickChangedFields";
import type { SubmitAction } from "@/validation/listFieldErrors";
import type { OfferFields } from "@/validation/offer";

import { type OfferSource, pickOfferFields } from "./offerFormValues";

interface OfferSave {
  fields: OfferFields;
  action: SubmitAction;
}

/** Returns a function that writes one offer, however often it is retried. */
export function useSaveOffer(
  restaurantId: string,
  { offer, draft }: OfferSource,
): (save: OfferSave) => Promise<OwnedOffer> {
  const [id] = useState(() => offer?.id ?? draft?.payload.id ?? randomUUID());
  // A PATCH that timed out may have been applied, so the server can hold any of these versions.
  const versionsRef = useRef(offer ? [pickOfferFields(offer)] : []);

  function updateChangedFields(fields: OfferFields): Promise<OwnedOffer> {
    const changeSets = versionsRef.current.map((version) => pickChangedFields(version, fields));
    versionsRef.current.push(fields);
    return updateOffer(id, Object.assign({}, ...changeSets));
  }

  function createDraft(fields: OfferFields): Promise<OwnedOffer> {
    return createOrUpdate(
      () => createOffer({ id, restaurantId, ...fields }),
      () => updateOffer(id, fields),
    );
  }

  return useOfferMutation(async ({ fields, action }: OfferSave) => {
    const savedOffer = await (offer ? updateChangedFields(fields) : createDraft(fields));
    return action === "publish" && savedOffer.status === "draft" ? publishOffer(id) : savedOffer;
  }).mutateAsync;
}
