import { notificationAsync, NotificationFeedbackType } from "expo-haptics";
import { type ReactNode, useEffect } from "react";
import { AccessibilityInfo, View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import Animated, { FadeInDown, FadeOut } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Icon, type IconName } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { heights, radii, SCREEN_MARGIN, shadows, spacing } from "@/constants/layout";
import { createStylesHook } from "@/contexts/ThemeContext";
import { hideToast, type Toast, useToastStore } from "@/stores/toastStore";

const DURATION_MS = 5000;
// Clears a pinned footer, and the chat's composer above the tab bar.
const BOTTOM_OFFSET = 116;

const TONES: Record<Toast["tone"], { icon: IconName; haptic?: NotificationFeedbackType }> = {
  success: { icon: "checkmark-circle", haptic: NotificationFeedbackType.Success },
  error: { icon: "alert-circle", haptic: NotificationFeedbackType.Error },
  info: { icon: "information-circle" },
};

/** Shows the message of `showToast`. */
export function ToastHost(): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((state) => state.height);
  const toast = useToastStore((state) => state.toast);

  useEffect(() => {
    if (!toast) return;
    const { haptic } = TONES[toast.tone];
    if (haptic) void notificationAsync(haptic);
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(hideToast, DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const { message, tone, action } = toast;

  return (
    <Animated.View
      entering={FadeInDown}
      exiting={FadeOut}
      style={[
        styles.toast,
        { bottom: Math.max(insets.bottom, keyboardHeight) + BOTTOM_OFFSET, pointerEvents: action ? "auto" : "none" },
      ]}
    >
      <Icon name={TONES[tone].icon} size={22} color={tone === "error" ? "accent" : "onDark"} />
      <View role="status" style={styles.message}>
        <Text variant="label" color="onDark">
          {message}
        </Text>
      </View>
      {action && (
        <Touchable
          style={styles.action}
          onPress={() => {
            hideToast();
            action.onPress();
          }}
        >
          <Text variant="label" color="priceOnDark">
            {action.label}
          </Text>
        </Touchable>
      )}
    </Animated.View>
  );
}

const useStyles = createStylesHook((colors) => ({
  toast: {
    position: "absolute",
    left: SCREEN_MARGIN,
    right: SCREEN_MARGIN,
    minHeight: heights.control,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.banner,
    boxShadow: shadows.floating,
  },
  message: { flex: 1, paddingVertical: spacing.md },
  action: {
    minWidth: heights.touchTarget,
    minHeight: heights.touchTarget,
    alignItems: "flex-end",
    justifyContent: "center",
  },
}));
