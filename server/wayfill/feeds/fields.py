"""Field conversions shared by all parsers. Invalid values raise `RecordError`."""

import math
import re
from datetime import datetime, tzinfo
from functools import lru_cache

from wayfill.feeds.errors import RecordError
from wayfill.schemas import BoundingBox

MAX_TEXT_LENGTH = 255

_IDENTIFIER = re.compile(r"[A-Za-z0-9_.*-]{1,80}")
_UNPRINTABLE = re.compile(r"[\x00-\x1f\x7f-\x9f\ud800-\udfff]")


WORLD = BoundingBox(west=-180, south=-90, east=180, north=90)


def clean_text(value: object, max_length: int = MAX_TEXT_LENGTH) -> str | None:
    """Collapse white space and control characters. Blank or non-string values give None."""
    if not isinstance(value, str):
        return None
    if not value.isprintable():
        value = _UNPRINTABLE.sub(" ", value)
    return " ".join(value.split())[:max_length] or None


def parse_identifier(value: object, column: str) -> str:
    """Return a publisher's id, which must be usable in a URL path."""
    identifier = "" if value is None else str(value).strip()
    if not _IDENTIFIER.fullmatch(identifier):
        raise RecordError(f"{column} is missing or not an identifier", value, column)
    return identifier


def parse_number(value: object, column: str) -> float:
    """Parse a finite number, written with a decimal point or a decimal comma."""
    try:
        number = float(str(value).replace(",", "."))
    except ValueError:
        number = math.nan
    if not math.isfinite(number):
        raise RecordError(f"{column} is not a number", value, column)
    return number


def parse_position(
    lat: object, lng: object, bounds: BoundingBox = WORLD, units_per_degree: float = 1
) -> tuple[float, float]:
    """Return `(lat, lng)` in degrees, rejecting 0,0 and positions outside `bounds`."""
    try:
        latitude = parse_number(lat, "lat") / units_per_degree
        longitude = parse_number(lng, "lng") / units_per_degree
    except RecordError:
        raise RecordError("coordinates are missing or not numbers", f"{lat}, {lng}") from None
    if latitude == 0 and longitude == 0:
        raise RecordError("coordinates are 0,0")
    if not bounds.contains_position(latitude, longitude):
        raise RecordError("coordinates are outside the feed's bounding box", f"{lat}, {lng}")
    return latitude, longitude


@lru_cache(maxsize=1024)
def parse_iso_time(value: str, column: str, default_zone: tzinfo | None = None) -> datetime:
    """Parse an ISO 8601 time. Without `default_zone` it must carry a UTC offset."""
    try:
        time = datetime.fromisoformat(value.strip())
    except ValueError:
        raise RecordError(f"{column} is not an ISO 8601 time", value, column) from None
    if time.tzinfo is not None:
        return time
    if default_zone is None:
        raise RecordError(f"{column} has no UTC offset", value, column)
    return time.replace(tzinfo=default_zone)


_DAY_FIRST_TIME = re.compile(r"(\d\d?)/(\d\d?)/(\d{4}) (\d\d?):(\d\d)(?::(\d\d))?")


@lru_cache(maxsize=1024)
def parse_day_first_time(value: str, column: str, zone: tzinfo) -> datetime:
    """Parse `DD/MM/YYYY HH:MM[:SS]` as a local time of `zone`."""
    error = RecordError(f"{column} is not a time of the form DD/MM/YYYY HH:MM:SS", value, column)
    match = _DAY_FIRST_TIME.fullmatch(value.strip())
    if match is None:
        raise error
    day, month, year, hour, minute, second = map(int, match.groups("0"))
    try:
        return datetime(year, month, day, hour, minute, second, tzinfo=zone)
    except ValueError:
        raise error from None
