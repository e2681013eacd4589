from datetime import date

import numpy as np
import pytest
from pydantic import ValidationError

from tests.support.routing import build_road, build_route
from wayfill.routing.valhalla import messages_pb2 as messages
from wayfill.tolls.charges import TollRules, find_charges
from wayfill.tolls.service import parse_tariff_row, read_default_tariffs
from wayfill.tolls.tariffs import Tariff, TariffTable, VehicleClass

TODAY = date(2027, 1, 12)
TOLL_MOTORWAY = build_road(100, road_class=messages.MOTORWAY, is_toll=True)
UNFLAGGED_MOTORWAY = build_road(100, road_class=messages.MOTORWAY)


def list_prices(roads, vehicle_class="CAR", owned=(), tariffs=None, start=(9.0, 47.0)):
    """`roads` holds (country, road) pairs. Returns (kind, country, price) for each item."""
    table = TariffTable(tariffs or read_default_tariffs(), VehicleClass(vehicle_class), TODAY)
    route = build_route(*(road for _, road in roads), start=start)
    countries = np.array([country for country, _ in roads], "U2")
    charges = find_charges(route, countries, TollRules(table, owned))
    return [(charge.item.kind, charge.item.country, charge.item.price) for charge in charges]


def test_items_follow_the_route_country_by_country():
    roads = [("FR", TOLL_MOTORWAY), ("CH", UNFLAGGED_MOTORWAY), ("IT", TOLL_MOTORWAY)]

    assert list_prices(roads) == [
        ("DISTANCE", "FR", 10.5),
        ("VIGNETTE", "CH", 43.01),
        ("DISTANCE", "IT", 7.5),
    ]


def test_a_vignette_is_bought_once_for_several_visits():
    roads = [("AT", TOLL_MOTORWAY), ("DE", UNFLAGGED_MOTORWAY), ("AT", TOLL_MOTORWAY)]

    assert list_prices(roads) == [("VIGNETTE", "AT", 9.6)]


@pytest.mark.parametrize(
    ("country", "is_toll", "needs_vignette"),
    [("AT", True, True), ("AT", False, False), ("CH", False, True), ("SI", False, True)],
)
def test_expressways_need_a_vignette_by_country(country, is_toll, needs_vignette):
    expressway = build_road(10, road_class=messages.TRUNK, is_toll=is_toll)

    assert bool(list_prices([(country, expressway)])) is needs_vignette


def test_an_owned_vignette_costs_nothing():
    assert list_prices([("AT", TOLL_MOTORWAY)], owned=["AT"]) == [("VIGNETTE", "AT", 0)]


def test_a_car_vignette_does_not_cover_a_heavy_vehicle():
    assert list_prices([("AT", TOLL_MOTORWAY)], "HEAVY", ["AT"]) == [("VIGNETTE", "AT", None)]


def test_an_exempt_vehicle_has_no_item():
    assert list_prices([("CZ", TOLL_MOTORWAY)], "MOTORCYCLE") == []


def test_a_section_is_charged_on_top_of_an_owned_vignette():
    short_motorway = build_road(20, road_class=messages.MOTORWAY, is_toll=True)
    roads = [("AT", short_motorway), ("AT", TOLL_MOTORWAY)]

    prices = list_prices(roads, owned=["AT"], start=(11.46, 47.02))

    assert prices == [("SECTION", "AT", 10.5), ("VIGNETTE", "AT", 0)]


@pytest.mark.parametrize(
    ("country", "road", "vehicle_class", "kind"),
    [
        ("NO", TOLL_MOTORWAY, "CAR", "DISTANCE"),
        ("FR", TOLL_MOTORWAY, "TRAILER", "DISTANCE"),
        ("IT", build_road(7, is_toll=True), "CAR", "SECTION"),
        ("IT", build_road(7, is_toll=True, use=messages.FERRY), "CAR", "FERRY"),
    ],
)
def test_a_toll_without_a_tariff_has_no_price(country, road, vehicle_class, kind):
    assert list_prices([(country, road)], vehicle_class) == [(kind, country, None)]


def test_a_toll_outside_known_borders_is_still_listed():
    assert list_prices([("", TOLL_MOTORWAY)]) == [("DISTANCE", None, None)]


def test_a_short_toll_road_is_not_rounded_to_free():
    road = build_road(0.02, road_class=messages.MOTORWAY, is_toll=True)

    assert list_prices([("FR", road)]) == [("DISTANCE", "FR", 0.01)]


def test_the_latest_tariff_that_has_started_applies():
    tariffs = [
        Tariff(country="AT", kind="VIGNETTE", vehicle_class="CAR", price=price, valid_from=start)
        for price, start in ((12, "2028-01-01"), (11, "2027-01-01"), (10, "2026-01-01"))
    ]

    assert list_prices([("AT", TOLL_MOTORWAY)], tariffs=tariffs) == [("VIGNETTE", "AT", 11)]


@pytest.mark.parametrize(
    ("cells", "missing_column"),
    [({"kind": "SECTION"}, "radius_m"), ({"currency": "CHF"}, "units_per_eur")],
)
def test_an_incomplete_tariff_is_refused(cells, missing_column):
    row = {"country": "CH", "kind": "VIGNETTE", "vehicle_class": "CAR", "price": "40"} | cells

    with pytest.raises(ValidationError, match=missing_column):
        parse_tariff_row(row)
