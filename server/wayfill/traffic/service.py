"""Lists incidents by position or by id."""

from datetime import datetime
from typing import Any

from pydantic import BaseModel, FiniteFloat
from sqlalchemy import ColumnElement, Double, false, func, literal, select, tuple_
from sqlalchemy.ext.asyncio import AsyncConnection

from wayfill.errors import InvalidParameterError
from wayfill.pagination import decode_cursor, encode_cursor
from wayfill.schemas import ShortText
from wayfill.spatial_index import build_geography_point
from wayfill.traffic.incidents import INCIDENT_COLUMNS, build_unexpired_condition, describe_incident
from wayfill.traffic.models import Incident
from wayfill.traffic.schemas import IncidentPage, IncidentQuery, NearbyIncident


class SortKey(BaseModel):
    distance_m: FiniteFloat
    id: ShortText


async def find_incidents(
    connection: AsyncConnection, query: IncidentQuery, now: datetime
) -> IncidentPage:
    conditions = [build_unexpired_condition(now)]
    distance: ColumnElement[Any] = literal(0.0, Double)
    if query.lat is not None and query.lng is not None:
        centre = build_geography_point(query.lat, query.lng)
        distance = func.ST_Distance(Incident.location, centre, false(), type_=Double)
        if not query.id:
            radius_m = query.radius_km * 1000
            conditions.append(func.ST_DWithin(Incident.location, centre, radius_m, false()))
    elif not query.id or query.lat is not None or query.lng is not None:
        parameter = "lat" if query.lat is None else "lng"
        raise InvalidParameterError(parameter, "expected both lat and lng, or id")
    conditions.append(Incident.id.in_(query.id) if query.id else ~Incident.is_supplementary)
    if query.cursor:
        last_key = decode_cursor(query.cursor, SortKey)
        conditions.append(tuple_(distance, Incident.id) > (last_key.distance_m, last_key.id))

    page_size = max(query.limit, len(query.id))
    statement = (
        select(*INCIDENT_COLUMNS, distance.label("distance_m"))
        .where(*conditions)
        .order_by("distance_m", Incident.id)
        .limit(page_size + 1)
    )
    rows = (await connection.execute(statement)).all()
    next_cursor = None
    if len(rows) > page_size:
        last_row = rows[page_size - 1]
        next_cursor = encode_cursor(SortKey(distance_m=last_row.distance_m, id=last_row.id))
    items = [
        NearbyIncident(
            **dict(describe_incident(row, query.language, now)),
            distance_m=None if query.lat is None else round(row.distance_m),
        )
        for row in rows[:page_size]
    ]
    return IncidentPage(items=items, next_cursor=next_cursor)
