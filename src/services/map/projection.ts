// Web Mercator conversions between a camera and the area that it shows.
import type { Coordinates } from "@/constants/geography";

import type { MapBounds, MapCamera, MapViewport } from "./types";

export const TILE_SIZE = 256;

export interface MapSize {
  width: number;
  height: number;
}

/** Returns the degrees that one point covers at the centre of `camera`. */
export function getDegreesPerPoint({ center, zoom }: MapCamera): Coordinates {
  const lng = 360 / (TILE_SIZE * 2 ** zoom);
  return { lat: lng * Math.cos((center.lat * Math.PI) / 180), lng };
}

export function calculateZoom(longitudeSpan: number, width: number): number {
  return Math.log2((360 * width) / (TILE_SIZE * longitudeSpan));
}

export function buildBounds(center: Coordinates, span: Coordinates): MapBounds {
  return {
    south: Math.max(center.lat - span.lat / 2, -90),
    west: Math.max(center.lng - span.lng / 2, -180),
    north: Math.min(center.lat + span.lat / 2, 90),
    east: Math.min(center.lng + span.lng / 2, 180),
  };
}

export function buildViewport(camera: MapCamera, { width, height }: MapSize): MapViewport {
  const { lat, lng } = getDegreesPerPoint(camera);
  return { ...camera, bounds: buildBounds(camera.center, { lat: lat * height, lng: lng * width }) };
}
