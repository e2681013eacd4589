"""The lake, its rivers and the three countries."""

from dataclasses import dataclass
from random import Random

import shapely
from shapely import LineString, Point, Polygon
from shapely.geometry.base import BaseGeometry

from dev.demo.region.features import Area, Feature, Node, Way
from dev.demo.region.geometry import (
    build_spline,
    displace_midpoints,
    list_polygons,
    parse_points,
    project,
)

UPPER_LAKE_SHORE = """
    47.6665,9.1810 47.668,9.191 47.6650,9.204 47.6675,9.217 47.683,9.213 47.695,9.198 47.704,9.188
    47.716,9.183 47.742,9.162 47.749,9.138 47.765,9.100 47.785,9.062 47.802,9.034 47.815,9.032
    47.812,9.058 47.793,9.098 47.775,9.130 47.764,9.160 47.750,9.195 47.724,9.225 47.706,9.246
    47.691,9.269 47.672,9.317 47.660,9.365 47.667,9.410 47.655,9.448 47.648,9.466 47.648,9.487
    47.622,9.518 47.594,9.536 47.585,9.560 47.585,9.595 47.570,9.613 47.563,9.632 47.556,9.662
    47.543,9.676 47.543,9.692 47.549,9.706 47.530,9.740 47.507,9.747 47.506,9.720 47.509,9.695
    47.495,9.680 47.510,9.660 47.491,9.645 47.504,9.625 47.489,9.600 47.498,9.560 47.484,9.535
    47.482,9.495 47.497,9.466 47.508,9.441 47.519,9.439 47.545,9.391 47.567,9.387 47.588,9.346
    47.611,9.296 47.636,9.241 47.645,9.210 47.653,9.188 47.660,9.1815"""
LOWER_LAKE_SHORE = """
    47.667,9.132 47.675,9.085 47.677,9.020 47.670,8.980 47.648,8.915 47.654,8.875 47.661,8.930
    47.681,8.982 47.696,9.005 47.714,8.965 47.727,8.942 47.734,8.970 47.722,9.014 47.737,9.000
    47.728,9.032 47.711,9.065 47.702,9.100 47.684,9.124"""
ISLANDS = {
    "Reichenau": "47.704,9.042 47.700,9.066 47.690,9.088 47.686,9.068 47.692,9.048",
    "Mainau": "47.7075,9.194 47.7065,9.201 47.7030,9.201 47.7035,9.194",
}
SEERHEIN = "47.6655,9.186 47.6665,9.178 47.6685,9.169 47.672,9.158 47.668,9.145 47.670,9.125"
RIVERS = {
    "Rhein": "47.30,9.55 47.37,9.61 47.40,9.655 47.43,9.660 47.46,9.668 47.485,9.665 47.512,9.662",
    "Bregenzer Ach": "47.38,9.95 47.45,9.87 47.495,9.82 47.478,9.76 47.492,9.715 47.511,9.695",
    "Argen": "47.70,9.97 47.665,9.82 47.655,9.73 47.625,9.64 47.605,9.58 47.583,9.555",
    "Schussen": "47.89,9.63 47.80,9.595 47.74,9.585 47.68,9.545 47.64,9.535 47.612,9.520",
    "Seefelder Aach": "47.89,9.22 47.81,9.28 47.76,9.31 47.735,9.26 47.728,9.215",
    "Thur": "47.44,9.10 47.49,9.22 47.54,9.17 47.56,9.09 47.585,8.98 47.59,8.82",
    "Sitter": "47.31,9.42 47.38,9.33 47.44,9.325 47.49,9.30 47.49,9.22",
}

# Each border starts at the tripoint in the lake and ends at the edge of the region.
BORDER_DE_CH = """
    47.545,9.56 47.61,9.42 47.655,9.26 47.656,9.19 47.6545,9.176 47.656,9.166 47.664,9.156
    47.668,9.145 47.670,9.125 47.680,9.09 47.684,9.02 47.675,8.98 47.655,8.925 47.654,8.875
    47.68,8.85 47.70,8.80"""
BORDER_DE_AT = """
    47.545,9.56 47.530,9.70 47.535,9.735 47.56,9.75 47.59,9.78 47.585,9.82 47.55,9.87 47.53,10.0"""
BORDER_AT_CH = """
    47.545,9.56 47.498,9.562 47.47,9.595 47.455,9.65 47.43,9.66 47.40,9.655 47.37,9.61 47.30,9.55"""
COUNTRY_NAMES = {
    "DE": ("Deutschland", "Germany"),
    "AT": ("Österreich", "Austria"),
    "CH": ("Schweiz", "Switzerland"),
}


@dataclass(frozen=True)
class Geography:
    lakes: BaseGeometry
    water: BaseGeometry
    countries: dict[str, Polygon]
    features: list[Feature]

    @property
    def bounds(self) -> BaseGeometry:
        return shapely.union_all(list(self.countries.values()))

    def find_country_code(self, point: Point) -> str:
        return min(self.countries, key=lambda code: self.countries[code].distance(point))


def build_geography() -> Geography:
    random = Random("geography")
    islands = shapely.union_all([_build_shore(shore, random) for shore in ISLANDS.values()])
    upper_lake = _build_shore(UPPER_LAKE_SHORE, random).difference(islands)
    lower_lake = _build_shore(LOWER_LAKE_SHORE, random).difference(islands)
    lakes = upper_lake.union(lower_lake)
    (seerhein,) = list_polygons(build_spline(parse_points(SEERHEIN)).buffer(65))
    countries = _build_countries()

    features: list[Feature] = [Area(seerhein, {"natural": "water", "water": "river"})]
    for name, lake in (("Bodensee", upper_lake), ("Untersee", lower_lake)):
        polygon = max(list_polygons(lake), key=lambda part: part.area)
        features.append(Area(polygon, {"natural": "water", "water": "lake", "name": name}))
    river_lines = []
    for name, course in RIVERS.items():
        points = displace_midpoints(parse_points(course), random, amplitude=0.17, min_length_m=900)
        river_lines.append(build_spline(points, step_m=70))
        features.append(Way(river_lines[-1], {"waterway": "river", "name": name}))
    for code, polygon in countries.items():
        features.append(Area(polygon, _build_boundary_tags(code)))
    for border in (BORDER_DE_CH, BORDER_DE_AT, BORDER_AT_CH):
        border_tags = {"boundary": "administrative", "admin_level": "2"}
        features.append(Way(LineString(parse_points(border)), border_tags))
    features.append(Node(project((47.695, 9.062)), {"place": "island", "name": "Reichenau"}))

    water = shapely.union_all([lakes, seerhein, *(line.buffer(12) for line in river_lines)])
    return Geography(lakes, water, countries, features)


def _build_shore(shore: str, random: Random) -> Polygon:
    points = parse_points(shore)
    ring = displace_midpoints([*points, points[0]], random, amplitude=0.09, min_length_m=450)
    return Polygon(build_spline(ring, step_m=50).simplify(1.5).coords)


def _build_countries() -> dict[str, Polygon]:
    de_ch, de_at, at_ch = map(parse_points, (BORDER_DE_CH, BORDER_DE_AT, BORDER_AT_CH))
    return {
        "DE": Polygon([*de_ch, *parse_points("47.90,8.80 47.90,10.0"), *reversed(de_at)]),
        "AT": Polygon([*de_at, project((47.30, 10.0)), *reversed(at_ch)]),
        "CH": Polygon([*at_ch, project((47.30, 8.80)), *reversed(de_ch)]),
    }


def _build_boundary_tags(country_code: str) -> dict[str, str]:
    name, english_name = COUNTRY_NAMES[country_code]
    return {
        "boundary": "administrative",
        "admin_level": "2",
        "name": name,
        "name:en": english_name,
        "ISO3166-1": country_code,
        "ISO3166-1:alpha2": country_code,
    }
