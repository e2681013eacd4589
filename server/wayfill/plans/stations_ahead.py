"""The best-value fuel stations on the next stretch of a route."""

import asyncio
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from functools import cache

from wayfill.best_value.selection import SortKey, select_lowest
from wayfill.plans.candidates import Candidate, FuelOffer
from wayfill.plans.detours import Detour, MeasureDetour, compute_detour_bound
from wayfill.plans.fuel_prices import TIME_COST_PER_S, compute_ranking_price, describe_purchase
from wayfill.plans.schemas import StationAhead, StationsAhead
from wayfill.routing.energy import compute_rated_amount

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
        return compute_rated_amount(detour.distance_m, self.consumption_per_100)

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


@dataclass(frozen=True)
class Stop:
    candidate: Candidate[FuelOffer]
    detour: Detour
    """The lower bound until it has been measured."""


async def rank_stations_ahead(
    candidates: Sequence[Candidate[FuelOffer]], fill_up: FillUp, measure_detour: MeasureDetour
) -> StationsAhead:
    """Select the best stations, and the next one along the route as the reference for savings."""
    bounds = [
        Stop(candidate, bound)
        for candidate in candidates
        if 0 < candidate.distance_along_m - fill_up.progress_m <= HORIZON_M
        and not candidate.is_route_stop
        and fill_up.is_open(candidate, bound := compute_detour_bound(candidate))
    ]

    @cache
    def start_measurement(candidate: Candidate[FuelOffer]) -> asyncio.Future[Detour | None]:
        return asyncio.ensure_future(measure_detour(candidate))

    async def measure_batch(batch: Sequence[Stop]) -> list[Stop]:
        detours = await asyncio.gather(*(start_measurement(stop.candidate) for stop in batch))
        return [
            Stop(stop.candidate, detour)
            for stop, detour in zip(batch, detours, strict=True)
            if detour and fill_up.is_open(stop.candidate, detour)
        ]

    def get_cost_key(stop: Stop) -> SortKey:
        detour = stop.detour.raise_to(compute_detour_bound(stop.candidate))
        cost = fill_up.compute_ranking_cost(stop.candidate, detour)
        return (cost, stop.candidate.station.id)

    def get_position_key(stop: Stop) -> SortKey:
        return (stop.candidate.distance_along_m, stop.candidate.station.id)

    best_stops, next_stops = await asyncio.gather(
        select_lowest(
            bounds, RESULT_COUNT, get_cost_key, measure_batch, RESULT_COUNT, MAX_MEASUREMENT_COUNT
        ),
        select_lowest(bounds, 1, get_position_key, measure_batch, 1, MAX_MEASUREMENT_COUNT),
    )
    measured_stops = {*best_stops, *next_stops}
    if not measured_stops:
        return StationsAhead(items=[], next_station=None, horizon_m=HORIZON_M)
    next_stop = min(measured_stops, key=get_position_key)
    reference = fill_up.describe_station(next_stop.candidate, next_stop.detour)
    items = [
        fill_up.describe_station(stop.candidate, stop.detour)
        for stop in sorted(measured_stops, key=get_cost_key)[:RESULT_COUNT]
    ]
    for item in items:
        item.saving = round(
            reference.cost + reference.detour_cost - item.cost - item.detour_cost, 2
        )
    return StationsAhead(items=items, next_station=reference, horizon_m=HORIZON_M)
