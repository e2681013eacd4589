"""Selects stored incidents, and describes them in the user's language."""

from datetime import datetime
from importlib.resources import files
from typing import Any

import orjson
from sqlalchemy import ColumnElement, Row, or_

from wayfill.schemas import Language
from wayfill.traffic.models import Incident
from wayfill.traffic.periods import Period, find_next_period
from wayfill.traffic.schemas import TrafficIncident
from wayfill.traffic.vocabulary import get_event_kind

type IncidentRow = Row[*tuple[Any, ...]]

EVENT_NAMES: dict[str, dict[Language, str]] = orjson.loads(
    files("wayfill.traffic").joinpath("event_names.json").read_bytes()
)
INCIDENT_COLUMNS = (
    *(Incident.id, Incident.event, Incident.road, Incident.texts, Incident.lat, Incident.lng),
    *(Incident.period_starts, Incident.period_ends, Incident.delay_s),
)
"""The columns that an `IncidentRow` has at least."""


def build_unexpired_condition(now: datetime | ColumnElement[datetime]) -> ColumnElement[bool]:
    return or_(Incident.expires_at.is_(None), Incident.expires_at > now)


def find_period(row: IncidentRow, time: datetime) -> Period | None:
    return find_next_period(map(Period, row.period_starts, row.period_ends), time)


def is_in_effect(row: IncidentRow, time: datetime) -> bool:
    period = find_period(row, time)
    return period is not None and period.contains_time(time)


def describe_incident(row: IncidentRow, language: Language, now: datetime) -> TrafficIncident:
    title = EVENT_NAMES[row.event][language]
    text = row.texts.get(language) or row.texts.get("en") or next(iter(row.texts.values()), None)
    period = find_period(row, now) or Period(None, None)
    return TrafficIncident(
        id=row.id,
        kind=get_event_kind(row.event),
        title=title,
        road=row.road,
        description=text or (f"{row.road}: {title}" if row.road else title),
        is_description_generated=text is None,
        lat=row.lat,
        lng=row.lng,
        starts_at=period.start,
        ends_at=period.end,
        delay_s=row.delay_s and round(row.delay_s),
    )
