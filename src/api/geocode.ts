import type { Coordinates } from "@/constants/geography";

import { callPublicApi, type QueryOf } from "./request";
import type { Schemas } from "./types";

export type GeocodeResult = Schemas["GeocodeResult"];
export type ReverseGeocodeResult = Schemas["ReverseGeocodeResult"];

export const MAX_GEOCODE_QUERY_LENGTH = 200;

export function searchLocations(query: QueryOf<"/geocode">, signal: AbortSignal): Promise<GeocodeResult[]> {
  return callPublicApi("get", "/geocode", { query, signal });
}

export function describeLocation(query: Coordinates, signal: AbortSignal): Promise<ReverseGeocodeResult> {
  return callPublicApi("get", "/geocode/reverse", { query, signal });
}
