"""Admins are the signed-in users whose address is in the ADMIN_EMAILS setting."""

from http import HTTPStatus
from typing import Annotated

from fastapi import Depends

from wayfill.auth.dependencies import CurrentSession
from wayfill.auth.users import get_user
from wayfill.dependencies import DatabaseConnection, Settings
from wayfill.errors import ApiError


async def require_admin(
    session: CurrentSession, connection: DatabaseConnection, settings: Settings
) -> str:
    """Return the admin's e-mail address."""
    user = await get_user(connection, session.user_id)
    if user.email not in settings.admin_emails:
        raise ApiError(HTTPStatus.FORBIDDEN, "FORBIDDEN", "The account is not an admin")
    return user.email


AdminEmail = Annotated[str, Depends(require_admin)]
