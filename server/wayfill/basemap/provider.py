"""The interface between the basemap endpoints and a source of map tiles."""

from dataclasses import dataclass, field
from typing import Any, Literal, Protocol

from wayfill.schemas import BoundingBox, Language

ColorScheme = Literal["light", "dark"]


@dataclass(frozen=True)
class MapAppearance:
    scheme: ColorScheme
    language: Language


@dataclass(frozen=True)
class TileAddress:
    zoom: int
    x: int
    y: int


@dataclass(frozen=True)
class Tile:
    """A tile response. `headers` holds the content type and the cache headers."""

    content: bytes
    headers: dict[str, str] = field(default_factory=dict)
    is_not_modified: bool = False


class Basemap(Protocol):
    @property
    def brand_name(self) -> str | None:
        """The name that the map must show, as a logo where the operator supplies one."""

    def build_style(self, appearance: MapAppearance, tile_url_template: str) -> dict[str, Any]:
        """Return a MapLibre style whose source loads tiles from `tile_url_template`."""

    async def fetch_tile(
        self, appearance: MapAppearance, address: TileAddress, etag: str | None
    ) -> Tile: ...

    async def fetch_copyright(
        self, appearance: MapAppearance, area: BoundingBox, zoom: int
    ) -> str: ...

    async def close(self) -> None: ...
