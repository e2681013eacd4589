"""The declarative base and the two engines: asyncpg for the API, psycopg for batch work."""

from datetime import datetime
from typing import Any, ClassVar

import orjson
from pydantic import PostgresDsn
from sqlalchemy import URL, DateTime, Engine, MetaData, Text, create_engine, make_url
from sqlalchemy.ext.asyncio import AsyncEngine, create_async_engine
from sqlalchemy.orm import DeclarativeBase

CONNECT_TIMEOUT_S = 3
API_STATEMENT_TIMEOUT_MS = 10_000


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {datetime: DateTime(timezone=True), str: Text}


def build_driver_url(database_url: PostgresDsn | str, driver: str) -> URL:
    return make_url(str(database_url)).set(drivername=f"postgresql+{driver}")


def build_libpq_url(database_url: PostgresDsn | str) -> str:
    """Return `database_url` in the form that asyncpg and psycopg accept without SQLAlchemy."""
    url = make_url(str(database_url)).set(drivername="postgresql")
    return url.render_as_string(hide_password=False)


def create_batch_engine(database_url: PostgresDsn | str) -> Engine:
    """Create the synchronous engine of imports, jobs and migrations."""
    return create_engine(
        build_driver_url(database_url, "psycopg"),
        connect_args={"connect_timeout": CONNECT_TIMEOUT_S, "options": "-c jit=off"},
        pool_pre_ping=True,
        hide_parameters=True,
    )


def create_api_engine(database_url: PostgresDsn | str, pool_size: int) -> AsyncEngine:
    """Create the engine of request handlers. Its connections autocommit by default."""
    return create_async_engine(
        "postgresql+asyncpg://",
        connect_args={
            # asyncpg reads libpq parameters such as sslmode only from a DSN.
            "dsn": build_libpq_url(database_url),
            "timeout": CONNECT_TIMEOUT_S,
            "server_settings": {
                # JIT compilation takes longer than the short PostGIS queries that trigger it.
                "jit": "off",
                "statement_timeout": str(API_STATEMENT_TIMEOUT_MS),
            },
        },
        isolation_level="AUTOCOMMIT",
        pool_size=pool_size,
        max_overflow=0,
        pool_timeout=5,
        json_deserializer=orjson.loads,
        # Bound parameters hold users' positions, which must not reach logged exceptions.
        hide_parameters=True,
    )
