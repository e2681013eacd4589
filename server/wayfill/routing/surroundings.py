"""Loads what lies on and around the chosen routes, with one query for all of them."""

from collections.abc import Sequence
from dataclasses import dataclass

import numpy as np
from sqlalchemy.ext.asyncio import AsyncConnection

from wayfill.routing.corridor import split_into_pieces
from wayfill.routing.energy_cost import get_fuel_type
from wayfill.routing.roads.limits import Limits
from wayfill.routing.roads.queries import load_limits
from wayfill.routing.route import Route
from wayfill.routing.schemas.request import RouteCalculationRequest
from wayfill.routing.station_queries import load_chargers, load_fuel_stations, load_nearest_prices
from wayfill.routing.stations import RouteStations, place_stations
from wayfill.routing.vehicle import get_dimensions, is_motorised


@dataclass(frozen=True)
class Surroundings:
    stations: RouteStations
    nearest_prices: list[float]
    """Loaded only if no station along the route has a price."""
    limits_by_way: dict[int, Limits]


async def load_surroundings(
    connection: AsyncConnection, request: RouteCalculationRequest, routes: Sequence[Route]
) -> list[Surroundings]:
    if not is_motorised(request.profile):
        return [Surroundings(place_stations(route, []), [], {}) for route in routes]
    fuel_type = get_fuel_type(request.profile)
    pieces = split_into_pieces(routes)
    fuel_rows = await load_fuel_stations(connection, pieces, fuel_type)
    charger_rows = await load_chargers(connection, pieces, request.charger_filters)
    limits = await load_limits(connection, routes) if get_dimensions(request.profile) else {}

    surroundings = []
    for route in routes:
        stations = place_stations(route, [*fuel_rows, *charger_rows])
        nearest_prices = []
        if fuel_type and not any(placement.row.price for placement in stations.fuel_stations):
            lng, lat = route.coordinates[np.searchsorted(route.distances_m, route.distance_m / 2)]
            nearest_prices = await load_nearest_prices(connection, (lng, lat), fuel_type)
        surroundings.append(Surroundings(stations, nearest_prices, limits))
    return surroundings
