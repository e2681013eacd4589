"""Where to charge and for how long, at the least total time."""

from collections.abc import Sequence
from datetime import datetime

from wayfill.plans.candidates import Candidate, ChargerOffer, select_candidates
from wayfill.plans.charge_curve import compute_charging_times_s
from wayfill.plans.detours import Detour, MeasureDetour
from wayfill.plans.gauge import Gauge
from wayfill.plans.optimizer import Purchase
from wayfill.plans.planner import STOP_OVERHEAD_S, Planner, Visit, describe_station
from wayfill.plans.schemas import ChargingPlan, ChargingStop
from wayfill.routing.geometry import FloatArray


class ChargingPlanner(Planner[ChargerOffer]):
    """Costs are seconds: charging, each detour, and `STOP_OVERHEAD_S` for each stop."""

    tolerance = 60

    def __init__(
        self,
        gauge: Gauge,
        candidates: Sequence[Candidate[ChargerOffer]],
        measure_detour: MeasureDetour,
        now: datetime,
        vehicle_power_kw: float,
    ) -> None:
        selected = select_candidates(candidates, lambda station: -station.power_kw, now)
        self._times_s_by_power = {
            power_kw: compute_charging_times_s(
                gauge.level_shares, gauge.capacity, vehicle_power_kw, power_kw
            )
            for power_kw in {candidate.station.power_kw for candidate in selected}
        }
        super().__init__(gauge, selected, measure_detour, now)

    def compute_fixed_cost(self, candidate: Candidate[ChargerOffer], detour: Detour) -> float:
        return STOP_OVERHEAD_S + detour.duration_s

    def get_level_costs(self, station: ChargerOffer) -> FloatArray:
        return self._times_s_by_power[station.power_kw]

    def compute_stay_s(self, purchase: Purchase) -> float:
        return STOP_OVERHEAD_S + self._compute_charging_s(purchase)

    async def build_plan(self) -> ChargingPlan:
        solution = await self.find_solution()
        visits = self.list_visits(solution) if solution else []
        stops = [self._describe_stop(visit) for visit in visits]
        return ChargingPlan(
            **dict(self.describe_outcome(solution)),
            stops=stops,
            charging_s=sum(stop.charging_s for stop in stops),
            added_s=sum(stop.charging_s + stop.detour_s + STOP_OVERHEAD_S for stop in stops),
        )

    def _compute_charging_s(self, purchase: Purchase) -> float:
        times_s = self.get_level_costs(self.candidates[purchase.site_index].station)
        return float(times_s[purchase.departure_level] - times_s[purchase.arrival_level])

    def _describe_stop(self, visit: Visit[ChargerOffer]) -> ChargingStop:
        purchase, station = visit.purchase, visit.candidate.station
        energy_kwh = self.gauge.convert_to_amount(purchase.departure_level - purchase.arrival_level)
        return ChargingStop(
            **dict(describe_station(visit.candidate, visit.detour, visit.arrives_at)),
            plug_type=station.plug_type,
            power_kw=station.power_kw,
            arrival_percent=self.gauge.convert_to_percent(purchase.arrival_level),
            departure_percent=self.gauge.convert_to_percent(purchase.departure_level),
            energy_kwh=round(energy_kwh, 2),
            charging_s=round(self._compute_charging_s(purchase)),
        )
