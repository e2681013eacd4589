"""What the reports on a route mean for each of its segments."""

from collections.abc import Iterable
from dataclasses import dataclass, field
from datetime import datetime, timedelta

import numpy as np

from wayfill.routing.energy import KMH_PER_METRE_PER_SECOND
from wayfill.routing.geometry import FloatArray, IndexArray, Mask
from wayfill.routing.route import Route
from wayfill.routing.traffic.matching import Overlap
from wayfill.routing.traffic.reports import Report
from wayfill.traffic.incidents import is_in_effect
from wayfill.traffic.vocabulary import FlowLevel, classify_jam, classify_speed_ratio

LEVELS = list(FlowLevel)
NO_DATA = -1
MIN_SPEED_KMH = 3
POINT_EXTENT_M = 500
# A stretch that reaches less far into a segment only touches the junction at its end.
MIN_SEGMENT_OVERLAP_M = 2


@dataclass
class Encounter:
    """An incident on a route."""

    report: Report
    start_m: float
    length_m: float = 0
    delay_s: float = 0
    is_blocking: bool = False


@dataclass(frozen=True, eq=False)
class TrafficEffects:
    free_flow_route: Route
    segment_delays_s: FloatArray
    segment_levels: IndexArray
    """Indexes of `LEVELS`, or `NO_DATA`."""
    encounters: dict[str, Encounter] = field(default_factory=dict)

    @property
    def closed_mask(self) -> Mask:
        return np.asarray(self.segment_levels == LEVELS.index(FlowLevel.CLOSED))

    @property
    def closed_length_m(self) -> float:
        return self.free_flow_route.measure_length_m(self.closed_mask)


def build_empty_effects(route: Route) -> TrafficEffects:
    segment_count = len(route.segments)
    return TrafficEffects(route, np.zeros(segment_count), np.full(segment_count, NO_DATA))


def compute_effects(
    route: Route, overlaps: Iterable[Overlap], now: datetime, progress_m: float = 0
) -> TrafficEffects:
    """An incident takes effect if it applies when the vehicle, now at `progress_m`, gets there.

    Where reports overlap, the largest delay counts, because they describe the same queue.
    """
    effects = build_empty_effects(route)
    elapsed_s = np.interp(progress_m, route.distances_m, route.times_s)
    for overlap in sorted(overlaps, key=lambda each: each.start_m):
        report = overlap.track.report
        if report.event is None:
            _apply_overlap(effects, overlap)
            continue
        travel_time_s = np.interp(overlap.start_m, route.distances_m, route.times_s) - elapsed_s
        applies_on_arrival = is_in_effect(report, now + timedelta(seconds=max(travel_time_s, 0)))
        if not (applies_on_arrival or is_in_effect(report, now)):
            continue
        encounter = effects.encounters.setdefault(report.id, Encounter(report, overlap.start_m))
        encounter.length_m += overlap.end_m - overlap.start_m
        if applies_on_arrival and (report.is_blocking or report.delay_s or report.speed_kmh):
            encounter.delay_s += _apply_overlap(effects, overlap)
            encounter.is_blocking = report.is_blocking
    return effects


def _apply_overlap(effects: TrafficEffects, overlap: Overlap) -> float:
    """Raise the level and the delay of the overlapped segments, and return the delay."""
    route = effects.free_flow_route
    start_m, end_m = _get_extent(overlap)
    margin_m = min(MIN_SEGMENT_OVERLAP_M, (end_m - start_m) / 2)
    first, last = np.searchsorted(route.distances_m[1:-1], (start_m + margin_m, end_m - margin_m))
    segments = slice(first, last + 1)
    boundaries_m = route.distances_m[first : last + 2].clip(start_m, end_m)
    lengths_m = np.diff(boundaries_m)
    length_m = float(lengths_m.sum())

    level, delay_s = FlowLevel.CLOSED, 0.0
    if not overlap.track.report.is_blocking:
        start_s, end_s = np.interp((start_m, end_m), route.distances_m, route.times_s)
        if length_m == 0 or end_s == start_s:
            return 0
        level, delay_s = _estimate_delay(overlap, length_m, float(end_s - start_s))
        delays_s = effects.segment_delays_s[segments]
        np.maximum(delays_s, lengths_m * (delay_s / length_m), out=delays_s)
    levels = effects.segment_levels[segments]
    np.maximum(levels, LEVELS.index(level), out=levels)
    return delay_s


def _get_extent(overlap: Overlap) -> tuple[float, float]:
    """A detector stands for the road around it, and a queue builds up before an incident."""
    report = overlap.track.report
    if not overlap.track.is_point or report.is_blocking:
        return overlap.start_m, overlap.end_m
    if report.event is None:
        return overlap.start_m - POINT_EXTENT_M / 2, overlap.end_m + POINT_EXTENT_M / 2
    return overlap.start_m - (report.length_m or POINT_EXTENT_M), overlap.end_m


def _estimate_delay(
    overlap: Overlap, length_m: float, free_flow_s: float
) -> tuple[FlowLevel, float]:
    track, report = overlap.track, overlap.track.report
    if report.delay_s:
        delay_s = report.delay_s * (
            1 if track.is_point else min(length_m / track.total_length_m, 1)
        )
        level = classify_speed_ratio(free_flow_s / (free_flow_s + delay_s))
        if report.speed_kmh:
            level = max(level, classify_jam(report.speed_kmh), key=LEVELS.index)
        return level, delay_s

    duration_s = length_m * KMH_PER_METRE_PER_SECOND / max(report.speed_kmh, MIN_SPEED_KMH)
    if report.event is not None:
        level = classify_jam(report.speed_kmh)
    elif report.free_flow_speed_kmh:
        level = classify_speed_ratio(report.speed_kmh / report.free_flow_speed_kmh)
    else:
        level = classify_speed_ratio(free_flow_s / duration_s)
    return level, 0 if level is FlowLevel.FREE else max(duration_s - free_flow_s, 0)
