"""The API's single error shape, and the handlers that map exceptions to it."""

import logging
from collections.abc import Mapping
from http import HTTPStatus

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import DBAPIError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

from wayfill.schemas import ApiModel

logger = logging.getLogger(__name__)

# SQLSTATE classes: connection exception, insufficient resources, operator intervention.
UNAVAILABLE_SQLSTATE_CLASSES = ("08", "53", "57")

# Codes of the errors that FastAPI and middleware raise as `HTTPException`.
HTTP_ERROR_CODES = {
    HTTPStatus.UNAUTHORIZED: "UNAUTHORIZED",
    HTTPStatus.NOT_FOUND: "NOT_FOUND",
    HTTPStatus.METHOD_NOT_ALLOWED: "METHOD_NOT_ALLOWED",
    HTTPStatus.REQUEST_ENTITY_TOO_LARGE: "BODY_TOO_LARGE",
}


class ErrorResponse(ApiModel):
    code: str
    message: str
    parameter: str | None


class ApiError(Exception):
    """An error for the client. `code` is stable, and the app translates it."""

    def __init__(
        self,
        status: HTTPStatus,
        code: str,
        message: str,
        *,
        parameter: str | None = None,
        headers: Mapping[str, str] | None = None,
    ) -> None:
        super().__init__(message)
        self.status = status
        self.body = ErrorResponse(code=code, message=message, parameter=parameter)
        self.headers = headers

    def build_response(self) -> JSONResponse:
        return JSONResponse(self.body.model_dump(), self.status, self.headers)


class InvalidParameterError(ApiError):
    def __init__(self, parameter: str, reason: str) -> None:
        super().__init__(
            HTTPStatus.UNPROCESSABLE_ENTITY,
            "INVALID_PARAMETER",
            f"{parameter}: {reason}",
            parameter=parameter,
        )


class NotFoundError(ApiError):
    def __init__(self, message: str) -> None:
        super().__init__(HTTPStatus.NOT_FOUND, "NOT_FOUND", message)


class DatabaseUnavailableError(ApiError):
    def __init__(self) -> None:
        super().__init__(
            HTTPStatus.SERVICE_UNAVAILABLE, "DATABASE_UNAVAILABLE", "The database is unavailable"
        )


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_request: Request, error: ApiError) -> JSONResponse:
        return error.build_response()

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(
        _request: Request, error: RequestValidationError
    ) -> JSONResponse:
        detail = error.errors()[0]
        origin, *path = detail["loc"]
        parameter = ".".join(map(str, path)) if path else origin
        return InvalidParameterError(parameter, detail["msg"]).build_response()

    @app.exception_handler(HTTPException)
    async def handle_http_error(_request: Request, error: HTTPException) -> JSONResponse:
        status = HTTPStatus(error.status_code)
        code = HTTP_ERROR_CODES.get(status, "BAD_REQUEST")
        return ApiError(status, code, error.detail, headers=error.headers).build_response()

    @app.exception_handler(PoolTimeoutError)
    async def handle_pool_timeout(_request: Request, _error: PoolTimeoutError) -> JSONResponse:
        logger.warning("Timed out waiting for a pooled database connection")
        return DatabaseUnavailableError().build_response()

    @app.exception_handler(DBAPIError)
    async def handle_database_error(_request: Request, error: DBAPIError) -> JSONResponse:
        sqlstate = getattr(error.orig, "sqlstate", None) or ""
        if not (error.connection_invalidated or sqlstate.startswith(UNAVAILABLE_SQLSTATE_CLASSES)):
            raise error
        logger.warning("The database is unavailable: sqlstate=%s", sqlstate)
        return DatabaseUnavailableError().build_response()

    @app.exception_handler(Exception)
    async def handle_unexpected_error(_request: Request, _error: Exception) -> JSONResponse:
        return ApiError(
            HTTPStatus.INTERNAL_SERVER_ERROR, "INTERNAL_ERROR", "Unexpected server error"
        ).build_response()
