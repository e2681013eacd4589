import random

import pytest
from sqlalchemy import func, select

from tests.support.chargers import LAT, LNG, build_evse, build_location, list_stations
from wayfill.pins.models import ChargerSignature, GridCell
from wayfill.pins.service import MAX_PINS

FILTERS = [
    {},
    {"minPowerKw": 120},
    {"plugType": ["CCS", "CHADEMO"], "minPowerKw": 150},
    {"paymentMethod": "RFID_CARD"},
    {"operator": "Amperia", "plugType": "TYPE_2"},
]


def get_pins(client, zoom, bbox="8.9,47.9,9.1,48.1", **filters):
    parameters = {"layer": "chargers", "bbox": bbox, "zoom": zoom, **filters}
    response = client.get("/map/pins", params=parameters)
    assert response.status_code == 200, response.text
    return response.json()


def count_places(answer):
    return len(answer["pins"]) + sum(cluster["count"] for cluster in answer["clusters"])


def build_random_locations(count, seed):
    generator = random.Random(seed)
    return [
        build_location(
            str(index),
            build_evse(
                (generator.choice(["CCS", "CHADEMO", "TYPE_2"]), generator.choice([None, 50, 150])),
                capabilities=generator.choice([[], ["RFID_READER"]]),
            ),
            lat=LAT + generator.uniform(-0.09, 0.09),
            lng=LNG + generator.uniform(-0.09, 0.09),
            operator=generator.choice(["Voltara", "Amperia", None]),
        )
        for index in range(count)
    ]


def test_pin_shows_the_matching_connectors(client, feed_importer):
    evses = [build_evse(("CCS", 300)), build_evse(("TYPE_2", 22), status="CHARGING")]
    feed_importer.import_locations(build_location("a", *evses))

    [pin] = get_pins(client, 12, plugType="TYPE_2")["pins"]

    assert (pin["id"], pin["maxPowerKw"], pin["availableCount"]) == ("ocpi:a", 22, 0)


@pytest.mark.parametrize("filters", FILTERS)
def test_every_zoom_counts_what_the_list_finds_after_changes(client, feed_importer, filters):
    feed_importer.import_locations(*build_random_locations(150, seed=1))
    feed_importer.import_locations(*build_random_locations(120, seed=2))
    expected_count = len(list_stations(client, limit=200, **filters))

    counts = {count_places(get_pins(client, zoom, **filters)) for zoom in range(13)}

    assert expected_count > 0
    assert counts == {expected_count}


def test_cluster_lies_at_the_mean_position(client, feed_importer):
    feed_importer.import_locations(build_location("a"), build_location("b", lat=LAT + 0.02))

    assert get_pins(client, 3)["clusters"] == [{"lat": 48.01, "lng": 9.0, "count": 2}]


def test_crowded_viewport_gives_clusters(client, feed_importer):
    feed_importer.import_locations(*build_random_locations(MAX_PINS + 1, seed=1))

    answer = get_pins(client, 12)

    assert (answer["pins"], count_places(answer)) == ([], MAX_PINS + 1)


def test_whole_world_at_street_zoom_is_bounded(client, feed_importer):
    feed_importer.import_locations(*build_random_locations(MAX_PINS + 1, seed=1))

    answer = get_pins(client, 20, bbox="-180,-90,180,90")

    assert [cluster["count"] for cluster in answer["clusters"]] == [MAX_PINS + 1]


def test_pins_include_the_corners_of_the_viewport_and_nothing_outside(client, feed_importer):
    positions = {"sw": (60, 0), "ne": (70, 30), "south": (60, 15), "outside": (70.01, 15)}
    feed_importer.import_locations(
        *(build_location(name, lat=lat, lng=lng) for name, (lat, lng) in positions.items())
    )

    pins = get_pins(client, 10, bbox="0,60,30,70")["pins"]

    assert {pin["name"] for pin in pins} == {"sw", "ne", "south"}


def test_withdrawn_stations_leave_no_grid_rows(engine, feed_importer):
    feed_importer.import_locations(build_location("a"))

    feed_importer.import_locations(build_location("a", publish=False))

    with engine.connect() as connection:
        assert connection.scalar(select(func.count()).select_from(GridCell)) == 0
        assert connection.scalar(select(func.count()).select_from(ChargerSignature)) == 0


@pytest.mark.parametrize(
    ("parameter", "value"),
    [
        ("layer", "trains"),
        ("bbox", "1,2,3"),
        ("bbox", "9,48,8,49"),
        ("zoom", "nan"),
        ("zoom", "99"),
    ],
)
def test_invalid_parameter_is_named(client, parameter, value):
    parameters = {"layer": "chargers", "bbox": "8,47,9,48", "zoom": 5, parameter: value}

    response = client.get("/map/pins", params=parameters)

    assert (response.status_code, response.json()["parameter"]) == (422, parameter)
