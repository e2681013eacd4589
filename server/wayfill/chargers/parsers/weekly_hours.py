"""Writes weekly opening periods in OpenStreetMap's syntax."""

import re
from collections import defaultdict
from collections.abc import Iterable

ALWAYS_OPEN = "24/7"
WEEKDAYS = ("Mo", "Tu", "We", "Th", "Fr", "Sa", "Su")

_PERIOD = re.compile(r"([01]\d|2[0-3]):[0-5]\d-(([01]\d|2[0-3]):[0-5]\d|24:00)")


def format_weekly_hours(periods: Iterable[tuple[int | None, str]]) -> str | None:
    """Format `(weekday index, "HH:MM-HH:MM")` pairs; None if there is none or an invalid one."""
    periods_by_day: defaultdict[int, list[str]] = defaultdict(list)
    for weekday_index, period in periods:
        if weekday_index is None or not _PERIOD.fullmatch(period):
            return None
        periods_by_day[weekday_index].append(re.sub(r"-(23:59|00:00)$", "-24:00", period))
    rules = [
        f"{WEEKDAYS[index]} {','.join(sorted(day_periods))}"
        for index, day_periods in sorted(periods_by_day.items())
    ]
    return "; ".join(rules) or None
