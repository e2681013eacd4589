"""Temporary tables that receive a parser's records through COPY."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from datetime import date, datetime
from enum import Enum
from types import NoneType, UnionType
from typing import Any, cast, get_args, get_origin, get_type_hints

import psycopg
from sqlalchemy import Connection, text

from wayfill.feeds.errors import FeedError
from wayfill.feeds.records import Record

_SQL_TYPES: dict[type, str] = {
    str: "text",
    bool: "boolean",
    int: "bigint",
    float: "double precision",
    bytes: "bytea",
    date: "date",
    datetime: "timestamptz",
}


@dataclass(frozen=True)
class StagingTable:
    """A temporary table with one column per field of the NamedTuple `record_type`.

    Fields are str, bool, int, float, bytes, date, datetime, a StrEnum whose names equal its
    values, or a list of these, each optionally None. JSON is staged as str and geometry as WKB.
    The extra column `record_number` holds the order in the input.
    """

    name: str
    record_type: type[Record]
    label: str
    """Plural noun for the report, such as "fuel stations"."""
    unique_columns: tuple[str, ...] = ()
    """Of several records with equal values, the last is kept and the others are rejected."""

    def get_column_types(self) -> dict[str, str]:
        hints = get_type_hints(self.record_type)
        return {name: _get_sql_type(hint) for name, hint in hints.items()}


def _get_sql_type(hint: Any) -> str:  # noqa: ANN401
    if isinstance(hint, UnionType):
        (value_type,) = (member for member in get_args(hint) if member is not NoneType)
        return _get_sql_type(value_type)
    if get_origin(hint) is list:
        return f"{_get_sql_type(get_args(hint)[0])}[]"
    return "text" if issubclass(hint, Enum) else _SQL_TYPES[hint]


def create_staging_table(connection: Connection, table: StagingTable) -> None:
    columns = ", ".join(f'"{name}" {kind}' for name, kind in table.get_column_types().items())
    connection.execute(
        text(
            f"CREATE TEMPORARY TABLE {table.name} "
            f"({columns}, record_number bigint GENERATED ALWAYS AS IDENTITY (CACHE 1000))"
        )
    )


def copy_records(connection: Connection, table: StagingTable, records: Iterable[Record]) -> None:
    columns = ", ".join(f'"{name}"' for name in table.get_column_types())
    driver = cast("psycopg.Connection", connection.connection.driver_connection)
    try:
        with (
            driver.cursor() as cursor,
            cursor.copy(f"COPY {table.name} ({columns}) FROM STDIN") as copy,
        ):
            for record in records:
                copy.write_row(record)
    except (psycopg.DataError, UnicodeEncodeError) as error:
        raise FeedError(f"one of the {table.label} has an invalid value: {error}") from error


def delete_duplicates(connection: Connection, table: StagingTable) -> int:
    """Enforce `table.unique_columns` and return the number of deleted rows."""
    if not table.unique_columns:
        return 0
    key = ", ".join(f'"{name}"' for name in table.unique_columns)
    return connection.execute(
        text(f"""
            DELETE FROM {table.name} WHERE record_number IN (
                SELECT unnest(trim_array(array_agg(record_number ORDER BY record_number), 1))
                FROM {table.name} GROUP BY {key} HAVING count(*) > 1
            )
        """)
    ).rowcount


def drop_staging_tables(connection: Connection, tables: Sequence[StagingTable]) -> None:
    connection.execute(text(f"DROP TABLE {', '.join(table.name for table in tables)}"))
