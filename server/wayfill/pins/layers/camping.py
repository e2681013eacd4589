"""Campsites and motorhome pitches, with the club's rating."""

from datetime import datetime
from typing import Literal

from sqlalchemy import ColumnElement, select
from sqlalchemy.ext.asyncio import AsyncConnection

from wayfill.camping.enums import CampsiteKind
from wayfill.camping.models import Campsite
from wayfill.camping.schemas import CampingFilters
from wayfill.camping.service import build_camping_conditions
from wayfill.pins.grid import CAMPING_GRID
from wayfill.pins.layer import PinLayer, PinRow, PinSelect, PlaceFilter
from wayfill.schemas import Position


class CampsitePin(Position):
    layer: Literal["camping"]
    id: str
    name: str | None
    kind: CampsiteKind
    rating: float | None


class CampingLayer(PinLayer[CampingFilters, CampsitePin]):
    places = Campsite.__table__
    grid = CAMPING_GRID
    min_pin_zoom = 8

    async def build_filter(
        self,
        connection: AsyncConnection,
        filters: CampingFilters,
        is_in_area: ColumnElement[bool],
        now: datetime,
    ) -> PlaceFilter:
        return PlaceFilter(build_camping_conditions(filters))

    def select_pins(self, filters: CampingFilters) -> PinSelect:
        return select(
            Campsite.id, Campsite.lat, Campsite.lng, Campsite.name, Campsite.kind, Campsite.rating
        )

    def build_pin(self, row: PinRow, filters: CampingFilters, now: datetime) -> CampsitePin:
        return CampsitePin(layer="camping", **row._asdict())
