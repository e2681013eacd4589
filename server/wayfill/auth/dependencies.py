from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from wayfill.auth.sessions import Session, UnauthorizedError, find_session
from wayfill.dependencies import CurrentTime, DatabaseConnection, Settings

BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


async def require_session(
    credentials: BearerCredentials,
    connection: DatabaseConnection,
    settings: Settings,
    now: CurrentTime,
) -> Session:
    if credentials is None:
        raise UnauthorizedError
    session = await find_session(connection, settings.secret_key, credentials.credentials, now)
    if session is None:
        raise UnauthorizedError
    return session


CurrentSession = Annotated[Session, Depends(require_session)]
