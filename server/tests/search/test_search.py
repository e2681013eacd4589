import pytest

from tests.search.conftest import build_address

VADUZ = {"lat": 47.14, "lng": 9.52}
SCHAAN = {"lat": 47.166, "lng": 9.51}


def get_labels(items):
    return [item["label"] for item in items]


def get_first_labels(search, queries):
    return {query: get_labels(search(query, **VADUZ))[:1] for query in queries}


@pytest.mark.parametrize(
    ("expected_label", "queries"),
    [
        ("Zürich", ["Zürich", "Zurich", "Zuerich", "ZÜRICH", "Zu\u0308rich", "Züri", "Zurigo"]),
        ("Zürich", ["Zürih", "Zuerihc", "Zürrich", "Xürich"]),
        ("St. Gallen", ["Sankt Gallen", "st gal"]),
        ("Schaan", ["9494", "9494 Schaan"]),
        (
            "Landstrasse 12, Schaan",
            [
                "Landstraße 12 Schaan",
                "Landstr. 12, Schaan",
                "Land Strasse 12 Schaan",
                "schaan 12 landstr",
                "Landstrasse 12 9494",
                "Landstrasse 12 Scha",
                "Lnadstr 12 Schaan",
                "Landstrasse 12, 9494 Schaan, Liechtenstein",
            ],
        ),
        ("Eschner Straße 4, Schaan", ["Eschnerstrasse 4", "Eschner Str. 4", "eschnerstr 4"]),
        ("Landstrasse 26a, Vaduz", ["Landstrasse 26a", "Landstrasse 26 A", "Landstrasse 26"]),
    ],
    ids=["umlauts", "typos", "saint", "postcode", "address", "street type", "number suffix"],
)
def test_typing_variations_give_the_same_first_result(search, expected_label, queries):
    assert get_first_labels(search, queries) == {query: [expected_label] for query in queries}


def test_ways_merge_into_one_street_per_town_nearest_first(search):
    assert get_labels(search("Landstrasse", **SCHAAN)) == [
        "Landstrasse, Schaan",
        "Landstrasse, Vaduz",
    ]


def test_address_without_a_town_takes_the_town_of_its_street(search):
    first = search("Landstrasse 32")[0]

    assert (first["label"], first["kind"], first["lat"]) == (
        "Landstrasse 32, Vaduz",
        "ADDRESS",
        47.143,
    )


def test_unknown_house_number_gives_the_street(search):
    first = search("Landstrasse 999 Vaduz")[0]

    assert (first["label"], first["kind"]) == ("Landstrasse, Vaduz", "STREET")


def test_town_precedes_the_places_named_after_it(search):
    assert get_labels(search("Vaduz", **VADUZ)) == ["Vaduz", "Schloss Vaduz, Vaduz"]


def test_station_is_found_by_brand_and_town_and_carries_its_id(search, client):
    (station,) = search("avia vaduz")

    assert station["kind"] == "FUEL"
    assert client.get(f"/fuel/{station['id']}").status_code == 200


def test_pasted_coordinates_are_described_by_the_nearest_address(search):
    (result,) = search("47.14101, 9.52112")

    assert (result["kind"], result["lat"], result["lng"]) == ("COORDINATES", 47.14101, 9.52112)
    assert result["detail"] == "Landstrasse 12, Vaduz"


def test_text_without_a_match_gives_no_results(search):
    queries = ["", "  ", "'&|!:*\\", "qqqqqq", "🚗" * 200, "x y " * 50, "9" * 200]

    assert get_first_labels(search, queries) == {query: [] for query in queries}


def test_new_import_removes_what_the_extract_no_longer_has(search, import_extract):
    import_extract(without="Kunstmuseum")

    assert search("Kunstmuseum") == []


def test_removed_station_leaves_the_index(search, import_extract):
    import_extract(without="Mühleholz Tankstelle")

    assert search("avia") == []


def test_overlapping_extracts_give_each_result_once(search, import_extract):
    import_extract("neighbour.osm")

    assert get_labels(search("Landstrasse 12 Vaduz")) == ["Landstrasse 12, Vaduz"]


@pytest.mark.parametrize(
    "parameters",
    [{"q": "a\0"}, {"q": "a" * 201}, {"q": "a", "lat": 47}, {"q": "a", "lat": "nan", "lng": 9}],
)
def test_invalid_parameters_are_refused(client, parameters):
    assert client.get("/search", params=parameters).status_code == 422


@pytest.mark.parametrize(
    ("text", "expected_label"),
    [
        ("Landstrasse 12, FL-9490 Vaduz, Liechtenstein", "Landstrasse 12, Vaduz"),
        ("Landstrasse 12, 9494 Schaan, Principality of Liechtenstein", "Landstrasse 12, Schaan"),
        ("📍 Zürich", "Zürich"),
        ("12 bis Landstrasse Vaduz", "Landstrasse 12 bis, Vaduz"),
        ("Montecarlo", "Monte-Carlo"),
    ],
)
def test_pasted_text_and_local_spellings_are_understood(
    search, import_extract, text, expected_label
):
    museum = {"tourism": "museum", "name": "Kunstmuseum Liechtenstein"}
    import_extract(
        extra_nodes=[
            (47.1412, 9.5212, museum | build_address("Landstrasse", "14", "9490", "Vaduz")),
            (47.1411, 9.5211, build_address("Landstrasse", "12 bis", "9490", "Vaduz")),
            (43.74, 7.42, {"place": "town", "name": "Monte-Carlo"}),
        ]
    )

    assert search(text, **VADUZ)[0]["label"] == expected_label
