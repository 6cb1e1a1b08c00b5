import type { OfferState, OwnedOffer } from "@/api/ownedOffers";

export function getOfferState({ status }: OwnedOffer): OfferState {
  return status === "expired" || status === "withdrawn" ? "ended" : status;
}

export function isPublished(offer: OwnedOffer | undefined): boolean {
  return offer?.status === "scheduled" || offer?.status === "active";
}

export function isEnded(offer: OwnedOffer | undefined): boolean {
  return offer !== undefined && getOfferState(offer) === "ended";
}

/** Returns `offer` itself unless it has started or ended by `timeMs`, since the server sent it. */
export function advanceOffer(offer: OwnedOffer, timeMs: number): OwnedOffer {
  if (!isPublished(offer)) return offer;
  if (Date.parse(offer.endsAt) <= timeMs) return { ...offer, status: "expired" };
  if (offer.status === "scheduled" && Date.parse(offer.startsAt) <= timeMs) return { ...offer, status: "active" };
  return offer;
}
