import numpy as np
import pytest

from tests.support.plans import (
    build_charger_candidate,
    build_charging_planner,
    build_gauge,
    list_stop_ids,
)
from wayfill.plans.charge_curve import compute_charging_times_s
from wayfill.plans.schemas import PlanStatus


async def plan_trip(length_km, *candidates):
    """The battery holds 50 kWh for 250 km, and starts at half."""
    gauge = build_gauge(length_km, 50, consumption_per_100=20)
    return await build_charging_planner(gauge, candidates).build_plan()


def test_fast_charging_tapers():
    times_s = compute_charging_times_s(np.linspace(0, 1, 101), 60, 150, 150)

    assert times_s[100] - times_s[80] > 3 * (times_s[30] - times_s[10])


def test_slow_charging_is_linear():
    times_s = compute_charging_times_s(np.linspace(0, 1, 101), 55, 50, 11)

    assert times_s[100] == pytest.approx(2 * times_s[50])
    assert times_s[100] == pytest.approx(5 * 3600 / 0.92)


async def test_two_short_stops_beat_charging_to_full():
    chargers = build_charger_candidate("a", 100, 150), build_charger_candidate("b", 200, 150)

    plan = await plan_trip(320, *chargers)

    levels = [(stop.arrival_percent, stop.departure_percent) for stop in plan.stops]
    assert levels == [(10, 50), (10, 58)]
    assert plan.added_s == plan.charging_s + 600


async def test_slow_charger_only_bridges_to_the_fast_one():
    chargers = build_charger_candidate("slow", 90, 11), build_charger_candidate("fast", 110, 150)

    plan = await plan_trip(250, *chargers)

    assert list_stop_ids(plan) == ["slow", "fast"]
    assert plan.stops[0].energy_kwh == 2


async def test_infeasible_trip_names_the_gap():
    chargers = [build_charger_candidate(str(km), km, 150) for km in (20, 90, 400, 450)]

    plan = await plan_trip(500, *chargers)

    gap = plan.gap
    assert (plan.status, plan.stops) == (PlanStatus.INFEASIBLE, [])
    assert (gap.from_station.id, gap.to_station.id) == ("90", "400")
    assert (gap.from_m, gap.to_m, gap.range_m) == (90_000, 400_000, 225_000)


async def test_gap_without_chargers_is_the_whole_route():
    gap = (await plan_trip(300)).gap

    assert (gap.from_station, gap.to_station) == (None, None)
    assert (gap.from_m, gap.to_m, gap.range_m) == (0, 300_000, 100_000)
