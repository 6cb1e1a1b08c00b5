import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Animated, { type CSSAnimationProperties, useReducedMotion } from "react-native-reanimated";

import type { ChatMessage } from "@/api/chat";
import { Text } from "@/components/ui/Text";
import { heights, radii, spacing } from "@/constants/layout";
import { createStylesHook } from "@/contexts/ThemeContext";

const DOT_DELAYS_MS = [0, 160, 320];
const DOT_PULSE: CSSAnimationProperties = {
  animationName: { from: { opacity: 1 }, to: { opacity: 0.25 } },
  animationDuration: 480,
  animationDirection: "alternate",
  animationIterationCount: "infinite",
};

export function MessageBubble({ role, text }: Pick<ChatMessage, "role" | "text">): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View
      role="group"
      accessible
      aria-label={t(`assistant.spokenMessage.${role}`, { text })}
      style={[styles.bubble, styles[role]]}
    >
      <Text selectable color={role === "user" ? "onPrimary" : "text"}>
        {text}
      </Text>
    </View>
  );
}

export function TypingIndicator(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t("assistant.typing")}
      style={[styles.bubble, styles.assistant, styles.dots]}
    >
      {DOT_DELAYS_MS.map((animationDelay) => (
        <Animated.View
          key={animationDelay}
          style={[styles.dot, !isMotionReduced && { ...DOT_PULSE, animationDelay }]}
        />
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  bubble: { maxWidth: "84%", paddingHorizontal: 14, paddingVertical: 11, borderRadius: radii.card },
  user: { alignSelf: "flex-end", borderBottomRightRadius: spacing.xs, backgroundColor: colors.primary },
  assistant: { alignSelf: "flex-start", borderBottomLeftRadius: spacing.xs, backgroundColor: colors.field },
  dots: { minHeight: heights.touchTarget, flexDirection: "row", alignItems: "center", gap: spacing.xs },
  dot: { width: spacing.sm, height: spacing.sm, borderRadius: radii.full, backgroundColor: colors.textMuted },
}));
