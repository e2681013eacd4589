"""`toll-tariffs`: prices per kilometre, per section and per vignette."""

from collections.abc import Iterator
from datetime import date
from functools import partial
from typing import NamedTuple

from pydantic import field_validator

from wayfill.feeds.cells import LatitudeCell, LongitudeCell, parse_amount, parse_date
from wayfill.feeds.context import ImportContext
from wayfill.feeds.formats import FeedFormat, ImportTarget
from wayfill.feeds.readers.spreadsheet import parse_spreadsheet
from wayfill.feeds.staged_rows import reject_repeated_rows, replace_rows
from wayfill.feeds.staging import StagingTable
from wayfill.tolls.service import read_default_tariffs, replace_tariffs
from wayfill.tolls.tariffs import Tariff, VehicleClass

# As in `TariffTable`, a name distinguishes sections only.
_ITEM_SQL = "country, kind, vehicle_class, CASE kind WHEN 'SECTION' THEN name ELSE '' END"
_KEY_SQL = f"{_ITEM_SQL}, coalesce(valid_from, '-infinity')"


class TariffColumns(Tariff):
    """Converts the cells; the rules are those of `Tariff`."""

    lat: LatitudeCell | None = None
    lng: LongitudeCell | None = None

    @field_validator("country", "kind", "vehicle_class", "currency", mode="before")
    @classmethod
    def convert_code(cls, cell: str) -> str:
        return cell.upper()

    @field_validator("price", "units_per_eur", "validity_days", "radius_m", mode="before")
    @classmethod
    def convert_amount(cls, cell: str) -> float:
        return parse_amount(cell)

    @field_validator("valid_from", mode="before")
    @classmethod
    def convert_date(cls, cell: str) -> date:
        return parse_date(cell)


class TariffRecord(NamedTuple):
    row_number: int
    country: str
    kind: str
    vehicle_class: VehicleClass
    name: str | None
    price: float | None
    currency: str
    units_per_eur: float
    validity_days: int | None
    lat: float | None
    lng: float | None
    radius_m: int | None
    valid_from: date | None
    source: str | None


STAGED_TARIFFS = StagingTable("staged_toll_tariffs", TariffRecord, "toll tariffs")


def _build_records(row: TariffColumns, row_number: int) -> Iterator[TariffRecord]:
    yield TariffRecord(row_number, **dict(row))


def _check_tariffs(context: ImportContext) -> None:
    reject_repeated_rows(
        context, STAGED_TARIFFS, "country", "kind", "vehicle_class", "valid_from", key_sql=_KEY_SQL
    )


def _merge_tariffs(context: ImportContext) -> None:
    # The defaults apply only while the table is empty, so the first import starts from a copy.
    if not context.execute("SELECT EXISTS (SELECT FROM toll_tariffs)").scalar_one():
        replace_tariffs(context.connection, read_default_tariffs())
    # An undated tariff applies now, but would lose to a stored one that has started.
    context.execute(f"""
        DELETE FROM toll_tariffs WHERE valid_from <= :now AND ({_ITEM_SQL}) IN (
            SELECT {_ITEM_SQL} FROM staged_toll_tariffs WHERE valid_from IS NULL
        )
    """)
    replace_rows(context, "toll_tariffs", STAGED_TARIFFS, _KEY_SQL)


TOLL_TARIFFS_FORMAT = FeedFormat(
    name="toll-tariffs",
    attribution="",
    parse=partial(parse_spreadsheet, row_model=TariffColumns, build_records=_build_records),
    targets=(ImportTarget("toll_tariffs", (STAGED_TARIFFS,), _merge_tariffs, _check_tariffs),),
)
