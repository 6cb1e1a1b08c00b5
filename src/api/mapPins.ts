import { callPublicApi, type QueryOf } from "./request";
import type { Schemas } from "./types";

export type Pin = Schemas["MapPin"];
export type PinFilters = Omit<QueryOf<"/map-pins">, "south" | "west" | "north" | "east">;

export function listMapPins(query: QueryOf<"/map-pins">, signal: AbortSignal): Promise<Pin[]> {
  return callPublicApi("get", "/map-pins", { query, signal });
}
