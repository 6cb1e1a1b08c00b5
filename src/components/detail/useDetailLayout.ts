import { useSafeAreaInsets } from "react-native-safe-area-context";

import { heights, spacing } from "@/constants/layout";
import { useIsOnline } from "@/hooks/useIsOnline";

/** Returns how much of a detail screen's content lies under the status bar, and under the whole top bar. */
export function useDetailLayout(): { topInset: number; topBarHeight: number } {
  const insets = useSafeAreaInsets();
  // Offline, the banner sits between the status bar and the content.
  const topInset = useIsOnline() ? insets.top : 0;
  return { topInset, topBarHeight: topInset + heights.touchTarget + 2 * spacing.sm };
}
