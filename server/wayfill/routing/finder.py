"""Finds candidates that satisfy the avoid rules, or as many of them as possible."""

import asyncio
from collections.abc import Sequence
from dataclasses import dataclass
from time import monotonic

from sqlalchemy.ext.asyncio import AsyncEngine

from wayfill.dependencies import open_connection
from wayfill.routing.alternatives import fetch_alternatives
from wayfill.routing.avoidance import AvoidRule
from wayfill.routing.candidate import Candidate, assess_route
from wayfill.routing.countries import CountryMap, load_route_countries
from wayfill.routing.errors import EngineTimeoutError
from wayfill.routing.exclusions import apply_rules, tighten_query
from wayfill.routing.route import Route
from wayfill.routing.traffic.assessor import TrafficAssessor
from wayfill.routing.traffic.effects import TrafficEffects, build_empty_effects
from wayfill.routing.trip import Trip, get_stop_coordinates
from wayfill.routing.valhalla.client import ValhallaClient
from wayfill.routing.valhalla.query import EngineQuery
from wayfill.routing.vehicle import is_motorised

MAX_ATTEMPT_COUNT = 7
# The next attempt is the last one if the remaining time fits fewer attempts than this.
MIN_REMAINING_ATTEMPT_COUNT = 3
# Violations whose lengths differ by less than this count as equal, and the faster route wins.
VIOLATION_RESOLUTION_M = 100


@dataclass(frozen=True)
class CandidateFinder:
    client: ValhallaClient
    database: AsyncEngine
    trip: Trip
    traffic: TrafficAssessor
    is_fastest_only: bool
    deadline_s: float
    """The `time.monotonic` value at which searches end."""

    async def find_candidates(self, query: EngineQuery) -> list[Candidate]:
        """Return the compliant candidates, else the best other one, else nothing.

        At the deadline, the choice is made among the routes found so far, if there are any.
        """
        found: list[Candidate] = []
        try:
            await self._enforce_rules(query, self.trip.rules, found)
            if self.trip.rules and not found:
                await self._enforce_feasible_rules(query, found)
        except EngineTimeoutError:
            if not found:
                raise
        compliant = [candidate for candidate in found if not candidate.violations]
        return compliant or sorted(found, key=self._rank_violations)[:1]

    async def _enforce_rules(
        self, base_query: EngineQuery, rules: Sequence[AvoidRule], found: list[Candidate]
    ) -> None:
        """Tighten the query until its best route complies. Appends every route to `found`."""
        query = apply_rules(base_query, self.trip, rules)
        for attempts_left in reversed(range(MAX_ATTEMPT_COUNT)):
            start_s = monotonic()
            candidates = await self._fetch_candidates(query)
            found += candidates
            if not candidates or candidates[0].satisfies_rules(rules):
                break
            required_s = (monotonic() - start_s) * MIN_REMAINING_ATTEMPT_COUNT
            is_last_attempt = attempts_left == 1 or monotonic() + required_s > self.deadline_s
            tightened = tighten_query(query, candidates, rules, is_last_attempt=is_last_attempt)
            if tightened == query:
                break
            query = tightened

    async def _enforce_feasible_rules(self, query: EngineQuery, found: list[Candidate]) -> None:
        """Add the rules one by one, and skip each that leaves no route. Appends to `found`."""
        found += await self._fetch_candidates(query)
        if not found:
            return
        feasible_rules: list[AvoidRule] = []
        for rule in self.trip.rules:
            rules = [*feasible_rules, rule]
            if any(candidate.satisfies_rules(rules) for candidate in found):
                feasible_rules = rules
            elif rules != self.trip.rules:
                previous_count = len(found)
                await self._enforce_rules(query, rules, found)
                if len(found) > previous_count:
                    feasible_rules = rules

    async def _fetch_routes(self, query: EngineQuery) -> list[Route]:
        timeout_s = self.deadline_s - monotonic()
        try:
            async with asyncio.timeout(timeout_s):
                if self.is_fastest_only:
                    return await self.client.fetch_routes(query)
                return await fetch_alternatives(self.client, query, timeout_s)
        except TimeoutError:
            raise EngineTimeoutError(self.client.timeout_s) from None

    async def _fetch_candidates(self, query: EngineQuery) -> list[Candidate]:
        routes, _ = await asyncio.gather(self._fetch_routes(query), self._check_stop_bounds())
        if not routes:
            return []
        # Traffic comes first: its query is the slower one.
        route_effects, country_map = await asyncio.gather(
            self._assess_traffic(routes), self._load_countries(routes)
        )
        return [assess_route(effects, self.trip, country_map) for effects in route_effects]

    async def _check_stop_bounds(self) -> None:
        if is_motorised(self.trip.request.profile):
            stops = get_stop_coordinates(self.trip.request.stops)
            await self.traffic.check_stop_bounds(self.database, stops)

    async def _assess_traffic(self, routes: Sequence[Route]) -> list[TrafficEffects]:
        is_motor_vehicle = is_motorised(self.trip.request.profile)
        if not (is_motor_vehicle and any(map(self.traffic.may_have_reports, routes))):
            return [build_empty_effects(route) for route in routes]
        async with open_connection(self.database) as connection:
            return await self.traffic.assess_routes(connection, routes)

    async def _load_countries(self, routes: Sequence[Route]) -> CountryMap:
        async with open_connection(self.database) as connection:
            return await load_route_countries(connection, routes)

    def _rank_violations(self, candidate: Candidate) -> tuple[list[bool], int, float]:
        route = candidate.route
        violation_length_m = sum(map(route.measure_length_m, candidate.violations.values()))
        return (
            [rule in candidate.violations for rule in self.trip.rules],
            round(violation_length_m / VIOLATION_RESOLUTION_M),
            route.duration_s,
        )
