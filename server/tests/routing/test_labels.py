import numpy as np

from dev.demo import landmarks
from tests.support.routing import build_road, build_route, calculate_routes
from wayfill.routing.candidate import Candidate
from wayfill.routing.energy import compute_segment_energies
from wayfill.routing.labels import assign_labels, select_options
from wayfill.routing.schemas.request import VehicleProfile
from wayfill.routing.traffic.effects import build_empty_effects


def compute_energy(route, fuel_type="E10"):
    return compute_segment_energies(route, VehicleProfile(type="CAR", fuel_type=fuel_type)).sum()


def build_candidate(*roads):
    route = build_route(*roads)
    return Candidate(
        route, build_empty_effects(route), np.full(len(roads), "DE"), [], {}, compute_energy(route)
    )


def test_eco_is_neither_the_fastest_nor_the_shortest():
    motorway = build_candidate(build_road(60, speed_kmh=130, edge_id=1))
    country_road = build_candidate(build_road(54, speed_kmh=70, edge_id=2))
    town_streets = build_candidate(build_road(50, speed_kmh=25, edge_id=3))

    options = select_options([town_streets, motorway, country_road])

    assert options == [motorway, country_road, town_streets]
    assert assign_labels(options) == [["FASTEST"], ["ECO"], ["SHORTEST"]]


def test_an_electric_car_uses_least_energy_in_slow_traffic():
    country_road = build_route(build_road(50, speed_kmh=70))
    town_streets = build_route(build_road(50, speed_kmh=25))

    assert compute_energy(town_streets, "ELECTRIC") < compute_energy(country_road, "ELECTRIC")


def test_duplicates_merge_and_carry_every_label():
    shared_road = build_road(50, edge_id=1)
    bypass = build_candidate(shared_road, build_road(1, edge_id=2))
    shortcut = build_candidate(shared_road, build_road(0.9, speed_kmh=30, edge_id=3))

    options = select_options([shortcut, bypass, build_candidate(shared_road, build_road(1))])

    assert options == [bypass]
    assert assign_labels(options) == [["FASTEST", "SHORTEST", "ECO"]]


def test_alternatives_fill_up_to_three_options():
    candidates = [build_candidate(build_road(50 + extra, edge_id=extra)) for extra in (9, 3, 0, 6)]

    options = select_options(candidates)

    assert [round(option.route.distance_m) for option in options] == [50_000, 53_000, 56_000]


def test_a_much_slower_alternative_is_not_offered():
    direct = build_candidate(build_road(50, edge_id=1))

    assert select_options([direct, build_candidate(build_road(80, edge_id=2))]) == [direct]


def test_a_single_option_carries_every_label(demo_client):
    result = calculate_routes(demo_client, landmarks.TOLL_ROAD_TRIP, singleOption=True)

    assert [option["labels"] for option in result["options"]] == [["FASTEST", "SHORTEST", "ECO"]]
