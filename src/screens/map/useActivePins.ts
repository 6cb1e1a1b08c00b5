import { useMemo } from "react";

import type { Pin, PinFilters } from "@/api/mapPins";
import { useLastPassedDeadline } from "@/hooks/useDeadlines";

/** Drops each offer at the moment that it ends, and with it a pin that `filters` admitted only for its offers. */
export function useActivePins(pins: Pin[] | undefined, filters: PinFilters): Pin[] {
  const lastEnd = useLastPassedDeadline(pins?.flatMap((pin) => pin.offers.map((offer) => offer.endsAt)) ?? []);
  const requiresOffer = Boolean(filters.hasOffers || filters.type);
  return useMemo(
    () =>
      (pins ?? [])
        .map((pin) => ({ ...pin, offers: pin.offers.filter((offer) => Date.parse(offer.endsAt) > lastEnd) }))
        .filter((pin) => !requiresOffer || pin.offers.length > 0),
    [pins, lastEnd, requiresOffer],
  );
}
