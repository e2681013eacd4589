"""Reads the fuel stations and chargers near routes, and fallback prices."""

from collections.abc import Sequence
from datetime import datetime
from typing import NamedTuple

from sqlalchemy import Double, and_, bindparam, func, select
from sqlalchemy.dialects.postgresql import distinct_on
from sqlalchemy.ext.asyncio import AsyncConnection

from wayfill.chargers.filters import ChargerFilters, build_charger_conditions
from wayfill.chargers.models import ChargeStation
from wayfill.fuel.enums import FuelType, PriceLevel
from wayfill.fuel.models import FuelPrice, FuelStation
from wayfill.routing.corridor import PIECES, build_corridor_condition
from wayfill.routing.valhalla.query import LngLat

NEAREST_PRICE_COUNT = 5
MAX_NEAREST_PRICE_DISTANCE_M = 500_000


class FuelRow(NamedTuple):
    id: str
    name: str | None
    operator: str | None
    lng: float
    lat: float
    price: float | None
    price_updated_at: datetime | None
    price_level: PriceLevel | None


class ChargerRow(NamedTuple):
    id: str
    name: str | None
    operator: str | None
    lng: float
    lat: float
    plug_powers: dict[str, float]
    usage_cost: str | None


HAS_FUEL_TYPE = and_(
    FuelPrice.station_id == FuelStation.id, FuelPrice.fuel_type == bindparam("fuel_type")
)
SELECT_FUEL_STATIONS = (
    select(FuelStation.id, FuelStation.name, FuelStation.operator, FuelStation.lng, FuelStation.lat)
    .add_columns(FuelPrice.price, FuelPrice.updated_at, FuelPrice.level)
    .join_from(FuelStation, PIECES, build_corridor_condition(FuelStation.location))
    .outerjoin(FuelPrice, HAS_FUEL_TYPE)
    .ext(distinct_on(FuelStation.id))
)
SELECT_CHARGERS = (
    select(ChargeStation.id, ChargeStation.name, ChargeStation.operator)
    .add_columns(ChargeStation.lng, ChargeStation.lat)
    .add_columns(ChargeStation.plug_powers, ChargeStation.usage_cost)
    .join_from(ChargeStation, PIECES, build_corridor_condition(ChargeStation.location))
    .ext(distinct_on(ChargeStation.id))
)
POSITION = func.geography(
    func.ST_Point(bindparam("lng", type_=Double), bindparam("lat", type_=Double), 4326)
)
SELECT_NEAREST_PRICES = (
    select(FuelPrice.price)
    .join_from(FuelStation, FuelPrice, HAS_FUEL_TYPE)
    .where(func.ST_DWithin(FuelStation.location, POSITION, MAX_NEAREST_PRICE_DISTANCE_M))
    .order_by(FuelStation.location.op("<->")(POSITION))
    .limit(NEAREST_PRICE_COUNT)
)


async def load_fuel_stations(
    connection: AsyncConnection, pieces: Sequence[bytes], fuel_type: FuelType | None
) -> list[FuelRow]:
    """Return the stations near `pieces`, each with its price for `fuel_type` if it has one."""
    rows = await connection.execute(
        SELECT_FUEL_STATIONS, {"pieces": pieces, "fuel_type": fuel_type}
    )
    return list(map(FuelRow._make, rows.all()))


async def load_chargers(
    connection: AsyncConnection, pieces: Sequence[bytes], filters: ChargerFilters | None
) -> list[ChargerRow]:
    conditions = build_charger_conditions(filters) if filters else []
    statement = SELECT_CHARGERS.where(*conditions) if conditions else SELECT_CHARGERS
    rows = await connection.execute(statement, {"pieces": pieces})
    return list(map(ChargerRow._make, rows.all()))


async def load_nearest_prices(
    connection: AsyncConnection, position: LngLat, fuel_type: FuelType
) -> list[float]:
    lng, lat = position
    parameters = {"lng": lng, "lat": lat, "fuel_type": fuel_type}
    return list(await connection.scalars(SELECT_NEAREST_PRICES, parameters))
