import { getLocales } from "expo-localization";
import { create } from "zustand";
import { persist } from "zustand/middleware";

import type { Language, Schemas } from "@/api/types";
import { DEFAULT_RADIUS_KM } from "@/constants/geography";
import { i18n } from "@/i18n";

import { subscribeToSignOut } from "./authStore";
import { buildPersistOptions } from "./persistence";

export interface Preferences {
  language: Language;
  theme: Schemas["Theme"];
  notifyRadiusKm: number;
}

interface PreferencesState extends Preferences {
  /** The choices made on this phone that the account lacks. For every other preference, the account's value wins. */
  unsyncedChanges: Partial<Preferences> | null;
}

function getInitialState(): PreferencesState {
  return {
    language: getLocales()[0].languageCode === "sq" ? "sq" : "en",
    theme: "system",
    notifyRadiusKm: DEFAULT_RADIUS_KM,
    unsyncedChanges: null,
  };
}

export const usePreferencesStore = create<PreferencesState>()(
  persist(getInitialState, buildPersistOptions("preferences")),
);

usePreferencesStore.subscribe(({ language }) => {
  if (language !== i18n.language) void i18n.changeLanguage(language);
});

// On a shared phone, one user's changes must not reach the next user's account.
subscribeToSignOut(() => usePreferencesStore.setState({ unsyncedChanges: null }));

export function updatePreferences(changes: Partial<Preferences>): void {
  usePreferencesStore.setState((state) => ({ ...changes, unsyncedChanges: { ...state.unsyncedChanges, ...changes } }));
}

/** Does nothing when the user has changed a preference since `sentChanges` was read. */
export function markPreferencesSynced(sentChanges: Partial<Preferences>): void {
  if (usePreferencesStore.getState().unsyncedChanges === sentChanges) {
    usePreferencesStore.setState({ unsyncedChanges: null });
  }
}

export function applyAccountPreferences({ language, theme, notifyRadiusKm }: Preferences): void {
  usePreferencesStore.setState((state) => ({ language, theme, notifyRadiusKm, ...state.unsyncedChanges }));
}
