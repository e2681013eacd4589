"""The plan endpoints on the demo region's roads, with stations that each test imports."""

import pytest

from dev.demo import landmarks
from tests.support.chargers import build_evse, build_location
from tests.support.fuel import build_row, import_rows
from tests.support.plans import build_plan_body, request_plan
from tests.support.routing import DIESEL_CAR, calculate_routes, decode_line

STOPS = [landmarks.SWISS_VIGNETTE_TRIP.start, landmarks.SWISS_VIGNETTE_TRIP.destination]
FUEL_CAR = DIESEL_CAR | {"tankCapacity": 50}
ELECTRIC_CAR = {
    "type": "CAR",
    "fuelType": "ELECTRIC",
    "consumptionPer100": 18,
    "batteryCapacityKwh": 50,
    "maxChargingPowerKw": 120,
    "plugType": "CCS",
}


@pytest.fixture
def api(start_client, demo_valhalla_url):
    return start_client(valhalla_url=demo_valhalla_url, valhalla_timeout_s=60)


@pytest.fixture
def option(api):
    return calculate_routes(api, STOPS, singleOption=True)["options"][0]


def get_position(option, share):
    point = decode_line(option).interpolate(share, normalized=True)
    return {"lat": round(point.y, 6), "lng": round(point.x, 6)}


def import_stations(feed_importer, option, **stations):
    rows = [
        build_row(name, price, fuel_type="DIESEL", **get_position(option, share))
        for name, (share, price) in stations.items()
    ]
    import_rows(feed_importer, *rows)


def test_fuel_plan_is_stable_after_its_stop_is_added(api, option, feed_importer):
    import_stations(feed_importer, option, cheap=(0.02, 1.6), dear=(0.04, 1.9))
    levels = {"levelPercent": 12, "arrivalPercent": 50}
    plan = request_plan(api, "fuel", build_plan_body(STOPS, option, FUEL_CAR, **levels))
    [stop] = plan["stops"]

    stops = [STOPS[0], (stop["lat"], stop["lng"]), STOPS[1]]
    new_option = calculate_routes(api, stops, singleOption=True)["options"][0]
    new_plan = request_plan(api, "fuel", build_plan_body(stops, new_option, FUEL_CAR, **levels))

    assert (stop["id"], stop["isRouteStop"]) == ("club:cheap", False)
    assert plan["saving"] == pytest.approx(0.3 * stop["amount"], abs=0.3)
    assert [(item["id"], item["isRouteStop"]) for item in new_plan["stops"]] == [
        ("club:cheap", True)
    ]


def test_stations_ahead_start_at_the_progress(api, option, feed_importer):
    import_stations(feed_importer, option, passed=(0.1, 1.4), next=(0.5, 1.9), best=(0.7, 1.6))
    progress = {"progressM": 0.3 * option["distanceM"], "fillAmount": 40}

    result = request_plan(
        api, "stations-ahead", build_plan_body(STOPS, option, FUEL_CAR, **progress)
    )

    assert [item["id"] for item in result["items"]] == ["club:best", "club:next"]
    assert result["items"][0]["saving"] == pytest.approx(12, abs=0.1)


@pytest.mark.parametrize(
    ("filters", "expected"),
    [
        ({}, [("fast", "CCS", 120)]),
        ({"operator": ["Amperio"]}, [("medium", "CCS", 50)]),
        ({"plugType": ["TYPE_2"]}, [("slow", "TYPE_2", 11)]),
        ({"operator": ["Amperio"], "minPowerKw": 100}, []),
        ({"plugType": ["CHADEMO"]}, []),
    ],
)
def test_charging_plan_respects_plug_status_and_filters(
    api, option, feed_importer, filters, expected
):
    evses = {
        "broken": (build_evse(("CCS", 300), status="OUTOFORDER"), "Amperio"),
        "other plug": (build_evse(("CHADEMO", 150)), "Voltara"),
        "slow": (build_evse(("TYPE_2", 22)), "Voltara"),
        "medium": (build_evse(("CCS", 50)), "Amperio"),
        "fast": (build_evse(("CCS", 150)), "Voltara"),
    }
    feed_importer.import_locations(
        *(
            build_location(name, evse, operator=operator, **get_position(option, index / 50))
            for index, (name, (evse, operator)) in enumerate(evses.items(), 1)
        )
    )
    body = build_plan_body(
        STOPS, option, ELECTRIC_CAR, {"chargerFilters": filters}, levelPercent=18
    )

    plan = request_plan(api, "charging", body)

    assert [(stop["name"], stop["plugType"], stop["powerKw"]) for stop in plan["stops"]] == expected
    assert (plan["gap"] is None) == bool(expected)


STEP = {"polylineIndex": 0, "legIndex": 0, "durationS": 60, "type": "DEPART"}
SHORT_OPTION = {"polyline": "_cqryA_ujdP_pR?", "steps": [STEP]}


@pytest.mark.parametrize(
    ("changes", "expected_parameter"),
    [
        ({"polyline": "ä"}, "polyline"),
        ({"polyline": "_cqryA_ujdP_pR"}, "polyline"),
        ({"polyline": "_cqryA_ujdP"}, "polyline"),
        ({"polyline": "~~~~~^???"}, "polyline"),
        ({"steps": [STEP, STEP | {"polylineIndex": 10**30}]}, "steps"),
        ({"steps": [STEP, STEP | {"legIndex": 1}]}, "steps"),
        ({"levelPercent": 101}, "levelPercent"),
    ],
)
def test_invalid_input_names_its_parameter(client, changes, expected_parameter):
    body = build_plan_body(STOPS, SHORT_OPTION, FUEL_CAR, levelPercent=50) | changes

    response = client.post("/plans/fuel", json=body)

    assert (response.status_code, response.json()["parameter"]) == (422, expected_parameter)


def test_missing_tank_capacity_is_named(client):
    body = build_plan_body(STOPS, SHORT_OPTION, DIESEL_CAR, levelPercent=50)

    assert client.post("/plans/fuel", json=body).json()["parameter"] == "trip.profile.tankCapacity"


def test_route_of_more_than_50_tanks_is_refused(client):
    profile = FUEL_CAR | {"tankCapacity": 3, "consumptionPer100": 200}
    option = SHORT_OPTION | {"polyline": "_cqryA_ujdP_c`|@?"}

    response = client.post(
        "/plans/fuel", json=build_plan_body(STOPS, option, profile, levelPercent=50)
    )

    assert (response.status_code, response.json()["code"]) == (422, "PLAN_TOO_LONG")


def test_engine_failure_is_reported(client, option, feed_importer):
    import_stations(feed_importer, option, only=(0.02, 1.6))

    response = client.post(
        "/plans/fuel", json=build_plan_body(STOPS, option, FUEL_CAR, levelPercent=12)
    )

    assert (response.status_code, response.json()["code"]) == (503, "ROUTING_UNAVAILABLE")
