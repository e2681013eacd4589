import pytest

from dev.demo import landmarks
from tests.support.routing import (
    calculate_routes,
    decode_line,
    list_country_codes,
    list_notice_codes,
)


def list_toll_kinds(option):
    return [item["kind"] for item in option["tolls"]]


@pytest.mark.parametrize(
    ("trip", "avoid_option", "uses_avoided_road"),
    [
        (landmarks.FERRY_TRIP, {"avoidFerries": True}, lambda option: option["hasFerry"]),
        (landmarks.TUNNEL_TRIP, {"avoidTunnels": True}, lambda option: option["tunnels"]),
        (landmarks.TOLL_ROAD_TRIP, {"avoidTolls": True}, list_toll_kinds),
        (landmarks.AUSTRIAN_VIGNETTE_TRIP, {"avoidTolls": True}, list_toll_kinds),
        (landmarks.AUSTRIAN_VIGNETTE_TRIP, {"avoidVignettes": True}, list_toll_kinds),
        (landmarks.SWISS_VIGNETTE_TRIP, {"avoidTolls": True}, list_toll_kinds),
        (landmarks.SWISS_VIGNETTE_TRIP, {"avoidVignettes": True}, list_toll_kinds),
        (
            landmarks.TRANSIT_COUNTRY_TRIP,
            {"avoidCountries": ["CH"]},
            lambda option: "CH" in list_country_codes(option),
        ),
    ],
)
def test_every_option_avoids_what_the_fastest_route_uses(
    demo_client, trip, avoid_option, uses_avoided_road
):
    unrestricted = calculate_routes(demo_client, trip)
    restricted = calculate_routes(demo_client, trip, **avoid_option)

    assert uses_avoided_road(unrestricted["options"][0])
    assert not any(map(uses_avoided_road, restricted["options"]))
    assert restricted["notices"] == []


def test_avoiding_vignettes_allows_a_toll_road(demo_client):
    result = calculate_routes(demo_client, landmarks.TOLL_ROAD_TRIP, avoidVignettes=True)

    assert list_toll_kinds(result["options"][0]) == ["SECTION"]
    assert result["notices"] == []


def test_avoiding_vignettes_keeps_the_free_motorway_of_another_country(demo_client):
    result = calculate_routes(demo_client, landmarks.AUSTRIAN_VIGNETTE_TRIP, avoidVignettes=True)

    steps = result["options"][0]["steps"]
    assert any("A 96" in step["streetNames"] for step in steps)


def test_avoiding_tolls_allows_the_roads_of_an_owned_vignette(demo_client):
    result = calculate_routes(
        demo_client, landmarks.AUSTRIAN_VIGNETTE_TRIP, avoidTolls=True, ownedVignettes=["AT"]
    )

    fastest = result["options"][0]
    assert [(item["country"], item["isOwned"]) for item in fastest["tolls"]] == [("AT", True)]
    assert fastest["tollCost"] == 0
    assert result["notices"] == []


def test_an_owned_vignette_does_not_admit_other_toll_roads(demo_client):
    stops = [
        landmarks.AUSTRIAN_VIGNETTE_TRIP.start,
        landmarks.AUSTRIAN_VIGNETTE_TRIP.destination,
        landmarks.TOLL_ROAD_TRIP.start,
        landmarks.TOLL_ROAD_TRIP.destination,
    ]

    result = calculate_routes(demo_client, stops, avoidTolls=True, ownedVignettes=["AT"])

    assert list_toll_kinds(result["options"][0]) == ["VIGNETTE"]
    assert not any(option["hasUnknownToll"] for option in result["options"])


def test_a_stop_in_an_avoided_country_gets_its_own_notice(demo_client):
    result = calculate_routes(
        demo_client, landmarks.TRANSIT_COUNTRY_TRIP, avoidCountries=["AT", "CH"]
    )

    assert result["notices"] == [
        {"code": "STOP_IN_AVOIDED_COUNTRY", "country": "AT", "stopIndex": 1, "distanceM": None}
    ]
    assert list_country_codes(result["options"][0]) == ["DE", "AT"]


def test_a_country_without_imported_borders_gets_a_notice(demo_client):
    result = calculate_routes(demo_client, landmarks.FERRY_TRIP, avoidCountries=["FR"])

    assert list_notice_codes(result) == ["COUNTRY_BORDER_UNKNOWN"]


def test_a_cyclist_ignores_the_ferry_option(demo_client):
    result = calculate_routes(
        demo_client, landmarks.FERRY_TRIP, {"type": "BICYCLE"}, avoidFerries=True, avoidTolls=True
    )

    assert result["options"][0]["hasFerry"]
    assert result["notices"] == []


@pytest.mark.parametrize(
    ("avoid_option", "notice_code"),
    [("avoidVignettes", "VIGNETTES_NOT_AVOIDED"), ("avoidTolls", "TOLLS_NOT_AVOIDED")],
)
def test_a_reroute_from_an_avoided_road_starts_there_and_leaves_it_early(
    demo_client, avoid_option, notice_code
):
    trip = landmarks.AUSTRIAN_VIGNETTE_TRIP
    planned = calculate_routes(demo_client, trip)["options"][0]
    lng, lat = decode_line(planned).coords[planned["tunnels"][0]["startIndex"] + 1]
    stops = [(lat, lng), trip.destination]

    unrestricted = calculate_routes(demo_client, stops, singleOption=True)["options"][0]
    result = calculate_routes(demo_client, stops, singleOption=True, **{avoid_option: True})

    [option] = result["options"]
    assert decode_line(option).coords[0] == pytest.approx((lng, lat), abs=1e-5)
    assert option["tolls"][0]["distanceM"] < unrestricted["tolls"][0]["distanceM"] / 2
    assert list_notice_codes(result) == [notice_code]


def test_lists_the_countries_to_offer(demo_client):
    assert demo_client.get("/routes/countries").json() == {
        "avoidable": ["AT", "CH", "DE"],
        "vignette": ["AT", "BG", "CH", "CZ", "HU", "RO", "SI", "SK"],
    }
