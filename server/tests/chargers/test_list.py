import pytest

from tests.support.chargers import (
    LAT,
    LNG,
    METRE,
    build_evse,
    build_location,
    list_station_ids,
    list_stations,
)


def test_one_connector_must_satisfy_plug_type_and_power(client, feed_importer):
    feed_importer.import_locations(
        build_location("fast-ccs", build_evse(("CCS", 300))),
        build_location("fast-chademo", build_evse(("CCS", 50), ("CHADEMO", 200))),
    )

    assert list_station_ids(client, minPowerKw=150, plugType="CCS") == ["ocpi:fast-ccs"]


@pytest.mark.parametrize(
    ("min_power_kw", "expected_titles"),
    [(1, {"149.9", "150", "175"}), (150, {"150", "175"}), (160, {"175"}), (176, set())],
)
def test_minimum_power_is_inclusive_and_excludes_unknown_power(
    client, feed_importer, min_power_kw, expected_titles
):
    feed_importer.import_locations(
        *(build_location(str(kw), build_evse(("CCS", kw))) for kw in (None, 149.9, 150, 175))
    )

    stations = list_stations(client, minPowerKw=min_power_kw)

    assert {station["title"] for station in stations} == expected_titles


def test_plug_filter_accepts_any_listed_type_of_unknown_power(client, feed_importer):
    feed_importer.import_locations(
        *(build_location(plug, build_evse((plug, None))) for plug in ("CCS", "CHADEMO", "TYPE_2"))
    )

    assert list_station_ids(client, plugType=["CCS", "TYPE_2"]) == ["ocpi:CCS", "ocpi:TYPE_2"]


def test_payment_filter(client, feed_importer):
    feed_importer.import_locations(
        build_location("card", build_evse(capabilities=["CREDIT_CARD_PAYABLE"])),
        build_location("rfid", build_evse(capabilities=["RFID_READER"])),
    )

    assert list_station_ids(client, paymentMethod="CREDIT_CARD") == ["ocpi:card"]


@pytest.mark.parametrize("operator", ["voltara", "VOLTARA GmbH & Co. KG", "Voltara (DE)"])
def test_operator_filter_ignores_case_and_legal_form(client, feed_importer, operator):
    feed_importer.import_locations(
        build_location("a", operator="Voltara GmbH"), build_location("b", operator="Amperia")
    )

    assert list_station_ids(client, operator=operator) == ["ocpi:a"]


@pytest.mark.parametrize("operator", ["' | 'CCS:0", "\\", "", "%"])
def test_operator_filter_treats_punctuation_as_text(client, feed_importer, operator):
    feed_importer.import_locations(build_location("a"))

    assert list_station_ids(client, operator=operator) == []


def test_radius_limits_the_list_and_distance_orders_it(client, feed_importer):
    feed_importer.import_locations(
        *(build_location(f"m{m}", lat=LAT + m * METRE) for m in (900, 1100, 300))
    )

    stations = list_stations(client, radiusKm=1)

    assert [station["distanceM"] for station in stations] == [300, 900]


def test_pages_cover_equally_distant_stations_once(client, feed_importer):
    ids = ["B", "a", "C", "b", "A", "_", "1"]
    feed_importer.import_locations(*(build_location(id_, lat=LAT + 0.01) for id_ in ids))

    titles, cursor = [], {}
    for _ in range(4):
        page = client.get("/chargers", params={"lat": LAT, "lng": LNG, "limit": 2, **cursor}).json()
        titles += [station["title"] for station in page["items"]]
        cursor = {"cursor": page["nextCursor"]}

    assert (titles, page["nextCursor"], page["totalCount"]) == (sorted(ids), None, 7)


def test_total_count_is_capped(client, feed_importer):
    feed_importer.import_locations(*(build_location(str(index)) for index in range(201)))

    page = client.get("/chargers", params={"lat": LAT, "lng": LNG}).json()

    assert (page["totalCount"], page["isTotalCountCapped"]) == (200, True)


@pytest.mark.parametrize(
    ("parameter", "value"),
    [
        ("minPowerKw", "nan"),
        ("minPowerKw", "-1"),
        ("plugType", "USB"),
        ("paymentMethod", "CHEQUE"),
        ("operator", "a\0"),
        ("cursor", "broken"),
    ],
)
def test_invalid_parameter_is_named(client, parameter, value):
    response = client.get("/chargers", params={"lat": LAT, "lng": LNG, parameter: value})

    assert response.status_code == 422
    assert response.json()["parameter"].startswith(parameter)


def test_unknown_station_is_not_found(client):
    assert client.get("/chargers/ocpi:missing").status_code == 404


def list_operator_names(client, **parameters):
    response = client.get("/chargers/operators", params={"lat": LAT, "lng": LNG, **parameters})
    return [operator["name"] for operator in response.json()["items"]]


def test_operators_are_ordered_by_nearby_stations(client, feed_importer):
    names = ["Amperia", "Voltara GmbH", "Voltara GmbH", "VOLTARA"]
    feed_importer.import_locations(
        *(build_location(str(index), operator=name) for index, name in enumerate(names))
    )

    assert list_operator_names(client) == ["Voltara GmbH", "Amperia"]


def test_operator_search_ignores_accents_and_word_order(client, feed_importer):
    feed_importer.import_locations(
        build_location("a", operator="Stadtwerke Mühlau"), build_location("b", operator="Amperia")
    )

    assert list_operator_names(client, q="muhl stadt") == ["Stadtwerke Mühlau"]
