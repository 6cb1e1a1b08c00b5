import type { components } from "./schema";

export type Schemas = components["schemas"];
export type LocalizedText = Schemas["LocalizedText"];
export type Language = keyof LocalizedText;
