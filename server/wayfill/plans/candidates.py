"""The stations that a plan may use, placed along its route."""

from bisect import bisect_right
from collections.abc import Callable, Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta

import numpy as np

from wayfill.chargers.vocabulary import PlugType
from wayfill.fuel.enums import PriceLevel
from wayfill.opening_hours.schemas import OpenState
from wayfill.opening_hours.service import get_open_status
from wayfill.routing.corridor import locate_in_corridor, select_evenly
from wayfill.routing.route import Route
from wayfill.routing.schemas.request import Waypoint
from wayfill.routing.schemas.response import StationAlongRoute

MAX_CANDIDATE_COUNT = 1500


@dataclass(frozen=True, slots=True)
class Station:
    id: str
    name: str | None
    operator: str | None
    lng: float
    lat: float
    opening_hours: str | None
    time_zone: str

    def is_closed_at(self, arrival_time: datetime, now: datetime) -> bool:
        """Unknown hours count as open."""
        # Stations that share a schedule share the cached status at `now` and at each change.
        status = get_open_status(self.opening_hours, self.time_zone, now)
        while status.next_change_at and status.next_change_at <= arrival_time:
            change_time = status.next_change_at
            status = get_open_status(self.opening_hours, self.time_zone, change_time)
            # A change within the hour that daylight saving repeats can lie in the past.
            if status.next_change_at and status.next_change_at <= change_time:
                break
        return status.state is OpenState.CLOSED


@dataclass(frozen=True, slots=True)
class FuelOffer(Station):
    price: float
    price_updated_at: datetime
    price_level: PriceLevel


@dataclass(frozen=True, slots=True)
class ChargerOffer(Station):
    plug_type: PlugType
    power_kw: float


@dataclass(frozen=True, slots=True)
class Candidate[StationT: Station]:
    station: StationT
    distance_along_m: float
    distance_from_route_m: float
    leg_index: int
    elapsed_s: float
    """The driving time from the start to `distance_along_m`."""
    is_route_stop: bool

    def describe_position(self) -> StationAlongRoute:
        return StationAlongRoute(
            id=self.station.id,
            name=self.station.name,
            operator=self.station.operator,
            lat=self.station.lat,
            lng=self.station.lng,
            distance_along_m=round(self.distance_along_m),
            distance_from_route_m=round(self.distance_from_route_m),
            leg_index=self.leg_index,
        )


def place_candidates[StationT: Station](
    route: Route, stations: Sequence[StationT], trip_stops: Sequence[Waypoint] = ()
) -> list[Candidate[StationT]]:
    """Return the stations within the corridor, in route order."""
    if not stations:
        return []
    positions = locate_in_corridor(route, np.array([(item.lng, item.lat) for item in stations]))
    stop_distances_m = route.distances_m[route.stop_indexes[1:-1]].tolist()
    stop_positions = {(stop.lng, stop.lat) for stop in trip_stops}
    return [
        Candidate(
            station=(station := stations[index]),
            distance_along_m=along_m,
            distance_from_route_m=offset_m,
            leg_index=bisect_right(stop_distances_m, along_m),
            elapsed_s=elapsed_s,
            is_route_stop=(station.lng, station.lat) in stop_positions,
        )
        for index, along_m, offset_m, elapsed_s in zip(
            positions.indexes.tolist(),
            positions.distances_along_m.tolist(),
            positions.distances_from_route_m.tolist(),
            np.interp(positions.distances_along_m, route.distances_m, route.times_s).tolist(),
            strict=True,
        )
    ]


def select_candidates[StationT: Station](
    candidates: Sequence[Candidate[StationT]], get_cost: Callable[[StationT], float], now: datetime
) -> list[Candidate[StationT]]:
    """Keep those that are open when the route passes; of too many, the best of each stretch."""
    candidates = [
        candidate
        for candidate in candidates
        if not candidate.station.is_closed_at(now + timedelta(seconds=candidate.elapsed_s), now)
    ]
    indexes = select_evenly(
        np.array([candidate.distance_along_m for candidate in candidates]),
        np.array([get_cost(candidate.station) for candidate in candidates]),
        MAX_CANDIDATE_COUNT,
    )
    return [candidates[index] for index in indexes.tolist()]
