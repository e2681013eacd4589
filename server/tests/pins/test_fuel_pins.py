import pytest

PRICE_LIST = """\
station_id,name,operator,street,postcode,city,lat,lng,opening_hours,fuel_type,price,updated_at
cheap,Cheap,Nordoil,,,,48.00,9.00,24/7,E10,1.659,2027-01-12T09:00:00Z
expensive,Expensive,Petrosa,,,,48.01,9.00,Mo 06:00-08:00,E10,1.859,2027-01-12T09:00:00Z
stale,Stale,Petrosa,,,,48.02,9.00,,E10,1.459,2027-01-10T09:00:00Z
diesel,Diesel,Petrosa,,,,48.03,9.00,,DIESEL,1.399,2027-01-12T09:00:00Z
outside,Outside,Nordoil,,,,40.00,-4.00,24/7,E10,1.359,2027-01-12T09:00:00Z
"""


@pytest.fixture(autouse=True)
def fuel_stations(feed_importer):
    feed_importer.import_documents("fuel-csv", PRICE_LIST)
    feed_importer.import_documents("fuel-benefits", "operator,station_id\nNordoil,\n")


def get_pins(client, zoom, **filters):
    parameters = {"layer": "fuel", "bbox": "8.9,47.9,9.1,48.1", "zoom": zoom, "fuelType": "E10"}
    response = client.get("/map/pins", params=parameters | filters)
    assert response.status_code == 200, response.text
    return response.json()


def test_pins_have_the_requested_fuels_price_and_staleness(client):
    pins = get_pins(client, 12)["pins"]

    assert {pin["name"]: (pin["price"], pin["isStale"]) for pin in pins} == {
        "Cheap": (1.659, False),
        "Expensive": (1.859, False),
        "Stale": (1.459, True),
        "Diesel": (None, False),
    }


@pytest.mark.parametrize("zoom", [4, 12])
def test_cheapest_is_fresh_and_in_view(client, zoom):
    assert get_pins(client, zoom)["cheapest"]["name"] == "Cheap"


def test_cheapest_respects_the_filters(client):
    assert get_pins(client, 12, operator="Petrosa")["cheapest"]["name"] == "Expensive"


@pytest.mark.parametrize(
    ("filters", "expected_count"),
    [({}, 4), ({"operator": "PETROSA"}, 3), ({"benefitOnly": True}, 1), ({"openNow": True}, 1)],
)
def test_cluster_counts_respect_the_filters(client, filters, expected_count):
    answers = [get_pins(client, zoom, **filters) for zoom in (3, 5, 9)]

    counts = [sum(cluster["count"] for cluster in answer["clusters"]) for answer in answers]
    assert counts == [expected_count] * 3
