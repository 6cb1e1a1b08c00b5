import type { GeocodeResult } from "@/api/geocode";
import type { Coordinates } from "@/constants/geography";
import { estimateDistanceMetres } from "@/utils/movement";

// The geocoder returns one point for a whole street or town.
const EXTENT_METRES: Record<GeocodeResult["kind"], number> = { address: 1500, locality: 8000 };

export function containsPin(suggestion: GeocodeResult, pin: Coordinates): boolean {
  return estimateDistanceMetres(suggestion, pin) <= EXTENT_METRES[suggestion.kind];
}

function listNumbers(text: string): string[] {
  return text.match(/\d+/g) ?? [];
}

/** Keeps `typedAddress` when it has a street or a house number that the geocoder does not know. */
export function chooseAddressText(typedAddress: string, { kind, label }: GeocodeResult): string {
  const hasMoreDetail =
    kind === "locality"
      ? typedAddress.length > label.length
      : listNumbers(typedAddress).length > listNumbers(label).length;
  return hasMoreDetail ? typedAddress : label;
}
