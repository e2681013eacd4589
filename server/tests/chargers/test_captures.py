"""Imports the real captures and compares sampled stations with the raw files."""

import csv
import gzip
import json

import pytest
from sqlalchemy import func, select

from tests.support.chargers import list_connectors
from wayfill.chargers.models import ChargeStation
from wayfill.feeds.errors import FeedError

SAMPLE_COUNT = 12
PLANNED_OR_REMOVED = "charger is planned or removed"


@pytest.fixture
def feeds_directory(real_data_directory):
    return real_data_directory / "feeds"


def read_text(path):
    content = path.read_bytes()
    return (gzip.decompress(content) if path.suffix == ".gz" else content).decode("utf-8-sig")


def sample_evenly(records):
    return records[:: max(1, len(records) // SAMPLE_COUNT)]


def count_stations(engine):
    with engine.connect() as connection:
        return connection.scalar(select(func.count()).select_from(ChargeStation))


@pytest.mark.parametrize(
    ("file_name", "list_key", "expected_count", "expected_rejections"),
    [
        ("chargecloud.json", "items", 100, {}),
        ("mobie_pt.json.gz", None, 3299, {}),
        ("powergo.json.gz", "data", 486, {PLANNED_OR_REMOVED: 3}),
    ],
)
def test_ocpi_capture(
    client,
    engine,
    feed_importer,
    feeds_directory,
    file_name,
    list_key,
    expected_count,
    expected_rejections,
):
    path = feeds_directory / "ocpi" / file_name
    document = json.loads(read_text(path))

    report = feed_importer.import_paths("ocpi", path)

    assert (count_stations(engine), report.rejected_counts) == (expected_count, expected_rejections)
    for raw in sample_evenly(document[list_key] if list_key else document):
        evses = [evse for evse in raw["evses"] if evse["status"] != "REMOVED"]
        response = client.get(f"/chargers/ocpi:{raw['country_code']}{raw['party_id']}-{raw['id']}")
        if not evses:
            assert response.status_code == 404
            continue
        station = response.json()
        watts = [c.get("max_electric_power") for evse in evses for c in evse["connectors"]]
        assert station["lat"] == float(raw["coordinates"]["latitude"])
        assert station["lng"] == float(raw["coordinates"]["longitude"])
        assert station["street"] == " ".join(raw["address"].split())
        assert (station["pointCount"], station["availableCount"]) == (len(evses), None)
        assert None in watts or station["maxPowerKw"] == round(max(watts) / 1000, 1)


@pytest.mark.parametrize(
    ("suffix", "expected_count"),
    [
        ("", 1),
        ("_parking_garage_opening_hours", 1),
        ("_uc2_destination_charger", 1),
        ("_uc3_destination_charger_not_published", 0),
        ("_uc4_limited_visibility", 0),
        ("_uc5_home_charge_point", 0),
    ],
)
def test_ocpi_specification_example(engine, feed_importer, feeds_directory, suffix, expected_count):
    feed_importer.import_paths("ocpi", feeds_directory / f"ocpi/spec/location_example{suffix}.json")

    assert count_stations(engine) == expected_count


@pytest.mark.parametrize(
    "name", ["patch_example_remove_evse", "patch_example_status", "put_example_add_evse"]
)
def test_ocpi_update_fragment_is_refused(feed_importer, feeds_directory, name):
    with pytest.raises(FeedError, match="push update"):
        feed_importer.import_paths("ocpi", feeds_directory / f"ocpi/spec/location_{name}.json")


@pytest.mark.parametrize(
    ("pattern", "expected_count", "expected_rejections"),
    [("de_rebuilt.json.gz", 5304, {PLANNED_OR_REMOVED: 36}), ("transcribed/*/*.json", 115, {})],
)
def test_ocm_capture(
    client, engine, feed_importer, feeds_directory, pattern, expected_count, expected_rejections
):
    reference_path = feeds_directory / "ocm/referencedata.json"
    paths = sorted((feeds_directory / "ocm").glob(pattern))
    documents = [json.loads(read_text(path)) for path in paths]
    pois = documents[0] if len(documents) == 1 else documents
    operators = {o["ID"]: o["Title"] for o in json.loads(read_text(reference_path))["Operators"]}

    report = feed_importer.import_paths("ocm", reference_path, *paths)

    assert (count_stations(engine), report.rejected_counts) == (expected_count, expected_rejections)
    for raw in sample_evenly([poi for poi in pois if poi.get("StatusTypeID") == 50]):
        station = client.get(f"/chargers/ocm:{raw['ID']}").json()
        operator = operators.get(raw.get("OperatorID"), "(none)").strip()
        powers = [connection.get("PowerKW") or 0 for connection in raw["Connections"]]
        assert station["lat"] == raw["AddressInfo"]["Latitude"]
        assert station["title"] == " ".join(raw["AddressInfo"]["Title"].split())
        assert station["operator"] == (None if operator.startswith("(") else operator)
        assert (station["maxPowerKw"] or 0) == round(max(powers, default=0), 1)


@pytest.mark.parametrize(
    ("file_name", "expected_device_count", "expected_station_count"),
    [("excerpt_2026-09.csv", 10, 10), ("berlin_2026.csv.gz", 4464, 2888)],
)
def test_register_capture(
    client,
    engine,
    feed_importer,
    feeds_directory,
    file_name,
    expected_device_count,
    expected_station_count,
):
    path = feeds_directory / "bnetza" / file_name
    text = read_text(path)
    lines = text[text.index("Ladeeinrichtungs-ID") :].splitlines(keepends=True)

    report = feed_importer.import_paths("bnetza", path)

    assert (report.imported_counts, report.rejected_counts) == (
        {"chargers": expected_device_count},
        {},
    )
    assert count_stations(engine) == expected_station_count
    for raw in sample_evenly(list(csv.DictReader(lines, delimiter=";"))):
        station = client.get(f"/chargers/bnetza:{raw['Ladeeinrichtungs-ID']}").json()
        power_kw = float(raw["Nennleistung Stecker1"].split(";")[0].replace(",", "."))
        assert station["operator"] == " ".join(raw["Betreiber"].split())
        assert station["lat"] == pytest.approx(
            float(raw["Breitengrad"].replace(",", ".")), abs=0.002
        )
        assert station["pointCount"] >= int(raw["Anzahl Ladepunkte"])
        assert power_kw in [kw for _, kw, _, _ in list_connectors(station)]


def test_osm_chargers_merge_with_the_community_list(engine, feed_importer, real_data_directory):
    ocm_directory = real_data_directory / "feeds/ocm"
    pois = sorted(ocm_directory.glob("transcribed/LI/*.json"))
    feed_importer.import_paths("ocm", ocm_directory / "referencedata.json", *pois)

    report = feed_importer.import_paths(
        "osm", real_data_directory / "osm/liechtenstein-2026.osm.pbf"
    )

    assert report.imported_counts["chargers"] == 17
    assert count_stations(engine) == len(pois) + 17 - 7
