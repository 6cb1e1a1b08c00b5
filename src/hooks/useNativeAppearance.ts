import { useEffect } from "react";
import { Appearance } from "react-native";

import { usePreferencesStore } from "@/stores/preferencesStore";

/** Applies the chosen theme to what the system draws: keyboards, pickers and share sheets. */
export function useNativeAppearance(): void {
  const theme = usePreferencesStore((state) => state.theme);
  useEffect(() => {
    Appearance.setColorScheme(theme === "system" ? "unspecified" : theme);
  }, [theme]);
}
