"""A plan's detours against whole routes through its stations, on Barcelona's roads and prices."""

import random
from datetime import UTC, datetime

import numpy as np

from tests.support.api_client import FakeClock
from tests.support.plans import build_plan_body, request_plan
from tests.support.routing import DIESEL_CAR, calculate_routes, load_database, start_routing_client

CAPTURE_TIME = datetime(2026, 11, 26, 9, tzinfo=UTC)
TOWNS = [
    *((41.2372, 1.8110), (41.2800, 1.9767), (41.3874, 2.1686)),
    *((41.4500, 2.2474), (41.4140, 2.0160), (41.4722, 2.0860)),
]
TRIP_COUNT = 12


def test_planned_detours_match_routes_through_the_stations(
    real_data_directory, start_valhalla_for_real_extract
):
    prices_path = real_data_directory / "feeds" / "es" / "estaciones_2026-11-26.json.gz"
    valhalla_url = start_valhalla_for_real_extract("barcelona-roads-2024")
    generator = random.Random(1)
    profile = DIESEL_CAR | {"tankCapacity": 50}
    planned, actual = [], []
    with (
        load_database([("fuel-es", prices_path)], CAPTURE_TIME) as database_url,
        start_routing_client(database_url, valhalla_url, FakeClock(CAPTURE_TIME)) as client,
    ):
        for _ in range(TRIP_COUNT):
            start, end = stops = generator.sample(TOWNS, 2)
            [option] = calculate_routes(client, stops, singleOption=True)["options"]
            body = build_plan_body(stops, option, profile, levelPercent=20, arrivalPercent=80)
            plan = request_plan(client, "fuel", body)
            for stop in plan["stops"] + plan["baselineStops"]:
                via_stops = [start, (stop["lat"], stop["lng"]), end]
                [via] = calculate_routes(client, via_stops, singleOption=True)["options"]
                planned.append((stop["detourM"], stop["detourS"]))
                actual.append(
                    [max(0, via[key] - option[key]) for key in ("distanceM", "durationS")]
                )

    distance_errors_m, duration_errors_s = (np.array(planned) - np.array(actual)).T
    assert len(planned) == 2 * TRIP_COUNT
    assert np.median(np.abs(distance_errors_m)) < 50
    assert np.median(np.abs(duration_errors_s)) < 15
    # A whole route may use another corridor, which can only make the visit faster.
    assert duration_errors_s.min() > -60
