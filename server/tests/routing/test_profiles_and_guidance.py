import re
from itertools import pairwise

import pytest

from dev.demo import landmarks
from tests.support.routing import calculate_routes, decode_line, list_notice_codes

ROUND_TRIP = [
    landmarks.DISTINCT_OPTIONS_TRIP.start,
    landmarks.DISTINCT_OPTIONS_TRIP.destination,
    landmarks.LOW_BRIDGE_TRIP.destination,
    landmarks.DISTINCT_OPTIONS_TRIP.start,
]


def test_fastest_shortest_and_eco_can_be_three_routes(demo_client):
    options = calculate_routes(demo_client, landmarks.DISTINCT_OPTIONS_TRIP)["options"]

    assert [option["labels"] for option in options] == [["FASTEST"], ["SHORTEST"], ["ECO"]]
    assert [option["kind"] for option in options] == ["FASTEST", "SHORTEST", "ECO"]


def test_a_trip_with_stops_has_alternatives_that_visit_every_stop(demo_client):
    options = calculate_routes(demo_client, ROUND_TRIP)["options"]

    assert len(options) == 3
    for option in options:
        points = decode_line(option).coords
        visited = [points[leg["endIndex"]][::-1] for leg in option["legs"]]
        assert visited == [pytest.approx(stop, abs=0.002) for stop in ROUND_TRIP[1:]]


def test_steps_add_up_to_the_route_and_lie_on_its_line(demo_client):
    for option in calculate_routes(demo_client, ROUND_TRIP)["options"]:
        steps, points = option["steps"], decode_line(option).coords

        assert sum(step["distanceM"] for step in steps) == option["distanceM"]
        assert sum(step["durationS"] for step in steps) == option["durationS"]
        assert all(points[step["polylineIndex"]] == (step["lng"], step["lat"]) for step in steps)
        assert all(a["polylineIndex"] <= b["polylineIndex"] for a, b in pairwise(steps))
        arrivals = [step["polylineIndex"] for step in steps if step["type"].startswith("ARRIVE")]
        assert arrivals == [leg["endIndex"] for leg in option["legs"]]


@pytest.mark.parametrize("language", ["en", "de", "fr", "es", "pt", "it"])
def test_spoken_prompts_name_no_distance(demo_client, language):
    steps = calculate_routes(demo_client, ROUND_TRIP, language=language)["options"][0]["steps"]

    prompts = [step[key] for step in steps for key in ("spokenAlert", "spokenInstruction")]
    assert all(prompts)
    assert not any(re.search(r"\d (kilo|quil|chilo)?m[eè]t", text.lower()) for text in prompts)


def test_texts_follow_the_language_and_units(demo_client):
    result = calculate_routes(demo_client, ROUND_TRIP, language="de", units="imperial")

    follow_ups = [step["spokenFollowUp"] or "" for step in result["options"][0]["steps"]]
    assert any("Meilen" in text for text in follow_ups)


def test_the_start_heading_decides_the_first_direction(demo_client):
    trip = landmarks.LOW_BRIDGE_TRIP
    line = decode_line(calculate_routes(demo_client, trip)["options"][0])
    start = line.interpolate(0.5, normalized=True)
    stops = [(start.y, start.x), trip.destination]

    eastward, westward = (
        calculate_routes(demo_client, stops, singleOption=True, startHeading=heading)["options"][0]
        for heading in (90, 270)
    )

    assert decode_line(eastward).coords[1][0] > start.x > decode_line(westward).coords[1][0]


@pytest.mark.parametrize("vehicle_type", ["BICYCLE", "PEDESTRIAN"])
def test_profiles_without_a_motor_have_no_costs(demo_client, vehicle_type):
    profile = {"type": vehicle_type, "fuelType": "E10", "consumptionPer100": 6}

    option = calculate_routes(demo_client, landmarks.TOLL_ROAD_TRIP, profile)["options"][0]

    assert (option["tolls"], option["energy"], option["energyCost"]) == ([], None, None)


def test_a_motorcycle_pays_its_own_tariff(demo_client):
    result = calculate_routes(demo_client, landmarks.AUSTRIAN_VIGNETTE_TRIP, {"type": "MOTORCYCLE"})

    assert result["options"][0]["tollCost"] == 3.8


@pytest.mark.parametrize("vehicle_type", ["TRAILER", "MOTORHOME"])
def test_large_vehicles_are_capped_at_80_kmh(demo_client, vehicle_type):
    result = calculate_routes(demo_client, landmarks.AUSTRIAN_VIGNETTE_TRIP, {"type": vehicle_type})

    for option in result["options"]:
        assert option["distanceM"] / option["durationS"] * 3.6 <= 80


@pytest.mark.parametrize(
    ("trip", "field", "kind"),
    [
        (landmarks.LOW_BRIDGE_TRIP, "heightM", "HEIGHT_LIMIT"),
        (landmarks.WEIGHT_LIMIT_TRIP, "weightT", "WEIGHT_LIMIT"),
    ],
)
def test_a_limit_warns_a_vehicle_that_fits_and_diverts_one_that_does_not(
    demo_client, trip, field, kind
):
    fitting, oversized = (
        calculate_routes(demo_client, trip, {"type": "MOTORHOME", field: value})["options"][0]
        for value in (2.8, 2.9)
    )

    [warning] = fitting["warnings"]
    assert (warning["kind"], warning["limit"], warning["isExceeded"]) == (kind, 2.8, False)
    assert oversized["warnings"] == []
    assert oversized["durationS"] > fitting["durationS"]


def test_names_the_assumed_dimensions(demo_client):
    profile = {"type": "MOTORHOME", "weightT": 3}

    result = calculate_routes(demo_client, landmarks.LOW_BRIDGE_TRIP, profile)

    assert result["vehicle"] == {
        "heightM": 3.2,
        "weightT": 3,
        "isHeightAssumed": True,
        "isWeightAssumed": False,
    }


def test_navigation_may_start_at_its_destination(demo_client):
    stops = [landmarks.DEFAULT_POSITION] * 2

    result = calculate_routes(demo_client, stops, singleOption=True)

    assert result["options"][0]["distanceM"] == 0
    assert list_notice_codes(result) == []
