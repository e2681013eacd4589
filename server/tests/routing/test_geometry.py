import numpy as np
import pytest
import shapely
from hypothesis import given, settings
from hypothesis import strategies as st

from tests.support.routing import build_road, build_route
from wayfill.routing.corridor import METRES_PER_DEGREE, locate_in_corridor, select_evenly
from wayfill.routing.countries import CountryMap
from wayfill.routing.geometry import decode_polyline, encode_polyline

MICRODEGREE_POINTS = st.tuples(
    st.integers(-180_000_000, 180_000_000), st.integers(-90_000_000, 90_000_000)
)


def test_encodes_the_reference_polyline():
    # Google's documented example has precision 5, so the same digits mean a tenth of the degrees.
    coordinates = np.array([(-12.02, 3.85), (-12.095, 4.07), (-12.6453, 4.3252)])

    assert encode_polyline(coordinates) == "_p~iF~ps|U_ulLnnqC_mqNvxq`@"


@settings(deadline=None, derandomize=True)
@given(st.lists(MICRODEGREE_POINTS, min_size=1))
def test_polyline_round_trip(points):
    coordinates = np.array(points) / 1e6

    assert np.array_equal(decode_polyline(encode_polyline(coordinates)), coordinates)


def build_point(north_m, east_m):
    lat = 47 + north_m / METRES_PER_DEGREE
    return 9 + east_m / METRES_PER_DEGREE / np.cos(np.radians(lat)), lat


def test_corridor_keeps_points_within_two_kilometres_in_route_order():
    route = build_route(build_road(300), build_road(700))
    offsets_m = [(900_000, -1990), (500_000, 2010), (20_000, 100), (-2100, 0), (-1000, 0)]

    positions = locate_in_corridor(route, np.array([build_point(*pair) for pair in offsets_m]))

    assert positions.indexes.tolist() == [4, 2, 0]
    assert positions.distances_along_m == pytest.approx([0, 20_000, 900_000], abs=2)
    assert positions.distances_from_route_m == pytest.approx([1000, 100, 1990], abs=2)


def test_a_cheap_cluster_does_not_displace_the_only_station_of_a_stretch():
    distances_m = np.array([0.0, 10, 20, 30, 100_000])
    prices = np.array([1.4, 1.1, 1.3, 1.2, 2.5])

    assert select_evenly(distances_m, prices, limit=3).tolist() == [1, 3, 4]


def build_band(code, start_m, end_m):
    return code, shapely.box(8, build_point(start_m, 0)[1], 10, build_point(end_m, 0)[1])


def test_a_bridge_between_land_polygons_continues_the_previous_country():
    country_map = CountryMap([build_band("DK", 0, 1000), build_band("SE", 9000, 10_000)])
    route = build_route(build_road(1), build_road(8, is_bridge=True), build_road(1))

    assert country_map.locate_segments(route).tolist() == ["DK", "DK", "SE"]


def test_roads_beyond_the_imported_borders_lie_in_no_country():
    country_map = CountryMap([build_band("MC", 1000, 2000)])
    route = build_route(build_road(1), build_road(1), build_road(1))

    assert country_map.locate_segments(route).tolist() == ["", "MC", ""]


def test_a_visit_within_the_error_of_the_borders_is_ignored():
    country_map = CountryMap([build_band("FR", 0, 3000), build_band("CH", 1000, 1030)])
    route = build_route(build_road(1), build_road(0.03), build_road(1))

    assert country_map.locate_segments(route).tolist() == ["FR", "FR", "FR"]
