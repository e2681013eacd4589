"""Parses the warnings, closures and roadworks of Autobahn GmbH's API."""

import re
from collections.abc import Iterator
from datetime import datetime, timedelta
from functools import partial
from typing import BinaryIO
from zoneinfo import ZoneInfo

from wayfill.feeds.errors import FileFormatError, RecordError
from wayfill.feeds.fields import clean_text, parse_iso_time
from wayfill.feeds.readers.json import JsonObject, read_json_objects, read_json_outline
from wayfill.feeds.records import ParsedItem, parse_or_reject
from wayfill.traffic.locations import RoadLocation, build_geometry, parse_lng_lat
from wayfill.traffic.periods import Period, sort_periods
from wayfill.traffic.records import (
    MAX_DELAY_S,
    MAX_SPEED_KMH,
    IncidentRecord,
    PublicationKind,
    PublicationRecord,
    build_incident,
    parse_quantity,
    parse_record_id,
)
from wayfill.traffic.vocabulary import IncidentEvent

CATEGORIES = ("warning", "closure", "roadworks")
GERMAN_TIME = ZoneInfo("Europe/Berlin")
# `isBlocked` is "false" even for closures.
DISPLAY_EVENTS = {
    "CLOSURE": IncidentEvent.ROAD_CLOSED,
    "CLOSURE_ENTRY_EXIT": IncidentEvent.RAMP_CLOSED,
    "ROADWORKS": IncidentEvent.ROADWORKS,
    "SHORT_TERM_ROADWORKS": IncidentEvent.ROADWORKS,
}
JAM_EVENTS = {
    "STATIONARY_TRAFFIC": IncidentEvent.STATIONARY_TRAFFIC,
    "QUEUING_TRAFFIC": IncidentEvent.QUEUING_TRAFFIC,
    "HEAVY_TRAFFIC": IncidentEvent.HEAVY_TRAFFIC,
}
DAY, CLOCK_TIME = r"(\d\d\.\d\d\.\d\d)", r"(\d\d:\d\d)"
START_LINE = re.compile(rf"^Beginn: {DAY} um {CLOCK_TIME}", re.MULTILINE)
END_LINE = re.compile(rf"^Ende: {DAY} um {CLOCK_TIME}", re.MULTILINE)
# "12.08.26 von 20:00 bis 24:00 Uhr", or "12.08.26 20:00 bis zum 13.08.26 05:00 Uhr".
PERIOD_LINE = re.compile(rf"{DAY} (?:von )?{CLOCK_TIME} (?:Uhr )?bis (?:zum {DAY} )?{CLOCK_TIME}")
SCHEDULE_PREFIXES = ("Zeitraum", "Beginn:", "Ende:", "(Ende der", "Ereignismeldung:", "Länge: konn")


def parse_autobahn(streams: Iterator[BinaryIO]) -> Iterator[ParsedItem]:
    for stream in streams:
        outline = read_json_outline(stream) or {}
        categories = [category for category in CATEGORIES if outline.get(category) == []]
        if not categories:
            raise FileFormatError(f"expected an object with an array {' or '.join(CATEGORIES)}")
        for category in categories:
            yield PublicationRecord(PublicationKind.INCIDENTS, category)
            parse = partial(_parse_report, category=category)
            for number, report in enumerate(read_json_objects(stream, f"{category}.item"), 1):
                yield from parse_or_reject(parse, report, f"{category} {number}")


def _parse_report(report: JsonObject, category: str) -> Iterator[IncidentRecord]:
    description = report.get("description")
    raw_lines = description if isinstance(description, list) else [description]
    lines = [line for line in map(clean_text, raw_lines) if line]
    text = "\n".join(lines)
    event = _classify_report(report, text)
    delay_min = parse_quantity(report.get("delayTimeValue"), "delayTimeValue", MAX_DELAY_S / 60)
    details = [line.lstrip("- ") for line in lines if not line.startswith(SCHEDULE_PREFIXES)]
    yield build_incident(
        parse_record_id(report.get("identifier")),
        category,
        event,
        _parse_location(report)._replace(is_ramp=event is IncidentEvent.RAMP_CLOSED),
        _parse_periods(report, text),
        road=(clean_text(report.get("title")) or "").partition("|")[0],
        texts={"de": " · ".join(details)},
        is_blocking=event in (IncidentEvent.ROAD_CLOSED, IncidentEvent.RAMP_CLOSED),
        delay_s=delay_min and delay_min * 60,
        speed_kmh=parse_quantity(report.get("averageSpeed"), "averageSpeed", MAX_SPEED_KMH),
    )


def _classify_report(report: JsonObject, text: str) -> IncidentEvent:
    display_type = str(report.get("display_type"))
    if display_type in DISPLAY_EVENTS:
        return DISPLAY_EVENTS[display_type]
    if display_type.startswith("WEIGHT_LIMIT"):
        return IncidentEvent.VEHICLE_RESTRICTION
    if re.search(r"\bUnfall\b", text):
        return IncidentEvent.ACCIDENT
    if jam_type := report.get("abnormalTrafficType"):
        return JAM_EVENTS.get(str(jam_type), IncidentEvent.SLOW_TRAFFIC)
    return IncidentEvent.OTHER


def _parse_location(report: JsonObject) -> RoadLocation:
    geometry, point = report.get("geometry"), report.get("coordinate")
    try:
        if geometry and geometry["type"] == "LineString" and geometry["coordinates"]:
            path = [parse_lng_lat(lat, lng) for lng, lat, *_ in geometry["coordinates"]]
        else:
            path = [parse_lng_lat((point or {})["lat"], (point or {})["long"])]
    except (LookupError, TypeError, ValueError):
        raise RecordError("location has no usable WGS 84 coordinates") from None
    return RoadLocation(build_geometry([path]).wkb)


def _parse_periods(report: JsonObject, text: str) -> list[Period]:
    """Only the German description states the end, and the nights of short-term works."""
    if listed_periods := sort_periods(
        Period(_parse_local_time(day, start), _parse_local_time(end_day or day, end))
        for day, start, end_day, end in PERIOD_LINE.findall(text)
    ):
        return listed_periods
    start_match, end_match = START_LINE.search(text), END_LINE.search(text)
    start_time = start_match and _parse_local_time(*start_match.groups())
    if timestamp := report.get("startTimestamp"):
        start_time = parse_iso_time(str(timestamp), "startTimestamp", GERMAN_TIME)
    if start_time is None and report.get("future") is True:
        raise RecordError("future report has no start time")
    return [Period(start_time, end_match and _parse_local_time(*end_match.groups()))]


def _parse_local_time(day: str, clock_time: str) -> datetime:
    hours, minutes = map(int, clock_time.split(":"))
    try:
        midnight = datetime.strptime(day, "%d.%m.%y").replace(tzinfo=GERMAN_TIME)
    except ValueError:
        raise RecordError("description has an invalid date", day, "description") from None
    return midnight + timedelta(hours=hours, minutes=minutes)
