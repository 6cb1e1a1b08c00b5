import { createStaticNavigation, DarkTheme, DefaultTheme } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { type ReactNode, useEffect } from "react";

import { useTheme } from "@/contexts/ThemeContext";

import { RootStack } from "./RootStack";

const Navigation = createStaticNavigation(RootStack);
const LINKING = { enabled: true, prefixes: ["pjata://"], config: { initialRouteName: "Tabs" } };

export function RootNavigation(): ReactNode {
  const { scheme, colors } = useTheme();
  const baseTheme = scheme === "dark" ? DarkTheme : DefaultTheme;
  const { primary, background, surface: card, text, border } = colors;

  useEffect(() => {
    void setBackgroundColorAsync(background);
  }, [background]);

  return (
    <>
      <StatusBar style={scheme === "dark" ? "light" : "dark"} />
      <Navigation
        linking={LINKING}
        theme={{ ...baseTheme, colors: { ...baseTheme.colors, primary, background, card, text, border } }}
      />
    </>
  );
}
