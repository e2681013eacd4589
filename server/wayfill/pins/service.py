"""Answers a viewport with pins, or with clusters if it is zoomed out or crowded."""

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

MAX_PINS = 300
MAX_CHEAPEST_CANDIDATES = 2000
CLUSTER_DECIMALS = 6


async def find_pins(connection: AsyncConnection, query: PinQuery, now: datetime) -> MapPins:
    layer = LAYERS[query.layer]
    area = parse_bounding_box(query.bbox)
    # Clusters count whole cells, so that they keep their place and count while the map pans.
    cells = CellRange.cover(area, query.zoom)
    place_filter = await layer.build_filter(
        connection, query, build_area_condition(layer.places, cells.get_area()), now
    )

    async def fetch_in_view(statement: PinSelect, limit: int) -> list[PinRow]:
        statement = statement.where(
            build_area_condition(layer.places, area),
            *place_filter.conditions,
            *place_filter.index_conditions,
        )
        return list(await connection.execute(statement.limit(limit), place_filter.parameters))

    answer = MapPins(pins=[], clusters=[], cheapest=None)
    is_zoomed_in = query.zoom >= layer.min_pin_zoom
    rows = await fetch_in_view(layer.select_pins(query), MAX_PINS + 1) if is_zoomed_in else []
    if is_zoomed_in and len(rows) <= MAX_PINS:
        answer.pins = [layer.build_pin(row, query, now) for row in rows]
    else:
        answer.clusters = await _find_clusters(connection, layer, place_filter, cells)

    by_price = layer.select_cheapest(query, now)
    clustered_count = sum(cluster.count for cluster in answer.clusters)
    if by_price is not None and clustered_count <= MAX_CHEAPEST_CANDIDATES:
        for row in await fetch_in_view(by_price, 1):
            answer.cheapest = layer.build_pin(row, query, now)
    return answer


async def _find_clusters(
    connection: AsyncConnection,
    layer: PinLayer[Any, Any],
    place_filter: PlaceFilter,
    cells: CellRange,
) -> list[Cluster]:
    statement = None
    if layer.grid is not None:
        statement = select_grid_clusters(layer.grid, place_filter.conditions, cells)
    if statement is None:
        lat, lng = layer.places.c.lat, layer.places.c.lng
        statement = (
            select(func.avg(lat), func.avg(lng), func.count())
            .where(
                build_area_condition(layer.places, cells.get_area()),
                *place_filter.conditions,
                *place_filter.index_conditions,
            )
            .group_by(*build_cell_columns(lat, lng, cells.level))
        )
    rows = await connection.execute(statement, place_filter.parameters)
    return [
        Cluster(lat=round(lat, CLUSTER_DECIMALS), lng=round(lng, CLUSTER_DECIMALS), count=count)
        for lat, lng, count in rows
    ]
