import { addMinutes } from "date-fns/addMinutes";
import { differenceInMinutes } from "date-fns/differenceInMinutes";
import { startOfMinute } from "date-fns/startOfMinute";

import type { OwnedOffer } from "@/api/ownedOffers";
import type { Hours } from "@/utils/shifts";
import { formatClockTime, resolveClockTime } from "@/utils/tiraneTime";
import { MAX_LAST_MINUTE_DURATION_MINUTES } from "@/validation/offer";

import { findClosingTime } from "./closingTime";

type OfferType = OwnedOffer["type"];

/** An offer's times as the owner chose them. They become instants only in `resolveSchedule`. */
export interface Schedule {
  type: OfferType;
  /** An ISO instant, or null for the time of submission. */
  startsAt: string | null;
  /** An ISO instant, or a duration in minutes that stops at closing time and, for a daily offer, at midnight. */
  endsAt: string | number;
}

export interface DurationOption {
  minutes: number;
  /** Set when the option ends at a limit, not after `minutes`. */
  limit?: EndLimit["kind"];
  isSelected: boolean;
}

interface EndLimit {
  kind: "closing" | "midnight";
  minutes: number;
}

// The day on which summer time ends has 25 hours.
const MAX_DURATIONS = { daily: 25 * 60, last_minute: MAX_LAST_MINUTE_DURATION_MINUTES };
const PRESET_DURATIONS = { daily: [60, 120, 240], last_minute: [30, 60, 120, 240] };
const LATEST_OVERNIGHT_END = "06:00";

export const DEFAULT_DURATIONS: Record<OfferType, number> = { daily: MAX_DURATIONS.daily, last_minute: 120 };

function resolveStart({ startsAt }: Schedule, now: Date): Date {
  return startsAt === null ? startOfMinute(now) : new Date(startsAt);
}

function findEndLimit(type: OfferType, start: Date, hours: Hours): EndLimit {
  const closingTime = findClosingTime(hours, start);
  const closingMinutes = closingTime ? differenceInMinutes(closingTime, start) : Infinity;
  const midnightMinutes = differenceInMinutes(resolveClockTime(start, "24:00"), start);
  return type === "daily" && midnightMinutes < closingMinutes
    ? { kind: "midnight", minutes: midnightMinutes }
    : { kind: "closing", minutes: closingMinutes };
}

export function resolveSchedule(schedule: Schedule, hours: Hours, now: Date): { start: Date; end: Date } {
  const start = resolveStart(schedule, now);
  if (typeof schedule.endsAt === "string") return { start, end: new Date(schedule.endsAt) };
  const startMinute = startOfMinute(start);
  const limit = findEndLimit(schedule.type, startMinute, hours);
  return { start, end: addMinutes(startMinute, Math.min(schedule.endsAt, limit.minutes)) };
}

/** Lists the preset durations that end after `now` and before the limit, and then the limit if it is in range. */
export function listDurationOptions(schedule: Schedule, hours: Hours, now: Date): DurationOption[] {
  const { type, endsAt } = schedule;
  const start = startOfMinute(resolveStart(schedule, now));
  const limit = findEndLimit(type, start, hours);
  const presets = PRESET_DURATIONS[type]
    .filter((minutes) => minutes < limit.minutes && addMinutes(start, minutes) > now)
    .map((minutes) => ({ minutes, isSelected: minutes === endsAt }));
  if (limit.minutes > MAX_DURATIONS[type]) return presets;
  const isSelected = typeof endsAt === "number" && endsAt >= limit.minutes;
  return [...presets, { minutes: MAX_DURATIONS[type], limit: limit.kind, isSelected }];
}

/** Resolves `clockTime` on the day of `start`, or on the next day when it is an earlier time between 00:00 and 06:00. */
export function resolveEndClockTime(start: Date, clockTime: string): Date {
  const sameDayEnd = resolveClockTime(start, clockTime);
  return sameDayEnd <= start && clockTime <= LATEST_OVERNIGHT_END ? resolveClockTime(start, clockTime, 1) : sameDayEnd;
}

/** Returns `endsAt` for a new `start`: a duration is kept, and so is a clock time that is still after `start`. */
export function moveEnd({ type, endsAt }: Schedule, start: Date): Schedule["endsAt"] {
  if (typeof endsAt === "number") return endsAt;
  const end = resolveEndClockTime(start, formatClockTime(endsAt));
  return end > start ? end.toISOString() : DEFAULT_DURATIONS[type];
}

/** Starts an earlier offer now. A last-minute offer keeps its duration, and a daily one its end time. */
export function restartSchedule(offer: OwnedOffer, now: Date): Schedule {
  const endsAt =
    offer.type === "last_minute"
      ? differenceInMinutes(offer.endsAt, offer.startsAt, { roundingMethod: "ceil" })
      : moveEnd(offer, now);
  return { type: offer.type, startsAt: null, endsAt };
}

/** A picked end is kept, and a duration becomes the default of the new `type`. */
export function changeScheduleType(schedule: Schedule, type: OfferType): Schedule {
  const keepsEnd = type === schedule.type || typeof schedule.endsAt === "string";
  return { type, startsAt: schedule.startsAt, endsAt: keepsEnd ? schedule.endsAt : DEFAULT_DURATIONS[type] };
}
