import json

import pytest
import shapely

from wayfill.feeds.context import ImportOptions
from wayfill.feeds.importer import import_feed


@pytest.fixture
def set_country(engine, clock, tmp_path):
    def import_outline(code):
        geometry = shapely.box(9, 47, 10, 48).__geo_interface__
        feature = {"type": "Feature", "properties": {"ISO_A2": code}, "geometry": geometry}
        path = tmp_path / "borders.geojson"
        path.write_text(json.dumps({"type": "FeatureCollection", "features": [feature]}))
        with engine.begin() as connection:
            import_feed(connection, "borders", [path], ImportOptions(now=clock()))

    return import_outline


@pytest.mark.parametrize(
    ("country", "expected_name"), [("FR", "12 Landstrasse"), ("LI", "Landstrasse 12")]
)
def test_house_number_order_follows_the_country(search, set_country, country, expected_name):
    set_country(country)

    assert search("Landstrasse 12 Vaduz")[0]["name"] == expected_name


def test_address_of_an_amenity_follows_the_country(search, set_country):
    set_country("GB")

    assert search("Residence")[0]["detail"] == "23 Städtle, 9490 Vaduz"


def test_reverse_geocoding_follows_the_country(search, client, set_country):
    set_country("GB")

    response = client.get("/search/reverse", params={"lat": 47.141, "lng": 9.5211})

    assert response.json()["item"]["name"] == "12 Landstrasse"
