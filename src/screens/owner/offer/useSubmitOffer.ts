import { StackActions, useNavigation } from "@react-navigation/native";
import { useQueryClient } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import type { OwnedOffer } from "@/api/ownedOffers";
import type { OwnedRestaurant } from "@/api/ownedRestaurants";
import type { FormSubmission } from "@/components/form/useFormSubmission";
import { invalidateChatDrafts, useConfirmDraftMutation } from "@/hooks/chatDrafts";
import { useConfirmLargeDiscount } from "@/hooks/useConfirmLargeDiscount";
import { useDiscardGuard } from "@/hooks/useDiscardGuard";
import { showToast } from "@/stores/toastStore";
import { getCurrentTime } from "@/utils/clock";
import { parsePrice } from "@/utils/parsePrice";
import type { SubmitAction } from "@/validation/listFieldErrors";
import { calculateDiscountPercent } from "@/validation/offer";

import { type OfferFormValues, type OfferSource, parseFormValues } from "./offerFormValues";
import { getOfferState, isPublished } from "./offerStates";
import { useSaveOffer } from "./useSaveOffer";
import { useShowPublishedToast } from "./useShowPublishedToast";

/** Returns a function that validates the form, confirms a large discount, saves the offer and leaves the editor. */
export function useSubmitOffer(
  submission: FormSubmission<OfferFormValues>,
  restaurant: OwnedRestaurant,
  source: OfferSource,
): (action: SubmitAction) => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const confirmLargeDiscount = useConfirmLargeDiscount();
  const saveOffer = useSaveOffer(restaurant.id, source);
  const confirmDraftMutation = useConfirmDraftMutation();
  const showPublishedToast = useShowPublishedToast(restaurant);
  const allowLeaving = useDiscardGuard(submission.hasChanges);

  async function confirmDiscount(originalPriceLek: number | null, offerPriceLek: number): Promise<boolean> {
    const prices = { originalPriceLek, offerPriceLek };
    const isAlreadyConfirmed =
      isPublished(source.offer) && source.offer?.discountPercent === calculateDiscountPercent(prices);
    return isAlreadyConfirmed || confirmLargeDiscount(prices);
  }

  function showSavedToast(savedOffer: OwnedOffer): void {
    if (savedOffer.status === "draft") showToast({ tone: "success", message: t("offerEditor.saved.draft") });
    else if (isPublished(source.offer)) showToast({ tone: "success", message: t("offerEditor.saved.changes") });
    else showPublishedToast(savedOffer);
  }

  function updateChatDraft(messageId: string, savedOffer: OwnedOffer): void {
    if (savedOffer.status === "draft") invalidateChatDrafts(queryClient);
    // Not awaited: the server reports the draft of a published offer as confirmed even if this request fails.
    else confirmDraftMutation.mutate(messageId);
  }

  function leaveEditor(savedOffer: OwnedOffer): void {
    allowLeaving();
    const dashboardParams = { restaurantId: restaurant.id, offerState: getOfferState(savedOffer) };
    navigation.dispatch(source.draft ? StackActions.pop() : StackActions.popTo("OwnerDashboard", dashboardParams));
  }

  return (action) =>
    submission.submit(action, async (values) => {
      const offerPriceLek = Number(parsePrice(values.offerPriceLek));
      if (action === "publish" && !(await confirmDiscount(parsePrice(values.originalPriceLek), offerPriceLek))) return;
      const fields = { ...parseFormValues(values, restaurant.hours, getCurrentTime()), offerPriceLek };
      const savedOffer = await saveOffer({ fields, action });
      if (source.draftMessageId) updateChatDraft(source.draftMessageId, savedOffer);
      showSavedToast(savedOffer);
      if (navigation.isFocused()) leaveEditor(savedOffer);
    });
}
