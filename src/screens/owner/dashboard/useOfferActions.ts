import { useNavigation } from "@react-navigation/native";
import { randomUUID } from "expo-crypto";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { ApiError } from "@/api/errors";
import { deleteOffer, duplicateOffer, type OwnedOffer, withdrawOffer } from "@/api/ownedOffers";
import type { OwnedRestaurant } from "@/api/ownedRestaurants";
import { useOfferMutation, useRecordSaleMutation } from "@/hooks/ownedOffers";
import { useFormatters } from "@/hooks/useFormatters";
import { i18n } from "@/i18n";
import { getErrorMessage } from "@/i18n/errorMessages";
import { requestConfirmation } from "@/stores/confirmationStore";
import { showToast } from "@/stores/toastStore";

import { isEnded } from "../offer/offerStates";
import { useShowPublishedToast } from "../offer/useShowPublishedToast";

type ActionName = "editOffer" | "editCopy" | "recordSale" | "withdrawOffer" | "deleteDraft" | "duplicateOffer";

export interface OfferActions extends Record<ActionName, (offer: OwnedOffer) => void> {
  duplicatingOfferId: string | null;
}

/** A request that got a 4xx would get it again. */
function isRetryable(error: unknown): boolean {
  return error instanceof ApiError && (error.status === null || error.status >= 500);
}

async function sendWithRetryToast(sendRequest: () => Promise<void>): Promise<void> {
  try {
    await sendRequest();
  } catch (error) {
    const action = { label: i18n.t("common.retry"), onPress: () => void sendWithRetryToast(sendRequest) };
    showToast({ tone: "error", message: getErrorMessage(error), action: isRetryable(error) ? action : undefined });
  }
}

export function useOfferActions(restaurant: OwnedRestaurant): OfferActions {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { localizeText } = useFormatters();
  const showPublishedToast = useShowPublishedToast(restaurant);
  const saleMutation = useRecordSaleMutation();
  const withdrawMutation = useOfferMutation(withdrawOffer);
  const deleteMutation = useOfferMutation(deleteOffer);
  const duplicateMutation = useOfferMutation(duplicateOffer);
  // An entry is kept until its copy has ended, so that neither a double tap nor a retry publishes a second copy.
  const [copyIdsByOfferId] = useState(() => new Map<string, string>());

  function confirmAction(action: "lastSale" | "withdraw" | "deleteDraft", offer: OwnedOffer): Promise<boolean> {
    return requestConfirmation({
      title: t(`dashboard.${action}.title`),
      message: t(`dashboard.${action}.message`, { title: localizeText(offer.title) }),
      confirmLabel: t(`dashboard.${action}.confirm`),
      isDestructive: action !== "lastSale",
    });
  }

  async function publishCopy(offerId: string): Promise<OwnedOffer> {
    const previousId = copyIdsByOfferId.get(offerId);
    if (previousId) {
      const previousCopy = await duplicateMutation.mutateAsync({ offerId, id: previousId });
      if (!isEnded(previousCopy)) return previousCopy;
    }
    const id = randomUUID();
    copyIdsByOfferId.set(offerId, id);
    return duplicateMutation.mutateAsync({ offerId, id });
  }

  return {
    duplicatingOfferId: duplicateMutation.isPending ? duplicateMutation.variables.offerId : null,

    editOffer: (offer) => navigation.navigate("OfferEditor", { restaurantId: restaurant.id, offerId: offer.id }),

    editCopy: (offer) => navigation.navigate("OfferEditor", { restaurantId: restaurant.id, template: offer }),

    async recordSale(offer) {
      if (offer.quantity === 1 && !(await confirmAction("lastSale", offer))) return;
      const id = randomUUID();
      await sendWithRetryToast(async () => {
        const { quantity } = await saleMutation.mutateAsync({ offerId: offer.id, id });
        if (quantity === 0) showToast({ tone: "success", message: t("dashboard.lastSale.done") });
      });
    },

    async withdrawOffer(offer) {
      if (!(await confirmAction("withdraw", offer))) return;
      await sendWithRetryToast(async () => {
        await withdrawMutation.mutateAsync(offer.id);
        showToast({ tone: "success", message: t("dashboard.withdraw.done") });
      });
    },

    async deleteDraft(offer) {
      if (!(await confirmAction("deleteDraft", offer))) return;
      await sendWithRetryToast(async () => {
        await deleteMutation.mutateAsync(offer.id);
        showToast({ tone: "success", message: t("dashboard.deleteDraft.done") });
      });
    },

    duplicateOffer: (offer) => sendWithRetryToast(async () => showPublishedToast(await publishCopy(offer.id))),
  };
}
