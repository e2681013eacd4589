import pytest

from tests.support.chargers import build_evse, build_location, list_connectors, list_stations


def test_counts_and_power_cover_the_matching_connectors(client, feed_importer):
    feed_importer.import_locations(
        build_location(
            "hub",
            build_evse(("CCS", 300)),
            build_evse(("TYPE_2", 22)),
            build_evse(("TYPE_2", 11), status="CHARGING"),
        )
    )

    [station] = list_stations(client, plugType="TYPE_2")

    assert (station["maxPowerKw"], station["pointCount"], station["availableCount"]) == (22, 2, 1)


def test_point_with_two_connectors_counts_once(client, feed_importer):
    feed_importer.import_locations(build_location("a", build_evse(("CCS", 50), ("CHADEMO", 50))))

    [station] = list_stations(client)

    assert station["pointCount"] == 1
    assert list_connectors(station) == [
        ("CCS", 50, 1, "AVAILABLE"),
        ("CHADEMO", 50, 1, "AVAILABLE"),
    ]


@pytest.mark.parametrize(
    ("statuses", "expected_count", "is_out_of_order"),
    [
        (["CHARGING", "RESERVED"], 0, False),
        (["CHARGING", "UNKNOWN"], None, False),
        (["AVAILABLE", "UNKNOWN"], 1, False),
        (["UNKNOWN"], None, False),
        (["OUTOFORDER", "INOPERATIVE"], 0, True),
    ],
)
def test_none_free_needs_every_status(
    client, feed_importer, statuses, expected_count, is_out_of_order
):
    evses = [build_evse(status=status) for status in statuses]
    feed_importer.import_locations(build_location("a", *evses))

    [station] = list_stations(client)

    assert (station["availableCount"], station["isOutOfOrder"]) == (expected_count, is_out_of_order)


def test_status_older_than_a_day_is_unknown(client, feed_importer):
    evse = build_evse(status="CHARGING", last_updated="2027-01-11T09:59:00Z")
    feed_importer.import_locations(build_location("a", evse))

    [station] = list_stations(client)

    assert station["availableCount"] is None
    assert list_connectors(station) == [("CCS", 150, 1, "UNKNOWN")]


def test_status_is_unknown_once_its_feed_stops(client, clock, feed_importer):
    feed_importer.import_locations(build_location("a"))

    clock.advance(minutes=61)

    assert list_stations(client)[0]["availableCount"] is None


def test_unchanged_import_keeps_the_status_current(client, clock, feed_importer):
    feed_importer.import_locations(build_location("a"))
    clock.advance(minutes=61)

    feed_importer.import_locations(build_location("a"), now=clock.now)

    assert list_stations(client)[0]["availableCount"] == 1
