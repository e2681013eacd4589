from typing import Annotated

from fastapi import APIRouter, Path, Query

from wayfill.best_value import service
from wayfill.best_value.schemas import (
    BestValuePage,
    BestValueQuery,
    StationValue,
    StationValueQuery,
)
from wayfill.dependencies import CurrentTime, DatabaseEngine
from wayfill.routing.router import Valhalla
from wayfill.schemas import ShortText

router = APIRouter(prefix="/best-value", tags=["fuel"])


@router.get("")
async def list_best_value_stations(
    query: Annotated[BestValueQuery, Query()],
    client: Valhalla,
    engine: DatabaseEngine,
    now: CurrentTime,
) -> BestValuePage:
    """Fuel stations by the cost of the fill-up plus the fuel for the drive there and back."""
    return await service.list_best_value_stations(client, engine, query, now)


@router.get("/{id}")
async def get_station_value(
    station_id: Annotated[ShortText, Path(alias="id")],
    query: Annotated[StationValueQuery, Query()],
    client: Valhalla,
    engine: DatabaseEngine,
    now: CurrentTime,
) -> StationValue:
    """One fuel station compared with the nearest open one."""
    comparison = await service.compare_with_nearest(client, engine, station_id, query, now)
    return StationValue(comparison=comparison)
