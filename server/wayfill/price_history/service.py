from datetime import datetime, timedelta
from zoneinfo import ZoneInfo

import numpy as np
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncConnection

from wayfill.fuel.models import FuelPriceChange
from wayfill.fuel.service import load_station
from wayfill.opening_hours.schemas import OpeningDay
from wayfill.price_history.advice import OpenHours, build_advice
from wayfill.price_history.schemas import (
    MAX_PERIOD_DAYS,
    PriceHistory,
    PriceHistoryQuery,
    PriceStep,
)
from wayfill.price_history.series import clip_steps, compute_statistics


async def load_price_history(
    connection: AsyncConnection, station_id: str, query: PriceHistoryQuery, now: datetime
) -> PriceHistory:
    station = await load_station(connection, station_id, now)
    rows = await connection.execute(
        select(FuelPriceChange.changed_at, FuelPriceChange.price)
        .where(
            FuelPriceChange.station_id == station.id,
            FuelPriceChange.fuel_type == query.fuel_type,
            FuelPriceChange.changed_at <= now,
        )
        .order_by(FuelPriceChange.changed_at)
    )
    stored_steps = [PriceStep(starts_at=changed_at, price=price) for changed_at, price in rows]
    recent_steps = clip_steps(stored_steps, now - timedelta(days=MAX_PERIOD_DAYS))
    start = now - timedelta(days=query.period_days)
    period_steps = clip_steps(recent_steps, start)
    open_hours = build_open_hours(station.weekly_hours or [])
    return PriceHistory(
        starts_at=start,
        ends_at=now,
        steps=period_steps,
        statistics=compute_statistics(period_steps, now),
        advice=build_advice(recent_steps, now, ZoneInfo(station.time_zone), open_hours),
    )


def build_open_hours(days: list[OpeningDay]) -> OpenHours:
    """An hour counts as open if one period covers all of it, or if the day's hours are unknown."""
    open_hours = np.ones((7, 24), dtype=np.bool_)
    for day in days:
        if day.is_known:
            open_hours[day.date.weekday()] = [
                any(
                    period.opens_at <= f"{hour:02}:00" and f"{hour + 1:02}:00" <= period.closes_at
                    for period in day.periods
                )
                for hour in range(24)
            ]
    return open_hours
