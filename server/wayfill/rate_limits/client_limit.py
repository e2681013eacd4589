"""The limit on all of a client's requests."""

from collections import Counter
from datetime import datetime, timedelta
from typing import cast

from fastapi.requests import HTTPConnection
from sqlalchemy.ext.asyncio import AsyncEngine

from wayfill.dependencies import get_client_address, get_current_time, get_engine, open_connection
from wayfill.rate_limits.service import RateLimit, RateLimitError, enforce_rate_limit

WINDOW = timedelta(minutes=1)

# Requests are added to the shared counter in batches, which spares most of them a database write.
# Each API process can therefore let a client exceed the limit by less than one batch.
BATCH_SIZE = 20


class ClientRateLimiter:
    def __init__(self, requests_per_minute: int, now: datetime) -> None:
        self._limit = RateLimit("client", requests_per_minute, WINDOW)
        self._unreported_counts: Counter[str] = Counter()
        self._cleared_at = now

    async def count_request(self, engine: AsyncEngine, client_address: str, now: datetime) -> None:
        if now - self._cleared_at >= WINDOW:
            self._unreported_counts.clear()
            self._cleared_at = now
        self._unreported_counts[client_address] += 1
        if self._unreported_counts[client_address] < BATCH_SIZE:
            return
        request_count = self._unreported_counts.pop(client_address)
        try:
            async with open_connection(engine) as connection:
                await enforce_rate_limit(
                    connection, self._limit, client_address, now, request_count
                )
        except RateLimitError:
            # A full batch makes the client's next request consult the shared counter too.
            self._unreported_counts[client_address] = BATCH_SIZE - 1
            raise


async def limit_client_rate(request: HTTPConnection) -> None:
    limiter = cast(ClientRateLimiter | None, request.app.state.client_rate_limiter)
    if limiter is not None:
        await limiter.count_request(
            await get_engine(request),
            await get_client_address(request),
            await get_current_time(request),
        )
