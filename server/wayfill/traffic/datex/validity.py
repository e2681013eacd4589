"""Turns a situation record's validity into periods."""

from collections.abc import Iterator
from datetime import datetime, time, timedelta

from wayfill.feeds.errors import RecordError
from wayfill.feeds.readers.xml import XmlElement
from wayfill.traffic.datex.elements import (
    find_element,
    find_elements,
    find_text,
    find_texts,
    find_time,
    is_flag_set,
)
from wayfill.traffic.periods import Period, sort_periods

RECURRENCE_DAY_COUNT = 31
WEEKDAYS = ("monday", "tuesday", "wednesday", "thursday", "friday", "saturday", "sunday")
INACTIVE_REASON = "report is ended, suspended or withdrawn"


def parse_periods(record: XmlElement, published_at: datetime | None) -> list[Period]:
    """Raise `RecordError` for a record that the publisher has taken out of effect."""
    validity = record.find("{*}validity")
    life_cycle = find_element(record, "lifeCycleManagement")
    is_suspended = find_text(validity, "validityStatus") == "suspended"
    if is_suspended or is_flag_set(life_cycle, "end", "cancel"):
        raise RecordError(INACTIVE_REASON)
    if validity is None:
        return [Period(None, None)]

    is_overrunning = is_flag_set(validity, "overrunning")
    overall = Period(
        find_time(validity, "overallStartTime"),
        None if is_overrunning else find_time(validity, "overallEndTime"),
    )
    valid_periods = [] if is_overrunning else find_elements(validity, "validPeriod")
    periods = [
        period for each in valid_periods for period in _expand_period(each, overall, published_at)
    ]
    periods = sort_periods(periods if valid_periods else [overall])
    for exception in find_elements(validity, "exceptionPeriod"):
        for gap in _expand_period(exception, overall, published_at):
            periods = sort_periods(part for each in periods for part in _subtract_period(each, gap))
    if not periods:
        raise RecordError(INACTIVE_REASON)
    return periods


def _subtract_period(period: Period, gap: Period) -> Iterator[Period]:
    if gap.start:
        yield period.intersect(Period(None, gap.start))
    if gap.end:
        yield period.intersect(Period(gap.end, None))


def _expand_period(
    element: XmlElement, overall: Period, published_at: datetime | None
) -> list[Period]:
    """Expand a recurrence by time of day and weekday for `RECURRENCE_DAY_COUNT` days."""
    bounds = overall.intersect(
        Period(find_time(element, "startOfPeriod"), find_time(element, "endOfPeriod"))
    )
    daily_times = [
        (_read_time(each, "startTimeOfPeriod"), _read_time(each, "endTimeOfPeriod"))
        for each in find_elements(element, "recurringTimePeriodOfDay")
    ]
    weekdays = find_texts(element, "applicableDay")
    first_time = bounds.intersect(Period(published_at, None)).start
    if first_time is None or not (daily_times or weekdays):
        return sort_periods([bounds])

    periods = []
    for day_offset in range(-1, RECURRENCE_DAY_COUNT):
        day = first_time.date() + timedelta(days=day_offset)
        if weekdays and WEEKDAYS[day.weekday()] not in weekdays:
            continue
        for start_time, end_time in daily_times or [(time.min, time.min)]:
            start = datetime.combine(day, start_time, start_time.tzinfo or first_time.tzinfo)
            end = datetime.combine(day, end_time, end_time.tzinfo or first_time.tzinfo)
            periods.append(bounds.intersect(Period(start, end + timedelta(days=end <= start))))
    return sort_periods(periods)


def _read_time(parent: XmlElement, name: str) -> time:
    text = find_text(parent, name) or ""
    try:
        return time.fromisoformat(text.replace("24:00", "00:00", text.startswith("24:00")))
    except ValueError:
        raise RecordError(f"{name} is not a time of day", text, name) from None
