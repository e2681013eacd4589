"""Evaluates OSM `opening_hours` expressions in the place's own time zone."""

import re
from datetime import date, datetime, time, timedelta
from functools import lru_cache
from zoneinfo import ZoneInfo

import opening_hours
from opening_hours import OpeningHours, State

from wayfill.opening_hours.schemas import OpeningDay, OpeningPeriod, OpenState, OpenStatus
from wayfill.opening_hours.time_zones import get_zone_country

MAX_LOOKAHEAD_DAYS = 31
CACHE_SIZE = 20_000
UNKNOWN_STATUS = OpenStatus(state=OpenState.UNKNOWN, next_change_at=None)

_COMMENT = re.compile(r'\s*(open|closed|off|unknown)?\s*("[^"]*")')


def get_open_status(expression: str | None, time_zone: str, now: datetime) -> OpenStatus:
    """A missing or invalid `expression` gives the state UNKNOWN."""
    if expression is None:
        return UNKNOWN_STATUS
    return _evaluate_minute(expression, time_zone, int(now.timestamp()) // 60)


def get_weekly_hours(
    expression: str | None, time_zone: str, now: datetime
) -> list[OpeningDay] | None:
    """Return the place's today and the six following days, or None if none is known."""
    schedule = None if expression is None else _parse_schedule(expression, time_zone)
    if schedule is None:
        return None
    today = now.astimezone(ZoneInfo(time_zone)).date()
    days = [_describe_day(schedule, today + timedelta(days=offset)) for offset in range(7)]
    return days if any(day.is_known for day in days) else None


@lru_cache(maxsize=CACHE_SIZE)
def _parse_schedule(expression: str, time_zone: str) -> OpeningHours | None:
    """The schedule works on naive local times, so that it is free of daylight-saving gaps."""
    # The specification reads a comment without a state as unknown; the library reads it as open.
    expression = _COMMENT.sub(
        lambda match: f" {match[1] or 'unknown'} {match[2]}", expression
    ).strip()
    if not opening_hours.validate(expression):
        return None
    try:
        return OpeningHours(
            expression, country=get_zone_country(time_zone), max_interval_days=MAX_LOOKAHEAD_DAYS
        )
    except opening_hours.UnknownCountryError:  # type: ignore[attr-defined]
        return OpeningHours(expression, max_interval_days=MAX_LOOKAHEAD_DAYS)


@lru_cache(maxsize=CACHE_SIZE)
def _evaluate_minute(expression: str, time_zone: str, epoch_minute: int) -> OpenStatus:
    schedule = _parse_schedule(expression, time_zone)
    if schedule is None:
        return UNKNOWN_STATUS
    zone = ZoneInfo(time_zone)
    local_time = datetime.fromtimestamp(epoch_minute * 60, zone).replace(tzinfo=None)
    state, _ = schedule.state(local_time)
    if state == State.UNKNOWN:
        return UNKNOWN_STATUS
    end_time = local_time + timedelta(days=MAX_LOOKAHEAD_DAYS)
    for start, _, next_state, _ in schedule.intervals(local_time, end_time):
        if next_state != state:
            next_change_at = None if next_state == State.UNKNOWN else start.replace(tzinfo=zone)
            break
    else:
        next_change_at = None
    return OpenStatus(
        state=OpenState.OPEN if state == State.OPEN else OpenState.CLOSED,
        next_change_at=next_change_at,
    )


def _describe_day(schedule: OpeningHours, day: date) -> OpeningDay:
    day_start = datetime.combine(day, time.min)
    day_end = day_start + timedelta(days=1)
    intervals = list(schedule.intervals(day_start, day_end))
    periods = [
        OpeningPeriod(
            opens_at=f"{start:%H:%M}",
            closes_at="24:00" if end is None or end >= day_end else f"{end:%H:%M}",
        )
        for start, end, state, _ in intervals
        if state == State.OPEN
    ]
    return OpeningDay(
        date=day,
        weekday=day.isoweekday(),
        is_known=bool(periods) or all(state == State.CLOSED for _, _, state, _ in intervals),
        periods=periods,
    )
