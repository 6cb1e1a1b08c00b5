import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Notification } from "@/api/notifications";
import { ThumbnailRow } from "@/components/ThumbnailRow";
import { Badge } from "@/components/ui/Badge";
import { Text } from "@/components/ui/Text";
import { radii, SCREEN_MARGIN, spacing } from "@/constants/layout";
import { createStylesHook } from "@/contexts/ThemeContext";
import { useFormatters } from "@/hooks/useFormatters";
import { useOfferPhase } from "@/hooks/useOfferPhase";
import { joinDetails } from "@/utils/format";
import { hasEnded } from "@/utils/offerPhase";
import { formatClockTime } from "@/utils/tiraneTime";

interface NotificationRowProps {
  notification: Notification;
  onPress: () => void;
}

export function NotificationRow({ notification, onPress }: NotificationRowProps): ReactNode {
  const { offer, sentAt, readAt } = notification;
  const { t } = useTranslation();
  const styles = useStyles();
  const { localizeText, formatPrice } = useFormatters();
  const isEnded = hasEnded(useOfferPhase(offer));
  const title = localizeText(offer.title);
  const percent = offer.discountPercent;

  return (
    <ThumbnailRow
      imageKey={offer.imageKey}
      categoryId={offer.restaurant.categoryIds[0]}
      title={percent ? `${title}, ${t("notifications.discount", { percent })}` : title}
      subtitle={joinDetails(offer.restaurant.name, formatPrice(offer.offerPriceLek))}
      trailing={!readAt && <View role="img" aria-label={t("notifications.unread")} style={styles.unreadDot} />}
      style={[styles.row, !readAt && styles.unreadRow]}
      onPress={onPress}
    >
      <View style={styles.footer}>
        <Text variant="caption" color="textMuted">
          {formatClockTime(sentAt)}
        </Text>
        {isEnded && <Badge label={t("common.ended")} />}
      </View>
    </ThumbnailRow>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: spacing.md },
  unreadRow: { backgroundColor: colors.primaryTint },
  unreadDot: { width: 10, height: 10, borderRadius: radii.full, backgroundColor: colors.primary },
  footer: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
}));
