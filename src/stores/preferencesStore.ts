import { getLocales } from "expo-localization";
import { create } from "zustand";
import { persist } from "zustand/middleware";

import type { Language, Schemas } from "@/api/types";
import { DEFAULT_RADIUS_KM } from "@/constants/geography";
import { i18n } from "@/i18n";

import { buildPersistOptions } from "./persistence";

export interface Preferences {
  language: Language;
  theme: Schemas["Theme"];
  notifyRadiusKm: number;
}

function getDefaultPreferences(): Preferences {
  return {
    language: getLocales()[0].languageCode === "sq" ? "sq" : "en",
    theme: "system",
    notifyRadiusKm: DEFAULT_RADIUS_KM,
  };
}

export const usePreferencesStore = create<Preferences>()(
  persist(getDefaultPreferences, buildPersistOptions("preferences")),
);

usePreferencesStore.subscribe(({ language }) => {
  if (language !== i18n.language) void i18n.changeLanguage(language);
});

export function updatePreferences(changes: Partial<Preferences>): void {
  usePreferencesStore.setState(changes);
}
