"""`fuel-es`: the JSON snapshot of Spain's ministry (MITECO)."""

import re
from collections.abc import Iterator
from datetime import datetime
from functools import lru_cache, partial
from typing import BinaryIO
from zoneinfo import ZoneInfo

from wayfill.feeds.errors import FileFormatError, RecordError
from wayfill.feeds.fields import clean_text, parse_day_first_time, parse_identifier, parse_position
from wayfill.feeds.readers.json import JsonObject, read_json_objects, read_json_values
from wayfill.feeds.records import ParsedItem, parse_or_reject
from wayfill.fuel.enums import FuelType
from wayfill.fuel.records import build_price, build_station
from wayfill.opening_hours.expressions import WHOLE_DAY, build_weekly_expression, format_period
from wayfill.schemas import BoundingBox

TIME_ZONE = ZoneInfo("Europe/Madrid")
BOUNDS = BoundingBox(west=-18.3, south=27.5, east=4.5, north=43.9)
FUEL_TYPES = {
    "Precio Gasolina 95 E10": FuelType.E10,
    "Precio Gasolina 95 E5": FuelType.E5,
    "Precio Gasoleo A": FuelType.DIESEL,
    "Precio Gas Natural Comprimido": FuelType.CNG,
    "Precio Gases licuados del petróleo": FuelType.LPG,
}
WEEKDAY_LETTERS = "LMXJVSD"
DAY_RANGE = re.compile(r"\w(-\w)?")

# The feed has no brand field, and signs often add the site to the brand, as in "BP ROMICA".
BRAND_IN_SIGN = re.compile(
    r"\b(ALCAMPO|AVIA|BALLENOIL|BP|CAMPSA|CARREFOUR|CEPSA|DISA|ENI|EROSKI|GALP|MEROIL|MOEVE"
    r"|PETRONOR|PETROPRIX|PLENERGY|Q8|REPSOL|SHELL|TAMOIL)\b"
)


def parse_spanish_feed(streams: Iterator[BinaryIO]) -> Iterator[ParsedItem]:
    for stream in streams:
        parse_station = partial(_parse_station, captured_at=_read_capture_time(stream))
        for number, station in enumerate(read_json_objects(stream, "ListaEESSPrecio.item"), 1):
            yield from parse_or_reject(parse_station, station, f"record {number}")


def _read_capture_time(stream: BinaryIO) -> datetime:
    value = next(read_json_values(stream, "Fecha"), None)
    if value is None:
        raise FileFormatError("expected a JSON object with the keys Fecha and ListaEESSPrecio")
    try:
        return parse_day_first_time(str(value), "Fecha", TIME_ZONE)
    except RecordError as error:
        raise FileFormatError(error.reason) from error


def _parse_station(station: JsonObject, captured_at: datetime) -> Iterator[ParsedItem]:
    if station.get("Tipo Venta") == "R":
        raise RecordError("station does not sell to the public")
    station_id = parse_identifier(station.get("IDEESS"), "IDEESS")
    sign = clean_text(station.get("Rótulo")) or ""
    brand = BRAND_IN_SIGN.search(sign.upper())
    yield build_station(
        station_id,
        parse_position(station.get("Latitud"), station.get("Longitud (WGS84)"), BOUNDS),
        name=sign,
        operator=brand[0] if brand else sign,
        street=station.get("Dirección"),
        postcode=station.get("C.P."),
        city=station.get("Localidad") or station.get("Municipio"),
        opening_hours=convert_schedule(str(station.get("Horario"))),
    )
    for key, fuel_type in FUEL_TYPES.items():
        if station.get(key):
            yield build_price(station_id, fuel_type, station[key], captured_at)


@lru_cache(maxsize=2048)
def convert_schedule(schedule: str) -> str | None:
    """Convert `L-V: 07:00-14:00 y 16:00-21:00; S: 24H`. Other forms are unknown."""
    periods_by_weekday: dict[int, list[str]] = {}
    try:
        for rule in schedule.upper().split(";"):
            days, hours = (part.strip() for part in rule.split(":", 1))
            if not DAY_RANGE.fullmatch(days):
                return None
            first, last = WEEKDAY_LETTERS.index(days[0]), WEEKDAY_LETTERS.index(days[-1])
            periods = [_convert_period(period.strip()) for period in hours.split("Y")]
            for offset in range((last - first) % 7 + 1):
                periods_by_weekday[(first + offset) % 7] = periods
    except ValueError:
        return None
    # Hundreds of stations fill in Monday alone, which does not mean that they close for six days.
    return build_weekly_expression(periods_by_weekday) if len(periods_by_weekday) > 1 else None


def _convert_period(period: str) -> str:
    if period == "24H":
        return WHOLE_DAY
    opens_at, closes_at = period.split("-")
    return format_period(opens_at, closes_at)
