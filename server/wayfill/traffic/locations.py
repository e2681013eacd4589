"""Where a report applies, and to which direction of travel."""

from collections.abc import Iterable, Sequence
from itertools import groupby
from typing import NamedTuple

import shapely
from shapely.geometry.base import BaseGeometry

from wayfill.feeds.fields import parse_position
from wayfill.schemas import BoundingBox

type LngLat = tuple[float, float]

# Swapped axes and projected coordinates fall outside these bounds.
EUROPE = BoundingBox(west=-32, south=27, east=45, north=72)


class RoadLocation(NamedTuple):
    wkb: bytes
    """Points, or lines drawn in the direction of travel."""
    bearing: float | None = None
    """A point's direction of travel, in degrees clockwise from north."""
    bearing_tolerance: float | None = None
    is_bidirectional: bool = False
    is_ramp: bool = False
    """The report concerns a slip road or parallel carriageway, and not the main carriageway."""

    def get_first_position(self) -> LngLat:
        lng, lat = shapely.get_coordinates(shapely.from_wkb(self.wkb))[0].tolist()
        return lng, lat


def parse_lng_lat(lat: object, lng: object) -> LngLat:
    latitude, longitude = parse_position(lat, lng, EUROPE)
    return longitude, latitude


def build_geometry(paths: Iterable[Sequence[LngLat]]) -> BaseGeometry:
    """Return non-empty `paths` as lines, joined where they meet, or as points if none is a line."""
    distinct_paths = [[position for position, _ in groupby(path)] for path in paths]
    lines = [path for path in distinct_paths if len(path) > 1]
    if not lines:
        return shapely.MultiPoint([path[0] for path in distinct_paths])
    return shapely.line_merge(shapely.MultiLineString(lines), directed=True)
