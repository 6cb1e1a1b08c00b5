import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Animated, { type CSSAnimationProperties, useReducedMotion } from "react-native-reanimated";

import { OwnerHomeCard } from "@/components/OwnerHomeCard";
import { Touchable } from "@/components/ui/Touchable";
import { heights, SCREEN_MARGIN, spacing } from "@/constants/layout";
import { createStylesHook } from "@/contexts/ThemeContext";

import { CategoryFilter, type CategoryFilterProps } from "./CategoryFilter";
import { FeedNotices } from "./FeedNotices";
import { GreetingPanel } from "./GreetingPanel";
import { LocationBar, OriginLabel } from "./LocationBar";
import type { HomeFeed } from "./useHomeFeed";

const FADE_IN: CSSAnimationProperties = { animationName: { from: { opacity: 0 } }, animationDuration: 150 };

interface CompactHeaderProps extends CategoryFilterProps {
  onLocationPress: () => void;
}

export interface HomeHeaderProps extends CompactHeaderProps {
  feed: HomeFeed;
  /** Reports the scroll offset at which these pills reach the position of the compact header's. */
  onCollapseOffsetChange: (offset: number) => void;
}

export function HomeHeader({
  feed,
  onLocationPress,
  onCollapseOffsetChange,
  ...filterProps
}: HomeHeaderProps): ReactNode {
  const styles = useStyles();
  return (
    <>
      <View
        onLayout={({ nativeEvent }) =>
          onCollapseOffsetChange(Math.max(0, nativeEvent.layout.height - heights.touchTarget))
        }
      >
        <LocationBar onLocationPress={onLocationPress} />
        <OwnerHomeCard />
        <View style={styles.panels}>
          <FeedNotices feed={feed} />
          <GreetingPanel />
        </View>
      </View>
      <CategoryFilter {...filterProps} />
    </>
  );
}

/** Covers the top of the list once the full header has scrolled away. */
export function CompactHeader({ onLocationPress, ...filterProps }: CompactHeaderProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View style={[styles.compactHeader, !isMotionReduced && FADE_IN]}>
      <Touchable accessibilityHint={t("location.change")} onPress={onLocationPress} style={styles.compactLocation}>
        <OriginLabel />
      </Touchable>
      <CategoryFilter {...filterProps} />
    </Animated.View>
  );
}

const useStyles = createStylesHook((colors) => ({
  panels: { gap: 10, paddingHorizontal: SCREEN_MARGIN, paddingBottom: 10 },
  compactHeader: {
    position: "absolute",
    top: 0,
    left: 0,
    right: 0,
    paddingBottom: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.background,
  },
  compactLocation: {
    minHeight: heights.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: SCREEN_MARGIN,
  },
}));
