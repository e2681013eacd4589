from typing import Annotated

from fastapi import APIRouter, Path, Query

from wayfill.dependencies import CurrentTime, DatabaseConnection
from wayfill.price_history.schemas import PriceHistory, PriceHistoryQuery
from wayfill.price_history.service import load_price_history
from wayfill.schemas import ShortText

router = APIRouter(prefix="/fuel", tags=["fuel"])


@router.get("/{id}/history")
async def get_price_history(
    station_id: Annotated[ShortText, Path(alias="id")],
    query: Annotated[PriceHistoryQuery, Query()],
    connection: DatabaseConnection,
    now: CurrentTime,
) -> PriceHistory:
    """One fuel's price steps and statistics, and when it is usually cheapest."""
    return await load_price_history(connection, station_id, query, now)
