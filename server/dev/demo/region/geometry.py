"""Planar geometry. The generator works in metres east and north of the lake's centre."""

import math
from collections.abc import Iterable, Sequence
from itertools import pairwise
from random import Random

import numpy as np
import shapely
from shapely import LineString, Point, Polygon
from shapely.geometry.base import BaseGeometry

type LatLng = tuple[float, float]

ORIGIN_LAT, ORIGIN_LNG = 47.6, 9.4
METRES_PER_DEGREE_LAT = 111_180.0
METRES_PER_DEGREE_LNG = METRES_PER_DEGREE_LAT * math.cos(math.radians(ORIGIN_LAT))


def project(position: LatLng) -> Point:
    lat, lng = position
    return Point(
        (lng - ORIGIN_LNG) * METRES_PER_DEGREE_LNG, (lat - ORIGIN_LAT) * METRES_PER_DEGREE_LAT
    )


def unproject(x: float, y: float) -> LatLng:
    lat, lng = ORIGIN_LAT + y / METRES_PER_DEGREE_LAT, ORIGIN_LNG + x / METRES_PER_DEGREE_LNG
    return round(lat, 7), round(lng, 7)


def parse_points(text: str) -> list[Point]:
    """Project a whitespace-separated list of `lat,lng` pairs."""
    pairs = (token.split(",") for token in text.split())
    return [project((float(lat), float(lng))) for lat, lng in pairs]


def build_spline(points: Sequence[Point], step_m: float = 40) -> LineString:
    """Return a smooth curve through `points`, with a vertex about every `step_m`."""
    controls = shapely.get_coordinates(points)
    chords = np.diff(controls, axis=0)
    lengths = np.linalg.norm(chords, axis=1)
    directions = chords / lengths[:, None]
    tangents = np.vstack([directions[0], (directions[:-1] + directions[1:]) / 2, directions[-1]])
    segments = []
    for index, length in enumerate(lengths):
        t = np.linspace(0, 1, max(2, round(length / step_m)), endpoint=False)[:, None]
        segments.append(  # Cubic Hermite basis.
            (2 * t**3 - 3 * t**2 + 1) * controls[index]
            + (t**3 - 2 * t**2 + t) * tangents[index] * length
            + (3 * t**2 - 2 * t**3) * controls[index + 1]
            + (t**3 - t**2) * tangents[index + 1] * length
        )
    return LineString(np.vstack([*segments, controls[-1]]))


def displace_midpoints(
    points: Sequence[Point], random: Random, *, amplitude: float, min_length_m: float
) -> list[Point]:
    """Subdivide segments longer than `min_length_m`, moving each midpoint sideways.

    `amplitude` is the largest displacement as a fraction of the segment's length.
    """
    result = [points[0]]
    for start, end in pairwise(points):
        if start.distance(end) <= min_length_m:
            result.append(end)
            continue
        shift = random.uniform(-amplitude, amplitude)
        midpoint = Point(
            (start.x + end.x) / 2 - (end.y - start.y) * shift,
            (start.y + end.y) / 2 + (end.x - start.x) * shift,
        )
        result += displace_midpoints(
            [start, midpoint, end], random, amplitude=amplitude, min_length_m=min_length_m
        )[1:]
    return result


def build_irregular_polygon(centre: Point, radius_m: float, random: Random) -> Polygon:
    """Return a star-shaped polygon whose radius varies by random harmonics."""
    angles = np.linspace(0, math.tau, 72, endpoint=False)
    radii = np.ones_like(angles)
    for harmonic in range(2, 12):
        phase = random.uniform(0, math.tau)
        radii += random.uniform(0.15, 0.5) / harmonic**1.2 * np.sin(harmonic * angles + phase)
    radii = radius_m * np.maximum(radii, 0.35)
    return Polygon(
        np.column_stack([centre.x + radii * np.cos(angles), centre.y + radii * np.sin(angles)])
    )


def get_heading(line: LineString, distance_m: float) -> float:
    """Return the direction of `line` at `distance_m`, in radians anticlockwise from east."""
    ends = shapely.line_interpolate_point(line, [max(distance_m - 5, 0), distance_m + 5])
    behind, ahead = shapely.get_coordinates(ends)
    return math.atan2(ahead[1] - behind[1], ahead[0] - behind[0])


def get_offset_point(line: LineString, distance_m: float, right_offset_m: float) -> Point:
    """Return the point `right_offset_m` to the right of `line` at `distance_m`."""
    point, heading = line.interpolate(distance_m), get_heading(line, distance_m)
    return Point(
        point.x + right_offset_m * math.sin(heading), point.y - right_offset_m * math.cos(heading)
    )


def slice_line(line: LineString, start_m: float, end_m: float) -> LineString:
    coordinates = shapely.get_coordinates(line)
    distances = np.concatenate([[0], np.linalg.norm(np.diff(coordinates, axis=0), axis=1).cumsum()])
    interior = coordinates[(distances > start_m) & (distances < end_m)]
    start, end = line.interpolate(start_m), line.interpolate(end_m)
    return LineString([(start.x, start.y), *interior, (end.x, end.y)])


def list_lines(geometry: BaseGeometry, min_length_m: float = 0) -> list[LineString]:
    parts: Iterable[BaseGeometry] = shapely.get_parts(geometry)
    return [part for part in parts if isinstance(part, LineString) and part.length > min_length_m]


def list_polygons(geometry: BaseGeometry, min_area_m2: float = 0) -> list[Polygon]:
    parts: Iterable[BaseGeometry] = shapely.get_parts(geometry)
    return [part for part in parts if isinstance(part, Polygon) and part.area > min_area_m2]
