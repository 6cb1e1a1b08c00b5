import { callPublicApi } from "./request";
import type { Schemas } from "./types";

export type Category = Schemas["CategoryRead"];

export function listCategories(): Promise<Category[]> {
  return callPublicApi("get", "/categories", {});
}
