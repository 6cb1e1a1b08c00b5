import type { Coordinates } from "@/constants/geography";

const METRES_PER_LATITUDE_DEGREE = 111_195;
// The error of a position at balanced accuracy, and the step in which distances are shown.
const JITTER_METRES = 100;

/** Returns whether two positions differ by more than GPS jitter. */
export function hasMoved(from: Coordinates, to: Coordinates): boolean {
  const longitudeScale = Math.cos((from.lat * Math.PI) / 180);
  const offsetDegrees = Math.hypot(to.lat - from.lat, (to.lng - from.lng) * longitudeScale);
  return offsetDegrees * METRES_PER_LATITUDE_DEGREE > JITTER_METRES;
}
