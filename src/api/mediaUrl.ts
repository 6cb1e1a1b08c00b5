import { httpClient } from "./client";
import type { Schemas } from "./types";

export function buildMediaUrl(key: string, size: Schemas["MediaSize"]): string {
  return httpClient.getUri({ url: `/media/${key}/${size}` });
}
