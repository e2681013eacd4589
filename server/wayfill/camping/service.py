"""Lists and describes campsites."""

from datetime import datetime

from sqlalchemy import ColumnElement
from sqlalchemy.ext.asyncio import AsyncConnection

from wayfill.camping.models import Campsite
from wayfill.camping.schemas import (
    CampingFilters,
    CampingListQuery,
    CampsiteDetail,
    CampsiteListItem,
    CampsitePage,
)
from wayfill.places.nearby import fetch_nearest_rows
from wayfill.places.service import describe_nearby_place, load_place_detail, select_places

_CAMPSITES = select_places(Campsite).add_columns(
    Campsite.name,
    Campsite.kind,
    Campsite.facilities,
    Campsite.country,
    Campsite.pitch_count,
    Campsite.is_free,
    Campsite.rating,
)


def build_camping_conditions(filters: CampingFilters) -> list[ColumnElement[bool]]:
    conditions: list[ColumnElement[bool]] = []
    if filters.kind:
        conditions.append(Campsite.kind.in_(filters.kind))
    if filters.facility:
        conditions.append(Campsite.facilities.contains(filters.facility))
    if filters.min_rating is not None:
        conditions.append(Campsite.rating >= filters.min_rating)
    return conditions


async def find_nearby_campsites(
    connection: AsyncConnection, query: CampingListQuery, now: datetime
) -> CampsitePage:
    nearest = await fetch_nearest_rows(
        connection, Campsite.__table__, _CAMPSITES, build_camping_conditions(query), query
    )
    items = [CampsiteListItem(**describe_nearby_place(row, now)) for row in nearest.rows]
    return nearest.build_page(CampsitePage, items)


async def load_campsite(
    connection: AsyncConnection, campsite_id: str, now: datetime
) -> CampsiteDetail:
    fields = await load_place_detail(connection, Campsite, _CAMPSITES, campsite_id, now)
    return CampsiteDetail(**fields)
