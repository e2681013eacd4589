"""Builders of route requests, synthetic routes and loaded regions."""

from contextlib import contextmanager

import numpy as np
import shapely

from dev.database import create_temporary_database
from tests.support.api_client import create_test_client
from wayfill.database import create_batch_engine
from wayfill.feeds.context import ImportOptions
from wayfill.feeds.importer import import_feed
from wayfill.routing.corridor import METRES_PER_DEGREE
from wayfill.routing.geometry import decode_polyline
from wayfill.routing.route import SEGMENT_DTYPE, Leg, join_legs
from wayfill.routing.valhalla import messages_pb2 as messages

DIESEL_CAR = {"type": "CAR", "fuelType": "DIESEL", "consumptionPer100": 6}


def post_route(client, stops, profile=DIESEL_CAR, **options):
    """`stops` is a list of (lat, lng), or a trip of the demo region."""
    if not isinstance(stops, list):
        stops = [stops.start, stops.destination]
    body = {"stops": [{"lat": lat, "lng": lng} for lat, lng in stops], "profile": profile}
    return client.post("/routes/calculate", json=body | options)


def calculate_routes(client, stops, profile=DIESEL_CAR, **options):
    response = post_route(client, stops, profile, **options)
    assert response.status_code == 200, response.text
    return response.json()


def list_notice_codes(result):
    return [notice["code"] for notice in result["notices"]]


def list_country_codes(option):
    return [visit["country"] for visit in option["countries"]]


def decode_line(option):
    return shapely.LineString(decode_polyline(option["polyline"]))


@contextmanager
def load_database(imports, now):
    """Yield the URL of a database for read-only tests. `imports` holds (format, path) pairs."""
    with create_temporary_database() as database_url:
        engine = create_batch_engine(database_url)
        with engine.begin() as connection:
            for format_name, path in imports:
                import_feed(connection, format_name, [path], ImportOptions(now=now))
        engine.dispose()
        yield database_url


def start_routing_client(database_url, valhalla_url, clock):
    """Machine load must not time the engine out."""
    return create_test_client(database_url, clock, valhalla_url=valhalla_url, valhalla_timeout_s=60)


def build_road(length_km, speed_kmh=100, **attributes):
    """A stretch for `build_route`. `attributes` are fields of `SEGMENT_DTYPE`."""
    return length_km, speed_kmh, {"road_class": messages.SECONDARY} | attributes


def build_route(*roads, start=(9.0, 47.0)):
    """A route that runs north from `start` (lng, lat), with one segment for each road."""
    lengths_m = np.array([length_km * 1000 for length_km, _, _ in roads], np.float64)
    speeds_mps = np.array([speed_kmh / 3.6 for _, speed_kmh, _ in roads])
    latitudes = start[1] + np.cumsum([0, *lengths_m]) / METRES_PER_DEGREE
    segments = np.zeros(len(roads), SEGMENT_DTYPE)
    for index, (_, _, attributes) in enumerate(roads):
        for name, value in attributes.items():
            segments[name][index] = value
    coordinates = np.column_stack((np.full(len(latitudes), start[0]), latitudes))
    return join_legs([Leg(coordinates, segments, lengths_m / speeds_mps, [], [])])
