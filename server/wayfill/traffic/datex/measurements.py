"""Parses DATEX II measurement sites, and their speeds and travel times."""

from collections.abc import Iterator
from statistics import fmean

from wayfill.feeds.errors import RecordError
from wayfill.feeds.readers.xml import XmlElement
from wayfill.traffic.datex.elements import find_element, find_elements, find_time
from wayfill.traffic.datex.locations import (
    COMPASS_BEARING_TOLERANCE,
    COMPASS_BEARINGS,
    parse_location,
)
from wayfill.traffic.datex.situations import PublicationHeader
from wayfill.traffic.records import (
    MAX_DELAY_S,
    MAX_SPEED_KMH,
    ReadingRecord,
    SiteRecord,
    parse_quantity,
    parse_record_id,
)

MAX_VEHICLE_COUNT = 1_000_000


def parse_site(site: XmlElement, header: PublicationHeader) -> Iterator[SiteRecord]:
    location = parse_location(site.find("{*}measurementSiteLocation"))
    side_bearing = COMPASS_BEARINGS.get(site.findtext("{*}measurementSide", "").strip())
    if location.bearing is None and side_bearing is not None:
        location = location._replace(
            bearing=side_bearing, bearing_tolerance=COMPASS_BEARING_TOLERANCE
        )
    yield SiteRecord(parse_record_id(site.get("id")), header.publisher, *location)


def parse_measurements(
    measurements: XmlElement, header: PublicationHeader
) -> Iterator[SiteRecord | ReadingRecord]:
    """Yield one reading for all lanes and vehicle classes, and the site if it is embedded."""
    reference = measurements.find("{*}measurementSiteReference")
    site_id = parse_record_id(None if reference is None else reference.get("id", reference.text))
    if (location := find_element(measurements, "pertinentLocation")) is not None:
        yield SiteRecord(site_id, header.publisher, *parse_location(location))
    measured_at = find_time(measurements, "measurementTimeDefault", "timeValue")
    measured_at = measured_at or header.published_at
    if measured_at is None:
        raise RecordError("reading has no time")
    travel_time_s = _average_values(measurements, "travelTime", "duration", MAX_DELAY_S)
    speed_kmh = _average_values(measurements, "averageVehicleSpeed", "speed", MAX_SPEED_KMH)
    free_flow_speed_kmh = _average_values(measurements, "freeFlowSpeed", "speed", MAX_SPEED_KMH)
    free_flow_travel_time_s = travel_time_s and (
        _average_values(measurements, "freeFlowTravelTime", "duration", MAX_DELAY_S)
        or _average_values(measurements, "normallyExpectedTravelTime", "duration", MAX_DELAY_S)
    )
    yield ReadingRecord(
        site_id, measured_at, speed_kmh, free_flow_speed_kmh, travel_time_s, free_flow_travel_time_s
    )


def _average_values(parent: XmlElement, name: str, field: str, maximum: float) -> float | None:
    """Average the valid values, weighted by the number of vehicles behind each."""
    values, weights = [], []
    for element in find_elements(parent, name):
        value = parse_quantity(element.findtext(f"{{*}}{field}"), field, maximum)
        if value is None or element.findtext("{*}dataError", "").strip() in ("true", "1"):
            continue
        count_text = element.get("numberOfInputValuesUsed")
        vehicle_count = parse_quantity(count_text, "numberOfInputValuesUsed", MAX_VEHICLE_COUNT)
        # A detector that saw no vehicle may report 0, which does not mean standstill.
        if value > 0 or (field == "speed" and vehicle_count):
            values.append(value)
            weights.append(vehicle_count or 1)
    return fmean(values, weights) if values else None
