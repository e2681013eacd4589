"""Lists and describes charge stations."""

from datetime import datetime
from typing import Any

from sqlalchemy import Row, func, select
from sqlalchemy.ext.asyncio import AsyncConnection

from wayfill.chargers import schemas
from wayfill.chargers.availability import StatusClock, group_connectors, summarize_points
from wayfill.chargers.filters import ChargerFilters, build_charger_conditions
from wayfill.chargers.models import ChargerOperator, ChargerRecord, ChargeStation
from wayfill.chargers.operators import build_operator_key
from wayfill.errors import NotFoundError
from wayfill.feeds.models import DataSource
from wayfill.opening_hours.service import get_open_status, get_weekly_hours
from wayfill.opening_hours.time_zones import find_time_zone
from wayfill.places.nearby import fetch_nearest_rows, measure_distance
from wayfill.places.service import format_address
from wayfill.spatial_index import build_geography_point

MAX_OPERATORS = 50
NEARBY_OPERATOR_STATIONS = 300

type StationRow = Row[*tuple[Any, ...]]

STATION_TITLE = func.coalesce(
    ChargeStation.name, ChargeStation.operator, ChargeStation.street
).label("title")
SOURCE_IMPORTED_AT = (
    select(DataSource.imported_at)
    .where(DataSource.name == ChargeStation.source)
    .scalar_subquery()
    .label("imported_at")
)
_STATIONS = select(
    ChargeStation.id,
    STATION_TITLE,
    ChargeStation.operator,
    ChargeStation.lat,
    ChargeStation.lng,
    ChargeStation.street,
    ChargeStation.postcode,
    ChargeStation.city,
    ChargeStation.payment_methods,
    ChargeStation.usage_cost,
    ChargeStation.charge_points,
    SOURCE_IMPORTED_AT,
)


async def find_nearby_stations(
    connection: AsyncConnection, query: schemas.ChargerListQuery, now: datetime
) -> schemas.ChargeStationPage:
    nearest = await fetch_nearest_rows(
        connection, ChargeStation.__table__, _STATIONS, build_charger_conditions(query), query
    )
    items = [
        schemas.ChargeStationListItem(
            **_describe_station(row, query, now), distance_m=round(row.distance_m)
        )
        for row in nearest.rows
    ]
    return nearest.build_page(schemas.ChargeStationPage, items)


async def load_station(
    connection: AsyncConnection, station_id: str, now: datetime
) -> schemas.ChargeStationDetail:
    """The id of any of a station's records gives the station too, so that favourites survive."""
    merged_id = select(ChargerRecord.station_id).where(ChargerRecord.id == station_id)
    statement = _STATIONS.add_columns(ChargeStation.opening_hours, ChargeStation.updated_at).where(
        ChargeStation.id == func.coalesce(merged_id.scalar_subquery(), station_id)
    )
    row = (await connection.execute(statement)).one_or_none()
    if row is None:
        raise NotFoundError("No charge station has this id")
    time_zone = find_time_zone(row.lat, row.lng)
    return schemas.ChargeStationDetail(
        **_describe_station(row, ChargerFilters(), now),
        opening_hours=row.opening_hours,
        open_status=get_open_status(row.opening_hours, time_zone, now),
        weekly_hours=get_weekly_hours(row.opening_hours, time_zone, now),
        updated_at=row.updated_at and min(row.updated_at, now),
        attributions=await _load_attributions(connection, row.id),
    )


async def find_operators(
    connection: AsyncConnection, query: schemas.ChargerOperatorQuery
) -> schemas.ChargerOperatorList:
    """Search all operators, or list the nearby ones. Those with most stations nearby come first."""
    nearest = (
        select(ChargeStation.operator_key)
        .order_by(
            measure_distance(ChargeStation.__table__, build_geography_point(query.lat, query.lng))
        )
        .limit(NEARBY_OPERATOR_STATIONS)
        .subquery()
    )
    nearby = (
        select(nearest.c.operator_key, func.count().label("nearby_count"))
        .group_by(nearest.c.operator_key)
        .subquery()
    )
    search_words = build_operator_key(query.q).split()
    statement = (
        select(ChargerOperator.key, ChargerOperator.name, ChargerOperator.station_count)
        .join(nearby, nearby.c.operator_key == ChargerOperator.key, isouter=bool(search_words))
        .where(*(ChargerOperator.key.contains(word) for word in search_words))
        .order_by(
            nearby.c.nearby_count.desc().nulls_last(),
            ChargerOperator.station_count.desc(),
            ChargerOperator.key,
        )
        .limit(MAX_OPERATORS)
    )
    rows = await connection.execute(statement)
    return schemas.ChargerOperatorList.model_validate({"items": rows.mappings().all()})


async def _load_attributions(connection: AsyncConnection, station_id: str) -> list[str]:
    rows = await connection.execute(
        select(DataSource.attribution, ChargerRecord.credit)
        .join_from(ChargerRecord, DataSource, DataSource.name == ChargerRecord.source)
        .where(ChargerRecord.station_id == station_id)
        .order_by(ChargerRecord.priority, ChargerRecord.id)
    )
    return list(dict.fromkeys(text for row in rows for text in row if text))


def _describe_station(row: StationRow, filters: ChargerFilters, now: datetime) -> dict[str, Any]:
    clock = StatusClock(now, row.imported_at)
    return {
        **summarize_points(row.charge_points, filters, clock),
        "id": row.id,
        "title": row.title,
        "operator": row.operator,
        "lat": row.lat,
        "lng": row.lng,
        "street": row.street,
        "address": format_address(row.street, row.postcode, row.city),
        "payment_methods": row.payment_methods,
        "connectors": group_connectors(row.charge_points, clock),
        "usage_cost": row.usage_cost,
    }
