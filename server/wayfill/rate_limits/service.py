"""Fixed-window rate limits, counted in the database so that all API processes share them."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from hashlib import sha256
from http import HTTPStatus
from math import ceil

from sqlalchemy import Connection, case, delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncConnection

from wayfill.errors import ApiError
from wayfill.rate_limits.models import RateLimitCounter


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_requests: int
    window: timedelta


class RateLimitError(ApiError):
    def __init__(self, limit: RateLimit, retry_after: timedelta) -> None:
        super().__init__(
            HTTPStatus.TOO_MANY_REQUESTS,
            "RATE_LIMITED",
            f"More than {limit.max_requests} requests in {limit.window.total_seconds():.0f} s",
            headers={"Retry-After": str(ceil(retry_after.total_seconds()))},
        )


async def enforce_rate_limit(
    connection: AsyncConnection,
    limit: RateLimit,
    subject: str,
    now: datetime,
    request_count: int = 1,
) -> None:
    """Count requests of `subject` (a client or e-mail address) and raise 429 past `limit`.

    Call it outside a transaction: a rollback would undo the count.
    """
    is_expired = RateLimitCounter.expires_at <= now
    next_expiry = now + limit.window
    statement = (
        insert(RateLimitCounter)
        .values(
            key_hash=sha256(f"{limit.name}:{subject}".encode()).digest(),
            request_count=request_count,
            expires_at=next_expiry,
        )
        .on_conflict_do_update(
            index_elements=[RateLimitCounter.key_hash],
            set_={
                "request_count": case(
                    (is_expired, request_count),
                    else_=RateLimitCounter.request_count + request_count,
                ),
                "expires_at": case((is_expired, next_expiry), else_=RateLimitCounter.expires_at),
            },
        )
        .returning(RateLimitCounter.request_count, RateLimitCounter.expires_at)
    )
    total_count, expires_at = (await connection.execute(statement)).one()
    if total_count > limit.max_requests:
        raise RateLimitError(limit, expires_at - now)


def delete_expired_counters(connection: Connection, now: datetime) -> None:
    connection.execute(delete(RateLimitCounter).where(RateLimitCounter.expires_at <= now))
