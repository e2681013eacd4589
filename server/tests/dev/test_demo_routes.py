"""The named trips keep the properties that other tests rely on."""

import httpx
import pytest

from dev.demo import landmarks


@pytest.fixture
def request_route(demo_valhalla_url):
    def request(trip, **costing_options):
        body = {
            "locations": [{"lat": lat, "lon": lng} for lat, lng in (trip.start, trip.destination)],
            "costing": "auto",
            "costing_options": {"auto": costing_options},
            "admin_crossings": True,
        }
        response = httpx.post(f"{demo_valhalla_url}/route", json=body, timeout=30)
        return response.raise_for_status().json()["trip"]["legs"][0]

    return request


@pytest.mark.parametrize(
    ("trip", "costing_options"),
    [
        (landmarks.FERRY_TRIP, {"exclude_ferries": True}),
        (landmarks.TOLL_ROAD_TRIP, {"exclude_tolls": True}),
        (landmarks.AUSTRIAN_VIGNETTE_TRIP, {"exclude_tolls": True}),
        (landmarks.SWISS_VIGNETTE_TRIP, {"exclude_highways": True}),
        (landmarks.TUNNEL_TRIP, {"exclude_tunnels": True}),
        (landmarks.LOW_BRIDGE_TRIP, {"height": 3.0}),
        (landmarks.WEIGHT_LIMIT_TRIP, {"weight": 3.0}),
    ],
)
def test_avoiding_the_feature_of_a_trip_takes_longer(request_route, trip, costing_options):
    fastest = request_route(trip)["summary"]
    avoiding = request_route(trip, **costing_options)["summary"]

    assert avoiding["time"] > fastest["time"] + 60


def test_fastest_route_is_not_the_shortest(request_route):
    fastest = request_route(landmarks.DISTINCT_OPTIONS_TRIP)["summary"]
    shortest = request_route(landmarks.DISTINCT_OPTIONS_TRIP, shortest=True)["summary"]

    assert shortest["length"] < fastest["length"] - 1
    assert shortest["time"] > fastest["time"]


def test_valhalla_reads_the_country_borders(request_route):
    admins = request_route(landmarks.TRANSIT_COUNTRY_TRIP)["summary"]["admins"]

    assert [admin["country_code"] for admin in admins] == ["DE", "CH", "AT"]
