import pytest

from tests.support.camping import KONSTANZ, format_campsite_node, import_ratings, list_campsites
from tests.support.fuel import import_extract

VIEWPORT = {"layer": "camping", "bbox": "9,47.5,9.4,47.8"}


@pytest.fixture
def campsites(feed_importer):
    address = {"addr:street": "Seeweg", "addr:housenumber": "3", "addr:city": "Konstanz"}
    import_extract(
        feed_importer,
        format_campsite_node(
            1, shower="yes", toilets="yes", opening_hours="Mo-Su 08:00-20:00", **address
        ),
        format_campsite_node(2, shower="yes"),
        format_campsite_node(3, "caravan_site", toilets="yes"),
        format_campsite_node(4, "caravan_site"),
    )
    import_ratings(feed_importer, {"osm:n1": 4, "osm:n2": 3.9, "osm:n3": 0})


@pytest.mark.parametrize(
    ("filters", "expected_numbers"),
    [
        ({}, [1, 2, 3, 4]),
        ({"kind": "PITCH"}, [3, 4]),
        ({"minRating": 4}, [1]),
        ({"minRating": 0}, [1, 2, 3]),
        ({"facility": ["SHOWERS", "TOILETS"]}, [1]),
        ({"kind": "CAMPSITE", "minRating": 3, "facility": "SHOWERS"}, [1, 2]),
    ],
)
def test_list_pins_and_clusters_apply_the_same_filters(
    campsites, client, filters, expected_numbers
):
    expected_ids = [f"osm:n{number}" for number in expected_numbers]

    pins = client.get("/map/pins", params={**VIEWPORT, "zoom": 10, **filters}).json()["pins"]
    clusters = client.get("/map/pins", params={**VIEWPORT, "zoom": 4, **filters}).json()["clusters"]

    assert [item["id"] for item in list_campsites(client, **filters)] == expected_ids
    assert sorted(pin["id"] for pin in pins) == expected_ids
    assert sum(cluster["count"] for cluster in clusters) == len(expected_ids)


def test_a_rating_of_zero_differs_from_no_rating(campsites, client):
    assert [item["rating"] for item in list_campsites(client)] == [4, 3.9, 0, None]


def test_a_withdrawn_rating_leaves_the_clusters(campsites, feed_importer, client):
    import_ratings(feed_importer, {"osm:n2": 3.9, "osm:n3": 0})

    response = client.get("/map/pins", params={**VIEWPORT, "zoom": 4, "minRating": 4})

    assert response.json()["clusters"] == []


def test_the_cursor_continues_after_the_first_page(campsites, client):
    first_page = client.get("/camping", params={**KONSTANZ, "limit": 3}).json()

    remaining_items = list_campsites(client, cursor=first_page["nextCursor"])

    assert first_page["totalCount"] == 4
    assert [item["id"] for item in remaining_items] == ["osm:n4"]


def test_the_detail_has_address_hours_and_credit(campsites, client):
    detail = client.get("/camping/osm:n1").json()

    assert detail["address"] == "Seeweg 3, Konstanz"
    assert detail["weeklyHours"][0]["periods"] == [{"opensAt": "08:00", "closesAt": "20:00"}]
    assert detail["attributions"] == ["© OpenStreetMap contributors"]


@pytest.mark.parametrize(
    ("name", "value"),
    [("minRating", 5.1), ("minRating", "nan"), ("kind", "BRANCH"), ("facility", "SAUNA")],
)
def test_an_invalid_filter_is_refused_by_name(client, name, value):
    response = client.get("/camping", params={**KONSTANZ, name: value})

    assert response.status_code == 422
    assert response.json()["parameter"].startswith(name)
