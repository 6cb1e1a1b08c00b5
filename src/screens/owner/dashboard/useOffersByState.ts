import { type UseInfiniteQueryResult, useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";

import type { OfferState, OwnedOffer } from "@/api/ownedOffers";
import { invalidateOffers, useOfferCountsQuery, useOwnedOffersQuery } from "@/hooks/ownedOffers";
import { useLastPassedDeadline } from "@/hooks/useDeadlines";

import { advanceOffer, getOfferState } from "../offer/offerStates";

type OffersQuery = UseInfiniteQueryResult<OwnedOffer[]>;

interface OffersByState {
  query: OffersQuery;
  offers: OwnedOffer[];
  counts: Partial<Record<OfferState, number>>;
}

/** Lists the offers in `state`. An offer moves at the moment that it starts or ends, also while offline. */
export function useOffersByState(restaurantId: string, state: OfferState): OffersByState {
  const queryClient = useQueryClient();
  const query = useOwnedOffersQuery(restaurantId, state);
  const activeQuery = useOwnedOffersQuery(restaurantId, "active");
  const scheduledQuery = useOwnedOffersQuery(restaurantId, "scheduled");
  const serverCounts = useOfferCountsQuery(restaurantId).data;

  const publishedOffers = [...(activeQuery.data ?? []), ...(scheduledQuery.data ?? [])];
  const timeMs = useLastPassedDeadline(publishedOffers.flatMap((offer) => [offer.startsAt, offer.endsAt]));
  const staleOffers = publishedOffers.filter((offer) => advanceOffer(offer, timeMs) !== offer);
  const staleCount = staleOffers.length;

  useEffect(() => {
    if (staleCount > 0) void invalidateOffers(queryClient);
  }, [staleCount, queryClient]);

  function listOffers(listState: OfferState, { data = [] }: OffersQuery): OwnedOffer[] {
    const offersById = new Map([...staleOffers, ...data].map((offer) => [offer.id, advanceOffer(offer, timeMs)]));
    return [...offersById.values()].filter((offer) => getOfferState(offer) === listState);
  }

  function countOffers(listState: OfferState, listQuery: OffersQuery): number | undefined {
    return listQuery.hasNextPage ? serverCounts?.[listState] : listOffers(listState, listQuery).length;
  }

  return {
    query,
    offers: listOffers(state, query),
    counts: {
      active: countOffers("active", activeQuery),
      scheduled: countOffers("scheduled", scheduledQuery),
      draft: serverCounts?.draft,
    },
  };
}
