import pytest

from tests.support.routing import build_road, build_route
from wayfill.routing.limit_warnings import find_warnings
from wayfill.routing.roads.limits import Limits, parse_limits
from wayfill.routing.schemas.request import VehicleProfile
from wayfill.routing.vehicle import get_dimensions


@pytest.mark.parametrize(
    ("tags", "expected"),
    [
        ({"maxheight": "3.5", "maxweight": "7.5"}, (3.5, 7.5)),
        ({"maxheight": "3,2 m", "maxweight": "3500 kg"}, (3.2, 3.5)),
        ({"maxheight": "12'6\"", "maxweight": "10 st"}, (3.81, 9.07)),
        ({"maxheight": "4", "maxheight:physical": "3.8"}, (3.8, None)),
        ({"maxheight": "default", "maxweight": "none"}, (None, None)),
        ({"maxheight": "0", "maxweight": "3 axles"}, (None, None)),
    ],
)
def test_parses_limits(tags, expected):
    assert parse_limits(tags) == expected


def list_warnings(*limits):
    """Warn a vehicle of 3.1 m and 3 t on a route with one kilometre for each of `limits`."""
    route = build_route(*(build_road(1, way_id=index) for index in range(len(limits))))
    vehicle = get_dimensions(VehicleProfile(type="MOTORHOME", height_m=3.1, weight_t=3))
    limits_by_way = {index: Limits(*pair) for index, pair in enumerate(limits)}
    return [
        (warning.distance_along_m, warning.limit, warning.is_exceeded)
        for warning in find_warnings(route, limits_by_way, vehicle)
    ]


def test_warns_within_the_margins_and_below_the_vehicle():
    warnings = list_warnings((3.41, 3.51), (None, 3.5), (3.4, None), (3.1, None), (None, 2.8))

    assert warnings == [
        (1000, 3.5, False),
        (2000, 3.4, False),
        (3000, 3.1, False),
        (4000, 2.8, True),
    ]


def test_consecutive_ways_with_one_limit_give_one_warning():
    warnings = list_warnings((3.3, None), (3.3, None), (None, None), (3.3, None))

    assert warnings == [(0, 3.3, False), (3000, 3.3, False)]
