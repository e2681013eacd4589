"""The club's sites, which are few enough to need no grid."""

from datetime import datetime
from typing import Literal

from sqlalchemy import ColumnElement, select
from sqlalchemy.ext.asyncio import AsyncConnection

from wayfill.club_sites.enums import ClubSiteKind
from wayfill.club_sites.models import ClubSite
from wayfill.club_sites.schemas import ClubSiteFilters
from wayfill.club_sites.service import build_club_site_conditions
from wayfill.pins.layer import PinLayer, PinRow, PinSelect, PlaceFilter
from wayfill.schemas import Position


class ClubSitePin(Position):
    layer: Literal["clubSites"]
    id: str
    name: str
    kind: ClubSiteKind


class ClubSiteLayer(PinLayer[ClubSiteFilters, ClubSitePin]):
    places = ClubSite.__table__
    min_pin_zoom = 7

    async def build_filter(
        self,
        connection: AsyncConnection,
        filters: ClubSiteFilters,
        is_in_area: ColumnElement[bool],
        now: datetime,
    ) -> PlaceFilter:
        return PlaceFilter(build_club_site_conditions(filters))

    def select_pins(self, filters: ClubSiteFilters) -> PinSelect:
        return select(ClubSite.id, ClubSite.lat, ClubSite.lng, ClubSite.name, ClubSite.kind)

    def build_pin(self, row: PinRow, filters: ClubSiteFilters, now: datetime) -> ClubSitePin:
        return ClubSitePin(layer="clubSites", **row._asdict())
