"""Describes a route's traffic for the app, and refreshes it while the route is driven."""

from datetime import datetime
from itertools import pairwise

import numpy as np
from sqlalchemy.ext.asyncio import AsyncConnection

from wayfill.errors import InvalidParameterError
from wayfill.routing.geometry import decode_polyline, find_run_boundaries, measure_distances_m
from wayfill.routing.route import SEGMENT_DTYPE, Leg, Route, join_legs
from wayfill.routing.schemas.traffic import (
    FlowSpan,
    RoadSection,
    RouteIncident,
    RouteTraffic,
    RouteTrafficRequest,
)
from wayfill.routing.traffic.assessor import TrafficAssessor
from wayfill.routing.traffic.effects import LEVELS, NO_DATA, TrafficEffects
from wayfill.routing.valhalla import messages_pb2 as messages
from wayfill.routing.valhalla.legs import distribute_durations
from wayfill.schemas import Language
from wayfill.traffic.incidents import describe_incident

MAX_ROUTE_LENGTH_M = 10_000_000


def describe_traffic(effects: TrafficEffects, language: Language, now: datetime) -> RouteTraffic:
    incidents = [
        RouteIncident(
            **dict(describe_incident(each.report, language, now), delay_s=round(each.delay_s)),
            distance_along_m=round(each.start_m),
            length_m=round(each.length_m),
            is_blocking=each.is_blocking,
        )
        for each in effects.encounters.values()
    ]
    flow = [
        FlowSpan(
            start_index=start,
            end_index=end,
            level=LEVELS[effects.segment_levels[start]],
            delay_s=round(float(effects.segment_delays_s[start:end].sum()), 1),
        )
        for start, end in pairwise(find_run_boundaries(effects.segment_levels).tolist())
        if effects.segment_levels[start] != NO_DATA
    ]
    delay_s = round(float(effects.segment_delays_s.sum()))
    return RouteTraffic(traffic_delay_s=delay_s, incidents=incidents, flow=flow)


def build_sections(free_flow_route: Route) -> list[RoadSection]:
    segments = free_flow_route.segments
    boundaries = find_run_boundaries(segments[["road_class", "use", "speed_limit_kmh"]])
    durations_s = np.diff(free_flow_route.times_s[boundaries].round(1)).round(1).tolist()
    ramp_flags = free_flow_route.ramp_mask[boundaries[:-1]].tolist()
    return [
        RoadSection(end_index=end, duration_s=duration_s, is_ramp=is_ramp)
        for end, duration_s, is_ramp in zip(
            boundaries[1:].tolist(), durations_s, ramp_flags, strict=True
        )
    ]


async def refresh_traffic(
    connection: AsyncConnection, request: RouteTrafficRequest, now: datetime
) -> RouteTraffic:
    routes = [_rebuild_route(request)]
    assessor = TrafficAssessor(now)
    (effects,) = await assessor.assess_routes(connection, routes, request.distance_along_m)
    return describe_traffic(effects, request.language, now)


def _rebuild_route(request: RouteTrafficRequest) -> Route:
    try:
        coordinates = decode_polyline(request.polyline)
    except ValueError:
        raise InvalidParameterError("polyline", "expected pairs of coordinates") from None
    length_m = measure_distances_m(coordinates[:-1], coordinates[1:]).sum()
    if (np.abs(coordinates) > (180, 90)).any() or length_m > MAX_ROUTE_LENGTH_M:
        raise InvalidParameterError("polyline", "expected a route encoded with precision 6")
    segment_counts = np.diff([0, *(section.end_index for section in request.sections)])
    if segment_counts.min() < 1 or segment_counts.sum() != len(coordinates) - 1:
        raise InvalidParameterError("sections", "expected endIndex to ascend to the last point")

    section_indexes = np.repeat(np.arange(len(segment_counts)), segment_counts)
    uses = np.array([messages.RAMP if each.is_ramp else messages.ROAD for each in request.sections])
    segments = np.zeros(len(section_indexes), SEGMENT_DTYPE)
    segments["use"] = uses[section_indexes]
    section_durations_s = np.array([section.duration_s for section in request.sections])
    durations_s = distribute_durations(section_durations_s, section_indexes, coordinates)
    return join_legs([Leg(coordinates, segments, durations_s, nodes=[], maneuvers=[])])
