"""Rebuilds a route from the polyline and steps that the client sends back."""

from http import HTTPStatus
from itertools import pairwise

import numpy as np

from wayfill.errors import ApiError, InvalidParameterError
from wayfill.plans.schemas import RouteInput
from wayfill.routing.geometry import decode_polyline, measure_distances_m
from wayfill.routing.route import SEGMENT_DTYPE, Leg, Route, join_legs
from wayfill.routing.valhalla import messages_pb2 as messages
from wayfill.routing.valhalla.legs import distribute_durations

MAX_ROUTE_LENGTH_M = 6_000_000


class PlanTooLongError(ApiError):
    def __init__(self, reason: str) -> None:
        super().__init__(HTTPStatus.UNPROCESSABLE_ENTITY, "PLAN_TOO_LONG", f"The route {reason}")


def parse_route(request: RouteInput) -> Route:
    """The route has no maneuvers, and its only edge attribute is the use of a ferry."""
    coordinates = decode_polyline(request.polyline)
    if len(coordinates) < 2 or (np.abs(coordinates) > (180, 90)).any():
        raise InvalidParameterError("polyline", "must hold at least 2 valid positions")
    if measure_distances_m(coordinates[:-1], coordinates[1:]).sum() > MAX_ROUTE_LENGTH_M:
        raise PlanTooLongError(f"is longer than {MAX_ROUTE_LENGTH_M} m")

    steps = request.steps
    boundaries = [*(step.polyline_index for step in steps), len(coordinates) - 1]
    if boundaries[0] != 0 or boundaries != sorted(boundaries):
        raise InvalidParameterError("steps", "polylineIndex must ascend from 0 within the polyline")
    step_indexes = np.repeat(np.arange(len(steps)), np.diff(boundaries))
    segments = np.zeros(len(step_indexes), SEGMENT_DTYPE)
    segments["use"][np.array([step.is_ferry for step in steps])[step_indexes]] = messages.FERRY
    step_durations_s = np.array([step.duration_s for step in steps])
    durations_s = distribute_durations(step_durations_s, step_indexes, coordinates)

    leg_starts = [
        step.polyline_index
        for previous, step in pairwise(steps)
        if step.leg_index != previous.leg_index
    ]
    if len(leg_starts) != len(request.trip.stops) - 2:
        raise InvalidParameterError("steps", "legIndex must change once per intermediate stop")
    return join_legs(
        [
            Leg(coordinates[start : end + 1], segments[start:end], durations_s[start:end], [], [])
            for start, end in pairwise([0, *leg_starts, len(segments)])
        ]
    )
