"""Reads the features that the basemap draws from an OSM extract."""

from collections.abc import Iterator
from pathlib import Path
from typing import NamedTuple

import osmium
import shapely
from osmium.filter import KeyFilter
from osmium.geom import WKBFactory
from osmium.osm import Area, Node, Way
from shapely import LineString, Point
from shapely.geometry.base import BaseGeometry

from dev.basemap.classification import (
    AREA_CLASSES,
    BUILDING_CLASS,
    LINE_CLASSES,
    POINT_CLASSES,
    TAG_KEYS,
    FeatureClass,
    Tags,
    classify_tags,
)

SEA_CLASS = FeatureClass("water", "water", 0)
SIDE_PROBE_OFFSET_DEG = 1e-7


class BasemapRow(NamedTuple):
    layer: str
    kind: str
    min_zoom: int
    name: str | None
    ref: str | None
    population: int
    is_tunnel: bool
    geometry_wkb_hex: str


def read_basemap_rows(extract_path: Path) -> Iterator[BasemapRow]:
    processor = (
        osmium.FileProcessor(extract_path)
        .with_areas(KeyFilter(*TAG_KEYS))
        .with_filter(KeyFilter(*TAG_KEYS))
    )
    wkb_factory = WKBFactory()
    coastlines = []
    for entity in processor:
        tags = dict(entity.tags)
        if isinstance(entity, Node):
            if "name" in tags and (point_class := classify_tags(tags, POINT_CLASSES)):
                yield _build_row(point_class, tags, wkb_factory.create_point(entity))
        elif isinstance(entity, Way):
            line_class = classify_tags(tags, LINE_CLASSES)
            if line_class and (line := _build_line(entity)):
                if line_class.layer == "coastline":
                    coastlines.append(line)
                else:
                    yield _build_row(line_class, tags, line.wkb_hex)
        elif isinstance(entity, Area) and entity.num_rings()[0] > 0:
            area_class = BUILDING_CLASS if "building" in tags else classify_tags(tags, AREA_CLASSES)
            if area_class:
                yield _build_row(area_class, tags, wkb_factory.create_multipolygon(entity))
    for polygon in build_sea_polygons(coastlines):
        yield _build_row(SEA_CLASS, {}, polygon.wkb_hex)


def build_sea_polygons(coastlines: list[LineString]) -> list[BaseGeometry]:
    """Cut the coastlines' bounding box into faces, and return those right of a coastline.

    OSM coastlines have the water on their right.
    """
    if not coastlines:
        return []
    merged = shapely.line_merge(shapely.multilinestrings(coastlines), directed=True)
    has_only_islands = bool(shapely.is_closed(shapely.get_parts(merged)).all())
    frame = merged.envelope.buffer(1 if has_only_islands else -1e-6, join_style="mitre")
    edges = shapely.get_parts(shapely.union_all([merged, frame.boundary]))
    sea_probes = shapely.multipoints([_get_point_on_right(line) for line in coastlines])
    return [
        face for face in shapely.get_parts(shapely.polygonize(edges)) if face.intersects(sea_probes)
    ]


def _get_point_on_right(line: LineString) -> Point:
    return LineString(line.coords[:2]).offset_curve(-SIDE_PROBE_OFFSET_DEG).centroid


def _build_line(way: Way) -> LineString | None:
    # Extracts cut ways at their edge, which leaves nodes without a location.
    points = [(node.lon, node.lat) for node in way.nodes if node.location.valid()]
    return LineString(points) if len(set(points)) > 1 else None


def _build_row(feature_class: FeatureClass, tags: Tags, geometry_wkb_hex: str) -> BasemapRow:
    population = tags.get("population", "")
    return BasemapRow(
        layer=feature_class.layer,
        kind=feature_class.kind,
        min_zoom=feature_class.min_zoom,
        name=None if feature_class is BUILDING_CLASS else tags.get("name"),
        ref=tags.get("ref") if feature_class.layer == "road" else None,
        population=int(population) if population.isdecimal() else 0,
        is_tunnel=tags.get("tunnel", "no") != "no",
        geometry_wkb_hex=geometry_wkb_hex,
    )
