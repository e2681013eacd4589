"""Dual carriageways with diamond interchanges, lane tags, a tunnel and service areas."""

from dataclasses import dataclass
from itertools import pairwise

import numpy as np
import shapely
from shapely import LineString, Point

from dev.demo.region.features import Node, Tags, Way
from dev.demo.region.geography import Geography
from dev.demo.region.geometry import build_spline, get_offset_point, project, slice_line
from dev.demo.region.main_roads import parse_course
from dev.demo.region.towns import TOWNS

# Reference and course. An end that is also a point of a main road joins that road.
MOTORWAYS = {
    "A 96": "47.86,9.97 > 47.76,9.87 > 47.69,9.79 > 47.62,9.735 > 47.585,9.722 > 47.558,9.748"
    " > 47.535,9.772 > 47.505,9.778 > 47.475,9.755 > 47.445,9.715 > 47.405,9.700 > 47.37,9.660"
    " > 47.32,9.625",
    "A1": "47.47,8.82 > 47.445,9.04 > 47.432,9.24 > 47.447,9.36 > 47.468,9.43 > 47.458,9.495"
    " > 47.466,9.56 > 47.438,9.612 > 47.405,9.630 > 47.36,9.575 > 47.32,9.545",
    "A7": "47.655,9.135 > 47.630,9.115 > 47.615,9.05 > 47.590,8.98 > 47.578,8.90 > 47.55,8.82",
    "A 98": "47.79,8.82 > 47.815,8.93 > 47.835,9.01 > 47.838,9.08 > 47.80,9.14 > 47.785,9.21",
    "B 30": "47.674,9.415 > 47.692,9.47 > 47.725,9.525 > 47.765,9.570 > 47.81,9.585 > 47.88,9.65",
}
AUSTRIAN_REFS = {"A 96": "A14"}
SPEED_LIMITS = {"DE": "130", "AT": "130", "CH": "120"}
TUNNEL_NAME = "Pfändertunnel"
TUNNEL_PORTALS = ((47.530, 9.774), (47.487, 9.767))
SERVICE_AREAS = {"A 96": ("Argental", (47.640, 9.750)), "A1": ("Thurau", (47.440, 9.140))}

CARRIAGEWAY_OFFSET_M = 11
RAMP_LENGTH_M = 420
EXIT_LANE_LENGTH_M = 300
MIN_INTERCHANGE_SPACING_M = 1700


@dataclass(frozen=True)
class Interchange:
    name: str
    number: int
    crossing: Point
    road: Way


@dataclass(frozen=True)
class Motorways:
    carriageways: dict[str, tuple[LineString, LineString]]
    ways: list[Way]
    exits: list[Node]
    # Name and position of each service area's forecourt, one per direction.
    forecourts: list[tuple[str, Point]]


def build_motorways(main_roads: list[Way], geography: Geography) -> Motorways:
    motorways = Motorways({}, [], [], [])
    for ref, course in MOTORWAYS.items():
        centre_line = build_spline(parse_course(course), step_m=80)
        interchanges = _find_interchanges(centre_line, main_roads)
        carriageways = _build_carriageway(centre_line), _build_carriageway(centre_line.reverse())
        motorways.carriageways[ref] = carriageways
        for carriageway in carriageways:
            motorways.ways.extend(_split_carriageway(ref, carriageway, interchanges, geography))
            for interchange in interchanges:
                exit_ramp, entry_ramp = _build_ramps(ref, carriageway, interchange)
                motorways.ways.extend([exit_ramp, entry_ramp])
                motorways.exits.append(_build_exit_node(exit_ramp, interchange))
            if ref in SERVICE_AREAS:
                name, position = SERVICE_AREAS[ref]
                distance_m = carriageway.project(project(position))
                motorways.ways.append(_build_service_road(carriageway, distance_m))
                motorways.forecourts.append((name, get_offset_point(carriageway, distance_m, 25)))
    return motorways


def _build_carriageway(centre_line: LineString) -> LineString:
    """Offset `centre_line` to the right. Both directions share the two end points."""
    distances = np.linspace(0, centre_line.length, round(centre_line.length / 80))[1:-1]
    points = [get_offset_point(centre_line, d, CARRIAGEWAY_OFFSET_M).coords[0] for d in distances]
    return LineString([centre_line.coords[0], *points, centre_line.coords[-1]])


def _find_interchanges(centre_line: LineString, main_roads: list[Way]) -> list[Interchange]:
    """Return an interchange at each crossing with room for ramps, major roads first."""
    portals = [centre_line.project(project(portal)) for portal in TUNNEL_PORTALS]
    occupied_distances = [-600.0, centre_line.length + 600]
    crossings = []
    for road in main_roads:
        for crossing in shapely.get_parts(centre_line.intersection(road.line)):
            if crossing.is_empty:
                continue
            distance_m = centre_line.project(crossing)
            is_near_tunnel = portals[0] - 800 < distance_m < portals[1] + 800
            gap_m = min(abs(distance_m - other) for other in occupied_distances)
            if gap_m > MIN_INTERCHANGE_SPACING_M and not is_near_tunnel:
                occupied_distances.append(distance_m)
                crossings.append((distance_m, crossing, road))
    return [
        Interchange(_find_nearest_town_name(crossing), number, crossing, road)
        for number, (_, crossing, road) in enumerate(sorted(crossings, key=lambda c: c[0]), 1)
    ]


def _find_nearest_town_name(point: Point) -> str:
    return min(TOWNS.values(), key=lambda town: town.centre.distance(point) / town.radius_m).name


def _split_carriageway(
    ref: str, carriageway: LineString, interchanges: list[Interchange], geography: Geography
) -> list[Way]:
    """Split `carriageway` wherever its tags change: exit lanes, the tunnel and borders."""
    exit_distances = [carriageway.project(i.crossing) - RAMP_LENGTH_M for i in interchanges]
    exit_lanes = [(distance - EXIT_LANE_LENGTH_M, distance) for distance in exit_distances]
    portals = [project(portal) for portal in TUNNEL_PORTALS]
    tunnel = sorted(carriageway.project(p) for p in portals if carriageway.distance(p) < 1000)
    border_points = shapely.points(
        shapely.get_coordinates(carriageway.intersection(geography.countries["AT"].boundary))
    )
    breaks = {0, carriageway.length, *tunnel, *np.ravel(exit_lanes)}
    breaks.update(np.ravel(shapely.line_locate_point(carriageway, border_points)))

    ways = []
    for start_m, end_m in pairwise(sorted(breaks)):
        middle_m = (start_m + end_m) / 2
        tags = _build_carriageway_tags(
            ref, geography.find_country_code(carriageway.interpolate(middle_m))
        )
        if any(lane_start < middle_m < lane_end for lane_start, lane_end in exit_lanes):
            tags |= {"lanes": "3", "turn:lanes": "through|through|slight_right"}
        if tunnel and tunnel[0] < middle_m < tunnel[1]:
            tags |= {"tunnel": "yes", "layer": "-1", "name": TUNNEL_NAME, "maxspeed": "100"}
        ways.append(Way(slice_line(carriageway, start_m, end_m), tags, is_grade_separated=True))
    return ways


def _build_carriageway_tags(ref: str, country_code: str) -> Tags:
    return {
        "highway": _get_highway_class(ref),
        "ref": AUSTRIAN_REFS[ref] if country_code == "AT" else ref,
        "oneway": "yes",
        "lanes": "2",
        "maxspeed": SPEED_LIMITS[country_code],
        "motorroad": "yes",
        # As in real data, Austrian vignette roads are tagged as tolled and Swiss ones are not.
        **({"toll": "yes"} if country_code == "AT" else {}),
    }


def _get_highway_class(ref: str) -> str:
    return "motorway" if ref.startswith("A") else "trunk"


def _build_ramps(ref: str, carriageway: LineString, interchange: Interchange) -> tuple[Way, Way]:
    distance_m = carriageway.project(interchange.crossing)
    road_line = interchange.road.line
    crossing_m = road_line.project(interchange.crossing)
    right_side = get_offset_point(carriageway, distance_m, 100)
    terminal = min(
        (road_line.interpolate(max(crossing_m + shift_m, 0)) for shift_m in (-120, 120)),
        key=right_side.distance,
    )

    def build_curve(direction: int) -> LineString:
        merge_point = carriageway.interpolate(distance_m + direction * RAMP_LENGTH_M)
        bend = get_offset_point(carriageway, distance_m + direction * RAMP_LENGTH_M * 0.55, 22)
        return build_spline([terminal, bend, merge_point], step_m=25)

    tags = {
        "highway": f"{_get_highway_class(ref)}_link",
        "oneway": "yes",
        "maxspeed": "60",
        "motorroad": "yes",
    }
    exit_tags = {"destination": interchange.name, "lanes": "2", "turn:lanes": "left|right"}
    return (
        Way(build_curve(-1).reverse(), tags | exit_tags, is_grade_separated=True),
        Way(build_curve(1), tags | {"lanes": "1"}, is_grade_separated=True),
    )


def _build_exit_node(exit_ramp: Way, interchange: Interchange) -> Node:
    tags = {
        "highway": "motorway_junction",
        "name": interchange.name,
        "ref": str(interchange.number),
    }
    return Node(Point(exit_ramp.line.coords[0]), tags)


def _build_service_road(carriageway: LineString, distance_m: float) -> Way:
    profile = ((-220, 0), (-90, 18), (90, 18), (220, 0))
    points = [get_offset_point(carriageway, distance_m + along, right) for along, right in profile]
    tags = {"highway": "service", "oneway": "yes", "maxspeed": "30"}
    return Way(build_spline(points, step_m=25), tags, is_grade_separated=True)
