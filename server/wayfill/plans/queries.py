"""Reads the priced fuel stations and the usable chargers near a route."""

from collections.abc import Mapping
from datetime import datetime

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import distinct_on
from sqlalchemy.ext.asyncio import AsyncConnection

from wayfill.chargers.availability import StatusClock
from wayfill.chargers.filters import ChargerFilters, build_charger_conditions
from wayfill.chargers.models import ChargeStation
from wayfill.chargers.service import SOURCE_IMPORTED_AT, STATION_TITLE
from wayfill.chargers.vocabulary import ConnectorStatus, PlugType
from wayfill.fuel.enums import FuelType
from wayfill.fuel.models import FuelPrice, FuelStation
from wayfill.opening_hours.time_zones import find_time_zone
from wayfill.plans.candidates import ChargerOffer, FuelOffer
from wayfill.routing.corridor import PIECES, build_corridor_condition, split_into_pieces
from wayfill.routing.route import Route
from wayfill.routing.station_queries import HAS_FUEL_TYPE

SELECT_FUEL_OFFERS = (
    select(FuelStation.id, FuelStation.name, FuelStation.operator, FuelStation.lng, FuelStation.lat)
    .add_columns(FuelStation.opening_hours, FuelStation.time_zone)
    .add_columns(FuelPrice.price, FuelPrice.updated_at, FuelPrice.level)
    .join_from(FuelStation, PIECES, build_corridor_condition(FuelStation.location))
    .join(FuelPrice, HAS_FUEL_TYPE)
    .ext(distinct_on(FuelStation.id))
)
SELECT_CHARGERS = (
    select(ChargeStation.id, STATION_TITLE, ChargeStation.operator)
    .add_columns(ChargeStation.lng, ChargeStation.lat, ChargeStation.opening_hours)
    .add_columns(ChargeStation.charge_points, SOURCE_IMPORTED_AT)
    .join_from(ChargeStation, PIECES, build_corridor_condition(ChargeStation.location))
    .ext(distinct_on(ChargeStation.id))
)


async def load_fuel_offers(
    connection: AsyncConnection, route: Route, fuel_type: FuelType
) -> list[FuelOffer]:
    parameters = {"pieces": split_into_pieces([route]), "fuel_type": fuel_type}
    return [FuelOffer(*row) for row in await connection.execute(SELECT_FUEL_OFFERS, parameters)]


async def load_charger_offers(
    connection: AsyncConnection,
    route: Route,
    plug_powers_kw: Mapping[PlugType, float],
    filters: ChargerFilters,
    now: datetime,
) -> list[ChargerOffer]:
    """Return each station's fastest connector that is in order and has a known power.

    `plug_powers_kw` holds the vehicle's highest power for each plug type that it can use.
    """
    if not plug_powers_kw:
        return []
    filters = filters.model_copy(update={"plug_type": list(plug_powers_kw)})
    statement = SELECT_CHARGERS.where(*build_charger_conditions(filters))
    offers = []
    for row in await connection.execute(statement, {"pieces": split_into_pieces([route])}):
        clock = StatusClock(now, row.imported_at)
        connectors = [
            (min(power_kw, plug_powers_kw[connector["plug_type"]]), connector["plug_type"])
            for point in row.charge_points
            if clock.get_status(point) != ConnectorStatus.OUT_OF_ORDER
            for connector in point["connectors"]
            if (power_kw := connector["power_kw"]) and filters.matches_connector(connector)
        ]
        if connectors:
            power_kw, plug_type = max(connectors)
            offers.append(
                ChargerOffer(
                    id=row.id,
                    name=row.title,
                    operator=row.operator,
                    lng=row.lng,
                    lat=row.lat,
                    opening_hours=row.opening_hours,
                    time_zone=find_time_zone(row.lat, row.lng) if row.opening_hours else "UTC",
                    plug_type=plug_type,
                    power_kw=power_kw,
                )
            )
    return offers
