"""Imports every real capture at the time at which it was taken."""

import gzip
import re
import subprocess
import sys
from datetime import datetime

import pytest

from dev.demo import datex
from tests.support.traffic import get_traffic_map, list_flow_levels, list_incidents
from wayfill.feeds.errors import FeedError

NDW_SPEEDS = "datex_flow/ndw_trafficspeed.xml.gz"
NDW_SPEEDS_TIME = "2026-11-14T18:05:00Z"
MAX_MEMORY_GROWTH_KB = 40_000
MEASURE_IMPORT = """
import resource, sys
from datetime import datetime
from wayfill.database import create_batch_engine
from wayfill.feeds.context import ImportOptions
from wayfill.feeds.importer import import_feed

database_url, now, *paths = sys.argv[1:]
with create_batch_engine(database_url).begin() as connection:
    before_kb = resource.getrusage(resource.RUSAGE_SELF).ru_maxrss
    report = import_feed(connection, "datex", paths, ImportOptions(now=datetime.fromisoformat(now)))
    growth_kb = resource.getrusage(resource.RUSAGE_SELF).ru_maxrss - before_kb
print(report.imported_counts["readings"], growth_kb)
"""


@pytest.fixture
def import_capture(feed_importer, real_data_directory, clock):
    def import_files(format_name, capture_time, *names):
        clock.now = datetime.fromisoformat(capture_time)
        paths = [real_data_directory / "feeds" / name for name in names]
        return feed_importer.import_paths(format_name, *paths, now=clock())

    return import_files


@pytest.mark.parametrize(
    ("name", "capture_time", "imported_count", "rejected_count"),
    [
        ("ndw.xml.gz", "2026-11-14T18:05:00Z", 1128, 8),
        ("dgt.xml.gz", "2026-01-02T12:24:00Z", 670, 0),
        ("bison_fute.xml", "2026-10-17T18:58:00Z", 26, 2),
        ("bw.xml", "2024-02-26T14:31:00Z", 4, 0),
    ],
)
def test_imports_situations(
    import_capture, client, name, capture_time, imported_count, rejected_count
):
    report = import_capture("datex", capture_time, f"datex_situation/{name}")

    assert report.imported_counts["incidents"] == imported_count
    assert report.rejected_counts.total() == rejected_count, report.rejected_counts
    assert get_traffic_map(client)["incidents"][0]["kind"] == "CLOSURE"


def test_lists_roadworks_with_a_closure_once_per_direction(import_capture, client):
    import_capture("datex", "2024-02-26T14:31:00Z", "datex_situation/bw.xml")

    items = list_incidents(client, (47.61, 8.1))

    assert [(item["kind"], item["road"]) for item in items].count(("CLOSURE", "L154")) == 2


def test_imports_travel_times_with_their_site_table(import_capture, client):
    names = ("datex_flow/ndw_routes.xml", "datex_flow/ndw_readings.xml")

    report = import_capture("datex", "2026-12-29T19:27:00Z", *names)

    assert (report.imported_counts["readings"], report.rejected_counts.total()) == (7, 0)
    # Three of the seven readings have an error flag or the duration -1.
    assert len(list_flow_levels(client)) == 4


def test_imports_speeds_with_embedded_sites(import_capture, client):
    import_capture("datex", "2021-04-19T16:21:00Z", "datex_flow/cita_b40.xml")

    assert list_flow_levels(client) == ["FREE"] * 10


def test_imports_autobahn_warnings(import_capture, client):
    import_capture("autobahn", "2026-10-03T07:00:00Z", "autobahn/warning.json")

    incidents = get_traffic_map(client)["incidents"]

    assert [(item["kind"], item["road"], item["delayS"]) for item in incidents] == [
        ("ACCIDENT", "A1", None),
        ("JAM", "A1", 18 * 60),
        ("JAM", "A1", 9 * 60),
    ]


def test_imports_autobahn_closures_and_roadworks_with_their_ends(import_capture, client):
    names = ("autobahn/closure.json", "autobahn/roadworks.json")
    import_capture("autobahn", "2026-08-08T10:00:00Z", *names)

    incidents = get_traffic_map(client)["incidents"]

    assert [item["kind"] for item in incidents] == ["CLOSURE"] * 2 + ["ROADWORKS"] * 2
    assert incidents[0]["endsAt"] == "2026-08-10T03:00:00Z"


def test_refuses_speeds_without_their_site_table(import_capture):
    with pytest.raises(FeedError, match=r"site table is missing.*20,619 readings"):
        import_capture("datex", NDW_SPEEDS_TIME, NDW_SPEEDS)


def test_imports_53_mb_of_speeds_in_constant_memory(real_data_directory, database_url, tmp_path):
    speeds_path = real_data_directory / "feeds" / NDW_SPEEDS
    with gzip.open(speeds_path, "rt") as file:
        site_ids = re.findall(r'<measurementSiteReference id="([^"]+)"', file.read())
    sites = (datex.format_site(site_id, datex.format_point((52, 5), 90)) for site_id in site_ids)
    now = datetime.fromisoformat(NDW_SPEEDS_TIME)
    table_path = tmp_path / "sites.xml"
    table_path.write_text(datex.format_publication("MeasurementSiteTablePublication", sites, now))

    arguments = [database_url, NDW_SPEEDS_TIME, table_path, speeds_path]
    output = subprocess.check_output([sys.executable, "-c", MEASURE_IMPORT, *map(str, arguments)])

    reading_count, growth_kb = map(int, output.split())
    assert reading_count == 20_619
    assert growth_kb < MAX_MEMORY_GROWTH_KB
