"""Pages of places around a position, nearest first, at a cost independent of the table size."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Any

from pydantic import Field
from sqlalchemy import ColumnElement, Double, FromClause, Row, Select, func, select, tuple_
from sqlalchemy.ext.asyncio import AsyncConnection

from wayfill.pagination import NearbyQuery, Page, decode_cursor, encode_cursor
from wayfill.schemas import ApiModel, ShortText
from wayfill.spatial_index import build_box_condition, build_geography_point

MAX_TOTAL_COUNT = 200

type PlaceRow = Row[*tuple[Any, ...]]


class CountedPage[ItemT](Page[ItemT]):
    total_count: int = Field(description=f"Counted up to {MAX_TOTAL_COUNT}")
    is_total_count_capped: bool


class NearestCursor(ApiModel):
    distance_m: float
    id: ShortText
    match_count: int = Field(ge=0)


@dataclass(frozen=True)
class NearestRows:
    rows: list[PlaceRow]
    """The statement's columns and `distance_m`."""
    next_cursor: str | None
    match_count: int
    """Exceeds `MAX_TOTAL_COUNT` by at most 1."""

    def build_page[PageT: CountedPage[Any]](
        self, page_class: type[PageT], items: Sequence[ApiModel]
    ) -> PageT:
        return page_class(
            items=list(items),
            next_cursor=self.next_cursor,
            total_count=min(self.match_count, MAX_TOTAL_COUNT),
            is_total_count_capped=self.match_count > MAX_TOTAL_COUNT,
        )


def measure_distance(table: FromClause, origin: ColumnElement[Any]) -> ColumnElement[float]:
    """Return the distance in metres, by which the spatial index can order `table`."""
    return table.c.location.op("<->", return_type=Double)(origin)


async def fetch_nearest_rows(
    connection: AsyncConnection,
    table: FromClause,
    statement: Select[*tuple[Any, ...]],
    filter_conditions: Sequence[ColumnElement[bool]],
    query: NearbyQuery,
) -> NearestRows:
    """Run `statement`, which selects `id` from `table`, for the page that `query` describes."""
    radius_m = query.radius_km * 1000
    distance_m = measure_distance(table, build_geography_point(query.lat, query.lng))
    statement = statement.add_columns(distance_m.label("distance_m")).where(
        build_box_condition(table.c.location, query.lat, query.lng, radius_m),
        distance_m <= radius_m,
        *filter_conditions,
    )
    cursor = None if query.cursor is None else decode_cursor(query.cursor, NearestCursor)
    if cursor is not None:
        statement = statement.where(tuple_(distance_m, table.c.id) > (cursor.distance_m, cursor.id))
    # The first page's scan also counts the matches. The cursor carries that count to later pages.
    scan_limit = query.limit if cursor else max(query.limit, MAX_TOTAL_COUNT)
    # The index returns rows by distance only, so the outer query orders equal distances.
    nearest = statement.order_by(distance_m).fetch(scan_limit + 1, with_ties=True).subquery()
    result = await connection.execute(
        select(nearest, func.count().over().label("scanned_count"))
        .order_by(nearest.c.distance_m, nearest.c.id)
        .limit(query.limit)
    )
    rows = list(result)

    scanned_count = rows[0].scanned_count if rows else 0
    match_count = cursor.match_count if cursor else min(scanned_count, MAX_TOTAL_COUNT + 1)
    if scanned_count <= query.limit:
        return NearestRows(rows, None, match_count)
    last = NearestCursor(distance_m=rows[-1].distance_m, id=rows[-1].id, match_count=match_count)
    return NearestRows(rows, encode_cursor(last), match_count)
