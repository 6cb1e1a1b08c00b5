import { differenceInHours } from "date-fns/differenceInHours";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { RestaurantDetail } from "@/api/discovery";
import type { Schemas } from "@/api/types";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import type { ColorName } from "@/constants/colors";
import { heights, spacing } from "@/constants/layout";
import { createStylesHook } from "@/contexts/ThemeContext";
import { useCurrentTime } from "@/hooks/useCurrentTime";
import { useFormatters } from "@/hooks/useFormatters";
import { useLocationStore } from "@/stores/locationStore";
import { formatClockTime } from "@/utils/tiraneTime";

const TICK_INTERVAL_MS = 15_000;

interface RestaurantStatisticsProps {
  restaurant: RestaurantDetail;
  offerCount: number;
  onOpenHours: () => void;
}

export function RestaurantStatistics({ restaurant, offerCount, onOpenHours }: RestaurantStatisticsProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDistance } = useFormatters();
  const locationSource = useLocationStore((state) => state.locationSource ?? "device");

  return (
    <View style={styles.statistics}>
      <Statistic value={formatDistance(restaurant.distanceKm)} caption={t(`restaurant.distance.${locationSource}`)} />
      <View style={styles.divider} />
      {restaurant.openStatus ? (
        <OpenStatistic openStatus={restaurant.openStatus} onPress={onOpenHours} />
      ) : (
        <Statistic value={t("restaurant.hours.short")} caption={t("restaurant.hours.unknown")} />
      )}
      <View style={styles.divider} />
      <Statistic
        value={offerCount > 0 ? t("common.offerCount", { count: offerCount }) : t("restaurant.offers.none")}
        caption={t("restaurant.offers.caption")}
      />
    </View>
  );
}

function OpenStatistic({ openStatus, onPress }: { openStatus: Schemas["OpenStatus"]; onPress: () => void }): ReactNode {
  const { isOpen, changesAt } = openStatus;
  const { t } = useTranslation();
  const now = useCurrentTime(TICK_INTERVAL_MS);

  // A cached status that has lapsed is unknown.
  if (changesAt && new Date(changesAt) <= now) {
    return <Statistic value={t("restaurant.hours.short")} caption={t("restaurant.hours.week")} onPress={onPress} />;
  }

  function formatCaption(): string {
    if (!changesAt) return t("restaurant.hours.allDay");
    if (differenceInHours(changesAt, now) >= 24) return t("restaurant.hours.seeWeek");
    return t("restaurant.hours.until", { time: formatClockTime(changesAt) });
  }

  return (
    <Statistic
      value={t(isOpen ? "common.openStatus.open" : "common.openStatus.closed")}
      color={isOpen ? "success" : "danger"}
      caption={formatCaption()}
      onPress={onPress}
    />
  );
}

interface StatisticProps {
  value: string;
  caption: string;
  color?: ColorName;
  onPress?: () => void;
}

function Statistic({ value, caption, color, onPress }: StatisticProps): ReactNode {
  const styles = useStyles();
  const content = (
    <>
      <Text variant="bodyStrong" color={color} align="center">
        {value}
      </Text>
      <View style={styles.captionRow}>
        <Text variant="caption" color="textMuted" align="center" style={styles.caption}>
          {caption}
        </Text>
        {onPress && <Icon name="chevron-forward" size={12} color="textMuted" />}
      </View>
    </>
  );
  return onPress ? (
    <Touchable style={styles.statistic} onPress={onPress}>
      {content}
    </Touchable>
  ) : (
    <View accessible style={styles.statistic}>
      {content}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  statistics: { flexDirection: "row", gap: spacing.xxs },
  statistic: { flex: 1, minHeight: heights.touchTarget, justifyContent: "center" },
  captionRow: { flexDirection: "row", alignItems: "center", justifyContent: "center" },
  caption: { flexShrink: 1 },
  divider: { width: 1, backgroundColor: colors.border },
}));
