"""Decides which stretches of a route a track lies on.

A line matches where it runs beside the route in the same direction. That excludes the opposite
carriageway and roads that cross above or below.
"""

from collections.abc import Iterator, Sequence
from itertools import pairwise
from statistics import median
from typing import NamedTuple

import numpy as np

from wayfill.routing.geometry import (
    compute_bearings,
    expand_ranges,
    find_run_boundaries,
    measure_distances_m,
)
from wayfill.routing.traffic.projection import (
    ANY_BEARING_TOLERANCE,
    MAX_OFFSET_M,
    Probes,
    SegmentGrid,
    project_probes,
)
from wayfill.routing.traffic.tracks import Track

PROBE_SPACING_M = 20
LINE_BEARING_TOLERANCE = 30
MAX_LINE_OFFSET_M = 12
MAX_DIRECTED_POINT_OFFSET_M = 15
# Less than the distance between two carriageways.
MAX_UNDIRECTED_POINT_OFFSET_M = 8
MAX_GAP_M = 150

# An overlap counts if it is most of the line, or long, or coincident. A road that branches off the
# line at a shallow angle is none of these.
MIN_LINE_SHARE = 0.8
MIN_LONG_OVERLAP_M = 500
MIN_COINCIDENT_OVERLAP_M = 30
MIN_SPARSE_COINCIDENT_OVERLAP_M = 150
MAX_COINCIDENT_OFFSET_M = 3


class Overlap(NamedTuple):
    """The stretch of a route between two distances from its start."""

    track: Track
    start_m: float
    end_m: float


class TrackMatcher:
    """Samples non-empty `tracks` once, for matching with several routes."""

    def __init__(self, tracks: Sequence[Track]) -> None:
        self._tracks = tracks
        # A point is a segment without length.
        lines = [each.coordinates[[0, 0]] if each.is_point else each.coordinates for each in tracks]
        origins = np.concatenate([line[:-1] for line in lines])
        targets = np.concatenate([line[1:] for line in lines])
        lengths_m = measure_distances_m(origins, targets)
        segment_counts = np.array([len(line) - 1 for line in lines])

        step_counts = np.maximum(np.ceil(lengths_m / PROBE_SPACING_M), 1).astype(np.intp)
        probe_counts = step_counts.copy()
        probe_counts[np.cumsum(segment_counts) - 1] += [not track.is_point for track in tracks]
        segments = np.repeat(np.arange(len(origins)), probe_counts)
        fractions = expand_ranges(np.zeros_like(probe_counts), probe_counts) / step_counts[segments]
        self._track_indexes = np.repeat(np.arange(len(tracks)), segment_counts)[segments]

        tolerances = np.array([_get_tolerances(track) for track in tracks])[self._track_indexes]
        max_offsets_m, point_bearings, bearing_tolerances = tolerances.T
        line_bearings = compute_bearings(origins, targets)[segments]
        self._probes = Probes(
            origins[segments] + (targets - origins)[segments] * fractions[:, None],
            max_offsets_m,
            np.where(np.isnan(point_bearings), line_bearings, point_bearings),
            bearing_tolerances,
        )

    def find_overlaps(self, grid: SegmentGrid) -> Iterator[Overlap]:
        projection = project_probes(grid, self._probes)
        if len(projection.probe_indexes) == 0:
            return
        track_indexes = self._track_indexes[projection.probe_indexes]
        is_run_start = (np.diff(track_indexes) != 0) | (
            np.abs(np.diff(projection.distances_along_m)) > MAX_GAP_M
        )
        boundaries = find_run_boundaries(np.cumsum([False, *is_run_start.tolist()])).tolist()
        along_m, offsets_m = projection.distances_along_m.tolist(), projection.offsets_m.tolist()
        is_on_ramp = grid.route.ramp_mask[projection.segment_indexes].tolist()
        for start, end in pairwise(boundaries):
            track = self._tracks[track_indexes[start]]
            overlap = Overlap(track, min(along_m[start:end]), max(along_m[start:end]))
            is_other_carriageway = track.report.is_ramp and not any(is_on_ramp[start:end])
            if _is_same_road(overlap, offsets_m[start:end], is_other_carriageway):
                yield overlap


def _get_tolerances(track: Track) -> tuple[float, float, float]:
    """Return the maximum offset, the bearing (NaN: that of the line) and its tolerance."""
    report = track.report
    if not track.is_point:
        max_offset_m = MAX_OFFSET_M if report.is_bidirectional else MAX_LINE_OFFSET_M
        return max_offset_m, np.nan, LINE_BEARING_TOLERANCE
    if report.is_bidirectional:
        return MAX_DIRECTED_POINT_OFFSET_M, 0, ANY_BEARING_TOLERANCE
    if report.bearing is None:
        return MAX_UNDIRECTED_POINT_OFFSET_M, 0, ANY_BEARING_TOLERANCE
    return MAX_DIRECTED_POINT_OFFSET_M, report.bearing, report.bearing_tolerance


def _is_same_road(overlap: Overlap, offsets_m: list[float], is_other_carriageway: bool) -> bool:
    """`is_other_carriageway`: the report concerns a ramp, and the route is on none."""
    track, length_m = overlap.track, overlap.end_m - overlap.start_m
    if track.is_point:
        return not is_other_carriageway
    is_most_of_line = length_m >= track.length_m * MIN_LINE_SHARE
    if is_other_carriageway:
        return is_most_of_line and not track.is_sparse and _is_coincident(offsets_m)
    if is_most_of_line or length_m >= MIN_LONG_OVERLAP_M:
        return True
    min_length_m = MIN_SPARSE_COINCIDENT_OVERLAP_M if track.is_sparse else MIN_COINCIDENT_OVERLAP_M
    return length_m >= min_length_m and _is_coincident(offsets_m)


def _is_coincident(offsets_m: list[float]) -> bool:
    return median(offsets_m) <= MAX_COINCIDENT_OFFSET_M
