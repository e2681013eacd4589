"""A route with everything that decides whether it is offered."""

from collections.abc import Iterable
from dataclasses import dataclass

from wayfill.routing.avoidance import AvoidRule, find_violations
from wayfill.routing.countries import CountryArray, CountryMap
from wayfill.routing.energy import compute_segment_energies
from wayfill.routing.geometry import Mask
from wayfill.routing.route import Route
from wayfill.routing.trip import Trip
from wayfill.tolls.charges import Charge, find_charges


@dataclass(frozen=True, eq=False)
class Candidate:
    route: Route
    countries: CountryArray
    charges: list[Charge]
    violations: dict[AvoidRule, Mask]
    energy_score: float

    def satisfies_rules(self, rules: Iterable[AvoidRule]) -> bool:
        return self.violations.keys().isdisjoint(rules)


def assess_route(route: Route, trip: Trip, country_map: CountryMap) -> Candidate:
    countries = country_map.locate_segments(route)
    charges = find_charges(route, countries, trip.toll_rules) if trip.toll_rules else []
    return Candidate(
        route=route,
        countries=countries,
        charges=charges,
        violations=find_violations(trip.rules, route, countries, charges),
        energy_score=float(compute_segment_energies(route, trip.request.profile).sum()),
    )
