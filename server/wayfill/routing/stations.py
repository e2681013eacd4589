"""Places fuel stations and chargers along one route."""

from bisect import bisect_right
from collections.abc import Callable, Sequence
from dataclasses import dataclass
from datetime import datetime
from math import inf

import numpy as np

from wayfill.chargers.filters import ChargerFilters
from wayfill.fuel.filters import MAX_FRESH_AGE
from wayfill.routing.corridor import locate_in_corridor, select_evenly
from wayfill.routing.route import Route
from wayfill.routing.schemas.response import ChargerAlongRoute, FuelStationAlongRoute
from wayfill.routing.station_queries import ChargerRow, FuelRow

MAX_LISTED_STATION_COUNT = 100


@dataclass(slots=True)
class Placement[RowT]:
    row: RowT
    distance_along_m: int
    distance_from_route_m: int
    leg_index: int


@dataclass(frozen=True)
class RouteStations:
    """Everything within the corridor, in route order."""

    ids: list[str]
    fuel_stations: list[Placement[FuelRow]]
    chargers: list[Placement[ChargerRow]]


def place_stations(route: Route, rows: Sequence[FuelRow | ChargerRow]) -> RouteStations:
    stations = RouteStations([], [], [])
    if not rows:
        return stations
    points = np.column_stack(([row.lng for row in rows], [row.lat for row in rows]))
    positions = locate_in_corridor(route, points)
    stop_distances_m = route.distances_m[route.stop_indexes[1:-1]].tolist()
    for index, along_m, offset_m in zip(
        positions.indexes.tolist(),
        positions.distances_along_m.tolist(),
        positions.distances_from_route_m.tolist(),
        strict=True,
    ):
        row = rows[index]
        position = round(along_m), round(offset_m), bisect_right(stop_distances_m, along_m)
        stations.ids.append(row.id)
        if isinstance(row, FuelRow):
            stations.fuel_stations.append(Placement(row, *position))
        else:
            stations.chargers.append(Placement(row, *position))
    return stations


def has_stale_price(row: FuelRow, now: datetime) -> bool:
    return row.price_updated_at is not None and now - row.price_updated_at > MAX_FRESH_AGE


def limit_placements[RowT](
    placements: list[Placement[RowT]], get_cost: Callable[[RowT], float]
) -> list[Placement[RowT]]:
    distances_m = np.array([placement.distance_along_m for placement in placements], np.float64)
    costs = np.array([get_cost(placement.row) for placement in placements])
    indexes = select_evenly(distances_m, costs, MAX_LISTED_STATION_COUNT)
    return [placements[index] for index in indexes.tolist()]


def list_fuel_stations(
    placements: list[Placement[FuelRow]], now: datetime
) -> list[FuelStationAlongRoute]:
    def get_cost(row: FuelRow) -> float:
        """Fresh prices rank before stale ones, and those before stations without a price."""
        return inf if row.price is None else row.price + 1000 * has_stale_price(row, now)

    return [
        FuelStationAlongRoute(
            id=(row := placement.row).id,
            name=row.name,
            operator=row.operator,
            lat=row.lat,
            lng=row.lng,
            distance_along_m=placement.distance_along_m,
            distance_from_route_m=placement.distance_from_route_m,
            leg_index=placement.leg_index,
            price=row.price,
            price_updated_at=row.price_updated_at,
            price_level=row.price_level,
            is_price_stale=has_stale_price(row, now),
        )
        for placement in limit_placements(placements, get_cost)
    ]


def list_chargers(
    placements: list[Placement[ChargerRow]], filters: ChargerFilters | None
) -> list[ChargerAlongRoute]:
    plug_types = filters.plug_type if filters else []

    def get_max_power_kw(row: ChargerRow) -> float:
        plugs = plug_types or row.plug_powers
        return max((row.plug_powers.get(plug, 0) for plug in plugs), default=0)

    return [
        ChargerAlongRoute(
            id=(row := placement.row).id,
            name=row.name,
            operator=row.operator,
            lat=row.lat,
            lng=row.lng,
            distance_along_m=placement.distance_along_m,
            distance_from_route_m=placement.distance_from_route_m,
            leg_index=placement.leg_index,
            max_power_kw=get_max_power_kw(row) or None,
            usage_cost=row.usage_cost,
        )
        for placement in limit_placements(placements, lambda row: -get_max_power_kw(row))
    ]
