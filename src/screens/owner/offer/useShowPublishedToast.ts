import { useTranslation } from "react-i18next";

import type { OwnedOffer } from "@/api/ownedOffers";
import type { OwnedRestaurant } from "@/api/ownedRestaurants";
import { useFormatters } from "@/hooks/useFormatters";
import { showToast } from "@/stores/toastStore";
import { formatClockTime } from "@/utils/tiraneTime";

/** The toast says whether diners see the offer now, later or not at all. */
export function useShowPublishedToast(restaurant: OwnedRestaurant): (offer: OwnedOffer) => void {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();

  return ({ status, startsAt, endsAt }) => {
    if (restaurant.status !== "live") return showToast({ tone: "info", message: t("offerEditor.saved.hidden") });
    const message =
      status === "scheduled"
        ? t("offerEditor.saved.scheduled", { day: formatDay(startsAt), time: formatClockTime(startsAt) })
        : t("offerEditor.saved.active", { time: formatClockTime(endsAt) });
    showToast({ tone: "success", message });
  };
}
