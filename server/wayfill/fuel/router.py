from typing import Annotated

from fastapi import APIRouter, Path, Query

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


@router.get("")
async def list_fuel_stations(
    query: Annotated[FuelListQuery, Query()], connection: DatabaseConnection, now: CurrentTime
) -> FuelStationPage:
    """Stations around a position. Equal prices are ordered by distance."""
    return await service.find_nearby_stations(connection, query, now)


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
