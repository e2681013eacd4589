from tests.support.plans import NOW, FakeDetours, build_fuel_candidate
from wayfill.plans.detours import Detour
from wayfill.plans.stations_ahead import FillUp, rank_stations_ahead

AT_KILOMETRE_10 = FillUp(40, 5, progress_m=10_000, elapsed_s=360, now=NOW)


async def test_stations_rank_by_fill_up_and_real_detour():
    stations = [
        build_fuel_candidate("next", 12, 1.8),
        build_fuel_candidate("across", 20, 1.55),
        build_fuel_candidate("roadside", 30, 1.6),
    ]
    detours = FakeDetours({"across": Detour(10_000, 10_000, 600)})

    result = await rank_stations_ahead(stations, AT_KILOMETRE_10, detours)

    savings = [(item.id, item.detour_s, item.saving) for item in result.items]
    assert savings == [("roadside", 0, 8), ("across", 600, 8.45), ("next", 0, 0)]


async def test_unusable_stations_are_left_out():
    stations = [
        build_fuel_candidate("passed", 9, 1.0),
        build_fuel_candidate("unreachable", 11, 1.0),
        build_fuel_candidate("stop", 12, 1.0, is_route_stop=True),
        build_fuel_candidate("closed", 40, 1.0, hours="06:00-10:15"),
        build_fuel_candidate("open", 41, 1.9),
        build_fuel_candidate("distant", 61, 1.0),
    ]

    result = await rank_stations_ahead(
        stations, AT_KILOMETRE_10, FakeDetours({"unreachable": None})
    )

    assert [item.id for item in result.items] == ["open"]
    assert result.next_station.id == "open"


async def test_only_the_best_stations_and_the_next_one_are_measured():
    stations = [build_fuel_candidate(str(km), km, 2.5 - km / 100) for km in range(11, 50)]
    detours = FakeDetours()

    await rank_stations_ahead(stations, AT_KILOMETRE_10, detours)

    assert sorted(detours.measured_ids) == ["11", "47", "48", "49"]
