"""`fuel-csv` and `fuel-benefits`: the club's own price lists and benefit programme."""

from collections.abc import Iterator
from typing import BinaryIO

from wayfill.feeds.errors import RecordError
from wayfill.feeds.fields import clean_text, parse_identifier, parse_iso_time, parse_position
from wayfill.feeds.names import get_operator_key
from wayfill.feeds.readers.csv import CsvLayout, CsvRow, parse_csv
from wayfill.feeds.records import ParsedItem
from wayfill.fuel.enums import FuelType
from wayfill.fuel.records import BenefitRecord, PriceRecord, build_station, parse_price

PRICE_LIST_LAYOUT = CsvLayout(("station_id", "lat", "lng", "fuel_type", "price", "updated_at"))
BENEFIT_LAYOUT = CsvLayout(("operator", "station_id"))
STATION_TEXT_COLUMNS = ("name", "operator", "street", "postcode", "city", "opening_hours")


def parse_price_list(streams: Iterator[BinaryIO]) -> Iterator[ParsedItem]:
    """Each row is one price at one time. A station's first valid row describes the station."""
    station_ids: set[str] = set()

    def parse_row(row: CsvRow) -> Iterator[ParsedItem]:
        price = _parse_price(row)
        position = parse_position(row["lat"], row["lng"])
        if price.station_id not in station_ids:
            station_ids.add(price.station_id)
            texts = {column: row.get(column) for column in STATION_TEXT_COLUMNS}
            yield build_station(price.station_id, position, **texts)
        yield price

    for stream in streams:
        yield from parse_csv(stream, PRICE_LIST_LAYOUT, parse_row)


def _parse_price(row: CsvRow) -> PriceRecord:
    fuel_name = row["fuel_type"].strip().upper()
    if fuel_name not in FuelType:
        raise RecordError(f"fuel_type is not one of {', '.join(FuelType)}", fuel_name, "fuel_type")
    return PriceRecord(
        station_id=parse_identifier(row["station_id"], "station_id"),
        fuel_type=FuelType(fuel_name),
        price=parse_price(row["price"]),
        updated_at=parse_iso_time(row["updated_at"], "updated_at"),
    )


def parse_benefit_list(streams: Iterator[BinaryIO]) -> Iterator[ParsedItem]:
    for stream in streams:
        yield from parse_csv(stream, BENEFIT_LAYOUT, _parse_membership)


def _parse_membership(row: CsvRow) -> Iterator[BenefitRecord]:
    operator_key = get_operator_key(row["operator"]) or None
    station_id = clean_text(row["station_id"])
    if (operator_key is None) == (station_id is None):
        raise RecordError("exactly one of operator and station_id must be filled in")
    yield BenefitRecord(operator_key, station_id)
