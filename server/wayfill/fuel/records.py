"""The records that every fuel parser yields, and their staging tables."""

from datetime import datetime
from typing import NamedTuple

from wayfill.feeds.errors import RecordError
from wayfill.feeds.fields import clean_text, parse_number
from wayfill.feeds.names import get_operator_key, tidy_name
from wayfill.feeds.records import Rejection
from wayfill.feeds.staging import StagingTable
from wayfill.fuel.enums import FuelType
from wayfill.opening_hours.time_zones import find_time_zone

MIN_PRICE = 0.30
MAX_PRICE = 5.00
MAX_OPENING_HOURS_LENGTH = 2000


class StationRecord(NamedTuple):
    id: str
    name: str | None
    operator: str | None
    operator_key: str | None
    street: str | None
    postcode: str | None
    city: str | None
    lat: float
    lng: float
    opening_hours: str | None
    time_zone: str


class PriceRecord(NamedTuple):
    station_id: str
    fuel_type: FuelType
    price: float | None
    """None withdraws the fuel."""
    updated_at: datetime
    is_fallback: bool = False
    """Used only if the station has no other price for the fuel, such as an attended price."""
    row_number: int | None = None
    """Set by formats that report errors by row."""


class BenefitRecord(NamedTuple):
    row_number: int
    operator: str | None
    operator_key: str | None
    station_id: str | None


STAGED_STATIONS = StagingTable("staged_fuel_stations", StationRecord, "fuel stations", ("id",))
STAGED_PRICES = StagingTable("staged_fuel_prices", PriceRecord, "fuel prices")
STAGED_BENEFITS = StagingTable("staged_fuel_benefits", BenefitRecord, "benefit memberships")


def build_station(
    station_id: str,
    position: tuple[float, float],
    *,
    name: object = None,
    operator: object = None,
    street: object = None,
    postcode: object = None,
    city: object = None,
    opening_hours: object = None,
) -> StationRecord:
    lat, lng = position
    operator_name = tidy_name(operator)
    operator_key = get_operator_key(operator_name) if operator_name else None
    return StationRecord(
        id=station_id,
        name=tidy_name(name),
        operator=operator_name if operator_key else None,
        operator_key=operator_key or None,
        street=tidy_name(street),
        postcode=clean_text(postcode),
        city=tidy_name(city),
        lat=lat,
        lng=lng,
        opening_hours=clean_text(opening_hours, MAX_OPENING_HOURS_LENGTH),
        time_zone=find_time_zone(lat, lng),
    )


def build_price(
    station_id: str,
    fuel_type: FuelType,
    euros: object,
    updated_at: datetime,
    *,
    is_fallback: bool = False,
) -> PriceRecord | Rejection:
    """An invalid price gives a rejection, not an error, so that the station is still imported."""
    try:
        return PriceRecord(station_id, fuel_type, parse_price(euros), updated_at, is_fallback)
    except RecordError as error:
        return Rejection.from_error(error, f"station {station_id}, {fuel_type}")


def parse_price(euros: object) -> float:
    price = parse_number(euros, "price")
    if not MIN_PRICE <= price <= MAX_PRICE:
        raise RecordError(
            f"price is outside {MIN_PRICE:.2f} to {MAX_PRICE:.2f} EUR", euros, "price"
        )
    return round(price, 3)
