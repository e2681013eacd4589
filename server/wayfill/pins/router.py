from typing import Annotated

from fastapi import APIRouter, Query

from wayfill.dependencies import CurrentTime, DatabaseConnection
from wayfill.pins.schemas import MapPins, PinQuery
from wayfill.pins.service import find_pins

router = APIRouter(prefix="/map", tags=["map"])


@router.get("/pins")
async def list_map_pins(
    query: Annotated[PinQuery, Query()], connection: DatabaseConnection, now: CurrentTime
) -> MapPins:
    """A layer's places in a viewport: at most 300 pins, or at most 600 clusters."""
    return await find_pins(connection, query, now)
