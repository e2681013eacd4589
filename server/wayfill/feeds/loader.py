"""The one bulk write: COPY into staging tables, then each target's set-based merge."""

from collections.abc import Iterable, Sequence

from wayfill.feeds.context import ImportContext, RejectedRecordsError
from wayfill.feeds.errors import FeedError
from wayfill.feeds.formats import FeedFormat
from wayfill.feeds.records import ParsedItem, Record, Rejection
from wayfill.feeds.sources import record_import
from wayfill.feeds.staging import (
    StagingTable,
    copy_records,
    create_staging_table,
    delete_duplicates,
    drop_staging_tables,
)

BATCH_SIZE = 5_000


def load_items(
    context: ImportContext, feed_format: FeedFormat, items: Iterable[ParsedItem]
) -> None:
    """Write a parser's `items`. Memory use is independent of their number."""
    tables = [table for target in feed_format.targets for table in target.tables]
    # Merges sort in memory, and plan on statistics from a small sample, which is quick to take.
    context.execute("SET LOCAL work_mem = '64MB'")
    context.execute("SET LOCAL default_statistics_target = 10")
    for table in tables:
        create_staging_table(context.connection, table)
    _stage_items(context, tables, items)

    for table in tables:
        duplicate_count = delete_duplicates(context.connection, table)
        context.report.reject_staged(
            table.label, f"duplicate of other {table.label}", duplicate_count
        )
        context.execute(f"ANALYZE {table.name}")
    # Sorted, so that two imports with several targets cannot deadlock.
    for target_name in sorted(context.target_names):
        context.execute(
            "SELECT pg_advisory_xact_lock(hashtextextended(:key, 0))", key=f"merge:{target_name}"
        )
    for target in feed_format.targets:
        target.check(context)
    _refuse_rejections_if_strict(context)
    _refuse_empty_input(context, feed_format)
    for target in feed_format.targets:
        context.options.report_progress(f"Merging {target.name}")
        target.merge(context)

    record_import(context, tables)
    drop_staging_tables(context.connection, tables)


def _stage_items(
    context: ImportContext, tables: Sequence[StagingTable], items: Iterable[ParsedItem]
) -> None:
    tables_by_type = {table.record_type: table for table in tables}
    batches: dict[type[Record], list[Record]] = {record_type: [] for record_type in tables_by_type}

    def flush_batch(record_type: type[Record]) -> None:
        table, batch = tables_by_type[record_type], batches[record_type]
        copy_records(context.connection, table, batch)
        context.report.imported_counts[table.label] += len(batch)
        context.options.report_progress(f"Read {context.report.imported_counts.total():,} records")
        batch.clear()

    for item in items:
        if isinstance(item, Rejection):
            context.report.add_rejection(item)
            continue
        batch = batches[type(item)]
        batch.append(item)
        if len(batch) == BATCH_SIZE:
            flush_batch(type(item))
    for record_type in batches:
        flush_batch(record_type)


def _refuse_rejections_if_strict(context: ImportContext) -> None:
    if context.options.is_strict and context.report.rejected_counts:
        raise RejectedRecordsError(context.report)


def _refuse_empty_input(context: ImportContext, feed_format: FeedFormat) -> None:
    report = context.report
    if report.imported_counts.total() > 0:
        return
    if report.rejection_samples:
        raise FeedError(
            f"all {report.rejected_counts.total():,} records were rejected; "
            f"the first: {report.rejection_samples[0]}"
        )
    if not feed_format.allows_empty:
        raise FeedError(f"the input contains no records of format {feed_format.name}")
