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


class DistanceSortKey(ApiModel):
    distance_m: float
    id: ShortText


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
    origin = build_geography_point(query.lat, query.lng)
    radius_m = query.radius_km * 1000
    distance_m = measure_distance(table, origin)
    conditions = [
        build_box_condition(table.c.location, origin, radius_m),
        distance_m <= radius_m,
        *filter_conditions,
    ]
    statement = statement.add_columns(distance_m.label("distance_m")).where(*conditions)
    if query.cursor is not None:
        last = decode_cursor(query.cursor, DistanceSortKey)
        # Code point order, as in the sort below.
        sort_key = tuple_(distance_m, table.c.id.collate("C"))
        statement = statement.where(sort_key > (last.distance_m, last.id))
    # The index returns rows by distance only, so equal distances are ordered here.
    result = await connection.execute(
        statement.order_by(distance_m).fetch(query.limit + 1, with_ties=True)
    )
    rows = sorted(result, key=lambda row: (row.distance_m, row.id))
    page_rows = rows[: query.limit]

    next_cursor = None
    if len(rows) > query.limit:
        last_row = page_rows[-1]
        next_cursor = encode_cursor(DistanceSortKey(distance_m=last_row.distance_m, id=last_row.id))
    if next_cursor is None and query.cursor is None:
        return NearestRows(page_rows, None, len(rows))
    matches = select(table.c.id).where(*conditions).limit(MAX_TOTAL_COUNT + 1).subquery()
    match_count = (await connection.execute(select(func.count()).select_from(matches))).scalar_one()
    return NearestRows(page_rows, next_cursor, match_count)
