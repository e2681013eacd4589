import pytest

from dev.demo.landmarks import get_town_position
from tests.support.fuel import build_row, import_rows

LAT, LNG = get_town_position("Konstanz")
FERRY_LAT, FERRY_LNG = get_town_position("Meersburg")
QUERY = {"lat": LAT, "lng": LNG, "fuelType": "E10", "fillAmount": 40, "consumptionPer100": 8}


@pytest.fixture
def road_client(start_client, demo_valhalla_url, feed_importer):
    import_rows(
        feed_importer,
        build_row("closed", 1.95, lat=LAT, lng=LNG, opening_hours="Mo-Su 20:00-22:00"),
        build_row("nearest", 1.80, lat=LAT + 0.003, lng=LNG, name="Corner Fuel"),
        build_row("cheaper", 1.70, lat=LAT + 0.02, lng=LNG),
        build_row("across-the-lake", 1.69, lat=FERRY_LAT, lng=FERRY_LNG),
        build_row("stale", 1.20, lat=LAT + 0.01, lng=LNG, updated_at="2027-01-01T00:00:00Z"),
    )
    return start_client(valhalla_url=demo_valhalla_url, valhalla_timeout_s=60)


def get_comparison(client, station_id):
    return client.get(f"/best-value/club:{station_id}", params=QUERY).json()["comparison"]


def list_ids(page):
    return [item["id"].removeprefix("club:") for item in page["items"]]


def test_road_detour_outweighs_the_lowest_pump_price(road_client):
    page = road_client.get("/best-value", params=QUERY).json()

    assert list_ids(page) == ["cheaper", "nearest", "closed", "across-the-lake", "stale"]


def test_next_page_continues_the_order(road_client):
    cursor = road_client.get("/best-value", params=QUERY | {"limit": 2}).json()["nextCursor"]

    page = road_client.get("/best-value", params=QUERY | {"cursor": cursor}).json()

    assert list_ids(page) == ["closed", "across-the-lake", "stale"]


def test_saving_is_against_the_nearest_open_station(road_client):
    comparison = get_comparison(road_client, "cheaper")

    assert (comparison["verdict"], comparison["nearestName"]) == ("SAVES", "Corner Fuel")
    assert 3 < comparison["saving"] < 40 * (1.80 - 1.70)


def test_drive_around_the_lake_is_not_worth_it(road_client):
    assert get_comparison(road_client, "across-the-lake")["verdict"] == "NOT_WORTH_THE_DRIVE"


def test_nearest_station_is_named_as_such(road_client):
    assert get_comparison(road_client, "nearest")["verdict"] == "IS_NEAREST"


def test_stale_price_gets_no_verdict(road_client):
    assert get_comparison(road_client, "stale") is None


def test_stopped_engine_answers_503(client, feed_importer):
    import_rows(feed_importer, build_row("a", lat=LAT, lng=LNG))

    assert client.get("/best-value", params=QUERY).status_code == 503
