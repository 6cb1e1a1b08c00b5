import { createContext, type ReactNode, use } from "react";
import { StyleSheet, useColorScheme } from "react-native";

import { type Colors, darkColors, lightColors } from "@/constants/colors";
import { usePreferencesStore } from "@/stores/preferencesStore";

interface Theme {
  scheme: "light" | "dark";
  colors: Colors;
}

const LIGHT_THEME: Theme = { scheme: "light", colors: lightColors };
const DARK_THEME: Theme = { scheme: "dark", colors: darkColors };

const ThemeContext = createContext(LIGHT_THEME);

export function ThemeProvider({ children }: { children: ReactNode }): ReactNode {
  const preference = usePreferencesStore((state) => state.theme);
  const systemScheme = useColorScheme();
  const scheme = preference === "system" ? systemScheme : preference;
  return <ThemeContext value={scheme === "dark" ? DARK_THEME : LIGHT_THEME}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Creates one style sheet per theme, and returns a hook that selects the current one. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const styleSheets = {
    light: StyleSheet.create(buildStyles(lightColors)),
    dark: StyleSheet.create(buildStyles(darkColors)),
  };
  return function useStyles() {
    return styleSheets[useTheme().scheme];
  };
}
