"""Retention of the price history."""

from datetime import datetime

from sqlalchemy import Connection, text


def delete_old_price_changes(connection: Connection, cutoff: datetime) -> None:
    """Delete the changes before `cutoff`, except each one whose price still applied at `cutoff`."""
    connection.execute(
        text("""
            DELETE FROM fuel_price_changes AS change
            WHERE changed_at < :cutoff AND (
                price IS NULL
                OR coalesce(
                    (
                        SELECT min(changed_at) <= :cutoff FROM fuel_price_changes
                        WHERE (station_id, fuel_type) = (change.station_id, change.fuel_type)
                          AND changed_at > change.changed_at
                    ),
                    NOT EXISTS (SELECT FROM fuel_stations WHERE id = change.station_id)
                )
            )
        """),
        {"cutoff": cutoff},
    )
