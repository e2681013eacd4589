"""A route as arrays: the input of every rule in this package.

A route has n points and n - 1 segments; segment i joins points i and i + 1. Each segment carries
the attributes of the graph edge it lies on.
"""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from functools import cached_property, reduce
from itertools import accumulate

import numpy as np
from numpy.typing import NDArray

from wayfill.routing.geometry import FloatArray, Mask, measure_distances_m
from wayfill.routing.valhalla import messages_pb2 as messages

SEGMENT_DTYPE = np.dtype(
    [
        ("edge_id", np.int64),
        ("way_id", np.int64),
        ("road_class", np.uint8),
        ("use", np.uint8),
        ("is_toll", np.bool_),
        ("is_tunnel", np.bool_),
        ("is_bridge", np.bool_),
        ("speed_limit_kmh", np.uint8),
    ]
)


@dataclass(frozen=True, eq=False)
class Leg:
    """The part of a route between two stops, with the engine's messages that describe it."""

    coordinates: FloatArray
    segments: NDArray[np.void]
    segment_durations_s: FloatArray
    nodes: Sequence[messages.Node]
    maneuvers: Sequence[messages.Maneuver]


@dataclass(frozen=True, eq=False)
class Route:
    legs: tuple[Leg, ...]
    coordinates: FloatArray
    segments: NDArray[np.void]
    segment_lengths_m: FloatArray
    segment_durations_s: FloatArray

    @cached_property
    def stop_indexes(self) -> list[int]:
        """The point index of each stop, start and destination included."""
        return list(accumulate((len(leg.segments) for leg in self.legs), initial=0))

    @cached_property
    def distances_m(self) -> FloatArray:
        """The distance from the start to each point."""
        return np.concatenate(([0.0], np.cumsum(self.segment_lengths_m)))

    @cached_property
    def times_s(self) -> FloatArray:
        """The travel time from the start to each point."""
        return np.concatenate(([0.0], np.cumsum(self.segment_durations_s)))

    @cached_property
    def midpoints(self) -> FloatArray:
        return (self.coordinates[:-1] + self.coordinates[1:]) / 2

    @cached_property
    def sorted_edge_ids(self) -> NDArray[np.int64]:
        return np.sort(self.segments["edge_id"])

    @cached_property
    def ferry_mask(self) -> Mask:
        uses = self.segments["use"]
        return np.asarray((uses == messages.FERRY) | (uses == messages.RAIL_FERRY))

    @cached_property
    def ramp_mask(self) -> Mask:
        return np.asarray(self.segments["use"] == messages.RAMP)

    @property
    def distance_m(self) -> float:
        return float(self.distances_m[-1])

    @property
    def duration_s(self) -> float:
        return float(self.times_s[-1])

    def interpolate_points(self, distances_m: FloatArray) -> FloatArray:
        """Return the position at each distance from the start."""
        return np.column_stack(
            [np.interp(distances_m, self.distances_m, axis) for axis in self.coordinates.T]
        )

    def select_roads(self, lowest_class: messages.RoadClass) -> Mask:
        """Select the segments of `lowest_class` or a more important class, without ferries."""
        return np.asarray((self.segments["road_class"] <= lowest_class) & ~self.ferry_mask)

    def merge_masks(self, masks: Iterable[Mask]) -> Mask:
        """Select the segments that any of `masks` selects."""
        return reduce(np.logical_or, masks, np.zeros(len(self.segments), np.bool_))

    def measure_length_m(self, mask: Mask) -> float:
        return float(self.segment_lengths_m[mask].sum())


def join_legs(legs: Sequence[Leg]) -> Route:
    """Join consecutive legs. Each stop appears once in the coordinates."""
    coordinates = np.concatenate([legs[0].coordinates[:1], *(leg.coordinates[1:] for leg in legs)])
    return Route(
        legs=tuple(legs),
        coordinates=coordinates,
        segments=np.concatenate([leg.segments for leg in legs]),
        segment_lengths_m=measure_distances_m(coordinates[:-1], coordinates[1:]),
        segment_durations_s=np.concatenate([leg.segment_durations_s for leg in legs]),
    )
