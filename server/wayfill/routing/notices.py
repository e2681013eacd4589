"""Tells the driver about everything that was asked for and not met."""

from collections.abc import Iterator, Sequence

from wayfill.routing.candidate import Candidate
from wayfill.routing.geometry import measure_distances_m
from wayfill.routing.schemas.response import NoticeCode, RouteNotice
from wayfill.routing.trip import Trip, get_stop_coordinates

MIN_REPORTED_STOP_OFFSET_M = 300


def build_notice(
    code: NoticeCode,
    *,
    country: str | None = None,
    stop_index: int | None = None,
    distance_m: int | None = None,
) -> RouteNotice:
    return RouteNotice(code=code, country=country, stop_index=stop_index, distance_m=distance_m)


def build_notices(trip: Trip, options: Sequence[Candidate]) -> Iterator[RouteNotice]:
    for option in options:
        for rule, mask in option.violations.items():
            distance_m = round(option.route.measure_length_m(mask))
            yield build_notice(rule.kind.value, country=rule.country, distance_m=distance_m)
        if option.traffic.closed_mask.any():
            yield build_notice(NoticeCode.CLOSURE_NOT_AVOIDED)

    for index, country in enumerate(trip.stop_countries):
        if country in trip.request.avoid_countries:
            yield build_notice(
                NoticeCode.STOP_IN_AVOIDED_COUNTRY, country=country, stop_index=index
            )

    for country in trip.unknown_countries:
        yield build_notice(NoticeCode.COUNTRY_BORDER_UNKNOWN, country=country)

    route = options[0].route
    stops = get_stop_coordinates(trip.request.stops)
    for index, offset_m in enumerate(
        measure_distances_m(stops, route.coordinates[route.stop_indexes]).tolist()
    ):
        if offset_m >= MIN_REPORTED_STOP_OFFSET_M:
            yield build_notice(
                NoticeCode.STOP_OFF_ROUTE, stop_index=index, distance_m=round(offset_m)
            )
