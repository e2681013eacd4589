"""Writes minimal DATEX II v2 documents, for the demo data, tests and benchmarks."""

from collections.abc import Iterable, Sequence
from datetime import datetime
from xml.sax.saxutils import escape

from dev.demo.region.geometry import LatLng


def format_element(name: str, content: object, attributes: str = "") -> str:
    """`content` is XML. None gives no element."""
    return "" if content is None else f"<{name} {attributes}>{content}</{name}>"


def format_publication(
    type_name: str, records: Iterable[str], now: datetime, publisher: str = "demo"
) -> str:
    return f"""<d2LogicalModel xmlns="http://datex2.eu/schema/2/2_0"
        xmlns:xsi="http://www.w3.org/2001/XMLSchema-instance" modelBaseVersion="2">
        <payloadPublication xsi:type="{type_name}">
        <publicationTime>{now.isoformat()}</publicationTime>
        <publicationCreator><nationalIdentifier>{publisher}</nationalIdentifier></publicationCreator>
        {"".join(records)}</payloadPublication></d2LogicalModel>"""


def format_position(position: LatLng) -> str:
    return f"<latitude>{position[0]}</latitude><longitude>{position[1]}</longitude>"


def format_point(position: LatLng, bearing: float | None = None) -> str:
    coordinates = format_element("pointCoordinates", format_position(position))
    return format_element("pointByCoordinates", format_element("bearing", bearing) + coordinates)


def format_line(positions: Sequence[LatLng], road: str | None = None) -> str:
    values = " ".join(f"{lat:.6f} {lng:.6f}" for lat, lng in positions)
    line = format_element("gmlLineString", format_element("posList", values))
    return line + format_element("roadNumber", road)


def format_situation(
    record_id: str,
    type_name: str,
    location: str,
    *,
    details: str = "",
    starts_at: datetime | None = None,
    ends_at: datetime | None = None,
    delay_s: float | None = None,
    comments: dict[str, str] | None = None,
    validity: str = "",
) -> str:
    """`details` and `validity` are further children of the record and of its validity."""
    start = format_element("overallStartTime", starts_at and starts_at.isoformat())
    end = format_element("overallEndTime", ends_at and ends_at.isoformat())
    values = "".join(
        format_element("value", escape(text), f'lang="{language}"')
        for language, text in (comments or {}).items()
    )
    return f"""<situation id="{record_id}">
        <situationRecord id="{record_id}" xsi:type="{type_name}">
        <validity>{validity}<validityTimeSpecification>{start}{end}</validityTimeSpecification>
        </validity>
        <impact><delays>{format_element("delayTimeValue", delay_s)}</delays></impact>
        <generalPublicComment><comment><values>{values}</values></comment></generalPublicComment>
        <groupOfLocations>{location}</groupOfLocations>{details}</situationRecord></situation>"""


def format_site(site_id: str, location: str) -> str:
    site_location = format_element("measurementSiteLocation", location)
    return format_element("measurementSiteRecord", site_location, f'id="{site_id}"')


def format_speed_reading(
    site_id: str, speed_kmh: float, now: datetime, free_flow_speed_kmh: float | None = None
) -> str:
    return f"""<siteMeasurements><measurementSiteReference id="{site_id}"/>
        <measurementTimeDefault>{now.isoformat()}</measurementTimeDefault>
        <measuredValue><basicData>
        <averageVehicleSpeed><speed>{speed_kmh}</speed></averageVehicleSpeed>
        <freeFlowSpeed>{format_element("speed", free_flow_speed_kmh)}</freeFlowSpeed>
        </basicData></measuredValue></siteMeasurements>"""


CLOSURE_TYPE = "RoadOrCarriagewayOrLaneManagement"
ROAD_CLOSED = format_element("roadOrCarriagewayOrLaneManagementType", "roadClosed")
QUEUING_TRAFFIC = format_element("abnormalTrafficType", "queuingTraffic")
BOTH_DIRECTIONS = format_element("directionRelativeOnLinearSection", "both")
