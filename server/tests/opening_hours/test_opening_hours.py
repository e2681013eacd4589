from datetime import datetime

import pytest

from wayfill.opening_hours.service import get_open_status, get_weekly_hours

WITH_BREAK = "Mo-Sa 08:00-12:00,14:00-18:00; Su,PH off"
BERLIN = "Europe/Berlin"


def describe_status(expression, time_zone, utc_time):
    status = get_open_status(expression, time_zone, datetime.fromisoformat(f"{utc_time}Z"))
    return status.state, status.next_change_at and status.next_change_at.isoformat(" ", "minutes")


@pytest.mark.parametrize(
    ("expression", "time_zone", "utc_time", "expected"),
    [
        (WITH_BREAK, BERLIN, "2027-01-12 10:59", ("OPEN", "2027-01-12 12:00+01:00")),
        (WITH_BREAK, BERLIN, "2027-01-12 11:00", ("CLOSED", "2027-01-12 14:00+01:00")),
        (WITH_BREAK, "Atlantic/Canary", "2027-01-12 11:00", ("OPEN", "2027-01-12 12:00+00:00")),
        (WITH_BREAK, BERLIN, "2027-01-10 10:00", ("CLOSED", "2027-01-11 08:00+01:00")),
        (WITH_BREAK, "Europe/Paris", "2027-07-14 08:00", ("CLOSED", "2027-07-15 08:00+02:00")),
        (WITH_BREAK, BERLIN, "2027-07-14 08:00", ("OPEN", "2027-07-14 12:00+02:00")),
        (WITH_BREAK, BERLIN, "2027-03-27 20:00", ("CLOSED", "2027-03-30 08:00+02:00")),
        (
            "Fr 06:00-02:00, Sa 08:00-20:00",
            BERLIN,
            "2027-01-16 00:30",
            ("OPEN", "2027-01-16 02:00+01:00"),
        ),
        ("24/7", "Etc/GMT-1", "2027-01-12 10:00", ("OPEN", None)),
        ("24/7 unknown; 2027 Jan 10-2027 Jan 13 off", BERLIN, "2027-01-12 10:00", ("CLOSED", None)),
    ],
)
def test_status_and_next_change(expression, time_zone, utc_time, expected):
    assert describe_status(expression, time_zone, utc_time) == expected


@pytest.mark.parametrize(
    "expression", [None, "ask at the till", "24/7 unknown", '"by appointment"']
)
def test_missing_or_unreadable_hours_are_unknown(expression, clock):
    assert get_open_status(expression, BERLIN, clock()).state == "UNKNOWN"
    assert get_weekly_hours(expression, BERLIN, clock()) is None


def test_the_week_starts_on_the_local_day():
    days = get_weekly_hours("Su 06:00-24:00", BERLIN, datetime.fromisoformat("2027-01-09 23:30Z"))
    assert [day.weekday for day in days] == [7, 1, 2, 3, 4, 5, 6]
    assert [(period.opens_at, period.closes_at) for period in days[0].periods] == [
        ("06:00", "24:00")
    ]
