"""Opening hours: a weekly schedule on the Europe/Tirane wall clock, where day "0" is Monday."""

from datetime import UTC, datetime, timedelta
from itertools import pairwise
from typing import Annotated, Literal

from pydantic import Field, StringConstraints

from pjata.core.clock import TIRANE
from pjata.core.schemas import ApiModel

MINUTES_PER_DAY = 24 * 60
MINUTES_PER_WEEK = 7 * MINUTES_PER_DAY

Weekday = Literal["0", "1", "2", "3", "4", "5", "6"]
ClockTime = Annotated[str, StringConstraints(pattern=r"^(([01][0-9]|2[0-3]):[0-5][0-9]|24:00)$")]
# [open, close]. The shift runs overnight unless close is later than open.
Shift = Annotated[list[ClockTime], Field(min_length=2, max_length=2)]
DayShifts = Annotated[list[Shift], Field(max_length=2)]
# A day without shifts is closed. A week without shifts means that the hours are unknown.
Hours = dict[Weekday, DayShifts]
# [start, end) in minutes since Monday 00:00.
Interval = tuple[int, int]


class OpenStatus(ApiModel):
    """`changes_at` is the next closing or opening time, and null for a restaurant that never closes."""

    is_open: bool
    changes_at: datetime | None


def parse_clock_time(clock_time: str) -> int:
    hour, minute = clock_time.split(":")
    return int(hour) * 60 + int(minute)


def get_minute_of_week(instant: datetime) -> int:
    local_time = instant.astimezone(TIRANE)
    return local_time.weekday() * MINUTES_PER_DAY + local_time.hour * 60 + local_time.minute


def list_shift_intervals(hours: Hours) -> list[Interval]:
    """Return the shifts in order. A shift that runs past Sunday midnight is split at the end of the week."""
    intervals = []
    for weekday, shifts in hours.items():
        for open_time, close_time in shifts:
            duration = (parse_clock_time(close_time) - parse_clock_time(open_time)) % MINUTES_PER_DAY
            start = (int(weekday) * MINUTES_PER_DAY + parse_clock_time(open_time)) % MINUTES_PER_WEEK
            end = start + (duration or MINUTES_PER_DAY)
            intervals.append((start, min(end, MINUTES_PER_WEEK)))
            if end > MINUTES_PER_WEEK:
                intervals.append((0, end - MINUTES_PER_WEEK))
    return sorted(intervals)


def has_overlapping_shifts(shifts: DayShifts) -> bool:
    intervals = list_shift_intervals({"0": shifts})
    return any(next_start < end for (_, end), (next_start, _) in pairwise(intervals))


def merge_intervals(sorted_intervals: list[Interval]) -> list[Interval]:
    merged: list[Interval] = []
    for start, end in sorted_intervals:
        if merged and start <= merged[-1][1]:
            merged[-1] = (merged[-1][0], max(merged[-1][1], end))
        else:
            merged.append((start, end))
    return merged


def get_open_status(hours: Hours, now: datetime) -> OpenStatus | None:
    """Return the status at `now`, or None when the hours are unknown."""
    this_week = list_shift_intervals(hours)
    if not this_week:
        return None
    next_week = [(start + MINUTES_PER_WEEK, end + MINUTES_PER_WEEK) for start, end in this_week]
    minute = get_minute_of_week(now)
    start, end = next(interval for interval in merge_intervals(this_week + next_week) if interval[1] > minute)
    if end - start >= MINUTES_PER_WEEK:
        return OpenStatus(is_open=True, changes_at=None)
    is_open = start <= minute
    local_minute = now.astimezone(TIRANE).replace(second=0, microsecond=0)
    changes_at = local_minute + timedelta(minutes=(end if is_open else start) - minute)
    # Addition resets `fold`, which gives a past time during the hour that repeats in October.
    return OpenStatus(is_open=is_open, changes_at=changes_at.replace(fold=local_minute.fold).astimezone(UTC))
