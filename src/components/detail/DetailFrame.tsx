import { useIsFocused, useNavigation } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { Share, StyleSheet, View } from "react-native";
import Animated, { type CSSTransitionProperties } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { OfflineBanner } from "@/components/layout/OfflineBanner";
import { ReportSheet } from "@/components/ReportSheet";
import { ActionSheet, type SheetAction } from "@/components/ui/ActionSheet";
import { IconButton } from "@/components/ui/IconButton";
import { Text } from "@/components/ui/Text";
import { SCREEN_MARGIN, spacing } from "@/constants/layout";
import { createStylesHook } from "@/contexts/ThemeContext";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useRequireSignIn } from "@/hooks/useRequireSignIn";
import { showToast } from "@/stores/toastStore";

import { useDetailLayout } from "./useDetailLayout";

const FADE: CSSTransitionProperties = { transitionProperty: "opacity", transitionDuration: 150 };

interface DetailFrameProps {
  title: string;
  /** The hero has scrolled away, so the top bar shows its background and `title`. */
  isCollapsed: boolean;
  hasDarkHero: boolean;
  shareMessage: string;
  reportTarget: { targetType: "offer" | "restaurant"; targetId: string };
  /** Listed before Report. */
  actions: SheetAction[];
  children: ReactNode;
}

/** The frame of a screen that starts with a `DetailHero`: a floating top bar with Back, Share and more actions. */
export function DetailFrame({
  title,
  isCollapsed,
  hasDarkHero,
  shareMessage,
  reportTarget,
  actions,
  children,
}: DetailFrameProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const insets = useSafeAreaInsets();
  const { topInset, topBarHeight } = useDetailLayout();
  const requireSignIn = useRequireSignIn();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [isReportOpen, setIsReportOpen] = useState(false);
  const variant = isCollapsed ? "field" : "floating";

  const reportAction: SheetAction = {
    label: t(`report.titles.${reportTarget.targetType}`),
    icon: "flag-outline",
    isDestructive: true,
    disabled: !isOnline,
    onPress: () => requireSignIn(() => setIsReportOpen(true)),
  };

  function openShareSheet(): void {
    Share.share({ message: shareMessage }).catch(() =>
      showToast({ tone: "error", message: t("restaurant.shareFailed") }),
    );
  }

  return (
    <View style={[styles.screen, { paddingTop: insets.top - topInset }]}>
      {isFocused && isOnline && hasDarkHero && !isCollapsed && <StatusBar style="light" />}
      <OfflineBanner />
      <View style={styles.screen}>
        <View style={[styles.topBar, { height: topBarHeight, paddingTop: topInset }]}>
          <Animated.View style={[styles.topBarBackground, FADE, { opacity: isCollapsed ? 1 : 0 }]} />
          <IconButton icon="chevron-back" label={t("common.back")} variant={variant} onPress={navigation.goBack} />
          <Text variant="heading" numberOfLines={1} style={styles.title}>
            {isCollapsed && title}
          </Text>
          <IconButton icon="share-outline" label={t("common.share")} variant={variant} onPress={openShareSheet} />
          <IconButton
            icon="ellipsis-horizontal"
            label={t("common.moreActions")}
            variant={variant}
            onPress={() => setIsMenuOpen(true)}
          />
        </View>
        {children}
      </View>
      <ActionSheet
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        title={title}
        actions={[...actions, reportAction]}
      />
      <ReportSheet isOpen={isReportOpen} onClose={() => setIsReportOpen(false)} {...reportTarget} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  topBar: {
    position: "absolute",
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: SCREEN_MARGIN,
  },
  topBarBackground: { ...StyleSheet.absoluteFill, backgroundColor: colors.background },
  title: { flex: 1, marginLeft: spacing.xs },
}));
