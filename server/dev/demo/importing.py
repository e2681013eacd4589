"""Hands generated files to the real importers."""

import csv
import io
import tempfile
from collections.abc import Iterable, Mapping
from datetime import datetime
from pathlib import Path

from sqlalchemy import Connection

from dev.demo.extract import build_demo_extract
from wayfill.feeds.context import ImportOptions
from wayfill.feeds.importer import import_feed

DEMO_ATTRIBUTION = "Wayfill demo data"


def import_demo_file(
    connection: Connection, format_name: str, path: Path, now: datetime, *, is_partial: bool = False
) -> None:
    options = ImportOptions(
        now=now,
        source=f"demo-{format_name}",
        attribution=DEMO_ATTRIBUTION,
        is_demo=True,
        allow_mass_deletion=True,
        is_partial=is_partial,
    )
    import_feed(connection, format_name, [path], options)


def import_demo_text(
    connection: Connection,
    format_name: str,
    content: str,
    now: datetime,
    *,
    is_partial: bool = False,
) -> None:
    with tempfile.TemporaryDirectory(prefix="wayfill-demo-") as directory:
        path = Path(directory) / format_name
        path.write_text(content, encoding="utf-8")
        import_demo_file(connection, format_name, path, now, is_partial=is_partial)


def format_csv(rows: Iterable[Mapping[str, object]]) -> str:
    """Return `rows` as CSV, with the keys of the first row as the header."""
    row_list = list(rows)
    buffer = io.StringIO()
    writer = csv.DictWriter(buffer, fieldnames=list(row_list[0]))
    writer.writeheader()
    writer.writerows(row_list)
    return buffer.getvalue()


def load_extract(connection: Connection, now: datetime) -> None:
    import_demo_file(connection, "osm", build_demo_extract(), now)
