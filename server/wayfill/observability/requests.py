"""Logs and measures each request by its route template.

URLs are never recorded: query strings and tile paths hold users' positions.
"""

import logging
from http import HTTPMethod, HTTPStatus
from time import perf_counter

from prometheus_client import Histogram
from starlette.types import ASGIApp, Message, Receive, Scope, Send

logger = logging.getLogger(__name__)

REQUEST_DURATION = Histogram(
    "wayfill_request_duration_seconds", "Duration of HTTP requests", ["method", "route", "status"]
)


def record_request(scope: Scope, status: int, duration_s: float) -> None:
    # Labels come from closed sets, because each distinct value is a new time series.
    route = scope["route"].path if "route" in scope else "unmatched"
    method = scope["method"] if scope["method"] in HTTPMethod else "OTHER"
    REQUEST_DURATION.labels(method, route, status).observe(duration_s)
    fields = {"method": method, "route": route, "status": status, "ms": round(duration_s * 1000, 1)}
    logger.info("request", extra={"fields": fields})


class RequestRecorderMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self._app(scope, receive, send)
            return
        status = HTTPStatus.INTERNAL_SERVER_ERROR.value
        start_time = perf_counter()

        async def send_and_read_status(message: Message) -> None:
            nonlocal status
            if message["type"] == "http.response.start":
                status = int(message["status"])
            await send(message)

        try:
            await self._app(scope, receive, send_and_read_status)
        finally:
            record_request(scope, status, perf_counter() - start_time)
