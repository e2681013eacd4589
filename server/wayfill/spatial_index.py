"""Conditions on geography columns whose row counts the query planner estimates well."""

from math import atan, cos, pi, tan
from typing import Any

from sqlalchemy import ColumnElement, func
from sqlalchemy.orm import QueryableAttribute

from wayfill.geometry import EARTH_RADIUS_M, project_position

_CORNER_COUNT = 12
_RING_BEARINGS = (*range(0, 360, 360 // _CORNER_COUNT), 0)


def build_geography_point(lat: float, lng: float) -> ColumnElement[Any]:
    return func.geography(func.ST_Point(lng, lat))


def build_box_condition(
    location: ColumnElement[Any] | QueryableAttribute[Any], lat: float, lng: float, radius_m: float
) -> ColumnElement[bool]:
    """Select a superset of the locations within `radius_m` of a position through the GiST index.

    The planner estimates ST_DWithin without its radius, and then sorts every row of a dense area
    instead of stopping at the LIMIT. It estimates the bounding box of a constant polygon well.
    """
    # The polygon's great-circle edges touch the circle; the added metre covers rounding.
    radius_rad = (radius_m + 1) / EARTH_RADIUS_M
    corner_distance_m = atan(tan(radius_rad) / cos(pi / _CORNER_COUNT)) * EARTH_RADIUS_M
    corners = (project_position(lat, lng, corner_distance_m, bearing) for bearing in _RING_BEARINGS)
    ring = ", ".join(f"{corner_lng} {corner_lat}" for corner_lat, corner_lng in corners)
    return location.bool_op("&&")(func.ST_GeogFromText(f"POLYGON(({ring}))"))
