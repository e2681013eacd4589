"""A town's outline, districts, street grids and parks."""

import math
from collections.abc import Iterator
from dataclasses import dataclass
from itertools import groupby, pairwise
from random import Random

import numpy as np
import shapely
from shapely import LineString, Polygon
from shapely.geometry.base import BaseGeometry

from dev.demo.region.features import Area, Way
from dev.demo.region.geography import Geography
from dev.demo.region.geometry import build_irregular_polygon, list_lines, list_polygons
from dev.demo.region.street_names import generate_street_names
from dev.demo.region.towns import TOWNS, Town

DISTRICT_AREA_M2 = 650_000
PARK_NAMES = ("Stadtgarten", "Bürgerpark", "Rosengarten", "Schlosspark", "Lindenanlage")


@dataclass(frozen=True)
class TownPlan:
    town: Town
    country_code: str
    outline: BaseGeometry
    streets: list[Way]
    parks: list[Area]
    land_use: list[Area]
    unused_street_names: Iterator[str]


def build_town_plans(
    geography: Geography, main_roads: list[Way], motorway_ways: list[Way]
) -> list[TownPlan]:
    road_lines = shapely.union_all([road.line for road in main_roads])
    occupied = shapely.union_all(
        [geography.water.buffer(30), *(way.line.buffer(45) for way in motorway_ways)]
    )
    plans = []
    for town in TOWNS.values():
        random = Random(town.name)
        country_code = geography.find_country_code(town.centre)
        outline = (
            build_irregular_polygon(town.centre, town.radius_m * 1.1, random)
            .intersection(geography.countries[country_code].buffer(-20))
            .difference(occupied)
        )
        occupied = occupied.union(outline)
        plans.append(_build_town_plan(town, country_code, outline, road_lines, random))
    return plans


def _build_town_plan(
    town: Town, country_code: str, outline: BaseGeometry, road_lines: BaseGeometry, random: Random
) -> TownPlan:
    names = generate_street_names(random, country_code)
    local_roads = road_lines.intersection(outline.envelope.buffer(50))
    collectors = _build_collector_lines(town, outline, random)
    dividers = shapely.union_all([outline.boundary, local_roads, *collectors])
    districts = [
        district
        for district in list_polygons(shapely.polygonize(list_lines(dividers)), 8_000)
        if outline.contains(district.representative_point())
    ]

    streets = [
        Way(line, {"highway": "tertiary", "name": next(names), "maxspeed": "50"})
        for collector in collectors
        for line in list_lines(collector.intersection(outline), min_length_m=60)
    ]
    parks: list[Area] = []
    land_use = [Area(part, {"landuse": "residential"}) for part in list_polygons(outline, 8_000)]
    for district in districts:
        is_central = district.centroid.distance(town.centre) < 0.7 * town.radius_m
        has_park_size = district.area < 150_000 and not district.buffer(-55).is_empty
        if has_park_size and len(parks) < min(len(collectors), len(PARK_NAMES)):
            parks.append(Area(district, {"leisure": "park", "name": PARK_NAMES[len(parks)]}))
            streets += [
                Way(line, {"highway": "footway"}) for line in _build_grid(district, 75, random)
            ]
            continue
        is_industrial = bool(collectors) and not is_central and random.random() < 0.15
        if is_industrial:
            land_use.append(Area(district, {"landuse": "industrial"}))
        spacing_m = 170 if is_industrial else random.uniform(85, 100 if is_central else 125)
        streets += [
            Way(line, {"highway": "residential", "name": next(names), "maxspeed": "30"})
            for line in _build_grid(district, spacing_m, random)
        ]
    return TownPlan(town, country_code, outline, streets, parks, land_use, names)


def _build_collector_lines(town: Town, outline: BaseGeometry, random: Random) -> list[LineString]:
    """Return a ring road and radial streets that divide a large town into districts."""
    if outline.area < 2 * DISTRICT_AREA_M2:
        return []
    ring = build_irregular_polygon(town.centre, town.radius_m * 0.62, random)
    smooth_ring = ring.buffer(250).buffer(-450).buffer(200).simplify(2)
    lines = list_lines(smooth_ring.boundary)
    radial_count = round(outline.area / DISTRICT_AREA_M2 / 1.5)
    for index in range(radial_count):
        fraction = (index + random.uniform(0, 0.6)) / radial_count
        start = lines[0].interpolate(fraction, normalized=True)
        angle = math.atan2(start.y - town.centre.y, start.x - town.centre.x)
        curvature = random.uniform(-0.3, 0.3) / town.radius_m
        lengths = np.linspace(-1, town.radius_m, 25)
        angles = angle + curvature * lengths
        lines.append(
            LineString(
                np.column_stack(
                    [start.x + lengths * np.cos(angles), start.y + lengths * np.sin(angles)]
                )
            )
        )
    return lines


def _build_grid(district: Polygon, spacing_m: float, random: Random) -> list[LineString]:
    """Fill `district` with a warped grid that follows its longest side and has random gaps."""
    corners = shapely.get_coordinates(district.minimum_rotated_rectangle)
    along = max(np.diff(corners, axis=0), key=lambda side: round(float(np.hypot(*side)), 3))
    half_size_m = float(np.hypot(*along)) * 0.75
    along = along / np.hypot(*along)
    across = np.array([-along[1], along[0]])
    origin = shapely.get_coordinates(district.centroid)[0]
    warp_m, wavelength_m = random.uniform(8, 38), random.uniform(170, 300)

    def transform(grid_path: LineString) -> LineString:
        coordinates = shapely.get_coordinates(grid_path.segmentize(45))
        warped = coordinates + warp_m * np.sin(coordinates[:, ::-1] / wavelength_m + (0, 1))
        return LineString(origin + warped @ np.array([along, across]))

    def build_offsets(step_m: float) -> list[float]:
        offsets = np.arange(-half_size_m, half_size_m + step_m, step_m)
        return [offset + random.uniform(-0.15, 0.15) * step_m for offset in offsets]

    columns, rows = build_offsets(spacing_m * 1.55), build_offsets(spacing_m)
    grid_lines = [[(u, v) for u in columns] for v in rows]
    grid_lines += [[(u, v) for v in rows] for u in columns]
    interior = district.buffer(-28)
    streets = []
    for grid_line in grid_lines:
        for is_built, run in groupby(pairwise(grid_line), lambda _: random.random() > 0.14):
            vertices = [vertex for segment in run for vertex in segment]
            if not is_built:
                continue
            curve = transform(LineString(vertices))
            streets += [
                line
                for line in list_lines(curve.intersection(district), min_length_m=55)
                # A street that runs beside the district's edge would duplicate the road there.
                if line.intersection(interior).length > 0.55 * line.length
            ]
    return streets
