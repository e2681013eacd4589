"""`fuel-it`: the station register and the price list of Italy's ministry (MIMIT)."""

import re
from collections.abc import Iterator
from typing import BinaryIO
from zoneinfo import ZoneInfo

from wayfill.feeds.errors import RecordError
from wayfill.feeds.fields import parse_day_first_time, parse_position
from wayfill.feeds.names import get_operator_key, tidy_name
from wayfill.feeds.readers.csv import CsvLayout, CsvRow, parse_csv
from wayfill.feeds.records import ParsedItem
from wayfill.fuel.enums import FuelType
from wayfill.fuel.records import build_price, build_station
from wayfill.schemas import BoundingBox

TIME_ZONE = ZoneInfo("Europe/Rome")
BOUNDS = BoundingBox(west=6.5, south=35.4, east=18.6, north=47.2)
FUEL_TYPES = {
    "benzina": FuelType.E5,
    "gasolio": FuelType.DIESEL,
    "metano": FuelType.CNG,
    "gpl": FuelType.LPG,
}
STATION_KINDS = {"Stradale", "Autostradale", "Altro"}
UNBRANDED = "Pompe Bianche"
REPORTING_SERVICE_SUFFIX = "gestori.prezzibenzina.it"
TRAILING_POSTCODE = re.compile(r"(.*?)[\s,-]*\b(\d{5})\s*")


def _repair_station_row(cells: list[str]) -> list[str]:
    """Rejoin cells that an unescaped delimiter split; the kind and the row's ends are anchors."""
    cells = [cell for cell in cells if cell.strip() != REPORTING_SERVICE_SUFFIX]
    kind_index = next((index for index, cell in enumerate(cells) if cell in STATION_KINDS), 0)
    if not 3 <= kind_index <= len(cells) - 7:
        return cells
    company = " ".join(cells[1 : kind_index - 1])
    brand, kind, name = cells[kind_index - 1 : kind_index + 2]
    return [cells[0], company, brand, kind, name, " ".join(cells[kind_index + 2 : -4]), *cells[-4:]]


# The publisher writes quotation marks as literal text and escapes nothing.
STATION_LAYOUT = CsvLayout(
    ("idimpianto", "bandiera", "nome impianto", "indirizzo", "comune", "latitudine", "longitudine"),
    unquoted_delimiters="|;",
    repair_row=_repair_station_row,
)
PRICE_LAYOUT = CsvLayout(("idimpianto", "desccarburante", "prezzo", "isself", "dtcomu"))


def parse_italian_feed(streams: Iterator[BinaryIO]) -> Iterator[ParsedItem]:
    yield from parse_csv(next(streams), STATION_LAYOUT, _parse_station)
    for stream in streams:
        yield from parse_csv(stream, PRICE_LAYOUT, _parse_price)


def _parse_station_id(row: CsvRow) -> str:
    """Spreadsheets turn 3464 into "3.464" or "3464.0", which would be another station."""
    station_id = row["idimpianto"].strip()
    if not (station_id.isascii() and station_id.isdecimal() and len(station_id) < 20):
        raise RecordError("idimpianto is not a whole number", station_id, "idimpianto")
    return station_id


def _parse_station(row: CsvRow) -> Iterator[ParsedItem]:
    address = row["indirizzo"].replace('"', "")
    address_match = TRAILING_POSTCODE.fullmatch(address)
    street, postcode = address_match.groups() if address_match else (address, None)
    yield build_station(
        _parse_station_id(row),
        parse_position(row["latitudine"], row["longitudine"], BOUNDS),
        name=_build_name(
            tidy_name(row["bandiera"]), tidy_name(row["nome impianto"].replace('"', ""))
        ),
        operator=row["bandiera"],
        street=street,
        postcode=postcode,
        city=row["comune"],
    )


def _build_name(brand: str | None, site_name: str | None) -> str | None:
    """Put the brand first, because many site names are internal codes such as "AG021"."""
    if brand is None or site_name is None or brand == UNBRANDED:
        return site_name
    brand_words = {get_operator_key(word) for word in re.split(r"[\s-]", brand)}
    has_brand = not brand_words.isdisjoint(site_name.lower().split())
    return site_name if has_brand else f"{brand} {site_name}"


def _parse_price(row: CsvRow) -> Iterator[ParsedItem]:
    updated_at = parse_day_first_time(row["dtcomu"], "dtcomu", TIME_ZONE)
    fuel_type = FUEL_TYPES.get(row["desccarburante"].strip().lower())
    if fuel_type is None:
        return
    is_self_service = row["isself"].strip()
    if is_self_service not in ("0", "1"):
        raise RecordError("isself is not 0 or 1", is_self_service, "isself")
    yield build_price(
        _parse_station_id(row),
        fuel_type,
        row["prezzo"],
        updated_at,
        is_fallback=is_self_service == "0",
    )
