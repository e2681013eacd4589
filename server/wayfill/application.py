"""Assembles the FastAPI application from what an entry point hands in."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import AsyncExitStack, asynccontextmanager

from fastapi import Depends, FastAPI
from fastapi.middleware.cors import CORSMiddleware
from fastapi.middleware.gzip import GZipMiddleware
from fastapi.routing import APIRoute
from pydantic.alias_generators import to_camel

from wayfill.basemap.provider import Basemap
from wayfill.body_limit import BodyLimitMiddleware
from wayfill.clock import Clock, get_system_time
from wayfill.database import build_libpq_url, create_api_engine
from wayfill.errors import ErrorResponse, add_error_handlers
from wayfill.live.hub import LiveHub
from wayfill.observability.requests import RequestRecorderMiddleware
from wayfill.rate_limits.client_limit import ClientRateLimiter, limit_client_rate
from wayfill.routers import MONITORING_ROUTERS, ROUTERS
from wayfill.routing.valhalla.client import ValhallaClient
from wayfill.settings import ApiSettings
from wayfill.uploads.router import UPLOADS_PATH
from wayfill.uploads.schemas import MAX_UPLOAD_BYTES


def get_operation_id(route: APIRoute) -> str:
    return to_camel(route.name)


@asynccontextmanager
async def manage_resources(app: FastAPI) -> AsyncIterator[None]:
    settings: ApiSettings = app.state.settings
    async with AsyncExitStack() as cleanup:
        cleanup.push_async_callback(app.state.basemap.close)

        app.state.engine = create_api_engine(settings.database_url, settings.database_pool_size)
        cleanup.push_async_callback(app.state.engine.dispose)

        app.state.valhalla_client = ValhallaClient(
            str(settings.valhalla_url), settings.valhalla_timeout_s
        )
        cleanup.push_async_callback(app.state.valhalla_client.close)

        app.state.live_hub = LiveHub(build_libpq_url(settings.database_url))
        cleanup.callback(asyncio.create_task(app.state.live_hub.forward_events()).cancel)

        yield


def create_api() -> FastAPI:
    """Create the routes alone, which is enough to describe the API."""
    app = FastAPI(
        title="Wayfill API",
        version="1.0.0",
        lifespan=manage_resources,
        generate_unique_id_function=get_operation_id,
        responses={"4XX": {"model": ErrorResponse}, "5XX": {"model": ErrorResponse}},
    )
    for router in ROUTERS:
        app.include_router(router, dependencies=[Depends(limit_client_rate)])
    for router in MONITORING_ROUTERS:
        app.include_router(router)
    add_error_handlers(app)
    return app


def create_app(settings: ApiSettings, basemap: Basemap, clock: Clock = get_system_time) -> FastAPI:
    app = create_api()
    app.state.settings = settings
    app.state.basemap = basemap
    app.state.clock = clock
    app.state.client_rate_limiter = (
        ClientRateLimiter(settings.requests_per_minute, clock())
        if settings.requests_per_minute
        else None
    )
    app.add_middleware(BodyLimitMiddleware, max_bytes_by_prefix={UPLOADS_PATH: MAX_UPLOAD_BYTES})
    app.add_middleware(GZipMiddleware, compresslevel=1)
    app.add_middleware(
        CORSMiddleware,
        allow_origins=settings.cors_origins,
        allow_methods=["*"],
        allow_headers=["Authorization"],
    )
    app.add_middleware(RequestRecorderMiddleware)
    return app
