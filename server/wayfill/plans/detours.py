"""The road detour to a station: its lower bound, and its measurement by the routing engine."""

import asyncio
from collections.abc import Awaitable, Callable
from dataclasses import dataclass, replace
from math import atan2, ceil, cos, degrees, floor, isclose, radians

import numpy as np

from wayfill.plans.candidates import Candidate, Station
from wayfill.routing.exclusions import apply_rules, build_base_query
from wayfill.routing.route import Route
from wayfill.routing.trip import Trip
from wayfill.routing.valhalla.client import ValhallaClient
from wayfill.routing.valhalla.query import EngineQuery, EngineStop

# The window reaches far enough to hold the motorway exits before and after most stations.
MIN_WINDOW_RADIUS_M = 6000
# Windows end on a grid, so that neighbouring stations share the reference route.
WINDOW_GRID_M = 4000
SAME_ROUTE_TOLERANCE = 0.03
BOUND_SPEED_MPS = 50 / 3.6


@dataclass(frozen=True, slots=True)
class Detour:
    """What a visit adds to the route. One of the distances can be negative."""

    inbound_m: float
    outbound_m: float
    duration_s: float

    @property
    def distance_m(self) -> float:
        return max(0, self.inbound_m + self.outbound_m)

    def raise_to(self, bound: "Detour") -> "Detour":
        return Detour(
            max(self.inbound_m, bound.inbound_m),
            max(self.outbound_m, bound.outbound_m),
            max(self.duration_s, bound.duration_s),
        )


type MeasureDetour = Callable[[Candidate[Station]], Awaitable[Detour | None]]

NO_DETOUR = Detour(0, 0, 0)


def compute_detour_bound(candidate: Candidate[Station]) -> Detour:
    """Return the least that a visit is counted as: the straight distance from the route, once."""
    if candidate.is_route_stop:
        return NO_DETOUR
    offset_m = candidate.distance_from_route_m
    return Detour(offset_m / 2, offset_m / 2, offset_m / BOUND_SPEED_MPS)


class DetourRouter:
    """Routes through a station between two points of `route`, with the trip's avoid rules.

    No detour leaves the route before `progress_m`.
    """

    def __init__(
        self, client: ValhallaClient, trip: Trip, route: Route, progress_m: float = 0
    ) -> None:
        self._client = client
        self._route = route
        self._progress_m = progress_m
        self._base_query = build_base_query(trip)
        self._restricted_query = apply_rules(self._base_query, trip, trip.rules)
        self._references: dict[tuple[float, float], asyncio.Task[Route | None]] = {}

    async def measure_detour(self, candidate: Candidate[Station]) -> Detour | None:
        """Return None if no permitted road leads to the station and back."""
        if candidate.is_route_stop:
            return NO_DETOUR
        start_m, end_m = window = self._find_window(candidate)
        start, end = self._build_anchor(start_m), self._build_anchor(end_m)
        if window not in self._references:
            self._references[window] = asyncio.create_task(
                self._fetch_route(self._restricted_query, start, end)
            )
        station = EngineStop((candidate.station.lng, candidate.station.lat))
        via, reference = await asyncio.gather(
            self._fetch_route(self._restricted_query, start, station, end), self._references[window]
        )
        if via is None and reference is None and self._restricted_query != self._base_query:
            # The route itself breaks an avoid rule here, so a detour may do so too.
            via = await self._fetch_route(self._base_query, start, station, end)
        if via is None:
            return None

        station_m = float(via.distances_m[via.stop_indexes[1]])
        return Detour(
            inbound_m=station_m - (candidate.distance_along_m - start_m),
            outbound_m=via.distance_m - station_m - (end_m - candidate.distance_along_m),
            duration_s=max(0, via.duration_s - self._get_duration_s(reference, start_m, end_m)),
        )

    def _find_window(self, candidate: Candidate[Station]) -> tuple[float, float]:
        leg_indexes = self._route.stop_indexes[candidate.leg_index : candidate.leg_index + 2]
        leg_start_m, leg_end_m = self._route.distances_m[leg_indexes].tolist()
        along_m = candidate.distance_along_m
        start_m = floor((along_m - MIN_WINDOW_RADIUS_M) / WINDOW_GRID_M) * WINDOW_GRID_M
        end_m = ceil((along_m + MIN_WINDOW_RADIUS_M) / WINDOW_GRID_M) * WINDOW_GRID_M
        return max(start_m, leg_start_m, self._progress_m), min(end_m, leg_end_m)

    def _build_anchor(self, distance_m: float) -> EngineStop:
        """The heading selects the carriageway. At a stop, the vehicle may face either way."""
        route = self._route
        lng, lat = (
            float(np.interp(distance_m, route.distances_m, axis)) for axis in route.coordinates.T
        )
        heading = None
        if distance_m not in route.distances_m[route.stop_indexes]:
            index = int(np.searchsorted(route.distances_m, distance_m))
            east, north = route.coordinates[index] - route.coordinates[index - 1]
            heading = round(degrees(atan2(east * cos(radians(lat)), north))) % 360
        return EngineStop((lng, lat), heading=heading, may_snap_to_excluded_road=True)

    def _get_duration_s(self, reference: Route | None, start_m: float, end_m: float) -> float:
        """Prefer the engine's time: like the detour's, it holds no traffic delay."""
        if reference and isclose(
            reference.distance_m, end_m - start_m, rel_tol=SAME_ROUTE_TOLERANCE
        ):
            return reference.duration_s
        start_s, end_s = np.interp((start_m, end_m), self._route.distances_m, self._route.times_s)
        return float(end_s - start_s)

    async def _fetch_route(self, query: EngineQuery, *stops: EngineStop) -> Route | None:
        routes = await self._client.fetch_routes(replace(query, stops=stops))
        return routes[0] if routes else None
