import pytest

from tests.support.plans import (
    FakeDetours,
    build_fuel_candidate,
    build_fuel_planner,
    build_gauge,
    list_stop_ids,
)
from tests.support.routing import build_road, build_route
from wayfill.plans.detours import Detour
from wayfill.plans.gauge import Gauge, Levels
from wayfill.plans.schemas import PlanStatus
from wayfill.routing.valhalla import messages_pb2 as messages


async def plan_trip(*candidates, length_km=600, start_percent=30, detours=None, **options):
    gauge = build_gauge(length_km, start_percent, options.pop("arrival_percent", 0))
    return await build_fuel_planner(gauge, candidates, detours, **options).build_plan()


async def test_trip_within_range_needs_no_stop_and_no_detour():
    detours = FakeDetours()

    plan = await plan_trip(build_fuel_candidate("a", 50, 1.0), length_km=150, detours=detours)

    assert (plan.status, plan.arrival_percent) == (PlanStatus.NO_STOP_NEEDED, 15)
    assert detours.measured_ids == []


async def test_saving_is_measured_against_filling_up_at_the_reserve():
    plan = await plan_trip(build_fuel_candidate("a", 50, 1.6), build_fuel_candidate("b", 190, 1.9))

    assert [(stop.id, stop.amount, stop.cost) for stop in plan.stops] == [("a", 20, 32)]
    assert [stop.id for stop in plan.baseline_stops] == ["b"]
    assert plan.saving == 6


async def test_arrival_level_is_bought_as_well():
    plan = await plan_trip(build_fuel_candidate("a", 190, 1.6), arrival_percent=50)

    assert (plan.stops[0].amount, plan.arrival_percent) == (40, 50)


@pytest.mark.parametrize(("stop_cost", "expected_ids"), [(2, ["a", "b"]), (5, ["a"])])
async def test_extra_stop_must_save_its_cost(stop_cost, expected_ids):
    stations = build_fuel_candidate("a", 190, 1.8), build_fuel_candidate("b", 300, 1.6)

    assert list_stop_ids(await plan_trip(*stations, stop_cost=stop_cost)) == expected_ids


@pytest.mark.parametrize("detour", [Detour(9000, 9000, 700), None])
async def test_station_across_the_motorway_loses_by_its_real_detour(detour):
    across = build_fuel_candidate("across", 100, 1.6, offset_m=60)
    roadside = build_fuel_candidate("roadside", 101, 1.7, offset_m=60)

    plan = await plan_trip(across, roadside, detours=FakeDetours({"across": detour}))

    assert list_stop_ids(plan) == ["roadside"]


@pytest.mark.parametrize(("stale_price", "expected_id"), [(1.67, "fresh"), (1.55, "stale")])
async def test_stale_price_wins_only_by_a_margin(stale_price, expected_id):
    stale = build_fuel_candidate("stale", 100, stale_price, age_days=4)

    plan = await plan_trip(stale, build_fuel_candidate("fresh", 101, 1.7))

    assert list_stop_ids(plan) == [expected_id]


async def test_opening_hours_apply_at_the_arrival_time():
    closing = build_fuel_candidate("closing", 150, 1.4, hours="06:00-11:00")
    opening = build_fuel_candidate("opening", 160, 1.5, hours="11:00-20:00")

    plan = await plan_trip(build_fuel_candidate("dear", 100, 1.9), closing, opening)

    assert list_stop_ids(plan) == ["opening"]


async def test_station_that_closes_during_an_earlier_stop_is_replaced():
    first = build_fuel_candidate("first", 190, 2.0)
    closing = build_fuel_candidate("closing", 300, 1.4, hours="06:00-13:03")

    plan = await plan_trip(first, closing, build_fuel_candidate("later", 310, 1.5))

    assert list_stop_ids(plan) == ["first", "later"]


async def test_only_stations_that_can_win_are_measured():
    stations = [build_fuel_candidate(str(km), km, 1.5 + km / 100) for km in range(1, 200)]
    detours = FakeDetours()

    await plan_trip(*stations, detours=detours)

    assert sorted(detours.measured_ids) == ["1", "199", "2"]


async def test_station_that_is_already_a_stop_costs_no_extra_stop():
    planned = build_fuel_candidate("planned", 100, 1.7, offset_m=30, is_route_stop=True)

    plan = await plan_trip(planned, build_fuel_candidate("other", 110, 1.65))

    assert list_stop_ids(plan) == ["planned"]


async def test_start_below_the_reserve_names_the_first_station():
    plan = await plan_trip(build_fuel_candidate("a", 4, 1.7), start_percent=8)

    assert (plan.gap.from_station, plan.gap.to_station.id, plan.gap.range_m) == (None, "a", 0)


def test_ferry_crossing_uses_no_fuel():
    route = build_route(build_road(100), build_road(400, use=messages.FERRY))

    gauge = Gauge(route, route.segment_lengths_m, 50, 5, Levels(50, 10, 0))

    assert gauge.problem.end_position == 100
