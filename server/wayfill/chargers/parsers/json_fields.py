"""Typed access to the optional members of JSON records."""

from datetime import UTC, datetime

from wayfill.feeds.errors import RecordError
from wayfill.feeds.fields import parse_iso_time
from wayfill.feeds.readers.json import JsonObject

MIN_YEAR = 1990
MAX_YEAR = 2200


def get_object(record: JsonObject, key: str) -> JsonObject:
    value = record.get(key) or {}
    if not isinstance(value, dict):
        raise RecordError(f"{key} is not an object", value, key)
    return value


def get_objects(record: JsonObject, key: str) -> list[JsonObject]:
    values = record.get(key) or []
    if not isinstance(values, list) or not all(isinstance(value, dict) for value in values):
        raise RecordError(f"{key} is not a list of objects", values, key)
    return values


def get_utc_time(record: JsonObject, key: str) -> datetime | None:
    """Return the time at `key`. OCPI and Open Charge Map define zoneless times as UTC."""
    value = record.get(key)
    if not value:
        return None
    time = parse_iso_time(str(value), key, UTC)
    return time if MIN_YEAR <= time.year <= MAX_YEAR else None
