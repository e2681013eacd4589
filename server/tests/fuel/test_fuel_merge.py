import pytest

from tests.support.fuel import (
    build_row,
    format_fuel_node,
    import_extract,
    import_rows,
    read_stations,
)


@pytest.fixture(params=["osm first", "feed first"])
def import_both(request, feed_importer, engine):
    """Import OSM nodes and feed rows, in each order, and return the stations."""

    def import_in_order(nodes, rows):
        steps = [
            lambda: import_extract(feed_importer, *nodes),
            lambda: import_rows(feed_importer, *rows),
        ]
        for run_step in steps if request.param == "osm first" else reversed(steps):
            run_step()
        return read_stations(engine)

    return import_in_order


def test_stations_merge_up_to_75_metres(import_both):
    nodes = [format_fuel_node(1, 74), format_fuel_node(2, 1076)]
    rows = [build_row("a"), build_row("b", north_m=1000)]
    assert import_both(nodes, rows).keys() == {"club:a", "club:b", "osm:n2"}


def test_only_mutually_nearest_records_merge(import_both):
    nodes = [format_fuel_node(1, 10, name="Near"), format_fuel_node(2, 30, name="Far")]
    stations = import_both(nodes, [build_row("a"), build_row("b", north_m=-40)])
    names = {station_id: station.name for station_id, station in stations.items()}
    assert names == {"club:a": "Near", "club:b": None, "osm:n2": "Far"}


def test_osm_fills_in_only_what_the_feed_lacks(import_both):
    node = format_fuel_node(1, name="Lakeside North", brand="Lakeside", opening_hours="24/7")
    station = import_both([node], [build_row("a", opening_hours="06:00-22:00")])["club:a"]
    assert (station.name, station.operator) == ("Lakeside North", "Lakeside")
    assert station.opening_hours == "06:00-22:00"


def test_the_id_of_a_merged_osm_station_stays_valid(import_both, client):
    import_both([format_fuel_node(1)], [build_row("a")])
    assert client.get("/fuel/osm:n1").json()["id"] == "club:a"


def test_two_records_of_one_feed_never_merge(feed_importer, engine):
    import_rows(feed_importer, build_row("northbound"), build_row("southbound", north_m=5))
    assert len(read_stations(engine)) == 2


def test_a_station_loses_the_osm_name_when_osm_drops_it(feed_importer, engine):
    other_node = format_fuel_node(2, 5000)
    import_rows(feed_importer, build_row("a", street="Lake Road"))
    import_extract(feed_importer, format_fuel_node(1, name="Lakeside"), other_node)
    import_extract(feed_importer, other_node)
    assert read_stations(engine)["club:a"].name == "Lake Road"


def test_the_osm_station_returns_when_the_feed_drops_its_record(feed_importer, engine):
    import_extract(feed_importer, format_fuel_node(1))
    import_rows(feed_importer, build_row("a"), build_row("b", north_m=5000))
    import_rows(feed_importer, build_row("b", north_m=5000))
    assert read_stations(engine).keys() == {"osm:n1", "club:b"}
