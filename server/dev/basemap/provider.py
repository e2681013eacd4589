"""Serves the features in the `dev` schema as vector tiles."""

from typing import Any

from pydantic import PostgresDsn
from sqlalchemy import text

from dev.basemap.style import MAX_TILE_ZOOM, build_style
from wayfill.basemap.provider import MapAppearance, Tile, TileAddress
from wayfill.database import create_api_engine
from wayfill.schemas import BoundingBox

TILE_HEADERS = {
    "Content-Type": "application/vnd.mapbox-vector-tile",
    "Cache-Control": "private, max-age=600",
}

# A tile is 4096 units wide with a margin of 64. Concatenated layers form a valid tile.
TILE_QUERY = text("""
    WITH features AS (
        SELECT layer, kind, name, ref, population, is_tunnel,
               ST_AsMVTGeom(
                   ST_Simplify(geometry, :tolerance_m, true),
                   ST_TileEnvelope(:zoom, :x, :y), 4096, 64
               ) AS geometry
        FROM dev.basemap_features
        WHERE geometry && ST_TileEnvelope(:zoom, :x, :y, margin => 64.0 / 4096)
          AND min_zoom <= :zoom
    )
    SELECT string_agg(content, '') FROM (
        SELECT ST_AsMVT(features, layer) AS content
        FROM features WHERE geometry IS NOT NULL GROUP BY layer
    ) AS layers
""")
WORLD_WIDTH_M = 40_075_017


class LocalBasemap:
    brand_name = None

    def __init__(self, database_url: PostgresDsn | str, copyright_text: str) -> None:
        self._copyright_text = copyright_text
        self._engine = create_api_engine(database_url, pool_size=4)

    def build_style(self, appearance: MapAppearance, tile_url_template: str) -> dict[str, Any]:
        return build_style(appearance.scheme, tile_url_template)

    async def fetch_tile(
        self, appearance: MapAppearance, address: TileAddress, etag: str | None
    ) -> Tile:
        # The map magnifies tiles of the highest zoom, so those keep every vertex.
        tolerance_m = WORLD_WIDTH_M / 2**address.zoom / 2048 if address.zoom < MAX_TILE_ZOOM else 0
        async with self._engine.connect() as connection:
            content = await connection.scalar(
                TILE_QUERY,
                {"zoom": address.zoom, "x": address.x, "y": address.y, "tolerance_m": tolerance_m},
            )
        return Tile(content or b"", TILE_HEADERS)

    async def fetch_copyright(self, appearance: MapAppearance, area: BoundingBox, zoom: int) -> str:
        return self._copyright_text

    async def close(self) -> None:
        await self._engine.dispose()
