import pytest

from tests.support.chargers import (
    build_evse,
    build_location,
    build_poi,
    build_register_csv,
    list_connectors,
    list_station_ids,
    list_stations,
)
from wayfill.feeds.errors import FeedError

LOCATION = build_location("a")


@pytest.mark.parametrize(
    "document",
    [
        [LOCATION],
        {"data": [LOCATION], "status_code": 1000},
        {"status_code": 1000, "data": LOCATION},
        {"items": [LOCATION], "next": None},
        LOCATION,
    ],
)
def test_ocpi_envelopes(client, feed_importer, document):
    feed_importer.import_documents("ocpi", document)

    assert list_station_ids(client) == ["ocpi:a"]


@pytest.mark.parametrize(
    ("format_name", "document", "message"),
    [
        ("ocpi", "", "empty"),
        ("ocpi", " \n", "truncated"),
        ("ocpi", '[{"id": "a"', "truncated"),
        ("ocpi", [], "no records"),
        ("ocpi", {"status_code": 2001, "data": []}, "error status_code 2001"),
        ("ocpi", {"status": "CHARGING", "last_updated": "2027-01-12"}, "push update"),
        ("ocpi", [build_poi(1)], "all 1 records were rejected"),
        ("ocm", [LOCATION], "all 1 records were rejected"),
        ("ocm", [build_poi(1, operator=None, OperatorID=23)], "reference data"),
        ("bnetza", [LOCATION], "no header row"),
    ],
)
def test_refused_file_names_its_cause(feed_importer, format_name, document, message):
    with pytest.raises(FeedError, match=message):
        feed_importer.import_documents(format_name, document)


@pytest.mark.parametrize(
    ("fields", "reason"),
    [
        ({"coordinates": {"latitude": "0", "longitude": "0"}}, "coordinates are 0,0"),
        ({"coordinates": "48,9"}, "coordinates is not an object"),
        ({"evses": ["x"]}, "evses is not a list of objects"),
        ({"id": None}, "id is missing"),
        ({"publish": False}, "charger is not published"),
    ],
)
def test_bad_location_is_counted_and_skipped(feed_importer, fields, reason):
    report = feed_importer.import_locations(LOCATION, build_location("b") | fields)

    assert (report.imported_counts, report.rejected_counts) == ({"chargers": 1}, {reason: 1})


def test_ocpi_power_in_kilowatts_gives_way_to_voltage_and_current(client, feed_importer):
    connector = {"power_type": "DC", "max_voltage": 500, "max_amperage": 300}
    evse = build_evse() | {"connectors": [connector | {"max_electric_power": 150}]}

    feed_importer.import_locations(build_location("a", evse))

    assert list_stations(client)[0]["maxPowerKw"] == 150


@pytest.mark.parametrize(
    ("power_type", "voltage", "current", "expected_kw"),
    [
        ("ac_3_phase", "230", 32, 22),
        ("AC_3_PHASE", 400, 32, 22),
        ("AC_1_PHASE", 230, 16, 3.7),
        ("DC", 500, 300, 150),
        (None, 500, 300, None),
    ],
)
def test_missing_ocpi_power_comes_from_voltage_and_current(
    client, feed_importer, power_type, voltage, current, expected_kw
):
    connector = {"power_type": power_type, "max_voltage": voltage, "max_amperage": current}

    feed_importer.import_locations(build_location("a", build_evse(connectors=[connector])))

    assert list_stations(client)[0]["maxPowerKw"] == expected_kw


def test_ocpi_id_with_a_slash_can_be_requested(client, feed_importer):
    feed_importer.import_locations(build_location("DE/1 #2"))

    [station_id] = list_station_ids(client)

    assert client.get(f"/chargers/{station_id}").json()["title"] == "DE/1 #2"


def test_ocpi_regular_hours_give_the_local_open_status(client, feed_importer):
    tuesday = {"weekday": 2, "period_begin": "10:30", "period_end": "18:00"}
    feed_importer.import_locations(build_location("a", opening_times={"regular_hours": [tuesday]}))

    station = client.get("/chargers/ocpi:a").json()

    assert station["openStatus"] == {"state": "OPEN", "nextChangeAt": "2027-01-12T18:00:00+01:00"}


@pytest.mark.parametrize(
    "fields",
    [
        {"StatusTypeID": 150},
        {"StatusType": {"ID": 200}},
        {"SubmissionStatusTypeID": 1001},
        {"UsageTypeID": 2},
        {"Connections": [{"ConnectionTypeID": 33, "StatusTypeID": 150}]},
    ],
)
def test_ocm_hides_planned_removed_and_private_sites(client, feed_importer, fields):
    feed_importer.import_pois(build_poi(1), build_poi(2, **fields))

    assert list_station_ids(client) == ["ocm:1"]


def test_ocm_credits_a_third_party_provider(client, feed_importer):
    provider = {"ID": 26, "Title": "Regional Register", "License": "CC BY-NC"}
    feed_importer.import_pois(build_poi(1, DataProvider=provider))

    attributions = client.get("/chargers/ocm:1").json()["attributions"]

    assert attributions[-1] == "Regional Register: CC BY-NC"


def test_register_pairs_each_plug_with_its_power(client, feed_importer):
    cells = {
        "Steckertypen1": "DC Fahrzeugkupplung Typ Combo 2 (CCS); DC CHAdeMO",
        "Nennleistung Stecker1": "150; 62,5",
    }

    feed_importer.import_documents("bnetza", build_register_csv(cells))

    [station] = list_stations(client)
    assert list_connectors(station) == [("CCS", 150, 1, "UNKNOWN"), ("CHADEMO", 62.5, 1, "UNKNOWN")]


@pytest.mark.parametrize(
    "resave",
    [
        lambda text: text.replace("\r\n", "\n"),
        lambda text: "\ufeff" + text,
        lambda text: text.replace("Betreiber", "BETREIBER").replace("Straße", "STRASSE"),
        lambda text: text.replace("01067", "1067"),
        lambda text: text.replace("01067", "1.067"),
        lambda text: text.replace("01067", "1067.0").replace('"1"', '"1.0"'),
        lambda text: "Ladesäulenregister;;\r\n;;\r\n" + text,
    ],
)
def test_resaved_register_gives_the_same_station(client, feed_importer, resave):
    feed_importer.import_documents("bnetza", resave(build_register_csv({})))

    [station] = list_stations(client)

    assert (station["id"], station["address"]) == ("bnetza:1", "Mühlweg 3, 01067 Dresden")


def test_register_rejects_a_position_outside_germany(feed_importer):
    swapped = {"Ladeeinrichtungs-ID": "2", "Breitengrad": "9,0", "Längengrad": "48,0"}

    report = feed_importer.import_documents("bnetza", build_register_csv({}, swapped))

    assert report.rejected_counts == {"coordinates are outside the feed's bounding box": 1}


def test_older_register_edition_is_refused(feed_importer):
    def import_edition(date):
        title = f"Letzte Aktualisierung vom: {date}\r\n"
        feed_importer.import_documents("bnetza", title + build_register_csv({}))

    import_edition("01.12.2026")

    with pytest.raises(FeedError, match="older than the loaded one"):
        import_edition("02.11.2026")
