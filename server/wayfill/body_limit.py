"""Refuses oversized request bodies before they are buffered."""

from collections.abc import Mapping
from http import HTTPStatus

from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

DEFAULT_MAX_BODY_BYTES = 1024 * 1024


class BodyLimitMiddleware:
    """Unlike Starlette's own limit, which answers in plain text, this keeps the error shape."""

    def __init__(self, app: ASGIApp, max_bytes_by_prefix: Mapping[str, int]) -> None:
        self._app = app
        self._max_bytes_by_prefix = max_bytes_by_prefix

    def _get_max_bytes(self, path: str) -> int:
        for prefix, max_bytes in self._max_bytes_by_prefix.items():
            if path.startswith(prefix):
                return max_bytes
        return DEFAULT_MAX_BODY_BYTES

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self._app(scope, receive, send)
            return
        received_bytes = 0

        def check_size(byte_count: int) -> None:
            max_bytes = self._get_max_bytes(scope["path"])
            if byte_count > max_bytes:
                raise HTTPException(
                    HTTPStatus.REQUEST_ENTITY_TOO_LARGE, f"The body exceeds {max_bytes} bytes"
                )

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            check_size(int(Headers(scope=scope).get("content-length", 0)))
            message = await receive()
            received_bytes += len(message.get("body", b""))
            check_size(received_bytes)
            return message

        await self._app(scope, receive_within_limit, send)
