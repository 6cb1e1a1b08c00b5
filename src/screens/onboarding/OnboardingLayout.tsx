import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { radii, SCREEN_MARGIN, shadows, spacing } from "@/constants/layout";
import { createStylesHook } from "@/contexts/ThemeContext";

/** A decorative `hero` that fills the space above a panel. Both scroll when large text leaves no room. */
export function OnboardingLayout({ hero, children }: { hero: ReactNode; children: ReactNode }): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <ScrollView bounces={false} style={styles.screen} contentContainerStyle={styles.content}>
      <View aria-hidden style={styles.hero}>
        {hero}
      </View>
      <View style={[styles.panel, { paddingBottom: insets.bottom + spacing.md }]}>{children}</View>
    </ScrollView>
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: { backgroundColor: colors.surface },
  content: { flexGrow: 1 },
  hero: { flex: 1, minHeight: 280, marginBottom: -radii.sheet, overflow: "hidden" },
  panel: {
    gap: spacing.lg,
    paddingHorizontal: SCREEN_MARGIN + spacing.xs,
    paddingTop: spacing.xl,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
}));
