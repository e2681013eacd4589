from datetime import UTC, date, datetime

import pytest

from wayfill.feeds.cells import parse_amount, parse_date, parse_date_time


@pytest.mark.parametrize(
    ("cell", "expected"),
    [
        ("9,60", 9.6),
        ("0.095", 0.095),
        ("5550", 5550),
        ("5.550,00", 5550),
        ("5,550.5", 5550.5),
        ("5 550", 5550),
        ("1.234.567", 1234567),
    ],
)
def test_an_amount_is_read_in_either_notation(cell, expected):
    assert parse_amount(cell) == expected


@pytest.mark.parametrize(
    "cell",
    ["2027-12-31", "31.12.2027", "31.12.27", "12/31/2027", "31/12/2027", "31.12.2027 00:00"],
)
def test_an_unambiguous_date_is_read(cell):
    assert parse_date(cell) == date(2027, 12, 31)


@pytest.mark.parametrize(
    ("cell", "expected_time"),
    [
        ("31.12.2026 8:05", "2026-12-31T08:05"),
        ("12/31/2026 12:05:00 AM", "2026-12-31T00:05"),
        ("12/31/2026 8:05 PM", "2026-12-31T20:05"),
    ],
)
def test_a_local_time_is_read(cell, expected_time):
    assert parse_date_time(cell) == datetime.fromisoformat(expected_time)


def test_a_time_keeps_its_offset():
    assert parse_date_time("2026-12-31T08:05+01:00") == datetime(2026, 12, 31, 7, 5, tzinfo=UTC)


@pytest.mark.parametrize(
    ("parse_cell", "cell", "expected_message"),
    [
        (parse_amount, "5.550", "ambiguous"),
        (parse_amount, "5,550", "ambiguous"),
        (parse_amount, "1,63 €", "currency or scientific format"),
        (parse_amount, "nan", "not a number"),
        (parse_date, "01/02/2027", "ambiguous"),
        (parse_date, "46752", "not a date"),
        (parse_date_time, "2026-12-31", "not a date and time"),
    ],
)
def test_a_doubtful_cell_is_refused(parse_cell, cell, expected_message):
    with pytest.raises(ValueError, match=expected_message):
        parse_cell(cell)
