"""Writes a publisher's weekly hours as an OSM `opening_hours` expression."""

import re
from collections.abc import Mapping, Sequence
from itertools import groupby

ALWAYS_OPEN = "24/7"
WHOLE_DAY = "00:00-24:00"
WEEKDAYS = ("Mo", "Tu", "We", "Th", "Fr", "Sa", "Su")

_CLOCK_TIME = re.compile(r"([01]?\d|2[0-3]|24(?=.00))[:.]([0-5]\d)(?::00)?")


def format_period(opens_at: str, closes_at: str) -> str:
    """Return `HH:MM-HH:MM` for times written `H:MM` or `H.MM`, or raise `ValueError`."""
    start, end = _format_clock_time(opens_at), _format_clock_time(closes_at)
    return f"{start}-{'24:00' if end in ('00:00', '23:59') else end}"


def _format_clock_time(value: str) -> str:
    match = _CLOCK_TIME.fullmatch(value.strip())
    if match is None:
        raise ValueError(f"{value!r} is not a time of day")
    return f"{match[1]:0>2}:{match[2]}"


def build_weekly_expression(periods_by_weekday: Mapping[int, Sequence[str]]) -> str | None:
    """Weekday 0 is Monday. Days without periods are closed; a week without any is unknown."""
    day_periods = [",".join(periods_by_weekday.get(weekday, ())) for weekday in range(7)]
    if all(periods == WHOLE_DAY for periods in day_periods):
        return ALWAYS_OPEN
    rules = []
    for periods, group in groupby(range(7), key=day_periods.__getitem__):
        first, *others = (WEEKDAYS[weekday] for weekday in group)
        if periods:
            rules.append(f"{first}-{others[-1]} {periods}" if others else f"{first} {periods}")
    # Unlike ";", "," keeps the hours that the previous day's rule extends past midnight.
    return ", ".join(rules) or None
