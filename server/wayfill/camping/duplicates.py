"""Merges the OSM objects that describe one site, such as its node and its area."""

from wayfill.feeds.context import ImportContext

# 220 m of latitude; 75 to 195 m of longitude in Europe.
MAX_GAP_DEGREES = 0.002
COALESCED_COLUMNS = (
    "name",
    "street",
    "postcode",
    "city",
    "pitch_count",
    "is_free",
    "opening_hours",
    "phone",
    "email",
    "website",
)

# Ratings and favourites refer to ids, so rated and stored objects rank before new ones.
_CREATE_SHAPES = """
    CREATE TEMPORARY TABLE campsite_shapes AS
    SELECT id, kind, lower(name) AS name, shape, is_rated, row_number() OVER (
        ORDER BY is_rated DESC, name IS NULL, is_stored DESC, ST_Dimension(shape) DESC, id
    ) AS rank
    FROM (
        SELECT id, kind, name, ST_GeomFromWKB(shape_wkb) AS shape,
            id IN (SELECT campsite_id FROM campsite_ratings) AS is_rated,
            id IN (SELECT id FROM campsites) AS is_stored
        FROM staged_campsites
    ) AS staged
"""
_SELECT_PAIRS = """
    SELECT DISTINCT ON (duplicate.rank) duplicate.id AS duplicate_id, kept.id AS kept_id
    FROM campsite_shapes AS duplicate
    JOIN campsite_shapes AS kept ON ST_DWithin(duplicate.shape, kept.shape, :max_gap)
    WHERE kept.rank < duplicate.rank AND kept.kind = duplicate.kind AND NOT duplicate.is_rated
        AND coalesce(kept.name = duplicate.name, (
            least(ST_Dimension(kept.shape), ST_Dimension(duplicate.shape)) = 0
            AND ST_DWithin(duplicate.shape, kept.shape, 0)
        ))
    ORDER BY duplicate.rank DESC, kept.rank
"""


def merge_staged_duplicates(context: ImportContext) -> int:
    """Reduce `staged_campsites` to one row per site, and return the number of deleted rows.

    Two objects of one kind are duplicates if they are adjacent and have the same name, or if one
    is a node inside the other and either has no name. The kept row inherits the values it lacks.
    """
    context.execute(_CREATE_SHAPES)
    context.execute("CREATE INDEX ON campsite_shapes USING gist (shape)")
    context.execute("ANALYZE campsite_shapes")
    pairs = context.execute(_SELECT_PAIRS, max_gap=MAX_GAP_DEGREES).all()
    context.execute("DROP TABLE campsite_shapes")
    context.execute("CREATE INDEX ON staged_campsites (id)")
    assignments = ", ".join(
        f"{name} = coalesce(kept.{name}, duplicate.{name})" for name in COALESCED_COLUMNS
    )
    # The order of `pairs` lets values pass along a chain of duplicates.
    for pair in pairs:
        context.execute(
            f"""
            WITH duplicate AS (DELETE FROM staged_campsites WHERE id = :duplicate_id RETURNING *)
            UPDATE staged_campsites AS kept
            SET {assignments}, facilities = kept.facilities || ARRAY(
                SELECT facility FROM unnest(duplicate.facilities) AS facility
                WHERE facility <> ALL (kept.facilities)
            )
            FROM duplicate WHERE kept.id = :kept_id
            """,
            duplicate_id=pair.duplicate_id,
            kept_id=pair.kept_id,
        )
    return len(pairs)
