from pathlib import Path

import pytest

from dev.database import create_temporary_database
from dev.errors import SetupError
from dev.processes import find_free_port
from dev.stack.databases import check_database_server, prepare_database
from dev.stack.regions import Region, select_region


@pytest.fixture
def empty_extract_path(tmp_path):
    path = tmp_path / "empty.osm"
    path.write_text('<osm version="0.6"/>')
    return path


def test_unreachable_server_gives_one_line_without_the_password():
    with pytest.raises(SetupError, match="start PostgreSQL, or set DATABASE_URL") as raised:
        check_database_server(f"postgresql://user:hunter2@127.0.0.1:{find_free_port()}/wayfill")

    assert "\n" not in str(raised.value)
    assert "hunter2" not in str(raised.value)


@pytest.mark.parametrize("url", ["wayfill", "postgresql://localhost:port/wayfill", "sqlite:///db"])
def test_malformed_url_names_the_expected_form(url):
    with pytest.raises(SetupError, match="DATABASE_URL is malformed"):
        check_database_server(url)


def test_missing_extract_names_the_variable():
    with pytest.raises(SetupError, match="OSM_EXTRACT is /missing"):
        select_region(Path("/missing.osm.pbf"))


def test_region_loads_once(empty_extract_path):
    load_times = []
    region = Region("demo", empty_extract_path, [lambda connection, now: load_times.append(now)])

    with create_temporary_database() as database_url:
        prepare_database(database_url, region)
        prepare_database(database_url, region)

    assert len(load_times) == 1


def test_database_of_another_region_is_refused(empty_extract_path):
    with create_temporary_database() as database_url:
        prepare_database(database_url, Region("demo", empty_extract_path, []))

        with pytest.raises(SetupError, match="holds the region demo, not osm-andorra"):
            prepare_database(database_url, Region("osm-andorra", empty_extract_path, []))
