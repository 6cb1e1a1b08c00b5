import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { RestaurantDetail } from "@/api/discovery";
import { Sheet, type SheetProps } from "@/components/ui/Sheet";
import { Text } from "@/components/ui/Text";
import { radii, spacing } from "@/constants/layout";
import { createStylesHook } from "@/contexts/ThemeContext";
import { useFormatters } from "@/hooks/useFormatters";
import { getCurrentTime } from "@/utils/clock";
import { WEEKDAYS } from "@/utils/shifts";
import { getWeekdayIndex } from "@/utils/tiraneTime";

type HoursSheetProps = Pick<SheetProps, "isOpen" | "onClose"> & Pick<RestaurantDetail, "hours">;

export function HoursSheet({ hours, ...sheetProps }: HoursSheetProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatShifts } = useFormatters();
  const today = WEEKDAYS[getWeekdayIndex(getCurrentTime())];

  return (
    <Sheet title={t("restaurant.hours.title")} {...sheetProps}>
      <View>
        {WEEKDAYS.map((weekday) => {
          const shiftsText = formatShifts(hours[weekday] ?? []);
          const variant = weekday === today ? "bodyStrong" : "body";
          return (
            <View key={weekday} accessible style={[styles.day, weekday === today && styles.today]}>
              <Text variant={variant}>{t(`common.weekdays.${weekday}`)}</Text>
              <Text variant={variant} color={shiftsText ? "text" : "textMuted"} align="right" style={styles.shifts}>
                {shiftsText || t("common.openStatus.closed")}
              </Text>
            </View>
          );
        })}
      </View>
      <Text variant="caption" color="textMuted" align="center">
        {t("restaurant.hours.timeZone")}
      </Text>
    </Sheet>
  );
}

const useStyles = createStylesHook((colors) => ({
  day: { flexDirection: "row", gap: spacing.md, paddingHorizontal: spacing.md, paddingVertical: 10 },
  today: { borderRadius: radii.field, backgroundColor: colors.primaryTint },
  shifts: { flex: 1 },
}));
