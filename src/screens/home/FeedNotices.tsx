import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Icon, type IconName } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { TextLink } from "@/components/ui/TextLink";
import { radii, spacing } from "@/constants/layout";
import { createStylesHook } from "@/contexts/ThemeContext";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useLocationPermission } from "@/hooks/useLocationPermission";
import { useLocationStore } from "@/stores/locationStore";
import { formatClockTime } from "@/utils/tiraneTime";

import type { HomeFeed } from "./useHomeFeed";

/** Says when the feed may be out of date: the permission was revoked, or the last refetch failed. */
export function FeedNotices({ feed: { offersQuery, refetch } }: { feed: HomeFeed }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const hasPermission = useLocationPermission();
  const followsDevice = useLocationStore((state) => state.locationSource === "device");

  return (
    <>
      {followsDevice && hasPermission === false && (
        <Notice icon="navigate-outline" title={t("location.revoked.title")} message={t("location.revoked.message")}>
          <TextLink label={t("location.sheet.changeCity")} onPress={() => navigation.navigate("LocalityPicker")} />
        </Notice>
      )}
      {isOnline && offersQuery.isRefetchError && (
        <Notice
          icon="alert-circle-outline"
          title={t("home.refreshFailed.title")}
          message={t("home.refreshFailed.message", { time: formatClockTime(new Date(offersQuery.dataUpdatedAt)) })}
        >
          <TextLink label={t("common.retry")} disabled={offersQuery.isFetching} onPress={refetch} />
        </Notice>
      )}
    </>
  );
}

interface NoticeProps {
  icon: IconName;
  title: string;
  message: string;
  children: ReactNode;
}

function Notice({ icon, title, message, children }: NoticeProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.notice}>
      <Icon name={icon} color="warning" />
      <View role="status" accessible style={styles.text}>
        <Text variant="label">{title}</Text>
        <Text variant="caption" color="warning">
          {message}
        </Text>
      </View>
      {children}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  notice: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.warningTint,
  },
  text: { flex: 1 },
}));
