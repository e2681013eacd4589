"""Finds the route segments within a few metres of many points, through a grid."""

from typing import NamedTuple

import numpy as np

from wayfill.routing.corridor import METRES_PER_DEGREE, project_on_segments
from wayfill.routing.geometry import FloatArray, IndexArray, compute_bearings, expand_ranges
from wayfill.routing.route import Route

MAX_OFFSET_M = 25
ROUTE_SAMPLE_SPACING_M = 30
# The 2 x 2 cells nearest to a point then hold a sample of each segment within MAX_OFFSET_M.
CELL_SIZE_M = 2 * MAX_OFFSET_M + ROUTE_SAMPLE_SPACING_M
CELL_ROW_STRIDE = 2**24
ANY_BEARING_TOLERANCE = 180


class Probes(NamedTuple):
    """Points, and how far the position and bearing of a segment may differ from each."""

    coordinates: FloatArray
    max_offsets_m: FloatArray
    bearings: FloatArray
    bearing_tolerances: FloatArray


class Projection(NamedTuple):
    """The probes that match a segment, in ascending order."""

    probe_indexes: IndexArray
    segment_indexes: IndexArray
    distances_along_m: FloatArray
    offsets_m: FloatArray


class SegmentGrid:
    """A spatial index of the segments of `route`."""

    def __init__(self, route: Route) -> None:
        self.route = route
        counts = np.ceil(route.segment_lengths_m / ROUTE_SAMPLE_SPACING_M).astype(np.intp)
        segments = np.repeat(np.arange(len(counts)), counts)
        fractions = (expand_ranges(np.zeros_like(counts), counts) + 0.5) / counts[segments]
        steps = np.diff(route.coordinates, axis=0)
        samples = route.coordinates[segments] + steps[segments] * fractions[:, None]

        self._cells_per_degree = (
            np.array([compute_min_lng_scale(route), 1]) * METRES_PER_DEGREE / CELL_SIZE_M
        )
        sample_keys = _compute_cell_keys(samples * self._cells_per_degree)
        order = np.argsort(sample_keys, kind="stable")
        self._sorted_keys, self._sorted_segments = sample_keys[order], segments[order]

    def pair_with_segments(self, points: FloatArray) -> tuple[IndexArray, IndexArray]:
        """Return point and segment indexes that include all pairs within `MAX_OFFSET_M`."""
        south_west_keys = _compute_cell_keys(points * self._cells_per_degree - 0.5)
        row_keys = np.concatenate((south_west_keys, south_west_keys + CELL_ROW_STRIDE))
        starts = np.searchsorted(self._sorted_keys, row_keys)
        pair_counts = np.searchsorted(self._sorted_keys, row_keys + 2) - starts
        point_indexes = np.repeat(np.tile(np.arange(len(points)), 2), pair_counts)
        return point_indexes, self._sorted_segments[expand_ranges(starts, pair_counts)]


def compute_min_lng_scale(route: Route) -> float:
    """Return the length of a degree of longitude relative to one of latitude, at its shortest."""
    return float(np.cos(np.radians(np.abs(route.coordinates[:, 1]).max())))


def project_probes(grid: SegmentGrid, probes: Probes) -> Projection:
    """Match each probe with the nearest segment that is within its tolerances."""
    route = grid.route
    probe_indexes, segments = grid.pair_with_segments(probes.coordinates)
    offsets_m, fractions = project_on_segments(route, probes.coordinates[probe_indexes], segments)
    pairs = np.flatnonzero(offsets_m <= probes.max_offsets_m[probe_indexes])

    starts, near_probes = segments[pairs], probe_indexes[pairs]
    bearings = compute_bearings(route.coordinates[starts], route.coordinates[starts + 1])
    deviations = np.abs((bearings - probes.bearings[near_probes] + 180) % 360 - 180)
    pairs = pairs[deviations <= probes.bearing_tolerances[near_probes]]

    pairs = pairs[np.lexsort((offsets_m[pairs], probe_indexes[pairs]))]
    pairs = pairs[np.diff(probe_indexes[pairs], prepend=-1) > 0]
    starts = segments[pairs]
    along_m = route.distances_m[starts] + fractions[pairs] * route.segment_lengths_m[starts]
    return Projection(probe_indexes[pairs], starts, along_m, offsets_m[pairs])


def _compute_cell_keys(grid_positions: FloatArray) -> IndexArray:
    columns, rows = np.floor(grid_positions).astype(np.intp).T
    return np.asarray(rows * CELL_ROW_STRIDE + columns)
