"""Loads an extract's basemap features into the `dev` schema."""

import csv
from pathlib import Path

import psycopg

from dev.basemap.extraction import read_basemap_rows
from dev.cache import build_cached_directory, hash_files

PACKAGE_DIRECTORY = Path(__file__).parent
ROWS_FILE_NAME = "rows.csv"

CREATE_STAGING_TABLE = """
    CREATE TEMPORARY TABLE basemap_rows (
        layer text, kind text, min_zoom int, name text, ref text, population bigint,
        is_tunnel boolean, geometry geometry
    ) ON COMMIT DROP
"""


def load_basemap(connection: psycopg.Connection, extract_path: Path) -> None:
    """Replace dev.basemap_features with the features of `extract_path`."""
    rows_path = _extract_rows(extract_path)
    with connection.transaction(), connection.cursor() as cursor:
        cursor.execute(CREATE_STAGING_TABLE)
        with cursor.copy("COPY basemap_rows FROM STDIN (FORMAT csv)") as copy:
            copy.write(rows_path.read_bytes())
        cursor.execute((PACKAGE_DIRECTORY / "create_features.sql").read_bytes())


def _extract_rows(extract_path: Path) -> Path:
    def write_rows(output_directory: Path) -> None:
        with (output_directory / ROWS_FILE_NAME).open("w", encoding="utf-8", newline="") as file:
            csv.writer(file).writerows(read_basemap_rows(extract_path))

    source_paths = [PACKAGE_DIRECTORY / "classification.py", PACKAGE_DIRECTORY / "extraction.py"]
    digest = hash_files([extract_path, *source_paths])
    return build_cached_directory(f"basemap-{digest}", write_rows) / ROWS_FILE_NAME
