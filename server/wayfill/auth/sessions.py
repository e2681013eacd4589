"""Session tokens: signed JWTs that are valid while their row in `sessions` exists."""

from datetime import datetime, timedelta
from http import HTTPStatus
from typing import NamedTuple
from uuid import UUID, uuid4

import jwt
from pydantic import SecretStr
from sqlalchemy import delete, insert, select
from sqlalchemy.ext.asyncio import AsyncConnection

from wayfill.auth.models import SessionRow
from wayfill.errors import ApiError
from wayfill.live.events import publish_account_change

SESSION_LIFETIME = timedelta(days=365)
ALGORITHM = "HS256"
AUDIENCE = "wayfill-session"


class Session(NamedTuple):
    id: UUID
    user_id: UUID


class UnauthorizedError(ApiError):
    def __init__(self) -> None:
        super().__init__(
            HTTPStatus.UNAUTHORIZED,
            "UNAUTHORIZED",
            "The bearer token is missing, invalid, expired or revoked",
            headers={"WWW-Authenticate": "Bearer"},
        )


def load_signing_key(secret_key: SecretStr) -> jwt.Key:
    return jwt.Key.from_secret(secret_key.get_secret_value(), ALGORITHM)


async def create_session_token(
    connection: AsyncConnection, secret_key: SecretStr, user_id: UUID, now: datetime
) -> str:
    session_id = uuid4()
    expires_at = now + SESSION_LIFETIME
    await connection.execute(
        insert(SessionRow).values(
            id=session_id, user_id=user_id, created_at=now, expires_at=expires_at
        )
    )
    claims = {"sub": str(user_id), "jti": str(session_id), "aud": AUDIENCE, "exp": expires_at}
    return jwt.encode(claims, load_signing_key(secret_key), ALGORITHM)


async def find_session(
    connection: AsyncConnection, secret_key: SecretStr, token: str, now: datetime
) -> Session | None:
    try:
        claims = jwt.decode(
            token,
            load_signing_key(secret_key),
            [ALGORITHM],
            audience=AUDIENCE,
            # PyJWT reads the system clock; the query below checks the expiry against `now`.
            options={"verify_exp": False, "require": ["jti"]},
        )
    except jwt.InvalidTokenError:
        return None
    session_id = UUID(claims["jti"])
    user_id = await connection.scalar(
        select(SessionRow.user_id).where(SessionRow.id == session_id, SessionRow.expires_at > now)
    )
    return None if user_id is None else Session(session_id, user_id)


async def revoke_session(connection: AsyncConnection, session: Session) -> None:
    await connection.execute(delete(SessionRow).where(SessionRow.id == session.id))
    await publish_account_change(connection, str(session.user_id))
