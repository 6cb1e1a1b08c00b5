export interface Coordinates {
  lat: number;
  lng: number;
}

export const TIRANA = { name: "Tiranë", coordinates: { lat: 41.3275, lng: 19.8187 } };

export const RADIUS_OPTIONS_KM = [1, 3, 5, 10, 25];
export const DEFAULT_RADIUS_KM = 5;

export function getNextRadiusKm(radiusKm: number): number | undefined {
  return RADIUS_OPTIONS_KM.find((option) => option > radiusKm);
}
