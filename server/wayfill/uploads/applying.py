"""Applies one file whole or not at all, for the worker and the CLI alike."""

from datetime import datetime
from pathlib import Path

from sqlalchemy import Connection

from wayfill.feeds.context import ImportOptions, ImportReport, RejectedRecordsError
from wayfill.feeds.errors import FeedError, SourceBusyError
from wayfill.feeds.importer import import_feed
from wayfill.uploads.enums import UploadKind
from wayfill.uploads.schemas import UploadError, UploadOptions, UploadResult


def apply_upload(
    connection: Connection, kind: UploadKind, path: Path, options: UploadOptions, now: datetime
) -> UploadResult:
    """Import `path` in the caller's transaction. A result with errors has changed nothing.

    Raises `SourceBusyError` while another import of `kind` is running.
    """
    format_name = "fuel-csv" if kind is UploadKind.FUEL_PRICES else kind.value
    import_options = ImportOptions(
        now=now,
        source=kind.value,
        is_strict=True,
        is_partial=not options.replace,
        allow_mass_deletion=options.replace,
    )
    try:
        with connection.begin_nested() as savepoint:
            report = import_feed(connection, format_name, [path], import_options)
            if options.dry_run:
                savepoint.rollback()
    except SourceBusyError:
        raise
    except RejectedRecordsError as error:
        return _describe_rejections(error.report)
    except FeedError as error:
        return UploadResult.from_file_error(str(error))
    return UploadResult(
        imported_counts=dict(+report.imported_counts), deleted_counts=dict(+report.deleted_counts)
    )


def _describe_rejections(report: ImportReport) -> UploadResult:
    errors = [
        UploadError(
            row=rejection.row_number,
            column=rejection.column,
            value=rejection.value,
            message=rejection.reason,
        )
        for rejection in report.rejection_samples
    ]
    errors.sort(key=lambda error: error.row or 0)
    return UploadResult(error_count=report.rejected_counts.total(), errors=errors)
