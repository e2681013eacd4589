"""Field types for cells that people type, or that a spreadsheet has reformatted.

Each parser raises `ValueError` with a predicate, which the reader prefixes with the column name.
"""

import re
from datetime import date, datetime, time
from enum import StrEnum
from typing import Annotated

import opening_hours
from pydantic import AfterValidator, BeforeValidator, PlainValidator

from wayfill.auth.schemas import normalize_email
from wayfill.feeds.fields import parse_identifier
from wayfill.schemas import BoundingBox

MAX_TEXT_LENGTH = 200
MAX_HOURS_LENGTH = 2000

# Narrower than the world, so that swapped columns and shifted decimal points are rejected.
EUROPE = BoundingBox(west=-32, south=27, east=60, north=82)

_DECIMAL = re.compile(r"[+-]?([0-9]+([.,][0-9]*)?|[.,][0-9]+)")
_AMBIGUOUS_AMOUNT = re.compile(r"[1-9][0-9]{0,2}[.,][0-9]{3}")
_GROUPED_AMOUNT = re.compile(
    r"[1-9][0-9]{0,2}(?P<separator>[.,'\u2019 ])[0-9]{3}((?P=separator)[0-9]{3})*"
    r"((?!(?P=separator))[.,][0-9]+)?"
)
_SCIENTIFIC_NOTATION = re.compile(r"-?[0-9]([.,][0-9]+)?E[+-][0-9]+", re.IGNORECASE)
_NUMBER_AS_DATE = re.compile(r"[0-9]{1,2}[-. ]+[^\W\d]{3,4}\.?|[^\W\d]{3,4}[-. ]+[0-9]{2}")
_CURRENCY_SIGN = re.compile("[€$£]")
_FORMATTED_INTEGER = re.compile(r"[1-9][0-9]{0,2}([.,'\u2019][0-9]{3})+([.,]0+)?|[0-9]+[.,]0+")
_SPACED_INTEGER = re.compile(r"[1-9][0-9]{0,2}( [0-9]{3})+")
_NUMBER_FORMAT_PREDICATE = "has thousands separators or decimals; format the column as text"
_YEAR_FIRST_DATE = re.compile(r"([0-9]{4})[-/.]([0-9]{1,2})[-/.]([0-9]{1,2})")
_DOTTED_DATE = re.compile(r"([0-9]{1,2})\. ?([0-9]{1,2})\. ?([0-9]{4}|[0-9]{2})")
_YEAR_LAST_DATE = re.compile(r"([0-9]{1,2})[-/]([0-9]{1,2})[-/]([0-9]{4})")
_DATE_AND_TIME = re.compile(
    r"(?P<date>.+?)(T|,? )(?P<hour>[0-9]{1,2})(?P<rest>:[0-9]{2}[-+:.0-9Z]*) ?(?P<period>[AP]M)?",
    re.IGNORECASE,
)


def parse_decimal(cell: str) -> float:
    """For values below 1000, in which a point or a comma can only be the decimal separator."""
    number = cell.replace("\N{MINUS SIGN}", "-")
    if _DECIMAL.fullmatch(number):
        return float(number.replace(",", "."))
    if _SCIENTIFIC_NOTATION.fullmatch(number) or _CURRENCY_SIGN.search(number):
        raise ValueError(
            "is in a currency or scientific format, which may have rounded it; "
            "set the column's format to General"
        )
    if _NUMBER_AS_DATE.fullmatch(number) or _DOTTED_DATE.fullmatch(number):
        raise ValueError(
            "is not a number; if the spreadsheet turned it into a date, "
            "format the column as text and enter the value again"
        )
    raise ValueError("is not a number")


def parse_amount(cell: str) -> float:
    """For values that may have thousands separators."""
    if _AMBIGUOUS_AMOUNT.fullmatch(cell):
        raise ValueError(
            "is ambiguous, because its separator may mark thousands or decimals; "
            "write it without a thousands separator, or with two or four decimals"
        )
    grouped = _GROUPED_AMOUNT.fullmatch(cell)
    return parse_decimal(cell.replace(grouped["separator"], "") if grouped else cell)


def parse_date(cell: str) -> date:
    """A time of day after the date is ignored."""
    if with_time := _DATE_AND_TIME.fullmatch(cell):
        cell = with_time["date"]
    if match := _YEAR_FIRST_DATE.fullmatch(cell):
        year, month, day = map(int, match.groups())
    elif match := _DOTTED_DATE.fullmatch(cell):
        day, month, year = map(int, match.groups())
        if len(match[3]) == 2:
            year += 2000
    elif match := _YEAR_LAST_DATE.fullmatch(cell):
        first, second, year = map(int, match.groups())
        month, day = sorted((first, second))
        if month != day and day <= 12:
            raise ValueError(
                "is ambiguous, because day and month may be in either order; "
                "write the date as YYYY-MM-DD or DD.MM.YYYY"
            )
    else:
        raise ValueError("is not a date of the form YYYY-MM-DD or DD.MM.YYYY")
    try:
        return date(year, month, day)
    except ValueError:
        raise ValueError("is not a day of the calendar") from None


def parse_date_time(cell: str) -> datetime:
    """The result is naive unless the cell has a UTC offset."""
    error = ValueError("is not a date and time of the form YYYY-MM-DD HH:MM or DD.MM.YYYY HH:MM")
    match = _DATE_AND_TIME.fullmatch(cell)
    if match is None:
        raise error
    hour = int(match["hour"])
    if match["period"]:
        hour = hour % 12 + (12 if match["period"].upper() == "PM" else 0)
    try:
        time_of_day = time.fromisoformat(f"{hour:02}{match['rest'].upper()}")
    except ValueError:
        raise error from None
    return datetime.combine(parse_date(match["date"]), time_of_day)


def limit_length(max_length: int) -> AfterValidator:
    def check_length(cell: str) -> str:
        if len(cell) > max_length:
            raise ValueError(f"is longer than {max_length} characters")
        return cell

    return AfterValidator(check_length)


def accept_range(minimum: float, maximum: float, hint: str = "") -> PlainValidator:
    def parse_bounded_decimal(cell: str) -> float:
        number = parse_decimal(cell)
        if not minimum <= number <= maximum:
            raise ValueError(f"is outside {minimum:g} to {maximum:g}{hint}")
        return number

    return PlainValidator(parse_bounded_decimal)


def accept_members(enum: type[StrEnum]) -> PlainValidator:
    """Accept the members of `enum` in any case, and with spaces for underscores."""

    def parse_member(cell: str) -> StrEnum:
        name = cell.upper().replace(" ", "_")
        if name not in enum:
            raise ValueError(f"is not one of {', '.join(enum)}")
        return enum(name)

    return PlainValidator(parse_member)


def _check_digits_intact(cell: str) -> str:
    if _SCIENTIFIC_NOTATION.fullmatch(cell):
        raise ValueError(
            "is in scientific notation and has lost digits; "
            "format the column as text and enter the value again"
        )
    if _FORMATTED_INTEGER.fullmatch(cell):
        raise ValueError(_NUMBER_FORMAT_PREDICATE)
    return cell


def _check_ungrouped(cell: str) -> str:
    if _SPACED_INTEGER.fullmatch(cell):
        raise ValueError(_NUMBER_FORMAT_PREDICATE)
    return cell


def _check_identifier(cell: str) -> str:
    try:
        return parse_identifier(cell, "id")
    except ValueError:
        raise ValueError("must be 1 to 80 letters A to Z, digits, '-', '_' or '.'") from None


def _parse_email(cell: str) -> str:
    try:
        return normalize_email(cell)
    except ValueError:
        raise ValueError("is not an e-mail address") from None


def _parse_opening_hours(cell: str) -> str:
    expression = cell.replace("\N{EN DASH}", "-")
    if not opening_hours.validate(expression):
        raise ValueError(
            "is not in OpenStreetMap's syntax, such as Mo-Fr 09:00-18:00; Sa 09:00-13:00"
        )
    return expression


_POSITION_HINT = " (Europe); check the decimal separator and the order of lat and lng"

TextCell = Annotated[str, limit_length(MAX_TEXT_LENGTH)]
CodeCell = Annotated[TextCell, AfterValidator(_check_digits_intact)]
"""Text that a spreadsheet may have taken for a number."""
UngroupedCodeCell = Annotated[CodeCell, AfterValidator(_check_ungrouped)]
"""A code that is never written in groups of three digits."""
IdentifierCell = Annotated[CodeCell, AfterValidator(_check_identifier)]
EmailCell = Annotated[TextCell, AfterValidator(_parse_email)]
HoursCell = Annotated[str, limit_length(MAX_HOURS_LENGTH), AfterValidator(_parse_opening_hours)]
LatitudeCell = Annotated[float, accept_range(EUROPE.south, EUROPE.north, _POSITION_HINT)]
LongitudeCell = Annotated[float, accept_range(EUROPE.west, EUROPE.east, _POSITION_HINT)]
DateCell = Annotated[date, BeforeValidator(parse_date)]
DateTimeCell = Annotated[datetime, BeforeValidator(parse_date_time)]
