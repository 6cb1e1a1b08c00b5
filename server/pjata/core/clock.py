"""The injected time source, and conversions to the Europe/Tirane calendar."""

from datetime import UTC, date, datetime, time, timedelta
from typing import Protocol
from zoneinfo import ZoneInfo

TIRANE = ZoneInfo("Europe/Tirane")


class Clock(Protocol):
    def get_time(self) -> datetime:
        """Return the current time in UTC."""


class SystemClock:
    def get_time(self) -> datetime:
        return datetime.now(UTC)


def get_local_date(instant: datetime) -> date:
    return instant.astimezone(TIRANE).date()


def get_next_local_midnight(instant: datetime) -> datetime:
    return datetime.combine(get_local_date(instant) + timedelta(days=1), time.min, TIRANE).astimezone(UTC)
