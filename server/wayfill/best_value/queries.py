"""Selects candidate stations by straight-line distance."""

from collections.abc import Sequence
from datetime import datetime
from typing import Any

from sqlalchemy import RowMapping, Select, and_, select
from sqlalchemy.ext.asyncio import AsyncConnection

from wayfill.best_value.schemas import BestValueQuery, FillUp
from wayfill.fuel.filters import MAX_FRESH_AGE, build_filter_parameters, get_filter_conditions
from wayfill.fuel.models import FuelPrice, FuelStation
from wayfill.fuel.queries import (
    DISTANCE_M,
    FRESH_SINCE,
    IS_IN_RADIUS,
    RESOLVED_STATION_ID,
    STATION_COLUMNS,
)
from wayfill.routing.energy import compute_rated_amount
from wayfill.schemas import Position

MAX_CANDIDATE_COUNT = 200
NEAREST_CANDIDATE_COUNT = 20
COMPARISON_RADIUS_M = 100_000

IS_STALE = FuelPrice.updated_at < FRESH_SINCE


def select_offers(fill_up: FillUp) -> Select[*tuple[Any, ...]]:
    return (
        select(
            *STATION_COLUMNS,
            FuelPrice.price,
            IS_STALE.label("is_stale"),
            DISTANCE_M.label("distance_m"),
        )
        .join(
            FuelPrice,
            and_(FuelPrice.station_id == FuelStation.id, FuelPrice.fuel_type == fill_up.fuel_type),
        )
        .where(IS_IN_RADIUS)
    )


def build_parameters(origin: Position, radius_m: float, now: datetime) -> dict[str, Any]:
    fresh_since = now - MAX_FRESH_AGE
    return {"lat": origin.lat, "lng": origin.lng, "radius_m": radius_m, "fresh_since": fresh_since}


async def find_cheapest_candidates(
    connection: AsyncConnection, query: BestValueQuery, now: datetime
) -> Sequence[RowMapping]:
    parameters = build_parameters(query, query.radius_km * 1000, now)
    parameters |= await build_filter_parameters(connection, query, now, IS_IN_RADIUS, parameters)
    amount_per_m = compute_rated_amount(1, query.consumption_per100)
    min_amount = query.fill_amount + DISTANCE_M * (2 * amount_per_m)
    statement = (
        select_offers(query)
        .where(*get_filter_conditions(parameters))
        .order_by(IS_STALE, FuelPrice.price * min_amount, FuelStation.id)
        .limit(MAX_CANDIDATE_COUNT)
    )
    return (await connection.execute(statement, parameters)).mappings().all()


async def find_nearest_candidates(
    connection: AsyncConnection, origin: Position, fill_up: FillUp, now: datetime
) -> Sequence[RowMapping]:
    statement = (
        select_offers(fill_up).where(~IS_STALE).order_by(DISTANCE_M).limit(NEAREST_CANDIDATE_COUNT)
    )
    parameters = build_parameters(origin, COMPARISON_RADIUS_M, now)
    return (await connection.execute(statement, parameters)).mappings().all()


async def find_station_candidate(
    connection: AsyncConnection, station_id: str, origin: Position, fill_up: FillUp, now: datetime
) -> Sequence[RowMapping]:
    """Return the station's row if it has a fresh price and lies within the comparison radius."""
    statement = select_offers(fill_up).where(~IS_STALE, FuelStation.id == RESOLVED_STATION_ID)
    parameters = build_parameters(origin, COMPARISON_RADIUS_M, now) | {"record_id": station_id}
    return (await connection.execute(statement, parameters)).mappings().all()
