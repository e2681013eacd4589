from xml.sax.saxutils import quoteattr

import pytest

from wayfill.feeds.context import ImportOptions
from wayfill.feeds.importer import import_feed


def build_address(street, number, postcode, town):
    keys = ("addr:street", "addr:housenumber", "addr:postcode", "addr:city")
    return {
        key: value
        for key, value in zip(keys, (street, number, postcode, town), strict=True)
        if value
    }


NODES = [
    (47.3700, 8.5400, {"place": "city", "name": "Zürich", "name:it": "Zurigo"}),
    (47.1400, 9.5200, {"place": "town", "name": "Vaduz"}),
    (47.1650, 9.5100, {"place": "village", "name": "Schaan"}),
    (47.4240, 9.3770, {"place": "city", "name": "St. Gallen"}),
    (47.1410, 9.5211, build_address("Landstrasse", "12", "9490", "Vaduz")),
    (47.1420, 9.5211, build_address("Landstrasse", "26a", "9490", "Vaduz")),
    (47.1430, 9.5211, build_address("Landstrasse", "30;32", None, None)),
    (47.1660, 9.5101, build_address("Landstrasse", "12", "9494", "Schaan")),
    (47.1670, 9.5150, build_address("Eschner Straße", "4", "9494", "Schaan")),
    (47.1395, 9.5245, {"historic": "castle", "name": "Schloss Vaduz", "wikidata": "Q1"}),
    (47.1390, 9.5225, {"tourism": "museum", "name": "Kunstmuseum"}),
    (
        47.1385,
        9.5220,
        {
            "tourism": "hotel",
            "name": "Residence",
            **build_address("Städtle", "23", "9490", "Vaduz"),
        },
    ),
    (47.1500, 9.5160, {"amenity": "fuel", "name": "Mühleholz Tankstelle", "brand": "Avia"}),
]
WAYS = [
    ("Landstrasse", [(47.1400, 9.5210), (47.1420, 9.5210)]),
    ("Landstrasse", [(47.1420, 9.5210), (47.1450, 9.5210)]),
    ("Landstrasse", [(47.1650, 9.5100), (47.1680, 9.5100)]),
    ("Zürcher Weg", [(47.1370, 9.5150), (47.1370, 9.5190)]),
]


def format_tags(tags):
    return "".join(f"<tag k={quoteattr(key)} v={quoteattr(value)}/>" for key, value in tags.items())


def build_extract(nodes, ways):
    nodes, way_elements = list(nodes), []
    for way_id, (name, positions) in enumerate(ways, start=1):
        references = "".join(f'<nd ref="{len(nodes) + n + 1}"/>' for n in range(len(positions)))
        nodes += [(lat, lng, {}) for lat, lng in positions]
        tags = format_tags({"highway": "residential", "name": name})
        way_elements.append(f'<way id="{way_id}">{references}{tags}</way>')
    node_elements = [
        f'<node id="{node_id}" lat="{lat}" lon="{lng}">{format_tags(tags)}</node>'
        for node_id, (lat, lng, tags) in enumerate(nodes, start=1)
    ]
    return f'<osm version="0.6">{"".join(node_elements + way_elements)}</osm>'


@pytest.fixture
def import_extract(engine, clock, tmp_path):
    """Imports the sample region, without the nodes whose name is `without`."""

    def run_import(file_name="sample.osm", without="", extra_nodes=()):
        path = tmp_path / file_name
        nodes = [node for node in (*NODES, *extra_nodes) if node[2].get("name") != without]
        path.write_text(build_extract(nodes, WAYS), encoding="utf-8")
        with engine.begin() as connection:
            options = ImportOptions(now=clock(), allow_mass_deletion=True)
            import_feed(connection, "osm", [path], options)

    return run_import


@pytest.fixture
def search(import_extract, client):
    import_extract()

    def get_items(text, **parameters):
        response = client.get("/search", params={"q": text, **parameters})
        assert response.status_code == 200
        return response.json()["items"]

    return get_items
