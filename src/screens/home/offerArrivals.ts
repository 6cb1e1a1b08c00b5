import type { UseInfiniteQueryResult } from "@tanstack/react-query";
import { useState } from "react";

import type { OfferSummary } from "@/api/discovery";
import type { NearbyParams } from "@/hooks/useNearbyParams";
import { getCurrentTime } from "@/utils/clock";

/** The time in epoch ms, by offer id, at which an offer joined a list that the diner had already seen. */
export type ArrivalTimes = Record<string, number>;

interface ListSnapshot {
  offers: OfferSummary[] | undefined;
  hasNextPage: boolean;
}

/** Omits the offers after the last known one of a partial list: those came from the next page. */
export function findArrivedOffers(previous: ListSnapshot, offers: OfferSummary[] = []): OfferSummary[] {
  if (!previous.offers) return [];
  const knownIds = new Set(previous.offers.map((offer) => offer.id));
  const lastKnownIndex = offers.map((offer) => knownIds.has(offer.id)).lastIndexOf(true);
  return offers.filter((offer, index) => !knownIds.has(offer.id) && (!previous.hasNextPage || index < lastKnownIndex));
}

/** Compares each result with the last, so that it works for live events and for polling alike. */
export function useArrivalTimes(query: UseInfiniteQueryResult<OfferSummary[]>, params: NearbyParams): ArrivalTimes {
  // A stale cached list is no baseline: after a cold start every offer would count as new.
  const offers = query.isFetchedAfterMount || !query.isStale ? query.data : undefined;
  const current = { params, offers, hasNextPage: query.hasNextPage };
  const [previous, setPrevious] = useState(current);
  const [arrivalTimes, setArrivalTimes] = useState<ArrivalTimes>({});

  if (params !== previous.params) {
    setPrevious(current);
    setArrivalTimes({});
  } else if (offers !== previous.offers) {
    const arrivals = findArrivedOffers(previous, offers).map((offer) => [offer.id, getCurrentTime().getTime()]);
    setPrevious(current);
    setArrivalTimes({ ...arrivalTimes, ...Object.fromEntries(arrivals) });
  }
  return arrivalTimes;
}
