"""Route calculation: candidates, verification, selection, surroundings, response."""

from dataclasses import replace
from datetime import datetime
from time import monotonic

import numpy as np
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncEngine

from wayfill.dependencies import open_connection
from wayfill.errors import ApiError
from wayfill.routing.candidate import Candidate
from wayfill.routing.countries import list_known_countries
from wayfill.routing.errors import (
    IdenticalStopsError,
    NoRouteError,
    RegionNotCoveredError,
    StopFarFromRoadError,
)
from wayfill.routing.exclusions import build_base_query
from wayfill.routing.finder import CandidateFinder
from wayfill.routing.geometry import measure_distances_m
from wayfill.routing.labels import assign_labels, select_options
from wayfill.routing.notices import build_notice, build_notices
from wayfill.routing.options import build_option
from wayfill.routing.schemas.request import RouteCalculationRequest
from wayfill.routing.schemas.response import NoticeCode, RouteCalculation, RoutingCountries
from wayfill.routing.surroundings import load_surroundings
from wayfill.routing.traffic.assessor import TrafficAssessor
from wayfill.routing.traffic.detours import add_detours
from wayfill.routing.trip import get_stop_coordinates, load_trip
from wayfill.routing.valhalla.client import ValhallaClient
from wayfill.routing.valhalla.query import MAX_STOP_DISTANCE_M, EngineQuery
from wayfill.routing.vehicle import get_dimensions
from wayfill.tolls.service import load_tariffs
from wayfill.tolls.tariffs import TariffTable, VehicleClass

MIN_STOP_SPACING_M = 5


async def calculate_routes(
    client: ValhallaClient, database: AsyncEngine, request: RouteCalculationRequest, now: datetime
) -> RouteCalculation:
    check_stops_differ(request)
    async with open_connection(database) as connection:
        trip = await load_trip(connection, request, now.date())

    deadline_s = monotonic() + client.timeout_s
    finder = CandidateFinder(
        client, database, trip, TrafficAssessor(now), request.single_option, deadline_s
    )
    candidates, ignores_limits = await search_candidates(finder, build_base_query(trip))
    selected = select_options(candidates)[: 1 if request.single_option else None]

    async with open_connection(database) as connection:
        routes = [candidate.route for candidate in selected]
        surroundings = await load_surroundings(connection, request, routes)
    options = [
        build_option(*details, request, now)
        for details in zip(selected, assign_labels(selected), surroundings, strict=True)
    ]

    notices = list(build_notices(trip, selected))
    if ignores_limits or any(item.is_exceeded for option in options for item in option.warnings):
        notices.append(build_notice(NoticeCode.VEHICLE_EXCEEDS_LIMIT))
    return RouteCalculation(
        options=options, notices=notices, vehicle=get_dimensions(request.profile)
    )


def check_stops_differ(request: RouteCalculationRequest) -> None:
    """Refuse consecutive identical stops. A vehicle that navigates may stand at its next stop."""
    stops = get_stop_coordinates(request.stops)
    is_repeated = measure_distances_m(stops[:-1], stops[1:]) < MIN_STOP_SPACING_M
    is_repeated[0] &= not request.single_option
    if is_repeated.any():
        raise IdenticalStopsError(int(np.argmax(is_repeated)) + 1)


async def search_candidates(
    finder: CandidateFinder, query: EngineQuery
) -> tuple[list[Candidate], bool]:
    """Return candidates, and whether finding any meant ignoring the vehicle's dimensions."""
    if candidates := await finder.find_candidates(query):
        return await add_detours(finder, query, candidates), False
    unlimited_query = replace(query, height_m=None, weight_t=None)
    if unlimited_query != query and (candidates := await finder.find_candidates(unlimited_query)):
        return await add_detours(finder, unlimited_query, candidates), True
    raise await diagnose_missing_route(finder.client, query)


async def diagnose_missing_route(client: ValhallaClient, query: EngineQuery) -> ApiError:
    positions = [stop.position for stop in query.stops]
    distances_m = await client.fetch_road_distances_m(positions, query.costing)
    for index, distance_m in enumerate(distances_m):
        if distance_m is None:
            return RegionNotCoveredError(index)
        if distance_m > MAX_STOP_DISTANCE_M:
            return StopFarFromRoadError(index, distance_m)
    return NoRouteError()


async def list_routing_countries(connection: AsyncConnection, now: datetime) -> RoutingCountries:
    tariffs = TariffTable(await load_tariffs(connection), VehicleClass.CAR, now.date())
    return RoutingCountries(
        avoidable=await list_known_countries(connection),
        vignette=sorted(tariffs.vignette_countries),
    )
