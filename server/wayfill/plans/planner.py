"""What the fuel plan and the charging plan share: from candidates to timed visits."""

from abc import ABC, abstractmethod
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta

import numpy as np

from wayfill.plans.candidates import Candidate, Station
from wayfill.plans.detours import Detour, MeasureDetour, compute_detour_bound
from wayfill.plans.gauge import Gauge, round_down, round_up
from wayfill.plans.optimizer import Purchase, Site, Solution, find_farthest_reach
from wayfill.plans.schemas import Plan, PlanGap, PlannedStation, PlanStatus
from wayfill.plans.search import SiteTable, search_optimum
from wayfill.routing.geometry import FloatArray

STOP_OVERHEAD_S = 300


@dataclass(frozen=True)
class Visit[StationT: Station]:
    candidate: Candidate[StationT]
    detour: Detour
    purchase: Purchase
    arrives_at: datetime


def describe_station(
    candidate: Candidate[Station], detour: Detour, arrives_at: datetime
) -> PlannedStation:
    return PlannedStation(
        **dict(candidate.describe_position()),
        detour_m=round(detour.distance_m),
        detour_s=round(detour.duration_s),
        arrives_at=arrives_at.replace(microsecond=0),
        is_route_stop=candidate.is_route_stop,
    )


class Planner[StationT: Station](ABC):
    """Plans a trip that starts at `now`. Its only access to the outside is `measure_detour`."""

    tolerance: float
    """No detour is measured for a gain below this cost."""

    def __init__(
        self,
        gauge: Gauge,
        candidates: Sequence[Candidate[StationT]],
        measure_detour: MeasureDetour,
        now: datetime,
    ) -> None:
        self.gauge = gauge
        self.now = now
        self.candidates = candidates
        self._measure_detour = measure_detour
        self._detours: dict[int, Detour] = {}
        distances_m = [candidate.distance_along_m for candidate in candidates]
        self._positions = np.interp(distances_m, gauge.route.distances_m, gauge.positions).tolist()
        bounds = [
            self._build_site(index, compute_detour_bound(candidate))
            for index, candidate in enumerate(candidates)
        ]
        self.table = SiteTable(bounds, self._measure_site)

    @abstractmethod
    def compute_fixed_cost(self, candidate: Candidate[StationT], detour: Detour) -> float: ...

    @abstractmethod
    def get_level_costs(self, station: StationT) -> FloatArray: ...

    @abstractmethod
    def compute_stay_s(self, purchase: Purchase) -> float: ...

    async def find_solution(self) -> Solution | None:
        """Search again while the earlier stops delay an arrival past a closing time."""
        while solution := await search_optimum(self.gauge.problem, self.table, self.tolerance):
            closed_index = self.find_closed_site(solution)
            if closed_index is None:
                return solution
            self.table.remove_site(closed_index)
        return None

    def find_closed_site(self, solution: Solution) -> int | None:
        for visit in self.list_visits(solution):
            if visit.candidate.station.is_closed_at(visit.arrives_at, self.now):
                return visit.purchase.site_index
        return None

    def list_visits(self, solution: Solution) -> list[Visit[StationT]]:
        visits = []
        delay_s = 0.0
        for purchase in solution.purchases:
            candidate = self.candidates[purchase.site_index]
            detour = self._detours[purchase.site_index]
            elapsed = timedelta(seconds=candidate.elapsed_s + delay_s + detour.duration_s / 2)
            visits.append(Visit(candidate, detour, purchase, self.now + elapsed))
            delay_s += detour.duration_s + self.compute_stay_s(purchase)
        return visits

    def describe_outcome(self, solution: Solution | None) -> Plan:
        if solution is None:
            return Plan(status=PlanStatus.INFEASIBLE, arrival_percent=None, gap=self._find_gap())
        end_level = self.gauge.arrival_level + solution.end_surplus
        return Plan(
            status=PlanStatus.PLANNED if solution.purchases else PlanStatus.NO_STOP_NEEDED,
            arrival_percent=self.gauge.convert_to_percent(end_level),
            gap=None,
        )

    def _find_gap(self) -> PlanGap:
        indexes, sites = list(self.table.sites), list(self.table.sites.values())
        reach, last = find_farthest_reach(self.gauge.problem, sites)
        origin = None if last is None else self.candidates[indexes[last]]
        unreachable = (
            self.candidates[index]
            for index, site in self.table.sites.items()
            if site.arrival_position > reach and (last is None or index > indexes[last])
        )
        target = next(unreachable, None)
        from_m = origin.distance_along_m if origin else 0
        range_end = reach if target else reach - self.gauge.arrival_level
        return PlanGap(
            from_station=origin.describe_position() if origin else None,
            to_station=target.describe_position() if target else None,
            from_m=round(from_m),
            to_m=round(target.distance_along_m if target else self.gauge.route.distance_m),
            range_m=max(0, round(self.gauge.find_distance_m(range_end) - from_m)),
        )

    async def _measure_site(self, index: int) -> Site | None:
        candidate = self.candidates[index]
        detour = await self._measure_detour(candidate)
        if detour is None:
            return None
        self._detours[index] = detour
        return self._build_site(index, detour.raise_to(compute_detour_bound(candidate)))

    def _build_site(self, index: int, detour: Detour) -> Site:
        candidate, position = self.candidates[index], self._positions[index]
        return Site(
            arrival_position=round_up(position + detour.inbound_m * self.gauge.units_per_metre),
            departure_position=round_down(
                position - detour.outbound_m * self.gauge.units_per_metre
            ),
            fixed_cost=self.compute_fixed_cost(candidate, detour),
            level_costs=self.get_level_costs(candidate.station),
        )
