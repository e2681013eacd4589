"""Finds what lies near a route: coarsely in the database, then exactly in memory."""

from collections.abc import Sequence
from dataclasses import dataclass

import numpy as np
import shapely
from geoalchemy2 import WKBElement
from sqlalchemy import (
    ARRAY,
    ColumnElement,
    LargeBinary,
    bindparam,
    false,
    func,
    literal_column,
    select,
)
from sqlalchemy.orm import InstrumentedAttribute

from wayfill.routing.geometry import EARTH_RADIUS_M, FloatArray, IndexArray
from wayfill.routing.route import Route

CORRIDOR_RADIUS_M = 2000
METRES_PER_DEGREE = EARTH_RADIUS_M * np.pi / 180

# An index scan serves a short piece with few vertices well, and a whole route not at all.
COARSE_TOLERANCE_DEGREES = 0.002
COARSE_RADIUS_M = CORRIDOR_RADIUS_M + 250
MAX_COARSE_SEGMENT_DEGREES = 0.05
SEGMENTS_PER_PIECE = 6

FINE_TOLERANCE_DEGREES = 3e-5
SEGMENTS_PER_BATCH = 64

PIECES = (
    select(literal_column("ST_GeogFromWKB(wkb)").label("line"))
    .select_from(func.unnest(bindparam("pieces", type_=ARRAY(LargeBinary))).alias("wkb"))
    .cte("pieces")
    .prefix_with("MATERIALIZED")
)


@dataclass(frozen=True)
class CorridorPositions:
    """The points within the corridor, in route order."""

    indexes: IndexArray
    distances_along_m: FloatArray
    distances_from_route_m: FloatArray


def build_corridor_condition(location: InstrumentedAttribute[WKBElement]) -> ColumnElement[bool]:
    """Return the condition for joining `PIECES`, whose parameter `split_into_pieces` provides.

    It measures on a sphere, and admits some rows beyond `CORRIDOR_RADIUS_M`.
    """
    return func.ST_DWithin(location, PIECES.c.line, COARSE_RADIUS_M, false())


def split_into_pieces(lines: Sequence[FloatArray]) -> list[bytes]:
    """Return short, simplified parts of `lines` as WKB."""
    pieces: list[bytes] = []
    for line in lines:
        simplified = simplify_line(line, COARSE_TOLERANCE_DEGREES, MAX_COARSE_SEGMENT_DEGREES)
        pieces += [
            shapely.LineString(simplified[start : start + SEGMENTS_PER_PIECE + 1]).wkb
            for start in range(0, len(simplified) - 1, SEGMENTS_PER_PIECE)
        ]
    return list(dict.fromkeys(pieces))


def simplify_line(points: FloatArray, tolerance: float, max_segment_length: float) -> FloatArray:
    """Simplify rows of (longitude, latitude). A third column is kept."""
    line = shapely.simplify(shapely.LineString(points), tolerance, preserve_topology=False)
    if line.length == 0:
        return points[[0, -1]]
    return shapely.get_coordinates(line.segmentize(max_segment_length), include_z=line.has_z)


def locate_in_corridor(route: Route, points: FloatArray) -> CorridorPositions:
    """Project `points` on the route, and keep those within `CORRIDOR_RADIUS_M`."""
    offsets_m = np.full(len(points), np.inf)
    along_m = np.zeros(len(points))
    measured_line = np.column_stack((route.coordinates, route.distances_m))
    line = simplify_line(measured_line, FINE_TOLERANCE_DEGREES, MAX_COARSE_SEGMENT_DEGREES)
    scales = np.column_stack((np.cos(np.radians(points[:, 1])), np.ones(len(points))))
    margins = CORRIDOR_RADIUS_M / METRES_PER_DEGREE / scales
    lower_corners, upper_corners = points - margins, points + margins
    for start in range(0, len(line) - 1, SEGMENTS_PER_BATCH):
        batch = line[start : start + SEGMENTS_PER_BATCH + 1]
        overlaps = (upper_corners >= batch[:, :2].min(0)) & (lower_corners <= batch[:, :2].max(0))
        indexes = np.flatnonzero(overlaps[:, 0] & overlaps[:, 1])
        batch_offsets_m, batch_along_m = project_points(points[indexes], batch)
        is_closer = batch_offsets_m < offsets_m[indexes]
        offsets_m[indexes[is_closer]] = batch_offsets_m[is_closer]
        along_m[indexes[is_closer]] = batch_along_m[is_closer]
    inside = np.flatnonzero(offsets_m <= CORRIDOR_RADIUS_M)
    inside = inside[np.lexsort((offsets_m[inside], along_m[inside]))]
    return CorridorPositions(inside, along_m[inside], offsets_m[inside])


def project_points(points: FloatArray, line: FloatArray) -> tuple[FloatArray, FloatArray]:
    """Return each point's distance to `line`, and the line's third column at the nearest spot."""
    x = (line[:, 0] - points[:, :1]) * np.cos(np.radians(points[:, 1:]))
    y = line[:, 1] - points[:, 1:]
    dx, dy = np.diff(x), np.diff(line[:, 1])
    x, y = x[:, :-1], y[:, :-1]
    fractions = np.clip(-(x * dx + y * dy) / np.maximum(dx * dx + dy * dy, 1e-20), 0, 1)
    squared_offsets = (x + fractions * dx) ** 2 + (y + fractions * dy) ** 2
    rows, nearest = np.arange(len(points)), squared_offsets.argmin(axis=1)
    measures = line[nearest, 2] + fractions[rows, nearest] * np.diff(line[:, 2])[nearest]
    return np.sqrt(squared_offsets[rows, nearest]) * METRES_PER_DEGREE, measures


def select_evenly(distances_along_m: FloatArray, costs: FloatArray, limit: int) -> IndexArray:
    """Return at most `limit` indexes, ascending: the lowest cost of each stretch comes first."""
    if len(costs) <= limit:
        return np.arange(len(costs))
    stretches = (distances_along_m * limit // (distances_along_m.max() + 1)).astype(np.intp)
    order = np.lexsort((costs, stretches))
    ranks = np.arange(len(order)) - np.searchsorted(stretches[order], stretches[order])
    return np.sort(order[np.lexsort((costs[order], ranks))[:limit]])
