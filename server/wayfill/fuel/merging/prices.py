"""Writes staged prices and their history, and lists the stations in `changed_fuel_stations`."""

from datetime import datetime

from wayfill.feeds.context import ImportContext
from wayfill.feeds.snapshots import refuse_mass_deletion
from wayfill.fuel.records import STAGED_PRICES


def withdraw_missing_prices(context: ImportContext, captured_at: datetime) -> None:
    """Stage a withdrawal for each of the source's prices that the snapshot lacks."""
    existing_count = context.execute("""
        SELECT count(*) FROM fuel_prices JOIN fuel_stations ON id = station_id
        WHERE source = :source
    """).scalar_one()
    withdrawn_count = context.execute(
        """
        INSERT INTO staged_fuel_prices (station_id, fuel_type, price, updated_at, is_fallback)
        SELECT station_id, fuel_type, NULL, greatest(updated_at, :captured_at), false
        FROM fuel_prices AS stored JOIN fuel_stations ON id = station_id
        WHERE source = :source AND NOT EXISTS (
            SELECT FROM staged_fuel_prices
            WHERE station_id = stored.station_id AND fuel_type = stored.fuel_type
        )
        """,
        captured_at=captured_at,
    ).rowcount
    refuse_mass_deletion(
        context, STAGED_PRICES.label, deleted_count=withdrawn_count, existing_count=existing_count
    )
    context.report.deleted_counts[STAGED_PRICES.label] += withdrawn_count


def apply_staged_prices(context: ImportContext) -> None:
    _collect_price_events(context)
    context.execute("""
        INSERT INTO fuel_price_changes (station_id, fuel_type, changed_at, price)
        SELECT station_id, fuel_type, updated_at, price FROM fuel_price_events WHERE is_change
        ON CONFLICT (station_id, fuel_type, changed_at) DO UPDATE SET price = excluded.price
    """)
    context.execute("""
        INSERT INTO fuel_prices (station_id, fuel_type, price, updated_at)
        SELECT station_id, fuel_type, price, updated_at FROM fuel_price_events
        WHERE is_latest AND price IS NOT NULL AND NOT is_stored
        ON CONFLICT (station_id, fuel_type)
        DO UPDATE SET price = excluded.price, updated_at = excluded.updated_at
    """)
    context.execute("""
        DELETE FROM fuel_prices AS stored USING fuel_price_events AS event
        WHERE event.is_latest AND event.price IS NULL
          AND (event.station_id, event.fuel_type) = (stored.station_id, stored.fuel_type)
    """)
    context.execute("""
        INSERT INTO changed_fuel_stations
        SELECT id, lat, lng FROM staged_fuel_stations
        WHERE id IN (SELECT station_id FROM fuel_price_events WHERE is_change)
    """)
    context.execute("DROP TABLE fuel_price_events")
    context.execute("ANALYZE fuel_prices (station_id, fuel_type), changed_fuel_stations")


def _collect_price_events(context: ImportContext) -> None:
    """Order each fuel's staged prices in time, leaving out those older than the stored one."""
    context.execute("""
        CREATE TEMPORARY TABLE fuel_price_events AS
        WITH preferred AS (
            SELECT DISTINCT ON (station_id, fuel_type, updated_at)
                   station_id, fuel_type, updated_at, price
            FROM staged_fuel_prices AS staged
            WHERE NOT EXISTS (
                SELECT FROM staged_fuel_prices AS other
                WHERE staged.is_fallback AND NOT other.is_fallback
                  AND other.station_id = staged.station_id AND other.fuel_type = staged.fuel_type
            )
            ORDER BY station_id, fuel_type, updated_at, record_number DESC
        )
        SELECT station_id, fuel_type, event.updated_at, event.price,
               event.price IS DISTINCT FROM lag(event.price, 1, stored.price) OVER timeline
                   AS is_change,
               lead(event.updated_at) OVER timeline IS NULL AS is_latest,
               (event.price, event.updated_at)
                   IS NOT DISTINCT FROM (stored.price, stored.updated_at) AS is_stored
        FROM preferred AS event LEFT JOIN fuel_prices AS stored USING (station_id, fuel_type)
        WHERE stored.updated_at IS NULL OR event.updated_at >= stored.updated_at
        WINDOW timeline AS (PARTITION BY station_id, fuel_type ORDER BY event.updated_at)
    """)
    context.execute("ANALYZE fuel_price_events (price, is_change, is_latest)")
