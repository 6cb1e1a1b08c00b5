import { NotoSans_400Regular } from "@expo-google-fonts/noto-sans/400Regular";
import { NotoSans_600SemiBold } from "@expo-google-fonts/noto-sans/600SemiBold";
import { NotoSans_800ExtraBold } from "@expo-google-fonts/noto-sans/800ExtraBold";
import type { TextStyle } from "react-native";

export const fontAssets = { NotoSans_400Regular, NotoSans_600SemiBold, NotoSans_800ExtraBold };

// One family per weight: Android falls back to the system font when `fontWeight` is set on a loaded font.
const REGULAR = "NotoSans_400Regular";
const SEMI_BOLD = "NotoSans_600SemiBold";
const EXTRA_BOLD = "NotoSans_800ExtraBold";

export const MAX_FONT_SCALE = 1.6;

export const typography = {
  display: { fontFamily: EXTRA_BOLD, fontSize: 30, lineHeight: 38, letterSpacing: -0.5 },
  title: { fontFamily: EXTRA_BOLD, fontSize: 22, lineHeight: 28, letterSpacing: -0.3 },
  price: { fontFamily: EXTRA_BOLD, fontSize: 17, lineHeight: 22 },
  heading: { fontFamily: SEMI_BOLD, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: REGULAR, fontSize: 15, lineHeight: 22 },
  bodyStrong: { fontFamily: SEMI_BOLD, fontSize: 15, lineHeight: 22 },
  // No line height: it misaligns the text of a single-line TextInput on iOS.
  input: { fontFamily: REGULAR, fontSize: 16 },
  label: { fontFamily: SEMI_BOLD, fontSize: 14, lineHeight: 20 },
  section: { fontFamily: EXTRA_BOLD, fontSize: 14, lineHeight: 20, letterSpacing: 0.6, textTransform: "uppercase" },
  caption: { fontFamily: REGULAR, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: SEMI_BOLD, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: SEMI_BOLD, fontSize: 12, lineHeight: 16 },
  badgeStrong: { fontFamily: EXTRA_BOLD, fontSize: 12, lineHeight: 16 },
  tab: { fontFamily: SEMI_BOLD, fontSize: 11, lineHeight: 18 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
