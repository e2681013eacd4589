"""Parses a DATEX II situation into one incident per situation record."""

from collections import defaultdict
from collections.abc import Iterator
from dataclasses import dataclass
from datetime import datetime
from functools import partial

from wayfill.feeds.errors import RecordError
from wayfill.feeds.readers.xml import XmlElement
from wayfill.feeds.records import ParsedItem, parse_or_reject
from wayfill.traffic.datex.elements import find_element, find_elements, find_text, get_type_name
from wayfill.traffic.datex.events import (
    RAMP_CLOSURES,
    classify_record,
    is_road_blocked,
    read_measure,
)
from wayfill.traffic.datex.locations import parse_location, read_road_name
from wayfill.traffic.datex.validity import parse_periods
from wayfill.traffic.records import (
    MAX_DELAY_S,
    IncidentRecord,
    build_incident,
    parse_quantity,
    parse_record_id,
)
from wayfill.traffic.vocabulary import IncidentEvent

MAX_QUEUE_LENGTH_M = 200_000
UNPUBLISHED_COMMENT_TYPES = {"internalNote", "dataProcessingNote", "locationDescriptor"}
ROADWORKS_METADATA_TYPES = {"roadworksType", "routeRecommendation"}
# The middle of each band.
DELAY_BANDS_S = {
    "upToTenMinutes": 300,
    "betweenTenMinutesAndThirtyMinutes": 1200,
    "betweenThirtyMinutesAndOneHour": 2700,
    "betweenOneHourAndThreeHours": 7200,
    "betweenThreeHoursAndSixHours": 16_200,
    "longerThanSixHours": 21_600,
}


@dataclass
class PublicationHeader:
    publisher: str = ""
    published_at: datetime | None = None


def parse_situation(situation: XmlElement, header: PublicationHeader) -> Iterator[ParsedItem]:
    parse = partial(_parse_record, situation=situation, header=header)
    incidents: list[IncidentRecord] = []
    for record in situation.iterchildren("{*}situationRecord"):
        for item in parse_or_reject(parse, record, f"record {record.get('id')}"):
            if isinstance(item, IncidentRecord):
                incidents.append(item)
            else:
                yield item
    yield from _mark_supplementary(incidents)


def _mark_supplementary(incidents: list[IncidentRecord]) -> Iterator[IncidentRecord]:
    """One set of roadworks often comes as a closure, a speed limit and a diversion."""
    seen_keys = set()
    for incident in sorted(incidents, key=lambda each: list(IncidentEvent).index(each.event)):
        key = (incident.wkb, incident.bearing, *incident.period_starts, *incident.period_ends)
        is_closure = incident.event in (IncidentEvent.ROAD_CLOSED, IncidentEvent.RAMP_CLOSED)
        has_own_effect = (
            incident.delay_s or incident.speed_kmh or (incident.is_blocking and not is_closure)
        )
        is_repeated = (key, incident.is_ramp) in seen_keys
        yield incident._replace(is_supplementary=is_repeated and not has_own_effect)
        seen_keys.add((key, incident.is_ramp))


def _parse_record(
    record: XmlElement, situation: XmlElement, header: PublicationHeader
) -> Iterator[IncidentRecord]:
    _check_is_public(record, situation.find("{*}headerInformation"))
    periods = parse_periods(record, header.published_at)
    reference = next(record.iterchildren("{*}groupOfLocations", "{*}locationReference"), None)
    if reference is None:
        raise RecordError("record has no location")
    location = parse_location(reference)
    if read_measure(record) in RAMP_CLOSURES:
        location = location._replace(is_ramp=True)
    event = classify_record(record, is_ramp=location.is_ramp)
    is_area = get_type_name(reference) in ("Area", "AreaLocation")
    yield build_incident(
        f"{header.publisher}:{parse_record_id(record.get('id'))}",
        header.publisher,
        event,
        location,
        periods,
        road=read_road_name(reference),
        texts=_read_comments(record),
        is_blocking=is_road_blocked(record, event) and not is_area,
        delay_s=_read_delay_s(record),
        length_m=parse_quantity(
            find_text(record, "queueLength"), "queueLength", MAX_QUEUE_LENGTH_M
        ),
    )


def _check_is_public(record: XmlElement, information: XmlElement | None) -> None:
    if find_text(information, "informationStatus") not in (None, "real"):
        raise RecordError("report is a test or an exercise")
    confidentiality = find_text(record, "confidentialityOverride") or find_text(
        information, "confidentiality"
    )
    if confidentiality not in (None, "noRestriction"):
        raise RecordError("report is not for the public")


def _read_comments(record: XmlElement) -> dict[str, str]:
    texts: defaultdict[str, list[str]] = defaultdict(list)
    for comment in record.iterchildren("{*}generalPublicComment"):
        comment_type = find_text(comment, "commentType", "commentType2")
        if comment_type in UNPUBLISHED_COMMENT_TYPES | ROADWORKS_METADATA_TYPES:
            continue
        for value in find_elements(comment, "value"):
            if text := (value.text or "").strip():
                texts[value.get("lang", "")].append(text)
    return {language: " · ".join(dict.fromkeys(parts)) for language, parts in texts.items()}


def _read_delay_s(record: XmlElement) -> float | None:
    delays = find_element(record, "delays")
    delay_s = parse_quantity(find_text(delays, "delayTimeValue"), "delayTimeValue", MAX_DELAY_S)
    return DELAY_BANDS_S.get(find_text(delays, "delayBand") or "") if delay_s is None else delay_s
