import socket

import pytest

from dev.demo import landmarks
from tests.support.routing import DIESEL_CAR, calculate_routes, post_route

START = landmarks.DEFAULT_POSITION
DESTINATION = landmarks.FERRY_TRIP.destination


@pytest.mark.parametrize(
    ("stop", "code"),
    [
        (DESTINATION, "IDENTICAL_STOPS"),
        ((47.59, 9.43), "STOP_FAR_FROM_ROAD"),
        ((52.52, 13.4), "REGION_NOT_COVERED"),
    ],
)
def test_an_unusable_stop_is_named(demo_client, stop, code):
    response = post_route(demo_client, [START, DESTINATION, stop])

    assert response.status_code == 422
    assert (response.json()["code"], response.json()["parameter"]) == (code, "stops.2")


def test_a_stop_some_way_from_the_road_gets_a_notice(demo_client):
    [notice] = calculate_routes(demo_client, [START, (47.635, 9.47)])["notices"]

    assert (notice["code"], notice["stopIndex"]) == ("STOP_OFF_ROUTE", 1)
    assert 300 <= notice["distanceM"] <= 2000


@pytest.mark.parametrize(
    ("stops", "options", "parameter"),
    [
        ([START], {}, "stops"),
        ([START, DESTINATION] * 7, {}, "stops"),
        ([START, (91, 9)], {}, "stops.1.lat"),
        ([START, DESTINATION], {"profile": {"type": "TRAIN"}}, "profile.type"),
        ([START, DESTINATION], {"profile": DIESEL_CAR | {"heightM": 320}}, "profile.heightM"),
        ([START, DESTINATION], {"avoidCountries": ["Swiss"]}, "avoidCountries.0"),
        ([START, DESTINATION], {"startHeading": -1}, "startHeading"),
    ],
)
def test_a_bad_parameter_is_named(demo_client, stops, options, parameter):
    response = post_route(demo_client, stops, **options)

    assert (response.status_code, response.json()["parameter"]) == (422, parameter)


def test_an_engine_that_is_down_gives_503(client):
    response = post_route(client, [START, DESTINATION])

    assert (response.status_code, response.json()["code"]) == (503, "ROUTING_UNAVAILABLE")


def test_an_engine_that_never_answers_gives_503(start_client):
    with socket.create_server(("127.0.0.1", 0)) as silent_engine:
        url = f"http://127.0.0.1:{silent_engine.getsockname()[1]}"
        client = start_client(valhalla_url=url, valhalla_timeout_s=0.2)

        response = post_route(client, [START, DESTINATION])

    assert (response.status_code, response.json()["code"]) == (503, "ROUTING_TIMEOUT")
