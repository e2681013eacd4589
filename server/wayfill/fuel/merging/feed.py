"""The merge of a price feed: stations, prices, history, levels and notifications."""

from datetime import datetime, timedelta

from sqlalchemy import text

from wayfill.feeds.context import ImportContext
from wayfill.feeds.errors import FeedError
from wayfill.feeds.snapshots import prefix_staged_ids, refuse_older_capture
from wayfill.fuel.merging.levels import update_price_levels
from wayfill.fuel.merging.prices import apply_staged_prices, withdraw_missing_prices
from wayfill.fuel.merging.stations import merge_stations
from wayfill.fuel.records import STAGED_PRICES, STAGED_STATIONS
from wayfill.live.events import PlaceChange, publish_place_changes

MAX_CLOCK_SKEW = timedelta(hours=24)


def merge_feed(context: ImportContext, *, is_change_log: bool) -> None:
    """Unless the import is partial, the stations are a snapshot.

    So are the prices, unless `is_change_log`.
    """
    _reject_unusable_prices(context)
    captured_at = _get_capture_time(context)
    if not context.options.is_partial:
        refuse_older_capture(context, captured_at)
    prefix_staged_ids(context, STAGED_STATIONS)
    prefix_staged_ids(context, STAGED_PRICES, "station_id")

    context.execute("""
        CREATE TEMPORARY TABLE changed_fuel_stations AS
        SELECT id, lat, lng FROM fuel_stations AS station
        WHERE source = :source
          AND NOT EXISTS (SELECT FROM staged_fuel_stations WHERE id = station.id)
    """)
    merge_stations(context, is_osm=False)
    if not is_change_log and not context.options.is_partial:
        withdraw_missing_prices(context, captured_at)
    apply_staged_prices(context)
    update_price_levels(context)
    _publish_changes(context)
    context.execute("DROP TABLE changed_fuel_stations")


def _reject_unusable_prices(context: ImportContext) -> None:
    conditions = {
        "price belongs to no imported station": (
            "NOT EXISTS (SELECT FROM staged_fuel_stations WHERE id = station_id)"
        ),
        "price is dated in the future": "updated_at > :latest_time",
    }
    for reason, condition in conditions.items():
        deleted_count = context.execute(
            f"DELETE FROM staged_fuel_prices WHERE {condition}",
            latest_time=context.options.now + MAX_CLOCK_SKEW,
        ).rowcount
        context.report.reject_staged(STAGED_PRICES.label, reason, deleted_count)


def _get_capture_time(context: ImportContext) -> datetime:
    """Not every format states its capture time, so the newest price stands for it."""
    captured_at: datetime | None = context.execute(
        "SELECT max(updated_at) FROM staged_fuel_prices"
    ).scalar_one()
    if captured_at is None:
        reasons = "".join(
            f"; {count:,} rejected: {reason}"
            for reason, count in context.report.rejected_counts.most_common(3)
        )
        raise FeedError(f"the input contains no usable price{reasons}")
    # A price dated slightly ahead must not make the following captures look older.
    return min(captured_at, context.options.now)


def _publish_changes(context: ImportContext) -> None:
    query = text("SELECT DISTINCT id, lat, lng FROM changed_fuel_stations")
    with context.connection.execute(query.execution_options(yield_per=5000)) as rows:
        publish_place_changes(context.connection, "fuel", map(PlaceChange._make, rows))
