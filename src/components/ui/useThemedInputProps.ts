import type { TextInputProps } from "react-native";

import { MAX_FONT_SCALE } from "@/constants/typography";
import { useTheme } from "@/contexts/ThemeContext";

export function useThemedInputProps(): TextInputProps {
  const { colors, scheme } = useTheme();
  return {
    keyboardAppearance: scheme,
    maxFontSizeMultiplier: MAX_FONT_SCALE,
    placeholderTextColor: colors.textMuted,
    cursorColor: colors.primary,
  };
}
