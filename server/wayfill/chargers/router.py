from typing import Annotated

from fastapi import APIRouter, Path, Query

from wayfill.chargers import service
from wayfill.chargers.schemas import (
    ChargerListQuery,
    ChargerOperatorList,
    ChargerOperatorQuery,
    ChargeStationDetail,
    ChargeStationPage,
)
from wayfill.dependencies import CurrentTime, DatabaseConnection
from wayfill.schemas import ShortText

router = APIRouter(prefix="/chargers", tags=["chargers"])


@router.get("")
async def list_charge_stations(
    query: Annotated[ChargerListQuery, Query()], connection: DatabaseConnection, now: CurrentTime
) -> ChargeStationPage:
    """Stations around a position, the nearest first."""
    return await service.find_nearby_stations(connection, query, now)


@router.get("/operators")
async def list_charger_operators(
    query: Annotated[ChargerOperatorQuery, Query()], connection: DatabaseConnection
) -> ChargerOperatorList:
    """Up to 50 operators, the one with the most stations near the position first."""
    return await service.find_operators(connection, query)


@router.get("/{id}")
async def get_charge_station(
    station_id: Annotated[ShortText, Path(alias="id")],
    connection: DatabaseConnection,
    now: CurrentTime,
) -> ChargeStationDetail:
    """One station. Its `id` differs from the requested one if the station has been merged."""
    return await service.load_station(connection, station_id, now)
