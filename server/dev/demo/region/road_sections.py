"""Splits roads where their tags change: town limits, restrictions and roundabouts."""

from dataclasses import replace

import shapely
from shapely import LineString
from shapely.geometry.base import BaseGeometry

from dev.demo.region.features import Tags, Way
from dev.demo.region.geography import Geography
from dev.demo.region.geometry import LatLng, list_lines, project, slice_line
from dev.demo.region.town_plans import TownPlan
from dev.demo.region.towns import TOWNS

# Road reference, a position near the section, its length in metres and its extra tags.
SPECIAL_SECTIONS: list[tuple[str, LatLng, float, Tags]] = [
    ("L 207", (47.772, 9.255), 40, {"maxheight": "2.8"}),
    ("L 333", (47.665, 9.645), 80, {"maxweight": "2.8", "bridge": "yes", "layer": "1"}),
    ("L 222", (47.6662, 9.1785), 190, {"bridge": "yes", "layer": "1", "name": "Rheinbrücke"}),
]
ROUNDABOUT_TOWN_NAMES = (
    *("Konstanz", "Kreuzlingen", "Friedrichshafen", "Meersburg", "Markdorf", "Tettnang"),
    *("Überlingen", "Ravensburg", "Dornbirn", "Romanshorn", "Weinfelden", "Allensbach"),
)
ROUNDABOUT_RADIUS_M = 24
RURAL_SPEED_LIMITS = {"primary": "100", "secondary": "80", "tertiary": "60"}
SWISS_RURAL_SPEED_LIMITS = {**RURAL_SPEED_LIMITS, "primary": "80"}


def split_at_town_limits(road: Way, plans: list[TownPlan], geography: Geography) -> list[Way]:
    """Give `road` a street name and 50 km/h inside each town, and a rural limit outside."""
    sections = []
    rural_part: BaseGeometry = shapely.multilinestrings([road.line])
    for plan in plans:
        if not plan.outline.envelope.intersects(road.line):
            continue
        # The buffers close the gaps that rivers and motorways cut into the outline.
        town_limits = plan.outline.buffer(120).buffer(-110)
        for line in list_lines(shapely.line_merge(rural_part.intersection(town_limits))):
            tags = {"name": next(plan.unused_street_names), **road.tags, "maxspeed": "50"}
            if road.tags["highway"] == "primary":
                tags["lanes"] = "2"
            sections.append(Way(line, tags))
        rural_part = rural_part.difference(town_limits)
    for line in list_lines(rural_part):
        is_swiss = geography.find_country_code(line.centroid) == "CH"
        limits = SWISS_RURAL_SPEED_LIMITS if is_swiss else RURAL_SPEED_LIMITS
        sections.append(Way(line, {**road.tags, "maxspeed": limits[road.tags["highway"]]}))
    return sections


def insert_special_sections(roads: list[Way]) -> list[Way]:
    roads = list(roads)
    for ref, position, length_m, tags in SPECIAL_SECTIONS:
        point = project(position)
        road = min(
            (road for road in roads if road.tags.get("ref") == ref),
            key=lambda road: road.line.distance(point),
        )
        start_m = road.line.project(point) - length_m / 2
        end_m = start_m + length_m
        roads.remove(road)
        roads += [
            Way(slice_line(road.line, 0, start_m), road.tags),
            Way(slice_line(road.line, start_m, end_m), road.tags | tags),
            Way(slice_line(road.line, end_m, road.line.length), road.tags),
        ]
    return roads


def insert_roundabouts(roads: list[Way]) -> list[Way]:
    discs = [TOWNS[name].centre.buffer(ROUNDABOUT_RADIUS_M, 6) for name in ROUNDABOUT_TOWN_NAMES]
    all_discs = shapely.union_all(discs)
    shapely.prepare(all_discs)
    result = []
    for road in roads:
        if all_discs.intersects(road.line):
            parts = list_lines(road.line.difference(all_discs))
            result += [replace(road, line=part) for part in parts]
        else:
            result.append(road)
    tags = {"highway": "primary", "junction": "roundabout", "maxspeed": "30"}
    # Shapely's buffer rings run clockwise; right-hand traffic circulates anticlockwise.
    return result + [Way(LineString(disc.boundary.coords[::-1]), tags) for disc in discs]
