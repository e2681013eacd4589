"""The periods during which an incident applies."""

from collections.abc import Iterable
from datetime import UTC, datetime
from typing import NamedTuple


class Period(NamedTuple):
    """None stands for an open start or end."""

    start: datetime | None
    end: datetime | None

    def contains_time(self, time: datetime) -> bool:
        return (self.start is None or self.start <= time) and not self.has_ended(time)

    def has_ended(self, time: datetime) -> bool:
        return self.end is not None and self.end <= time

    def intersect(self, other: "Period") -> "Period":
        return Period(
            max(filter(None, (self.start, other.start)), default=None),
            min(filter(None, (self.end, other.end)), default=None),
        )


def sort_periods(periods: Iterable[Period]) -> list[Period]:
    """Order `periods` by start, and drop the empty ones."""
    return sorted(
        (period for period in periods if not (period.start and period.has_ended(period.start))),
        key=lambda period: period.start or datetime.min.replace(tzinfo=UTC),
    )


def find_next_period(periods: Iterable[Period], time: datetime) -> Period | None:
    """Return the period of the sorted `periods` that contains `time`, else the next one."""
    return next((period for period in periods if not period.has_ended(time)), None)
