import { type ComponentProps, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import Swipeable from "react-native-gesture-handler/ReanimatedSwipeable";

import { ThumbnailRow } from "@/components/ThumbnailRow";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { SCREEN_MARGIN, spacing } from "@/constants/layout";
import { createStylesHook } from "@/contexts/ThemeContext";
import { useIsOnline } from "@/hooks/useIsOnline";

// Leaves a closed row's swipe to the right to the system's back gesture.
const UNREACHABLE_DRAG_OFFSET = 10_000;

interface FollowRowProps extends ComponentProps<typeof ThumbnailRow> {
  onUnfollow: () => void;
}

/** A row that reveals Unfollow when swiped left, and offers it to screen readers as an action. */
export function FollowRow({ onUnfollow, onPress, trailing, ...rowProps }: FollowRowProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOnline = useIsOnline();
  const [isSwiped, setIsSwiped] = useState(false);

  return (
    <Swipeable
      enabled={isOnline}
      overshootRight={false}
      dragOffsetFromLeftEdge={isSwiped ? undefined : UNREACHABLE_DRAG_OFFSET}
      childrenContainerStyle={styles.foreground}
      onSwipeableOpenStartDrag={() => setIsSwiped(true)}
      onSwipeableClose={() => setIsSwiped(false)}
      renderRightActions={() => (
        <Touchable
          aria-label={t("following.unfollowName", { name: rowProps.title })}
          disabled={!isOnline}
          style={styles.action}
          onPress={onUnfollow}
        >
          <Icon name="heart-dislike-outline" size={22} color="onDark" />
          <Text variant="captionStrong" color="onDark" align="center">
            {t("following.unfollow")}
          </Text>
        </Touchable>
      )}
    >
      <ThumbnailRow
        {...rowProps}
        onPress={isSwiped ? undefined : onPress}
        accessibilityActions={isOnline ? [{ name: "unfollow", label: t("following.unfollow") }] : []}
        onAccessibilityAction={({ nativeEvent }) => {
          if (nativeEvent.actionName === "unfollow") onUnfollow();
        }}
        style={styles.row}
        trailing={trailing || <Icon name="chevron-forward" size={18} color="textMuted" />}
      />
    </Swipeable>
  );
}

const useStyles = createStylesHook((colors) => ({
  foreground: { backgroundColor: colors.background },
  row: { paddingHorizontal: SCREEN_MARGIN },
  action: {
    minWidth: 96,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xxs,
    paddingHorizontal: spacing.md,
    backgroundColor: colors.discountBadge,
  },
}));
