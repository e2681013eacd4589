"""Replaces the entries of one extract: assigns towns, then merges ways and addresses to streets."""

from wayfill.feeds.context import ImportContext
from wayfill.feeds.formats import ImportTarget
from wayfill.feeds.staging import StagingTable
from wayfill.osm.features import OsmStep
from wayfill.search import osm_parser
from wayfill.search.osm_tags import SEARCHABLE_TAGS
from wayfill.search.writer import create_pending_entries, write_pending_entries

SAME_STREET_DEGREES = 0.005
# Parts further apart are different streets, even if street name and town name are equal.
STREET_CLUSTER_DEGREES = 0.05
MAX_TOWN_DISTANCE_DEGREES = 0.2
# Smaller settlements are shown with their municipality.
MIN_INDEPENDENT_RADIUS_M = 3000
SIMPLIFICATION_DEGREES = 0.00005

STAGING_TABLES = (
    StagingTable("staged_search_points", osm_parser.PointRecord, "towns and sights", ("id",)),
    StagingTable("staged_search_ways", osm_parser.WayRecord, "named ways"),
    StagingTable("staged_search_addresses", osm_parser.AddressRecord, "addresses"),
    StagingTable("staged_search_municipalities", osm_parser.MunicipalityRecord, "municipalities"),
)


def _select_locality(row: str, column: str = "name") -> str:
    """Return the SQL for the settlement that is nearest to `row` relative to its extent."""
    point = f"ST_Point({row}.lng, {row}.lat, 4326)"
    return f"""(
        SELECT {column} FROM (
            SELECT * FROM settlements ORDER BY point <-> {point} LIMIT 8
        ) AS nearest
        WHERE ST_DWithin(point, {point}, {MAX_TOWN_DISTANCE_DEGREES})
        ORDER BY ST_DistanceSphere(point, {point}) / radius_m LIMIT 1
    )"""


def _select_town(row: str) -> str:
    point = f"ST_Point({row}.lng, {row}.lat, 4326)"
    return f"""coalesce(
        (SELECT name FROM municipalities WHERE ST_Intersects(area, {point}) LIMIT 1),
        {_select_locality(row)}
    )"""


_CREATE_TOWN_LOOKUPS = (
    """
    CREATE TEMPORARY TABLE settlements AS
    SELECT id, names[1] AS name, radius_m, ST_Point(lng, lat, 4326) AS point
    FROM staged_search_points WHERE radius_m IS NOT NULL
    """,
    """
    CREATE TEMPORARY TABLE municipalities AS
    SELECT name, ST_Subdivide(ST_MakeValid(ST_GeomFromWKB(wkb, 4326)), 64) AS area
    FROM staged_search_municipalities
    """,
    """
    CREATE TEMPORARY TABLE postal_streets AS
    SELECT street, town, ST_Envelope(ST_Collect(ST_Point(lng, lat, 4326))) AS area,
           count(*) AS address_count
    FROM staged_search_addresses WHERE town IS NOT NULL
    GROUP BY street, town, floor(lat * 50), floor(lng * 50)
    """,
    "CREATE INDEX ON settlements USING gist (point)",
    "CREATE INDEX ON settlements (name)",
    "CREATE INDEX ON municipalities USING gist (area)",
    "CREATE INDEX ON postal_streets USING gist (area)",
    "ANALYZE settlements, municipalities, postal_streets",
)

# A part without addr:city takes the town of the addresses along the same street, if there are any.
_CREATE_STREET_PARTS = f"""
    CREATE TEMPORARY TABLE street_parts AS
    WITH parts AS (
        SELECT id, street, names, importance, NULL AS house_number, NULL AS number_key,
               NULL AS postcode, NULL AS town, lat, lng, wkb
        FROM staged_search_ways
        UNION ALL
        SELECT id, street, NULL, NULL, house_number, number_key, postcode, town, lat, lng, NULL
        FROM staged_search_addresses
    ), located AS MATERIALIZED (
        SELECT id, street, names, importance, house_number, number_key, postcode, lat, lng, wkb,
               coalesce(town, (
                   SELECT town FROM postal_streets
                   WHERE street = parts.street
                     AND ST_DWithin(area, ST_Point(lng, lat, 4326), {SAME_STREET_DEGREES})
                   ORDER BY ST_Distance(area, ST_Point(lng, lat, 4326)), address_count DESC LIMIT 1
               ), {_select_town("parts")}) AS town
        FROM parts
    ), clustered AS (
        SELECT *, ST_ClusterDBSCAN(ST_Point(lng, lat), {STREET_CLUSTER_DEGREES}, 1)
                  OVER (PARTITION BY street, town) AS cluster
        FROM located
    )
    SELECT *, min(id) OVER street || '/' || street AS target_id,
           row_number() OVER (street ORDER BY wkb IS NULL, lat + lng) AS part_number,
           count(wkb) OVER street AS way_count, count(*) OVER street AS part_count
    FROM clustered WINDOW street AS (PARTITION BY street, town, cluster)
"""

# A street's position is the midpoint of its middle way or, without ways, its middle address.
_ADD_STREETS = f"""
    INSERT INTO pending_entries (
        target_id, kind, names, postcode, town, further_context, importance, lat, lng, lines
    )
    SELECT target_id, 'STREET', coalesce(names, ARRAY[street]), main_postcode, town,
           concat_ws(' ', postcodes, {_select_locality("middle")}),
           coalesce(max_importance, 0.2), lat, lng, lines
    FROM street_parts AS middle
    JOIN (
        SELECT target_id, max(importance) AS max_importance,
               mode() WITHIN GROUP (ORDER BY postcode) AS main_postcode,
               string_agg(DISTINCT postcode, ' ') AS postcodes,
               ST_Simplify(ST_Collect(ST_GeomFromWKB(wkb, 4326)), {SIMPLIFICATION_DEGREES}, true)
                   AS lines
        FROM street_parts GROUP BY target_id
    ) AS streets USING (target_id)
    WHERE part_number = (coalesce(nullif(way_count, 0), part_count) + 1) / 2
"""

_ADD_POINTS = f"""
    INSERT INTO pending_entries (
        target_id, kind, category, names, street, house_number, postcode, town, further_context,
        importance, lat, lng
    )
    SELECT id, kind, category, names, street, house_number, postcode,
           CASE WHEN coalesce(radius_m, 0) < {MIN_INDEPENDENT_RADIUS_M}
                THEN coalesce(town, {_select_town("points")}) END,
           CASE WHEN kind <> 'TOWN' THEN {_select_locality("points")} END, importance, lat, lng
    FROM staged_search_points AS points
"""

# Each postcode becomes an alternative name of the settlement that holds most of its streets.
_ADD_TOWN_POSTCODES = f"""
    WITH postcodes AS (
        SELECT postcode, town, count(*) AS street_count,
               percentile_disc(0.5) WITHIN GROUP (ORDER BY lat) AS lat,
               percentile_disc(0.5) WITHIN GROUP (ORDER BY lng) AS lng
        FROM pending_entries WHERE kind = 'STREET' AND postcode IS NOT NULL
        GROUP BY postcode, town
    ), assigned AS (
        SELECT *, coalesce((
            SELECT id FROM settlements WHERE name = town
              AND ST_DWithin(point, ST_Point(lng, lat, 4326), {MAX_TOWN_DISTANCE_DEGREES}) LIMIT 1
        ), {_select_locality("postcodes", "id")}) AS id,
        max(street_count) OVER (PARTITION BY postcode) AS max_street_count
        FROM postcodes
    ), towns AS (
        SELECT id, array_agg(DISTINCT postcode) AS postcodes FROM assigned
        WHERE street_count * 10 >= max_street_count GROUP BY id
    )
    UPDATE pending_entries
    SET names = names || postcodes, further_context = array_to_string(postcodes, ' '),
        postcode = coalesce(postcode, CASE WHEN cardinality(postcodes) = 1 THEN postcodes[1] END)
    FROM towns WHERE target_id = towns.id
"""

_DELETE_PREVIOUS = (
    """
    DELETE FROM search_addresses
    WHERE entry_id IN (SELECT id FROM search_entries WHERE source = :source)
    """,
    "DELETE FROM search_entries WHERE source = :source",
    "DELETE FROM search_words WHERE source = :source",
)

_INSERT_ADDRESSES = """
    INSERT INTO search_addresses (entry_id, number_key, house_number, postcode, lat, lng, location)
    SELECT DISTINCT ON (entry.id, number_key)
           entry.id, number_key, part.house_number, part.postcode, part.lat, part.lng,
           ST_Point(part.lng, part.lat, 4326)
    FROM street_parts AS part
    JOIN search_entries AS entry ON entry.source = :source AND entry.target_id = part.target_id
    WHERE number_key IS NOT NULL
    ORDER BY entry.id, number_key, part.postcode IS NULL, part.id
"""


def merge_extract(context: ImportContext) -> None:
    create_pending_entries(context)
    for statement in (
        *_CREATE_TOWN_LOOKUPS,
        _CREATE_STREET_PARTS,
        "ANALYZE street_parts",
        _ADD_STREETS,
        _ADD_POINTS,
        "ANALYZE pending_entries",
        _ADD_TOWN_POSTCODES,
        *_DELETE_PREVIOUS,
    ):
        context.execute(statement)
    write_pending_entries(context, context.source)
    context.execute("ANALYZE search_entries, search_words")
    context.execute(_INSERT_ADDRESSES)
    context.execute("ANALYZE search_addresses")
    context.execute("DROP TABLE settlements, municipalities, postal_streets, street_parts")


SEARCH_OSM_STEP = OsmStep(
    tags=SEARCHABLE_TAGS,
    parse=osm_parser.parse_feature,
    target=ImportTarget("search", STAGING_TABLES, merge_extract),
)
