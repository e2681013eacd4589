"""Reads the incidents and flow readings near routes."""

from collections.abc import Sequence
from datetime import datetime
from typing import Any

import shapely
from sqlalchemy import (
    Boolean,
    ColumnElement,
    Double,
    LargeBinary,
    Row,
    bindparam,
    cast,
    exists,
    func,
    null,
    select,
    union_all,
)
from sqlalchemy.dialects.postgresql import distinct_on
from sqlalchemy.ext.asyncio import AsyncConnection

from wayfill.routing.corridor import METRES_PER_DEGREE, PIECES_PARAMETER, encode_pieces
from wayfill.routing.geometry import FloatArray
from wayfill.routing.route import Route
from wayfill.routing.traffic.projection import MAX_OFFSET_M, compute_min_lng_scale
from wayfill.traffic.incidents import INCIDENT_COLUMNS, build_unexpired_condition
from wayfill.traffic.models import FlowSite, Incident

type Report = Row[*tuple[Any, ...]]
"""An `IncidentRow`, or a flow reading, whose `event` is None."""

SIMPLIFICATION_DEGREES = 0.0002
# Exceeds the matching tolerance up to latitude 88.
BOUNDS_MARGIN_DEGREES = 0.01
SEGMENTS_PER_PIECE = 8

NOW = bindparam("now", type_=Incident.expires_at.type)
RADIUS_DEGREES = bindparam("radius_degrees", type_=Double)
BOUND_NAMES = ("west", "south", "east", "north")
ENVELOPE = func.ST_MakeEnvelope(*(bindparam(name, type_=Double) for name in BOUND_NAMES), 4326)
PIECES = (
    select(func.ST_GeomFromWKB(func.unnest(PIECES_PARAMETER), 4326))
    .cte("pieces")
    .prefix_with("MATERIALIZED")
)


def _list_shared_columns(model: type[Incident | FlowSite]) -> list[Any]:
    return [
        func.ST_AsBinary(model.geometry, type_=LargeBinary).label("wkb"),
        *(model.bearing, model.bearing_tolerance, model.is_bidirectional, model.is_ramp),
        *(model.speed_kmh, model.length_m),
    ]


def _build_proximity_condition(model: type[Incident | FlowSite]) -> ColumnElement[bool]:
    return func.ST_DWithin(model.geometry, PIECES.c[0], RADIUS_DEGREES)


SELECT_REPORTS = union_all(
    select(*INCIDENT_COLUMNS, *_list_shared_columns(Incident), Incident.is_blocking)
    .add_columns(cast(null(), Double).label("free_flow_speed_kmh"))
    .join_from(Incident, PIECES, _build_proximity_condition(Incident))
    .where(build_unexpired_condition(NOW), ~Incident.is_supplementary)
    .ext(distinct_on(Incident.id)),
    select(FlowSite.id, *(cast(null(), column.type) for column in INCIDENT_COLUMNS[1:]))
    .add_columns(*_list_shared_columns(FlowSite), cast(null(), Boolean))
    .add_columns(FlowSite.free_flow_speed_kmh)
    .join_from(FlowSite, PIECES, _build_proximity_condition(FlowSite))
    # A detector whose direction is unknown could be measuring the oncoming traffic.
    .where(FlowSite.expires_at > NOW, (FlowSite.length_m > 0) | FlowSite.bearing.is_not(None))
    .ext(distinct_on(FlowSite.id)),
)
SELECT_HAS_REPORTS = select(
    exists().where(Incident.geometry.intersects(ENVELOPE), build_unexpired_condition(NOW))
    | exists().where(FlowSite.geometry.intersects(ENVELOPE), FlowSite.expires_at > NOW)
)


async def has_reports_in_bounds(
    connection: AsyncConnection, bounds: FloatArray, now: datetime
) -> bool:
    """Whether a report may match a route between the south-west and north-east `bounds`."""
    values = [*(bounds[0] - BOUNDS_MARGIN_DEGREES), *(bounds[1] + BOUNDS_MARGIN_DEGREES)]
    parameters = {"now": now, **dict(zip(BOUND_NAMES, values, strict=True))}
    return bool(await connection.scalar(SELECT_HAS_REPORTS, parameters))


async def load_reports(
    connection: AsyncConnection, routes: Sequence[Route], now: datetime
) -> Sequence[Report]:
    pieces = list(dict.fromkeys(piece for route in routes for piece in _split_route(route)))
    max_offset_degrees = MAX_OFFSET_M / METRES_PER_DEGREE / min(map(compute_min_lng_scale, routes))
    radius_degrees = max_offset_degrees + SIMPLIFICATION_DEGREES
    parameters = {"pieces": pieces, "now": now, "radius_degrees": radius_degrees}
    return (await connection.execute(SELECT_REPORTS, parameters)).all()


def _split_route(route: Route) -> list[bytes]:
    line = shapely.linestrings(route.coordinates)
    simplified = shapely.simplify(line, SIMPLIFICATION_DEGREES, preserve_topology=False)
    return encode_pieces(shapely.get_coordinates(simplified), SEGMENTS_PER_PIECE)
