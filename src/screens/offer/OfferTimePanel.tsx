import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { OfferDetail } from "@/api/discovery";
import { Illustration } from "@/components/ui/Illustration";
import { Text } from "@/components/ui/Text";
import { radii, spacing } from "@/constants/layout";
import { createStylesHook } from "@/contexts/ThemeContext";
import { useCurrentTime } from "@/hooks/useCurrentTime";
import { useFormatters } from "@/hooks/useFormatters";
import type { OfferPhase } from "@/utils/offerPhase";
import { formatClockTime } from "@/utils/tiraneTime";

import { formatCountdown } from "./formatCountdown";

const TICK_INTERVAL_MS = 1000;

export function OfferTimePanel({ offer, phase }: { offer: OfferDetail; phase: OfferPhase }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDay } = useFormatters();
  const { startsAt, endsAt } = offer;
  const timeWindow = `${formatDay(startsAt)} ${formatClockTime(startsAt)} – ${formatClockTime(endsAt)}`;

  if (phase === "active" && offer.type === "last_minute") return <Countdown offer={offer} timeWindow={timeWindow} />;

  return (
    <View accessible aria-live="polite" style={[styles.panel, styles.row, phase !== "active" && styles.inactivePanel]}>
      <Illustration name={phase === "soldOut" ? "plate" : "clock"} size={40} />
      <View style={styles.labels}>
        <Text variant="heading" color={phase === "active" ? "primary" : "text"}>
          {t(`offer.phases.${phase}`)}
        </Text>
        <Text variant="caption" color="textMuted">
          {timeWindow}
        </Text>
      </View>
    </View>
  );
}

function Countdown({ offer, timeWindow }: { offer: OfferDetail; timeWindow: string }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const now = useCurrentTime(TICK_INTERVAL_MS);
  const endTime = Date.parse(offer.endsAt);
  const remainingMs = endTime - now.getTime();
  const remainingFraction = Math.max(0, remainingMs) / (endTime - Date.parse(offer.startsAt));

  return (
    <View accessible role="timer" style={[styles.panel, styles.countdownPanel]}>
      <View style={styles.row}>
        <View style={styles.labels}>
          <Text variant="bodyStrong" color="warning">
            {t("offer.endsIn")}
          </Text>
          <Text variant="caption" color="warning">
            {timeWindow}
          </Text>
        </View>
        <Text variant="title" color="warning" style={styles.digits}>
          {formatCountdown(remainingMs)}
        </Text>
      </View>
      <View style={styles.track}>
        <View style={[styles.remaining, { width: `${remainingFraction * 100}%` }]} />
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  panel: { padding: 14, borderRadius: radii.card, backgroundColor: colors.primaryTint },
  inactivePanel: { backgroundColor: colors.field },
  countdownPanel: { gap: 10, backgroundColor: colors.warningTint },
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  labels: { flex: 1 },
  digits: { fontVariant: ["tabular-nums"] },
  track: { borderRadius: radii.full, backgroundColor: colors.surface, overflow: "hidden" },
  remaining: { height: 6, borderRadius: radii.full, backgroundColor: colors.accent },
}));
