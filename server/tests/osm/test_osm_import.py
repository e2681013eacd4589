import pytest
from sqlalchemy import func

from tests.support.fuel import (
    build_row,
    format_fuel_node,
    format_node,
    format_tags,
    import_extract,
    import_rows,
    read_stations,
)
from wayfill.borders.service import select_country_code
from wayfill.feeds.errors import FeedError

SQUARE = [(47.0, 9.0), (47.0, 9.2), (47.2, 9.2), (47.2, 9.0)]
SQUARE_NODES = [format_node(number, *corner) for number, corner in enumerate(SQUARE, start=1)]


def format_way(node_ids, tags):
    references = "".join(f'<nd ref="{node_id}"/>' for node_id in node_ids)
    return f'<way id="1">{references}{format_tags(tags)}</way>'


def format_square_relation(tags):
    member = '<member type="way" ref="1" role="outer"/>'
    relation = f'<relation id="1">{member}{format_tags(tags)}</relation>'
    return [*SQUARE_NODES, format_way([1, 2, 3, 4, 1], {}), relation]


def import_exact_border(feed_importer):
    tags = {"type": "boundary", "boundary": "administrative", "admin_level": "2", "ISO3166-1": "LI"}
    import_extract(feed_importer, *format_square_relation(tags))


def import_outlines(feed_importer):
    """LI reaches further east than its exact border, and CH overlaps that border in the west."""
    features = [
        {
            "properties": {"iso": code},
            "geometry": {
                "type": "Polygon",
                "coordinates": [[[west, 47], [east, 47], [east, 47.2], [west, 47.2], [west, 47]]],
            },
        }
        for code, west, east in [("CH", 8, 9.1), ("LI", 9.1, 9.3)]
    ]
    feed_importer.import_documents("borders", {"features": features})


def find_country(engine, lat, lng):
    with engine.connect() as connection:
        return connection.scalar(select_country_code(func.ST_Point(lng, lat, 4326)))


@pytest.mark.parametrize(
    ("elements", "expected_id"),
    [
        ([*SQUARE_NODES, format_way([1, 2, 3, 4, 1], {"amenity": "fuel"})], "osm:w1"),
        (format_square_relation({"type": "multipolygon", "amenity": "fuel"}), "osm:r1"),
    ],
)
def test_a_station_mapped_as_an_area_lies_at_its_centre(
    feed_importer, engine, elements, expected_id
):
    import_extract(feed_importer, *elements)
    positions = {key: (station.lat, station.lng) for key, station in read_stations(engine).items()}
    assert positions == {expected_id: (47.1, 9.1)}


def test_a_way_without_its_nodes_is_rejected(feed_importer):
    way = format_way([7, 8, 9, 7], {"amenity": "fuel"})
    report = import_extract(feed_importer, format_fuel_node(1), way)
    assert report.rejected_counts == {"geometry is incomplete in the extract": 1}


def test_private_stations_are_left_out(feed_importer, engine):
    import_extract(feed_importer, format_fuel_node(1), format_fuel_node(2, access="private"))
    assert read_stations(engine).keys() == {"osm:n1"}


def test_a_second_extract_keeps_the_first_one_and_shares_its_overlap(feed_importer, engine):
    import_extract(feed_importer, format_fuel_node(1), format_fuel_node(2), file_name="north.osm")
    import_extract(feed_importer, format_fuel_node(2), format_fuel_node(3), file_name="south.osm")
    assert read_stations(engine).keys() == {"osm:n1", "osm:n2", "osm:n3"}


def test_a_newer_extract_of_a_region_replaces_the_older_one(feed_importer, engine):
    nodes = [format_fuel_node(1), format_fuel_node(2)]
    import_extract(feed_importer, *nodes, file_name="north-260101.osm")
    import_extract(feed_importer, nodes[0], file_name="north-latest.osm")
    assert read_stations(engine).keys() == {"osm:n1"}


@pytest.mark.parametrize(
    "steps", [(import_exact_border, import_outlines), (import_outlines, import_exact_border)]
)
def test_exact_borders_win_over_outlines(feed_importer, engine, steps):
    for run_step in steps:
        run_step(feed_importer)
    assert [find_country(engine, 47.1, lng) for lng in (8.5, 9.05, 9.25)] == ["CH", "LI", None]


def test_coverage_is_empty_without_data(client):
    expected = {"bounds": None, "center": None, "isDemo": False, "attributions": []}
    assert client.get("/coverage").json() == expected


def test_coverage_is_the_extract_rather_than_a_wider_feed(feed_importer, client):
    import_rows(feed_importer, build_row("a", lat=40, lng=-3), attribution="Club", is_demo=True)
    import_extract(feed_importer, format_fuel_node(1))
    assert client.get("/coverage").json() == {
        "bounds": {"west": 9.05, "south": 48.05, "east": 9.05, "north": 48.05},
        "center": {"lat": 48.05, "lng": 9.05},
        "isDemo": True,
        "attributions": ["Club", "© OpenStreetMap contributors"],
    }


def test_a_real_extract_has_its_stations_and_its_border(feed_importer, engine, real_data_directory):
    path = real_data_directory / "osm/liechtenstein-2026.osm.pbf"
    assert feed_importer.import_paths("osm", path).imported_counts["fuel stations"] == 11
    vaduz, buchs = (47.141, 9.521), (47.167, 9.474)
    assert [find_country(engine, *position) for position in (vaduz, buchs)] == ["LI", None]


def test_real_geojson_borders(feed_importer, engine, real_data_directory):
    path = real_data_directory / "borders/exact-li-ad-mc-mt.geojson"
    assert feed_importer.import_paths("borders", path).imported_counts == {"country borders": 4}
    assert find_country(engine, 43.738, 7.424) == "MC"


def test_a_truncated_real_extract_is_refused(feed_importer, tmp_path, real_data_directory):
    path = tmp_path / "andorra.osm.pbf"
    path.write_bytes((real_data_directory / "osm/andorra-2026.osm.pbf").read_bytes()[:200_000])
    with pytest.raises(FeedError, match="truncated"):
        feed_importer.import_paths("osm", path)
