"""Translates a trip and its avoid rules to engine queries.

The engine excludes a kind of road everywhere, or single edges. A rule that depends on the country
has no exact equivalent, so the query is tightened wherever the routes found so far violate it.
"""

from collections.abc import Collection, Iterator, Sequence
from dataclasses import replace
from itertools import pairwise

from wayfill.routing.avoidance import (
    AVOID_FERRIES,
    AVOID_TOLLS,
    AVOID_TUNNELS,
    AVOID_VIGNETTES,
    AvoidKind,
    AvoidRule,
)
from wayfill.routing.candidate import Candidate
from wayfill.routing.geometry import Mask, find_spans
from wayfill.routing.route import Leg, Route
from wayfill.routing.trip import Trip
from wayfill.routing.valhalla import messages_pb2 as messages
from wayfill.routing.valhalla.query import EngineQuery, EngineStop, LngLat
from wayfill.routing.vehicle import COSTINGS, LARGE_VEHICLE_TOP_SPEED_KMH, get_dimensions

MAX_BLOCKED_POINT_COUNT = 15_000
OUTBOUND_TRAVERSABILITIES = (messages.IntersectingEdge.FORWARD, messages.IntersectingEdge.BOTH)


def build_base_query(trip: Trip) -> EngineQuery:
    """Build the query for the trip's stops and vehicle, without avoid rules."""
    request = trip.request
    start, *other_stops = request.stops
    heading = None if request.start_heading is None else round(request.start_heading) % 360
    first_stop = EngineStop(
        (start.lng, start.lat),
        heading=heading,
        may_snap_to_excluded_road=request.single_option or heading is not None,
    )
    dimensions = get_dimensions(request.profile)
    return EngineQuery(
        stops=(first_stop, *(EngineStop((stop.lng, stop.lat), stop.label) for stop in other_stops)),
        costing=COSTINGS[request.profile.type],
        language=request.language,
        uses_miles=request.units == "imperial",
        top_speed_kmh=LARGE_VEHICLE_TOP_SPEED_KMH if dimensions else None,
        height_m=(dimensions or request.profile).height_m,
        weight_t=(dimensions or request.profile).weight_t,
    )


def apply_rules(query: EngineQuery, trip: Trip, rules: Collection[AvoidRule]) -> EngineQuery:
    """Add the exclusions that remove no permitted road."""
    vignette_countries: set[str] = set()
    excludes_tolls = False
    if trip.toll_rules and (AVOID_TOLLS in rules or AVOID_VIGNETTES in rules):
        vignette_countries = trip.toll_rules.list_payable_vignette_countries()
        is_every_vignette_payable = vignette_countries == trip.toll_rules.tariffs.vignette_countries
        excludes_tolls = AVOID_TOLLS in rules and is_every_vignette_payable
    crossings = [
        point for rule in rules if rule.country for point in trip.border_crossings[rule.country]
    ]
    return replace(
        query,
        stops=tuple(
            replace(stop, is_in_avoided_vignette_country=country in vignette_countries)
            for stop, country in zip(query.stops, trip.stop_countries, strict=True)
        ),
        excludes_ferries=AVOID_FERRIES in rules,
        excludes_tunnels=AVOID_TUNNELS in rules,
        excludes_tolls=excludes_tolls,
        blocked_points=query.blocked_points.union(crossings),
    )


def tighten_query(
    query: EngineQuery,
    candidates: Sequence[Candidate],
    rules: Collection[AvoidRule],
    *,
    is_last_attempt: bool,
) -> EngineQuery:
    """Block the roads on which `candidates` violate `rules`.

    Toll roads or motorways are excluded everywhere if the candidates use no permitted ones, which
    saves attempts, on the last attempt, and once no further points can be blocked.
    """
    blocked_points = set(query.blocked_points)
    toll_usage: list[tuple[Mask, Mask]] = []
    motorway_usage: list[tuple[Mask, Mask]] = []
    for candidate in candidates:
        route = candidate.route
        violations = {rule: mask for rule, mask in candidate.violations.items() if rule in rules}
        for rule, mask in violations.items():
            blocked_points.update(find_blocking_points(route, mask, rule))
        is_charged = route.merge_masks(
            mask for rule, mask in violations.items() if rule in (AVOID_TOLLS, AVOID_VIGNETTES)
        )
        toll_usage.append((route.segments["is_toll"], is_charged))
        motorways = route.select_roads(messages.MOTORWAY) & ~route.ramp_mask
        motorway_usage.append((motorways & ~route.segments["is_toll"], is_charged))

    is_within_limit = len(blocked_points) <= MAX_BLOCKED_POINT_COUNT
    is_last_resort = is_last_attempt or not is_within_limit

    def should_exclude(usage: list[tuple[Mask, Mask]]) -> bool:
        has_violation = any((is_used & is_charged).any() for is_used, is_charged in usage)
        has_permitted_use = any((is_used & ~is_charged).any() for is_used, is_charged in usage)
        return has_violation and (is_last_resort or not has_permitted_use)

    return replace(
        query,
        blocked_points=frozenset(blocked_points) if is_within_limit else query.blocked_points,
        excludes_tolls=query.excludes_tolls or should_exclude(toll_usage),
        excludes_motorways=query.excludes_motorways or should_exclude(motorway_usage),
    )


def find_blocking_points(route: Route, mask: Mask, rule: AvoidRule) -> Iterator[LngLat]:
    for leg, (leg_start, leg_end) in zip(route.legs, pairwise(route.stop_indexes), strict=True):
        for start, end in find_spans(mask[leg_start:leg_end]):
            if rule.kind is AvoidKind.COUNTRY:
                indexes = [start, end - 1]
            else:
                indexes = find_stretch_ends(leg, start, end)
            yield from map(tuple, route.midpoints[leg_start:][indexes].tolist())


def find_stretch_ends(leg: Leg, start: int, end: int) -> list[int]:
    """Return the last segment of each exit-to-exit stretch between points `start` and `end`.

    The stretches that a stop lies on are left out, because blocking them would cut off the stop.
    """
    exit_indexes = [
        previous_node.edge.end_shape_index
        for previous_node, node in pairwise(leg.nodes)
        if start < previous_node.edge.end_shape_index < end
        and any(edge.driveability in OUTBOUND_TRAVERSABILITIES for edge in node.intersecting_edge)
    ]
    indexes = [index - 1 for index in (*exit_indexes, end)]
    if end == len(leg.segments):
        indexes = indexes[:-1]
    return indexes[1:] if start == 0 else indexes
