import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { OfferState, OwnedOffer } from "@/api/ownedOffers";
import { ActionSheet, type SheetAction } from "@/components/ui/ActionSheet";
import type { SheetProps } from "@/components/ui/Sheet";
import { useFormatters } from "@/hooks/useFormatters";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useOpenOffer } from "@/hooks/useOpenOffer";

import type { OfferActions } from "./useOfferActions";
import { getOfferState } from "../offer/offerStates";

interface OfferActionSheetProps extends Pick<SheetProps, "isOpen" | "onClose"> {
  offer: OwnedOffer;
  isRestaurantLive: boolean;
  actions: OfferActions;
}

export function OfferActionSheet({
  offer,
  isRestaurantLive,
  actions,
  ...sheetProps
}: OfferActionSheetProps): ReactNode {
  const { t } = useTranslation();
  const { localizeText } = useFormatters();
  const openOffer = useOpenOffer();
  const disabled = !useIsOnline();

  const view: SheetAction = {
    label: t("dashboard.offer.view"),
    icon: "eye-outline",
    onPress: () => openOffer(offer.id),
  };
  const edit: SheetAction = {
    label: t("common.edit"),
    icon: "create-outline",
    disabled,
    onPress: () => actions.editOffer(offer),
  };
  const editCopy: SheetAction = {
    label: t("dashboard.offer.editCopy"),
    icon: "copy-outline",
    onPress: () => actions.editCopy(offer),
  };
  const withdraw: SheetAction = {
    label: t("dashboard.withdraw.action"),
    icon: "close-circle-outline",
    isDestructive: true,
    disabled,
    onPress: () => actions.withdrawOffer(offer),
  };
  const deleteDraft: SheetAction = {
    label: t("common.delete"),
    icon: "trash-outline",
    isDestructive: true,
    disabled,
    onPress: () => actions.deleteDraft(offer),
  };
  const actionsByState: Record<OfferState, SheetAction[]> = {
    active: isRestaurantLive ? [view, edit, withdraw] : [edit, withdraw],
    scheduled: [edit, withdraw],
    draft: [edit, deleteDraft],
    ended: [editCopy],
  };

  return (
    <ActionSheet {...sheetProps} title={localizeText(offer.title)} actions={actionsByState[getOfferState(offer)]} />
  );
}
