/** The phone's position in every test: Blloku, Tirana. */
export const ORIGIN = { lat: 41.3195, lng: 19.8165 };

const KM_PER_LATITUDE_DEGREE = (6371 * Math.PI) / 180;

export function moveNorth(distanceKm, from = ORIGIN) {
  return { lat: from.lat + distanceKm / KM_PER_LATITUDE_DEGREE, lng: from.lng };
}
