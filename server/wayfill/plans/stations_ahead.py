"""The best-value fuel stations on the next stretch of a route."""

import asyncio
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta

from wayfill.plans.candidates import Candidate, FuelOffer
from wayfill.plans.detours import Detour, MeasureDetour, compute_detour_bound
from wayfill.plans.fuel_prices import TIME_COST_PER_S, compute_ranking_price, describe_purchase
from wayfill.plans.gauge import METRES_PER_100_KM
from wayfill.plans.schemas import StationAhead, StationsAhead

HORIZON_M = 50_000
RESULT_COUNT = 3
MAX_MEASUREMENT_COUNT = 18


@dataclass(frozen=True)
class FillUp:
    """A fill-up by a vehicle that is at `progress_m` and `elapsed_s` of its route at `now`."""

    amount: float
    consumption_per_100: float
    progress_m: float
    elapsed_s: float
    now: datetime

    def compute_detour_amount(self, detour: Detour) -> float:
        return detour.distance_m * self.consumption_per_100 / METRES_PER_100_KM

    def compute_ranking_cost(self, candidate: Candidate[FuelOffer], detour: Detour) -> float:
        amount = self.amount + self.compute_detour_amount(detour)
        price = compute_ranking_price(candidate.station, self.now)
        return amount * price + detour.duration_s * TIME_COST_PER_S

    def compute_arrival_time(self, candidate: Candidate[FuelOffer], detour: Detour) -> datetime:
        driving_s = candidate.elapsed_s - self.elapsed_s + detour.duration_s / 2
        return self.now + timedelta(seconds=driving_s)

    def is_open(self, candidate: Candidate[FuelOffer], detour: Detour) -> bool:
        arrival_time = self.compute_arrival_time(candidate, detour)
        return not candidate.station.is_closed_at(arrival_time, self.now)

    def describe_station(self, candidate: Candidate[FuelOffer], detour: Detour) -> StationAhead:
        arrival_time = self.compute_arrival_time(candidate, detour)
        return StationAhead(
            **dict(describe_purchase(candidate, detour, self.amount, arrival_time, self.now)),
            detour_cost=round(self.compute_detour_amount(detour) * candidate.station.price, 2),
            saving=0,
        )


async def rank_stations_ahead(
    candidates: Sequence[Candidate[FuelOffer]], fill_up: FillUp, measure_detour: MeasureDetour
) -> StationsAhead:
    """Measure in the order of the lower bounds, until the best stations are all measured."""
    costs = {
        candidate: fill_up.compute_ranking_cost(candidate, bound)
        for candidate in candidates
        if 0 < candidate.distance_along_m - fill_up.progress_m <= HORIZON_M
        and not candidate.is_route_stop
        and fill_up.is_open(candidate, bound := compute_detour_bound(candidate))
    }
    detours: dict[Candidate[FuelOffer], Detour] = {}
    measurement_count = 0
    while costs and measurement_count < MAX_MEASUREMENT_COUNT:
        # The first station along the route is the reference for the savings.
        needed = {next(iter(costs)), *sorted(costs, key=costs.__getitem__)[:RESULT_COUNT]}
        batch = list(needed - detours.keys())
        if not batch:
            break
        measurement_count += len(batch)
        measurements = await asyncio.gather(*map(measure_detour, batch))
        for candidate, detour in zip(batch, measurements, strict=True):
            if detour and fill_up.is_open(candidate, detour):
                detours[candidate] = detour
                counted_detour = detour.raise_to(compute_detour_bound(candidate))
                costs[candidate] = fill_up.compute_ranking_cost(candidate, counted_detour)
            else:
                del costs[candidate]

    measured = [candidate for candidate in costs if candidate in detours]
    if not measured:
        return StationsAhead(items=[], next_station=None, horizon_m=HORIZON_M)
    reference = fill_up.describe_station(measured[0], detours[measured[0]])
    items = [
        fill_up.describe_station(candidate, detours[candidate])
        for candidate in sorted(measured, key=costs.__getitem__)[:RESULT_COUNT]
    ]
    for item in items:
        item.saving = round(
            reference.cost + reference.detour_cost - item.cost - item.detour_cost, 2
        )
    return StationsAhead(items=items, next_station=reference, horizon_m=HORIZON_M)
