"""Country borders from GeoJSON and from OSM boundary relations, which take precedence."""

import re
from collections.abc import Iterator
from functools import partial
from typing import BinaryIO, NamedTuple

from shapely import MultiPolygon, Polygon
from shapely.errors import ShapelyError
from shapely.geometry import shape

from wayfill.feeds.context import ImportContext
from wayfill.feeds.errors import RecordError
from wayfill.feeds.fields import WORLD, clean_text
from wayfill.feeds.formats import FeedFormat, ImportTarget
from wayfill.feeds.readers.json import JsonObject, read_json_objects
from wayfill.feeds.records import ParsedItem, parse_or_reject
from wayfill.feeds.staging import StagingTable
from wayfill.osm.features import OsmFeature, OsmStep

MAX_PART_VERTICES = 128
CODE_PROPERTIES = ("iso", "ISO3166-1", "ISO3166-1:alpha2", "ISO3166-1-Alpha-2", "ISO_A2", "iso_a2")


class BorderRecord(NamedTuple):
    code: str
    name: str
    wkb: bytes


STAGED_BORDERS = StagingTable("staged_borders", BorderRecord, "country borders")


def parse_geojson(streams: Iterator[BinaryIO]) -> Iterator[ParsedItem]:
    for stream in streams:
        for number, feature in enumerate(read_json_objects(stream, "features.item"), start=1):
            yield from parse_or_reject(_parse_geojson_feature, feature, f"feature {number}")


def _parse_geojson_feature(feature: JsonObject) -> Iterator[BorderRecord]:
    try:
        properties = dict(feature["properties"])
        geometry = shape(feature["geometry"])
    except (AttributeError, LookupError, TypeError, ValueError, ShapelyError):
        raise RecordError("feature lacks properties or a valid geometry") from None
    if not isinstance(geometry, Polygon | MultiPolygon):
        raise RecordError("geometry is not a polygon")
    west, south, east, north = geometry.bounds
    if not (WORLD.contains_position(south, west) and WORLD.contains_position(north, east)):
        raise RecordError("coordinates are not WGS 84 degrees")
    yield _build_record(properties, geometry)


def parse_osm_boundary(feature: OsmFeature) -> Iterator[BorderRecord]:
    tags = feature.tags
    is_country = tags.get("boundary") == "administrative" and tags.get("admin_level") == "2"
    if is_country and isinstance(feature.geometry, MultiPolygon):
        yield _build_record(dict(tags), feature.geometry)


def _build_record(properties: JsonObject, geometry: Polygon | MultiPolygon) -> BorderRecord:
    for key in CODE_PROPERTIES:
        code = str(properties.get(key)).upper()
        if re.fullmatch("[A-Z]{2}", code):
            name = clean_text(properties.get("name:en") or properties.get("name"))
            return BorderRecord(code, name or code, geometry.wkb)
    raise RecordError("feature has no ISO 3166-1 alpha-2 code")


def merge_borders(context: ImportContext, *, is_exact: bool) -> None:
    """Replace the staged countries, except that an exact border yields only to an exact one."""
    codes = (
        context.execute(
            """
        INSERT INTO countries (code, name, is_exact, geometry)
        SELECT code, min(name), :is_exact,
               ST_Multi(ST_Union(ST_CollectionExtract(ST_MakeValid(ST_GeomFromWKB(wkb, 4326)), 3)))
        FROM staged_borders GROUP BY code
        ON CONFLICT (code) DO UPDATE
        SET name = excluded.name, is_exact = excluded.is_exact, geometry = excluded.geometry
        WHERE excluded.is_exact OR NOT countries.is_exact
        RETURNING code
        """,
            is_exact=is_exact,
        )
        .scalars()
        .all()
    )
    context.execute("DELETE FROM country_parts WHERE code = ANY(:codes)", codes=codes)
    context.execute(
        """
        INSERT INTO country_parts (code, is_exact, geometry)
        SELECT code, is_exact, ST_Subdivide(geometry, :max_vertices)
        FROM countries WHERE code = ANY(:codes)
        """,
        codes=codes,
        max_vertices=MAX_PART_VERTICES,
    )


BORDERS_FORMAT = FeedFormat(
    name="borders",
    attribution="© OpenStreetMap contributors",
    parse=parse_geojson,
    targets=(ImportTarget("borders", (STAGED_BORDERS,), partial(merge_borders, is_exact=False)),),
)

BORDERS_OSM_STEP = OsmStep(
    tags={"ISO3166-1": None, "ISO3166-1:alpha2": None},
    parse=parse_osm_boundary,
    target=ImportTarget("borders", (STAGED_BORDERS,), partial(merge_borders, is_exact=True)),
)
