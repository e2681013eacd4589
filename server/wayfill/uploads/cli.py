"""The `wayfill club` commands, which need the database but neither the API nor a worker.

The pipeline is imported inside its command, so that other commands start without loading it.
"""

from pathlib import Path
from typing import Annotated

import typer

from wayfill.clock import get_system_time
from wayfill.feedback.export import SELECT_FEEDBACK, format_feedback_csv
from wayfill.feeds.cli import open_transaction
from wayfill.feeds.errors import SourceBusyError
from wayfill.uploads.csv_templates import get_template_path
from wayfill.uploads.enums import UploadKind
from wayfill.uploads.schemas import UploadError, UploadOptions, UploadResult

club_cli = typer.Typer(no_args_is_help=True, help="Maintain the club's own data.")


@club_cli.command("upload")
def upload_file(
    kind: UploadKind,
    path: Annotated[Path, typer.Argument(exists=True, dir_okay=False)],
    dry_run: Annotated[bool, typer.Option(help="Report the result and change nothing")] = False,
    replace: Annotated[bool, typer.Option(help="Delete stored rows that the file lacks")] = False,
) -> None:
    """Apply the CSV file at PATH whole, or list its errors and change nothing."""
    from wayfill.uploads.applying import apply_upload

    options = UploadOptions(dry_run=dry_run, replace=replace)
    try:
        with open_transaction() as connection:
            result = apply_upload(connection, kind, path, options, get_system_time())
    except SourceBusyError as error:
        result = UploadResult.from_file_error(str(error))
    if result.error_count:
        raise SystemExit(_format_errors(result))
    typer.echo("Dry run, nothing changed. The upload would give:" if dry_run else "Applied:")
    for verb, counts in (("imported", result.imported_counts), ("deleted", result.deleted_counts)):
        for label, count in counts.items():
            typer.echo(f"  {count:>9,} {label} {verb}")


def _format_errors(result: UploadResult) -> str:
    lines = [f"Upload refused, nothing changed. {result.error_count:,} error(s):"]
    lines += map(_format_error, result.errors)
    if omitted_count := result.error_count - len(result.errors):
        lines.append(f"  and {omitted_count:,} more")
    return "\n".join(lines)


def _format_error(error: UploadError) -> str:
    row = "" if error.row is None else f"row {error.row}: "
    value = "" if error.value is None else f" ({error.value!r})"
    return f"  {row}{error.message}{value}"


@club_cli.command("template")
def print_template(kind: UploadKind) -> None:
    """Write the CSV template of KIND to standard output."""
    typer.echo(get_template_path(kind).read_bytes(), nl=False)


@club_cli.command("feedback")
def print_feedback() -> None:
    """Write all feedback as CSV to standard output."""
    with open_transaction() as connection:
        typer.echo(format_feedback_csv(connection.execute(SELECT_FEEDBACK)), nl=False)
