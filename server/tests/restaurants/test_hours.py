from datetime import datetime

import pytest

from pjata.core.clock import TIRANE
from pjata.restaurants.hours import OpenStatus, get_open_status, has_overlapping_shifts

WEEKDAYS = ["Mon", "Tue", "Wed", "Thu", "Fri", "Sat", "Sun", "next Mon"]
FRIDAY_OVERNIGHT = {"4": [["18:00", "02:00"]]}
SUNDAY_OVERNIGHT = {"6": [["18:00", "02:00"]]}
TWO_SHIFTS = {"0": [["12:00", "16:00"], ["18:00", "22:30"]]}


def parse_week_time(text):
    weekday, clock_time = text.rsplit(" ", 1)
    hour, minute = map(int, clock_time.split(":"))
    return datetime(2027, 3, 8 + WEEKDAYS.index(weekday), hour, minute, tzinfo=TIRANE)


@pytest.mark.parametrize(
    ("hours", "now", "expected_is_open", "expected_change"),
    [
        (FRIDAY_OVERNIGHT, "Sat 01:00", True, "Sat 02:00"),
        (FRIDAY_OVERNIGHT, "Fri 01:00", False, "Fri 18:00"),
        (SUNDAY_OVERNIGHT, "Sun 23:00", True, "next Mon 02:00"),
        (SUNDAY_OVERNIGHT, "Mon 01:00", True, "Mon 02:00"),
        ({"0": [["10:00", "00:00"]]}, "Mon 23:59", True, "Tue 00:00"),
        ({"0": [["08:00", "24:00"]]}, "Mon 23:59", True, "Tue 00:00"),
        ({"0": [["00:00", "00:00"]], "1": [["00:00", "24:00"]]}, "Mon 00:00", True, "Wed 00:00"),
        (TWO_SHIFTS, "Mon 12:00", True, "Mon 16:00"),
        (TWO_SHIFTS, "Mon 16:00", False, "Mon 18:00"),
        (TWO_SHIFTS, "Mon 22:29", True, "Mon 22:30"),
        (TWO_SHIFTS, "Mon 22:30", False, "next Mon 12:00"),
    ],
)
def test_get_open_status_returns_state_and_next_change(hours, now, expected_is_open, expected_change):
    status = get_open_status(hours, parse_week_time(now))

    assert status == OpenStatus(is_open=expected_is_open, changes_at=parse_week_time(expected_change))


@pytest.mark.parametrize("hours", [{}, {"0": [], "6": []}])
def test_get_open_status_without_shifts_is_unknown(hours):
    assert get_open_status(hours, parse_week_time("Mon 12:00")) is None


@pytest.mark.parametrize("shift", [["00:00", "24:00"], ["06:00", "06:00"]])
def test_get_open_status_of_continuous_week_has_no_change(shift):
    hours = {weekday: [shift] for weekday in "0123456"}

    assert get_open_status(hours, parse_week_time("Sun 23:00")) == OpenStatus(is_open=True, changes_at=None)


@pytest.mark.parametrize(
    ("close_time", "now", "expected"),
    [
        ("04:00", "2027-03-28T01:00+01:00", "2027-03-28T04:00+02:00"),
        ("04:00", "2027-10-31T01:00+02:00", "2027-10-31T04:00+01:00"),
        ("02:30", "2027-10-31T02:15+01:00", "2027-10-31T02:30+01:00"),
    ],
)
def test_get_open_status_follows_wall_clock_across_daylight_saving(close_time, now, expected):
    status = get_open_status({"5": [["18:00", close_time]]}, datetime.fromisoformat(now))

    assert status.changes_at == datetime.fromisoformat(expected)


@pytest.mark.parametrize(
    ("shifts", "expected"),
    [
        ([["12:00", "16:00"], ["16:00", "22:00"]], False),
        ([["18:00", "02:00"], ["01:00", "05:00"]], False),
        ([["12:00", "16:00"], ["15:59", "22:00"]], True),
        ([["18:00", "22:00"], ["12:00", "19:00"]], True),
        ([["18:00", "02:00"], ["20:00", "23:00"]], True),
        ([["00:00", "00:00"], ["12:00", "13:00"]], True),
    ],
)
def test_has_overlapping_shifts(shifts, expected):
    assert has_overlapping_shifts(shifts) is expected
