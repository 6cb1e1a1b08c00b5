import { useTranslation } from "react-i18next";

import type { Language, LocalizedText, Schemas } from "@/api/types";
import { usePreferencesStore } from "@/stores/preferencesStore";
import { getCurrentTime } from "@/utils/clock";
import { formatDistance, formatPrice, localizeText } from "@/utils/format";
import { isAllDay, type Shift } from "@/utils/shifts";
import { formatClockTime, formatDate, getDayOffset } from "@/utils/tiraneTime";

const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;

interface Formatters {
  language: Language;
  localizeText: (text: LocalizedText) => string;
  formatPrice: (priceLek: number) => string;
  /** Returns "" for an unknown distance. */
  formatDistance: (distanceKm: number | null) => string;
  /** Rounds up to whole minutes. */
  formatDuration: (durationMs: number) => string;
  /** Returns "Today", "Tomorrow", "Yesterday" or a date. */
  formatDay: (instant: Date | string) => string;
  /** Returns "" for unknown hours. */
  formatOpenStatus: (openStatus: Schemas["OpenStatus"] | null) => string;
  /** Returns one line per shift, and "" for a closed day. */
  formatShifts: (shifts: Shift[]) => string;
}

/** Returns formatters for the current language. */
export function useFormatters(): Formatters {
  const { t } = useTranslation();
  const language = usePreferencesStore((state) => state.language);

  return {
    language,
    localizeText: (text) => localizeText(text, language),
    formatPrice: (priceLek) => formatPrice(priceLek, language),
    formatDistance: (distanceKm) => (distanceKm === null ? "" : formatDistance(distanceKm, language)),

    formatShifts(shifts) {
      return isAllDay(shifts) ? t("common.openStatus.always") : shifts.map((shift) => shift.join(" – ")).join("\n");
    },

    formatDuration(durationMs) {
      const totalMinutes = Math.max(1, Math.ceil(durationMs / MINUTE_MS));
      const hours = Math.floor(totalMinutes / 60);
      const minutes = totalMinutes % 60;
      if (hours === 0) return t("common.duration.minutes", { minutes });
      return t(minutes === 0 ? "common.duration.hours" : "common.duration.hoursAndMinutes", { hours, minutes });
    },

    formatDay(instant) {
      const dayOffset = getDayOffset(instant, getCurrentTime());
      if (dayOffset === 0) return t("common.today");
      if (dayOffset === 1) return t("common.tomorrow");
      if (dayOffset === -1) return t("common.yesterday");
      return formatDate(instant, language);
    },

    formatOpenStatus(openStatus) {
      if (!openStatus) return "";
      const { isOpen, changesAt } = openStatus;
      if (!changesAt) return t("common.openStatus.always");
      const now = getCurrentTime();
      const remainingMs = Date.parse(changesAt) - now.getTime();
      // A cached status that has lapsed is unknown.
      if (remainingMs <= 0) return "";
      const time = formatClockTime(changesAt);
      if (isOpen)
        return remainingMs < DAY_MS ? t("common.openStatus.openUntil", { time }) : t("common.openStatus.open");
      const dayOffset = getDayOffset(changesAt, now);
      if (dayOffset === 0) return t("common.openStatus.opensAt", { time });
      return dayOffset === 1 ? t("common.openStatus.opensTomorrow", { time }) : t("common.openStatus.closed");
    },
  };
}
