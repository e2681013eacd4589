"""Moves staged charger records into `charger_records`, then updates the affected stations."""

from wayfill.chargers.composition import compose_stations
from wayfill.chargers.matching import assign_stations
from wayfill.chargers.records import ChargerRow
from wayfill.feeds.context import ImportContext
from wayfill.feeds.errors import FeedError
from wayfill.feeds.formats import ImportTarget
from wayfill.feeds.snapshots import prefix_staged_ids, refuse_mass_deletion
from wayfill.feeds.staging import StagingTable

# A station takes its values from the source with the lowest number that has them.
FORMAT_PRIORITIES = {"ocpi": 1, "bnetza": 2, "ocm": 3, "osm": 4}
# A small source may withdraw all its chargers. More than these count towards mass deletion.
MAX_TRUSTED_HIDDEN_COUNT = 10

STAGED_CHARGERS = StagingTable("staged_chargers", ChargerRow, "chargers", unique_columns=("id",))

_VALUE_COLUMNS = [name for name in ChargerRow._fields if name not in {"id", "hidden_reason"}]


def merge_chargers(context: ImportContext) -> None:
    # OpenStreetMap ids are global, so overlapping extracts share their records.
    if context.format_name != "osm":
        prefix_staged_ids(context, STAGED_CHARGERS)
    context.execute("CREATE TEMPORARY TABLE affected_stations (id text)")
    _refuse_older_capture(context)
    _delete_withdrawn_records(context)
    _upsert_records(context)
    assign_stations(context)
    compose_stations(context)
    context.execute("DROP TABLE affected_stations")


def _refuse_older_capture(context: ImportContext) -> None:
    counts = context.execute("""
        SELECT count(*) FILTER (WHERE staged.updated_at < stored.updated_at) AS older,
               count(*) FILTER (WHERE staged.updated_at > stored.updated_at) AS newer
        FROM staged_chargers AS staged JOIN charger_records AS stored USING (id)
    """).one()
    # Removing a charge point can lower its location's time, so a few older records prove nothing.
    record_count = context.report.imported_counts[STAGED_CHARGERS.label]
    if counts.older > max(counts.newer, record_count // 100):
        raise FeedError(
            f"the capture is older than the loaded one: {counts.older:,} chargers of source "
            f"{context.source!r} have a newer version in the database"
        )


def _delete_withdrawn_records(context: ImportContext) -> None:
    """Delete the records that the snapshot lacks or hides.

    A named source is replaced as a whole. A format's default source collects unrelated files, so
    there only the scopes in the input are replaced.
    """
    is_replaced = """
        source = :source AND (:is_named OR scope IN (SELECT scope FROM staged_chargers))
    """
    is_named = context.options.source is not None or context.format_name == "osm"
    existing_count = context.execute(
        f"SELECT count(*) FROM charger_records WHERE {is_replaced}", is_named=is_named
    ).scalar_one()
    deleted_count = context.execute(
        f"""
        WITH deleted AS (
            DELETE FROM charger_records AS stored
            WHERE {is_replaced} AND NOT EXISTS (SELECT FROM staged_chargers WHERE id = stored.id)
            RETURNING station_id
        )
        INSERT INTO affected_stations SELECT station_id FROM deleted
        """,
        is_named=is_named,
    ).rowcount
    hidden_count = _delete_hidden_records(context)
    if hidden_count > MAX_TRUSTED_HIDDEN_COUNT:
        deleted_count += hidden_count
    refuse_mass_deletion(
        context, STAGED_CHARGERS.label, deleted_count=deleted_count, existing_count=existing_count
    )


def _delete_hidden_records(context: ImportContext) -> int:
    """Reject the staged records that must not show; return the number of stored ones deleted."""
    deleted_count = context.execute("""
        WITH deleted AS (
            DELETE FROM charger_records
            WHERE id IN (SELECT id FROM staged_chargers WHERE hidden_reason IS NOT NULL)
            RETURNING station_id
        )
        INSERT INTO affected_stations SELECT station_id FROM deleted
    """).rowcount
    hidden_counts = context.execute("""
        WITH hidden AS (
            DELETE FROM staged_chargers WHERE hidden_reason IS NOT NULL RETURNING hidden_reason
        )
        SELECT hidden_reason, count(*) AS record_count FROM hidden GROUP BY hidden_reason
    """)
    for row in hidden_counts.all():
        reason = f"charger is {row.hidden_reason}"
        context.report.reject_staged(STAGED_CHARGERS.label, reason, row.record_count)
    return deleted_count


def _upsert_records(context: ImportContext) -> None:
    columns = ", ".join(_VALUE_COLUMNS)
    staged_values = ", ".join(
        "staged.charge_points::jsonb" if name == "charge_points" else f"staged.{name}"
        for name in _VALUE_COLUMNS
    )
    stored_values = ", ".join(f"stored.{name}" for name in _VALUE_COLUMNS)
    context.execute(f"""
        WITH updated AS (
            UPDATE charger_records AS stored SET ({columns}) = ({staged_values})
            FROM staged_chargers AS staged
            WHERE staged.id = stored.id AND ({stored_values}) IS DISTINCT FROM ({staged_values})
            RETURNING station_id
        )
        INSERT INTO affected_stations SELECT station_id FROM updated
    """)
    inserted_count = context.execute(
        f"""
        INSERT INTO charger_records (id, source, priority, {columns})
        SELECT id, :source, :priority, {staged_values} FROM staged_chargers AS staged
        WHERE NOT EXISTS (SELECT FROM charger_records WHERE id = staged.id)
        """,
        priority=FORMAT_PRIORITIES[context.format_name],
    ).rowcount
    if inserted_count:
        context.execute("ANALYZE charger_records (id, source, station_id, location)")


CHARGERS_TARGET = ImportTarget("chargers", (STAGED_CHARGERS,), merge_chargers)
