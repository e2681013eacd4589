"""The cost of a fill-up including the drive, and the saving against the nearest station."""

import asyncio
from collections.abc import Sequence
from datetime import datetime
from functools import partial

from sqlalchemy import RowMapping
from sqlalchemy.ext.asyncio import AsyncEngine

from wayfill.best_value import queries
from wayfill.best_value.detours import fetch_round_trips_m
from wayfill.best_value.ranking import (
    MeasureDetours,
    Offer,
    compute_cost,
    compute_saving,
    get_cost_key,
    get_detour_key,
    select_best_offers,
)
from wayfill.best_value.schemas import (
    BestValuePage,
    BestValueQuery,
    BestValueStation,
    StationValueQuery,
    ValueComparison,
    ValueVerdict,
)
from wayfill.dependencies import open_connection
from wayfill.fuel.service import describe_station
from wayfill.opening_hours.schemas import OpenState
from wayfill.opening_hours.service import get_open_status
from wayfill.pagination import decode_cursor, encode_cursor
from wayfill.routing.valhalla.client import ValhallaClient
from wayfill.schemas import ApiModel


class CostCursor(ApiModel):
    key: tuple[bool, float, str]


async def list_best_value_stations(
    client: ValhallaClient, engine: AsyncEngine, query: BestValueQuery, now: datetime
) -> BestValuePage:
    after = decode_cursor(query.cursor, CostCursor).key if query.cursor else None
    async with open_connection(engine) as connection:
        rows = await queries.find_cheapest_candidates(connection, query, now)
        nearest_rows = await queries.find_nearest_candidates(connection, query, query, now)

    measure_detours = partial(fetch_round_trips_m, client, query)
    get_key = partial(get_cost_key, fill_up=query)
    offers, nearest = await asyncio.gather(
        select_best_offers(build_offers(rows), query.limit + 1, get_key, measure_detours, after),
        select_nearest_open_offer(nearest_rows, measure_detours, now),
    )

    rows_by_id = {row["id"]: row for row in rows}
    page_offers = offers[: query.limit]
    has_more = len(offers) > query.limit
    return BestValuePage(
        items=[
            BestValueStation(
                **describe_station(rows_by_id[offer.id], now),
                distance_m=round(rows_by_id[offer.id]["distance_m"]),
                is_cheapest=False,
                is_nearest=nearest is not None and offer.id == nearest.id,
                cost=compute_cost(offer, query),
                saving=(
                    compute_saving(offer, nearest, query)
                    if nearest and not offer.is_stale
                    else None
                ),
            )
            for offer in page_offers
        ],
        next_cursor=encode_cursor(CostCursor(key=get_key(page_offers[-1]))) if has_more else None,
        # Unreachable stations are known only once every candidate has been measured.
        total_count=len(rows) if has_more or after else len(offers),
        is_total_count_capped=len(rows) == queries.MAX_CANDIDATE_COUNT,
    )


async def compare_with_nearest(
    client: ValhallaClient,
    engine: AsyncEngine,
    station_id: str,
    query: StationValueQuery,
    now: datetime,
) -> ValueComparison | None:
    async with open_connection(engine) as connection:
        rows = await queries.find_station_candidate(connection, station_id, query, query, now)
        if not rows:
            return None
        nearest_rows = await queries.find_nearest_candidates(connection, query, query, now)

    measure_detours = partial(fetch_round_trips_m, client, query)
    offers, nearest = await asyncio.gather(
        select_best_offers(build_offers(rows), 1, get_detour_key, measure_detours),
        select_nearest_open_offer(nearest_rows, measure_detours, now),
    )
    if not offers or nearest is None:
        return None

    offer = offers[0]
    saving = compute_saving(offer, nearest, query)
    if offer.id == nearest.id:
        verdict = ValueVerdict.IS_NEAREST
    else:
        verdict = ValueVerdict.SAVES if saving > 0 else ValueVerdict.NOT_WORTH_THE_DRIVE
    nearest_row = next(row for row in nearest_rows if row["id"] == nearest.id)
    return ValueComparison(
        verdict=verdict,
        saving=saving,
        cost=compute_cost(offer, query),
        nearest_name=nearest_row["name"] or nearest_row["operator"],
        nearest_cost=compute_cost(nearest, query),
    )


def build_offers(rows: Sequence[RowMapping]) -> list[Offer]:
    return [
        Offer(
            row["id"], row["lat"], row["lng"], row["price"], row["is_stale"], 2 * row["distance_m"]
        )
        for row in rows
    ]


async def select_nearest_open_offer(
    rows: Sequence[RowMapping], measure_detours: MeasureDetours, now: datetime
) -> Offer | None:
    """The nearest by road. Unknown opening hours count as open."""
    open_rows = [
        row
        for row in rows
        if get_open_status(row["opening_hours"], row["time_zone"], now).state
        is not OpenState.CLOSED
    ]
    offers = await select_best_offers(build_offers(open_rows), 1, get_detour_key, measure_detours)
    return offers[0] if offers else None
