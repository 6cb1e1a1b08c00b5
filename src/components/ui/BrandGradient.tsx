import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import type { ViewProps } from "react-native";

import { useTheme } from "@/contexts/ThemeContext";

export function BrandGradient(props: ViewProps): ReactNode {
  const { colors } = useTheme();
  return (
    <LinearGradient
      colors={[colors.brandStart, colors.brandEnd]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      {...props}
    />
  );
}
