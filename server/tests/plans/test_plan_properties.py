"""Seeded random trips: both planners against an exhaustive search and against a replay."""

import random
from math import inf

import pytest

from tests.support.plans import (
    FakeDetours,
    build_charger_candidate,
    build_charging_planner,
    build_fuel_candidate,
    build_fuel_planner,
    build_gauge,
)
from wayfill.plans.charge_curve import compute_charging_times_s
from wayfill.plans.detours import Detour
from wayfill.plans.fuel_prices import TIME_COST_PER_S
from wayfill.plans.planner import STOP_OVERHEAD_S
from wayfill.plans.schemas import PlanStatus

CASE_COUNT = 300
# The small cases use ten units of 100 km, of which one is the reserve.
UNIT_KM = 100
FULL_LEVEL = 10
RESERVE_LEVEL = 1


def search_exhaustively(level, length, stations, compute_stop_cost, position=0):
    """Try every subset of `stations` with every departure level, in whole units."""
    best_cost = 0 if level - (length - position) >= RESERVE_LEVEL else inf
    for index, (candidate, detour) in enumerate(stations):
        station_position = round(candidate.distance_along_m / 1000 / UNIT_KM)
        inbound, outbound = (
            round(m / 1000 / UNIT_KM) for m in (detour.inbound_m, detour.outbound_m)
        )
        arrival = level - (station_position - position) - inbound
        if arrival < RESERVE_LEVEL:
            continue
        for departure in range(arrival + 1, FULL_LEVEL + 1):
            cost = compute_stop_cost(candidate.station, detour, arrival, departure)
            cost += search_exhaustively(
                departure - outbound,
                length,
                stations[index + 1 :],
                compute_stop_cost,
                station_position,
            )
            best_cost = min(best_cost, cost)
    return best_cost


def generate_small_case(seed, build_station):
    generator = random.Random(seed)
    length, level = generator.randint(5, 22), generator.randint(1, FULL_LEVEL)
    positions = sorted(generator.randint(0, length) for _ in range(generator.randint(2, 6)))
    candidates = [
        build_station(generator, str(index), position * UNIT_KM)
        for index, position in enumerate(positions)
    ]
    detours = {
        candidate.station.id: None
        if generator.random() < 0.1
        else Detour(*generator.choices([0, 0, UNIT_KM * 1000], k=2), generator.uniform(0, 900))
        for candidate in candidates
    }
    gauge = build_gauge(length * UNIT_KM, level * 10, unit_count=FULL_LEVEL)
    stations = [(item, detours[item.station.id]) for item in candidates if detours[item.station.id]]
    return gauge, candidates, FakeDetours(detours), (level, length, stations)


def build_random_station(generator, station_id, distance_km, **options):
    return build_fuel_candidate(station_id, distance_km, generator.uniform(1.4, 2.2), **options)


def build_random_charger(generator, station_id, distance_km, **options):
    power_kw = generator.choice([11, 50, 100, 150])
    return build_charger_candidate(station_id, distance_km, power_kw, **options)


async def find_optimal_cost(planner):
    planner.tolerance = 0
    solution = await planner.find_solution()
    return solution.cost if solution else inf


async def test_fuel_planner_equals_exhaustive_search():
    def compute_stop_cost(station, detour, arrival, departure):
        return 2 + detour.duration_s * TIME_COST_PER_S + (departure - arrival) * 5 * station.price

    costs = []
    for seed in range(CASE_COUNT):
        gauge, candidates, detours, case = generate_small_case(seed, build_random_station)

        costs.append(await find_optimal_cost(build_fuel_planner(gauge, candidates, detours)))

        assert costs[-1] == pytest.approx(search_exhaustively(*case, compute_stop_cost)), seed
    assert sum(0 < cost < inf for cost in costs) > CASE_COUNT / 4


async def test_charging_planner_equals_exhaustive_search():
    shares = build_gauge(1, 0, unit_count=FULL_LEVEL).level_shares
    times_s = {kw: compute_charging_times_s(shares, 50, 150, kw) for kw in (11, 50, 100, 150)}

    def compute_stop_cost(station, detour, arrival, departure):
        curve = times_s[station.power_kw]
        charging_s = curve[departure - RESERVE_LEVEL] - curve[arrival - RESERVE_LEVEL]
        return STOP_OVERHEAD_S + detour.duration_s + charging_s

    costs = []
    for seed in range(CASE_COUNT):
        gauge, candidates, detours, case = generate_small_case(seed, build_random_charger)

        costs.append(await find_optimal_cost(build_charging_planner(gauge, candidates, detours)))

        assert costs[-1] == pytest.approx(search_exhaustively(*case, compute_stop_cost)), seed
    assert sum(0 < cost < inf for cost in costs) > CASE_COUNT / 4


@pytest.mark.parametrize(
    ("build_station", "build_planner"),
    [(build_random_station, build_fuel_planner), (build_random_charger, build_charging_planner)],
)
async def test_replayed_plan_never_goes_below_the_reserve(build_station, build_planner):
    stop_count = 0
    for seed in range(60):
        generator = random.Random(seed)
        length_km, percent = generator.uniform(300, 2500), generator.uniform(12, 100)
        distances_km = sorted(generator.uniform(0, length_km) for _ in range(30))
        candidates = [
            build_station(generator, str(index), distance_km, offset_m=generator.uniform(0, 2000))
            for index, distance_km in enumerate(distances_km)
        ]
        detours = {
            item.station.id: Detour(generator.uniform(-500, 9000), generator.uniform(0, 9000), 200)
            for item in candidates
        }
        gauge = build_gauge(length_km, percent)

        plan = await build_planner(gauge, candidates, FakeDetours(detours)).build_plan()

        if plan.status is PlanStatus.INFEASIBLE:
            continue
        position_km = 0
        for stop in plan.stops:
            detour, distance_km = detours[stop.id], distances_km[int(stop.id)]
            percent -= (distance_km - position_km + detour.inbound_m / 1000) / 10
            assert percent >= 10, seed
            amount = stop.amount if hasattr(stop, "amount") else stop.energy_kwh
            percent = min(100, percent + amount * 2) - detour.outbound_m / 10_000
            position_km = distance_km
            stop_count += 1
        assert percent - (length_km - position_km) / 10 >= 10, seed
    assert stop_count > 60
