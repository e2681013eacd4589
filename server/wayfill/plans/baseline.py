"""What a driver without a plan does: fill the tank at one station after another."""

from collections.abc import Callable

from wayfill.plans.optimizer import Problem, Purchase, Site, Solution
from wayfill.plans.search import SiteTable

type RankSite = Callable[[Site, int], float]
"""Takes a site and the current reach."""


def rank_by_reserve_distance(site: Site, reach: int) -> float:
    """Rank first the station nearest to the point at which the reserve is reached."""
    return reach - site.departure_position


async def simulate_driver(
    problem: Problem, table: SiteTable, rank_site: RankSite = rank_by_reserve_distance
) -> Solution | None:
    """Fill up at the lowest-ranked station in reach, by its lower bound, until the trip is covered.

    The last purchase is only what the trip still needs, so the cost is comparable with a plan's.
    Returns None if the driver is stranded.
    """
    reach, cost = problem.start_level, 0.0
    purchases: list[Purchase] = []
    while reach < problem.end_position:
        first_index = purchases[-1].site_index + 1 if purchases else 0
        index = await choose_site(problem, table, rank_site, reach, first_index)
        if index is None:
            return None
        site = table.sites[index]
        arrival_level = reach - site.arrival_position
        departure_level = min(problem.capacity, problem.end_position - site.departure_position)
        cost += site.fixed_cost
        cost += float(site.level_costs[departure_level] - site.level_costs[arrival_level])
        purchases.append(Purchase(index, arrival_level, departure_level))
        reach = site.departure_position + departure_level
    return Solution(cost, purchases, reach - problem.end_position)


async def choose_site(
    problem: Problem, table: SiteTable, rank_site: RankSite, reach: int, first_index: int
) -> int | None:
    def is_useful(index: int) -> bool:
        site = table.sites.get(index)
        return site is not None and (
            site.arrival_position <= reach < site.departure_position + problem.capacity
        )

    indexes = [index for index in table.sites if index >= first_index and is_useful(index)]
    for index in sorted(indexes, key=lambda index: (rank_site(table.bounds[index], reach), -index)):
        await table.measure_sites([index])
        if is_useful(index):
            return index
    return None
