"""The incidents and coloured roads of a map area."""

from collections.abc import Iterator
from datetime import datetime
from typing import Any

import shapely
from sqlalchemy import ARRAY, ColumnElement, LargeBinary, Text, cast, func, select, true
from sqlalchemy.ext.asyncio import AsyncConnection

from wayfill.schemas import BoundingBox, Language
from wayfill.traffic.incidents import (
    INCIDENT_COLUMNS,
    IncidentRow,
    build_unexpired_condition,
    describe_incident,
    is_in_effect,
)
from wayfill.traffic.models import FlowSite, Incident
from wayfill.traffic.schemas import FlowLine, TrafficMap
from wayfill.traffic.vocabulary import FlowLevel, IncidentEvent, classify_jam, classify_speed_ratio

MAX_INCIDENT_COUNT = 300
MAX_FLOW_SITE_COUNT = 2000
SIMPLIFICATION_STEPS_PER_AREA = 4000
COORDINATE_DECIMALS = 6
# A longer straight line between two vertices would visibly leave the road.
MAX_DRAWN_VERTEX_SPACING_M = 500
# Without a published free-flow speed, the site's highest speed so far stands in, within this range.
MIN_ASSUMED_FREE_FLOW_KMH = 45
MAX_ASSUMED_FREE_FLOW_KMH = 100

SPEED_RATIO = FlowSite.speed_kmh / func.coalesce(
    FlowSite.free_flow_speed_kmh,
    func.least(
        func.greatest(FlowSite.highest_speed_kmh, MIN_ASSUMED_FREE_FLOW_KMH),
        MAX_ASSUMED_FREE_FLOW_KMH,
    ),
)
SEVERITY_RANK = func.array_position(cast(list(IncidentEvent), ARRAY(Text)), Incident.event)
IS_DRAWABLE_LINE = func.ST_Length(func.geography(Incident.geometry)).between(
    1, (func.ST_NPoints(Incident.geometry) - 1) * MAX_DRAWN_VERTEX_SPACING_M
)


async def load_traffic_map(
    connection: AsyncConnection, area: BoundingBox, language: Language, now: datetime
) -> TrafficMap:
    envelope = func.ST_MakeEnvelope(area.west, area.south, area.east, area.north, 4326)
    tolerance = (area.north - area.south) / SIMPLIFICATION_STEPS_PER_AREA

    def select_wkb(model: type[Incident | FlowSite]) -> ColumnElement[Any]:
        simplified = func.ST_Simplify(model.geometry, tolerance, true())
        return func.ST_AsBinary(simplified, type_=LargeBinary).label("wkb")

    incident_result = await connection.execute(
        select(*INCIDENT_COLUMNS, select_wkb(Incident), IS_DRAWABLE_LINE.label("is_drawable"))
        .add_columns(Incident.is_blocking, Incident.is_bidirectional, Incident.speed_kmh)
        .where(Incident.geometry.bool_op("&&")(envelope), build_unexpired_condition(now))
        .where(~Incident.is_supplementary)
        .order_by(func.coalesce(Incident.period_starts[1] > now, False), SEVERITY_RANK, Incident.id)
        .limit(MAX_INCIDENT_COUNT)
    )
    incident_rows = incident_result.all()
    site_rows = await connection.execute(
        select(select_wkb(FlowSite), FlowSite.is_bidirectional, SPEED_RATIO.label("speed_ratio"))
        .where(FlowSite.geometry.bool_op("&&")(envelope), FlowSite.expires_at > now)
        .order_by("speed_ratio", FlowSite.id)
        .limit(MAX_FLOW_SITE_COUNT)
    )
    flow = [
        line
        for row in site_rows
        for line in _build_lines(row, classify_speed_ratio(row.speed_ratio))
    ]
    for row in incident_rows:
        if row.is_drawable and (row.is_blocking or row.speed_kmh) and is_in_effect(row, now):
            level = FlowLevel.CLOSED if row.is_blocking else classify_jam(row.speed_kmh)
            flow += _build_lines(row, level)
    return TrafficMap(
        incidents=[describe_incident(row, language, now) for row in incident_rows],
        flow=sorted(flow, key=lambda line: list(FlowLevel).index(line.level)),
    )


def _build_lines(row: IncidentRow, level: FlowLevel) -> Iterator[FlowLine]:
    for part in shapely.get_parts(shapely.from_wkb(row.wkb)):
        coordinates = shapely.get_coordinates(part).round(COORDINATE_DECIMALS).tolist()
        yield FlowLine(level=level, coordinates=coordinates)
        if row.is_bidirectional and len(coordinates) > 1:
            yield FlowLine(level=level, coordinates=coordinates[::-1])
