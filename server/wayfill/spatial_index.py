"""Conditions on geography columns whose row counts the query planner estimates well."""

from typing import Any

from sqlalchemy import ColumnElement, func
from sqlalchemy.orm import QueryableAttribute


def build_geography_point(lat: float, lng: float) -> ColumnElement[Any]:
    return func.geography(func.ST_Point(lng, lat))


def build_box_condition(
    location: ColumnElement[Any] | QueryableAttribute[Any],
    centre: ColumnElement[Any],
    radius_m: float,
) -> ColumnElement[bool]:
    """Select a superset of the locations within `radius_m` of `centre` through the GiST index.

    This is the index condition of ST_DWithin. The planner estimates ST_DWithin itself without its
    radius, and then sorts every row of a dense area instead of stopping at the LIMIT.
    """
    return location.bool_op("&&")(func._ST_Expand(centre, float(radius_m)))
