from typing import Annotated

from fastapi import APIRouter, Query

from wayfill.dependencies import DatabaseConnection
from wayfill.schemas import Position
from wayfill.search import nearby, service
from wayfill.search.schemas import ReverseGeocodingResult, SearchQuery, SearchResults, SightsQuery

router = APIRouter(prefix="/search", tags=["search"])


@router.get("")
async def search_places(
    connection: DatabaseConnection, query: Annotated[SearchQuery, Query()]
) -> SearchResults:
    """Find towns, streets, addresses, sights and stations, best match first."""
    return SearchResults(items=await service.search_places(connection, query))


@router.get("/reverse")
async def reverse_geocode(
    connection: DatabaseConnection, position: Annotated[Position, Query()]
) -> ReverseGeocodingResult:
    """Name a position by the nearest address, street or town."""
    return ReverseGeocodingResult(item=await nearby.reverse_geocode(connection, position))


@router.get("/sights")
async def list_sights(
    connection: DatabaseConnection, query: Annotated[SightsQuery, Query()]
) -> SearchResults:
    """List the most notable sights around a position, nearest first."""
    return SearchResults(items=await nearby.find_sights(connection, query))
