"""Where to fill up and how much, at the least total cost."""

import asyncio
from collections.abc import Sequence
from datetime import datetime

from wayfill.plans.baseline import simulate_driver
from wayfill.plans.candidates import Candidate, FuelOffer, select_candidates
from wayfill.plans.detours import Detour, MeasureDetour
from wayfill.plans.fuel_prices import TIME_COST_PER_S, compute_ranking_price, describe_purchase
from wayfill.plans.gauge import Gauge
from wayfill.plans.optimizer import Purchase, Solution
from wayfill.plans.planner import STOP_OVERHEAD_S, Planner
from wayfill.plans.schemas import FuelPlan, FuelStop
from wayfill.routing.geometry import FloatArray


class FuelPlanner(Planner[FuelOffer]):
    """Costs are euros: the fuel, `stop_cost` for each stop, and the time of each detour."""

    tolerance = 0.2

    def __init__(
        self,
        gauge: Gauge,
        candidates: Sequence[Candidate[FuelOffer]],
        measure_detour: MeasureDetour,
        now: datetime,
        stop_cost: float,
    ) -> None:
        self._stop_cost = stop_cost
        self._amounts: FloatArray = (gauge.level_shares - gauge.level_shares[0]) * gauge.capacity
        selected = select_candidates(candidates, lambda item: compute_ranking_price(item, now), now)
        super().__init__(gauge, selected, measure_detour, now)

    def compute_fixed_cost(self, candidate: Candidate[FuelOffer], detour: Detour) -> float:
        stop_cost = 0 if candidate.is_route_stop else self._stop_cost
        return stop_cost + detour.duration_s * TIME_COST_PER_S

    def get_level_costs(self, station: FuelOffer) -> FloatArray:
        return self._amounts * compute_ranking_price(station, self.now)

    def compute_stay_s(self, purchase: Purchase) -> float:
        return STOP_OVERHEAD_S

    async def find_solution_and_baseline(self) -> tuple[Solution | None, Solution | None]:
        """The baseline is filling up at the reserve, and the solution never costs more."""
        solution, baseline = await asyncio.gather(
            self.find_solution(), simulate_driver(self.gauge.problem, self.table)
        )
        if baseline and self.find_closed_site(baseline) is not None:
            baseline = None
        # The search may have ended within its tolerance before the baseline's sites were measured.
        if baseline and (solution is None or baseline.cost < solution.cost):
            solution = baseline
        return solution, baseline

    async def build_plan(self) -> FuelPlan:
        solution, baseline = await self.find_solution_and_baseline()
        stops, baseline_stops = self.describe_stops(solution), self.describe_stops(baseline)
        cost = sum_costs(stops)
        baseline_cost = sum_costs(baseline_stops) if baseline_stops else None
        return FuelPlan(
            **dict(self.describe_outcome(solution)),
            stops=stops,
            cost=cost,
            baseline_stops=baseline_stops,
            baseline_cost=baseline_cost,
            saving=None if baseline_cost is None else round(baseline_cost - cost, 2),
        )

    def describe_stops(self, solution: Solution | None) -> list[FuelStop]:
        stops = []
        for visit in self.list_visits(solution) if solution else []:
            purchase = visit.purchase
            amount = self.gauge.convert_to_amount(purchase.departure_level - purchase.arrival_level)
            priced = describe_purchase(
                visit.candidate, visit.detour, amount, visit.arrives_at, self.now
            )
            stops.append(
                FuelStop(
                    **dict(priced),
                    arrival_percent=self.gauge.convert_to_percent(purchase.arrival_level),
                    departure_percent=self.gauge.convert_to_percent(purchase.departure_level),
                )
            )
        return stops


def sum_costs(stops: Sequence[FuelStop]) -> float:
    return round(sum(stop.cost for stop in stops), 2)
