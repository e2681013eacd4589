"""Keeps the places of other domains in the index. A further kind needs one `LinkedKind`."""

from dataclasses import dataclass

from wayfill.feeds.context import ImportContext
from wayfill.search.schemas import SearchKind
from wayfill.search.writer import create_pending_entries, write_pending_entries


@dataclass(frozen=True)
class LinkedKind:
    kind: SearchKind
    target_name: str
    """The `ImportTarget` that writes the domain's table."""
    select_sql: str
    """Selects id, name, alternative name, street, postcode, town, lat and lng."""
    importance: float = 0.2


LINKED_KINDS = (
    LinkedKind(
        SearchKind.FUEL,
        "fuel",
        "SELECT id, name, operator, street, postcode, city, lat, lng FROM fuel_stations",
    ),
    LinkedKind(
        SearchKind.CHARGER,
        "chargers",
        "SELECT id, name, operator, street, postcode, city, lat, lng FROM charge_stations",
        importance=0.15,
    ),
    LinkedKind(
        SearchKind.CAMPSITE,
        "camping",
        "SELECT id, name, NULL, street, postcode, city, lat, lng FROM campsites",
    ),
    LinkedKind(
        SearchKind.CLUB_SITE,
        "club_sites",
        "SELECT id, name, NULL, street, postcode, city, lat, lng FROM club_sites",
    ),
)


def _select_nearest(column: str, kind: SearchKind, max_distance_m: int) -> str:
    point = "CAST(ST_Point(changes.lng, changes.lat, 4326) AS geography)"
    return f"""(
        SELECT {column} FROM search_entries
        WHERE kind = '{kind}' AND ST_DWithin(shape, {point}, {max_distance_m}, false)
        ORDER BY ST_Distance(shape, {point}, false) LIMIT 1
    )"""


_NEAREST_STREET_TOWN = _select_nearest("town", SearchKind.STREET, 200)
_NEAREST_TOWN = _select_nearest("coalesce(town, names[1])", SearchKind.TOWN, 5000)


def index_linked_places(context: ImportContext) -> None:
    for linked_kind in LINKED_KINDS:
        if linked_kind.target_name in context.target_names:
            _synchronize_kind(context, linked_kind)


def _synchronize_kind(context: ImportContext, linked_kind: LinkedKind) -> None:
    """Rewrite only the entries whose row changed; most imports change prices or statuses only."""
    create_pending_entries(context)
    pending_count = context.execute(
        f"""
        WITH places AS MATERIALIZED (
            SELECT *, md5(CAST(place AS text)) AS fingerprint
            FROM ({linked_kind.select_sql})
                AS place (id, name, alternative_name, street, postcode, town, lat, lng)
            WHERE coalesce(name, alternative_name, street) IS NOT NULL
        ), changes AS (
            SELECT entry.id AS entry_id, places.*
            FROM (SELECT * FROM search_entries WHERE source = :kind) AS entry
            FULL JOIN places USING (fingerprint)
            WHERE entry.id IS NULL OR places.id IS NULL
        ), deleted AS (
            DELETE FROM search_entries WHERE id IN (SELECT entry_id FROM changes)
        )
        INSERT INTO pending_entries (
            target_id, fingerprint, kind, names, street, postcode, town, importance, lat, lng
        )
        SELECT id, fingerprint, :kind,
               array_remove(
                   ARRAY[coalesce(name, alternative_name, street), alternative_name], NULL
               ),
               street, postcode, coalesce(town, {_NEAREST_STREET_TOWN}, {_NEAREST_TOWN}),
               :importance, lat, lng
        FROM changes WHERE id IS NOT NULL
        """,
        kind=linked_kind.kind.value,
        importance=linked_kind.importance,
    ).rowcount
    if pending_count:
        write_pending_entries(context, linked_kind.kind.value)
    else:
        context.execute("DROP TABLE pending_entries")
