"""The records that the traffic parsers yield."""

import re
from datetime import datetime
from enum import StrEnum
from typing import NamedTuple

import orjson

from wayfill.feeds.errors import RecordError
from wayfill.feeds.fields import clean_text, parse_number
from wayfill.feeds.staging import StagingTable
from wayfill.traffic.locations import RoadLocation
from wayfill.traffic.periods import Period
from wayfill.traffic.vocabulary import JAM_SPEEDS_KMH, IncidentEvent

MAX_ID_LENGTH = 150
MAX_DESCRIPTION_LENGTH = 600
MAX_SPEED_KMH = 250
MAX_DELAY_S = 24 * 3600


class PublicationKind(StrEnum):
    INCIDENTS = "INCIDENTS"
    SITES = "SITES"
    READINGS = "READINGS"


class PublicationRecord(NamedTuple):
    """Declares that the input holds everything of one kind that `publisher` reports."""

    kind: PublicationKind
    publisher: str


class IncidentRecord(NamedTuple):
    id: str
    publisher: str
    event: IncidentEvent
    road: str | None
    texts: str
    """A JSON object with the publisher's description by language."""
    is_blocking: bool
    is_supplementary: bool
    """A more severe record of the same situation has the same location and periods."""
    delay_s: float | None
    speed_kmh: float | None
    length_m: float | None
    period_starts: list[datetime | None]
    period_ends: list[datetime | None]
    lng: float
    lat: float
    wkb: bytes
    bearing: float | None
    bearing_tolerance: float | None
    is_bidirectional: bool
    is_ramp: bool


class SiteRecord(NamedTuple):
    id: str
    publisher: str
    wkb: bytes
    bearing: float | None
    bearing_tolerance: float | None
    is_bidirectional: bool
    is_ramp: bool


class ReadingRecord(NamedTuple):
    """A speed, a travel time, or neither if the site reports an error or saw no vehicle."""

    id: str
    measured_at: datetime
    speed_kmh: float | None
    free_flow_speed_kmh: float | None
    travel_time_s: float | None
    free_flow_travel_time_s: float | None


STAGED_PUBLICATIONS = StagingTable("staged_publications", PublicationRecord, "publications")
STAGED_INCIDENTS = StagingTable("staged_incidents", IncidentRecord, "incidents", ("id",))
STAGED_SITES = StagingTable("staged_sites", SiteRecord, "measurement sites", ("id",))
STAGED_READINGS = StagingTable("staged_readings", ReadingRecord, "readings", ("id",))


def parse_record_id(value: object) -> str:
    """Publishers' ids are free text, so they may hold spaces and colons."""
    record_id = clean_text(value, MAX_ID_LENGTH + 1)
    if record_id is None or len(record_id) > MAX_ID_LENGTH:
        raise RecordError(f"id is missing or longer than {MAX_ID_LENGTH} characters", value, "id")
    return record_id


def parse_quantity(value: object, column: str, maximum: float) -> float | None:
    """Return None for an absent value, and for placeholders such as -1."""
    if value is None or value == "":
        return None
    number = parse_number(value, column)
    return number if 0 <= number <= maximum else None


def build_incident(
    record_id: str,
    publisher: str,
    event: IncidentEvent,
    location: RoadLocation,
    periods: list[Period],
    *,
    road: str | None,
    texts: dict[str, str],
    is_blocking: bool,
    delay_s: float | None,
    speed_kmh: float | None = None,
    length_m: float | None = None,
) -> IncidentRecord:
    lng, lat = location.get_first_position()
    descriptions = {
        re.split("[-_]", language.lower())[0]: description
        for language, text in texts.items()
        if (description := clean_text(text, MAX_DESCRIPTION_LENGTH))
    }
    return IncidentRecord(
        id=record_id,
        publisher=publisher,
        event=event,
        road=clean_text(road),
        texts=orjson.dumps(descriptions).decode(),
        is_blocking=is_blocking,
        is_supplementary=False,
        delay_s=delay_s or None,
        speed_kmh=speed_kmh or JAM_SPEEDS_KMH.get(event),
        length_m=length_m or None,
        period_starts=[period.start for period in periods],
        period_ends=[period.end for period in periods],
        lng=lng,
        lat=lat,
        **location._asdict(),
    )
