"""A valley whose only access is a low tunnel, followed by a toll road with a free detour."""

import osmium
import pytest
from osmium.osm.mutable import Node, Way

from tests.support.api_client import FakeClock
from tests.support.routing import (
    calculate_routes,
    list_notice_codes,
    load_database,
    post_route,
    start_routing_client,
)

NODES = {
    1: (9.0, 47.0),
    2: (9.0, 47.01),
    3: (9.0, 47.02),
    4: (9.0, 47.03),
    5: (9.03, 47.05),
    6: (9.0, 47.07),
    7: (9.0, 47.08),
    8: (9.1, 47.0),
    9: (9.1, 47.01),
}
WAYS = [
    ([1, 2], {}),
    ([2, 3], {"tunnel": "yes", "maxheight": "3"}),
    ([3, 4], {}),
    ([4, 6], {"toll": "yes"}),
    ([4, 5, 6], {}),
    ([6, 7], {}),
    ([8, 9], {}),
]
INTO_THE_VALLEY = [(47.002, 9.0), (47.078, 9.0)]
UNCONNECTED_ROAD = (47.005, 9.1)


@pytest.fixture(scope="module")
def valley_client(start_valhalla, tmp_path_factory):
    path = tmp_path_factory.mktemp("valley") / "valley.osm.pbf"
    with osmium.SimpleWriter(path) as writer:
        for node_id, location in NODES.items():
            writer.add_node(Node(id=node_id, location=location))
        for way_id, (nodes, tags) in enumerate(WAYS, start=1):
            writer.add_way(Way(id=way_id, nodes=nodes, tags={"highway": "secondary"} | tags))
    clock = FakeClock()
    with (
        load_database([("osm", path)], clock()) as database_url,
        start_routing_client(database_url, start_valhalla(path), clock) as client,
    ):
        yield client


def test_an_unavoidable_option_is_named_and_the_others_still_hold(valley_client):
    result = calculate_routes(valley_client, INTO_THE_VALLEY, avoidTunnels=True, avoidTolls=True)

    [option] = result["options"]
    [notice] = result["notices"]
    assert option["tolls"] == []
    assert (notice["code"], notice["distanceM"]) == ("TUNNELS_NOT_AVOIDED", 1112)


def test_a_vehicle_that_fits_no_route_is_told_where(valley_client):
    result = calculate_routes(valley_client, INTO_THE_VALLEY, {"type": "MOTORHOME"})

    [warning] = result["options"][0]["warnings"]
    assert list_notice_codes(result) == ["VEHICLE_EXCEEDS_LIMIT"]
    assert (warning["distanceAlongM"], warning["limit"], warning["isExceeded"]) == (890, 3, True)


def test_unconnected_roads_have_no_route(valley_client):
    response = post_route(valley_client, [INTO_THE_VALLEY[0], UNCONNECTED_ROAD], avoidTolls=True)

    assert (response.status_code, response.json()["code"]) == (422, "NO_ROUTE")
