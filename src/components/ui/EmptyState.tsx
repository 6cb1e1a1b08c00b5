import type { ReactNode } from "react";
import { ScrollView, useWindowDimensions, View } from "react-native";

import type { IllustrationName } from "@/constants/illustrations";
import { radii, spacing } from "@/constants/layout";
import { createStylesHook } from "@/contexts/ThemeContext";

import { Illustration } from "./Illustration";
import { Text } from "./Text";

// Below this height, a large illustration under a list's header pushes the buttons off the screen.
const SHORT_WINDOW_HEIGHT = 720;

export interface EmptyStateProps {
  illustration: IllustrationName;
  title: string;
  message: string;
  /** "screen" fills the space left and scrolls. "inline" and the smaller "compact" go inside a list. */
  layout?: "screen" | "inline" | "compact";
  /** The buttons for the next step. */
  children?: ReactNode;
}

export function EmptyState({ illustration, title, message, layout = "screen", children }: EmptyStateProps): ReactNode {
  const styles = useStyles();
  const isCompact = layout === "compact";
  const isShortWindow = useWindowDimensions().height < SHORT_WINDOW_HEIGHT;
  const hasSmallIllustration = isCompact || (layout === "inline" && isShortWindow);
  const content = (
    <View style={[styles.content, isCompact && styles.compactContent]}>
      <View style={[styles.circle, hasSmallIllustration && styles.smallCircle]}>
        <Illustration name={illustration} size={hasSmallIllustration ? 48 : 88} />
      </View>
      <Text role="heading" variant={isCompact ? "heading" : "title"} align="center">
        {title}
      </Text>
      <Text color="textMuted" align="center" style={styles.message}>
        {message}
      </Text>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
  return layout === "screen" ? (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.screen}>
      {content}
    </ScrollView>
  ) : (
    content
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: { flexGrow: 1, justifyContent: "center", paddingBottom: spacing.xxl },
  content: { alignItems: "center", gap: spacing.sm, padding: spacing.xl },
  compactContent: { gap: spacing.xs, paddingVertical: spacing.lg },
  circle: { padding: 30, marginBottom: spacing.md, borderRadius: radii.full, backgroundColor: colors.primaryTint },
  smallCircle: { padding: spacing.lg, marginBottom: spacing.sm },
  message: { maxWidth: 320 },
  actions: { minWidth: 240, maxWidth: "100%", gap: spacing.xs, marginTop: spacing.md },
}));
