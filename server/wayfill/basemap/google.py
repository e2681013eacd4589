"""The basemap from Google's Map Tiles API. The key never leaves the server."""

import asyncio
import logging
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from http import HTTPStatus
from typing import Any

import httpx

from wayfill.basemap.google_styles import BACKGROUND_COLORS, STYLE_RULES
from wayfill.basemap.provider import MapAppearance, Tile, TileAddress
from wayfill.clock import Clock
from wayfill.errors import ApiError, NotFoundError
from wayfill.schemas import BoundingBox, Language

logger = logging.getLogger(__name__)

# httpx logs request URLs at INFO level, and Google's contain the key.
logging.getLogger("httpx").setLevel(logging.WARNING)

GOOGLE_TILES_URL = "https://tile.googleapis.com"
REQUEST_TIMEOUT_S = 5
SESSION_RENEWAL_MARGIN = timedelta(hours=1)
MIN_BACKOFF = timedelta(seconds=1)
MAX_BACKOFF = timedelta(minutes=5)
FORWARDED_HEADERS = ("Content-Type", "Cache-Control", "ETag", "Expires", "Age")
REGIONS: dict[Language, str] = {
    "en": "GB",
    "de": "DE",
    "fr": "FR",
    "es": "ES",
    "pt": "PT",
    "it": "IT",
}


class BasemapUnavailableError(ApiError):
    def __init__(self, reason: str) -> None:
        super().__init__(HTTPStatus.SERVICE_UNAVAILABLE, "BASEMAP_UNAVAILABLE", reason)


@dataclass(frozen=True)
class TileSession:
    token: str
    expires_at: datetime


def read_error_reasons(response: httpx.Response) -> set[str]:
    """Return the `reason` values of a Google error response, such as "expired"."""
    if not response.is_error or "json" not in response.headers.get("Content-Type", ""):
        return set()
    error = response.json().get("error", {})
    return {detail.get("reason") for detail in error.get("errors", [])}


class GoogleBasemap:
    brand_name = "Google Maps"

    def __init__(self, api_key: str, clock: Clock, base_url: str = GOOGLE_TILES_URL) -> None:
        self._api_key = api_key
        self._clock = clock
        self._client = httpx.AsyncClient(base_url=base_url, timeout=REQUEST_TIMEOUT_S)
        self._sessions: dict[MapAppearance, TileSession] = {}
        self._session_lock = asyncio.Lock()
        self._backoff = MIN_BACKOFF
        self._retry_at = clock()

    def build_style(self, appearance: MapAppearance, tile_url_template: str) -> dict[str, Any]:
        background = {"background-color": BACKGROUND_COLORS[appearance.scheme]}
        # High-DPI tiles have 512 pixels but cover the area of a 256-point tile.
        source = {"type": "raster", "tiles": [tile_url_template], "tileSize": 256, "maxzoom": 22}
        return {
            "version": 8,
            "sources": {"basemap": source},
            "layers": [
                {"id": "background", "type": "background", "paint": background},
                {"id": "basemap", "type": "raster", "source": "basemap"},
            ],
        }

    async def fetch_tile(
        self, appearance: MapAppearance, address: TileAddress, etag: str | None
    ) -> Tile:
        response = await self._get_in_session(
            appearance,
            f"/v1/2dtiles/{address.zoom}/{address.x}/{address.y}",
            parameters={},
            headers={"If-None-Match": etag} if etag else {},
        )
        headers = {
            name: response.headers[name] for name in FORWARDED_HEADERS if name in response.headers
        }
        return Tile(response.content, headers, response.status_code == HTTPStatus.NOT_MODIFIED)

    async def fetch_copyright(self, appearance: MapAppearance, area: BoundingBox, zoom: int) -> str:
        response = await self._get_in_session(
            appearance, "/tile/v1/viewport", {"zoom": zoom, **area.model_dump()}, headers={}
        )
        return str(response.json()["copyright"])

    async def close(self) -> None:
        await self._client.aclose()

    async def _get_in_session(
        self,
        appearance: MapAppearance,
        path: str,
        parameters: dict[str, Any],
        headers: dict[str, str],
    ) -> httpx.Response:
        async def send_with(session: TileSession) -> httpx.Response:
            query = {**parameters, "session": session.token}
            return await self._send_request("GET", path, query, headers=headers)

        session = await self._get_session(appearance)
        response = await send_with(session)
        if "expired" in read_error_reasons(response):
            response = await send_with(await self._get_session(appearance, rejected=session))
        self._check_status(response)
        return response

    async def _get_session(
        self, appearance: MapAppearance, rejected: TileSession | None = None
    ) -> TileSession:
        async with self._session_lock:
            session = self._sessions.get(appearance)
            renewal_time = self._clock() + SESSION_RENEWAL_MARGIN
            if session is None or session is rejected or session.expires_at <= renewal_time:
                session = self._sessions[appearance] = await self._create_session(appearance)
            return session

    async def _create_session(self, appearance: MapAppearance) -> TileSession:
        body = {
            "mapType": "roadmap",
            "language": appearance.language,
            "region": REGIONS[appearance.language],
            "scale": "scaleFactor2x",
            "highDpi": True,
            "styles": STYLE_RULES[appearance.scheme],
        }
        response = await self._send_request("POST", "/v1/createSession", {}, json=body)
        self._check_status(response)
        session = response.json()
        return TileSession(session["session"], datetime.fromtimestamp(int(session["expiry"]), UTC))

    async def _send_request(
        self,
        method: str,
        path: str,
        query: dict[str, Any],
        headers: dict[str, str] | None = None,
        json: dict[str, Any] | None = None,
    ) -> httpx.Response:
        if self._clock() < self._retry_at:
            raise BasemapUnavailableError("Backing off after a failure of the tile provider")
        try:
            return await self._client.request(
                method, path, params={**query, "key": self._api_key}, headers=headers, json=json
            )
        except httpx.HTTPError as error:
            self._start_backoff()
            logger.warning("Map Tiles API request failed: %s", type(error).__name__)
            raise BasemapUnavailableError("The tile provider is unreachable") from None

    def _check_status(self, response: httpx.Response) -> None:
        if not response.is_error:
            self._backoff = MIN_BACKOFF
            return
        if response.status_code == HTTPStatus.NOT_FOUND:
            raise NotFoundError("The tile provider has no data at this position and zoom")
        reasons = read_error_reasons(response)
        is_over_quota = bool(reasons & {"quotaExceeded", "rateLimitExceeded"})
        if is_over_quota or response.status_code == HTTPStatus.TOO_MANY_REQUESTS:
            self._start_backoff()
        logger.warning("Map Tiles API answered %d, reasons=%s", response.status_code, reasons)
        raise BasemapUnavailableError(f"The tile provider answered {response.status_code}")

    def _start_backoff(self) -> None:
        now = self._clock()
        # Concurrent requests fail together; only the first one extends the delay.
        if now >= self._retry_at:
            self._retry_at = now + self._backoff
            self._backoff = min(self._backoff * 2, MAX_BACKOFF)
