import pytest

from wayfill.search.coordinates import parse_coordinates


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("47.14, 9.52", (47.14, 9.52)),
        (" (47.14 -9.52) ", (47.14, -9.52)),
        ("47,14, 9,52", (47.14, 9.52)),
        ("\u221233.9; 18.4", (-33.9, 18.4)),
        ("47.14° N, 9.52° W", (47.14, -9.52)),
        ("47°08'24.0\"N 9°31'12.0\"E", (47.14, 9.52)),
        ("S 47° 8.4' E 9° 31.2'", (-47.14, 9.52)),
        ("geo:47.14,9.52?z=12", (47.14, 9.52)),
        ("https://maps.example/place/@47.14,9.52,15z", (47.14, 9.52)),
    ],
)
def test_notations_are_recognized(text, expected):
    position = parse_coordinates(text)

    assert (position.lat, position.lng) == pytest.approx(expected)


@pytest.mark.parametrize("text", ["12 9490", "12, 14", "91.0, 9.5", "47.1, 181.0", "Au 4.5 6.7"])
def test_other_text_is_not_a_position(text):
    assert parse_coordinates(text) is None
