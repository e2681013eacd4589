from typing import Annotated

from fastapi import APIRouter, Query

from wayfill.bounding_box import BoundingBoxQuery
from wayfill.dependencies import CurrentTime, DatabaseConnection
from wayfill.schemas import Language
from wayfill.traffic import service
from wayfill.traffic.map_layer import load_traffic_map
from wayfill.traffic.schemas import IncidentPage, IncidentQuery, TrafficMap

router = APIRouter(prefix="/traffic", tags=["traffic"])


@router.get("")
async def list_traffic_incidents(
    query: Annotated[IncidentQuery, Query()], connection: DatabaseConnection, now: CurrentTime
) -> IncidentPage:
    """Current and announced incidents around a position, the nearest first, or those with `id`."""
    return await service.find_incidents(connection, query, now)


@router.get("/map")
async def get_traffic_map(
    area: BoundingBoxQuery,
    connection: DatabaseConnection,
    now: CurrentTime,
    language: Language = "en",
) -> TrafficMap:
    """Up to 300 incidents and the flow at up to 2,000 sites, the most severe of each."""
    return await load_traffic_map(connection, area, language, now)
