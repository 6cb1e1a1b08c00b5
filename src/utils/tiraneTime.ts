// The only module that converts between instants and the Europe/Tirane wall clock.
// It uses date-fns-tz, because @date-fns/tz needs Intl polyfills on Hermes.
import { addDays } from "date-fns/addDays";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { format } from "date-fns/format";
import { enGB } from "date-fns/locale/en-GB";
import { sq } from "date-fns/locale/sq";
import { formatInTimeZone, fromZonedTime, toZonedTime } from "date-fns-tz";

import type { Language } from "@/api/types";

export const TIME_ZONE = "Europe/Tirane";

const LOCALES = { sq, en: enGB };

type Instant = Date | string;

/** Returns "HH:mm". */
export function formatClockTime(instant: Instant): string {
  return formatInTimeZone(instant, TIME_ZONE, "HH:mm");
}

export function formatDate(instant: Instant, language: Language): string {
  return formatInTimeZone(instant, TIME_ZONE, "d MMM", { locale: LOCALES[language] });
}

/** Returns 0 for today, 1 for tomorrow and -1 for yesterday. */
export function getDayOffset(instant: Instant, now: Date): number {
  return differenceInCalendarDays(toZonedTime(instant, TIME_ZONE), toZonedTime(now, TIME_ZONE));
}

/** Returns 0 for Monday and 6 for Sunday. */
export function getWeekdayIndex(instant: Instant): number {
  return Number(formatInTimeZone(instant, TIME_ZONE, "i")) - 1;
}

/** Returns the instant at which the wall clock shows `clockTime` ("HH:mm"), `dayOffset` days after `day`. */
export function resolveClockTime(day: Instant, clockTime: string, dayOffset = 0): Date {
  if (clockTime === "24:00") return resolveClockTime(day, "00:00", dayOffset + 1);
  const date = format(addDays(toZonedTime(day, TIME_ZONE), dayOffset), "yyyy-MM-dd");
  return fromZonedTime(`${date}T${clockTime}`, TIME_ZONE);
}
