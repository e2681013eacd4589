"""The options, the report and the state of one import."""

from collections import Counter
from collections.abc import Callable
from dataclasses import dataclass, field
from datetime import datetime
from pathlib import Path
from typing import Any

from sqlalchemy import Connection, CursorResult, text

from wayfill.feeds.errors import FeedError
from wayfill.feeds.records import Rejection

MAX_REJECTION_SAMPLES = 100


@dataclass(frozen=True, kw_only=True)
class ImportOptions:
    now: datetime
    source: str | None = None
    """Separates several feeds of one format. Defaults to the format's name."""
    attribution: str | None = None
    """Credit shown in the app. Defaults to the source's last one, then to the format's."""
    is_demo: bool = False
    allow_mass_deletion: bool = False
    is_partial: bool = False
    """Keeps the stored rows that the input lacks. Only the formats of uploads support it."""
    is_strict: bool = False
    """Raises `RejectedRecordsError` if any record is rejected."""
    report_progress: Callable[[str], None] = lambda message: None


@dataclass
class ImportReport:
    source: str
    imported_counts: Counter[str] = field(default_factory=Counter)
    """Accepted records by `StagingTable.label`."""
    rejected_counts: Counter[str] = field(default_factory=Counter)
    """Skipped records by reason."""
    rejection_samples: list[Rejection] = field(default_factory=list)
    deleted_counts: Counter[str] = field(default_factory=Counter)
    """Stored rows that the input lacks, by `StagingTable.label`."""

    def add_rejection(self, rejection: Rejection) -> None:
        self.rejected_counts[rejection.reason] += 1
        if len(self.rejection_samples) < MAX_REJECTION_SAMPLES:
            self.rejection_samples.append(rejection)

    def reject_staged(self, label: str, reason: str, record_count: int) -> None:
        """Count records as rejected that were deleted from a staging table."""
        if record_count:
            self.imported_counts[label] -= record_count
            self.rejected_counts[reason] += record_count


class RejectedRecordsError(FeedError):
    """A strict import has invalid records, which `report` lists."""

    def __init__(self, report: ImportReport) -> None:
        super().__init__(f"the input has {report.rejected_counts.total():,} error(s)")
        self.report = report


@dataclass
class ImportContext:
    """Passed to merges and post-import steps, which all run in the import's transaction."""

    connection: Connection
    source: str
    format_name: str
    options: ImportOptions
    report: ImportReport
    target_names: frozenset[str]
    """The `ImportTarget` names that this import writes."""
    input_paths: list[Path] = field(default_factory=list)
    """The local files, downloads included, for a step that makes its own pass over them."""

    def execute(self, sql: str, **parameters: object) -> CursorResult[Any]:
        """Run `sql`, in which `:source` and `:now` are bound besides `parameters`."""
        return self.connection.execute(
            text(sql), {"source": self.source, "now": self.options.now, **parameters}
        )
