import type { Schemas } from "@/api/types";

/** No entry at all means unknown hours. A day without shifts is closed. */
export type Hours = Schemas["RestaurantRead"]["hours"];
/** `[open, close]` as "HH:mm". The shift runs overnight unless close is later than open. */
export type Shift = string[];

export const WEEKDAYS = ["0", "1", "2", "3", "4", "5", "6"] as const;
export type Weekday = (typeof WEEKDAYS)[number];

const MIDNIGHT = "00:00";
const BREAK_START = "16:00";
const BREAK_END = "18:00";
export const DEFAULT_SHIFT: Shift = ["09:00", "22:00"];
export const ALL_DAY_SHIFT: Shift = [MIDNIGHT, "24:00"];

export function copyToAllDays(shifts: Shift[]): Hours {
  return Object.fromEntries(WEEKDAYS.map((weekday) => [weekday, shifts]));
}

/** Returns the shifts of the first open day, as the likeliest ones for a day that opens. */
export function findUsualShifts(hours: Hours): Shift[] {
  return Object.values(hours).find((shifts) => shifts.length > 0) ?? [DEFAULT_SHIFT];
}

export function isAllDay(shifts: Shift[]): boolean {
  return shifts.some(([open, close = ""]) => open === MIDNIGHT && ALL_DAY_SHIFT.includes(close));
}

export function isOvernight([open = "", close = ""]: Shift): boolean {
  return close !== MIDNIGHT && close <= open;
}

/** Splits a shift that spans the afternoon. Otherwise adds dinner after a day shift, or lunch before a late one. */
export function addSecondShift([open = "", close = ""]: Shift): Shift[] {
  if (open >= BREAK_START)
    return [
      ["12:00", "15:00"],
      [open, close],
    ];
  if (close > open && close <= BREAK_END)
    return [
      [open, close],
      [BREAK_END, "22:00"],
    ];
  return [
    [open, BREAK_START],
    [BREAK_END, close],
  ];
}

/** Returns one shift from the first opening to the last closing. */
export function mergeShifts(shifts: Shift[]): Shift {
  const clockTimes = shifts.flat();
  return [...clockTimes.slice(0, 1), ...clockTimes.slice(-1)];
}
