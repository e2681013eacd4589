"""Turns separate lines into a network whose junctions are shared vertices."""

from collections import defaultdict
from dataclasses import replace

import shapely
from shapely import LineString

from dev.demo.region.features import Way

type Vertex = tuple[float, float]

SNAP_TOLERANCE_M = 0.5


def round_vertex(x: float, y: float) -> Vertex:
    """Return the vertex's identity: its coordinates rounded to decimetres."""
    return round(float(x), 1), round(float(y), 1)


def connect_ways(ways: list[Way]) -> list[Way]:
    """Insert a shared vertex at every junction, and drop ways outside the main network."""
    lines = [way.line for way in ways]
    index = shapely.STRtree(lines)
    junctions: dict[int, set[Vertex]] = defaultdict(set)

    for first, second in index.query(lines, "intersects").T:
        if first < second and not (
            ways[first].is_grade_separated or ways[second].is_grade_separated
        ):
            for x, y in shapely.get_coordinates(lines[first].intersection(lines[second])):
                junctions[first].add(round_vertex(x, y))
                junctions[second].add(round_vertex(x, y))

    for end_index in (0, -1):
        end_points = shapely.get_point(lines, end_index)
        for ending, touched in index.query(end_points, "dwithin", SNAP_TOLERANCE_M).T:
            if ending != touched and (
                ways[ending].is_grade_separated or not ways[touched].is_grade_separated
            ):
                junctions[touched].add(round_vertex(*lines[ending].coords[end_index]))

    return _keep_largest_component(
        [
            replace(way, line=LineString(vertices))
            for way_index, way in enumerate(ways)
            if len(vertices := _insert_vertices(way.line, junctions[way_index])) > 1
        ]
    )


def _insert_vertices(line: LineString, junctions: set[Vertex]) -> list[Vertex]:
    vertices = [round_vertex(x, y) for x, y in shapely.get_coordinates(line)]
    first, last = vertices[0], vertices[-1]
    interior = sorted({*vertices, *junctions} - {first, last})
    if not interior:
        return list(dict.fromkeys([first, last]))
    distances = shapely.line_locate_point(line, shapely.points(interior))
    return [first, *(vertex for _, vertex in sorted(zip(distances, interior, strict=True))), last]


def _keep_largest_component(ways: list[Way]) -> list[Way]:
    way_indexes_by_vertex: dict[tuple[float, ...], list[int]] = defaultdict(list)
    for way_index, way in enumerate(ways):
        for vertex in way.line.coords:
            way_indexes_by_vertex[vertex].append(way_index)

    seed_index = max(range(len(ways)), key=lambda way_index: ways[way_index].line.length)
    reached, pending = {seed_index}, [seed_index]
    while pending:
        for vertex in ways[pending.pop()].line.coords:
            neighbours = set(way_indexes_by_vertex[vertex]) - reached
            reached |= neighbours
            pending += neighbours
    return [way for way_index, way in enumerate(ways) if way_index in reached]
