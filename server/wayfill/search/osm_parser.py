"""Selects the searchable features of an OSM extract."""

import re
from collections.abc import Iterator, Mapping
from math import log10
from typing import NamedTuple

from shapely import LineString, MultiPolygon

from wayfill.feeds.fields import clean_text
from wayfill.feeds.records import ParsedItem
from wayfill.osm.features import OsmFeature
from wayfill.search.normalization import build_number_key
from wayfill.search.osm_tags import (
    ALTERNATIVE_NAME_KEYS,
    AMENITY_CATEGORIES,
    CATEGORY_IMPORTANCE,
    MUNICIPALITY_ADMIN_LEVEL,
    SETTLEMENT_TYPES,
    SIGHT_CATEGORIES,
    STREET_IMPORTANCE,
)
from wayfill.search.schemas import SearchCategory, SearchKind

DEFAULT_POINT_IMPORTANCE = 0.15
WIKIDATA_IMPORTANCE = 0.15


class PointRecord(NamedTuple):
    id: str
    kind: str
    category: str | None
    names: list[str]
    street: str | None
    house_number: str | None
    postcode: str | None
    town: str | None
    importance: float
    radius_m: float | None
    """For a town, its typical extent; a position belongs to the town nearest in these units."""
    lat: float
    lng: float


class WayRecord(NamedTuple):
    id: str
    street: str
    names: list[str]
    importance: float
    lat: float
    lng: float
    wkb: bytes


class AddressRecord(NamedTuple):
    id: str
    street: str
    house_number: str
    number_key: str
    postcode: str | None
    town: str | None
    lat: float
    lng: float


class MunicipalityRecord(NamedTuple):
    name: str
    wkb: bytes


def parse_feature(feature: OsmFeature) -> Iterator[ParsedItem]:
    tags, geometry = feature.tags, feature.geometry
    yield from _parse_addresses(feature)
    names = _list_names(tags)
    if not names:
        return
    if tags.get("admin_level") == MUNICIPALITY_ADMIN_LEVEL and isinstance(geometry, MultiPolygon):
        yield MunicipalityRecord(names[0], geometry.wkb)
    if tags.get("highway") in STREET_IMPORTANCE and isinstance(geometry, LineString):
        importance = STREET_IMPORTANCE[tags["highway"]]
        lat, lng = feature.get_position()
        yield WayRecord(feature.id, names[0], names, importance, lat, lng, geometry.wkb)
    if tags.get("place") in SETTLEMENT_TYPES:
        yield _parse_town(feature, names)
    elif category := _find_category(tags, SIGHT_CATEGORIES):
        yield _parse_point(feature, names, SearchKind.SIGHT, category)
    elif category := _find_category(tags, AMENITY_CATEGORIES):
        yield _parse_point(feature, names, SearchKind.AMENITY, category)


def _list_names(tags: Mapping[str, str]) -> list[str]:
    name = clean_text(tags.get("name"))
    if not name:
        return []
    alternatives = (
        clean_text(value)
        for key in ALTERNATIVE_NAME_KEYS
        if key in tags
        for value in tags[key].split(";")
    )
    return list(dict.fromkeys([name, *filter(None, alternatives)]))


def _parse_addresses(feature: OsmFeature) -> Iterator[AddressRecord]:
    tags = feature.tags
    street = clean_text(tags.get("addr:street") or tags.get("addr:place"))
    house_numbers = clean_text(tags.get("addr:housenumber"))
    if not street or not house_numbers:
        return
    postcode, town = clean_text(tags.get("addr:postcode")), clean_text(tags.get("addr:city"))
    lat, lng = feature.get_position()
    for house_number in map(str.strip, re.split("[;,]", house_numbers)):
        if key := build_number_key(house_number):
            yield AddressRecord(feature.id, street, house_number, key, postcode, town, lat, lng)


def _parse_town(feature: OsmFeature, names: list[str]) -> PointRecord:
    tags = feature.tags
    settlement_type = SETTLEMENT_TYPES[tags["place"]]
    population = tags.get("population", "")
    population_importance = log10(int(population[:9]) + 1) / 35 if population.isdecimal() else 0
    lat, lng = feature.get_position()
    return PointRecord(
        id=feature.id,
        kind=SearchKind.TOWN,
        category=None,
        names=names,
        street=None,
        house_number=None,
        postcode=clean_text(tags.get("postal_code") or tags.get("addr:postcode")),
        town=None,
        importance=settlement_type.importance + population_importance,
        radius_m=settlement_type.radius_m,
        lat=lat,
        lng=lng,
    )


def _parse_point(
    feature: OsmFeature, names: list[str], kind: SearchKind, category: SearchCategory
) -> PointRecord:
    tags = feature.tags
    importance = CATEGORY_IMPORTANCE.get(category, DEFAULT_POINT_IMPORTANCE)
    lat, lng = feature.get_position()
    return PointRecord(
        id=feature.id,
        kind=kind,
        category=category,
        names=names,
        street=clean_text(tags.get("addr:street")),
        house_number=clean_text(tags.get("addr:housenumber")),
        postcode=clean_text(tags.get("addr:postcode")),
        town=clean_text(tags.get("addr:city")),
        importance=importance + (WIKIDATA_IMPORTANCE if "wikidata" in tags else 0),
        radius_m=None,
        lat=lat,
        lng=lng,
    )


def _find_category(
    tags: Mapping[str, str], categories: Mapping[str, Mapping[str, SearchCategory]]
) -> SearchCategory | None:
    for key, categories_by_value in categories.items():
        if category := categories_by_value.get(tags.get(key, "")):
            return category
    return None
