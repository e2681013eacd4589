"""Lists and describes club sites."""

from datetime import datetime

from sqlalchemy import ColumnElement
from sqlalchemy.ext.asyncio import AsyncConnection

from wayfill.club_sites.models import ClubSite
from wayfill.club_sites.schemas import (
    ClubSiteDetail,
    ClubSiteFilters,
    ClubSiteListItem,
    ClubSiteListQuery,
    ClubSitePage,
)
from wayfill.places.nearby import fetch_nearest_rows
from wayfill.places.service import describe_nearby_place, load_place_detail, select_places

_CLUB_SITES = select_places(ClubSite).add_columns(ClubSite.name, ClubSite.kind, ClubSite.updated_at)


def build_club_site_conditions(filters: ClubSiteFilters) -> list[ColumnElement[bool]]:
    return [ClubSite.kind.in_(filters.kind)] if filters.kind else []


async def find_nearby_club_sites(
    connection: AsyncConnection, query: ClubSiteListQuery, now: datetime
) -> ClubSitePage:
    nearest = await fetch_nearest_rows(
        connection, ClubSite.__table__, _CLUB_SITES, build_club_site_conditions(query), query
    )
    items = [ClubSiteListItem(**describe_nearby_place(row, now)) for row in nearest.rows]
    return nearest.build_page(ClubSitePage, items)


async def load_club_site(
    connection: AsyncConnection, site_id: str, now: datetime
) -> ClubSiteDetail:
    fields = await load_place_detail(connection, ClubSite, _CLUB_SITES, site_id, now)
    return ClubSiteDetail(**fields)
