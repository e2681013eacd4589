"""The SQL of the fuel endpoints. Statements are built once; values are bound parameters."""

from functools import cache
from typing import Any

from sqlalchemy import (
    ColumnElement,
    DateTime,
    Double,
    FromClause,
    Label,
    Select,
    Text,
    and_,
    bindparam,
    cast,
    false,
    func,
    literal_column,
    select,
    tuple_,
)

from wayfill.feeds.models import DataSource
from wayfill.fuel.enums import FuelType
from wayfill.fuel.filters import get_filter_conditions
from wayfill.fuel.models import FuelPrice, FuelStation, FuelStationRecord
from wayfill.fuel.schemas import FuelSort

_ORIGIN = func.geography(
    func.ST_Point(bindparam("lng", type_=Double), bindparam("lat", type_=Double))
)
DISTANCE_M = FuelStation.location.op("<->", return_type=Double)(_ORIGIN)
FRESH_SINCE = bindparam("fresh_since", type_=DateTime(timezone=True))

IS_IN_RADIUS: ColumnElement[bool] = func.ST_DWithin(
    FuelStation.location, _ORIGIN, bindparam("radius_m", type_=Double), false()
)

_FUEL_ORDER = func.array_position(
    literal_column(f"'{{{','.join(FuelType)}}}'::text[]"), FuelPrice.fuel_type
)


def _select_prices_json(stations: FromClause) -> Label[str]:
    """Select a station's `FuelPrice` schemas as JSON text, which a list passes on unparsed."""
    prices = (
        select(
            FuelPrice.fuel_type.label("fuelType"),
            FuelPrice.price.label("pricePerUnit"),
            FuelPrice.updated_at.label("updatedAt"),
            FuelPrice.level,
            (FuelPrice.updated_at < FRESH_SINCE).label("isStale"),
        )
        .where(FuelPrice.station_id == stations.c.id)
        .correlate(stations)
        .order_by(_FUEL_ORDER)
        .subquery("prices")
    )
    as_text = cast(func.json_agg(prices.table_valued()), Text)
    return select(func.coalesce(as_text, literal_column("'[]'"))).label("prices_json")


_SITE_COLUMNS = (
    FuelStation.id,
    FuelStation.name,
    FuelStation.operator,
    FuelStation.lat,
    FuelStation.lng,
    FuelStation.street,
    FuelStation.postcode,
    FuelStation.city,
    FuelStation.benefit_programme,
    FuelStation.opening_hours,
    FuelStation.time_zone,
)
STATION_COLUMNS = (*_SITE_COLUMNS, _select_prices_json(FuelStation.__table__))

RESOLVED_STATION_ID = (
    select(FuelStationRecord.station_id)
    .where(FuelStationRecord.id == bindparam("record_id"))
    .scalar_subquery()
)

STATION_DETAIL = select(
    *STATION_COLUMNS,
    select(func.array_agg(DataSource.attribution.distinct()))
    .join(FuelStationRecord, FuelStationRecord.source == DataSource.name)
    .where(FuelStationRecord.station_id == FuelStation.id, DataSource.attribution != "")
    .scalar_subquery()
    .label("attributions"),
).where(FuelStation.id == RESOLVED_STATION_ID)

NEARBY_OPERATORS = (
    select(
        FuelStation.operator_key.label("key"),
        func.mode().within_group(FuelStation.operator).label("name"),
        func.count().label("station_count"),
    )
    .where(IS_IN_RADIUS, FuelStation.operator_key.is_not(None))
    .group_by(FuelStation.operator_key)
    .order_by(func.count().desc(), FuelStation.operator_key)
)


@cache
def build_list_statement(
    sort: FuelSort, parameter_names: tuple[str, ...]
) -> Select[*tuple[Any, ...]]:
    """One statement gives a page, the number of all results and their lowest fresh price."""
    is_fresh = FuelPrice.updated_at >= FRESH_SINCE
    matches = (
        select(
            *_SITE_COLUMNS,
            FuelPrice.price,
            DISTANCE_M.label("distance_m"),
            and_(
                is_fresh, FuelPrice.price == func.min(FuelPrice.price).filter(is_fresh).over()
            ).label("is_cheapest"),
            func.count().over().label("total_count"),
        )
        .join(
            FuelPrice,
            and_(
                FuelPrice.station_id == FuelStation.id,
                FuelPrice.fuel_type == bindparam("fuel_type"),
            ),
            isouter=sort is FuelSort.DISTANCE,
        )
        .where(IS_IN_RADIUS, *get_filter_conditions(parameter_names))
        .subquery("matches")
    )
    sort_columns = ("price", "distance_m", "id") if sort is FuelSort.PRICE else ("distance_m", "id")
    sort_key = [matches.c[name] for name in sort_columns]
    page_query = select(matches).order_by(*sort_key).limit(bindparam("row_limit"))
    if "after_id" in parameter_names:
        cursor_key = [
            bindparam(f"after_{name}", type_=Text if name == "id" else Double)
            for name in sort_columns
        ]
        page_query = page_query.where(tuple_(*sort_key) > tuple_(*cursor_key))
    page = page_query.subquery("page")
    return select(page, _select_prices_json(page)).order_by(
        *(page.c[name] for name in sort_columns)
    )
