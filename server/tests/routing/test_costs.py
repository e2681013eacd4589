"""Costs and stations, on the demo roads with stations that each test imports."""

import json
from datetime import timedelta

import pytest
import shapely

from dev.demo import landmarks
from dev.demo.importing import format_csv, import_demo_text
from tests.support.chargers import build_evse, build_location
from tests.support.routing import DIESEL_CAR, calculate_routes
from wayfill.tolls.service import replace_tariffs
from wayfill.tolls.tariffs import Tariff

TRIP = landmarks.LOW_BRIDGE_TRIP
FAR_POSITION = (48.2, 9.2)
ELECTRIC_CAR = {"type": "CAR", "fuelType": "ELECTRIC", "consumptionPer100": 20}


@pytest.fixture
def client(start_client, demo_valhalla_url):
    return start_client(valhalla_url=demo_valhalla_url, valhalla_timeout_s=60)


@pytest.fixture
def import_prices(engine, clock):
    """Takes (position, diesel price, age in hours) for each station."""

    def run_import(*stations):
        rows = [
            {
                "station_id": index,
                "name": f"Station {index}",
                "lat": lat,
                "lng": lng,
                "fuel_type": "DIESEL",
                "price": price,
                "updated_at": (clock() - timedelta(hours=age_h)).isoformat(),
            }
            for index, ((lat, lng), price, age_h) in enumerate(stations)
        ]
        with engine.begin() as connection:
            import_demo_text(connection, "fuel-csv", format_csv(rows), clock())

    return run_import


def calculate_fastest(client, stops=TRIP, profile=DIESEL_CAR, **options):
    return calculate_routes(client, stops, profile, **options)["options"][0]


@pytest.mark.parametrize(
    ("stations", "expected_price", "expected_basis"),
    [
        (
            [(TRIP.start, 1.6, 1), (TRIP.destination, 1.8, 23), (TRIP.start, 1.0, 25)],
            1.7,
            "FRESH_ALONG_ROUTE",
        ),
        ([(TRIP.start, 1.5, 25), (FAR_POSITION, 2.0, 1)], 1.5, "OLDER_ALONG_ROUTE"),
        ([(FAR_POSITION, 2.0, 1)], 2.0, "NEAREST_STATIONS"),
    ],
)
def test_energy_cost_uses_the_best_available_prices(
    client, import_prices, stations, expected_price, expected_basis
):
    import_prices(*stations)

    option = calculate_fastest(client)

    assert option["energy"]["priceBasis"] == expected_basis
    expected_cost = option["distanceM"] / 100_000 * 6 * expected_price
    assert option["energyCost"] == pytest.approx(expected_cost, abs=0.006)


def test_an_electric_car_pays_the_tariff(client):
    option = calculate_fastest(client, profile=ELECTRIC_CAR, electricityTariff=0.4)

    assert option["energy"]["unit"] == "KWH"
    assert option["energyCost"] == pytest.approx(option["distanceM"] / 100_000 * 8, abs=0.006)


@pytest.mark.parametrize(
    ("profile", "reason"),
    [
        ({"type": "CAR", "fuelType": "DIESEL"}, "NO_CONSUMPTION"),
        ({"type": "CAR", "consumptionPer100": 6}, "NO_FUEL_TYPE"),
        (ELECTRIC_CAR, "NO_ELECTRICITY_TARIFF"),
        (DIESEL_CAR, "NO_FUEL_PRICE"),
    ],
)
def test_an_unavailable_cost_names_its_reason(client, profile, reason):
    option = calculate_fastest(client, profile=profile)

    assert (option["energyCost"], option["totalCost"]) == (None, None)
    assert option["energy"]["unavailableReason"] == reason


def test_a_toll_without_a_price_makes_the_total_a_lower_bound(client):
    option = calculate_fastest(client, landmarks.TOLL_ROAD_TRIP, ELECTRIC_CAR, electricityTariff=1)

    assert [item["price"] for item in option["tolls"]] == [None]
    assert option["isTotalLowerBound"]
    assert option["totalCost"] == option["energyCost"]


def test_the_operators_tariffs_replace_the_defaults(client, engine, clock):
    lat, lng = landmarks.TOLL_ROAD_TRIP.start
    outline = shapely.Point(lng, lat).buffer(0.3)
    border = {"properties": {"iso": "AT"}, "geometry": outline.__geo_interface__}
    tariff = Tariff(country="AT", kind="VIGNETTE", vehicle_class="CAR", price=20)
    with engine.begin() as connection:
        import_demo_text(connection, "borders", json.dumps({"features": [border]}), clock())
        replace_tariffs(connection, [tariff])

    assert calculate_fastest(client, landmarks.AUSTRIAN_VIGNETTE_TRIP)["tollCost"] == 20


def test_stations_come_in_route_order_with_price_and_leg(client, import_prices):
    stop = landmarks.FERRY_TRIP.destination
    import_prices((stop, 1.8, 30), (FAR_POSITION, 2.0, 1), (TRIP.start, 1.6, 1))

    option = calculate_fastest(client, [TRIP.start, TRIP.destination, stop])

    stations = option["fuelStations"]
    assert [(each["price"], each["isPriceStale"], each["legIndex"]) for each in stations] == [
        (1.6, False, 0),
        (1.8, True, 1),
    ]
    assert stations[1]["distanceAlongM"] == pytest.approx(option["distanceM"], abs=100)
    assert option["stationIdsAlong"] == [station["id"] for station in stations]


def test_a_crowded_route_lists_a_hundred_stations_with_the_cheapest(client, import_prices):
    lat, lng = TRIP.start
    import_prices(*(((lat + index / 20_000, lng), 2 - index / 1000, 1) for index in range(150)))

    option = calculate_fastest(client)

    assert (option["fuelStationCount"], len(option["fuelStations"])) == (150, 100)
    assert min(station["price"] for station in option["fuelStations"]) == 1.851


def test_chargers_along_the_route_follow_the_filters(client, feed_importer):
    lat, lng = TRIP.start
    feed_importer.import_documents(
        "ocpi",
        [
            build_location("fast", build_evse(("CCS", 150), ("CHADEMO", 200)), lat=lat, lng=lng),
            build_location("slow", build_evse(("CCS", 50)), lat=lat + 0.005, lng=lng),
            build_location("distant", lat=FAR_POSITION[0], lng=FAR_POSITION[1]),
        ],
    )

    unfiltered = calculate_fastest(client)
    filtered = calculate_fastest(client, chargerFilters={"minPowerKw": 100, "plugType": ["CCS"]})

    assert unfiltered["chargerCount"] == 2
    assert [(each["name"], each["maxPowerKw"]) for each in filtered["chargers"]] == [("fast", 150)]
