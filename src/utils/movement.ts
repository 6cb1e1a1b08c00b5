import type { Coordinates } from "@/constants/geography";

const METRES_PER_LATITUDE_DEGREE = 111_195;
// The error of a position at balanced accuracy, and the step in which distances are shown.
const JITTER_METRES = 100;

/** A flat approximation for thresholds. The distances on screen come from the server. */
export function estimateDistanceMetres(from: Coordinates, to: Coordinates): number {
  const longitudeScale = Math.cos((from.lat * Math.PI) / 180);
  return Math.hypot(to.lat - from.lat, (to.lng - from.lng) * longitudeScale) * METRES_PER_LATITUDE_DEGREE;
}

/** Returns whether two positions differ by more than GPS jitter. */
export function hasMoved(from: Coordinates, to: Coordinates): boolean {
  return estimateDistanceMetres(from, to) > JITTER_METRES;
}
