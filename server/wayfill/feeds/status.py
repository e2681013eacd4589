"""The state of every configured feed and imported source, for the operator."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime

from sqlalchemy import Connection, select

from wayfill.feeds.models import DataSource, FeedState
from wayfill.feeds.settings import Feed


@dataclass
class SourceStatus:
    name: str
    format_name: str
    succeeded_at: datetime | None = None
    imported_counts: dict[str, int] | None = None
    rejected_counts: dict[str, int] | None = None
    failed_at: datetime | None = None
    error: str | None = None
    """Of the last scheduled run, unless an import has succeeded since."""


def load_statuses(connection: Connection, feeds: Sequence[Feed]) -> list[SourceStatus]:
    statuses = {feed.name: SourceStatus(feed.name, feed.format) for feed in feeds}
    for source in connection.execute(select(DataSource)):
        statuses[source.name] = SourceStatus(
            source.name,
            source.format,
            source.imported_at,
            source.imported_counts,
            source.rejected_counts,
        )
    for state in connection.execute(select(FeedState).where(FeedState.name.in_(statuses))):
        status = statuses[state.name]
        status.succeeded_at = max(
            filter(None, (status.succeeded_at, state.succeeded_at)), default=None
        )
        if state.failed_at and (
            status.succeeded_at is None or state.failed_at >= status.succeeded_at
        ):
            status.failed_at, status.error = state.failed_at, state.error
    return [statuses[name] for name in sorted(statuses)]


def format_status(status: SourceStatus) -> str:
    lines = [
        f"{status.name} ({status.format_name})",
        f"  last success: {_format_time(status.succeeded_at)}",
        f"  imported: {_format_counts(status.imported_counts)}",
        f"  rejected: {_format_counts(status.rejected_counts)}",
    ]
    if status.error is not None:
        lines.append(f"  error at {_format_time(status.failed_at)}: {status.error}")
    return "\n".join(lines)


def _format_time(time: datetime | None) -> str:
    return "never" if time is None else time.isoformat(sep=" ", timespec="seconds")


def _format_counts(counts: dict[str, int] | None) -> str:
    return "; ".join(f"{count:,} {label}" for label, count in (counts or {}).items()) or "none"
