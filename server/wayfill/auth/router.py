from datetime import timedelta
from http import HTTPStatus

from fastapi import APIRouter

from wayfill.auth.codes import consume_code, issue_code
from wayfill.auth.dependencies import CurrentSession
from wayfill.auth.export import AccountExport, build_account_export
from wayfill.auth.mail import build_sign_in_mail, send_mail
from wayfill.auth.schemas import SignInCodeRequest, SignInRequest, SignInResponse, User
from wayfill.auth.sessions import create_session_token, revoke_session
from wayfill.auth.users import delete_user, get_or_create_user_id, get_user
from wayfill.dependencies import (
    ClientAddress,
    CurrentTime,
    DatabaseConnection,
    DatabaseEngine,
    Settings,
    open_connection,
)
from wayfill.rate_limits.service import RateLimit, enforce_rate_limit
from wayfill.settings import ApiSettings

router = APIRouter(tags=["accounts"])

CODE_LIMITS_PER_ADDRESS = (
    RateLimit("sign-in-codes-short", max_requests=5, window=timedelta(minutes=15)),
    RateLimit("sign-in-codes-daily", max_requests=20, window=timedelta(days=1)),
)


def build_client_limit(settings: ApiSettings) -> RateLimit:
    max_requests = settings.sign_in_requests_per_client_per_hour
    return RateLimit("sign-in-client", max_requests, window=timedelta(hours=1))


@router.post("/auth/code", status_code=HTTPStatus.NO_CONTENT)
async def send_sign_in_code(
    request: SignInCodeRequest,
    engine: DatabaseEngine,
    settings: Settings,
    client_address: ClientAddress,
    now: CurrentTime,
) -> None:
    """Mail a one-time code. The answer is the same whether or not the account exists."""
    async with open_connection(engine) as connection:
        await enforce_rate_limit(connection, build_client_limit(settings), client_address, now)
        for limit in CODE_LIMITS_PER_ADDRESS:
            await enforce_rate_limit(connection, limit, request.email, now)
        code = await issue_code(connection, settings.secret_key, request.email, now)
    message = build_sign_in_mail(settings.mail_from, request.email, code, request.language, now)
    await send_mail(settings, message)


@router.post("/auth/verify")
async def sign_in(
    request: SignInRequest,
    connection: DatabaseConnection,
    settings: Settings,
    client_address: ClientAddress,
    now: CurrentTime,
) -> SignInResponse:
    """Exchange a code for a session token. The first sign-in creates the account."""
    await enforce_rate_limit(connection, build_client_limit(settings), client_address, now)
    await consume_code(connection, settings.secret_key, request.email, request.code, now)
    user_id = await get_or_create_user_id(connection, request.email, now)
    return SignInResponse(
        token=await create_session_token(connection, settings.secret_key, user_id, now),
        user=await get_user(connection, user_id),
    )


@router.post("/auth/sign-out", status_code=HTTPStatus.NO_CONTENT)
async def sign_out(session: CurrentSession, connection: DatabaseConnection) -> None:
    await revoke_session(connection, session)


@router.get("/account")
async def get_account(session: CurrentSession, connection: DatabaseConnection) -> User:
    return await get_user(connection, session.user_id)


@router.get("/account/export")
async def export_account(
    session: CurrentSession, connection: DatabaseConnection, now: CurrentTime
) -> AccountExport:
    return await build_account_export(connection, session.user_id, now)


@router.delete("/account", status_code=HTTPStatus.NO_CONTENT)
async def delete_account(session: CurrentSession, connection: DatabaseConnection) -> None:
    await delete_user(connection, session.user_id)
