import json

import pytest
from shapely import Point

from wayfill.chargers.parsers.osm import parse_osm_charger
from wayfill.osm.features import OsmFeature


def parse_tags(tags):
    [row] = parse_osm_charger(OsmFeature("osm:n1", tags, Point(9, 48)))
    return row


@pytest.mark.parametrize(
    ("output", "expected_kw"),
    [("22 kW", 22), ("3,7kW", 3.7), ("11 kW;22 kW", 22), ("50000 W", 50), ("32 A", None)],
)
def test_socket_output(output, expected_kw):
    row = parse_tags({"socket:type2": "2", "socket:type2:output": output})

    assert json.loads(row.charge_points) == [
        {"connectors": [{"plug_type": "TYPE_2", "power_kw": expected_kw}], "quantity": 2}
    ]


@pytest.mark.parametrize(
    ("tags", "expected_reason"),
    [
        ({"access": "private"}, "not public"),
        ({"access": "customers"}, None),
        ({"construction": "yes"}, "planned or removed"),
        ({"bicycle": "yes", "socket:schuko": "2"}, "not for cars"),
        ({"bicycle": "yes", "socket:type2": "1"}, None),
    ],
)
def test_hidden_reason(tags, expected_reason):
    assert parse_tags(tags).hidden_reason == expected_reason
