"""Matching with direction, on a straight road that runs 5 km north in 180 s."""

from datetime import timedelta

import numpy as np
import pytest

from dev.demo import datex
from tests.support.traffic import format_accident, format_closure, format_endpoints, format_jam
from wayfill.routing.corridor import METRES_PER_DEGREE
from wayfill.routing.geometry import encode_polyline

ORIGIN_LAT, ORIGIN_LNG = 47, 9
SEGMENT_COUNT = 50
SLIP_ROAD = "<carriageway>exitSlipRoad</carriageway>"


def get_position(north_m, east_m=0):
    lng_scale = np.cos(np.radians(ORIGIN_LAT))
    return (
        ORIGIN_LAT + north_m / METRES_PER_DEGREE,
        ORIGIN_LNG + east_m / METRES_PER_DEGREE / lng_scale,
    )


def format_path(start, end):
    """`start` and `end` are metres north and east of the origin."""
    return datex.format_line([get_position(*point) for point in np.linspace(start, end, 21)])


def build_request():
    positions = np.array([get_position(index * 100) for index in range(SEGMENT_COUNT + 1)])
    return {
        "polyline": encode_polyline(positions[:, ::-1]),
        "sections": [{"endIndex": SEGMENT_COUNT, "durationS": 180, "isRamp": False}],
    }


def get_route_traffic(client):
    response = client.post("/routes/traffic", json=build_request())
    assert response.status_code == 200, response.text
    return response.json()


ON_ROUTE = {
    "line": format_path((1000, 4), (2000, 4)),
    "line that leaves at a junction": datex.format_line(
        [get_position(1000), get_position(1100), get_position(1100, 100), get_position(1100, 200)]
    ),
    "both directions": format_path((2000, -15), (1000, -15)) + datex.BOTH_DIRECTIONS,
    "endpoints": format_endpoints(get_position(1000, 18), get_position(3000, 18)),
    "point with bearing": datex.format_point(get_position(1000, 10), bearing=350),
    "point without bearing": datex.format_point(get_position(1000, 3)),
}
OFF_ROUTE = {
    "oncoming lane": format_path((2000, 0), (1000, 0)),
    "opposite carriageway": format_path((2000, -10), (1000, -10)),
    "reversed endpoints": format_endpoints(get_position(3000), get_position(1000)),
    "bridge": format_path((1000, -200), (1000, 200)),
    "parallel road": format_path((1000, 25), (2000, 25)),
    "branching road": format_path((1000, 0), (1400, 40)),
    "point on a bridge": datex.format_point(get_position(1000), bearing=90),
    "point in the opposite direction": datex.format_point(get_position(1000, -3), bearing=180),
    "point on the opposite carriageway": datex.format_point(get_position(1000, -12)),
    "point on a slip road": datex.format_point(get_position(1000)) + SLIP_ROAD,
}


@pytest.mark.parametrize(("locations", "is_expected"), [(ON_ROUTE, True), (OFF_ROUTE, False)])
def test_matches_only_the_same_road_and_direction(publish, client, locations, is_expected):
    publish(*(format_accident(name, location) for name, location in locations.items()))

    incidents = get_route_traffic(client)["incidents"]

    names = {incident["id"].removeprefix("datex:demo:") for incident in incidents}
    assert names == (set(locations) if is_expected else set())


def test_route_without_data_has_no_flow(client):
    assert get_route_traffic(client) == {"trafficDelayS": 0, "incidents": [], "flow": []}


def test_reported_delay_counts_by_the_share_that_is_driven(publish, client):
    publish(format_jam(format_path((4000, 0), (6000, 0)), delay_s=600))

    traffic = get_route_traffic(client)

    assert traffic["trafficDelayS"] == pytest.approx(300, abs=6)
    assert [(span["startIndex"], span["level"]) for span in traffic["flow"]] == [(40, "JAMMED")]


def test_jam_and_reading_of_the_same_queue_count_once(publish, publish_speed, client):
    location = format_path((1000, 0), (2000, 0))
    publish(format_jam(location, delay_s=100))
    publish_speed(location, 20)

    assert get_route_traffic(client)["trafficDelayS"] == 180 - 36


def test_closure_blocks_only_if_it_applies_on_arrival(publish, client, clock):
    location, in_one_minute = format_path((4000, 0), (4500, 0)), clock() + timedelta(minutes=1)
    publish(
        format_closure(location, "ending", ends_at=in_one_minute),
        format_closure(location, "starting", starts_at=in_one_minute),
        format_closure(location, "tomorrow", starts_at=clock() + timedelta(days=1)),
    )

    incidents = get_route_traffic(client)["incidents"]

    assert {incident["id"]: incident["isBlocking"] for incident in incidents} == {
        "datex:demo:ending": False,
        "datex:demo:starting": True,
    }


@pytest.mark.parametrize(
    ("changes", "parameter"),
    [
        ({"polyline": "?"}, "polyline"),
        ({"polyline": "ü?"}, "polyline"),
        ({"polyline": "~" * 40 + "???"}, "polyline"),
        ({"sections": [{"endIndex": 7, "durationS": 1, "isRamp": False}]}, "sections"),
    ],
)
def test_refuses_an_invalid_route(client, changes, parameter):
    response = client.post("/routes/traffic", json=build_request() | changes)

    assert (response.status_code, response.json()["parameter"]) == (422, parameter)
