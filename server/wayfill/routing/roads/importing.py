"""Derives road limits and border crossings during `wayfill import osm` and `import borders`."""

from collections.abc import Iterator
from typing import NamedTuple

from shapely import LineString

from wayfill.feeds.context import ImportContext
from wayfill.feeds.formats import ImportTarget
from wayfill.feeds.staging import StagingTable
from wayfill.osm.features import OsmFeature, OsmStep
from wayfill.routing.roads.limits import parse_limits

MAIN_HIGHWAYS = {"motorway", "trunk", "primary", "secondary", "tertiary"}
DRIVABLE_HIGHWAYS = {
    *MAIN_HIGHWAYS,
    *(f"{highway}_link" for highway in MAIN_HIGHWAYS),
    *("unclassified", "residential", "living_street", "service", "track", "road"),
}
PATH_HIGHWAYS = {"cycleway", "footway", "path", "pedestrian", "steps", "bridleway"}
FERRY_ROUTES = {"ferry", "shuttle_train"}
MAX_OUTLINE_PART_VERTICES = 64


class RoadRecord(NamedTuple):
    way_id: int
    is_drivable: bool
    max_height_m: float | None
    max_weight_t: float | None
    wkb: bytes


STAGED_ROADS = StagingTable("staged_roads", RoadRecord, "roads")


def parse_road(feature: OsmFeature) -> Iterator[RoadRecord]:
    if isinstance(feature.geometry, LineString):
        way_id = int(feature.id.removeprefix("osm:w"))
        is_drivable = feature.tags.get("highway") not in PATH_HIGHWAYS
        yield RoadRecord(way_id, is_drivable, *parse_limits(feature.tags), feature.geometry.wkb)


def merge_roads(context: ImportContext) -> None:
    context.execute("DELETE FROM road_limits WHERE source = :source")
    # Neighbouring extracts share the ways at their edges.
    context.execute("""
        INSERT INTO road_limits (way_id, source, max_height_m, max_weight_t)
        SELECT DISTINCT ON (way_id) way_id, :source, max_height_m, max_weight_t FROM staged_roads
        WHERE num_nonnulls(max_height_m, max_weight_t) > 0
        ON CONFLICT (way_id) DO UPDATE SET source = excluded.source,
            max_height_m = excluded.max_height_m, max_weight_t = excluded.max_weight_t
    """)
    context.execute("DELETE FROM border_roads WHERE source = :source")
    context.execute("""
        INSERT INTO border_roads (source, is_drivable, geometry)
        SELECT :source, is_drivable, line
        FROM staged_roads, ST_GeomFromWKB(wkb, 4326) AS line
        WHERE NOT EXISTS (SELECT FROM country_parts WHERE ST_ContainsProperly(geometry, line))
    """)


def rebuild_border_crossings(context: ImportContext) -> None:
    if context.target_names.isdisjoint({"borders", "roads"}):
        return
    context.execute("DELETE FROM border_crossings")
    context.execute("ANALYZE border_roads")
    context.execute(
        """
        WITH outlines AS MATERIALIZED (
            SELECT code, ST_Subdivide(ST_Boundary(geometry), :max_vertices) AS line FROM countries
            WHERE EXISTS (SELECT FROM border_roads WHERE geometry && countries.geometry)
        )
        INSERT INTO border_crossings (country, is_drivable, location)
        SELECT code, bool_or(is_drivable), ST_PointOnSurface(contact.geom) AS location
        FROM outlines JOIN border_roads ON ST_Intersects(line, geometry),
             ST_Dump(ST_Intersection(line, geometry)) AS contact
        GROUP BY code, location
        """,
        max_vertices=MAX_OUTLINE_PART_VERTICES,
    )


ROADS_OSM_STEP = OsmStep(
    tags={"highway": DRIVABLE_HIGHWAYS | PATH_HIGHWAYS, "route": FERRY_ROUTES},
    parse=parse_road,
    target=ImportTarget("roads", (STAGED_ROADS,), merge_roads),
)
