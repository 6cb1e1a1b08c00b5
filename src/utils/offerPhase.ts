import type { Schemas } from "@/api/types";

export type OfferPhase = "upcoming" | "active" | "soldOut" | "ended";

/** Checks the times as well as `status`, because a cached offer can start or end without a new response. */
export function getOfferPhase(offer: Schemas["OfferSummary"], now: Date): OfferPhase {
  if (offer.quantity === 0) return "soldOut";
  if (offer.status === "expired" || offer.status === "withdrawn" || new Date(offer.endsAt) <= now) return "ended";
  return offer.status === "scheduled" && new Date(offer.startsAt) > now ? "upcoming" : "active";
}

export function hasEnded(phase: OfferPhase): boolean {
  return phase === "soldOut" || phase === "ended";
}
