import type { OfferSummary } from "@/api/discovery";
import { getCurrentTime } from "@/utils/clock";
import { getOfferPhase, type OfferPhase } from "@/utils/offerPhase";

import { useLastPassedDeadline } from "./useDeadlines";

/** Re-renders the caller when `offer` starts and when it ends. */
export function useOfferPhase(offer: OfferSummary): OfferPhase {
  useLastPassedDeadline([offer.startsAt, offer.endsAt]);
  return getOfferPhase(offer, getCurrentTime());
}
