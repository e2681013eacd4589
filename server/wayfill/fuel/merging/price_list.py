"""The checks of a `fuel-csv` price list that need the clock or the stored prices."""

from wayfill.feeds.context import ImportContext
from wayfill.feeds.staged_rows import reject_repeated_rows, reject_rows
from wayfill.fuel.merging.feed import MAX_CLOCK_SKEW
from wayfill.fuel.records import STAGED_PRICES

# Earlier rows are history, so only the latest row of a station's fuel has to be current.
_IS_OUTDATED = """
    record_number IN (
        SELECT latest.record_number
        FROM (
            SELECT DISTINCT ON (station_id, fuel_type) * FROM staged_fuel_prices
            ORDER BY station_id, fuel_type, updated_at DESC
        ) AS latest
        JOIN fuel_prices AS stored
            ON stored.station_id = :source || ':' || latest.station_id
            AND stored.fuel_type = latest.fuel_type
        WHERE latest.updated_at < stored.updated_at
    )
"""


def check_price_list(context: ImportContext) -> None:
    """An import that may skip rows leaves these cases to the merge, as for any feed."""
    if not context.options.is_strict:
        return
    reject_repeated_rows(context, STAGED_PRICES, "station_id", "fuel_type", "updated_at")
    reject_rows(
        context,
        STAGED_PRICES,
        "updated_at",
        "is in the future",
        "updated_at > :latest_time",
        latest_time=context.options.now + MAX_CLOCK_SKEW,
    )
    reject_rows(
        context, STAGED_PRICES, "updated_at", "is older than the stored price", _IS_OUTDATED
    )
