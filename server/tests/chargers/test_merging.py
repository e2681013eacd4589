import pytest

from tests.support.chargers import (
    LAT,
    METRE,
    build_evse,
    build_location,
    build_poi,
    build_register_csv,
    list_connectors,
    list_station_ids,
    list_stations,
)
from tests.support.live import watch_area
from wayfill.feeds.errors import FeedError


@pytest.mark.parametrize(
    ("operator", "distance_m", "expected_count"),
    [
        ("Voltara Mobility AG", 70, 1),
        ("Voltara", 80, 2),
        ("Amperia", 5, 2),
        (None, 25, 1),
        (None, 35, 2),
    ],
)
def test_sites_merge_by_operator_and_distance(
    client, feed_importer, operator, distance_m, expected_count
):
    feed_importer.import_locations(build_location("a", operator="Voltara"))

    feed_importer.import_pois(build_poi(1, operator=operator, lat=LAT + distance_m * METRE))

    assert len(list_stations(client)) == expected_count


def test_merged_station_keeps_its_id_and_takes_the_operators_points(client, feed_importer):
    feed_importer.import_pois(build_poi(1, UsageCost="0.49 €/kWh"))

    feed_importer.import_locations(build_location("a"))

    [station] = list_stations(client)
    assert (station["id"], station["usageCost"]) == ("ocm:1", "0.49 €/kWh")
    assert list_connectors(station) == [("CCS", 150, 1, "AVAILABLE")]


def test_detail_resolves_every_record_id_and_credits_every_source(client, feed_importer):
    feed_importer.import_pois(build_poi(1), attribution="Community")
    feed_importer.import_locations(build_location("a"), attribution="Operator")

    station = client.get("/chargers/ocpi:a").json()

    assert (station["id"], station["attributions"]) == ("ocm:1", ["Operator", "Community"])


def test_id_outlives_the_first_record(client, feed_importer):
    feed_importer.import_pois(build_poi(1))
    feed_importer.import_locations(build_location("a"))

    feed_importer.import_pois(build_poi(1, StatusTypeID=210))

    assert client.get("/chargers/ocm:1").json()["title"] == "a"


def test_returning_record_rejoins_its_station(client, feed_importer):
    feed_importer.import_pois(build_poi(1))
    feed_importer.import_locations(build_location("a"))
    feed_importer.import_pois(build_poi(1, StatusTypeID=210))

    feed_importer.import_pois(build_poi(1))

    assert list_station_ids(client) == ["ocm:1"]


def test_neighbouring_sites_pair_one_to_one(client, feed_importer):
    feed_importer.import_locations(build_location("a"), build_location("b", lat=LAT + 40 * METRE))

    feed_importer.import_pois(build_poi(1), build_poi(2, lat=LAT + 10 * METRE))

    assert [client.get(f"/chargers/ocm:{n}").json()["id"] for n in (1, 2)] == ["ocpi:a", "ocpi:b"]


def test_record_that_moves_away_becomes_its_own_station(client, feed_importer):
    feed_importer.import_locations(build_location("a"))
    feed_importer.import_pois(build_poi(1))

    feed_importer.import_pois(build_poi(1, lat=LAT + 2000 * METRE))

    assert list_station_ids(client) == ["ocpi:a", "ocm:1"]


def test_register_devices_at_one_address_add_up(client, feed_importer):
    devices = [{"Ladeeinrichtungs-ID": number} for number in ("5", "6", "4")]
    feed_importer.import_documents("bnetza", build_register_csv(*devices[:2]))

    feed_importer.import_documents("bnetza", build_register_csv(*devices))

    [station] = list_stations(client)
    assert (station["id"], station["pointCount"]) == ("bnetza:5", 3)


def test_repeated_import_changes_nothing(client, feed_importer):
    feed_importer.import_locations(build_location("a"), build_location("b"))
    expected_stations = list_stations(client)

    feed_importer.import_locations(build_location("b"), build_location("a"))

    assert list_stations(client) == expected_stations


@pytest.mark.parametrize(
    "withdrawn",
    [
        [],
        [build_location("b", publish=False)],
        [build_location("b", build_evse(status="REMOVED"))],
        [build_location("b", build_evse(status="PLANNED"))],
    ],
)
def test_withdrawn_station_disappears(client, feed_importer, withdrawn):
    feed_importer.import_locations(build_location("a"), build_location("b"))

    feed_importer.import_locations(build_location("a"), *withdrawn)

    assert list_station_ids(client) == ["ocpi:a"]


def test_snapshot_whose_locations_all_lack_their_evses_is_refused(feed_importer):
    locations = [build_location(str(number)) for number in range(11)]
    feed_importer.import_locations(*locations)

    with pytest.raises(FeedError, match="would delete 11 of the 11 chargers"):
        feed_importer.import_locations(*(location | {"evses": None} for location in locations))


def test_snapshot_that_lacks_most_stations_is_refused(client, feed_importer):
    feed_importer.import_locations(*map(build_location, "abc"))

    with pytest.raises(FeedError, match="would delete 2 of the 3 chargers"):
        feed_importer.import_locations(build_location("a"))

    assert len(list_stations(client)) == 3


def test_default_source_keeps_other_parties(client, feed_importer):
    feed_importer.import_locations(build_location("1", country_code="DE", party_id="AAA"))

    feed_importer.import_locations(build_location("1", country_code="DE", party_id="BBB"))

    assert list_station_ids(client) == ["ocpi:DEAAA-1", "ocpi:DEBBB-1"]


def test_named_source_drops_a_party_that_left(client, feed_importer):
    locations = [build_location("1", party_id=party) for party in ("AAA", "BBB")]
    feed_importer.import_locations(*locations, source="hub")

    feed_importer.import_locations(locations[0], source="hub")

    assert list_station_ids(client) == ["hub:AAA-1"]


def test_older_capture_is_refused(feed_importer):
    feed_importer.import_locations(build_location("a"))
    older = {"last_updated": "2027-01-12T08:00:00Z"}

    with pytest.raises(FeedError, match="older than the loaded one"):
        feed_importer.import_locations(build_location("a", build_evse(**older), **older))


def test_status_change_is_pushed_to_the_watched_area(client, feed_importer):
    feed_importer.import_locations(build_location("a"), build_location("b"))

    with watch_area(client) as socket:
        feed_importer.import_locations(
            build_location("a"), build_location("b", build_evse(status="CHARGING"))
        )

        assert socket.receive_json() == {
            "type": "placesChanged",
            "layer": "chargers",
            "ids": ["ocpi:b"],
        }
