"""Bookkeeping per data source: its lock, credit, counts and extent."""

import re
from collections.abc import Sequence

from sqlalchemy import func, select, update
from sqlalchemy.dialects.postgresql import insert

from wayfill.feeds.context import ImportContext
from wayfill.feeds.errors import FeedError, SourceBusyError
from wayfill.feeds.formats import FeedFormat
from wayfill.feeds.models import DataSource
from wayfill.feeds.staging import StagingTable

SOURCE_NAME_PATTERN = r"^[a-z0-9][a-z0-9-]{0,39}$"


def claim_source(context: ImportContext, feed_format: FeedFormat) -> None:
    """Lock the source until the transaction ends, and create its row if it is new."""
    connection, options = context.connection, context.options
    if not re.fullmatch(SOURCE_NAME_PATTERN, context.source):
        raise FeedError(
            f"source name {context.source!r} must be 1 to 40 lower-case letters, digits or hyphens"
        )
    lock_key = func.hashtextextended(f"source:{context.source}", 0)
    if not connection.scalar(select(func.pg_try_advisory_xact_lock(lock_key))):
        raise SourceBusyError(f"another import of source {context.source!r} is running")

    upsert = insert(DataSource).values(
        name=context.source,
        format=feed_format.name,
        attribution=options.attribution or feed_format.attribution,
        is_demo=options.is_demo,
        imported_at=options.now,
    )
    stored_format = connection.scalar(
        upsert.on_conflict_do_update(
            index_elements=[DataSource.name],
            set_={
                "attribution": options.attribution or DataSource.attribution,
                "is_demo": options.is_demo,
                "imported_at": options.now,
            },
        ).returning(DataSource.format)
    )
    if stored_format != feed_format.name:
        raise FeedError(
            f"source {context.source!r} has format {stored_format}, not {feed_format.name}"
        )


def record_import(context: ImportContext, tables: Sequence[StagingTable]) -> None:
    """Store the report's counts, and the extent of the staged records that have a position."""
    context.connection.execute(
        update(DataSource)
        .where(DataSource.name == context.source)
        .values(
            imported_counts=dict(+context.report.imported_counts),
            rejected_counts=dict(context.report.rejected_counts),
        )
    )
    positions = " UNION ALL ".join(
        f"SELECT lat, lng FROM {table.name}"
        for table in tables
        if {"lat", "lng"} <= table.get_column_types().keys()
    )
    if positions:
        context.execute(f"""
            UPDATE data_sources SET (west, south, east, north, center_lat, center_lng) = (
                SELECT min(lng), min(lat), max(lng), max(lat),
                       percentile_disc(0.5) WITHIN GROUP (ORDER BY lat),
                       percentile_disc(0.5) WITHIN GROUP (ORDER BY lng)
                FROM ({positions}) AS positions
            )
            WHERE name = :source
        """)
