"""Turns reports into tracks: single points or lines, each with one direction of travel."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass, replace

import numpy as np
import shapely

from wayfill.routing.geometry import FloatArray, measure_distances_m
from wayfill.routing.route import Route
from wayfill.routing.traffic.projection import (
    ANY_BEARING_TOLERANCE,
    MAX_OFFSET_M,
    Probes,
    SegmentGrid,
    project_probes,
)
from wayfill.routing.traffic.reports import Report

type TrackKey = tuple[str, int, bool]
"""The report's id, the index of its part, and whether that part is reversed."""

# A line whose vertices are further apart on average does not follow the bends of its road.
MAX_DETAILED_VERTEX_SPACING_M = 150
# How much longer than a sparse line its road may be. Long lines include mountain passes.
MAX_SHORT_LINE_STRETCH = 1.6
MAX_LONG_LINE_STRETCH = 3
MIN_LONG_LINE_LENGTH_M = 2000


@dataclass(frozen=True, eq=False)
class Track:
    key: TrackKey
    report: Report
    coordinates: FloatArray
    length_m: float
    other_parts_length_m: float
    is_sparse: bool

    @property
    def is_point(self) -> bool:
        return len(self.coordinates) == 1

    @property
    def total_length_m(self) -> float:
        return self.length_m + self.other_parts_length_m


def list_tracks(reports: Sequence[Report]) -> Iterator[Track]:
    geometries = shapely.from_wkb([report.wkb for report in reports])
    parts, report_indexes = shapely.get_parts(geometries, return_index=True)
    coordinates = shapely.get_coordinates(parts)
    ends = np.cumsum(shapely.get_num_coordinates(parts))
    starts = np.concatenate(([0], ends[:-1]))
    distances_m = np.cumsum(np.append(0, measure_distances_m(coordinates[:-1], coordinates[1:])))
    lengths_m = distances_m[ends - 1] - distances_m[starts]
    other_lengths_m = np.bincount(report_indexes, lengths_m)[report_indexes] - lengths_m
    part_indexes = np.arange(len(parts)) - np.searchsorted(report_indexes, report_indexes)
    for index, length_m in enumerate(lengths_m.tolist()):
        report = reports[report_indexes.item(index)]
        points = coordinates[starts[index] : ends[index]]
        track = Track(
            key=(report.id, part_indexes.item(index), False),
            report=report,
            coordinates=points,
            length_m=length_m,
            other_parts_length_m=other_lengths_m.item(index),
            is_sparse=length_m > (len(points) - 1) * MAX_DETAILED_VERTEX_SPACING_M,
        )
        yield track
        if report.is_bidirectional and not track.is_point:
            yield replace(track, key=(*track.key[:2], True), coordinates=points[::-1])


def complete_sparse_tracks(
    tracks: Sequence[Track], grids: Sequence[SegmentGrid]
) -> dict[TrackKey, Track]:
    """Return, for each sparse line, the shortest stretch of a route through all its vertices."""
    sparse_tracks = [track for track in tracks if track.is_sparse]
    if not sparse_tracks:
        return {}
    vertices = np.concatenate([track.coordinates for track in sparse_tracks])
    ones = np.ones(len(vertices))
    probes = Probes(vertices, ones * MAX_OFFSET_M, ones, ones * ANY_BEARING_TOLERANCE)
    ends = np.cumsum([len(track.coordinates) for track in sparse_tracks])
    starts = np.concatenate(([0], ends[:-1]))

    completed: dict[TrackKey, Track] = {}
    for grid in grids:
        projection = project_probes(grid, probes)
        along_m = np.full(len(vertices), np.nan)
        along_m[projection.probe_indexes] = projection.distances_along_m
        for index in np.flatnonzero(along_m[starts] < along_m[ends - 1]):
            track = sparse_tracks[index]
            stretch = _follow_route(track, grid.route, along_m[starts[index] : ends[index]])
            if stretch and stretch.length_m <= completed.get(track.key, stretch).length_m:
                completed[track.key] = stretch
    return completed


def _follow_route(track: Track, route: Route, vertex_distances_m: FloatArray) -> Track | None:
    start_m, end_m = vertex_distances_m[[0, -1]].tolist()
    is_long = track.length_m >= MIN_LONG_LINE_LENGTH_M
    max_length_m = track.length_m * (MAX_LONG_LINE_STRETCH if is_long else MAX_SHORT_LINE_STRETCH)
    if not (np.diff(vertex_distances_m) >= 0).all() or end_m - start_m > max_length_m:
        return None
    first, last = np.searchsorted(route.distances_m, (start_m, end_m))
    distances_m = np.unique([start_m, *route.distances_m[first:last], end_m])
    coordinates = route.interpolate_points(distances_m)
    return replace(track, coordinates=coordinates, length_m=end_m - start_m, is_sparse=False)
