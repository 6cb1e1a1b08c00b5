import type { ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { createStylesHook } from "@/contexts/ThemeContext";

import { OfflineBanner, type OfflineBannerProps } from "./OfflineBanner";

interface ScreenProps extends OfflineBannerProps {
  children: ReactNode;
  /** For a screen of grouped cards. */
  isGrouped?: boolean;
}

/** The frame of a screen that starts under the status bar. It shows the offline banner. */
export function Screen({ children, isGrouped, offersUpdatedAt }: ScreenProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, isGrouped && styles.grouped, { paddingTop: insets.top }]}>
      <OfflineBanner offersUpdatedAt={offersUpdatedAt} />
      {children}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  grouped: { backgroundColor: colors.groupedBackground },
}));
