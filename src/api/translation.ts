import { callPrivateApi } from "./request";
import type { LocalizedText, Schemas } from "./types";

export async function translateText(text: LocalizedText): Promise<LocalizedText> {
  const { texts } = await callPrivateApi("post", "/translate", { body: { texts: [text] } });
  return texts[0] ?? text;
}

export function translateMenuBatch(restaurantId: string): Promise<Schemas["MenuTranslationProgress"]> {
  return callPrivateApi("post", "/restaurants/{restaurant_id}/menu/translate", {
    path: { restaurant_id: restaurantId },
  });
}
