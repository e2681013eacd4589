"""Finds what lies near a route: coarsely in the database, then exactly in memory."""

from collections.abc import Sequence
from dataclasses import dataclass
from math import ceil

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

from wayfill.geometry import EARTH_RADIUS_M
from wayfill.routing.geometry import FloatArray, IndexArray, expand_ranges
from wayfill.routing.route import Route

CORRIDOR_RADIUS_M = 2000
METRES_PER_DEGREE = EARTH_RADIUS_M * np.pi / 180

SAMPLE_SPACING_M = 400
MAX_BATCH_PAIR_COUNT = 100_000

# An index scan serves a short piece with few vertices well, and a whole route not at all.
PIECE_TOLERANCE_DEGREES = 0.003
MAX_PIECE_SEGMENT_DEGREES = 0.1
SEGMENTS_PER_PIECE = 4
COARSE_RADIUS_M = ceil(
    CORRIDOR_RADIUS_M + SAMPLE_SPACING_M / 2 + PIECE_TOLERANCE_DEGREES * METRES_PER_DEGREE
)

# The subquery hides the array's length from the planner, so PostgreSQL reuses one plan.
PIECES_PARAMETER = select(bindparam("pieces", type_=ARRAY(LargeBinary))).scalar_subquery()
PIECES = (
    select(literal_column("ST_GeogFromWKB(wkb)").label("line"))
    .select_from(func.unnest(PIECES_PARAMETER).alias("wkb"))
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


def split_into_pieces(routes: Sequence[Route]) -> list[bytes]:
    """Return short, simplified parts of `routes` as WKB."""
    pieces: list[bytes] = []
    for route in routes:
        line = shapely.LineString(sample_route(route))
        simplified = shapely.simplify(line, PIECE_TOLERANCE_DEGREES, preserve_topology=False)
        if simplified.length > 0:
            line = simplified.segmentize(MAX_PIECE_SEGMENT_DEGREES)
        pieces += encode_pieces(shapely.get_coordinates(line), SEGMENTS_PER_PIECE)
    return list(dict.fromkeys(pieces))


def encode_pieces(points: FloatArray, segments_per_piece: int) -> list[bytes]:
    """Return consecutive parts of the line through `points` as WKB."""
    starts = np.arange(0, len(points) - 1, segments_per_piece)[:, None]
    indexes = np.minimum(starts + np.arange(segments_per_piece + 1), len(points) - 1)
    return list(np.asarray(shapely.to_wkb(shapely.linestrings(points[indexes]))))


def sample_route(route: Route) -> FloatArray:
    """Return a point every `SAMPLE_SPACING_M` along the route, the last one at its end."""
    distances_m = np.arange(route.distance_m // SAMPLE_SPACING_M + 2) * SAMPLE_SPACING_M
    return route.interpolate_points(distances_m)


def locate_in_corridor(route: Route, points: FloatArray) -> CorridorPositions:
    """Project `points` on the route, and keep those within `CORRIDOR_RADIUS_M`."""
    point_indexes, segment_indexes = list_nearby_segments(route, points)
    offsets_m, fractions = project_on_segments(route, points[point_indexes], segment_indexes)
    group_starts = np.flatnonzero(np.diff(point_indexes, prepend=-1))
    min_offsets_m = np.full(len(points), -1.0)
    min_offsets_m[point_indexes[group_starts]] = np.minimum.reduceat(offsets_m, group_starts)
    is_nearest = (offsets_m == min_offsets_m[point_indexes]) & (offsets_m <= CORRIDOR_RADIUS_M)
    # Where the route passes a point twice at the same distance, the first passage counts.
    indexes, first_pairs = np.unique(point_indexes[is_nearest], return_index=True)
    pairs = np.flatnonzero(is_nearest)[first_pairs]
    segments = segment_indexes[pairs]
    along_m = route.distances_m[segments] + fractions[pairs] * route.segment_lengths_m[segments]
    order = np.lexsort((offsets_m[pairs], along_m))
    return CorridorPositions(indexes[order], along_m[order], offsets_m[pairs][order])


def list_nearby_segments(route: Route, points: FloatArray) -> tuple[IndexArray, IndexArray]:
    """Pair each point with the segments that can be its nearest. Pairs are sorted by point."""
    samples = convert_to_unit_vectors(sample_route(route))
    sample_columns = np.ascontiguousarray(samples.T)
    vectors = convert_to_unit_vectors(points)
    batch_size = MAX_BATCH_PAIR_COUNT // len(samples) + 1
    batches = []
    for start in range(0, len(points), batch_size):
        cosines = np.einsum("ik,kj->ij", vectors[start : start + batch_size], sample_columns)
        nearest_m = np.arccos(np.minimum(cosines.max(axis=1), 1)) * EARTH_RADIUS_M
        # The route's nearest spot is within half the spacing of some sample.
        reach_m = np.minimum(nearest_m, CORRIDOR_RADIUS_M) + SAMPLE_SPACING_M / 2
        is_within_reach = cosines >= np.cos(reach_m / EARTH_RADIUS_M)[:, None]
        batches.append(np.flatnonzero(is_within_reach) + start * len(samples))
    point_indexes, sample_indexes = np.divmod(np.concatenate(batches), len(samples))

    window_edges_m = (np.arange(len(samples) + 1) - 0.5) * SAMPLE_SPACING_M
    edge_segments = np.searchsorted(route.distances_m[1:-1], window_edges_m)
    counts = np.diff(edge_segments)[sample_indexes] + 1
    return np.repeat(point_indexes, counts), expand_ranges(edge_segments[sample_indexes], counts)


def convert_to_unit_vectors(coordinates: FloatArray) -> FloatArray:
    lng, lat = np.radians(coordinates).T
    return np.column_stack((np.cos(lat) * np.cos(lng), np.cos(lat) * np.sin(lng), np.sin(lat)))


def project_on_segments(
    route: Route, points: FloatArray, segment_indexes: IndexArray
) -> tuple[FloatArray, FloatArray]:
    """Return each point's distance to its segment, and the share of it before the nearest spot."""
    lng, lat = route.coordinates.T
    scales = np.cos(np.radians(points[:, 1]))
    x, y = (lng[segment_indexes] - points[:, 0]) * scales, lat[segment_indexes] - points[:, 1]
    dx, dy = np.diff(lng)[segment_indexes] * scales, np.diff(lat)[segment_indexes]
    fractions = np.clip(-(x * dx + y * dy) / np.maximum(dx * dx + dy * dy, 1e-20), 0, 1)
    squared_offsets = (x + fractions * dx) ** 2 + (y + fractions * dy) ** 2
    return np.sqrt(squared_offsets) * METRES_PER_DEGREE, fractions


def select_evenly(distances_along_m: FloatArray, costs: FloatArray, limit: int) -> IndexArray:
    """Return at most `limit` indexes, ascending: the lowest cost of each stretch comes first."""
    if len(costs) <= limit:
        return np.arange(len(costs))
    stretches = (distances_along_m * limit // (distances_along_m.max() + 1)).astype(np.intp)
    order = np.lexsort((costs, stretches))
    ranks = np.arange(len(order)) - np.searchsorted(stretches[order], stretches[order])
    return np.sort(order[np.lexsort((costs[order], ranks))[:limit]])
