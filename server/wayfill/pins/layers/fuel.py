"""Fuel stations, with the price of the requested fuel."""

from datetime import datetime
from typing import Literal

from pydantic import Field
from sqlalchemy import ColumnElement, and_, select
from sqlalchemy.ext.asyncio import AsyncConnection

from wayfill.fuel.enums import PriceLevel
from wayfill.fuel.filters import MAX_FRESH_AGE, build_filter_parameters, get_filter_conditions
from wayfill.fuel.models import FuelPrice, FuelStation
from wayfill.fuel.schemas import FuelFilters
from wayfill.pins.grid import FUEL_GRID
from wayfill.pins.layer import PinLayer, PinRow, PinSelect, PlaceFilter
from wayfill.schemas import Position


class FuelPin(Position):
    layer: Literal["fuel"]
    id: str
    name: str | None
    operator: str | None
    street: str | None
    benefit_programme: bool
    price: float | None = Field(description="Null if the station has no price for `fuelType`")
    level: PriceLevel | None
    updated_at: datetime | None
    is_stale: bool


class FuelLayer(PinLayer[FuelFilters, FuelPin]):
    places = FuelStation.__table__
    grid = FUEL_GRID

    async def build_filter(
        self,
        connection: AsyncConnection,
        filters: FuelFilters,
        is_in_area: ColumnElement[bool],
        now: datetime,
    ) -> PlaceFilter:
        parameters = await build_filter_parameters(connection, filters, now, is_in_area)
        return PlaceFilter(get_filter_conditions(parameters), parameters)

    def select_pins(self, filters: FuelFilters) -> PinSelect:
        return select(
            FuelStation.id,
            FuelStation.lat,
            FuelStation.lng,
            FuelStation.name,
            FuelStation.operator,
            FuelStation.street,
            FuelStation.benefit_programme,
            FuelPrice.price,
            FuelPrice.level,
            FuelPrice.updated_at,
        ).outerjoin(
            FuelPrice,
            and_(FuelPrice.station_id == FuelStation.id, FuelPrice.fuel_type == filters.fuel_type),
        )

    def build_pin(self, row: PinRow, filters: FuelFilters, now: datetime) -> FuelPin:
        is_stale = row.updated_at is not None and row.updated_at < now - MAX_FRESH_AGE
        return FuelPin(layer="fuel", is_stale=is_stale, **row._asdict())

    def select_cheapest(self, filters: FuelFilters, now: datetime) -> PinSelect | None:
        if filters.fuel_type is None:
            return None
        return (
            self.select_pins(filters)
            .where(FuelPrice.updated_at >= now - MAX_FRESH_AGE)
            .order_by(FuelPrice.price, FuelStation.id)
        )
