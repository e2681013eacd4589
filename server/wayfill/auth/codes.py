"""One-time sign-in codes."""

import hmac
import secrets
from datetime import datetime, timedelta
from http import HTTPStatus

from pydantic import SecretStr
from sqlalchemy import delete, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncConnection

from wayfill.auth.models import SignInCodeRow
from wayfill.auth.schemas import CODE_LENGTH
from wayfill.errors import ApiError

CODE_LIFETIME = timedelta(minutes=10)
MAX_ATTEMPTS = 5


class CodeExpiredError(ApiError):
    def __init__(self) -> None:
        message = "The code has expired, was used or is locked; request a new one"
        super().__init__(HTTPStatus.BAD_REQUEST, "CODE_EXPIRED", message, parameter="code")


class CodeIncorrectError(ApiError):
    def __init__(self) -> None:
        message = "The code is incorrect"
        super().__init__(HTTPStatus.BAD_REQUEST, "CODE_INCORRECT", message, parameter="code")


def hash_code(secret_key: SecretStr, email: str, code: str) -> bytes:
    # Keyed, because an unkeyed hash of six digits is reversed by trying all of them.
    key = secret_key.get_secret_value().encode()
    return hmac.digest(key, f"sign-in-code:{email}:{code}".encode(), "sha256")


async def issue_code(
    connection: AsyncConnection, secret_key: SecretStr, email: str, now: datetime
) -> str:
    code = str(secrets.randbelow(10**CODE_LENGTH)).zfill(CODE_LENGTH)
    values = {
        "code_hash": hash_code(secret_key, email, code),
        "attempt_count": 0,
        "expires_at": now + CODE_LIFETIME,
    }
    await connection.execute(
        insert(SignInCodeRow)
        .values(email=email, **values)
        .on_conflict_do_update(index_elements=[SignInCodeRow.email], set_=values)
    )
    return code


async def consume_code(
    connection: AsyncConnection, secret_key: SecretStr, email: str, code: str, now: datetime
) -> None:
    """Use up the code of `email`, or raise. `connection` must autocommit.

    One statement checks and counts the attempt before the comparison, so concurrent requests
    share `MAX_ATTEMPTS`.
    """
    attempt = await connection.execute(
        update(SignInCodeRow)
        .where(
            SignInCodeRow.email == email,
            SignInCodeRow.expires_at > now,
            SignInCodeRow.attempt_count < MAX_ATTEMPTS,
        )
        .values(attempt_count=SignInCodeRow.attempt_count + 1)
        .returning(SignInCodeRow.code_hash)
    )
    code_hash = attempt.scalar()
    if code_hash is None:
        raise CodeExpiredError
    if not hmac.compare_digest(code_hash, hash_code(secret_key, email, code)):
        raise CodeIncorrectError

    deleted_email = await connection.scalar(
        delete(SignInCodeRow)
        .where(SignInCodeRow.email == email, SignInCodeRow.code_hash == code_hash)
        .returning(SignInCodeRow.email)
    )
    if deleted_email is None:
        raise CodeExpiredError
