"""`fuel-de`: Tankerkönig's station list and its log of price changes (MTS-K data)."""

import json
import re
from collections import defaultdict
from collections.abc import Iterator
from datetime import datetime, timedelta
from functools import lru_cache
from typing import BinaryIO
from zoneinfo import ZoneInfo

from wayfill.feeds.errors import RecordError
from wayfill.feeds.fields import parse_identifier, parse_iso_time, parse_number, parse_position
from wayfill.feeds.readers.csv import CsvLayout, CsvRow, parse_csv
from wayfill.feeds.readers.json import JsonObject
from wayfill.feeds.records import ParsedItem, Rejection
from wayfill.fuel.enums import FuelType
from wayfill.fuel.records import PriceRecord, build_price, build_station
from wayfill.opening_hours.expressions import build_weekly_expression, format_period
from wayfill.schemas import BoundingBox

TIME_ZONE = ZoneInfo("Europe/Berlin")
BOUNDS = BoundingBox(west=5.8, south=47.2, east=15.1, north=55.1)
FUEL_TYPES = {"diesel": FuelType.DIESEL, "e5": FuelType.E5, "e10": FuelType.E10}
REMOVED_FLAG = "2"
HOLIDAY_INDEX = 7

# Closed and test stations stay in the list, marked only by their name.
DEAD_STATION_NAME = re.compile(
    r"\b(gelöscht|geschlossen|nicht mehr aktiv|bitte loeschen|testkasse)\b|^\d*_?test$",
    re.IGNORECASE,
)

STATION_LAYOUT = CsvLayout(
    (
        "uuid",
        "name",
        "brand",
        "street",
        "house_number",
        "post_code",
        "city",
        "latitude",
        "longitude",
    )
)
PRICE_LAYOUT = CsvLayout(
    ("date", "station_uuid", *FUEL_TYPES, *(f"{column}change" for column in FUEL_TYPES))
)


def parse_german_feed(streams: Iterator[BinaryIO]) -> Iterator[ParsedItem]:
    yield from parse_csv(next(streams), STATION_LAYOUT, _parse_station)
    for stream in streams:
        yield from parse_csv(stream, PRICE_LAYOUT, _parse_prices)


def _parse_station(row: CsvRow) -> Iterator[ParsedItem]:
    if DEAD_STATION_NAME.search(row["name"].strip()):
        raise RecordError("station is marked as closed", row["name"], "name")
    yield build_station(
        parse_identifier(row["uuid"].lower(), "uuid"),
        parse_position(row["latitude"], row["longitude"], BOUNDS),
        name=row["name"],
        operator=row["brand"],
        street=f"{row['street']} {row['house_number']}",
        postcode=row["post_code"].strip().zfill(5) if row["post_code"].strip() else None,
        city=row["city"],
        opening_hours=convert_opening_times(row.get("openingtimes_json", "")),
    )


def _parse_prices(row: CsvRow) -> Iterator[ParsedItem]:
    station_id = parse_identifier(row["station_uuid"].lower(), "station_uuid")
    updated_at = parse_iso_time(row["date"], "date", TIME_ZONE)
    for column, fuel_type in FUEL_TYPES.items():
        withdrawal = PriceRecord(station_id, fuel_type, None, updated_at)
        is_removed = row[f"{column}change"].strip() == REMOVED_FLAG
        # A fuel that the station does not sell is written as 0.000 or -0.001.
        if is_removed or parse_number(row[column].strip() or 0, column) <= 0:
            yield withdrawal
            continue
        price = build_price(station_id, fuel_type, row[column], updated_at)
        yield price
        if isinstance(price, Rejection):
            yield withdrawal


@lru_cache(maxsize=2048)
def convert_opening_times(document: str) -> str | None:
    """Convert the `openingtimes_json` cell. An empty or malformed one is unknown."""
    try:
        opening_times = json.loads(document)
        regular_hours = _convert_regular_hours(opening_times.get("openingTimes", []))
        closures = list(_convert_closures(opening_times.get("overrides", [])))
    except (AttributeError, LookupError, OverflowError, TypeError, ValueError):
        return None
    return "; ".join([regular_hours or "24/7 unknown", *closures]) if closures else regular_hours


def _convert_regular_hours(rules: list[JsonObject]) -> str | None:
    # Bits 0 to 6 of `applicable_days` are Monday to Sunday; bit 7 is public holidays.
    periods_by_day: dict[int, list[str]] = defaultdict(list)
    for rule in rules:
        periods = [format_period(period["startp"], period["endp"]) for period in rule["periods"]]
        for day_index in range(HOLIDAY_INDEX + 1):
            if rule["applicable_days"] >> day_index & 1:
                periods_by_day[day_index] += periods
    expression = build_weekly_expression(periods_by_day)
    if expression and periods_by_day[HOLIDAY_INDEX]:
        return f"{expression}; PH {','.join(periods_by_day[HOLIDAY_INDEX])}"
    return expression


def _convert_closures(overrides: list[JsonObject]) -> Iterator[str]:
    """Yield a rule for the whole days of each temporary closure."""
    for override in overrides:
        start = datetime.fromisoformat(override["startp"])
        end = datetime.fromisoformat(override["endp"])
        first_day = (start + timedelta(hours=23)).date()
        last_day = (end - timedelta(hours=23)).date()
        if override["is_close"] and first_day <= last_day:
            yield f"{first_day:%Y %b %d}-{last_day:%Y %b %d} off"
