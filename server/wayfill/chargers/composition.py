"""Rebuilds the stations in `affected_stations` from their records."""

from wayfill.chargers.filter_tokens import FILTER_TOKENS_SQL
from wayfill.feeds.context import ImportContext
from wayfill.live.events import PlaceChange, publish_place_changes

_COLUMNS = (
    "source", "name", "operator", "operator_key", "street", "postcode", "city", "lat", "lng",
    "opening_hours", "usage_cost", "payment_methods", "charge_points", "plug_powers",
    "filter_tokens", "updated_at",
)  # fmt: skip

_FIRST_VALUES_SQL = ", ".join(
    f"(array_agg({name} ORDER BY priority, source, id) FILTER (WHERE {name} IS NOT NULL))[1] "
    f"AS {name}"
    for name in (
        "name", "operator", "operator_key", "street", "postcode", "city", "lat", "lng",
        "opening_hours", "usage_cost",
    )
)  # fmt: skip

# The points come from one source only, since sources describe the same hardware.
_COMPOSED_STATIONS_SQL = f"""
    SELECT *, {FILTER_TOKENS_SQL} AS filter_tokens
    FROM (
        SELECT station_id AS id, {_FIRST_VALUES_SQL},
               (array_agg(source ORDER BY
                   NOT charge_points @? '$[*].connectors[*]', priority,
                   updated_at DESC NULLS LAST, source
               ))[1] AS source,
               max(updated_at) AS updated_at
        FROM charger_records WHERE station_id IN (SELECT id FROM affected_stations)
        GROUP BY station_id
    ) AS site,
    LATERAL (
        SELECT coalesce(array_agg(DISTINCT method), '{{}}') AS payment_methods
        FROM charger_records, unnest(payment_methods) AS method WHERE station_id = site.id
    ) AS payment,
    LATERAL (
        SELECT coalesce(jsonb_agg(point ORDER BY id, number), '[]') AS charge_points
        FROM charger_records,
             jsonb_array_elements(charge_points) WITH ORDINALITY AS points (point, number)
        -- As a filter rather than an index condition, since `source` is not selective.
        WHERE station_id = site.id AND source IS NOT DISTINCT FROM site.source
    ) AS points,
    LATERAL (
        SELECT coalesce(jsonb_object_agg(plug_type, power_kw), '{{}}') AS plug_powers
        FROM (
            SELECT connector ->> 'plug_type' AS plug_type,
                   coalesce(max((connector ->> 'power_kw')::float), 0) AS power_kw
            FROM jsonb_path_query(points.charge_points, '$[*].connectors[*]') AS connector
            GROUP BY 1
        ) AS plugs
    ) AS powers
"""

_NOTIFICATION_BATCH_SIZE = 5_000


def compose_stations(context: ImportContext) -> None:
    context.execute("ANALYZE affected_stations")
    _note_operators(context, "CREATE TEMPORARY TABLE affected_operators AS")
    _publish_changes(context)
    context.execute("""
        DELETE FROM charge_stations AS station
        WHERE id IN (SELECT id FROM affected_stations)
          AND NOT EXISTS (SELECT FROM charger_records WHERE station_id = station.id)
    """)
    columns = ", ".join(_COLUMNS)
    context.execute(f"""
        INSERT INTO charge_stations (id, {columns})
        SELECT id, {columns} FROM ({_COMPOSED_STATIONS_SQL}) AS composed
        ON CONFLICT (id) DO UPDATE
        SET ({columns}) = ({", ".join(f"excluded.{name}" for name in _COLUMNS)})
    """)
    _note_operators(context, "INSERT INTO affected_operators")
    _recount_operators(context)


def _note_operators(context: ImportContext, statement_start: str) -> None:
    context.execute(f"""
        {statement_start} SELECT DISTINCT operator_key AS key FROM charge_stations
        WHERE id IN (SELECT id FROM affected_stations) AND operator_key IS NOT NULL
    """)


def _recount_operators(context: ImportContext) -> None:
    context.execute("DELETE FROM charger_operators WHERE key IN (TABLE affected_operators)")
    context.execute("""
        INSERT INTO charger_operators (key, name, station_count)
        SELECT operator_key, mode() WITHIN GROUP (ORDER BY operator), count(*)
        FROM charge_stations WHERE operator_key IN (TABLE affected_operators)
        GROUP BY operator_key
    """)
    context.execute("DROP TABLE affected_operators")


def _publish_changes(context: ImportContext) -> None:
    """Announce each affected station at its stored position, or at its record's if it is new."""
    context.execute("""
        DECLARE changed_stations CURSOR FOR
        SELECT id, coalesce(station.lat, record.lat), coalesce(station.lng, record.lng)
        FROM (SELECT DISTINCT id FROM affected_stations) AS affected
        LEFT JOIN charge_stations AS station USING (id)
        LEFT JOIN charger_records AS record USING (id)
    """)
    while rows := context.execute(f"FETCH {_NOTIFICATION_BATCH_SIZE} FROM changed_stations").all():
        publish_place_changes(context.connection, "chargers", map(PlaceChange._make, rows))
    context.execute("CLOSE changed_stations")
