"""Reads an extract once and hands each selected feature to the steps that want it."""

from collections.abc import Iterator, Sequence
from pathlib import Path

import osmium
import shapely
from osmium.filter import KeyFilter
from osmium.geom import WKBFactory
from osmium.osm import Area, Node, Way
from shapely.geometry.base import BaseGeometry

from wayfill.feeds.errors import FileFormatError
from wayfill.feeds.records import ParsedItem, Rejection, parse_or_reject
from wayfill.osm.features import OsmFeature, OsmStep


def parse_extract(path: Path, steps: Sequence[OsmStep]) -> Iterator[ParsedItem]:
    keys = {key for step in steps for key in step.tags}
    processor = (
        osmium.FileProcessor(path).with_areas(KeyFilter(*keys)).with_filter(KeyFilter(*keys))
    )
    try:
        for entity in processor:
            # Closed ways arrive as ways and again as areas; relations are used as areas only.
            if isinstance(entity, Node | Way) or (
                isinstance(entity, Area) and not entity.from_way()
            ):
                yield from _parse_entity(entity, steps)
    except (RuntimeError, ValueError, osmium.InvalidLocationError) as error:
        raise FileFormatError(f"the file is truncated or not an OSM extract: {error}") from error


def _parse_entity(entity: Node | Way | Area, steps: Sequence[OsmStep]) -> Iterator[ParsedItem]:
    tags = {tag.k: tag.v for tag in entity.tags}
    matching_steps = [step for step in steps if step.matches(tags)]
    if not matching_steps:
        return
    feature_id = (
        f"osm:r{entity.orig_id()}"
        if isinstance(entity, Area)
        else f"osm:{entity.type_str()}{entity.id}"
    )
    geometry = _build_geometry(entity)
    if geometry is None:
        yield Rejection("geometry is incomplete in the extract", feature_id)
        return
    feature = OsmFeature(feature_id, tags, geometry)
    for step in matching_steps:
        yield from parse_or_reject(step.parse, feature, feature_id)


def _build_geometry(entity: Node | Way | Area) -> BaseGeometry | None:
    if isinstance(entity, Node):
        return shapely.Point(entity.lon, entity.lat) if entity.location.valid() else None
    if isinstance(entity, Way):
        # Extracts cut ways at their edge, which leaves nodes without a location.
        points = [(node.lon, node.lat) for node in entity.nodes if node.location.valid()]
        return shapely.LineString(points) if len(set(points)) > 1 else None
    outer_ring_count, _ = entity.num_rings()
    return shapely.from_wkb(WKBFactory().create_multipolygon(entity)) if outer_ring_count else None
