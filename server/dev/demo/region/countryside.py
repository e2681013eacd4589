"""Woods, meadows, orchards and the lanes between them."""

from random import Random

import shapely
from shapely import MultiPoint, Point
from shapely.geometry.base import BaseGeometry

from dev.demo.region.features import Area, Way
from dev.demo.region.geography import Geography
from dev.demo.region.geometry import (
    build_irregular_polygon,
    build_spline,
    displace_midpoints,
    list_lines,
    list_polygons,
)

# Tag value, patch count and the range of patch radii in metres.
LAND_COVERS = (
    ("forest", 800, (180, 1500)),
    ("meadow", 420, (250, 700)),
    ("orchard", 220, (150, 420)),
)
LANE_CELL_COUNT = 620


def build_land_cover(geography: Geography, built_up_area: BaseGeometry) -> list[Area]:
    random = Random("land cover")
    free_land = geography.bounds.difference(geography.water.union(built_up_area).buffer(45, 2))
    areas = []
    for land_use, patch_count, (min_radius_m, max_radius_m) in LAND_COVERS:
        patches = [
            build_irregular_polygon(
                centre, random.triangular(min_radius_m, max_radius_m, min_radius_m), random
            )
            for centre in _sample_points(geography.bounds, patch_count, random)
        ]
        # Growing and shrinking merges neighbouring patches into larger, branching shapes.
        cover = shapely.union_all(patches).buffer(320, 3).buffer(-340, 3).simplify(12)
        cover = cover.intersection(free_land)
        free_land = free_land.difference(cover)
        areas += [Area(part, {"landuse": land_use}) for part in list_polygons(cover, 30_000)]
    return areas


def build_farm_lanes(
    geography: Geography, built_up_area: BaseGeometry, roads: list[Way]
) -> list[Way]:
    """Return slow lanes and footpaths along the edges of a random Voronoi diagram."""
    random = Random("farm lanes")
    seeds = MultiPoint(_sample_points(geography.bounds, LANE_CELL_COUNT, random))
    open_land = geography.bounds.difference(geography.lakes.buffer(200)).difference(built_up_area)
    shapely.prepare(open_land)
    # A lane across one of these would bypass its toll, restriction or grade separation.
    protected_roads = shapely.STRtree(
        [
            road.line
            for road in roads
            if road.is_grade_separated or road.tags.keys() & {"toll", "maxheight", "maxweight"}
        ]
    )
    lanes = []
    for edge in list_lines(shapely.voronoi_polygons(seeds, only_edges=True).normalize()):
        ends = [Point(vertex) for vertex in edge.coords]
        points = displace_midpoints(ends, random, amplitude=0.14, min_length_m=450)
        line = build_spline(points, step_m=70)
        if open_land.contains(line) and protected_roads.query(line, "dwithin", 60).size == 0:
            is_path = random.random() < 0.25
            tags = {"highway": "path"} if is_path else {"highway": "unclassified", "maxspeed": "40"}
            lanes.append(Way(line, tags))
    return lanes


def _sample_points(bounds: BaseGeometry, point_count: int, random: Random) -> list[Point]:
    west, south, east, north = bounds.bounds
    return [
        Point(random.uniform(west, east), random.uniform(south, north)) for _ in range(point_count)
    ]
