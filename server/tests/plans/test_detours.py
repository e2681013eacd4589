"""Detours on the demo region's roads."""

import numpy as np
import pytest

from dev.demo import landmarks
from tests.support.routing import DIESEL_CAR
from wayfill.plans.candidates import Candidate, Station
from wayfill.plans.detours import DetourRouter
from wayfill.routing.avoidance import list_rules
from wayfill.routing.exclusions import build_base_query
from wayfill.routing.schemas.request import RouteCalculationRequest
from wayfill.routing.trip import Trip
from wayfill.routing.valhalla.client import ValhallaClient


@pytest.fixture
async def engine_client(demo_valhalla_url):
    client = ValhallaClient(demo_valhalla_url, timeout_s=60)
    yield client
    await client.close()


def build_trip(start, destination, **options):
    stops = [{"lat": lat, "lng": lng} for lat, lng in (start, destination)]
    request = RouteCalculationRequest(stops=stops, profile=DIESEL_CAR, **options)
    return Trip(request, None, list_rules(request, []), ["", ""], [], {})


async def measure_detour(client, trip, locate_station, along_m):
    """`locate_station` maps the trip's fastest route to the station's (lng, lat)."""
    [route] = await client.fetch_routes(build_base_query(trip))
    station = Station("station", None, None, *locate_station(route), None, "UTC")
    candidate = Candidate(station, along_m, 0, 0, 0, is_route_stop=False)
    return await DetourRouter(client, trip, route).measure_detour(candidate)


def get_point_at(route, distance_m):
    return [float(np.interp(distance_m, route.distances_m, axis)) for axis in route.coordinates.T]


async def test_station_on_the_route_has_no_detour(engine_client):
    trip = build_trip(
        landmarks.SWISS_VIGNETTE_TRIP.start, landmarks.SWISS_VIGNETTE_TRIP.destination
    )

    detour = await measure_detour(
        engine_client, trip, lambda route: get_point_at(route, 15_000), 15_000
    )

    assert detour.distance_m < 20
    assert detour.duration_s < 10


async def test_detour_avoids_the_ferry_if_the_trip_does(engine_client):
    stops = landmarks.DEFAULT_POSITION, landmarks.get_town_position("Singen")
    across_the_lake = landmarks.get_town_position("Meersburg")[::-1]

    by_ferry, by_road = [
        await measure_detour(
            engine_client, build_trip(*stops, avoid_ferries=avoids), lambda _: across_the_lake, 1000
        )
        for avoids in (False, True)
    ]

    assert by_road.distance_m > by_ferry.distance_m + 20_000
