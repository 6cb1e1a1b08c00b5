import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { SCREEN_MARGIN, spacing } from "@/constants/layout";
import { createStylesHook } from "@/contexts/ThemeContext";
import { useIsOnline } from "@/hooks/useIsOnline";
import { formatClockTime } from "@/utils/tiraneTime";

export interface OfflineBannerProps {
  /** The `dataUpdatedAt` of the offers on screen. */
  offersUpdatedAt?: number;
}

export function OfflineBanner({ offersUpdatedAt }: OfflineBannerProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOnline = useIsOnline();
  if (isOnline) return null;

  return (
    <View role="alert" accessible style={styles.banner}>
      <Icon name="cloud-offline-outline" size={18} color="onDark" />
      <Text variant="captionStrong" color="onDark" style={styles.message}>
        {offersUpdatedAt
          ? t("common.offline.bannerWithTime", { time: formatClockTime(new Date(offersUpdatedAt)) })
          : t("common.offline.banner")}
      </Text>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: spacing.sm,
    backgroundColor: colors.banner,
  },
  message: { flexShrink: 1 },
}));
