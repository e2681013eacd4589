"""The Bundesnetzagentur's register: one CSV row per device, with up to six charge points."""

import re
from collections.abc import Iterator
from datetime import datetime
from functools import partial
from typing import BinaryIO
from zoneinfo import ZoneInfo

from wayfill.chargers.models import StoredChargePoint
from wayfill.chargers.operators import build_operator_key
from wayfill.chargers.parsers.weekly_hours import format_weekly_hours
from wayfill.chargers.records import (
    ChargerRow,
    build_charge_point,
    build_charger_row,
    build_connector,
    parse_numeric_id,
)
from wayfill.chargers.vocabulary import ConnectorStatus, PaymentMethod, PlugType
from wayfill.feeds.errors import RecordError
from wayfill.feeds.fields import (
    clean_text,
    parse_number,
    parse_position,
)
from wayfill.feeds.readers.csv import CsvLayout, CsvRow, parse_csv
from wayfill.feeds.records import ParsedItem
from wayfill.opening_hours.expressions import ALWAYS_OPEN
from wayfill.schemas import BoundingBox

GERMANY = BoundingBox(west=5.8, south=47.2, east=15.1, north=55.1)
TIME_ZONE = ZoneInfo("Europe/Berlin")
TITLE_ROWS_BYTES = 4096
POINT_NUMBERS = range(1, 7)
LAYOUT = CsvLayout(
    required_columns=(
        "ladeeinrichtungs-id", "betreiber", "status", "strasse", "hausnummer", "postleitzahl",
        "ort", "breitengrad", "längengrad", "bezahlsysteme", "steckertypen1",
        "nennleistung stecker1",
    )
)  # fmt: skip
STATUSES = {"in betrieb": ConnectorStatus.UNKNOWN, "in wartung": ConnectorStatus.OUT_OF_ORDER}
# The first keyword that a plug's name contains decides.
PLUG_TYPES_BY_KEYWORD = {
    "ccs": PlugType.CCS,
    "combo": PlugType.CCS,
    "chademo": PlugType.CHADEMO,
    "tesla": PlugType.TESLA,
    "typ 2": PlugType.TYPE_2,
    "typ 1": PlugType.TYPE_1,
    "schuko": PlugType.DOMESTIC,
    "cee": PlugType.CEE,
}
PAYMENT_METHODS_BY_KEYWORD = {
    "kreditkarte": PaymentMethod.CREDIT_CARD,
    "debitkarte": PaymentMethod.DEBIT_CARD,
    "rfid": PaymentMethod.RFID_CARD,
    "onlinezahlung": PaymentMethod.APP,
    "plug & charge": PaymentMethod.PLUG_AND_CHARGE,
    "bargeld": PaymentMethod.CASH,
    "kostenlos": PaymentMethod.FREE,
}
WEEKDAY_INDEXES = {
    name: index
    for index, name in enumerate(
        ("montag", "dienstag", "mittwoch", "donnerstag", "freitag", "samstag", "sonntag")
    )
}

_EDITION_DATE = re.compile(rb"Aktualisierung vom:? *(\d\d\.\d\d\.\d{4})", re.IGNORECASE)


def parse_bnetza(streams: Iterator[BinaryIO]) -> Iterator[ParsedItem]:
    for stream in streams:
        yield from parse_csv(stream, LAYOUT, partial(_parse_row, _read_edition_date(stream)))


def _read_edition_date(stream: BinaryIO) -> datetime | None:
    match = _EDITION_DATE.search(stream.read(TITLE_ROWS_BYTES))
    stream.seek(0)
    if match is None:
        return None
    try:
        return datetime.strptime(match[1].decode(), "%d.%m.%Y").replace(tzinfo=TIME_ZONE)
    except ValueError:
        return None


def _parse_row(edition_date: datetime | None, row: CsvRow) -> Iterator[ChargerRow]:
    status = STATUSES.get(row["status"].strip().lower())
    # The register writes 0 for a missing house number.
    street = clean_text(f"{row['strasse']} {row['hausnummer'].strip().lstrip('0')}")
    payment_systems = row["bezahlsysteme"].lower()
    yield build_charger_row(
        record_id=parse_numeric_id(row["ladeeinrichtungs-id"], "ladeeinrichtungs-id"),
        site_key=f"{build_operator_key(row['betreiber'])}|{(street or '').lower()}",
        position=parse_position(row["breitengrad"], row["längengrad"], GERMANY),
        hidden_reason="not in operation" if status is None else None,
        name=row.get("anzeigename (karte)"),
        operator=row["betreiber"],
        street=street,
        postcode=_restore_postcode(row["postleitzahl"].strip()),
        city=row["ort"],
        opening_hours=_format_opening_hours(row),
        payment_methods=[
            method for word, method in PAYMENT_METHODS_BY_KEYWORD.items() if word in payment_systems
        ],
        charge_points=_parse_points(row, status or ConnectorStatus.UNKNOWN, edition_date),
        updated_at=edition_date,
    )


def _restore_postcode(postcode: str) -> str:
    """Undo a spreadsheet's number format: a dropped zero, digit grouping or a decimal."""
    digits = re.sub(r"[.,]0$|[.,\s]", "", postcode)
    return digits.zfill(5) if digits.isdecimal() else postcode


def _split_cell(row: CsvRow, column: str) -> list[str]:
    cell = row.get(column, "").strip().lower()
    return [value.strip() for value in cell.split(";")] if cell else []


def _format_opening_hours(row: CsvRow) -> str | None:
    if row.get("öffnungszeiten", "").strip() in {"247", ALWAYS_OPEN}:
        return ALWAYS_OPEN
    weekdays = _split_cell(row, "öffnungszeiten: wochentage")
    periods = _split_cell(row, "öffnungszeiten: tageszeiten")
    if len(weekdays) != len(periods):
        return None
    return format_weekly_hours(zip(map(WEEKDAY_INDEXES.get, weekdays), periods, strict=True))


def _parse_points(
    row: CsvRow, status: ConnectorStatus, edition_date: datetime | None
) -> Iterator[StoredChargePoint]:
    for number in POINT_NUMBERS:
        plug_names = _split_cell(row, f"steckertypen{number}")
        if plug_names:
            powers = _parse_powers(row, f"nennleistung stecker{number}", len(plug_names))
            connectors = [
                build_connector(_find_plug_type(name), power_kw)
                for name, power_kw in zip(plug_names, powers, strict=True)
                if name
            ]
            yield build_charge_point(connectors, status=status, reported_at=edition_date)


def _parse_powers(row: CsvRow, column: str, plug_count: int) -> list[float | None]:
    """Return one power per plug. A cell has one for each plug, one for all, or none."""
    powers = [parse_number(value, column) if value else None for value in _split_cell(row, column)]
    if len(powers) <= 1:
        return (powers or [None]) * plug_count
    if len(powers) != plug_count:
        raise RecordError(f"{column} does not have one value per plug", row[column], column)
    return powers


def _find_plug_type(name: str) -> PlugType:
    matches = (plug for keyword, plug in PLUG_TYPES_BY_KEYWORD.items() if keyword in name)
    return next(matches, PlugType.OTHER)
