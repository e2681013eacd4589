"""Charge stations, with the power and availability of their matching connectors."""

from datetime import datetime
from typing import Literal

from sqlalchemy import ColumnElement, select
from sqlalchemy.ext.asyncio import AsyncConnection

from wayfill.chargers.availability import StatusClock, summarize_points
from wayfill.chargers.filters import (
    ChargerFilters,
    build_charger_conditions,
    build_exact_conditions,
)
from wayfill.chargers.models import ChargeStation
from wayfill.chargers.schemas import ChargerAvailability
from wayfill.chargers.service import SOURCE_IMPORTED_AT, STATION_TITLE
from wayfill.pins.grid import CHARGER_GRID
from wayfill.pins.layer import PinLayer, PinRow, PinSelect, PlaceFilter
from wayfill.schemas import Position

_PINS = select(
    ChargeStation.id,
    ChargeStation.lat,
    ChargeStation.lng,
    STATION_TITLE,
    ChargeStation.charge_points,
    SOURCE_IMPORTED_AT,
)


class ChargerPin(ChargerAvailability, Position):
    layer: Literal["chargers"]
    id: str
    name: str | None


class ChargerLayer(PinLayer[ChargerFilters, ChargerPin]):
    places = ChargeStation.__table__
    grid = CHARGER_GRID

    async def build_filter(
        self,
        connection: AsyncConnection,
        filters: ChargerFilters,
        is_in_area: ColumnElement[bool],
        now: datetime,
    ) -> PlaceFilter:
        return PlaceFilter(
            build_charger_conditions(filters), grid_conditions=build_exact_conditions(filters)
        )

    def select_pins(self, filters: ChargerFilters) -> PinSelect:
        return _PINS

    def build_pin(self, row: PinRow, filters: ChargerFilters, now: datetime) -> ChargerPin:
        station_id, lat, lng, title, charge_points, imported_at = row
        summary = summarize_points(charge_points, filters, StatusClock(now, imported_at))
        return ChargerPin(layer="chargers", id=station_id, lat=lat, lng=lng, name=title, **summary)
