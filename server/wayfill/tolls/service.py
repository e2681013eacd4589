"""Loads and replaces the toll tariffs."""

import csv
from collections.abc import Mapping, Sequence
from functools import cache
from importlib.resources import files

from sqlalchemy import Connection, delete, insert, select
from sqlalchemy.ext.asyncio import AsyncConnection

from wayfill.tolls.models import TollTariff
from wayfill.tolls.tariffs import Tariff

SELECT_TARIFFS = select(TollTariff.__table__)


def parse_tariff_row(row: Mapping[str, str]) -> Tariff:
    """Validate a CSV row, in which an empty cell stands for the field's default."""
    return Tariff.model_validate({column: cell for column, cell in row.items() if cell})


@cache
def read_default_tariffs() -> tuple[Tariff, ...]:
    text = files("wayfill.tolls").joinpath("default_tariffs.csv").read_text(encoding="utf-8")
    return tuple(map(parse_tariff_row, csv.DictReader(text.splitlines())))


async def load_tariffs(connection: AsyncConnection) -> Sequence[Tariff]:
    """Return the operator's tariffs, or the packaged defaults if there are none."""
    rows = await connection.execute(SELECT_TARIFFS)
    return [Tariff.model_validate(row) for row in rows] or read_default_tariffs()


def replace_tariffs(connection: Connection, tariffs: Sequence[Tariff]) -> None:
    """Replace the whole table; the caller commits. No tariffs restore the defaults."""
    connection.execute(delete(TollTariff))
    if tariffs:
        connection.execute(insert(TollTariff), [tariff.model_dump() for tariff in tariffs])
