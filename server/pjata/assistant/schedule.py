"""Converts the Tirane clock times of an offer intent to instants."""

from dataclasses import dataclass
from datetime import UTC, date, datetime, time, timedelta

from pjata.core.clock import TIRANE, get_local_date, get_next_local_midnight
from pjata.integrations.assistant_model import OfferIntent
from pjata.restaurants.hours import parse_clock_time

# Not midnight, because followers are notified when an offer starts.
DEFAULT_START_TIME = "08:00"
DEFAULT_LAST_MINUTE_DURATION_MINUTES = 120
# "Until 01:00" in the evening means the coming night. "Until 15:00" at 16:00 is a mistake that the card must show.
LATEST_OVERNIGHT_END_TIME = "05:00"


@dataclass(frozen=True)
class Schedule:
    starts_at: datetime | None
    ends_at: datetime
    duration_minutes: int | None = None


def resolve_clock_time(day: date, clock_time: str) -> datetime:
    return (datetime.combine(day, time.min, TIRANE) + timedelta(minutes=parse_clock_time(clock_time))).astimezone(UTC)


def resolve_end_time(start: datetime, end_time: str) -> datetime:
    day = get_local_date(start)
    if end_time <= LATEST_OVERNIGHT_END_TIME and resolve_clock_time(day, end_time) <= start:
        day += timedelta(days=1)
    return resolve_clock_time(day, end_time)


def resolve_schedule(intent: OfferIntent, now: datetime) -> Schedule:
    starts_at = None
    if intent.start_time or intent.day_offset:
        day = get_local_date(now) + timedelta(days=intent.day_offset)
        starts_at = resolve_clock_time(day, intent.start_time or DEFAULT_START_TIME)
    start = starts_at or now

    if intent.end_time:
        return Schedule(starts_at, resolve_end_time(start, intent.end_time))
    if intent.duration_minutes or intent.is_last_minute:
        minutes = intent.duration_minutes or DEFAULT_LAST_MINUTE_DURATION_MINUTES
        return Schedule(starts_at, start + timedelta(minutes=minutes), None if starts_at else minutes)
    return Schedule(starts_at, get_next_local_midnight(start))
