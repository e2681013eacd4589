"""Every real fuel capture. The expected values were read from the raw files."""

import pytest

from tests.support.fuel import list_stations, read_history, read_prices, read_stations
from wayfill.feeds.errors import FeedError

SPANISH_CAPTURE = "es/estaciones_2026-11-26.json.gz"
ITALIAN_FILES = ("anagrafica_impianti_attivi.csv.gz", "prezzo_alle_8.csv.gz")
GERMAN_LOG = "de_csv/2014-06-08-prices.csv.gz"
BARCELONA = {"lat": 41.39, "lng": 2.17}


@pytest.fixture
def import_capture(feed_importer, real_data_directory):
    return lambda format_name, *names: feed_importer.import_paths(
        format_name, *(real_data_directory / "feeds" / name for name in names)
    )


@pytest.fixture
def skip_derived_data(monkeypatch):
    """The search index and the pin grid take a third of an import; the Barcelona test has both."""
    monkeypatch.setattr("wayfill.feeds.importer.POST_IMPORT_STEPS", ())


def get_counts(report):
    """Imported stations, imported price records and rejected records."""
    counts = report.imported_counts
    return counts["fuel stations"], counts["fuel prices"], report.rejected_counts.total()


def test_barcelona_has_real_diesel_prices_and_a_route_to_the_cheapest(
    import_capture, feed_importer, engine, start_client, start_valhalla, real_data_directory
):
    extract_path = real_data_directory / "osm/barcelona-roads-2024.osm.pbf"
    osm_report = feed_importer.import_paths("osm", extract_path)
    report = import_capture("fuel-es", SPANISH_CAPTURE)

    assert get_counts(report) == (11_545, 23_423, 5)
    stations = read_stations(engine)
    unmerged_count = sum(station_id.startswith("osm:") for station_id in stations)
    assert 450 <= osm_report.imported_counts["fuel stations"] - unmerged_count <= 490
    canary_station = stations["fuel-es:7901"]
    assert (canary_station.lat, canary_station.time_zone) == (28.104056, "Atlantic/Canary")
    assert canary_station.opening_hours == "Mo-Fr 05:30-22:00, Sa 06:30-22:00, Su 08:00-22:00"
    assert read_prices(engine, "fuel-es:7901") == {"DIESEL": 1.659, "E5": 1.459}

    client = start_client(valhalla_url=start_valhalla(extract_path))
    items = list_stations(client, **BARCELONA, fuelType="DIESEL", sort="price")["items"]
    prices = [price for item in items for price in item["prices"] if price["fuelType"] == "DIESEL"]
    amounts = [price["pricePerUnit"] for price in prices]
    assert len(amounts) == 50
    assert amounts == sorted(amounts)
    assert all(price["isStale"] for price in prices)

    stops = [BARCELONA, {"lat": items[0]["lat"], "lng": items[0]["lng"]}]
    response = client.post("/routes/calculate", json={"stops": stops, "profile": {"type": "CAR"}})
    route = response.json()["options"][0]
    assert items[0]["distanceM"] < route["distanceM"] < 2 * items[0]["distanceM"]
    assert route["durationS"] > route["distanceM"] / (120 / 3.6)


@pytest.mark.usefixtures("skip_derived_data")
def test_french_captures(import_capture, engine):
    assert get_counts(import_capture("fuel-fr", "fr/instantane_2019.zip")) == (9_940, 22_638, 2)
    assert read_prices(engine, "fuel-fr:22100006") == {"DIESEL": 1.459, "E5": 1.583}

    assert get_counts(import_capture("fuel-fr", "fr/instantane_2026.zip")) == (9_931, 21_910, 0)
    stations = read_stations(engine)
    assert len(stations) == 9_931
    station = stations["fuel-fr:44000009"]
    assert (station.name, station.city) == ("16 BD des Martyrs Nantais", "Nantes")
    assert (station.lat, station.lng) == (47.20393, -1.54657)
    assert read_prices(engine, station.id) == {"DIESEL": 1.735, "E10": 1.749}


@pytest.mark.usefixtures("skip_derived_data")
def test_italian_captures(import_capture, engine):
    report = import_capture("fuel-it", *(f"it/2025/{name}" for name in ITALIAN_FILES))
    assert get_counts(report) == (24_328, 74_797, 21)
    assert read_stations(engine)["fuel-it:15373"].operator == "Agip Eni"

    report = import_capture("fuel-it", *(f"it/2026/{name}" for name in ITALIAN_FILES))
    assert get_counts(report) == (24_028, 74_413, 22)
    station = read_stations(engine)["fuel-it:60293"]
    assert (station.name, station.street) == ("Iperoil - Nomentana", "Via Nomentana 387")
    expected_prices = {"E5": 1.899, "DIESEL": 2.179, "CNG": 2.149, "LPG": 0.929}
    assert read_prices(engine, "fuel-it:3464") == expected_prices
    assert read_history(engine, "fuel-it:3464", "DIESEL") == [1.789, 2.179]


@pytest.mark.usefixtures("skip_derived_data")
def test_german_captures(import_capture, engine):
    station_id = "fuel-de:add209ff-7cb4-4f2d-9761-5b418a87f28f"
    report = import_capture("fuel-de", "de_csv/stations.csv.gz", GERMAN_LOG)
    assert get_counts(report) == (15_432, 60_405, 2_812)
    assert read_prices(engine, station_id) == {"DIESEL": 1.399, "E5": 1.549}
    assert read_history(engine, station_id, "DIESEL") == [1.369, 1.349, 1.399]

    report = import_capture("fuel-de", "de_csv/2023-04-15-stations.csv.gz", GERMAN_LOG)
    assert get_counts(report) == (16_837, 60_498, 2_730)
    station = read_stations(engine)["fuel-de:0e18d0d3-ed38-4e7f-a18e-507a78ad901d"]
    assert (station.name, station.city) == ("OIL! Tankstelle München", "München")
    assert station.opening_hours == "Mo-Sa 06:00-22:00, Su 07:00-20:00; PH 07:00-20:00"


def test_the_header_only_price_file_changes_nothing(import_capture, engine):
    with pytest.raises(FeedError, match=r"2020-10-02-prices\.csv: .* header but no rows"):
        import_capture("fuel-de", "de_csv/stations.csv.gz", "de_csv/2020-10-02-prices.csv")
    assert read_stations(engine) == {}
