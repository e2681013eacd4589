from datetime import timedelta
from http import HTTPStatus
from typing import Annotated, Any, cast

from fastapi import APIRouter, Depends, Header, Path, Query, Request, Response
from fastapi.responses import FileResponse

from wayfill.basemap.provider import Basemap, ColorScheme, MapAppearance, TileAddress
from wayfill.bounding_box import BoundingBoxQuery
from wayfill.dependencies import (
    ClientAddress,
    CurrentTime,
    DatabaseEngine,
    Settings,
    open_connection,
)
from wayfill.errors import InvalidParameterError, NotFoundError
from wayfill.rate_limits.service import RateLimit, enforce_rate_limit
from wayfill.schemas import ApiModel, Language

router = APIRouter(prefix="/basemap", tags=["basemap"])

MAX_ZOOM = 22


class BasemapAttribution(ApiModel):
    copyright: str
    provider: str | None
    logo_url: str | None


async def get_basemap(request: Request) -> Basemap:
    return cast(Basemap, request.app.state.basemap)


async def read_appearance(
    scheme: ColorScheme = "light", language: Language = "en"
) -> MapAppearance:
    return MapAppearance(scheme, language)


async def read_tile_address(
    zoom: Annotated[int, Path(ge=0, le=MAX_ZOOM)],
    x: Annotated[int, Path(ge=0)],
    y: Annotated[int, Path(ge=0)],
) -> TileAddress:
    for name, index in (("x", x), ("y", y)):
        if index >= 2**zoom:
            raise InvalidParameterError(name, f"must be below {2**zoom} at zoom {zoom}")
    return TileAddress(zoom, x, y)


async def limit_tile_rate(
    engine: DatabaseEngine, settings: Settings, client_address: ClientAddress, now: CurrentTime
) -> None:
    limit = RateLimit("basemap", settings.tile_requests_per_minute, timedelta(minutes=1))
    async with open_connection(engine) as connection:
        await enforce_rate_limit(connection, limit, client_address, now)


CurrentBasemap = Annotated[Basemap, Depends(get_basemap)]
Appearance = Annotated[MapAppearance, Depends(read_appearance)]


@router.get("/style")
async def get_basemap_style(
    request: Request, basemap: CurrentBasemap, appearance: Appearance
) -> dict[str, Any]:
    """A MapLibre style."""
    tile_url_template = (
        f"{request.base_url}basemap/tiles/{{z}}/{{x}}/{{y}}"
        f"?scheme={appearance.scheme}&language={appearance.language}"
    )
    return basemap.build_style(appearance, tile_url_template)


@router.get(
    "/tiles/{zoom}/{x}/{y}", dependencies=[Depends(limit_tile_rate)], response_class=Response
)
async def get_basemap_tile(
    basemap: CurrentBasemap,
    appearance: Appearance,
    address: Annotated[TileAddress, Depends(read_tile_address)],
    if_none_match: Annotated[str | None, Header(pattern=r"^[ -~]*$")] = None,
) -> Response:
    tile = await basemap.fetch_tile(appearance, address, if_none_match)
    status = HTTPStatus.NOT_MODIFIED if tile.is_not_modified else HTTPStatus.OK
    return Response(tile.content, status, tile.headers)


@router.get("/attribution", dependencies=[Depends(limit_tile_rate)])
async def get_basemap_attribution(
    request: Request,
    settings: Settings,
    basemap: CurrentBasemap,
    appearance: Appearance,
    area: BoundingBoxQuery,
    zoom: Annotated[float, Query(ge=0, le=MAX_ZOOM)],
) -> BasemapAttribution:
    """The credits that the map must show for a viewport."""
    has_logo = basemap.brand_name is not None and settings.google_logo_path is not None
    return BasemapAttribution(
        copyright=await basemap.fetch_copyright(appearance, area, round(zoom)),
        provider=basemap.brand_name,
        logo_url=str(request.url_for("get_basemap_logo")) if has_logo else None,
    )


@router.get("/logo", response_class=FileResponse)
async def get_basemap_logo(settings: Settings) -> FileResponse:
    if settings.google_logo_path is None:
        raise NotFoundError("GOOGLE_LOGO_PATH is not set")
    return FileResponse(settings.google_logo_path, headers={"Cache-Control": "max-age=86400"})
