"""`fuel-csv` and `fuel-benefits`: the club's own price lists and benefit programme."""

from collections.abc import Iterator
from datetime import datetime
from typing import Annotated, BinaryIO
from zoneinfo import ZoneInfo

from pydantic import BaseModel

from wayfill.feeds.cells import (
    DateTimeCell,
    HoursCell,
    IdentifierCell,
    LatitudeCell,
    LongitudeCell,
    TextCell,
    UngroupedCodeCell,
    accept_members,
    accept_range,
)
from wayfill.feeds.errors import RecordError
from wayfill.feeds.names import get_operator_key
from wayfill.feeds.readers.spreadsheet import parse_spreadsheet
from wayfill.feeds.records import ParsedItem, Record
from wayfill.fuel.enums import FuelType
from wayfill.fuel.records import (
    MAX_PRICE,
    MIN_PRICE,
    BenefitRecord,
    PriceRecord,
    StationRecord,
    build_station,
)

STATION_TEXT_COLUMNS = {"name", "operator", "street", "postcode", "city", "opening_hours"}


class PriceColumns(BaseModel):
    station_id: IdentifierCell
    name: TextCell | None = None
    operator: TextCell | None = None
    street: TextCell | None = None
    postcode: UngroupedCodeCell | None = None
    city: TextCell | None = None
    lat: LatitudeCell
    lng: LongitudeCell
    opening_hours: HoursCell | None = None
    fuel_type: Annotated[FuelType, accept_members(FuelType)]
    price: Annotated[float, accept_range(MIN_PRICE, MAX_PRICE, " EUR")]
    updated_at: DateTimeCell


class BenefitColumns(BaseModel):
    operator: TextCell | None = None
    station_id: TextCell | None = None


def parse_price_list(streams: Iterator[BinaryIO]) -> Iterator[ParsedItem]:
    """Each row is one price at one time. A station's first valid row describes the station."""
    stations: dict[str, StationRecord] = {}

    def build_records(row: PriceColumns, row_number: int) -> Iterator[Record]:
        position = (row.lat, row.lng)
        station = stations.get(row.station_id)
        if station is None:
            texts = {column: getattr(row, column) for column in STATION_TEXT_COLUMNS}
            station = build_station(row.station_id, position, **texts)
            yield station
        elif (station.lat, station.lng) != position:
            reason = "station_id has another position in an earlier row"
            raise RecordError(reason, row.station_id, "station_id")
        updated_at = _add_time_zone(row.updated_at, station.time_zone)
        stations[station.id] = station
        price = round(row.price, 3)
        yield PriceRecord(station.id, row.fuel_type, price, updated_at, row_number=row_number)

    return parse_spreadsheet(streams, PriceColumns, build_records)


def _add_time_zone(time: datetime, time_zone: str) -> datetime:
    if time.tzinfo is not None:
        return time
    local_time = time.replace(tzinfo=ZoneInfo(time_zone))
    if local_time.utcoffset() != local_time.replace(fold=1).utcoffset():
        reason = "updated_at is ambiguous, because the clocks changed in that hour; add +HH:MM"
        raise RecordError(reason, time, "updated_at")
    return local_time


def parse_benefit_list(streams: Iterator[BinaryIO]) -> Iterator[ParsedItem]:
    return parse_spreadsheet(streams, BenefitColumns, _build_membership)


def _build_membership(row: BenefitColumns, row_number: int) -> Iterator[BenefitRecord]:
    if (row.operator is None) == (row.station_id is None):
        raise RecordError("exactly one of operator and station_id must be filled in")
    operator_key = None if row.operator is None else get_operator_key(row.operator)
    yield BenefitRecord(row_number, row.operator, operator_key, row.station_id)
