"""Finds the hours and the weekday at which a station is usually cheapest."""

from collections.abc import Sequence
from datetime import date, datetime, time, timedelta
from zoneinfo import ZoneInfo

import numpy as np
from numpy.lib.stride_tricks import sliding_window_view
from numpy.typing import NDArray

from wayfill.price_history.schemas import (
    AdviceStatus,
    CheapestHours,
    CheapestWeekday,
    PriceAdvice,
    PriceStep,
)
from wayfill.price_history.series import compute_interval_means
from wayfill.routing.geometry import FloatArray

MIN_DAY_COUNT = 7
MIN_WEEK_COUNT = 4
WINDOW_HOURS = 2

# A pattern must save this much on average, and save something in this share of its samples.
MIN_SAVING_EUR = 0.005
MIN_CONSISTENCY = 0.7
MIN_SAMPLE_SAVING_EUR = 0.001

type OpenHours = NDArray[np.bool_]
"""Whether the station is open, by weekday (Monday first) and hour."""


def build_advice(
    steps: Sequence[PriceStep], now: datetime, time_zone: ZoneInfo, open_hours: OpenHours
) -> PriceAdvice:
    first_day = (steps[0].starts_at if steps else now).astimezone(time_zone).date()
    day_count = (now.astimezone(time_zone).date() - first_day).days
    edges = list_hour_edges(first_day, day_count, time_zone)
    hourly_prices = compute_interval_means(steps, now, edges).reshape(day_count, 24)
    daily_prices = hourly_prices.mean(axis=1)

    complete_days = hourly_prices[np.isfinite(daily_prices)]
    if len(complete_days) < MIN_DAY_COUNT:
        return PriceAdvice(status=AdviceStatus.TOO_LITTLE_DATA, hours=None, weekday=None)
    hours = find_cheapest_hours(complete_days, open_hours)
    weekday = find_cheapest_weekday(daily_prices, first_day, open_hours)
    status = AdviceStatus.PATTERN if hours or weekday else AdviceStatus.NO_PATTERN
    return PriceAdvice(status=status, hours=hours, weekday=weekday)


def list_hour_edges(first_day: date, day_count: int, time_zone: ZoneInfo) -> FloatArray:
    """Return the POSIX time of each wall-clock hour, which gives 24 on a clock-change day too."""
    midnight = datetime.combine(first_day, time(), time_zone)
    hours = range(day_count * 24 + 1)
    return np.array([(midnight + timedelta(hours=hour)).timestamp() for hour in hours])


def select_best_pattern(savings_by_slot: dict[int, FloatArray]) -> tuple[int, float] | None:
    """Return the slot with the highest consistent saving, and that saving."""
    mean_savings = {
        slot: float(savings.mean())
        for slot, savings in savings_by_slot.items()
        if savings.mean() >= MIN_SAVING_EUR
        and (savings >= MIN_SAMPLE_SAVING_EUR).mean() >= MIN_CONSISTENCY
    }
    return max(mean_savings.items(), key=lambda entry: entry[1], default=None)


def find_cheapest_hours(hourly_prices: FloatArray, open_hours: OpenHours) -> CheapestHours | None:
    is_usually_open = open_hours.mean(axis=0) > 0.5
    if not is_usually_open.any():
        return None
    day_means = hourly_prices[:, is_usually_open].mean(axis=1)
    pattern = select_best_pattern(
        {
            hour: day_means - hourly_prices[:, hour : hour + WINDOW_HOURS].mean(axis=1)
            for hour in range(24 - WINDOW_HOURS + 1)
            if is_usually_open[hour : hour + WINDOW_HOURS].all()
        }
    )
    if pattern is None:
        return None
    start_hour, saving = pattern
    return CheapestHours(
        start_hour=start_hour,
        end_hour=start_hour + WINDOW_HOURS,
        saving_per_unit=round(saving, 3),
        day_count=len(hourly_prices),
    )


def find_cheapest_weekday(
    daily_prices: FloatArray, first_day: date, open_hours: OpenHours
) -> CheapestWeekday | None:
    # Comparing each day with the week centred on it cancels a rising or falling trend.
    savings = sliding_window_view(daily_prices, 7).mean(axis=1) - daily_prices[3:-3]
    weekdays = (first_day.weekday() + 3 + np.arange(len(savings))) % 7
    savings_by_weekday = {
        weekday: samples
        for weekday in range(7)
        if open_hours[weekday].any()
        and len(samples := savings[(weekdays == weekday) & np.isfinite(savings)]) >= MIN_WEEK_COUNT
    }
    pattern = select_best_pattern(savings_by_weekday)
    if pattern is None:
        return None
    weekday, saving = pattern
    return CheapestWeekday(
        weekday=weekday,
        saving_per_unit=round(saving, 3),
        week_count=len(savings_by_weekday[weekday]),
    )
