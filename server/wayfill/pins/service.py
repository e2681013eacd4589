"""Answers a viewport with pins, or with clusters if it is zoomed out or crowded."""

from dataclasses import dataclass
from datetime import datetime
from typing import Any

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncConnection

from wayfill.bounding_box import parse_bounding_box
from wayfill.pins.area import build_area_condition
from wayfill.pins.cells import CellRange, build_cell_columns
from wayfill.pins.grid import select_grid_clusters
from wayfill.pins.layer import PinLayer, PinRow, PinSelect, PlaceFilter
from wayfill.pins.registry import LAYERS
from wayfill.pins.schemas import Cluster, MapPins, PinQuery
from wayfill.schemas import BoundingBox

MAX_PINS = 300
MAX_CHEAPEST_CANDIDATES = 2000
CLUSTER_DECIMALS = 6


@dataclass(frozen=True)
class Viewport:
    """The filtered places of one layer in one area."""

    connection: AsyncConnection
    layer: PinLayer[Any, Any]
    place_filter: PlaceFilter
    area: BoundingBox
    cells: CellRange
    """Clusters count whole cells, so that they keep their position and count during a pan."""

    async def fetch_places(self, statement: PinSelect, limit: int) -> list[PinRow]:
        return await self._fetch_rows(self._restrict(statement, self.area).limit(limit))

    async def fetch_grid_clusters(self) -> list[Cluster] | None:
        """Return None if the layer's grid does not cover this zoom or filter."""
        if self.layer.grid is None:
            return None
        conditions = self.place_filter.grid_conditions or self.place_filter.conditions
        statement = select_grid_clusters(self.layer.grid, conditions, self.cells)
        return None if statement is None else await self._fetch_clusters(statement)

    async def compute_clusters(self) -> list[Cluster]:
        lat, lng = self.layer.places.c.lat, self.layer.places.c.lng
        statement = select(func.avg(lat), func.avg(lng), func.count()).group_by(
            *build_cell_columns(lat, lng, self.cells.level)
        )
        return await self._fetch_clusters(self._restrict(statement, self.cells.get_area()))

    def _restrict(self, statement: PinSelect, area: BoundingBox) -> PinSelect:
        is_in_area = build_area_condition(self.layer.places, area)
        return statement.where(is_in_area, *self.place_filter.conditions)

    async def _fetch_rows(self, statement: PinSelect) -> list[PinRow]:
        return list(await self.connection.execute(statement, self.place_filter.parameters))

    async def _fetch_clusters(self, statement: PinSelect) -> list[Cluster]:
        return [
            Cluster(lat=round(lat, CLUSTER_DECIMALS), lng=round(lng, CLUSTER_DECIMALS), count=count)
            for lat, lng, count in await self._fetch_rows(statement)
        ]


async def find_pins(connection: AsyncConnection, query: PinQuery, now: datetime) -> MapPins:
    layer = LAYERS[query.layer]
    area = parse_bounding_box(query.bbox)
    cells = CellRange.cover(area, query.zoom)
    is_in_cells = build_area_condition(layer.places, cells.get_area())
    place_filter = await layer.build_filter(connection, query, is_in_cells, now)
    viewport = Viewport(connection, layer, place_filter, area, cells)

    rows, clusters = await _fetch_rows_or_clusters(viewport, query)
    pins = [layer.build_pin(row, query, now) for row in rows]

    cheapest = None
    by_price = layer.select_cheapest(query, now)
    if by_price is not None and _count_places(clusters) <= MAX_CHEAPEST_CANDIDATES:
        cheapest_rows = await viewport.fetch_places(by_price, limit=1)
        cheapest = layer.build_pin(cheapest_rows[0], query, now) if cheapest_rows else None
    return MapPins(pins=pins, clusters=clusters, cheapest=cheapest)


async def _fetch_rows_or_clusters(
    viewport: Viewport, query: PinQuery
) -> tuple[list[PinRow], list[Cluster]]:
    # The grid comes first, since it detects a crowded viewport without reading its places.
    clusters = await viewport.fetch_grid_clusters()
    if query.zoom >= viewport.layer.min_pin_zoom and _count_places(clusters or []) <= MAX_PINS:
        rows = await viewport.fetch_places(viewport.layer.select_pins(query), MAX_PINS + 1)
        if len(rows) <= MAX_PINS:
            return rows, []
    return [], await viewport.compute_clusters() if clusters is None else clusters


def _count_places(clusters: list[Cluster]) -> int:
    return sum(cluster.count for cluster in clusters)
