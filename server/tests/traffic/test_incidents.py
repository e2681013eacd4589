from datetime import timedelta

import pytest

from dev.demo import datex
from tests.support.traffic import (
    POINT,
    POSITION,
    format_accident,
    format_closure,
    get_traffic_map,
    list_flow_levels,
    list_incidents,
)
from wayfill.feeds.errors import FeedError

LINE = datex.format_line([POSITION, (47.661, 9.17)], road="B 33")


def test_lists_incidents_within_the_radius_by_distance_across_pages(publish, client):
    publish(
        format_accident("far", datex.format_point((47.70, 9.17))),
        format_accident("outside", datex.format_point((47.80, 9.17))),
        format_accident("near"),
    )
    query = {"lat": POSITION[0], "lng": POSITION[1], "radiusKm": 10, "limit": 1}

    first = client.get("/traffic", params=query).json()
    second = client.get("/traffic", params=query | {"cursor": first["nextCursor"]}).json()

    items = first["items"] + second["items"]
    assert [(item["id"], item["distanceM"]) for item in items] == [
        ("datex:demo:near", 0),
        ("datex:demo:far", 4448),
    ]
    assert second["nextCursor"] is None


def test_finds_incidents_by_id(publish, client):
    publish(format_accident("a"), format_accident("b"))

    response = client.get("/traffic", params={"id": ["datex:demo:b", "unknown"]})

    assert [item["id"] for item in response.json()["items"]] == ["datex:demo:b"]


@pytest.mark.parametrize(
    ("query", "parameter"),
    [("", "lat"), ("lat=47", "lng"), ("lat=nan&lng=9", "lat"), ("id=a&cursor=x", "cursor")],
)
def test_refuses_an_invalid_query(client, query, parameter):
    response = client.get(f"/traffic?{query}")

    assert (response.status_code, response.json()["parameter"]) == (422, parameter)


def test_describes_a_report_without_text_in_the_requested_language(publish, client):
    publish(format_accident(location=LINE))

    assert list_incidents(client, language="de")[0]["description"] == "B 33: Unfall"


def test_prefers_the_publishers_text_in_the_requested_language(publish, client):
    publish(format_accident(comments={"de": "Zwei Autos", "fr-FR": "Deux voitures"}))

    assert list_incidents(client, language="fr")[0]["description"] == "Deux voitures"


def test_incident_disappears_at_its_end(publish, client, clock):
    publish(format_closure(ends_at=clock() + timedelta(minutes=10)))
    assert len(list_incidents(client)) == 1

    clock.advance(minutes=10)

    assert list_incidents(client) == []


def test_accident_expires_when_its_feed_stops(publish, client, clock):
    publish(format_accident(), format_closure())

    clock.advance(hours=4)

    assert [item["kind"] for item in list_incidents(client)] == ["CLOSURE"]


@pytest.mark.parametrize(
    "records",
    [
        [],
        [format_accident(validity="<validityStatus>suspended</validityStatus>")],
        [
            format_accident(
                details="<lifeCycleManagement><cancel>true</cancel></lifeCycleManagement>"
            )
        ],
    ],
    ids=["absent", "suspended", "cancelled"],
)
def test_withdrawn_incident_disappears(publish, client, records):
    publish(format_accident())

    publish(*records)

    assert list_incidents(client) == []


def test_snapshot_keeps_other_publishers_and_flow(publish, publish_speed, client):
    publish(format_accident(), publisher="north")
    publish_speed(LINE, 80)

    publish(publisher="south")

    assert (len(list_incidents(client)), list_flow_levels(client)) == (1, ["FREE"])


def test_future_closure_shows_its_start_and_colours_no_road(publish, client, clock):
    publish(format_closure(LINE, starts_at=clock() + timedelta(days=1)))

    assert list_incidents(client)[0]["startsAt"] == "2027-01-13T10:00:00Z"
    assert list_flow_levels(client) == []


def test_nightly_closure_shows_its_next_night(publish, client):
    nights = """<validPeriod><recurringTimePeriodOfDay><startTimeOfPeriod>22:00:00+01:00
        </startTimeOfPeriod><endTimeOfPeriod>05:00:00+01:00</endTimeOfPeriod>
        </recurringTimePeriodOfDay></validPeriod>"""
    publish(format_closure(validity=nights))

    (item,) = list_incidents(client)

    assert (item["startsAt"], item["endsAt"]) == ("2027-01-12T21:00:00Z", "2027-01-13T04:00:00Z")


def test_closure_for_lorries_is_no_closure(publish, client):
    lorries = datex.format_element(
        "forVehiclesWithCharacteristicsOf", "<vehicleType>lorry</vehicleType>"
    )
    publish(format_closure(LINE, details=lorries))

    assert (list_incidents(client)[0]["kind"], list_flow_levels(client)) == ("OTHER", [])


@pytest.mark.parametrize(
    "location",
    [
        "<alertCPoint><specificLocation>9190</specificLocation></alertCPoint>",
        datex.format_point((0, 0)),
        datex.format_line([(9.17, 47.66), (9.18, 47.67)]),
        '<gmlLineString srsName="EPSG:25832"><posList>47.6 9.1 47.7 9.2</posList></gmlLineString>',
        "<gmlLineString><posList>47.6 9.1 47.7</posList></gmlLineString>",
    ],
    ids=["location code", "null island", "swapped axes", "projected", "truncated"],
)
def test_rejects_a_record_without_usable_geometry(publish, client, location):
    report = publish(format_accident("unusable", location), format_accident("usable", POINT))

    assert report.rejected_counts.total() == 1
    assert [item["id"] for item in get_traffic_map(client)["incidents"]] == ["datex:demo:usable"]


def test_refuses_another_kind_of_publication(publish):
    with pytest.raises(FeedError, match="expected a DATEX II SituationPublication"):
        publish(type_name="ParkingStatusPublication")


@pytest.mark.parametrize(("speed_kmh", "level"), [(90, "FREE"), (50, "SLOW"), (20, "JAMMED")])
def test_colours_a_road_by_its_share_of_the_free_flow_speed(
    publish_speed, client, speed_kmh, level
):
    publish_speed(LINE, speed_kmh, free_flow_speed_kmh=100)

    assert list_flow_levels(client) == [level]


def test_missing_speed_is_no_data(publish_speed, client):
    publish_speed(LINE, 80)

    publish_speed(LINE, -1)

    assert list_flow_levels(client) == []


def test_flow_expires_when_its_feed_stops(publish_speed, client, clock):
    publish_speed(LINE, 80)

    clock.advance(minutes=15)

    assert list_flow_levels(client) == []


def test_autobahn_closure_applies_in_the_nights_that_its_text_lists(feed_importer, client, clock):
    closure = {
        "identifier": "nights",
        "display_type": "CLOSURE",
        "coordinate": {"lat": "47.66", "long": "9.17"},
        "description": [
            "11.01.27 von 20:00 bis 24:00 Uhr",
            "12.01.27 21:00 bis zum 13.01.27 05:00 Uhr.",
        ],
    }
    feed_importer.import_documents("autobahn", {"closure": [closure]}, now=clock())

    (item,) = list_incidents(client)

    assert (item["startsAt"], item["endsAt"]) == ("2027-01-12T20:00:00Z", "2027-01-13T04:00:00Z")
