"""Finds the optimum while measuring only the sites whose lower bound can still win."""

import asyncio
from collections.abc import Awaitable, Callable, Iterable, Sequence
from dataclasses import replace
from math import inf

from wayfill.plans.optimizer import Problem, Site, Solution, compute_costs_via, solve_problem

MIN_BATCH_SIZE = 2
MEASUREMENTS_PER_FILL = 16


class SiteTable:
    """Sites that are known by a lower bound until they are measured, each at most once.

    A measured site never has a lower cost, an earlier arrival or a later departure than its
    bound. `measure_site` returns None for a site that cannot be used.
    """

    def __init__(
        self, bounds: Sequence[Site], measure_site: Callable[[int], Awaitable[Site | None]]
    ) -> None:
        self.bounds = bounds
        self.sites = dict(enumerate(bounds))
        """The best knowledge of each usable site by index, in route order."""
        self.measured_indexes: set[int] = set()
        self._measure_site = measure_site
        self._measurements: dict[int, asyncio.Task[None]] = {}

    async def measure_sites(self, indexes: Iterable[int]) -> None:
        measurements = []
        for index in indexes:
            if index not in self._measurements:
                self._measurements[index] = asyncio.create_task(self._replace_bound(index))
            measurements.append(self._measurements[index])
        await asyncio.gather(*measurements)

    def remove_site(self, index: int) -> None:
        del self.sites[index]

    def solve_measured(self, problem: Problem) -> Solution | None:
        """Return the optimum over the measured sites, with this table's indexes."""
        indexes = sorted(self.measured_indexes & self.sites.keys())
        solution = solve_problem(problem, [self.sites[index] for index in indexes])
        if solution is None:
            return None
        purchases = [
            replace(purchase, site_index=indexes[purchase.site_index])
            for purchase in solution.purchases
        ]
        return replace(solution, purchases=purchases)

    async def _replace_bound(self, index: int) -> None:
        site = await self._measure_site(index)
        self.measured_indexes.add(index)
        if site is None:
            self.remove_site(index)
        else:
            self.sites[index] = site


async def search_optimum(problem: Problem, table: SiteTable, tolerance: float) -> Solution | None:
    """Return a solution within `tolerance` of the optimum, or None if there is none.

    Once a solution is known, the search also ends after `MEASUREMENTS_PER_FILL` measurements for
    each fill that the trip needs.
    """
    fill_count = (problem.end_position - problem.start_level) // problem.capacity + 1
    costs_via = dict.fromkeys(table.sites, 0.0)
    while True:
        best = table.solve_measured(problem)
        if best and len(table.measured_indexes) >= MEASUREMENTS_PER_FILL * fill_count:
            return best
        cost_limit = best.cost - tolerance if best else inf
        # Measuring only raises the bounds, so the previous ones still rule sites out.
        indexes = [index for index in table.sites if costs_via.get(index, inf) < cost_limit]
        bounds = compute_costs_via(problem, [table.sites[index] for index in indexes])
        costs_via = dict(zip(indexes, bounds, strict=True))
        contenders = sorted(
            (cost, index)
            for index, cost in costs_via.items()
            if cost < cost_limit and index not in table.measured_indexes
        )
        if not contenders:
            return best
        batch_size = max(MIN_BATCH_SIZE, 2 * fill_count)
        await table.measure_sites(index for _, index in contenders[:batch_size])
