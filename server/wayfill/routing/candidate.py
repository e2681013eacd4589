"""A route with everything that decides whether it is offered."""

from collections.abc import Iterable
from dataclasses import dataclass, replace

from wayfill.routing.avoidance import AvoidRule, find_violations
from wayfill.routing.countries import CountryArray, CountryMap
from wayfill.routing.energy import compute_segment_energies
from wayfill.routing.geometry import Mask
from wayfill.routing.route import Route
from wayfill.routing.traffic.effects import TrafficEffects
from wayfill.routing.trip import Trip
from wayfill.tolls.charges import Charge, find_charges


@dataclass(frozen=True, eq=False)
class Candidate:
    route: Route
    """Its durations include the traffic delays."""
    traffic: TrafficEffects
    countries: CountryArray
    charges: list[Charge]
    violations: dict[AvoidRule, Mask]
    energy_score: float

    def satisfies_rules(self, rules: Iterable[AvoidRule]) -> bool:
        return self.violations.keys().isdisjoint(rules)


def assess_route(traffic: TrafficEffects, trip: Trip, country_map: CountryMap) -> Candidate:
    route = traffic.free_flow_route
    if traffic.segment_delays_s.any():
        durations_s = route.segment_durations_s + traffic.segment_delays_s
        route = replace(route, segment_durations_s=durations_s)
    countries = country_map.locate_segments(route)
    charges = find_charges(route, countries, trip.toll_rules) if trip.toll_rules else []
    return Candidate(
        route=route,
        traffic=traffic,
        countries=countries,
        charges=charges,
        violations=find_violations(trip.rules, route, countries, charges),
        energy_score=float(compute_segment_energies(route, trip.request.profile).sum()),
    )
