"""The cheapest choice of stops and purchases along a line, by dynamic programming.

Fuel and charge are counted in whole units above the reserve, and a position is the number of units
consumed since the start. The state is the reach: position plus level, which only a stop changes.
"""

from collections.abc import Sequence
from dataclasses import dataclass
from math import inf, isinf

import numpy as np

from wayfill.routing.geometry import FloatArray

# A stop must save more than this, so that floating-point noise adds none.
ROUNDING_ERROR = 1e-9


@dataclass(frozen=True)
class Problem:
    capacity: int
    start_level: int
    """Negative if the vehicle starts below its reserve."""
    end_position: int
    """Includes the level that must be left at the destination."""


@dataclass(frozen=True, slots=True, eq=False)
class Site:
    """A station. Lists of sites are in route order."""

    arrival_position: int
    """Its position on the route, plus the units for the way to it."""
    departure_position: int
    """Its position on the route, minus the units for the way back."""
    fixed_cost: float
    level_costs: FloatArray
    """The cost of filling from 0 to each level up to the capacity; non-decreasing."""


@dataclass(frozen=True)
class Purchase:
    site_index: int
    arrival_level: int
    departure_level: int


@dataclass(frozen=True)
class Solution:
    cost: float
    purchases: list[Purchase]
    end_surplus: int
    """The units left at the destination beyond those that `end_position` includes."""


class ReachCosts:
    """A cost for every reach that `sites` can lead to, initially infinite."""

    def __init__(self, problem: Problem, sites: Sequence[Site]) -> None:
        self._window_size = problem.capacity + 1
        self._origin = min(0, problem.start_level, *(site.departure_position for site in sites))
        last_position = max([0, problem.end_position, *(site.arrival_position for site in sites)])
        self._costs = np.full(last_position + self._window_size - self._origin, inf)

    def view_levels(self, position: int) -> FloatArray:
        """Return a writable view of the costs by level at `position`."""
        start = position - self._origin
        return self._costs[start : start + self._window_size]


def apply_stop(costs: ReachCosts, site: Site) -> FloatArray:
    """Lower `costs` where stopping at `site` is cheaper. Returns the cost by departure level."""
    totals = np.minimum.accumulate(costs.view_levels(site.arrival_position) - site.level_costs)
    totals += site.level_costs
    totals += site.fixed_cost
    window = costs.view_levels(site.departure_position)
    np.minimum(window, totals, out=window)
    return totals


def compute_costs_via(problem: Problem, sites: Sequence[Site]) -> list[float]:
    """Return for each site the cost of the cheapest solution that stops there, or infinity."""
    costs = ReachCosts(problem, sites)
    costs.view_levels(problem.start_level)[0] = 0
    departure_costs = [apply_stop(costs, site) for site in sites]

    remaining_costs = ReachCosts(problem, sites)
    remaining_costs.view_levels(problem.end_position)[:] = 0
    costs_via = []
    for site, departure_cost in zip(reversed(sites), reversed(departure_costs), strict=True):
        onward_costs = remaining_costs.view_levels(site.departure_position)
        costs_via.append(float((departure_cost + onward_costs).min()))
        totals = np.minimum.accumulate((onward_costs + site.level_costs)[::-1])[::-1]
        window = remaining_costs.view_levels(site.arrival_position)
        np.minimum(window, totals - site.level_costs + site.fixed_cost, out=window)
    return costs_via[::-1]


def solve_problem(problem: Problem, sites: Sequence[Site]) -> Solution | None:
    """Return a cheapest solution, or None if every choice falls below the reserve."""
    costs = ReachCosts(problem, sites)
    costs.view_levels(problem.start_level)[0] = 0
    history = []
    for site in sites:
        arrival_costs = costs.view_levels(site.arrival_position).copy()
        passing_costs = costs.view_levels(site.departure_position).copy()
        history.append((arrival_costs, apply_stop(costs, site) < passing_costs - ROUNDING_ERROR))
    end_costs = costs.view_levels(problem.end_position)
    end_surplus = int(end_costs.argmin())
    if isinf(end_costs[end_surplus]):
        return None

    purchases = []
    reach = problem.end_position + end_surplus
    for index in reversed(range(len(sites))):
        site, (arrival_costs, is_stop_cheaper) = sites[index], history[index]
        departure_level = reach - site.departure_position
        if 0 <= departure_level <= problem.capacity and is_stop_cheaper[departure_level]:
            arrival_level = int((arrival_costs - site.level_costs)[: departure_level + 1].argmin())
            purchases.append(Purchase(index, arrival_level, departure_level))
            reach = site.arrival_position + arrival_level
    return Solution(float(end_costs[end_surplus]), purchases[::-1], end_surplus)


def find_farthest_reach(problem: Problem, sites: Sequence[Site]) -> tuple[int, int | None]:
    """Return the reach when filling up wherever that extends it, and the last such site."""
    reach, last_index = problem.start_level, None
    for index, site in enumerate(sites):
        if site.arrival_position <= reach < site.departure_position + problem.capacity:
            reach, last_index = site.departure_position + problem.capacity, index
    return reach, last_index
