"""Assembles a route option of the response."""

from datetime import datetime
from hashlib import sha256

from wayfill.routing.candidate import Candidate
from wayfill.routing.countries import NO_COUNTRY, list_countries
from wayfill.routing.energy_cost import compute_energy_cost, estimate_energy, find_unit_price
from wayfill.routing.geometry import encode_polyline
from wayfill.routing.guidance import (
    build_legs,
    build_speed_limit_spans,
    build_steps,
    build_tunnel_spans,
)
from wayfill.routing.limit_warnings import find_warnings
from wayfill.routing.schemas.request import RouteCalculationRequest
from wayfill.routing.schemas.response import CountryDistance, RouteLabel, RouteOption
from wayfill.routing.stations import list_chargers, list_fuel_stations
from wayfill.routing.surroundings import Surroundings
from wayfill.routing.traffic.response import build_sections, describe_traffic
from wayfill.routing.vehicle import get_dimensions, is_motorised

ID_LENGTH = 16


def build_option(
    candidate: Candidate,
    labels: list[RouteLabel],
    surroundings: Surroundings,
    request: RouteCalculationRequest,
    now: datetime,
) -> RouteOption:
    route = candidate.route
    stations = surroundings.stations
    polyline = encode_polyline(route.coordinates)
    dimensions = get_dimensions(request.profile)
    has_ferry = bool(route.ferry_mask.any())

    tolls = [charge.item for charge in candidate.charges]
    toll_cost = round(sum(item.price or 0 for item in tolls), 2)
    has_unknown_toll = any(item.price is None for item in tolls)

    energy = None
    if is_motorised(request.profile):
        fuel_rows = [placement.row for placement in stations.fuel_stations]
        unit_price = find_unit_price(request, fuel_rows, surroundings.nearest_prices, now)
        energy = estimate_energy(request.profile, route.distance_m, unit_price)
    energy_cost = compute_energy_cost(energy)

    traffic = describe_traffic(candidate.traffic, request.language, now)

    return RouteOption(
        **dict(traffic),
        incident_ids=[incident.id for incident in traffic.incidents],
        sections=build_sections(candidate.traffic.free_flow_route),
        id=sha256(polyline.encode()).hexdigest()[:ID_LENGTH],
        kind=labels[0].value if labels else "ALTERNATIVE",
        labels=labels,
        distance_m=round(route.distance_m),
        duration_s=round(route.duration_s),
        energy_score=round(candidate.energy_score),
        polyline=polyline,
        countries=measure_countries(candidate),
        has_ferry=has_ferry,
        toll_cost=toll_cost,
        tolls=tolls,
        has_unknown_toll=has_unknown_toll,
        energy_cost=energy_cost,
        energy=energy,
        total_cost=None if energy_cost is None else round(toll_cost + energy_cost, 2),
        is_total_lower_bound=has_unknown_toll or has_ferry,
        warnings=find_warnings(route, surroundings.limits_by_way, dimensions) if dimensions else [],
        station_ids_along=stations.ids,
        fuel_station_count=len(stations.fuel_stations),
        fuel_stations=list_fuel_stations(stations.fuel_stations, now),
        charger_count=len(stations.chargers),
        chargers=list_chargers(stations.chargers, request.charger_filters),
        legs=build_legs(route),
        steps=build_steps(route, candidate.countries),
        speed_limits=build_speed_limit_spans(route),
        tunnels=build_tunnel_spans(route),
    )


def measure_countries(candidate: Candidate) -> list[CountryDistance]:
    return [
        CountryDistance(
            country=country,
            distance_m=round(candidate.route.measure_length_m(candidate.countries == country)),
        )
        for country in list_countries(candidate.countries)
        if country != NO_COUNTRY
    ]
