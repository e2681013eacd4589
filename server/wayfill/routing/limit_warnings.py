"""Warnings about height and weight limits that are close to the vehicle's values."""

from collections.abc import Iterator, Mapping
from typing import Literal

import numpy as np

from wayfill.routing.geometry import FloatArray, find_run_boundaries
from wayfill.routing.roads.limits import Limits
from wayfill.routing.route import Route
from wayfill.routing.schemas.response import RouteWarning, VehicleDimensions

HEIGHT_MARGIN_M = 0.3
WEIGHT_MARGIN_T = 0.5
NO_LIMITS = Limits(None, None)


def find_warnings(
    route: Route, limits_by_way: Mapping[int, Limits], vehicle: VehicleDimensions
) -> list[RouteWarning]:
    """Return one warning where each tight limit begins, in route order."""
    way_ids = route.segments["way_id"]
    boundaries = find_run_boundaries(way_ids)
    way_limits = [limits_by_way.get(way, NO_LIMITS) for way in way_ids[boundaries[:-1]].tolist()]
    limits = np.nan_to_num(np.array(way_limits, np.float64), nan=np.inf, posinf=np.inf)
    heights_m, weights_t = np.repeat(limits, np.diff(boundaries), axis=0).T
    warnings = [
        *build_warnings(route, "HEIGHT_LIMIT", heights_m, vehicle.height_m, HEIGHT_MARGIN_M),
        *build_warnings(route, "WEIGHT_LIMIT", weights_t, vehicle.weight_t, WEIGHT_MARGIN_T),
    ]
    return sorted(warnings, key=lambda warning: warning.distance_along_m)


def build_warnings(
    route: Route,
    kind: Literal["HEIGHT_LIMIT", "WEIGHT_LIMIT"],
    segment_limits: FloatArray,
    vehicle_value: float,
    margin: float,
) -> Iterator[RouteWarning]:
    threshold = round(vehicle_value + margin, 3)
    for index in find_run_boundaries(segment_limits)[:-1].tolist():
        limit = segment_limits.item(index)
        if limit <= threshold:
            yield RouteWarning(
                kind=kind,
                distance_along_m=round(route.distances_m.item(index)),
                lng=route.coordinates.item(index, 0),
                lat=route.coordinates.item(index, 1),
                limit=limit,
                is_exceeded=limit < vehicle_value,
            )
