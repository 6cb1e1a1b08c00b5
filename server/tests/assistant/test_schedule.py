from datetime import UTC, datetime

import pytest

from pjata.assistant.schedule import resolve_schedule
from pjata.core.clock import TIRANE
from pjata.integrations.assistant_model import OfferIntent


def parse_local_time(text):
    return text and datetime.fromisoformat(f"2027-{text}").replace(tzinfo=TIRANE).astimezone(UTC)


@pytest.mark.parametrize(
    ("now", "intent_fields", "expected_start", "expected_end"),
    [
        ("03-10 12:00", {}, None, "03-11 00:00"),
        ("03-10 12:00", {"end_time": "15:00"}, None, "03-10 15:00"),
        ("03-10 16:00", {"end_time": "15:00"}, None, "03-10 15:00"),
        ("03-10 12:00", {"end_time": "00:00"}, None, "03-11 00:00"),
        ("03-10 12:00", {"end_time": "24:00"}, None, "03-11 00:00"),
        ("03-10 23:00", {"end_time": "01:00"}, None, "03-11 01:00"),
        ("07-11 00:30", {"end_time": "01:00"}, None, "07-11 01:00"),
        ("07-11 00:30", {"end_time": "15:00"}, None, "07-11 15:00"),
        ("03-10 12:00", {"is_last_minute": True}, None, "03-10 14:00"),
        ("03-10 12:00", {"start_time": "18:00", "duration_minutes": 90}, "03-10 18:00", "03-10 19:30"),
        ("03-10 12:00", {"day_offset": 1}, "03-11 08:00", "03-12 00:00"),
        ("10-30 12:00", {"day_offset": 1, "start_time": "12:00", "end_time": "15:00"}, "10-31 12:00", "10-31 15:00"),
        ("10-31 00:30", {"duration_minutes": 240}, None, "10-31 03:30"),
    ],
)
def test_resolves_times_in_tirane(now, intent_fields, expected_start, expected_end):
    schedule = resolve_schedule(OfferIntent(kind="offer", **intent_fields), parse_local_time(now))

    assert (schedule.starts_at, schedule.ends_at) == (parse_local_time(expected_start), parse_local_time(expected_end))
