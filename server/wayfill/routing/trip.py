"""A request, together with the reference data that its calculation needs."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date

import numpy as np
from sqlalchemy.ext.asyncio import AsyncConnection

from wayfill.routing.avoidance import AvoidRule, list_rules
from wayfill.routing.countries import NO_COUNTRY, find_point_countries, list_known_countries
from wayfill.routing.geometry import FloatArray
from wayfill.routing.roads.queries import load_border_crossings
from wayfill.routing.schemas.request import RouteCalculationRequest, Waypoint
from wayfill.routing.valhalla.query import LngLat
from wayfill.routing.vehicle import get_toll_class, is_motorised
from wayfill.tolls.charges import TollRules
from wayfill.tolls.service import load_tariffs
from wayfill.tolls.tariffs import TariffTable


@dataclass(frozen=True)
class Trip:
    request: RouteCalculationRequest
    toll_rules: TollRules | None
    rules: list[AvoidRule]
    stop_countries: list[str]
    """Looked up only if an avoid option depends on them, otherwise `NO_COUNTRY`."""
    unknown_countries: list[str]
    """Countries to avoid whose borders are not imported."""
    border_crossings: dict[str, list[LngLat]]


def get_stop_coordinates(stops: Sequence[Waypoint]) -> FloatArray:
    return np.array([(stop.lng, stop.lat) for stop in stops])


async def load_trip(
    connection: AsyncConnection, request: RouteCalculationRequest, today: date
) -> Trip:
    toll_rules = None
    if toll_class := get_toll_class(request.profile):
        tariffs = TariffTable(await load_tariffs(connection), toll_class, today)
        toll_rules = TollRules(tariffs, request.owned_vignettes)

    stops = get_stop_coordinates(request.stops)
    stop_countries = [NO_COUNTRY] * len(stops)
    if request.avoid_countries or request.avoid_tolls or request.avoid_vignettes:
        stop_countries = await find_point_countries(connection, stops)

    avoided_countries = list(dict.fromkeys(request.avoid_countries))
    known_countries = await list_known_countries(connection) if avoided_countries else []
    avoidable_countries = [
        country
        for country in avoided_countries
        if country in known_countries and country not in stop_countries
    ]
    return Trip(
        request=request,
        toll_rules=toll_rules,
        rules=list_rules(request, avoidable_countries),
        stop_countries=stop_countries,
        unknown_countries=[code for code in avoided_countries if code not in known_countries],
        border_crossings=await load_border_crossings(
            connection, avoidable_countries, stops, is_motorised=is_motorised(request.profile)
        ),
    )
