"""Roads between the towns, the car ferry and the lakeside cycle path."""

from itertools import combinations
from random import Random

import shapely
from shapely import LineString, Point
from shapely.geometry.base import BaseGeometry

from dev.demo.region.features import Tags, Way
from dev.demo.region.geography import Geography
from dev.demo.region.geometry import (
    build_spline,
    displace_midpoints,
    list_lines,
    list_polygons,
    parse_points,
)
from dev.demo.region.towns import TOWNS

KONSTANZ_PIER, MEERSBURG_PIER = "47.6825,9.2100", "47.6945,9.2665"
TOLL_ROAD_NAME = "Bödele-Mautstraße"

# Reference, highway class and course. A course lists town names and `lat,lng` pairs.
MAIN_ROADS = [
    (
        "B 33",
        "primary",
        "Singen > Radolfzell > 47.742,9.015 > Allensbach > 47.690,9.140 > Konstanz",
    ),
    ("L 220", "primary", f"Konstanz > 47.675,9.195 > {KONSTANZ_PIER}"),
    ("L 222", "primary", "Konstanz > 47.6640,9.1775 > 47.6603,9.1758 > 47.654,9.173 > Kreuzlingen"),
    ("L 221", "secondary", "47.690,9.140 > 47.676,9.160 > 47.665,9.165 > 47.6603,9.1758"),
    ("B 33n", "primary", f"{MEERSBURG_PIER} > Meersburg > Markdorf > Oberteuringen > Ravensburg"),
    ("B 34", "primary", "Radolfzell > 47.79,8.99 > 47.824,9.025 > Ludwigshafen"),
    (
        "B 31",
        "primary",
        "Stockach > Ludwigshafen > Sipplingen > Überlingen > Uhldingen > Meersburg > Hagnau"
        " > Immenstaad > 47.674,9.415 > Friedrichshafen > 47.630,9.535 > Kressbronn > Wasserburg"
        " > Lindau",
    ),
    ("B 12", "primary", "Lindau > 47.580,9.735 > Hergensweiler > Lindenberg"),
    ("B 32", "primary", "47.88,9.60 > Ravensburg > 47.735,9.72 > Wangen im Allgäu > Lindenberg"),
    ("B 467", "primary", "Kressbronn > Tettnang > 47.73,9.605 > Ravensburg"),
    ("L 329", "secondary", "Friedrichshafen > Meckenbeuren > 47.73,9.605"),
    ("L 333", "secondary", "Friedrichshafen > Tettnang > Neukirch > Wangen im Allgäu"),
    ("L 207", "secondary", "Überlingen > Salem > Markdorf > Friedrichshafen"),
    ("L 195", "secondary", "Überlingen > Owingen > 47.88,9.20"),
    ("L 219", "secondary", "Konstanz > 47.690,9.183 > Litzelstetten > Dettingen > Radolfzell"),
    ("L 190", "primary", "Lindau > 47.551,9.722 > Lochau > Bregenz > Dornbirn > Hohenems"),
    ("L 202", "primary", "Bregenz > Hard > St. Margrethen"),
    ("L 204", "primary", "Dornbirn > Lustenau > St. Margrethen"),
    ("L 200", "secondary", "Dornbirn > 47.445,9.775 > Alberschwende > Egg > Schwarzenberg"),
    ("L 48", "secondary", "Dornbirn > 47.418,9.80 > Schwarzenberg"),
    (
        "13",
        "primary",
        "Steckborn > 47.670,9.025 > Ermatingen > 47.655,9.135 > Kreuzlingen > Münsterlingen"
        " > Güttingen > Romanshorn > 47.538,9.385 > Arbon > Rorschach > 47.480,9.565"
        " > St. Margrethen > 47.41,9.60 > Altstätten",
    ),
    ("14", "primary", "Frauenfeld > Weinfelden > Sulgen > Amriswil > Romanshorn"),
    ("7", "primary", "Wil > Gossau > St. Gallen > 47.445,9.44 > Rorschach"),
    ("16", "secondary", "Kreuzlingen > 47.61,9.16 > Weinfelden > Wil"),
    ("1", "secondary", "Steckborn > Müllheim > Weinfelden"),
    ("451", "secondary", "Amriswil > 47.49,9.35 > St. Gallen > Appenzell"),
    ("470", "secondary", "Sulgen > Bischofszell > Gossau"),
    ("463", "secondary", "St. Gallen > Trogen > Altstätten > Hohenems"),
]
EXTRA_TAGS: dict[str, Tags] = {
    "L 48": {"name": TOLL_ROAD_NAME, "toll": "yes", "charge": "4.50 EUR"},
}
CURVE_AMPLITUDES = {"primary": 0.05, "secondary": 0.08, "tertiary": 0.13}
SHORE_CLEARANCE_M = 110


def build_main_roads(geography: Geography) -> list[Way]:
    shore_zone = geography.lakes.buffer(SHORE_CLEARANCE_M)
    shapely.prepare(shore_zone)
    roads = [
        Way(
            _build_course(parse_course(course), highway, shore_zone, Random(ref)),
            {"highway": highway, "ref": ref, **EXTRA_TAGS.get(ref, {})},
        )
        for ref, highway, course in MAIN_ROADS
    ]
    return roads + _build_country_lanes(roads, geography.lakes, shore_zone)


def parse_course(course: str) -> list[Point]:
    return [
        TOWNS[stop].centre if stop in TOWNS else parse_points(stop)[0]
        for stop in course.split(" > ")
    ]


def build_ferry() -> Way:
    course = f"{KONSTANZ_PIER} 47.6855,9.222 47.690,9.252 {MEERSBURG_PIER}"
    tags = {
        "route": "ferry",
        "name": "Autofähre Konstanz–Meersburg",  # noqa: RUF001
        "duration": "00:15",
        **dict.fromkeys(("motor_vehicle", "motorcar", "bicycle", "foot"), "yes"),
    }
    return Way(build_spline(parse_points(course), step_m=200), tags, is_grade_separated=True)


def build_lakeside_path(geography: Geography) -> list[Way]:
    tags = {"highway": "cycleway", "foot": "yes", "name": "Bodensee-Radweg", "surface": "asphalt"}
    return [
        Way(line, tags)
        for zone in list_polygons(geography.lakes.buffer(30).simplify(3))
        for line in list_lines(LineString(zone.exterior.coords[:-1]))
    ]


def _build_course(
    stops: list[Point], highway: str, shore_zone: BaseGeometry, random: Random
) -> LineString:
    points = displace_midpoints(
        stops, random, amplitude=CURVE_AMPLITUDES[highway], min_length_m=650
    )
    shoreline = shore_zone.boundary
    points_on_land = [
        shoreline.interpolate(shoreline.project(point))
        if point not in stops and shore_zone.contains(point)
        else point
        for point in points
    ]
    return build_spline(points_on_land)


def _build_country_lanes(
    roads: list[Way], lakes: BaseGeometry, shore_zone: BaseGeometry
) -> list[Way]:
    """Join neighbouring towns (the Gabriel graph) that no main road joins already."""
    corridors = shapely.union_all([road.line.buffer(900) for road in roads])
    centres = [town.centre for town in TOWNS.values()]
    centre_index = shapely.STRtree(centres)
    lanes = []
    for start, end in combinations(centres, 2):
        chord = LineString([start, end])
        if (
            centre_index.query(chord.centroid, "dwithin", chord.length * 0.47).size == 0
            and not chord.intersects(lakes)
            and chord.difference(corridors).length > 0.3 * chord.length
        ):
            line = _build_course([start, end], "tertiary", shore_zone, Random(chord.wkt))
            lanes.append(Way(line, {"highway": "tertiary"}))
    return lanes
