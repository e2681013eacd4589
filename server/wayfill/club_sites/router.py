from typing import Annotated

from fastapi import APIRouter, Path, Query

from wayfill.club_sites import service
from wayfill.club_sites.schemas import ClubSiteDetail, ClubSiteListQuery, ClubSitePage
from wayfill.dependencies import CurrentTime, DatabaseConnection
from wayfill.schemas import ShortText

router = APIRouter(prefix="/club-sites", tags=["club sites"])


@router.get("")
async def list_club_sites(
    query: Annotated[ClubSiteListQuery, Query()], connection: DatabaseConnection, now: CurrentTime
) -> ClubSitePage:
    """The club's sites around a position, the nearest first."""
    return await service.find_nearby_club_sites(connection, query, now)


@router.get("/{id}")
async def get_club_site(
    site_id: Annotated[ShortText, Path(alias="id")],
    connection: DatabaseConnection,
    now: CurrentTime,
) -> ClubSiteDetail:
    return await service.load_club_site(connection, site_id, now)
