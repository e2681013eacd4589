"""Lists and describes fuel stations."""

from datetime import datetime
from typing import Any

import orjson
from sqlalchemy import RowMapping
from sqlalchemy.ext.asyncio import AsyncConnection

from wayfill.errors import InvalidParameterError, NotFoundError
from wayfill.fuel import queries
from wayfill.fuel.filters import MAX_FRESH_AGE, build_filter_parameters
from wayfill.fuel.schemas import (
    FuelListQuery,
    FuelOperatorList,
    FuelOperatorQuery,
    FuelSort,
    FuelStationDetail,
)
from wayfill.opening_hours.service import get_open_status, get_weekly_hours
from wayfill.pagination import decode_cursor, encode_cursor
from wayfill.schemas import ApiModel, ShortText


class DistanceSortKey(ApiModel):
    distance_m: float
    id: ShortText


class PriceSortKey(DistanceSortKey):
    price: float


async def find_nearby_stations(
    connection: AsyncConnection, query: FuelListQuery, now: datetime
) -> dict[str, Any]:
    """Return a `FuelStationPage` as data for orjson, which costs far less than its models."""
    if query.sort is FuelSort.PRICE and query.fuel_type is None:
        raise InvalidParameterError("fuelType", "required when sort is price")
    sort_key_class = PriceSortKey if query.sort is FuelSort.PRICE else DistanceSortKey
    parameters = _get_area_parameters(query)
    parameters |= await build_filter_parameters(
        connection, query, now, queries.IS_IN_RADIUS, parameters
    )
    parameters |= {
        "fuel_type": query.fuel_type,
        "fresh_since": now - MAX_FRESH_AGE,
        "row_limit": query.limit + 1,
    }
    if query.cursor is not None:
        last_key = decode_cursor(query.cursor, sort_key_class)
        parameters |= {f"after_{name}": value for name, value in last_key}

    statement = queries.build_list_statement(query.sort, tuple(parameters))
    rows = (await connection.execute(statement, parameters)).mappings().all()
    page_rows = rows[: query.limit]
    has_more = len(rows) > query.limit
    return {
        "items": [_describe_list_item(row, now) for row in page_rows],
        "nextCursor": encode_cursor(sort_key_class(**page_rows[-1])) if has_more else None,
        "totalCount": rows[0]["total_count"] if rows else 0,
    }


async def load_station(
    connection: AsyncConnection, station_id: str, now: datetime
) -> FuelStationDetail:
    """The id of a merged OSM record gives the merged station, so that favourites survive."""
    parameters = {"record_id": station_id, "fresh_since": now - MAX_FRESH_AGE}
    row = (await connection.execute(queries.STATION_DETAIL, parameters)).mappings().one_or_none()
    if row is None:
        raise NotFoundError("No fuel station has this id")
    return FuelStationDetail(
        **describe_station(row, now),
        time_zone=row["time_zone"],
        weekly_hours=get_weekly_hours(row["opening_hours"], row["time_zone"], now),
        attributions=row["attributions"] or [],
    )


async def find_nearby_operators(
    connection: AsyncConnection, query: FuelOperatorQuery
) -> FuelOperatorList:
    rows = await connection.execute(queries.NEARBY_OPERATORS, _get_area_parameters(query))
    return FuelOperatorList.model_validate({"items": rows.mappings().all()})


def _get_area_parameters(query: FuelListQuery | FuelOperatorQuery) -> dict[str, Any]:
    return {"lat": query.lat, "lng": query.lng, "radius_m": query.radius_km * 1000}


def describe_station(row: RowMapping, now: datetime) -> dict[str, Any]:
    """Return the fields of the `FuelStation` schema for a row of `STATION_COLUMNS`."""
    return _describe_site(row, now) | {"prices": orjson.loads(row["prices_json"])}


def _describe_list_item(row: RowMapping, now: datetime) -> dict[str, Any]:
    item = _describe_site(row, now)
    item["prices"] = orjson.Fragment(row["prices_json"])
    item["distanceM"] = round(row["distance_m"])
    item["isCheapest"] = bool(row["is_cheapest"])
    return item


def _describe_site(row: RowMapping, now: datetime) -> dict[str, Any]:
    locality = " ".join(filter(None, (row["postcode"], row["city"])))
    open_status = get_open_status(row["opening_hours"], row["time_zone"], now)
    return {
        "id": row["id"],
        "name": row["name"],
        "operator": row["operator"],
        "lat": row["lat"],
        "lng": row["lng"],
        "street": row["street"],
        "address": ", ".join(filter(None, (row["street"], locality))) or None,
        "benefitProgramme": row["benefit_programme"],
        "openingHours": row["opening_hours"],
        "openStatus": {"state": open_status.state, "nextChangeAt": open_status.next_change_at},
    }
