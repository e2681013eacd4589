"""Fuel stations from OpenStreetMap (`amenity=fuel`)."""

from collections.abc import Iterator

from wayfill.fuel.records import StationRecord, build_station
from wayfill.osm.features import OsmFeature


def parse_osm_station(feature: OsmFeature) -> Iterator[StationRecord]:
    tags = feature.tags
    if tags.get("access") in ("private", "no") or tags.get("disused") == "yes":
        return
    street = tags.get("addr:street") or tags.get("addr:place")
    yield build_station(
        feature.id,
        feature.get_position(),
        name=tags.get("name"),
        operator=tags.get("brand") or tags.get("operator"),
        street=street and f"{street} {tags.get('addr:housenumber', '')}",
        postcode=tags.get("addr:postcode"),
        city=tags.get("addr:city"),
        opening_hours=tags.get("opening_hours"),
    )
