"""Prepares the development database and the disposable databases of end-to-end tests."""

import hashlib
import secrets
import sys
from collections.abc import Iterator, Sequence
from contextlib import contextmanager
from pathlib import Path

import psycopg
from psycopg import sql
from pydantic import PostgresDsn
from sqlalchemy import make_url
from sqlalchemy.exc import ArgumentError

from dev.basemap.loader import load_basemap
from dev.cache import SERVER_DIRECTORY, acquire_lock, hash_files
from dev.database import connect_to_server, migrate_database, replace_database_name
from dev.errors import SetupError
from dev.stack.regions import Region, Step
from wayfill.clock import get_system_time
from wayfill.database import build_libpq_url, create_batch_engine

# Database names are shared by every checkout that uses the same PostgreSQL server.
TEMPLATE_PREFIX = f"wayfill_template_{hashlib.sha256(bytes(SERVER_DIRECTORY)).hexdigest()[:8]}_"

START_POSITION_QUERY = """
    SELECT ST_Y(point), ST_X(point)
    FROM dev.basemap_features, ST_Transform(ST_PointOnSurface(geometry), 4326) AS point
    WHERE layer IN ('place', 'road')
    ORDER BY population DESC, min_zoom
    LIMIT 1
"""


def check_database_server(database_url: str) -> None:
    try:
        if not PostgresDsn(database_url).path:
            raise ValueError("the URL names no database")
        with connect_to_server(database_url) as server:
            query = "SELECT FROM pg_available_extensions WHERE name = 'postgis'"
            has_postgis = server.execute(query).rowcount == 1
    except (ArgumentError, ValueError, psycopg.ProgrammingError):
        raise SetupError(
            "DATABASE_URL is malformed: set it to postgresql://USER:PASSWORD@HOST:PORT/NAME."
        ) from None
    except psycopg.OperationalError as error:
        cause = str(error).splitlines()[0].rpartition("failed: ")[2]
        raise SetupError(
            f"Cannot connect to {make_url(database_url)} ({cause}): "
            "start PostgreSQL, or set DATABASE_URL to postgresql://USER:PASSWORD@HOST:PORT/NAME."
        ) from None
    if not has_postgis:
        raise SetupError("PostgreSQL lacks PostGIS: install the postgis package for its version.")


def prepare_database(database_url: str, region: Region) -> None:
    """Create and migrate the database, and load `region` unless it is loaded already."""
    name = make_url(database_url).database or ""
    with connect_to_server(database_url) as server:
        if not _has_database(server, name):
            _create_database(server, name)
    migrate_database(database_url)

    digest = hash_files([region.extract_path])
    with psycopg.connect(build_libpq_url(database_url), autocommit=True) as connection:
        connection.execute("CREATE SCHEMA IF NOT EXISTS dev")
        connection.execute("CREATE TABLE IF NOT EXISTS dev.regions (name text, digest text)")
        loaded_regions = connection.execute("SELECT name, digest FROM dev.regions").fetchall()
        if (region.name, digest) in loaded_regions:
            return
        if loaded_regions and loaded_regions[0][0] != region.name:
            raise SetupError(
                f"Database {name} holds the region {loaded_regions[0][0]}, not {region.name}: "
                "name another database in DATABASE_URL (it is created), or unset DATABASE_URL."
            )
        print(f"Loading the region {region.name} into {name}...", file=sys.stderr)
        load_basemap(connection, region.extract_path)
        run_steps(database_url, region.initial_steps)
        connection.execute("ANALYZE")
        connection.execute("DELETE FROM dev.regions")
        connection.execute("INSERT INTO dev.regions VALUES (%s, %s)", (region.name, digest))


def find_start_position(database_url: str) -> str:
    """Return "lat,lng" of the most populous place, or of a major road if there is none."""
    with psycopg.connect(build_libpq_url(database_url)) as connection:
        row = connection.execute(START_POSITION_QUERY).fetchone()
    if row is None:
        raise SetupError("The extract has no roads: set OSM_EXTRACT to another file.")
    return f"{row[0]:.5f},{row[1]:.5f}"


def run_steps(database_url: str, steps: Sequence[Step]) -> None:
    engine = create_batch_engine(database_url)
    try:
        for run_step in steps:
            with engine.begin() as connection:
                run_step(connection, get_system_time())
    finally:
        engine.dispose()


@contextmanager
def copy_template_database(server_url: str, region: Region) -> Iterator[str]:
    """Yield the URL of a new database that holds `region`, then drop it.

    The template is rebuilt when the extract or any server source file changes.
    """
    template_name = TEMPLATE_PREFIX + hash_files([region.extract_path, *_list_source_files()])
    name = f"wayfill_e2e_{secrets.token_hex(6)}"
    with acquire_lock(TEMPLATE_PREFIX), connect_to_server(server_url) as server:
        if not _has_database(server, template_name):
            query = "SELECT datname FROM pg_database WHERE starts_with(datname, %s)"
            for (stale_name,) in server.execute(query, (TEMPLATE_PREFIX,)).fetchall():
                _drop_database(server, stale_name)
            _create_database(server, template_name)
        prepare_database(replace_database_name(server_url, template_name), region)
        _create_database(server, name, template_name)
    try:
        yield replace_database_name(server_url, name)
    finally:
        with connect_to_server(server_url) as server:
            _drop_database(server, name)


def _list_source_files() -> list[Path]:
    return sorted(
        path
        for package in ("wayfill", "migrations", "dev")
        for path in (SERVER_DIRECTORY / package).rglob("*.*")
        if path.is_file() and path.suffix != ".pyc"
    )


def _has_database(server: psycopg.Connection, name: str) -> bool:
    return server.execute("SELECT FROM pg_database WHERE datname = %s", (name,)).rowcount == 1


def _create_database(server: psycopg.Connection, name: str, template: str = "template1") -> None:
    statement = sql.SQL("CREATE DATABASE {} TEMPLATE {}")
    try:
        server.execute(statement.format(sql.Identifier(name), sql.Identifier(template)))
    except psycopg.errors.InsufficientPrivilege:
        raise SetupError(
            f"Role {server.info.user} may not create database {name}: "
            "set DATABASE_URL to a superuser role, which the PostGIS extension also needs."
        ) from None


def _drop_database(server: psycopg.Connection, name: str) -> None:
    server.execute(sql.SQL("DROP DATABASE {} WITH (FORCE)").format(sql.Identifier(name)))
