import type { Coordinates } from "@/constants/geography";
import { getDegreesPerPoint } from "@/services/map/projection";
import type { MapCamera } from "@/services/map/types";

const KM_PER_LATITUDE_DEGREE = 111.2;
const FITTED_RESULT_COUNT = 10;
// In points. It leaves room for a pin's width on the narrowest phone.
const FITTED_RADIUS = 130;
const MIN_FITTED_DISTANCE_KM = 0.3;

/** Centres on `origin`, as close as still shows the nearest results. */
export function fitCameraToResults({ lat, lng }: Coordinates, distancesKm: number[]): MapCamera {
  const center = { lat, lng };
  const nearestDistancesKm = [...distancesKm].sort((a, b) => a - b).slice(0, FITTED_RESULT_COUNT);
  const distanceKm = Math.max(MIN_FITTED_DISTANCE_KM, ...nearestDistancesKm);
  const kmPerPointAtZoomZero = getDegreesPerPoint({ center, zoom: 0 }).lat * KM_PER_LATITUDE_DEGREE;
  return { center, zoom: Math.log2((kmPerPointAtZoomZero * FITTED_RADIUS) / distanceKm) };
}
