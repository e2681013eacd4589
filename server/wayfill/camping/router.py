from typing import Annotated

from fastapi import APIRouter, Path, Query

from wayfill.camping import service
from wayfill.camping.schemas import CampingListQuery, CampsiteDetail, CampsitePage
from wayfill.dependencies import CurrentTime, DatabaseConnection
from wayfill.schemas import ShortText

router = APIRouter(prefix="/camping", tags=["camping"])


@router.get("")
async def list_campsites(
    query: Annotated[CampingListQuery, Query()], connection: DatabaseConnection, now: CurrentTime
) -> CampsitePage:
    """Campsites and motorhome pitches around a position, the nearest first."""
    return await service.find_nearby_campsites(connection, query, now)


@router.get("/{id}")
async def get_campsite(
    campsite_id: Annotated[ShortText, Path(alias="id")],
    connection: DatabaseConnection,
    now: CurrentTime,
) -> CampsiteDetail:
    return await service.load_campsite(connection, campsite_id, now)
