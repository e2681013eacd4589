"""Opening hours from the weekly periods that charger feeds list."""

from collections import defaultdict
from collections.abc import Iterable

from wayfill.opening_hours.expressions import build_weekly_expression, format_period


def format_weekly_hours(periods: Iterable[tuple[int | None, str]]) -> str | None:
    """Format `(weekday index, "HH:MM-HH:MM")` pairs; None if there is none or an invalid one."""
    periods_by_weekday: defaultdict[int, list[str]] = defaultdict(list)
    for weekday_index, period in periods:
        if weekday_index is None:
            return None
        opens_at, _, closes_at = period.partition("-")
        try:
            periods_by_weekday[weekday_index].append(format_period(opens_at, closes_at))
        except ValueError:
            return None
    return build_weekly_expression({day: sorted(p) for day, p in periods_by_weekday.items()})
