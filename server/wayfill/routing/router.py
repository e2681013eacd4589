from typing import Annotated, cast

from fastapi import APIRouter, Depends, Request

from wayfill.dependencies import CurrentTime, DatabaseConnection, DatabaseEngine
from wayfill.routing import service
from wayfill.routing.schemas.request import RouteCalculationRequest
from wayfill.routing.schemas.response import RouteCalculation, RoutingCountries
from wayfill.routing.schemas.traffic import RouteTraffic, RouteTrafficRequest
from wayfill.routing.traffic.response import refresh_traffic
from wayfill.routing.valhalla.client import ValhallaClient

router = APIRouter(prefix="/routes", tags=["routing"])


async def get_valhalla_client(request: Request) -> ValhallaClient:
    return cast(ValhallaClient, request.app.state.valhalla_client)


Valhalla = Annotated[ValhallaClient, Depends(get_valhalla_client)]


@router.post("/calculate")
async def calculate_routes(
    request: RouteCalculationRequest, client: Valhalla, database: DatabaseEngine, now: CurrentTime
) -> RouteCalculation:
    """Up to three labelled options with their costs, stations and guidance.

    Errors with status 422: IDENTICAL_STOPS, STOP_FAR_FROM_ROAD and REGION_NOT_COVERED, whose
    `parameter` is `stops.INDEX`; NO_ROUTE; ROUTE_TOO_LONG. With status 503: ROUTING_UNAVAILABLE,
    ROUTING_TIMEOUT.
    """
    return await service.calculate_routes(client, database, request, now)


@router.post("/traffic")
async def refresh_route_traffic(
    request: RouteTrafficRequest, connection: DatabaseConnection, now: CurrentTime
) -> RouteTraffic:
    """The current traffic on a motor vehicle's option that was calculated earlier."""
    return await refresh_traffic(connection, request, now)


@router.get("/countries")
async def list_routing_countries(
    connection: DatabaseConnection, now: CurrentTime
) -> RoutingCountries:
    """The ISO codes to offer for `avoidCountries` and `ownedVignettes`."""
    return await service.list_routing_countries(connection, now)
