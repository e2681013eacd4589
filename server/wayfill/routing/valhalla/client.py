"""The HTTP client of the routing engine."""

import logging
from collections.abc import Sequence
from http import HTTPStatus
from typing import Any

import aiohttp
import numpy as np
import orjson
from google.protobuf.message import DecodeError

from wayfill.routing.errors import EngineTimeoutError, EngineUnavailableError, RouteTooLongError
from wayfill.routing.geometry import measure_distances_m
from wayfill.routing.route import Route, join_legs
from wayfill.routing.valhalla import messages_pb2 as messages
from wayfill.routing.valhalla.legs import parse_leg
from wayfill.routing.valhalla.query import EngineQuery, LngLat, block_penalised_lines, encode_query

logger = logging.getLogger(__name__)

PROTOBUF_MEDIA_TYPE = "application/x-protobuf"
CONNECT_TIMEOUT_S = 2
DISTANCE_LIMIT_ERROR_CODE = 154
# Unconnected regions, no edge near a stop, unreachable stop, no path.
NO_ROUTE_ERROR_CODES = {170, 171, 441, 442}
# No edge near the end of a cost factor line, and a line that does not follow edges.
COST_FACTOR_ERROR_CODES = {173, 233}
COSTING_NAMES = {
    messages.AUTO: "auto",
    messages.MOTORCYCLE: "motorcycle",
    messages.BICYCLE: "bicycle",
    messages.PEDESTRIAN: "pedestrian",
}


class ValhallaClient:
    """Create it inside a running event loop, and close it after use."""

    def __init__(self, base_url: str, timeout_s: float) -> None:
        self.timeout_s = timeout_s
        self._base_url = base_url.rstrip("/")
        timeout = aiohttp.ClientTimeout(total=timeout_s, sock_connect=CONNECT_TIMEOUT_S)
        self._session = aiohttp.ClientSession(timeout=timeout)

    async def close(self) -> None:
        await self._session.close()

    async def fetch_routes(self, query: EngineQuery) -> list[Route]:
        """Return the best route and then its alternates, or no route when none exists."""
        status, body = await self._post("route", encode_query(query), PROTOBUF_MEDIA_TYPE)
        try:
            response = messages.Api.FromString(body)
        except DecodeError:
            logger.warning("Valhalla answered /route with status=%d and no protobuf", status)
            raise EngineUnavailableError from None
        error_codes = {error.code for error in response.info.errors}
        if DISTANCE_LIMIT_ERROR_CODE in error_codes:
            raise RouteTooLongError
        if query.cost_factor_lines and not error_codes.isdisjoint(COST_FACTOR_ERROR_CODES):
            logger.warning("Valhalla refused a cost factor line with codes=%s", error_codes)
            return await self.fetch_routes(block_penalised_lines(query))
        if not response.trip.routes and error_codes.isdisjoint(NO_ROUTE_ERROR_CODES):
            logger.warning("Valhalla answered /route with status=%d, codes=%s", status, error_codes)
            raise EngineUnavailableError
        return [
            join_legs(list(map(parse_leg, trip.legs, directions.legs)))
            for trip, directions in zip(
                response.trip.routes, response.directions.routes, strict=True
            )
        ]

    async def fetch_road_distances_m(
        self, positions: Sequence[LngLat], costing: messages.CostingType
    ) -> list[float | None]:
        """Return each position's distance to a usable road, or None if none lies within 35 km."""
        locations = [{"lon": lng, "lat": lat} for lng, lat in positions]
        results = await self.post_json(
            "locate", {"locations": locations, "costing": COSTING_NAMES[costing]}
        )
        return [
            measure_nearest_edge_m(position, result["edges"])
            for position, result in zip(positions, results, strict=True)
        ]

    async def post_json(self, action: str, request: dict[str, Any]) -> Any:  # noqa: ANN401
        """Call `action` of the JSON API. Any status but 200 counts as an unavailable engine."""
        status, body = await self._post(action, orjson.dumps(request), "application/json")
        if status != HTTPStatus.OK:
            logger.warning("Valhalla answered /%s with status=%d", action, status)
            raise EngineUnavailableError
        return orjson.loads(body)

    async def _post(self, action: str, body: bytes, media_type: str) -> tuple[int, bytes]:
        try:
            async with self._session.post(
                f"{self._base_url}/{action}", data=body, headers={"Content-Type": media_type}
            ) as response:
                return response.status, await response.read()
        except aiohttp.ClientError as error:
            logger.warning("Valhalla request to /%s failed: %s", action, type(error).__name__)
            raise EngineUnavailableError from None
        except TimeoutError:
            raise EngineTimeoutError(self.timeout_s) from None


def measure_nearest_edge_m(position: LngLat, edges: list[dict[str, Any]] | None) -> float | None:
    if not edges:
        return None
    snapped = np.array([(edge["correlated_lon"], edge["correlated_lat"]) for edge in edges])
    return float(measure_distances_m(np.array(position), snapped).min())
