from typing import Annotated

import orjson
from fastapi import APIRouter, Path, Query, Response

from wayfill.dependencies import CurrentTime, DatabaseConnection
from wayfill.fuel import service
from wayfill.fuel.schemas import (
    FuelListQuery,
    FuelOperatorList,
    FuelOperatorQuery,
    FuelStationDetail,
    FuelStationPage,
)
from wayfill.schemas import ShortText

router = APIRouter(prefix="/fuel", tags=["fuel"])


@router.get("", response_model=FuelStationPage)
async def list_fuel_stations(
    query: Annotated[FuelListQuery, Query()], connection: DatabaseConnection, now: CurrentTime
) -> Response:
    """Stations around a position. Equal prices are ordered by distance."""
    page = await service.find_nearby_stations(connection, query, now)
    return Response(orjson.dumps(page), media_type="application/json")


@router.get("/operators")
async def list_fuel_operators(
    query: Annotated[FuelOperatorQuery, Query()], connection: DatabaseConnection
) -> FuelOperatorList:
    """Operators around a position, the one with the most stations first."""
    return await service.find_nearby_operators(connection, query)


@router.get("/{id}")
async def get_fuel_station(
    station_id: Annotated[ShortText, Path(alias="id")],
    connection: DatabaseConnection,
    now: CurrentTime,
) -> FuelStationDetail:
    """One station. Its `id` differs from the requested one if the station has been merged."""
    return await service.load_station(connection, station_id, now)
