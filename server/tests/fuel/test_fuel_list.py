from base64 import urlsafe_b64encode

import pytest

from tests.support.fuel import ORIGIN, build_row, import_rows, list_ids, list_stations
from wayfill.fuel.schemas import FuelStationPage

STALE_TIME = "2027-01-11T09:59:00+00:00"
BY_PRICE = {"fuelType": "E10", "sort": "price"}


def collect_pages(client, **parameters):
    pages = [list_stations(client, **parameters)]
    while pages[-1]["nextCursor"]:
        pages.append(list_stations(client, **parameters, cursor=pages[-1]["nextCursor"]))
    return pages


def test_sorting_by_price_orders_equal_prices_by_distance(feed_importer, client):
    import_rows(
        feed_importer,
        build_row("far", 1.7, north_m=900),
        build_row("expensive", 1.8, north_m=100),
        build_row("near", 1.7, north_m=300),
    )
    assert list_ids(client, **BY_PRICE) == ["near", "far", "expensive"]


def test_only_sorting_by_price_hides_stations_without_the_fuel(feed_importer, client):
    import_rows(feed_importer, build_row("a", north_m=500), build_row("b", fuel_type="LPG"))
    assert list_ids(client, **BY_PRICE) == ["a"]
    assert list_ids(client, fuelType="E10", sort="distance") == ["b", "a"]


@pytest.mark.parametrize("sort", ["price", "distance"])
def test_the_order_holds_across_pages_under_ties(feed_importer, client, sort):
    rows = [build_row(f"s{n}", 1.7 + n % 2 / 10, north_m=n % 3 * 137) for n in range(20)]
    import_rows(feed_importer, *rows)

    pages = collect_pages(client, fuelType="E10", sort=sort, limit=3)

    single_page = list_stations(client, fuelType="E10", sort=sort)
    assert [item for page in pages for item in page["items"]] == single_page["items"]
    assert {page["totalCount"] for page in pages} == {20}


def test_the_radius_limits_the_results(feed_importer, client):
    import_rows(feed_importer, build_row("in", north_m=1990), build_row("out", north_m=2010))
    (item,) = list_stations(client, radiusKm=2)["items"]
    assert (item["id"], item["distanceM"]) == ("club:in", 1990)


def test_an_empty_area_gives_an_empty_page(client):
    assert list_stations(client) == {"items": [], "nextCursor": None, "totalCount": 0}


def test_the_response_is_what_the_schema_describes(feed_importer, client):
    import_rows(feed_importer, build_row("a", street="Lake Road 1", opening_hours="08:00-20:00"))
    page = list_stations(client, **BY_PRICE)
    page["items"][0]["prices"][0]["updatedAt"] = "2027-01-12T09:00:00Z"
    assert FuelStationPage.model_validate(page).model_dump(mode="json", by_alias=True) == page


def test_a_stale_price_is_marked_and_never_cheapest(feed_importer, client):
    import_rows(
        feed_importer,
        build_row("stale", 1.5, updated_at=STALE_TIME),
        build_row("cheapest", 1.6),
        build_row("tied", 1.6, north_m=200),
        build_row("expensive", 1.7),
    )
    items = list_stations(client, **BY_PRICE)["items"]
    assert [item["prices"][0]["isStale"] for item in items] == [True, False, False, False]
    assert [item["isCheapest"] for item in items] == [False, True, True, False]


def test_a_price_becomes_stale_after_24_hours(feed_importer, client, clock):
    import_rows(feed_importer, build_row("a"))
    clock.advance(hours=23)
    assert list_stations(client, **BY_PRICE)["items"][0]["isCheapest"]
    clock.advance(seconds=1)
    assert not list_stations(client, **BY_PRICE)["items"][0]["isCheapest"]


def test_the_cheapest_badge_considers_later_pages(feed_importer, client):
    import_rows(feed_importer, build_row("near", 1.8), build_row("far", 1.6, north_m=900))
    pages = collect_pages(client, fuelType="E10", limit=1)
    assert [page["items"][0]["isCheapest"] for page in pages] == [False, True]


def test_spellings_of_an_operator_are_one_operator(feed_importer, client):
    operators = {"a": "REPSOL", "b": "Repsol", "c": " répsol", "d": "BP"}
    import_rows(feed_importer, *(build_row(key, operator=name) for key, name in operators.items()))

    assert client.get("/fuel/operators", params=ORIGIN).json()["items"] == [
        {"key": "repsol", "name": "Repsol", "stationCount": 3},
        {"key": "bp", "name": "BP", "stationCount": 1},
    ]
    assert list_ids(client, operator="REPSOL") == ["a", "b", "c"]
    assert list_ids(client, operator=["repsol", "bp"]) == ["a", "b", "c", "d"]


def test_open_now_leaves_out_closed_and_unknown_stations(feed_importer, client):
    import_rows(
        feed_importer,
        build_row("open", opening_hours="Mo-Fr 10:30-11:30"),
        build_row("closed", opening_hours="Mo-Fr 09:30-10:30"),
        build_row("unknown"),
    )
    page = list_stations(client, openNow=True)
    assert [item["id"] for item in page["items"]] == ["club:open"]
    assert page["totalCount"] == 1


def test_benefit_membership_survives_imports_and_covers_new_stations(feed_importer, client):
    rows = [build_row("a", operator="Lakeside"), build_row("b"), build_row("c")]
    import_rows(feed_importer, *rows)
    feed_importer.import_documents("fuel-benefits", "operator,station_id\nLAKESIDE,\n,club:b\n")
    assert list_ids(client, benefitOnly=True) == ["a", "b"]

    import_rows(feed_importer, *rows, build_row("d", operator="lakeside"))
    assert list_ids(client, benefitOnly=True) == ["a", "b", "d"]


def test_a_new_benefit_list_replaces_the_old_one(feed_importer, client):
    import_rows(feed_importer, build_row("a"), build_row("b"))
    feed_importer.import_documents("fuel-benefits", "operator,station_id\n,club:a\n")
    feed_importer.import_documents("fuel-benefits", "operator,station_id\n,club:b\n")
    assert list_ids(client, benefitOnly=True) == ["b"]


def test_the_detail_has_all_prices_hours_and_the_credit(feed_importer, client):
    hours = "Mo-Sa 08:00-12:00,14:00-18:00; Su,PH off"
    rows = [build_row("a", 1.6, fuel_type="DIESEL", opening_hours=hours), build_row("a", 1.7)]
    import_rows(feed_importer, *rows, attribution="Club data")

    station = client.get("/fuel/club:a").json()

    assert [(price["fuelType"], price["pricePerUnit"]) for price in station["prices"]] == [
        ("E10", 1.7),
        ("DIESEL", 1.6),
    ]
    assert station["openStatus"] == {"state": "OPEN", "nextChangeAt": "2027-01-12T12:00:00+01:00"}
    assert [len(day["periods"]) for day in station["weeklyHours"]] == [2, 2, 2, 2, 2, 0, 2]
    assert station["attributions"] == ["Club data"]


@pytest.mark.parametrize(("station_id", "expected_status"), [("club:none", 404), ("a%00b", 422)])
def test_an_unknown_or_invalid_id_is_a_client_error(client, station_id, expected_status):
    assert client.get(f"/fuel/{station_id}").status_code == expected_status


def test_bad_parameters_get_422_with_their_name(client):
    cases = [
        ("lat", {"lat": "nan"}),
        ("lng", {"lng": "181"}),
        ("radiusKm", {"radiusKm": "1e999"}),
        ("limit", {"limit": "201"}),
        ("fuelType", {"fuelType": "KEROSENE"}),
        ("fuelType", {"sort": "price"}),
        ("sort", {"sort": "name"}),
        ("operator.0", {"operator": "a\0b"}),
        ("openNow", {"openNow": "maybe"}),
        ("cursor", {"cursor": "ä"}),
        ("cursor", {"cursor": urlsafe_b64encode(b'{"distance_m":1,"id":"\\u0000"}').decode()}),
    ]
    responses = [client.get("/fuel", params=ORIGIN | parameters) for _, parameters in cases]
    assert [(response.status_code, response.json()["parameter"]) for response in responses] == [
        (422, name) for name, _ in cases
    ]
