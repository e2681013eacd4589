"""Annotated FastAPI dependencies that all routers share.

They are coroutines because FastAPI runs plain functions in a thread pool.
"""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from datetime import datetime
from typing import Annotated, cast

import asyncpg
from fastapi import Depends
from fastapi.requests import HTTPConnection
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncEngine

from wayfill.clock import Clock
from wayfill.errors import DatabaseUnavailableError
from wayfill.settings import ApiSettings


async def get_settings(request: HTTPConnection) -> ApiSettings:
    return cast(ApiSettings, request.app.state.settings)


async def get_current_time(request: HTTPConnection) -> datetime:
    return cast(Clock, request.app.state.clock)()


async def get_engine(request: HTTPConnection) -> AsyncEngine:
    return cast(AsyncEngine, request.app.state.engine)


async def get_client_address(request: HTTPConnection) -> str:
    return request.client.host if request.client else "unknown"


Settings = Annotated[ApiSettings, Depends(get_settings)]
CurrentTime = Annotated[datetime, Depends(get_current_time)]
DatabaseEngine = Annotated[AsyncEngine, Depends(get_engine)]
ClientAddress = Annotated[str, Depends(get_client_address)]


@asynccontextmanager
async def open_connection(engine: AsyncEngine) -> AsyncIterator[AsyncConnection]:
    """Check out an autocommit connection.

    Handlers that also wait for another service use this directly, so that they hold no connection
    while they wait.
    """
    try:
        connection = await engine.connect()
    except (OSError, asyncpg.PostgresError) as error:
        raise DatabaseUnavailableError from error
    try:
        yield connection
    finally:
        await connection.close()


@asynccontextmanager
async def begin_transaction(connection: AsyncConnection) -> AsyncIterator[AsyncConnection]:
    """Run a block atomically on an autocommit connection."""
    # SQLAlchemy refuses to change the isolation level after an autocommit statement until this.
    await connection.commit()
    await connection.execution_options(isolation_level="READ COMMITTED")
    try:
        async with connection.begin():
            yield connection
    finally:
        if not connection.invalidated:
            await connection.execution_options(isolation_level="AUTOCOMMIT")


async def get_connection(engine: DatabaseEngine) -> AsyncIterator[AsyncConnection]:
    async with open_connection(engine) as connection:
        yield connection


# One per request, shared by its dependencies and released before the response is sent.
DatabaseConnection = Annotated[AsyncConnection, Depends(get_connection, scope="function")]
