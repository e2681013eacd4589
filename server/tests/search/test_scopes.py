"""Many matches nearby end the widening of the search, which must not hide distant results."""

import pytest

from tests.search.conftest import build_address

VADUZ = {"lat": 47.14, "lng": 9.52}


@pytest.fixture
def search_labels(search, import_extract):
    local_streets = [
        (47.14, 9.52 + index / 1000, build_address(f"Berg{letter}weg", "1", "9490", "Vaduz"))
        for index, letter in enumerate("abcdfghiklmn")
    ]
    distant_places = [
        (47.4, 9.6, {"place": "village", "name": "Berneck"}),
        (52.5, 13.4, {"place": "city", "name": "Berlin"}),
        (50.0, 8.0, build_address("Bergaweg", "7", "55218", "Ingelheim")),
    ]
    import_extract(extra_nodes=local_streets + distant_places)
    return lambda text: [item["label"] for item in search(text, **VADUZ)]


def test_first_letters_find_regional_villages_and_distant_cities(search_labels):
    assert {"Berneck", "Berlin"} <= set(search_labels("ber"))


def test_postcode_finds_a_distant_street(search_labels):
    assert search_labels("berg 55218")[0] == "Bergaweg, Ingelheim"
