"""Routes on real extracts. The avoid options are checked with data that the server did not use."""

import gzip
import json
import random
from contextlib import ExitStack
from datetime import UTC, datetime
from functools import cache

import httpx
import numpy as np
import pytest
import shapely
from shapely.geometry import shape
from sqlalchemy import text

from tests.support.api_client import FakeClock
from tests.support.routing import (
    calculate_routes,
    decode_line,
    list_country_codes,
    list_notice_codes,
    load_database,
    start_routing_client,
)
from wayfill.database import create_batch_engine

BARCELONA = "barcelona-roads-2024"
CAPTURE_TIME = datetime(2026, 11, 26, 6, tzinfo=UTC)
REGION_BOXES = shapely.MultiPolygon(
    [shapely.box(1, 41, 3, 42), shapely.box(7, 43.5, 8, 44), shapely.box(15, 46, 16, 47)]
)
AROUND_MONACO = [(43.7225, 7.4050), (43.7560, 7.4480)]
MALTA_TO_GOZO = [(35.8989, 14.5040), (36.0443, 14.2390)]
PAIR_COUNT = 20


@pytest.fixture(scope="module")
def real_database_url(real_data_directory, tmp_path_factory):
    """Borders are imported after Monaco's roads, and clipped so that they load quickly."""
    with gzip.open(real_data_directory / "borders" / "europe-countries-2020.geojson.gz") as file:
        features = json.load(file)["features"]
    clipped = [
        feature | {"geometry": part.__geo_interface__}
        for feature in features
        if (part := shape(feature["geometry"]).intersection(REGION_BOXES)).area
    ]
    borders_path = tmp_path_factory.mktemp("borders") / "borders.geojson"
    borders_path.write_text(json.dumps({"features": clipped}))
    imports = [
        ("osm", real_data_directory / "osm" / "monaco-a8-2016.osm.pbf"),
        ("borders", borders_path),
        ("borders", real_data_directory / "borders" / "exact-li-ad-mc-mt.geojson"),
        ("fuel-es", real_data_directory / "feeds" / "es" / "estaciones_2026-11-26.json.gz"),
    ]
    with load_database(imports, CAPTURE_TIME) as database_url:
        yield database_url


@pytest.fixture(scope="module")
def get_client(real_database_url, real_data_directory, start_valhalla):
    """A function that returns the client of an API for the named extract."""
    with ExitStack() as clients:

        def start_client(name):
            url = start_valhalla(real_data_directory / "osm" / f"{name}.osm.pbf")
            client = start_routing_client(real_database_url, url, FakeClock(CAPTURE_TIME))
            return clients.enter_context(client)

        yield cache(start_client)


def list_kilometres(result):
    return [pytest.approx(option["distanceM"] / 1000, abs=0.15) for option in result["options"]]


def test_barcelona_avoids_the_toll_motorway(get_client):
    client, stops = get_client(BARCELONA), [(41.2372, 1.8110), (41.2800, 1.9767)]

    default = calculate_routes(client, stops)
    avoiding = calculate_routes(client, stops, avoidTolls=True)

    assert (list_kilometres(default)[0], list_kilometres(avoiding)[0]) == (18.0, 19.2)
    assert default["options"][0]["tollCost"] > 0
    assert all(option["tolls"] == [] for option in avoiding["options"])


@pytest.mark.parametrize("vehicle_type", ["CAR", "BICYCLE", "PEDESTRIAN"])
def test_monaco_is_driven_around(get_client, real_data_directory, vehicle_type):
    borders = json.loads(
        (real_data_directory / "borders" / "exact-li-ad-mc-mt.geojson").read_text()
    )
    countries = shapely.union_all([shape(feature["geometry"]) for feature in borders["features"]])
    client, profile = get_client("monaco-a8-2016"), {"type": vehicle_type}

    default = calculate_routes(client, AROUND_MONACO, profile)
    avoiding = calculate_routes(client, AROUND_MONACO, profile, avoidCountries=["MC"])

    assert list_country_codes(default["options"][0]) == ["FR", "MC"]
    assert not any(decode_line(option).intersects(countries) for option in avoiding["options"])
    assert avoiding["notices"] == []
    if vehicle_type == "CAR":
        assert 7.9 in list_kilometres(default)
        assert list_kilometres(avoiding)[0] == 9.3


def test_gozo_needs_the_ferry_and_says_so(get_client):
    result = calculate_routes(get_client("malta-2026"), MALTA_TO_GOZO, avoidFerries=True)

    assert len(result["options"]) == 1
    assert list_kilometres(result)[0] == 41.6
    assert list_notice_codes(result) == ["FERRIES_NOT_AVOIDED"]


@pytest.mark.parametrize("avoid_option", ["avoidVignettes", "avoidTolls"])
def test_maribor_does_not_start_on_the_vignette_road(get_client, avoid_option):
    client, stops = get_client("maribor-2014"), [(46.5120, 15.6800), (46.6150, 15.6650)]

    default = calculate_routes(client, stops)
    avoiding = calculate_routes(client, stops, **{avoid_option: True})

    assert list_kilometres(default)[0] == 13.7
    assert [(item["kind"], item["price"]) for item in default["options"][0]["tolls"]] == [
        ("VIGNETTE", 16)
    ]
    assert all(option["tolls"] == [] for option in avoiding["options"])
    assert list_notice_codes(avoiding) == ["STOP_OFF_ROUTE"]


def test_frankfurt_steps_have_lanes_signposts_and_speed_limits(get_client):
    stops = [(50.0700, 8.6130), (50.0540, 8.5800)]

    option = calculate_routes(get_client("frankfurter-kreuz-2026"), stops)["options"][0]

    lanes = [lane for step in option["steps"] for lane in step["lanes"]]
    assert {lane["activeDirection"] is None for lane in lanes} == {True, False}
    assert any(step["signpost"] and step["signpost"]["destinations"] for step in option["steps"])
    assert option["speedLimits"]


def test_roundabouts_keep_their_exit_number_until_the_exit(get_client):
    result = calculate_routes(get_client(BARCELONA), [(41.2372, 1.8110), (41.2800, 1.9767)])

    entry, leaving, *_ = (step for step in result["options"][0]["steps"] if step["roundabout"])
    assert (entry["type"], leaving["type"]) == ("ROUNDABOUT_ENTER", "ROUNDABOUT_EXIT")
    assert entry["roundabout"] == leaving["roundabout"]
    assert (entry["roundabout"]["exitNumber"], entry["roundabout"]["isClockwise"]) == (2, False)


def trace_edges(client, option):
    """Match the returned line to the graph again."""
    attributes = ["edge.length", "edge.toll", "edge.tunnel"]
    request = {
        "encoded_polyline": option["polyline"],
        "costing": "auto",
        "shape_match": "walk_or_snap",
        "filters": {"action": "include", "attributes": attributes},
    }
    url = f"{client.app.state.settings.valhalla_url}trace_attributes"
    return httpx.post(url, json=request, timeout=60).raise_for_status().json()["edges"]


def measure_in_database(connection, option):
    """Return the line's length, and the distance and diesel price of each station near it."""
    parameters = {"wkb": decode_line(option).wkb}
    line = "ST_GeogFromWKB(:wkb)"
    stations = connection.execute(
        text(f"""
            SELECT id, ST_Distance(location, {line}, false), price FROM fuel_stations
            LEFT JOIN fuel_prices ON station_id = id AND fuel_type = 'DIESEL'
            WHERE ST_DWithin(location, {line}, 2100, false)
        """),
        parameters,
    )
    return connection.scalar(text(f"SELECT ST_Length({line}, false)"), parameters), stations.all()


@pytest.fixture(scope="module")
def connection(real_database_url):
    engine = create_batch_engine(real_database_url)
    with engine.connect() as connection:
        yield connection
    engine.dispose()


@pytest.mark.parametrize("seed", range(PAIR_COUNT))
def test_labels_costs_and_avoid_options_agree_with_the_geometry(get_client, connection, seed):
    generator = random.Random(seed)
    positions = connection.execute(
        text("""
            SELECT lat, lng FROM fuel_stations
            WHERE lat BETWEEN 41.23 AND 41.48 AND lng BETWEEN 1.8 AND 2.22 ORDER BY id
        """)
    ).all()
    western_positions = [position for position in positions if position.lng < 2]
    stops = [generator.choice(western_positions), generator.choice(positions)]
    avoids = {name: generator.random() < 0.4 for name in ("avoidTolls", "avoidTunnels")}
    client = get_client(BARCELONA)

    result = calculate_routes(client, stops, **avoids)

    options, notices = result["options"], list_notice_codes(result)
    assert len({option["polyline"] for option in options}) == len(options) <= 3
    for label, key in (("FASTEST", "durationS"), ("SHORTEST", "distanceM"), ("ECO", "energyScore")):
        [labelled] = (option for option in options if label in option["labels"])
        assert labelled[key] == min(option[key] for option in options)
    for option in options:
        edges = trace_edges(client, option)
        toll_km = sum(edge["length"] for edge in edges if edge.get("toll"))
        has_tunnel = any(edge.get("tunnel") for edge in edges)
        assert ("TOLLS_NOT_AVOIDED" in notices) == (avoids["avoidTolls"] and toll_km > 0)
        assert ("TUNNELS_NOT_AVOIDED" in notices) == (avoids["avoidTunnels"] and has_tunnel)
        assert bool(option["tunnels"]) == has_tunnel
        assert option["tollCost"] == pytest.approx(toll_km * 0.11, abs=0.02)

        length_m, stations = measure_in_database(connection, option)
        listed_ids = set(option["stationIdsAlong"])
        assert option["distanceM"] == pytest.approx(length_m, abs=1)
        for station_id, distance_m, _ in stations:
            assert (station_id in listed_ids) == (distance_m <= 2000) or abs(distance_m - 2000) < 5
        prices = [price for station_id, _, price in stations if price and station_id in listed_ids]
        expected_cost = length_m / 100_000 * 6 * np.mean(prices)
        assert option["energyCost"] == pytest.approx(expected_cost, abs=0.01)
        assert option["totalCost"] == pytest.approx(option["energyCost"] + option["tollCost"])
