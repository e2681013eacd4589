"""The SQL condition for places inside a bounding box."""

import math

from sqlalchemy import ColumnElement, FromClause, and_

from wayfill.schemas import BoundingBox
from wayfill.spatial_index import build_box_condition

METRES_PER_DEGREE = 111_320
MAX_INDEXED_RADIUS_M = 3_000_000


def build_area_condition(table: FromClause, area: BoundingBox) -> ColumnElement[bool]:
    """Select the rows of `table`, which has `lat`, `lng` and a geography `location`, in `area`."""
    is_inside = and_(
        table.c.lat.between(area.south, area.north), table.c.lng.between(area.west, area.east)
    )
    # A geography's edges are great circles, not parallels, so the index gets an enclosing circle.
    widest_lat = max(area.south, min(area.north, 0))
    half_width = (area.east - area.west) / 2 * math.cos(math.radians(widest_lat))
    radius_m = math.hypot(half_width, (area.north - area.south) / 2) * METRES_PER_DEGREE
    if radius_m > MAX_INDEXED_RADIUS_M:
        return is_inside
    centre = (area.south + area.north) / 2, (area.west + area.east) / 2
    return and_(build_box_condition(table.c.location, *centre, radius_m), is_inside)
