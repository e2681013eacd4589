"""OpenStreetMap's `tourism=camp_site` and `tourism=caravan_site`."""

import re
from collections.abc import Iterator, Mapping
from typing import NamedTuple

from shapely import LineString, Polygon
from shapely.geometry.base import BaseGeometry

from wayfill.camping.enums import CampsiteKind, Facility
from wayfill.feeds.errors import RecordError
from wayfill.feeds.fields import clean_text
from wayfill.opening_hours.time_zones import find_time_zone, get_zone_country
from wayfill.osm.features import OsmFeature

KINDS = {"camp_site": CampsiteKind.CAMPSITE, "caravan_site": CampsiteKind.PITCH}
FACILITY_KEYS = {
    Facility.ELECTRICITY: ("power_supply", "power_supply:maxcurrent"),
    Facility.DRINKING_WATER: ("drinking_water", "water_point"),
    Facility.TOILETS: ("toilets",),
    Facility.SHOWERS: ("shower",),
    Facility.DUMP_STATION: ("sanitary_dump_station",),
    Facility.WIFI: ("internet_access",),
    Facility.LAUNDRY: ("washing_machine", "laundry_service"),
    Facility.SHOP: ("shop",),
    Facility.RESTAURANT: ("restaurant",),
    Facility.SWIMMING_POOL: ("swimming_pool",),
    Facility.PLAYGROUND: ("playground",),
    Facility.BARBECUE: ("bbq",),
    Facility.CABINS: ("cabins",),
    Facility.DOGS_ALLOWED: ("dog",),
    Facility.WHEELCHAIR_ACCESS: ("wheelchair",),
}
ABSENT_VALUES = {"", "no", "none", "0", "unknown"}
# For other facilities any value outside ABSENT_VALUES counts, such as `shower=hot`.
REQUIRED_VALUES = {
    Facility.WIFI: {"wlan", "wifi", "yes"},
    Facility.WHEELCHAIR_ACCESS: {"yes", "designated"},
}
FREE_BY_FEE = {"no": True, "yes": False}


class CampsiteRecord(NamedTuple):
    id: str
    name: str | None
    kind: CampsiteKind
    lat: float
    lng: float
    street: str | None
    postcode: str | None
    city: str | None
    country: str | None
    """The country of `time_zone`, which applies where no border is loaded."""
    facilities: list[str]
    pitch_count: int | None
    is_free: bool | None
    opening_hours: str | None
    time_zone: str
    phone: str | None
    email: str | None
    website: str | None
    shape_wkb: bytes
    """Staged only, to find duplicates."""


def parse_osm_campsite(feature: OsmFeature) -> Iterator[CampsiteRecord]:
    tags = feature.tags
    _reject_unusable_site(tags)
    lat, lng = feature.get_position()
    time_zone = find_time_zone(lat, lng)
    street = tags.get("addr:street") or tags.get("addr:place")
    yield CampsiteRecord(
        id=feature.id,
        name=clean_text(tags.get("name")),
        kind=KINDS[tags["tourism"]],
        lat=lat,
        lng=lng,
        street=clean_text(street and f"{street} {tags.get('addr:housenumber', '')}"),
        postcode=clean_text(tags.get("addr:postcode")),
        city=clean_text(tags.get("addr:city")),
        country=get_zone_country(time_zone),
        facilities=[facility.value for facility in Facility if _has_facility(tags, facility)],
        pitch_count=_parse_pitch_count(tags),
        is_free=FREE_BY_FEE.get(tags.get("fee", "")),
        opening_hours=clean_text(tags.get("opening_hours")),
        time_zone=time_zone,
        phone=_get_contact(tags, "phone") or _get_contact(tags, "mobile"),
        email=_get_contact(tags, "email"),
        website=_get_contact(tags, "website"),
        shape_wkb=_fill_closed_way(feature.geometry).wkb,
    )


def _fill_closed_way(geometry: BaseGeometry) -> BaseGeometry:
    is_area = isinstance(geometry, LineString) and geometry.is_ring
    return Polygon(geometry.coords) if is_area else geometry


def _reject_unusable_site(tags: Mapping[str, str]) -> None:
    if "yes" in (tags.get("disused"), tags.get("abandoned")):
        raise RecordError("campsite is disused")
    is_for_groups = "yes" in (tags.get("group_only"), tags.get("scout"))
    if is_for_groups or tags.get("access") in ("private", "no"):
        raise RecordError("campsite is not public")


def _has_facility(tags: Mapping[str, str], facility: Facility) -> bool:
    """The first of the facility's keys that is present decides."""
    value = next((tags[key] for key in FACILITY_KEYS[facility] if key in tags), "")
    values = {part.strip().lower() for part in value.split(";")} - ABSENT_VALUES
    return bool(values & REQUIRED_VALUES.get(facility, values))


def _parse_pitch_count(tags: Mapping[str, str]) -> int | None:
    # A camp_site's plain `capacity` can count persons instead of pitches.
    keys = ["capacity:pitches", "capacity:caravans"]
    if KINDS[tags["tourism"]] == CampsiteKind.PITCH:
        keys.append("capacity")
    counts = (tags.get(key, "") for key in keys)
    return next((int(count) for count in counts if re.fullmatch("[1-9][0-9]{0,4}", count)), None)


def _get_contact(tags: Mapping[str, str], key: str) -> str | None:
    """Return the first of the `;`-separated values of `key` or `contact:key`."""
    values = tags.get(key) or tags.get(f"contact:{key}", "")
    return clean_text(values.partition(";")[0])
