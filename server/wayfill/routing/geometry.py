"""Vectorised geometry on arrays of (longitude, latitude) rows."""

import numpy as np
from numpy.typing import NDArray

from wayfill.geometry import EARTH_RADIUS_M

type FloatArray = NDArray[np.float64]
type IndexArray = NDArray[np.intp]
type Mask = NDArray[np.bool_]

POLYLINE_SCALE = 1e6
# An encoded polyline stores each value in 5-bit chunks, least significant first.
CHUNK_BITS = 5
CONTINUATION_BIT = 0x20
CHARACTER_OFFSET = 63
MAX_CHUNKS_PER_VALUE = 7


def decode_polyline(polyline: str) -> FloatArray:
    """Decode a non-empty polyline of precision 6."""
    chunks = np.frombuffer(polyline.encode("ascii"), np.uint8).astype(np.int64) - CHARACTER_OFFSET
    ends = np.flatnonzero(chunks < CONTINUATION_BIT) + 1
    starts = np.concatenate(([0], ends[:-1]))
    chunk_ranks = np.arange(len(chunks)) - np.repeat(starts, ends - starts)
    values = np.add.reduceat((chunks % CONTINUATION_BIT) << (CHUNK_BITS * chunk_ranks), starts)
    deltas = (values >> 1) ^ -(values & 1)
    return np.asarray(np.cumsum(deltas.reshape(-1, 2), axis=0)[:, ::-1] / POLYLINE_SCALE)


def encode_polyline(coordinates: FloatArray) -> str:
    """Encode `coordinates` with precision 6."""
    scaled = np.rint(coordinates[:, ::-1] * POLYLINE_SCALE).astype(np.int64)
    deltas = np.diff(scaled, axis=0, prepend=0).reshape(-1, 1)
    values = (deltas << 1) ^ (deltas >> 63)
    remainders = values >> (CHUNK_BITS * np.arange(MAX_CHUNKS_PER_VALUE))
    chunks = remainders % CONTINUATION_BIT + CONTINUATION_BIT * (remainders >= CONTINUATION_BIT)
    is_written = remainders > 0
    is_written[:, 0] = True
    return str((chunks[is_written] + CHARACTER_OFFSET).astype(np.uint8).tobytes().decode("ascii"))


def measure_distances_m(origins: FloatArray, targets: FloatArray) -> FloatArray:
    """Return the great-circle distance between corresponding rows, with broadcasting."""
    origin_lng, origin_lat = np.radians(origins).T
    target_lng, target_lat = np.radians(targets).T
    haversine = (
        np.sin((target_lat - origin_lat) / 2) ** 2
        + np.cos(origin_lat) * np.cos(target_lat) * np.sin((target_lng - origin_lng) / 2) ** 2
    )
    return np.asarray(2 * EARTH_RADIUS_M * np.arcsin(np.sqrt(np.minimum(haversine, 1))))


def find_run_boundaries(values: NDArray[np.generic]) -> IndexArray:
    """Return the index at which each run of equal values starts, followed by `len(values)`."""
    changes = np.flatnonzero(values[1:] != values[:-1]) + 1
    return np.concatenate(([0], changes, [len(values)]))


def find_spans(mask: Mask) -> list[tuple[int, int]]:
    """Return the (start, exclusive end) of each run of true values."""
    transitions = np.flatnonzero(np.diff(mask, prepend=False, append=False)).tolist()
    return list(zip(transitions[::2], transitions[1::2], strict=True))


def compute_bearings(origins: FloatArray, targets: FloatArray) -> FloatArray:
    east, north = (targets - origins).T
    return np.asarray(np.degrees(np.arctan2(east * np.cos(np.radians(origins[:, 1])), north)))


def expand_ranges(starts: IndexArray, counts: IndexArray) -> IndexArray:
    """Concatenate `range(start, start + count)` for each pair."""
    return np.repeat(starts - (np.cumsum(counts) - counts), counts) + np.arange(counts.sum())
