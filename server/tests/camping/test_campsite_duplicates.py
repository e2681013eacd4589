import pytest

from tests.support.camping import format_campsite_node, import_ratings, list_campsites
from tests.support.fuel import format_node, format_tags, import_extract

# The area contains the campsite nodes 1 and 2. Node 3 is 55 m outside it, and node 9 is 720 m.
CORNERS = [(47.6605, 9.169), (47.6605, 9.171), (47.6625, 9.171), (47.6625, 9.169)]


def format_area(**tags):
    nodes = [format_node(100 + index, *corner) for index, corner in enumerate(CORNERS)]
    references = "".join(f'<nd ref="{node_id}"/>' for node_id in (100, 101, 102, 103, 100))
    way = f'<way id="1">{references}{format_tags({"tourism": "camp_site", **tags})}</way>'
    return "".join([*nodes, way])


@pytest.mark.parametrize(
    ("node", "area_tags", "expected_ids"),
    [
        (format_campsite_node(1, name="SEEBLICK"), {"name": "Seeblick"}, {"osm:w1"}),
        (format_campsite_node(3, name="Seeblick"), {"name": "Seeblick"}, {"osm:w1"}),
        (format_campsite_node(1), {"name": "Seeblick"}, {"osm:w1"}),
        (format_campsite_node(1, name="Seeblick"), {}, {"osm:n1"}),
        (format_campsite_node(3), {"name": "Seeblick"}, {"osm:n3", "osm:w1"}),
        (format_campsite_node(9, name="Seeblick"), {"name": "Seeblick"}, {"osm:n9", "osm:w1"}),
        (format_campsite_node(1, name="Waldeck"), {"name": "Seeblick"}, {"osm:n1", "osm:w1"}),
        (format_campsite_node(1, "caravan_site"), {}, {"osm:n1", "osm:w1"}),
    ],
    ids=[
        "same name",
        "same name at the entrance",
        "unnamed node",
        "unnamed area",
        "unnamed neighbour",
        "same name far away",
        "other name",
        "other kind",
    ],
)
def test_only_objects_of_one_site_are_merged(feed_importer, client, node, area_tags, expected_ids):
    import_extract(feed_importer, node, format_area(**area_tags))

    assert {item["id"] for item in list_campsites(client)} == expected_ids


def test_a_merged_site_has_the_tags_of_all_its_objects(feed_importer, client):
    nodes = [format_campsite_node(1, shower="yes", fee="no"), format_campsite_node(2, dog="yes")]
    import_extract(feed_importer, *nodes, format_area(name="Seeblick", shower="yes"))

    (site,) = list_campsites(client)

    assert (site["facilities"], site["isFree"]) == (["SHOWERS", "DOGS_ALLOWED"], True)


def test_a_rated_node_keeps_its_rating_when_its_area_is_mapped(feed_importer, client):
    node = format_campsite_node(1)
    import_extract(feed_importer, node)
    import_ratings(feed_importer, {"osm:n1": 4.5})

    import_extract(feed_importer, node, format_area(name="Seeblick"))

    (site,) = list_campsites(client)
    assert (site["id"], site["name"], site["rating"]) == ("osm:n1", "Seeblick", 4.5)
