"""Guards for merges whose input replaces everything that a source delivered before."""

from datetime import datetime

from sqlalchemy import select, update

from wayfill.feeds.context import ImportContext
from wayfill.feeds.errors import FeedError
from wayfill.feeds.models import DataSource
from wayfill.feeds.staging import StagingTable

MAX_DELETED_SHARE = 0.5


def refuse_mass_deletion(
    context: ImportContext, label: str, *, deleted_count: int, existing_count: int
) -> None:
    """Raise `FeedError`, which rolls the import back, if it deletes most existing rows."""
    if context.options.allow_mass_deletion or deleted_count <= existing_count * MAX_DELETED_SHARE:
        return
    raise FeedError(
        f"the snapshot would delete {deleted_count:,} of the {existing_count:,} {label} of source "
        f"{context.source!r}; pass --source if it is another data set, or --allow-mass-deletion"
    )


def delete_missing_rows(context: ImportContext, table_name: str, staged: StagingTable) -> int:
    """Delete the source's rows that the snapshot lacks, and return their number.

    `table_name` has the columns `id` and `source`; `staged` has the column `id`.
    """
    if context.options.is_partial:
        return 0
    existing_count = context.execute(
        f"SELECT count(*) FROM {table_name} WHERE source = :source"
    ).scalar_one()
    deleted_count = context.execute(f"""
        DELETE FROM {table_name} AS stored
        WHERE source = :source AND NOT EXISTS (SELECT FROM {staged.name} WHERE id = stored.id)
    """).rowcount
    refuse_mass_deletion(
        context, staged.label, deleted_count=deleted_count, existing_count=existing_count
    )
    context.report.deleted_counts[staged.label] += deleted_count
    return deleted_count


def prefix_staged_ids(context: ImportContext, staged: StagingTable, column: str = "id") -> None:
    """Turn the publisher's ids into `source:id`, which is unique across sources."""
    context.execute(f"UPDATE {staged.name} SET {column} = :source || ':' || {column}")
    context.execute(f"ANALYZE {staged.name} ({column})")


def refuse_older_capture(context: ImportContext, captured_at: datetime) -> None:
    """Raise `FeedError` if the source has a newer capture; otherwise record `captured_at`."""
    is_source = DataSource.name == context.source
    loaded_at = context.connection.scalar(select(DataSource.captured_at).where(is_source))
    if loaded_at is not None and captured_at < loaded_at:
        raise FeedError(
            f"the capture of {captured_at.isoformat()} is older than the loaded one of "
            f"{loaded_at.isoformat()} in source {context.source!r}"
        )
    context.connection.execute(update(DataSource).where(is_source).values(captured_at=captured_at))
