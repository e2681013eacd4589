from collections import Counter

import pytest

from tests.support.camping import KONSTANZ, format_campsite_node, import_ratings, list_campsites
from tests.support.fuel import format_node, import_extract


def test_a_rating_survives_an_import_that_lacks_its_campsite(feed_importer, client):
    nodes = [format_campsite_node(1), format_campsite_node(2)]
    import_extract(feed_importer, *nodes)
    import_ratings(feed_importer, {"osm:n1": 4.5})

    import_extract(feed_importer, nodes[1])
    assert client.get("/camping/osm:n1").status_code == 404
    import_extract(feed_importer, *nodes)

    assert client.get("/camping/osm:n1").json()["rating"] == 4.5


def test_overlapping_extracts_give_one_campsite_with_the_newer_tags(feed_importer, client):
    import_extract(feed_importer, format_campsite_node(1, name="Old"), file_name="west.osm")
    import_extract(feed_importer, format_campsite_node(1, name="New"), file_name="east.osm")

    assert [item["name"] for item in list_campsites(client)] == ["New"]


def test_a_loaded_border_takes_precedence_over_the_time_zone(feed_importer, client):
    outline = {"type": "Polygon", "coordinates": [[[9, 47], [10, 47], [10, 48], [9, 48], [9, 47]]]}
    border = {"properties": {"iso": "LI"}, "geometry": outline}
    feed_importer.import_documents("borders", {"features": [border]})
    outside_node = format_node(2, 48.3, 9.17, {"tourism": "camp_site"})

    import_extract(feed_importer, format_campsite_node(1), outside_node)

    assert [item["country"] for item in list_campsites(client, radiusKm=100)] == ["LI", "DE"]


def test_an_imported_campsite_is_found_by_search(feed_importer, client):
    import_extract(feed_importer, format_campsite_node(1, name="Camping Seeblick"))

    (result,) = client.get("/search", params={"q": "seeblick", **KONSTANZ}).json()["items"]

    assert (result["kind"], result["id"]) == ("CAMPSITE", "osm:n1")


@pytest.mark.parametrize(
    ("extract_name", "centre", "expected_counts", "expected_site"),
    [
        (
            "andorra-2026",
            {"lat": 42.5, "lng": 1.52},
            {("AD", "CAMPSITE"): 7, ("AD", "PITCH"): 6},
            ("osm:w330823764", "Càmping Casal", "SHOWERS"),
        ),
        (
            "barcelona-roads-2024",
            {"lat": 41.39, "lng": 2.17},
            {("ES", "CAMPSITE"): 10, ("ES", "PITCH"): 7},  # Two ways are one campsite.
            ("osm:r14613171", "El Vedado", "WIFI"),
        ),
    ],
)
def test_the_campsites_of_a_real_extract_import(
    feed_importer, client, real_data_directory, extract_name, centre, expected_counts, expected_site
):
    feed_importer.import_paths("osm", real_data_directory / f"osm/{extract_name}.osm.pbf")

    items = list_campsites(client, **centre, radiusKm=200)

    assert Counter((item["country"], item["kind"]) for item in items) == expected_counts
    site_id, expected_name, expected_facility = expected_site
    site = client.get(f"/camping/{site_id}").json()
    assert site["name"] == expected_name
    assert expected_facility in site["facilities"]
