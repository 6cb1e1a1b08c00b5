import type { Hours } from "@/utils/shifts";
import { getWeekdayIndex, resolveClockTime } from "@/utils/tiraneTime";

interface OpenInterval {
  opensAt: Date;
  closesAt: Date;
}

function listShifts(hours: Hours, day: Date, dayOffset: number): OpenInterval[] {
  const shifts = hours[(getWeekdayIndex(day) + dayOffset + 7) % 7] ?? [];
  return shifts.map(([open = "", close = ""]) => ({
    opensAt: resolveClockTime(day, open, dayOffset),
    closesAt: resolveClockTime(day, close, close <= open ? dayOffset + 1 : dayOffset),
  }));
}

/** Returns the shifts from the day before `day` to the day after it, in order, with adjacent ones merged. */
function listOpenIntervals(hours: Hours, day: Date): OpenInterval[] {
  const shifts = [-1, 0, 1].flatMap((dayOffset) => listShifts(hours, day, dayOffset));
  shifts.sort((first, second) => first.opensAt.getTime() - second.opensAt.getTime());

  const intervals: OpenInterval[] = [];
  for (const shift of shifts) {
    const previous = intervals.at(-1);
    if (!previous || shift.opensAt > previous.closesAt) intervals.push(shift);
    else if (shift.closesAt > previous.closesAt) previous.closesAt = shift.closesAt;
  }
  return intervals;
}

/** Returns the end of the shift that is open at `instant` or opens later that day, or null when there is none. */
export function findClosingTime(hours: Hours, instant: Date): Date | null {
  const midnight = resolveClockTime(instant, "24:00");
  const interval = listOpenIntervals(hours, instant).find(
    ({ opensAt, closesAt }) => closesAt > instant && opensAt < midnight,
  );
  return interval?.closesAt ?? null;
}

/** The closing time itself counts as open, and so do unknown hours. */
export function isClosedAt(hours: Hours, instant: Date): boolean {
  const hasHours = Object.values(hours).some((shifts) => shifts.length > 0);
  return (
    hasHours &&
    !listOpenIntervals(hours, instant).some(({ opensAt, closesAt }) => opensAt < instant && instant <= closesAt)
  );
}
